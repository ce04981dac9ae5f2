package apitest

import (
	"maps"

	"tidystar/backend/internal/openapi"
)

// NewRewardInput returns a body for the reward "Ice cream": 20 stars, no stock limit, no handover.
// The fields of overrides, which may be nil, replace its own.
func NewRewardInput(overrides Object) Object {
	input := Object{"title": "Ice cream", "cost": 20, "handover": false}
	maps.Copy(input, overrides)
	return input
}

// CreateReward creates the reward of NewRewardInput.
func (f *Family) CreateReward(overrides Object) openapi.Reward {
	f.server.t.Helper()
	return Decode[openapi.Reward](f.Parent().Post("/rewards", NewRewardInput(overrides)))
}

// NewPurchaseInput returns a body with which Mia buys reward.
func (f *Family) NewPurchaseInput(reward openapi.Reward) Object {
	return Object{"rewardId": reward.ID, "childId": f.ChildID, "expectedCost": reward.Cost}
}

// Buy buys reward with Mia's stars.
func (f *Family) Buy(reward openapi.Reward) openapi.Purchase {
	f.server.t.Helper()
	return Decode[openapi.Purchase](f.Child().Post("/purchases", f.NewPurchaseInput(reward)))
}

// Refund refunds a purchase.
func (f *Family) Refund(purchaseID string) openapi.Purchase {
	f.server.t.Helper()
	return Decode[openapi.Purchase](f.Parent().Post("/purchases/"+purchaseID+"/refund", nil))
}

// NewAdjustmentInput returns a body for a "bonus" or a "penalty" of Mia.
func (f *Family) NewAdjustmentInput(kind string, amount int) Object {
	return Object{"childId": f.ChildID, "kind": kind, "amount": amount, "reason": "Sunday lunch"}
}

// GrantBonus gives Mia stars.
func (f *Family) GrantBonus(amount int) openapi.AdjustmentResult {
	f.server.t.Helper()
	return Decode[openapi.AdjustmentResult](f.Parent().Post("/adjustments", f.NewAdjustmentInput("bonus", amount)))
}

// ApplyPenalty takes stars from Mia.
func (f *Family) ApplyPenalty(amount int) openapi.AdjustmentResult {
	f.server.t.Helper()
	return Decode[openapi.AdjustmentResult](f.Parent().Post("/adjustments", f.NewAdjustmentInput("penalty", amount)))
}

// ListTransactions returns the first page of Mia's star history.
func (f *Family) ListTransactions() []openapi.StarTransaction {
	f.server.t.Helper()
	return Decode[openapi.StarTransactionList](f.Child().Get("/members/" + f.ChildID + "/transactions")).Items
}

// ListAchievements returns the medals with a child's progress.
func (f *Family) ListAchievements(childID string) []openapi.Achievement {
	f.server.t.Helper()
	return Decode[openapi.AchievementList](f.Child().Get("/members/" + childID + "/achievements")).Items
}

// ListEarnedMedals returns the IDs of the medals that a child has earned, in the catalog's order.
func (f *Family) ListEarnedMedals(childID string) []string {
	f.server.t.Helper()
	var medalIDs []string
	for _, achievement := range f.ListAchievements(childID) {
		if achievement.EarnedAt != nil {
			medalIDs = append(medalIDs, string(achievement.ID))
		}
	}
	return medalIDs
}

// CompleteToday submits and approves Mia's open instances of today.
func (f *Family) CompleteToday() {
	f.server.t.Helper()
	for _, instance := range f.GetChildToday().Instances {
		if instance.State == openapi.InstanceStateOpen {
			f.Complete(instance.ID)
		}
	}
}
