// Package adjustment lets parents grant bonuses and apply penalties, and lists a child's star history.
package adjustment

import (
	"context"

	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
)

// Handler implements the operations tagged adjustment.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateAdjustment handles POST /adjustments.
func (h *Handler) CreateAdjustment(
	ctx context.Context, request openapi.CreateAdjustmentRequestObject,
) (openapi.CreateAdjustmentResponseObject, error) {
	result, err := h.service.CreateAdjustment(ctx, *request.Body)
	return openapi.CreateAdjustment201JSONResponse(result), err
}

// ListTransactions handles GET /members/{id}/transactions.
func (h *Handler) ListTransactions(
	ctx context.Context, request openapi.ListTransactionsRequestObject,
) (openapi.ListTransactionsResponseObject, error) {
	page := pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit}
	transactions, err := h.service.ListTransactions(ctx, request.ID, page)
	return openapi.ListTransactions200JSONResponse(transactions), err
}
