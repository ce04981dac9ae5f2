// Package auth signs parents up and in, and exchanges a PIN or a password for a parent token.
package auth

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged auth.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SignUp handles POST /auth/signup.
func (h *Handler) SignUp(
	ctx context.Context, request openapi.SignUpRequestObject,
) (openapi.SignUpResponseObject, error) {
	tokens, err := h.service.SignUp(ctx, *request.Body)
	return openapi.SignUp201JSONResponse(tokens), err
}

// LogIn handles POST /auth/login.
func (h *Handler) LogIn(
	ctx context.Context, request openapi.LogInRequestObject,
) (openapi.LogInResponseObject, error) {
	tokens, err := h.service.LogIn(ctx, *request.Body)
	return openapi.LogIn200JSONResponse(tokens), err
}

// LogOut handles POST /auth/logout.
func (h *Handler) LogOut(
	ctx context.Context, _ openapi.LogOutRequestObject,
) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, h.service.LogOut(ctx)
}

// CheckPassword handles POST /auth/password-check.
func (h *Handler) CheckPassword(
	ctx context.Context, request openapi.CheckPasswordRequestObject,
) (openapi.CheckPasswordResponseObject, error) {
	parentToken, err := h.service.CheckPassword(ctx, *request.Body)
	return openapi.CheckPassword200JSONResponse(parentToken), err
}

// CheckPin handles POST /members/{id}/pin-check.
func (h *Handler) CheckPin(
	ctx context.Context, request openapi.CheckPinRequestObject,
) (openapi.CheckPinResponseObject, error) {
	parentToken, err := h.service.CheckPin(ctx, request.ID, request.Body.Pin)
	return openapi.CheckPin200JSONResponse(parentToken), err
}

// GetMe handles GET /me.
func (h *Handler) GetMe(
	ctx context.Context, request openapi.GetMeRequestObject,
) (openapi.GetMeResponseObject, error) {
	me, err := h.service.GetMe(ctx, request.Params.AcceptLanguage)
	return openapi.GetMe200JSONResponse(me), err
}
