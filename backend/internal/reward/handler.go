// Package reward is the shop: rewards, goals and purchases.
package reward

import (
	"context"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged reward.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListRewards handles GET /rewards.
func (h *Handler) ListRewards(
	ctx context.Context, request openapi.ListRewardsRequestObject,
) (openapi.ListRewardsResponseObject, error) {
	rewards, err := h.service.ListRewards(ctx, request.Params)
	return openapi.ListRewards200JSONResponse(rewards), err
}

// CreateReward handles POST /rewards.
func (h *Handler) CreateReward(
	ctx context.Context, request openapi.CreateRewardRequestObject,
) (openapi.CreateRewardResponseObject, error) {
	reward, err := h.service.CreateReward(ctx, *request.Body)
	return openapi.CreateReward201JSONResponse(reward), err
}

// UpdateReward handles PUT /rewards/{id}.
func (h *Handler) UpdateReward(
	ctx context.Context, request openapi.UpdateRewardRequestObject,
) (openapi.UpdateRewardResponseObject, error) {
	reward, err := h.service.UpdateReward(ctx, request.ID, *request.Body)
	return openapi.UpdateReward200JSONResponse(reward), err
}

// DeleteReward handles DELETE /rewards/{id}.
func (h *Handler) DeleteReward(
	ctx context.Context, request openapi.DeleteRewardRequestObject,
) (openapi.DeleteRewardResponseObject, error) {
	return openapi.DeleteReward204Response{}, h.service.DeleteReward(ctx, request.ID)
}

// GetGoal handles GET /members/{id}/goal.
func (h *Handler) GetGoal(
	ctx context.Context, request openapi.GetGoalRequestObject,
) (openapi.GetGoalResponseObject, error) {
	goal, err := h.service.GetGoal(ctx, request.ID)
	return openapi.GetGoal200JSONResponse(goal), err
}

// SetGoal handles PUT /members/{id}/goal.
func (h *Handler) SetGoal(
	ctx context.Context, request openapi.SetGoalRequestObject,
) (openapi.SetGoalResponseObject, error) {
	goal, err := h.service.SetGoal(ctx, request.ID, request.Body.RewardID)
	return openapi.SetGoal200JSONResponse(goal), err
}

// ClearGoal handles DELETE /members/{id}/goal.
func (h *Handler) ClearGoal(
	ctx context.Context, request openapi.ClearGoalRequestObject,
) (openapi.ClearGoalResponseObject, error) {
	return openapi.ClearGoal204Response{}, h.service.ClearGoal(ctx, request.ID)
}

// ListPurchases handles GET /purchases.
func (h *Handler) ListPurchases(
	ctx context.Context, request openapi.ListPurchasesRequestObject,
) (openapi.ListPurchasesResponseObject, error) {
	purchases, err := h.service.ListPurchases(ctx, request.Params)
	return openapi.ListPurchases200JSONResponse(purchases), err
}

// CreatePurchase handles POST /purchases.
func (h *Handler) CreatePurchase(
	ctx context.Context, request openapi.CreatePurchaseRequestObject,
) (openapi.CreatePurchaseResponseObject, error) {
	purchase, err := h.service.CreatePurchase(ctx, *request.Body)
	return openapi.CreatePurchase201JSONResponse(purchase), err
}

// DeliverPurchase handles POST /purchases/{id}/deliver.
func (h *Handler) DeliverPurchase(
	ctx context.Context, request openapi.DeliverPurchaseRequestObject,
) (openapi.DeliverPurchaseResponseObject, error) {
	purchase, err := h.service.DeliverPurchase(ctx, request.ID)
	return openapi.DeliverPurchase200JSONResponse(purchase), err
}

// RefundPurchase handles POST /purchases/{id}/refund.
func (h *Handler) RefundPurchase(
	ctx context.Context, request openapi.RefundPurchaseRequestObject,
) (openapi.RefundPurchaseResponseObject, error) {
	purchase, err := h.service.RefundPurchase(ctx, request.ID)
	return openapi.RefundPurchase200JSONResponse(purchase), err
}
