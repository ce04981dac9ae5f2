// Package account manages a parent's password, PIN and e-mail settings.
package account

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged account.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetAccount handles GET /account.
func (h *Handler) GetAccount(
	ctx context.Context, _ openapi.GetAccountRequestObject,
) (openapi.GetAccountResponseObject, error) {
	account, err := h.service.GetAccount(ctx)
	return openapi.GetAccount200JSONResponse(account), err
}

// UpdateNotificationSettings handles PUT /account/notifications.
func (h *Handler) UpdateNotificationSettings(
	ctx context.Context, request openapi.UpdateNotificationSettingsRequestObject,
) (openapi.UpdateNotificationSettingsResponseObject, error) {
	account, err := h.service.UpdateNotificationSettings(ctx, *request.Body)
	return openapi.UpdateNotificationSettings200JSONResponse(account), err
}

// ChangePassword handles PUT /account/password.
func (h *Handler) ChangePassword(
	ctx context.Context, request openapi.ChangePasswordRequestObject,
) (openapi.ChangePasswordResponseObject, error) {
	return openapi.ChangePassword204Response{}, h.service.ChangePassword(ctx, *request.Body)
}

// ChangePin handles PUT /account/pin.
func (h *Handler) ChangePin(
	ctx context.Context, request openapi.ChangePinRequestObject,
) (openapi.ChangePinResponseObject, error) {
	return openapi.ChangePin204Response{}, h.service.ChangePin(ctx, request.Body.Pin)
}

// RequestPasswordReset handles POST /auth/password-reset.
func (h *Handler) RequestPasswordReset(
	ctx context.Context, request openapi.RequestPasswordResetRequestObject,
) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset202Response{}, h.service.RequestPasswordReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (h *Handler) ConfirmPasswordReset(
	ctx context.Context, request openapi.ConfirmPasswordResetRequestObject,
) (openapi.ConfirmPasswordResetResponseObject, error) {
	tokens, err := h.service.ConfirmPasswordReset(ctx, *request.Body)
	return openapi.ConfirmPasswordReset200JSONResponse(tokens), err
}
