package reward_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

// createFamilyWithReward returns a family in which Mia has 30 stars, and the reward of apitest.NewRewardInput.
func createFamilyWithReward(server *apitest.Server, overrides apitest.Object) (*apitest.Family, openapi.Reward) {
	family := server.CreateFamily()
	family.GrantBonus(30)
	return family, family.CreateReward(overrides)
}

func listPurchases(client *apitest.Client, query string) []openapi.Purchase {
	return apitest.Decode[openapi.PurchaseList](client.Get("/purchases?" + query)).Items
}

func TestPurchaseChargesStarsButNotXP(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)

	family.Buy(reward)

	child := family.GetChildToday()
	assert.Equal(t, []int{10, 30}, []int{child.StarBalance, child.Xp})
}

func TestPurchaseAppearsInTheFeed(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)

	family.Buy(reward)

	assert.Equal(t, "Mia bought Ice cream", apitest.Decode[openapi.FeedEventList](family.Child().Get("/feed")).Items[0].Text)
}

func TestRefusedPurchaseChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testCases := map[openapi.ErrorCode]struct{ cost, stock, expectedCost int }{
		openapi.ErrorCodeInsufficientBalance: {31, 1, 31},
		openapi.ErrorCodeOutOfStock:          {20, 0, 20},
		openapi.ErrorCodePriceChanged:        {25, 1, 20},
	}
	for code, testCase := range testCases {
		family, reward := createFamilyWithReward(server, apitest.Object{"cost": testCase.cost, "stock": testCase.stock})
		input := family.NewPurchaseInput(reward)
		input["expectedCost"] = testCase.expectedCost

		family.Child().Post("/purchases", input).RequireProblem(http.StatusConflict, code)

		assert.Equal(t, 30, family.GetChildToday().StarBalance)
		assert.Equal(t, []openapi.Reward{reward}, listRewards(family))
		assert.Empty(t, listPurchases(family.Parent(), ""))
	}
}

func TestPurchasePinRequiresAParentToken(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)
	member := apitest.Object{"displayName": "Mia", "avatar": "fox", "purchasePinRequired": true}
	family.Parent().Put("/members/"+family.ChildID, member).RequireSuccess()

	input := family.NewPurchaseInput(reward)
	family.Child().Post("/purchases", input).RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
	family.Parent().Post("/purchases", input).RequireSuccess()
}

func TestPurchaseWithoutHandoverIsDeliveredAtOnce(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)

	assert.Equal(t, openapi.PurchaseStateDelivered, family.Buy(reward).State)
}

func TestPurchaseWithHandoverIsOwedUntilDelivered(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), apitest.Object{"handover": true})
	purchase := family.Buy(reward)
	assert.Equal(t, []openapi.Purchase{purchase}, listPurchases(family.Parent(), "state=bought"))

	family.Parent().Post("/purchases/"+purchase.ID+"/deliver", nil).RequireSuccess()

	assert.Empty(t, listPurchases(family.Parent(), "state=bought"))
	assert.Len(t, listPurchases(family.Parent(), "state=delivered"), 1)
}

func TestParentsAreNotifiedOnlyOfAPurchaseToHandOver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, handover := range []bool{false, true} {
		family, reward := createFamilyWithReward(server, apitest.Object{"handover": handover})
		expected := []realtime.Event{{FamilyID: family.ID, Type: "stars"}, {FamilyID: family.ID, Type: "rewards"}}
		if handover {
			expected = append(expected, realtime.Event{FamilyID: family.ID, Type: "purchase_to_deliver", ParentsOnly: true})
		}

		assert.ElementsMatch(t, expected, server.CaptureEvents(func() { family.Buy(reward) }))
	}
}

func TestRefundReturnsThePricePaidButNoXP(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)
	purchase := family.Buy(reward)
	editReward(family, reward.ID, apitest.Object{"cost": 99})

	family.Refund(purchase.ID)

	child := family.GetChildToday()
	assert.Equal(t, []int{30, 30}, []int{child.StarBalance, child.Xp})
}

func TestPurchaseTakesOneUnitOfStock(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), apitest.Object{"stock": 3})

	family.Buy(reward)

	assert.Equal(t, new(2), listRewards(family)[0].Stock)
}

func TestRefundRestoresOneUnitOfStock(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), apitest.Object{"stock": 3})
	purchase := family.Buy(reward)

	family.Refund(purchase.ID)

	assert.Equal(t, new(3), listRewards(family)[0].Stock)
}

func TestRefundNamesItsParent(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)
	expected := family.Buy(reward)

	refunded := family.Refund(expected.ID)

	expected.State, expected.RefundedByName = openapi.PurchaseStateRefunded, new("Alex")
	assert.Equal(t, expected, refunded)
	assert.Equal(t, []openapi.Purchase{expected}, listPurchases(family.Child(), ""))
	assert.Equal(t, new("Alex"), family.ListTransactions()[0].ParentName)
}

func TestPurchaseOfADeletedRewardCanBeRefunded(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)
	purchase := family.Buy(reward)
	family.Parent().Delete("/rewards/" + reward.ID).RequireSuccess()

	family.Refund(purchase.ID)

	assert.Equal(t, 30, family.GetChildToday().StarBalance)
}

func TestRefundedPurchaseCannotBeDelivered(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), apitest.Object{"handover": true})
	purchase := family.Refund(family.Buy(reward).ID)

	family.Parent().Post("/purchases/"+purchase.ID+"/deliver", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestLimitedDeviceListsNoPurchaseOfASibling(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), nil)
	family.Buy(reward)

	assert.Empty(t, listPurchases(family.AddChildDevice(family.AddChild("Leo")), ""))
}

func TestPurchasesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	family, reward := createFamilyWithReward(apitest.NewServer(t), apitest.Object{"cost": 1})
	first, second, third := family.Buy(reward), family.Buy(reward), family.Buy(reward)

	page := apitest.Decode[openapi.PurchaseList](family.Child().Get("/purchases?limit=2"))

	assert.Equal(t, []openapi.Purchase{third, second}, page.Items)
	assert.Equal(t, []openapi.Purchase{first}, listPurchases(family.Child(), "cursor="+*page.NextCursor))
}
