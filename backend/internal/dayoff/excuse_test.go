package dayoff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// breakStreak completes a daily task on March 1 and 3, and returns the missed instance of March 2.
func breakStreak(t *testing.T) (*apitest.Family, openapi.Instance) {
	t.Helper()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)
	server.AdvanceDays(2)
	family.CompleteToday()
	require.Equal(t, 1, family.GetChildToday().CurrentStreak)
	return family, family.ListInstances("state=missed")[0]
}

func TestExcusingAMissedInstanceRepairsTheStreak(t *testing.T) {
	t.Parallel()
	family, missed := breakStreak(t)

	family.Excuse(missed.ID)

	assert.Equal(t, 2, family.GetChildToday().CurrentStreak)
}

func TestRevokingAnExcuseBreaksTheStreakAgain(t *testing.T) {
	t.Parallel()
	family, missed := breakStreak(t)
	family.Excuse(missed.ID)

	family.Parent().Delete("/instances/" + missed.ID + "/excuse").RequireSuccess()

	assert.Equal(t, 1, family.GetChildToday().CurrentStreak)
}

func TestExcusedInstanceDoesNotLowerTheCompletionRate(t *testing.T) {
	t.Parallel()
	family, missed := breakStreak(t)

	family.Excuse(missed.ID)

	stats := apitest.Decode[openapi.Stats](family.Parent().Get("/stats?childId=" + family.ChildID))
	assert.Equal(t, new(100), stats.CompletionRate)
}

func TestExcusedInstanceHasNoReminder(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"reminderMinutes": 15})

	assert.Nil(t, family.Excuse(instance.ID).ReminderAt)
}

func TestExcusedInstanceLeavesTodaysTotal(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	family.Excuse(family.CreateInstance(nil).ID)

	assert.Zero(t, family.GetChildToday().TotalCount)
}

func TestExcuseSurvivesAnEditOfTheTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Excuse(family.CreateInstance(nil).ID)

	family.Parent().Put("/tasks/"+instance.TaskID, family.NewTaskInput(apitest.Object{"stars": 9})).RequireSuccess()

	assert.Equal(t, new(openapi.ExcuseSingle), family.GetInstance(instance.ID).Excuse)
}

func TestLateSubmissionOfAnExcusedInstanceStillPays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Excuse(family.CreateInstance(apitest.Object{"photoRequired": true}).ID)
	server.AdvanceDays(1)

	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	submission := apitest.Object{"completedAt": "2027-03-01T07:00:00-05:00"}
	family.Child().Post("/instances/"+instance.ID+"/submit", submission).RequireSuccess()
	family.Approve(instance.ID)

	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestExcuseDecisionKeepsTheStreak(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)
	server.AdvanceDays(1)

	family.RejectAndExcuse(family.Submit(family.GetChildToday().Instances[0].ID).ID)
	server.AdvanceDays(1)

	assert.Equal(t, 1, family.GetChildToday().CurrentStreak)
}

func TestExcuseDecisionPaysNothing(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	family.RejectAndExcuse(family.Submit(family.CreateInstance(nil).ID).ID)

	assert.Zero(t, family.GetChildToday().StarBalance)
}

func TestApprovedInstanceCannotBeExcused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Complete(family.CreateInstance(nil).ID)

	response := family.Parent().Put("/instances/"+instance.ID+"/excuse", nil)

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestExcuseReachesSevenDaysBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instances := family.ListTaskInstances(family.CreateTask(nil).ID)
	server.AdvanceDays(8)

	family.Parent().Put("/instances/"+instances[1].ID+"/excuse", nil).RequireSuccess()
	family.Parent().Put("/instances/"+instances[0].ID+"/excuse", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestExcuseDoesNotFollowAOneOffTaskToAnotherDate(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Excuse(family.CreateInstance(apitest.Object{"repeat": "none"}).ID)

	moved := family.NewTaskInput(apitest.Object{"repeat": "none", "deadlineDate": "2027-03-06"})
	family.Parent().Put("/tasks/"+instance.TaskID, moved).RequireSuccess()

	assert.Nil(t, family.GetInstance(instance.ID).Excuse)
}
