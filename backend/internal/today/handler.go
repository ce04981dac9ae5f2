// Package today reads a family's open day and its instances.
package today

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged today.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetToday handles GET /families/{id}/today.
func (h *Handler) GetToday(
	ctx context.Context, request openapi.GetTodayRequestObject,
) (openapi.GetTodayResponseObject, error) {
	today, err := h.service.GetToday(ctx, request.ID)
	return openapi.GetToday200JSONResponse(today), err
}

// ListDays handles GET /families/{id}/days.
func (h *Handler) ListDays(
	ctx context.Context, request openapi.ListDaysRequestObject,
) (openapi.ListDaysResponseObject, error) {
	days, err := h.service.ListDays(ctx, request.ID)
	return openapi.ListDays200JSONResponse(days), err
}

// ListInstances handles GET /instances.
func (h *Handler) ListInstances(
	ctx context.Context, request openapi.ListInstancesRequestObject,
) (openapi.ListInstancesResponseObject, error) {
	instances, err := h.service.ListInstances(ctx, request.Params)
	return openapi.ListInstances200JSONResponse(instances), err
}
