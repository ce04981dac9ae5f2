package reward_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func offerTo(childIDs ...string) apitest.Object {
	return apitest.Object{"childIds": append([]string{}, childIDs...)}
}

func listOfferedRewards(client *apitest.Client, query string) []openapi.Reward {
	return apitest.Decode[openapi.RewardList](client.Get("/rewards?" + query)).Items
}

func TestListForAChildLeavesOutTheRewardsOfSiblings(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := []openapi.Reward{family.CreateReward(nil), family.CreateReward(offerTo(family.ChildID))}
	family.CreateReward(offerTo(family.AddChild("Leo")))

	assert.Equal(t, expected, listOfferedRewards(family.Child(), "childId="+family.ChildID))
}

func TestLimitedDeviceListsOnlyTheRewardsOfItsChildren(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	expected := []openapi.Reward{family.CreateReward(nil), family.CreateReward(offerTo(family.ChildID, siblingID))}
	family.CreateReward(offerTo(siblingID))

	assert.Equal(t, expected, listOfferedRewards(family.AddChildDevice(family.ChildID), ""))
}

func TestLimitedDeviceCannotListTheRewardsOfASibling(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.AddChildDevice(family.AddChild("Leo")).Get("/rewards?childId=" + family.ChildID)

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestChosenRewardsOfAnotherFamilyAreNotListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherFamily := server.CreateFamily()
	otherFamily.CreateReward(offerTo(otherFamily.ChildID))

	assert.Empty(t, listOfferedRewards(server.CreateFamily().Parent(), ""))
}

func TestChosenChildBuysTheReward(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(30)

	family.Buy(family.CreateReward(offerTo(family.ChildID)))

	assert.Equal(t, 10, family.GetChildToday().StarBalance)
}

func TestChildCannotBuyTheRewardOfASibling(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(30)
	reward := family.CreateReward(offerTo(family.AddChild("Leo")))

	response := family.Child().Post("/purchases", family.NewPurchaseInput(reward))

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestChildCannotPinTheRewardOfASibling(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(offerTo(family.AddChild("Leo")))

	response := family.Child().Put("/members/"+family.ChildID+"/goal", apitest.Object{"rewardId": reward.ID})

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestEditClearsTheGoalOfOnlyTheChildWhoIsNoLongerChosen(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	reward := family.CreateReward(nil)
	for _, childID := range []string{family.ChildID, siblingID} {
		family.Child().Put("/members/"+childID+"/goal", apitest.Object{"rewardId": reward.ID}).RequireSuccess()
	}

	editReward(family, reward.ID, offerTo(siblingID))

	assert.Nil(t, apitest.Decode[openapi.Goal](family.Child().Get("/members/"+family.ChildID+"/goal")).RewardID)
	assert.NotNil(t, apitest.Decode[openapi.Goal](family.Child().Get("/members/"+siblingID+"/goal")).RewardID)
}

func TestEditThatOmitsChildIDsKeepsThem(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(offerTo(family.ChildID))

	editReward(family, reward.ID, nil)

	assert.Equal(t, &[]string{family.ChildID}, listOfferedRewards(family.Parent(), "")[0].ChildIds)
}

func TestEmptyChildIDsOfferTheRewardToEveryChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(offerTo(family.ChildID))

	editReward(family, reward.ID, offerTo())

	assert.Len(t, listOfferedRewards(family.Child(), "childId="+family.AddChild("Leo")), 1)
}

func TestChildIDsMustBeChildrenOfTheFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	for _, memberID := range []string{family.ParentID, server.CreateFamily().ChildID} {
		response := family.Parent().Post("/rewards", apitest.NewRewardInput(offerTo(memberID)))

		response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestDeletingAChosenChildRemovesItsIDFromTheReward(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	family.CreateReward(offerTo(family.ChildID, siblingID))

	family.Parent().Delete("/members/" + siblingID).RequireSuccess()

	assert.Equal(t, &[]string{family.ChildID}, listOfferedRewards(family.Parent(), "")[0].ChildIds)
}

func TestDeletingTheOnlyChosenChildDeletesTheReward(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	siblingID := family.AddChild("Leo")
	family.CreateReward(offerTo(siblingID))

	family.Parent().Delete("/members/" + siblingID).RequireSuccess()

	assert.Zero(t, server.CountRows("rewards"))
}

func TestDeletingTheOnlyChosenChildKeepsASiblingsPurchaseButNotTheOffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	siblingID := family.AddChild("Leo")
	reward := family.CreateReward(nil)
	family.GrantBonus(20)
	family.Buy(reward)
	editReward(family, reward.ID, offerTo(siblingID))

	family.Parent().Delete("/members/" + siblingID).RequireSuccess()

	assert.Equal(t, 1, server.CountRows("purchases"))
	assert.Empty(t, listOfferedRewards(family.Parent(), ""))
}
