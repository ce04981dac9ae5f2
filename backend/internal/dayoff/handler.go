// Package dayoff lets parents excuse single instances and ranges of dates.
package dayoff

import (
	"context"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged dayoff.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListDaysOff handles GET /days-off.
func (h *Handler) ListDaysOff(
	ctx context.Context, _ openapi.ListDaysOffRequestObject,
) (openapi.ListDaysOffResponseObject, error) {
	daysOff, err := h.service.ListDaysOff(ctx)
	return openapi.ListDaysOff200JSONResponse(daysOff), err
}

// CreateDayOff handles POST /days-off.
func (h *Handler) CreateDayOff(
	ctx context.Context, request openapi.CreateDayOffRequestObject,
) (openapi.CreateDayOffResponseObject, error) {
	dayOff, err := h.service.CreateDayOff(ctx, *request.Body)
	return openapi.CreateDayOff201JSONResponse(dayOff), err
}

// DeleteDayOff handles DELETE /days-off/{id}.
func (h *Handler) DeleteDayOff(
	ctx context.Context, request openapi.DeleteDayOffRequestObject,
) (openapi.DeleteDayOffResponseObject, error) {
	includePast := dto.GetOrDefault(request.Params.IncludePast, false)
	return openapi.DeleteDayOff204Response{}, h.service.DeleteDayOff(ctx, request.ID, includePast)
}

// ExcuseInstance handles PUT /instances/{id}/excuse.
func (h *Handler) ExcuseInstance(
	ctx context.Context, request openapi.ExcuseInstanceRequestObject,
) (openapi.ExcuseInstanceResponseObject, error) {
	instance, err := h.service.ExcuseInstance(ctx, request.ID)
	return openapi.ExcuseInstance200JSONResponse(instance), err
}

// RevokeExcuse handles DELETE /instances/{id}/excuse.
func (h *Handler) RevokeExcuse(
	ctx context.Context, request openapi.RevokeExcuseRequestObject,
) (openapi.RevokeExcuseResponseObject, error) {
	instance, err := h.service.RevokeExcuse(ctx, request.ID)
	return openapi.RevokeExcuse200JSONResponse(instance), err
}
