// Package achievement lists a child's medals, and records which celebrations the child has seen.
package achievement

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged achievement.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListAchievements handles GET /members/{id}/achievements.
func (h *Handler) ListAchievements(
	ctx context.Context, request openapi.ListAchievementsRequestObject,
) (openapi.ListAchievementsResponseObject, error) {
	achievements, err := h.service.ListAchievements(ctx, request.ID)
	return openapi.ListAchievements200JSONResponse(achievements), err
}

// MarkCelebrationsSeen handles POST /members/{id}/celebrations/seen.
func (h *Handler) MarkCelebrationsSeen(
	ctx context.Context, request openapi.MarkCelebrationsSeenRequestObject,
) (openapi.MarkCelebrationsSeenResponseObject, error) {
	return openapi.MarkCelebrationsSeen204Response{}, h.service.MarkCelebrationsSeen(ctx, request.ID, *request.Body)
}
