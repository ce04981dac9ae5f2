// Package deletion deletes children, parents, accounts and families, and the photos that they leave behind.
package deletion

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged deletion.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// DeleteMember handles DELETE /members/{id}.
func (h *Handler) DeleteMember(
	ctx context.Context, request openapi.DeleteMemberRequestObject,
) (openapi.DeleteMemberResponseObject, error) {
	return openapi.DeleteMember204Response{}, h.service.DeleteMember(ctx, request.ID)
}

// DeleteAccount handles POST /account/delete.
func (h *Handler) DeleteAccount(
	ctx context.Context, request openapi.DeleteAccountRequestObject,
) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, request.Body.Password)
}

// DeleteFamily handles POST /families/{id}/delete.
func (h *Handler) DeleteFamily(
	ctx context.Context, request openapi.DeleteFamilyRequestObject,
) (openapi.DeleteFamilyResponseObject, error) {
	return openapi.DeleteFamily204Response{}, h.service.DeleteFamily(ctx, request.ID, request.Body.Password)
}
