// Package health answers liveness and readiness probes.
package health

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged health.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// CheckLiveness handles GET /healthz.
func (h *Handler) CheckLiveness(
	context.Context, openapi.CheckLivenessRequestObject,
) (openapi.CheckLivenessResponseObject, error) {
	return openapi.CheckLiveness204Response{}, nil
}

// CheckReadiness handles GET /readyz.
func (h *Handler) CheckReadiness(
	ctx context.Context, _ openapi.CheckReadinessRequestObject,
) (openapi.CheckReadinessResponseObject, error) {
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apierror.Unavailable("the database", err)
	}
	return openapi.CheckReadiness204Response{}, nil
}
