package reward_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func listRewards(family *apitest.Family) []openapi.Reward {
	return apitest.Decode[openapi.RewardList](family.Child().Get("/rewards")).Items
}

func editReward(family *apitest.Family, rewardID string, overrides apitest.Object) {
	family.Parent().Put("/rewards/"+rewardID, apitest.NewRewardInput(overrides)).RequireSuccess()
}

func setGoal(family *apitest.Family, childID, rewardID string) openapi.Goal {
	return apitest.Decode[openapi.Goal](family.Child().Put("/members/"+childID+"/goal", apitest.Object{"rewardId": rewardID}))
}

func getGoal(family *apitest.Family, childID string) openapi.Goal {
	return apitest.Decode[openapi.Goal](family.Child().Get("/members/" + childID + "/goal"))
}

func TestRewardKeepsEveryField(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	created := family.CreateReward(apitest.Object{"title": "Pizza", "icon": "pizza", "cost": 150, "stock": 2, "handover": true})

	expected := openapi.Reward{
		ID: created.ID, FamilyID: family.ID, Title: "Pizza", Icon: "pizza", Cost: 150, Stock: new(2), Handover: true, Active: true,
	}
	assert.Equal(t, []openapi.Reward{expected}, listRewards(family))
}

func TestEditWithoutStockRemovesTheLimitAndKeepsTheIcon(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := family.CreateReward(apitest.Object{"icon": "pizza", "stock": 2, "handover": true})

	editReward(family, expected.ID, nil)

	expected.Stock, expected.Handover = nil, false
	assert.Equal(t, []openapi.Reward{expected}, listRewards(family))
}

func TestEditWithKeepStockDoesNotUndoAPurchase(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(apitest.Object{"stock": 2})
	family.GrantBonus(20)
	family.Buy(reward)

	editReward(family, reward.ID, apitest.Object{"stock": 2, "keepStock": true})

	assert.Equal(t, new(1), listRewards(family)[0].Stock)
}

func TestRewardOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	createWith := func(field string, value any) *apitest.Response {
		return family.Parent().Post("/rewards", apitest.NewRewardInput(apitest.Object{field: value}))
	}

	createWith("cost", 0).RequireFieldError("cost", openapi.FieldErrorCodeTooSmall)
	createWith("cost", 10_001).RequireFieldError("cost", openapi.FieldErrorCodeTooLarge)
	createWith("stock", -1).RequireFieldError("stock", openapi.FieldErrorCodeTooSmall)
	assert.Empty(t, listRewards(family))
}

func TestOnlyActiveRewardsCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	rewards := make([]model.Reward, model.MaxActiveRewardCount)
	for index := range rewards {
		rewards[index] = model.Reward{ID: model.NewID(), FamilyID: family.ID, Cost: 1, Active: true}
	}
	require.NoError(t, server.DB.Create(rewards).Error)

	family.Parent().Post("/rewards", apitest.NewRewardInput(nil)).RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
	family.Parent().Delete("/rewards/" + rewards[0].ID).RequireSuccess()
	family.CreateReward(nil)
}

func TestDeletedRewardLeavesTheShop(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(nil)
	family.GrantBonus(20)

	family.Parent().Delete("/rewards/" + reward.ID).RequireSuccess()

	assert.Empty(t, listRewards(family))
	family.Child().Post("/purchases", family.NewPurchaseInput(reward)).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRewardOfAnotherFamilyCannotBePinnedOrBought(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family, reward := server.CreateFamily(), server.CreateFamily().CreateReward(nil)
	family.GrantBonus(20)

	family.Child().Put("/members/"+family.ChildID+"/goal", apitest.Object{"rewardId": reward.ID}).
		RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	family.Child().Post("/purchases", family.NewPurchaseInput(reward)).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
