package propertytest

import (
	"pgregory.net/rapid"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func (m *machine) buyReward(t *rapid.T) {
	child, reward := drawOne(t, m.children, "child"), drawOne(t, m.rewards, "reward")
	input := apitest.Object{"childId": child.id, "rewardId": reward.id, "expectedCost": reward.cost}

	response, isAllowed := m.family.Child().Post("/purchases", input), child.buy(reward)

	requireOutcome(t, isAllowed, response)
	if isAllowed {
		purchaseID := apitest.Decode[openapi.Purchase](response).ID
		m.purchases = append(m.purchases, &purchase{id: purchaseID, child: child, reward: reward, cost: reward.cost})
	}
}

func (m *machine) refundPurchase(t *rapid.T) {
	purchase := drawOne(t, m.purchases, "purchase")
	requireOutcome(t, purchase.refund(), m.family.Parent().Post("/purchases/"+purchase.id+"/refund", nil))
}

func (m *machine) adjustStars(t *rapid.T) {
	child, kind := drawOne(t, m.children, "child"), drawOne(t, []string{"bonus", "penalty"}, "kind")
	amount := rapid.IntRange(1, 500).Draw(t, "amount")
	input := m.family.NewAdjustmentInput(kind, amount)
	input["childId"] = child.id

	requireOutcome(t, true, m.family.Parent().Post("/adjustments", input))
	if kind == "bonus" {
		child.earn(amount)
	} else {
		child.balance = max(0, child.balance-amount)
	}
}

func (m *machine) editReward(t *rapid.T) {
	reward := drawOne(t, m.rewards, "reward")
	reward.cost = rapid.IntRange(1, 150).Draw(t, "cost")
	reward.stock = rapid.Ptr(rapid.IntRange(0, 2), true).Draw(t, "stock")

	input := apitest.NewRewardInput(apitest.Object{"cost": reward.cost, "stock": reward.stock})
	requireOutcome(t, true, m.family.Parent().Put("/rewards/"+reward.id, input))
}
