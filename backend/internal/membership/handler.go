// Package membership admits children's devices and second parents by invite code.
package membership

import (
	"context"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
)

// Handler implements the operations tagged membership.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListJoinRequests handles GET /join-requests.
func (h *Handler) ListJoinRequests(
	ctx context.Context, request openapi.ListJoinRequestsRequestObject,
) (openapi.ListJoinRequestsResponseObject, error) {
	joinRequests, err := h.service.ListJoinRequests(ctx, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return openapi.ListJoinRequests200JSONResponse(joinRequests), err
}

// ApproveJoinRequest handles POST /join-requests/{id}/approve.
func (h *Handler) ApproveJoinRequest(
	ctx context.Context, request openapi.ApproveJoinRequestRequestObject,
) (openapi.ApproveJoinRequestResponseObject, error) {
	parent, err := h.service.ApproveJoinRequest(ctx, request.ID)
	return openapi.ApproveJoinRequest200JSONResponse(parent), err
}

// DeleteJoinRequest handles DELETE /join-requests/{id}.
func (h *Handler) DeleteJoinRequest(
	ctx context.Context, request openapi.DeleteJoinRequestRequestObject,
) (openapi.DeleteJoinRequestResponseObject, error) {
	return openapi.DeleteJoinRequest204Response{}, h.service.DeleteJoinRequest(ctx, request.ID)
}

// JoinFamily handles POST /families/join.
func (h *Handler) JoinFamily(
	ctx context.Context, request openapi.JoinFamilyRequestObject,
) (openapi.JoinFamilyResponseObject, error) {
	input := request.Body
	if input.Parent != nil {
		joinRequest, err := h.service.CreateJoinRequest(ctx, input.Code, *input.Parent)
		return openapi.JoinFamily202JSONResponse(joinRequest), err
	}
	joined, err := h.service.JoinAsDevice(ctx, input.Code, dto.GetOrDefault(input.DeviceName, ""))
	return openapi.JoinFamily200JSONResponse(joined), err
}
