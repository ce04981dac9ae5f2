package reward_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestGoalProgressIsRoundedDownAndCapped(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(10)

	for cost, expected := range map[int]int{20: 50, 15: 66, 10: 100, 4: 100, 10_000: 0} {
		reward := family.CreateReward(apitest.Object{"cost": cost})
		goal := setGoal(family, family.ChildID, reward.ID)

		assert.Equal(t, openapi.Goal{RewardID: &reward.ID, ProgressPercent: expected}, goal)
		assert.Equal(t, goal, getGoal(family, family.ChildID))
	}
}

func TestGoalCanBeCleared(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	setGoal(family, family.ChildID, family.CreateReward(nil).ID)

	family.Child().Delete("/members/" + family.ChildID + "/goal").RequireSuccess()

	assert.Zero(t, getGoal(family, family.ChildID))
}

func TestBuyingTheGoalClearsItForTheBuyerAlone(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID, reward := family.AddChild("Leo"), family.CreateReward(nil)
	setGoal(family, family.ChildID, reward.ID)
	siblingGoal := setGoal(family, siblingID, reward.ID)
	family.GrantBonus(20)

	family.Buy(reward)

	assert.Zero(t, getGoal(family, family.ChildID))
	assert.Equal(t, siblingGoal, getGoal(family, siblingID))
}

func TestBuyingAnotherRewardKeepsTheGoal(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := setGoal(family, family.ChildID, family.CreateReward(nil).ID)
	family.GrantBonus(20)

	family.Buy(family.CreateReward(nil))

	assert.Equal(t, expected, getGoal(family, family.ChildID))
}

func TestDeletingTheRewardClearsTheGoal(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reward := family.CreateReward(nil)
	setGoal(family, family.ChildID, reward.ID)

	family.Parent().Delete("/rewards/" + reward.ID).RequireSuccess()

	assert.Zero(t, getGoal(family, family.ChildID))
}
