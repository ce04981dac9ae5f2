// Package stats computes a child's completion rates, star totals and insights.
package stats

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged stats.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetStats handles GET /stats.
func (h *Handler) GetStats(
	ctx context.Context, request openapi.GetStatsRequestObject,
) (openapi.GetStatsResponseObject, error) {
	stats, err := h.service.GetStats(ctx, request.Params.ChildID, int(*request.Params.Days))
	return openapi.GetStats200JSONResponse(stats), err
}
