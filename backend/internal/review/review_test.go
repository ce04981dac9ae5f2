package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

func TestApprovalRecordsItsParent(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	approved := family.Approve(instance.ID)

	assert.Equal(t, openapi.InstanceStateApproved, approved.State)
	assert.Equal(t, &family.ParentID, approved.ReviewedBy)
}

func TestApprovalCreditsStarsAndXP(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	family.Approve(instance.ID)

	child := family.GetChildToday()
	assert.Equal(t, 5, child.StarBalance)
	assert.Equal(t, 5, child.Xp)
}

func TestApprovalAppendsATransactionWithTheNewBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)

	instance := family.Complete(family.CreateInstance(apitest.Object{"stars": 7}).ID)

	var actual model.StarTransaction
	require.NoError(t, server.DB.Take(&actual, "ref_id = ?", instance.ID).Error)
	assert.Equal(t, 7, actual.Amount)
	assert.Equal(t, 12, actual.BalanceAfter)
}

func TestConcurrentApprovalsPayOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return family.Parent().Post("/instances/"+instance.ID+"/review", apitest.Object{"decision": "approve"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, apitest.CountStatuses(responses))
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestRejectionShowsItsNoteToTheChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	family.Reject(instance.ID, "Missed back teeth")

	actual := family.GetChildToday().Instances[0]
	assert.Equal(t, openapi.InstanceStateRejected, actual.State)
	assert.Equal(t, new("Missed back teeth"), actual.ReviewNote)
}

func TestRejectionPaysNothing(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	family.Reject(instance.ID, "")

	assert.Zero(t, family.GetChildToday().StarBalance)
}

func TestOpenInstanceCannotBeReviewed(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(nil)

	response := family.Parent().Post("/instances/"+instance.ID+"/review", apitest.Object{"decision": "approve"})

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestApprovalOnTuesdayCountsForMonday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	monday := family.Submit(family.CreateInstance(nil).ID)
	server.AdvanceDays(1)

	family.Approve(monday.ID)

	assert.Equal(t, openapi.InstanceStateApproved, family.GetInstance(monday.ID).State)
	assert.Equal(t, openapi.InstanceStateOpen, family.GetChildToday().Instances[0].State)
}

func TestApprovalPaysTheStarsAtSubmission(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	edit := family.NewTaskInput(apitest.Object{"title": "Floss", "stars": 50})
	family.Parent().Put("/tasks/"+instance.TaskID, edit).RequireSuccess()

	approved := family.Approve(instance.ID)

	assert.Equal(t, "Brush teeth", approved.Title)
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestReviewAppliesOnlyToTheSubmissionThatTheParentSaw(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	first := family.Submit(family.CreateInstance(nil).ID)
	family.Reject(first.ID, "")
	server.Clock.Advance(time.Minute + time.Nanosecond)
	second := family.Submit(first.ID)
	path := "/instances/" + first.ID + "/review"

	stale := family.Parent().Post(path, apitest.Object{"decision": "approve", "expectedSubmittedAt": first.SubmittedAt})
	current := family.Parent().Post(path, apitest.Object{"decision": "approve", "expectedSubmittedAt": second.SubmittedAt})

	stale.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
	current.RequireSuccess()
}

func TestApprovalNotifiesEveryDeviceToRefetchInstancesAndStars(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	actual := server.CaptureEvents(func() { family.Approve(instance.ID) })

	assert.Subset(t, actual, []realtime.Event{{FamilyID: family.ID, Type: "instances"}, {FamilyID: family.ID, Type: "stars"}})
}

func requireInvalidState(response *apitest.Response) {
	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}
