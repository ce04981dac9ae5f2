package familytx_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

var approval = apitest.Object{"decision": "approve"}

func TestRetryReturnsTheFirstResultAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	first := family.Parent().WithKey("key").Post("/tasks", family.NewTaskInput(nil))

	var retry *apitest.Response
	events := server.CaptureEvents(func() { retry = family.Parent().WithKey("key").Post("/tasks", family.NewTaskInput(nil)) })

	assert.Equal(t, http.StatusCreated, retry.Status)
	assert.Equal(t, string(first.Body), string(retry.Body))
	assert.Equal(t, 1, server.CountRows("tasks"))
	assert.Empty(t, events)
}

func TestConcurrentRetriesAllGetTheFirstResult(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return family.Parent().WithKey("key").Post("/instances/"+instance.ID+"/review", approval)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10}, apitest.CountStatuses(responses))
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestSubmitRetriedAfterARejectionStaysRejected(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(nil)
	device := family.Child().WithKey("key")
	device.Post("/instances/"+instance.ID+"/submit", nil).RequireSuccess()
	family.Reject(instance.ID, "")

	device.Post("/instances/"+instance.ID+"/submit", nil).RequireSuccess()

	assert.Equal(t, openapi.InstanceStateRejected, family.GetInstance(instance.ID).State)
}

func TestRetryIsReplayedAfterSigningInAgain(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	path := "/instances/" + family.CreateInstance(nil).ID + "/submit"
	family.Child().WithKey("key").Post(path, nil).RequireSuccess()

	family.LogIn().Child().WithKey("key").Post(path, nil).RequireSuccess()
}

func TestKeyWithAnotherBodyOrPathConflicts(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	firstPath := "/instances/" + family.Submit(family.CreateInstance(nil).ID).ID + "/review"
	secondPath := "/instances/" + family.Submit(family.CreateInstance(nil).ID).ID + "/review"
	parent := family.Parent().WithKey("key")
	parent.Post(firstPath, approval).RequireSuccess()

	otherBody := parent.Post(firstPath, apitest.Object{"decision": "reject"})
	otherPath := parent.Post(secondPath, approval)

	otherBody.RequireProblem(http.StatusConflict, openapi.ErrorCodeIdempotencyConflict)
	otherPath.RequireProblem(http.StatusConflict, openapi.ErrorCodeIdempotencyConflict)
	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestKeysBelongToTheFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 2 {
		family := server.CreateFamily()
		family.Parent().WithKey("key").Post("/tasks", family.NewTaskInput(nil)).RequireSuccess()
	}

	assert.Equal(t, 2, server.CountRows("tasks"))
}

func TestRefusalIsNotRecorded(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"photoRequired": true})
	device, path := family.Child().WithKey("key"), "/instances/"+instance.ID+"/submit"
	device.Post(path, nil).RequireProblem(http.StatusBadRequest, openapi.ErrorCodePhotoRequired)

	device.UploadPhoto(instance.ID).RequireSuccess()

	device.Post(path, nil).RequireSuccess()
}

func TestKeyLastsEightDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	createTask := func() string {
		return apitest.Decode[openapi.Task](family.Parent().WithKey("key").Post("/tasks", family.NewTaskInput(nil))).ID
	}
	firstID := createTask()

	server.SetTime("2027-03-09T07:59:59-05:00")
	assert.Equal(t, firstID, createTask())

	server.SetTime("2027-03-09T08:00:00-05:00")
	assert.NotEqual(t, firstID, createTask())
}

func TestAccessIsCheckedBeforeAReplay(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	path := "/instances/" + family.CreateInstance(nil).ID
	family.Child().WithKey("submit").Post(path+"/submit", nil).RequireSuccess()
	family.Parent().WithKey("review").Post(path+"/review", approval).RequireSuccess()
	siblingDevice := family.AddChildDevice(family.AddChild("Leo"))

	submitReplay := siblingDevice.WithKey("submit").Post(path+"/submit", nil)
	reviewReplay := family.Child().WithKey("review").Post(path+"/review", approval)

	submitReplay.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	reviewReplay.RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestRecordHoldsNoPin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUp().Parent().WithKey("key").Post("/families", apitest.NewFamilyInput()).RequireSuccess()

	var record model.IdempotencyRecord
	require.NoError(t, server.DB.Take(&record).Error)

	assert.NotContains(t, string(record.RequestHMAC)+string(record.Response), `"`+apitest.Pin+`"`)
}
