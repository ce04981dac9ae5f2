package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

type dayStatus int

const (
	empty dayStatus = iota
	complete
	broken
	undecided
)

type streaks struct{ current, longest int }

func getStreaks(family *apitest.Family) streaks {
	child := family.GetChildToday()
	return streaks{child.CurrentStreak, child.LongestStreak}
}

func createOneOff(family *apitest.Family) openapi.Instance {
	return family.CreateInstance(apitest.Object{"repeat": "none"})
}

// simulateDays gives Mia one day of each status, closing each, and returns the instance of each day.
func simulateDays(server *apitest.Server, family *apitest.Family, statuses ...dayStatus) []openapi.Instance {
	instances := make([]openapi.Instance, len(statuses))
	for index, status := range statuses {
		switch status {
		case complete:
			instances[index] = family.Complete(createOneOff(family).ID)
		case undecided:
			instances[index] = family.Submit(createOneOff(family).ID)
		case broken:
			instances[index] = createOneOff(family)
		}
		server.AdvanceDays(1)
	}
	return instances
}

func TestStreaksFollowTheStatusOfTheDays(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		statuses []dayStatus
		expected streaks
	}{
		"empty days are skipped":           {[]dayStatus{complete, empty, complete, empty, complete}, streaks{3, 3}},
		"an undecided day holds":           {[]dayStatus{complete, undecided, complete}, streaks{1, 1}},
		"a broken day resets":              {[]dayStatus{complete, complete, broken}, streaks{0, 2}},
		"a new run follows a broken day":   {[]dayStatus{complete, complete, broken, complete}, streaks{1, 2}},
		"a held run counts as the longest": {[]dayStatus{undecided, complete, complete}, streaks{0, 2}},
		"a broken day ends a hold":         {[]dayStatus{complete, undecided, broken, complete, complete}, streaks{2, 2}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			family := server.CreateFamily()

			simulateDays(server, family, testCase.statuses...)

			assert.Equal(t, testCase.expected, getStreaks(family))
		})
	}
}

func TestTodayCountsOnceAllOfItIsApproved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	simulateDays(server, family, complete, complete)
	first, second := createOneOff(family), createOneOff(family)

	family.Complete(first.ID)
	assert.Equal(t, streaks{2, 2}, getStreaks(family))
	family.Complete(second.ID)
	assert.Equal(t, streaks{3, 3}, getStreaks(family))
}

func TestSlowApprovalJoinsTheRunsAroundIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instances := simulateDays(server, family, complete, undecided, complete)

	family.Approve(instances[1].ID)

	assert.Equal(t, streaks{3, 3}, getStreaks(family))
}

func TestSlowApprovalBeforeABrokenDayExtendsOnlyTheLongestStreak(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instances := simulateDays(server, family, complete, undecided, complete, broken, complete)

	family.Approve(instances[1].ID)

	assert.Equal(t, streaks{1, 3}, getStreaks(family))
}

func TestRejectionBreaksItsDayOnlyWhenResubmissionEnds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instances := simulateDays(server, family, complete, complete, undecided, complete)

	family.Reject(instances[2].ID, "")
	assert.Equal(t, streaks{2, 2}, getStreaks(family))
	server.AdvanceDays(1)
	assert.Equal(t, streaks{1, 2}, getStreaks(family))
}

func TestLateSubmissionRestoresTheStreak(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	missed := simulateDays(server, family, complete, broken)[1]
	require.Equal(t, streaks{0, 1}, getStreaks(family))

	submission := apitest.Object{"completedAt": "2027-03-02T23:40:00-05:00"}
	family.Child().Post("/instances/"+missed.ID+"/submit", submission).RequireSuccess()
	assert.Equal(t, streaks{1, 1}, getStreaks(family))
	family.Approve(missed.ID)
	assert.Equal(t, streaks{2, 2}, getStreaks(family))
}

func TestNewTaskReopensACompleteTodayAndKeepsTheLongestStreak(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Complete(createOneOff(family).ID)

	family.CreateTask(nil)

	assert.Equal(t, streaks{0, 1}, getStreaks(family))
}

func TestDeletingTheLastOpenTaskCompletesToday(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(nil)
	family.Complete(createOneOff(family).ID)

	family.Parent().Delete("/tasks/" + task.ID).RequireSuccess()

	assert.Equal(t, streaks{1, 1}, getStreaks(family))
}

func TestReassigningTheLastOpenTaskCompletesToday(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(nil)
	family.Complete(createOneOff(family).ID)

	input := family.NewTaskInput(apitest.Object{"assigneeIds": []string{family.AddChild("Leo")}})
	family.Parent().Put("/tasks/"+task.ID, input).RequireSuccess()

	assert.Equal(t, streaks{1, 1}, getStreaks(family))
}

func TestOneOffDoneEarlyCountsOnItsOwnDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	family.Complete(family.CreateInstance(apitest.Object{"repeat": "none", "deadlineDate": "2027-03-02"}).ID)
	assert.Equal(t, streaks{0, 0}, getStreaks(family))
	server.AdvanceDays(1)
	assert.Equal(t, streaks{1, 1}, getStreaks(family))
}

func TestSiblingsMissedDayLeavesTheStreakAlone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(apitest.Object{"assigneeIds": []string{family.ChildID, family.AddChild("Leo")}})
	family.CompleteToday()

	server.AdvanceDays(1)

	children := family.GetToday().Children
	assert.Equal(t, []int{1, 0}, []int{children[0].CurrentStreak, children[1].CurrentStreak})
}

func TestJobAndFirstRequestCloseDaysAlike(t *testing.T) {
	t.Parallel()
	triggers := map[string]func(*apitest.Server, *apitest.Family){
		"job":           func(server *apitest.Server, _ *apitest.Family) { server.RunJobs() },
		"first request": func(_ *apitest.Server, family *apitest.Family) { family.Child().Get("/rewards").RequireSuccess() },
	}
	// Instances exist 14 days ahead, so a long outage has no more than that to miss.
	missedCountByElapsedDays := map[int]int{2: 1, 5: 4, 90: 14}
	for name, closeDays := range triggers {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			for elapsedDayCount, missedCount := range missedCountByElapsedDays {
				family := server.CreateFamily()
				family.CreateTask(nil)
				family.CompleteToday()

				server.AdvanceDays(elapsedDayCount)
				closeDays(server, family)

				// Another request would close the days itself, so the test reads the database.
				var states []model.InstanceState
				query := server.DB.Model(&model.Instance{}).Where("child_id = ?", family.ChildID)
				require.NoError(t, query.Pluck("state", &states).Error)
				actual := map[model.InstanceState]int{}
				for _, state := range states {
					actual[state]++
				}
				assert.Equal(t, map[model.InstanceState]int{"approved": 1, "missed": missedCount, "open": 15}, actual)
				child := model.Member{ID: family.ChildID}
				require.NoError(t, server.DB.Take(&child).Error)
				assert.Equal(t, streaks{0, 1}, streaks{child.CurrentStreak, child.LongestStreak})
			}
		})
	}
}
