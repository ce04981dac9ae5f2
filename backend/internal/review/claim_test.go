package review_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// sharedTask is a first-to-finish task of Mia and Leo, with the earliest instance of each.
type sharedTask struct {
	*apitest.Family
	server   *apitest.Server
	id       string
	input    apitest.Object
	mia, leo openapi.Instance
}

func createSharedTask(t *testing.T, overrides apitest.Object) sharedTask {
	t.Helper()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	leoID := family.AddChild("Leo")
	input := family.NewTaskInput(apitest.Object{"assignmentMode": "first_to_finish", "assigneeIds": []string{family.ChildID, leoID}})
	maps.Copy(input, overrides)
	task := sharedTask{Family: family, server: server, input: input, id: family.CreateTask(input).ID}
	task.mia, task.leo = family.ListInstances("childId=" + family.ChildID)[0], family.ListInstances("childId=" + leoID)[0]
	return task
}

func (s sharedTask) submitLeo(body any) *apitest.Response {
	return s.Child().Post("/instances/"+s.leo.ID+"/submit", body)
}

func TestExactlyOneOfConcurrentSiblingsClaimsTheTask(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	instanceIDs := []string{task.mia.ID, task.leo.ID}

	responses := apitest.SendConcurrently(8, func(index int) *apitest.Response {
		return task.Child().Post("/instances/"+instanceIDs[index%2]+"/submit", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, apitest.CountStatuses(responses))
}

func TestClaimedInstanceNamesTheSibling(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)

	task.Submit(task.mia.ID)

	assert.Equal(t, &task.ChildID, task.GetInstance(task.leo.ID).ClaimedBy)
}

func TestClaimedInstanceHasNoReminder(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, apitest.Object{"reminderMinutes": 15})

	task.Submit(task.mia.ID)

	assert.Nil(t, task.GetInstance(task.leo.ID).ReminderAt)
}

func TestLateSiblingIsRefusedEvenWithAnEarlierCompletedAt(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	task.Complete(task.mia.ID)
	task.server.AdvanceDays(1)

	response := task.submitLeo(apitest.Object{"completedAt": "2027-03-01T07:00:00-05:00"})

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeAlreadyClaimed)
}

func TestClaimedInstanceTakesNoPhoto(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	task.Submit(task.mia.ID)

	task.Child().UploadPhoto(task.leo.ID).RequireProblem(http.StatusConflict, openapi.ErrorCodeAlreadyClaimed)
}

func TestRejectionReleasesTheClaim(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	task.Submit(task.mia.ID)

	task.Reject(task.mia.ID, "")

	task.submitLeo(nil).RequireSuccess()
}

func TestClaimOfAOneOffTaskHoldsWhenItsDateMoves(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, apitest.Object{"repeat": "none"})
	task.Complete(task.mia.ID)
	task.input["deadlineDate"] = "2027-03-05"

	task.Parent().Put("/tasks/"+task.id, task.input).RequireSuccess()

	task.submitLeo(nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeAlreadyClaimed)
}

func TestUnclaimedTaskBreaksNoStreak(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	task.Complete(task.mia.ID)

	task.server.AdvanceDays(2)

	assert.Equal(t, 1, task.GetChildToday().CurrentStreak)
}

func TestDeletingTheClaimantLeavesTheSiblingsStreak(t *testing.T) {
	t.Parallel()
	task := createSharedTask(t, nil)
	task.Complete(task.mia.ID)
	task.server.AdvanceDays(1)
	task.Complete(task.GetToday().Children[1].Instances[0].ID)
	task.server.AdvanceDays(1)

	task.Parent().Delete("/members/" + task.leo.ChildID).RequireSuccess()

	assert.Equal(t, 1, task.GetChildToday().CurrentStreak)
}
