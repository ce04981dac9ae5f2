// Package device lets parents list, limit and revoke a family's devices, and registers push tokens.
package device

import (
	"context"

	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
)

// Handler implements the operations tagged device.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListDevices handles GET /devices.
func (h *Handler) ListDevices(
	ctx context.Context, request openapi.ListDevicesRequestObject,
) (openapi.ListDevicesResponseObject, error) {
	devices, err := h.service.ListDevices(ctx, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return openapi.ListDevices200JSONResponse(devices), err
}

// UpdateDevice handles PUT /devices/{id}.
func (h *Handler) UpdateDevice(
	ctx context.Context, request openapi.UpdateDeviceRequestObject,
) (openapi.UpdateDeviceResponseObject, error) {
	device, err := h.service.UpdateDevice(ctx, request.ID, *request.Body)
	return openapi.UpdateDevice200JSONResponse(device), err
}

// RevokeDevice handles DELETE /devices/{id}.
func (h *Handler) RevokeDevice(
	ctx context.Context, request openapi.RevokeDeviceRequestObject,
) (openapi.RevokeDeviceResponseObject, error) {
	return openapi.RevokeDevice204Response{}, h.service.RevokeDevice(ctx, request.ID)
}

// ChooseDeviceChildren handles PUT /me/children.
func (h *Handler) ChooseDeviceChildren(
	ctx context.Context, request openapi.ChooseDeviceChildrenRequestObject,
) (openapi.ChooseDeviceChildrenResponseObject, error) {
	device, err := h.service.ChooseDeviceChildren(ctx, request.Body.AllowedChildIds)
	return openapi.ChooseDeviceChildren200JSONResponse(device), err
}

// RegisterDeviceToken handles PUT /device-tokens.
func (h *Handler) RegisterDeviceToken(
	ctx context.Context, request openapi.RegisterDeviceTokenRequestObject,
) (openapi.RegisterDeviceTokenResponseObject, error) {
	return openapi.RegisterDeviceToken204Response{}, h.service.RegisterDeviceToken(ctx, *request.Body)
}
