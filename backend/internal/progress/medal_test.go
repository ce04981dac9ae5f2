package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

func listFeedMedals(family *apitest.Family) []string {
	var medalIDs []string
	for _, event := range apitest.Decode[openapi.FeedEventList](family.Child().Get("/feed")).Items {
		if event.Type == openapi.FeedEventTypeAchievement {
			medalIDs = append(medalIDs, string(*event.AchievementID))
		}
	}
	return medalIDs
}

func TestEachTaskAndStreakMedalIsEarnedAtItsThreshold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(apitest.Object{"stars": 1})

	dayByMedalID := map[string]int{}
	for day := 1; day <= 100; day++ {
		family.CompleteToday()
		for _, medalID := range family.ListEarnedMedals(family.ChildID) {
			if dayByMedalID[medalID] == 0 {
				dayByMedalID[medalID] = day
			}
		}
		server.AdvanceDays(1)
	}

	expected := map[string]int{
		"tasks_1": 1, "tasks_10": 10, "tasks_50": 50, "tasks_100": 100, "streak_3": 3, "streak_7": 7, "streak_30": 30,
	}
	assert.Equal(t, expected, dayByMedalID)
}

func TestLevelMedalsAreEarnedAt400And900XP(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	family.GrantBonus(399)
	assert.Empty(t, family.ListEarnedMedals(family.ChildID))
	family.GrantBonus(1)
	assert.Equal(t, []string{"level_5"}, family.ListEarnedMedals(family.ChildID))
	family.GrantBonus(499)
	assert.Equal(t, []string{"level_5"}, family.ListEarnedMedals(family.ChildID))
	family.GrantBonus(1)
	assert.Equal(t, []string{"level_5", "level_10"}, family.ListEarnedMedals(family.ChildID))
}

func TestOneApprovalEarnsSeveralMedals(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(399)

	family.Complete(createOneOff(family).ID)

	assert.Equal(t, []string{"level_5", "tasks_1"}, listFeedMedals(family))
}

func TestStreakMedalIsKeptAndNotEarnedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	simulateDays(server, family, complete, complete, complete, broken, complete, complete, complete, broken)

	assert.Equal(t, []string{"streak_3", "tasks_1"}, listFeedMedals(family))
	assert.Contains(t, family.ListEarnedMedals(family.ChildID), "streak_3")
}

func TestMedalEarnedByATaskDeletionIsAnnounced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	simulateDays(server, family, complete, complete)
	task := family.CreateTask(nil)
	family.Complete(createOneOff(family).ID)

	events := server.CaptureEvents(func() { family.Parent().Delete("/tasks/" + task.ID).RequireSuccess() })

	assert.Contains(t, family.ListEarnedMedals(family.ChildID), "streak_3")
	assert.Contains(t, events, realtime.Event{FamilyID: family.ID, Type: "stars"})
}
