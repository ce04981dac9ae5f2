// Package family creates and edits a family and its members.
package family

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged family.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateFamily handles POST /families.
func (h *Handler) CreateFamily(
	ctx context.Context, request openapi.CreateFamilyRequestObject,
) (openapi.CreateFamilyResponseObject, error) {
	created, err := h.service.CreateFamily(ctx, *request.Body)
	return openapi.CreateFamily201JSONResponse(created), err
}

// UpdateFamily handles PUT /families/{id}.
func (h *Handler) UpdateFamily(
	ctx context.Context, request openapi.UpdateFamilyRequestObject,
) (openapi.UpdateFamilyResponseObject, error) {
	family, err := h.service.UpdateFamily(ctx, request.ID, *request.Body)
	return openapi.UpdateFamily200JSONResponse(family), err
}

// RegenerateInviteCode handles POST /families/{id}/invite-code.
func (h *Handler) RegenerateInviteCode(
	ctx context.Context, request openapi.RegenerateInviteCodeRequestObject,
) (openapi.RegenerateInviteCodeResponseObject, error) {
	family, err := h.service.RegenerateInviteCode(ctx, request.ID)
	return openapi.RegenerateInviteCode200JSONResponse(family), err
}

// CreateChild handles POST /members.
func (h *Handler) CreateChild(
	ctx context.Context, request openapi.CreateChildRequestObject,
) (openapi.CreateChildResponseObject, error) {
	child, err := h.service.CreateChild(ctx, *request.Body)
	return openapi.CreateChild201JSONResponse(child), err
}

// UpdateMember handles PUT /members/{id}.
func (h *Handler) UpdateMember(
	ctx context.Context, request openapi.UpdateMemberRequestObject,
) (openapi.UpdateMemberResponseObject, error) {
	member, err := h.service.UpdateMember(ctx, request.ID, *request.Body)
	return openapi.UpdateMember200JSONResponse(member), err
}
