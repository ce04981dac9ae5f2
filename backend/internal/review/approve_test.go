package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

var automatic = apitest.Object{"autoApprove": true}

func requireInvalidState(response *apitest.Response) {
	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func approveAll(family *apitest.Family, instances ...openapi.Instance) []string {
	response := family.Parent().Post("/approvals", apitest.NewBatchApproval(instances...))
	return apitest.Decode[openapi.BatchApprovalResult](response).ApprovedIds
}

func TestAutomaticApprovalPaysOnSubmission(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	instance := family.Submit(family.CreateInstance(automatic).ID)

	assert.Equal(t, openapi.InstanceStateApproved, instance.State)
	assert.Nil(t, instance.ReviewedBy)
	child := family.GetChildToday()
	assert.Equal(t, 5, child.StarBalance)
	assert.Equal(t, 1, child.CurrentStreak)
}

func TestAutomaticApprovalAnnouncesNoPendingReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(automatic)

	var actual []string
	for _, event := range server.CaptureEvents(func() { family.Submit(instance.ID) }) {
		actual = append(actual, event.Type)
	}

	assert.ElementsMatch(t, []string{"instances", "stars"}, actual)
}

func TestAutomaticApprovalStillRequiresThePhoto(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"autoApprove": true, "photoRequired": true})

	response := family.Child().Post("/instances/"+instance.ID+"/submit", nil)

	response.RequireProblem(http.StatusBadRequest, openapi.ErrorCodePhotoRequired)
}

func TestLateSubmissionIsNotApprovedAutomatically(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(automatic)
	server.AdvanceDays(1)

	response := family.Child().Post("/instances/"+instance.ID+"/submit", apitest.Object{"completedAt": apitest.StartTime})

	assert.Equal(t, openapi.InstanceStatePending, apitest.Decode[openapi.Instance](response).State)
}

func TestSubmissionAfterAnUndoneApprovalIsNotApprovedAutomatically(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(automatic).ID)
	family.UndoReview(instance.ID).RequireSuccess()
	family.Withdraw(instance.ID).RequireSuccess()

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(instance.ID).State)
}

func TestBatchApprovalPaysOnlyTheListedSubmissions(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	first, second := family.Submit(family.CreateInstance(nil).ID), family.Submit(family.CreateInstance(nil).ID)
	family.Submit(family.CreateInstance(nil).ID)

	assert.Equal(t, []string{first.ID, second.ID}, approveAll(family, first, second))

	child := family.GetChildToday()
	assert.Equal(t, 10, child.StarBalance)
	assert.Equal(t, 1, child.PendingCount)
}

func TestBatchApprovalSkipsAReplacedSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	seen := family.Submit(family.CreateInstance(nil).ID)
	family.Withdraw(seen.ID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	family.Submit(seen.ID)

	assert.Empty(t, approveAll(family, seen))
}

func TestBatchApprovalSkipsTheInstanceOfADeletedChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	leoID := family.AddChild("Leo")
	deleted := family.Submit(family.CreateInstance(apitest.Object{"assigneeIds": []string{leoID}}).ID)
	remaining := family.Submit(family.CreateInstance(nil).ID)
	family.Parent().Delete("/members/" + leoID).RequireSuccess()

	assert.Equal(t, []string{remaining.ID}, approveAll(family, deleted, remaining))
}

func TestBatchApprovalSkipsAnotherFamilysInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	assert.Empty(t, approveAll(server.CreateFamily(), instance))
	assert.Equal(t, openapi.InstanceStatePending, family.GetInstance(instance.ID).State)
}

func TestBatchApprovalPaysARepeatedSubmissionOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	approveAll(family, instance, instance)

	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestMarkingDonePaysWithoutAPhoto(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"photoRequired": true})

	marked := apitest.Decode[openapi.Instance](family.MarkDone(instance.ID))

	assert.Equal(t, &family.ParentID, marked.ReviewedBy)
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestMarkingAMissedDayDoneRepairsTheStreak(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	missed := family.CreateInstance(nil)
	server.AdvanceDays(1)
	family.CompleteToday()

	family.MarkDone(missed.ID).RequireSuccess()

	assert.Equal(t, 2, family.GetChildToday().CurrentStreak)
}

func TestMarkingDoneReachesFromSevenDaysBackThroughToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instances := family.ListTaskInstances(family.CreateTask(nil).ID)
	server.AdvanceDays(8)

	requireInvalidState(family.MarkDone(instances[0].ID))
	family.MarkDone(instances[1].ID).RequireSuccess()
	family.MarkDone(instances[8].ID).RequireSuccess()
	requireInvalidState(family.MarkDone(instances[9].ID))
}

func TestMarkingDoneTwiceIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(nil)
	family.MarkDone(instance.ID).RequireSuccess()

	requireInvalidState(family.MarkDone(instance.ID))
}

func TestOneOffTaskThatWasMarkedDoneIsNotScheduledAgain(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"repeat": "none"})
	family.MarkDone(instance.ID).RequireSuccess()

	edit := family.NewTaskInput(apitest.Object{"repeat": "none", "deadlineDate": "2027-03-05"})
	family.Parent().Put("/tasks/"+instance.TaskID, edit).RequireSuccess()

	assert.Len(t, family.ListTaskInstances(instance.TaskID), 1)
}

func TestResubmissionAfterARejectionIsNotApprovedAutomatically(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(automatic)
	server.AdvanceDays(1)
	family.Child().Post("/instances/"+instance.ID+"/submit", apitest.Object{"completedAt": apitest.StartTime}).RequireSuccess()
	family.Reject(instance.ID, "")

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(instance.ID).State)
}
