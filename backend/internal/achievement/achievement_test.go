package achievement_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func getProgressByID(family *apitest.Family) map[string]int {
	progressByID := map[string]int{}
	for _, achievement := range family.ListAchievements(family.ChildID) {
		progressByID[string(achievement.ID)] = achievement.Progress
	}
	return progressByID
}

func markSeen(family *apitest.Family, seen any) {
	family.Child().Post("/members/"+family.ChildID+"/celebrations/seen", seen).RequireSuccess()
}

func TestProgressStopsAtTheThreshold(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(apitest.Object{"stars": 100})
	for range 5 {
		family.CompleteToday()
		server.AdvanceDays(1)
	}

	expected := map[string]int{
		"tasks_1": 1, "tasks_10": 5, "tasks_50": 5, "tasks_100": 5,
		"streak_3": 3, "streak_7": 5, "streak_30": 5,
		"level_5": 5, "level_10": 6,
	}
	assert.Equal(t, expected, getProgressByID(family))
}

func TestBrokenStreakResetsOnlyTheLockedStreakMedals(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(nil)
	for range 3 {
		family.CompleteToday()
		server.AdvanceDays(1)
	}

	server.AdvanceDays(1)

	assert.Subset(t, getProgressByID(family), map[string]int{"streak_3": 3, "streak_7": 0})
}

func TestCelebrationIsShownOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(400)
	celebrations := family.GetChildToday().Celebrations
	assert.Equal(t, openapi.Celebrations{AchievementIds: []openapi.AchievementID{"level_5"}, Level: new(5)}, celebrations)

	markSeen(family, celebrations)

	assert.Equal(t, openapi.Celebrations{AchievementIds: []openapi.AchievementID{}}, family.GetChildToday().Celebrations)
}

func TestWhatIsEarnedDuringACelebrationIsStillToBeShown(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(400)
	shown := family.GetChildToday().Celebrations
	family.GrantBonus(500)

	markSeen(family, shown)

	expected := openapi.Celebrations{AchievementIds: []openapi.AchievementID{"level_10"}, Level: new(10)}
	assert.Equal(t, expected, family.GetChildToday().Celebrations)
}

func TestCelebrationCannotBeSeenInAdvance(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := openapi.Celebrations{AchievementIds: []openapi.AchievementID{"level_5"}, Level: new(5)}

	markSeen(family, expected)
	family.GrantBonus(400)

	assert.Equal(t, expected, family.GetChildToday().Celebrations)
}

func TestStaleDeviceDoesNotBringALevelCelebrationBack(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(200)
	markSeen(family, family.GetChildToday().Celebrations)

	markSeen(family, apitest.Object{"achievementIds": []string{}, "level": 2})

	assert.Nil(t, family.GetChildToday().Celebrations.Level)
}
