package review_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

var autoApproveTask = apitest.Object{"autoApprove": true}

func TestAutomaticApprovalPaysOnSubmission(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	instance := family.Submit(family.CreateInstance(autoApproveTask).ID)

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
	instance := family.CreateInstance(autoApproveTask)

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
	instance := family.CreateInstance(autoApproveTask)
	server.AdvanceDays(1)

	response := family.Child().Post("/instances/"+instance.ID+"/submit", apitest.Object{"completedAt": apitest.StartTime})

	assert.Equal(t, openapi.InstanceStatePending, apitest.Decode[openapi.Instance](response).State)
}

func TestSubmissionAfterAnUndoneApprovalIsNotApprovedAutomatically(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(autoApproveTask).ID)
	family.UndoReview(instance.ID).RequireSuccess()
	family.Withdraw(instance.ID).RequireSuccess()

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(instance.ID).State)
}

func TestResubmissionAfterARejectionIsNotApprovedAutomatically(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(autoApproveTask)
	server.AdvanceDays(1)
	family.Child().Post("/instances/"+instance.ID+"/submit", apitest.Object{"completedAt": apitest.StartTime}).RequireSuccess()
	family.Reject(instance.ID, "")

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(instance.ID).State)
}
