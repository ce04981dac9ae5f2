// Package feed lists the family feed.
package feed

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged feed.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListFeedEvents handles GET /feed.
func (h *Handler) ListFeedEvents(
	ctx context.Context, request openapi.ListFeedEventsRequestObject,
) (openapi.ListFeedEventsResponseObject, error) {
	events, err := h.service.ListFeedEvents(ctx, request.Params)
	return openapi.ListFeedEvents200JSONResponse(events), err
}
