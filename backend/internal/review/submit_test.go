package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

func submitInstance(family *apitest.Family, instanceID string, body any) *apitest.Response {
	return family.Child().Post("/instances/"+instanceID+"/submit", body)
}

func submitQueued(family *apitest.Family, instanceID, completedAt string) *apitest.Response {
	return submitInstance(family, instanceID, apitest.Object{"completedAt": completedAt})
}

func TestOverdueInstanceCountsForTheLocalDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)
	server.SetTime("2027-03-01T22:00:00-05:00")

	actual := family.Submit(instance.ID)

	assert.Equal(t, openapi.InstanceStatePending, actual.State)
	assert.Equal(t, "2027-03-01", actual.Date.String())
	assert.False(t, actual.SentLate)
}

func TestSubmissionIsAnnouncedToParents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)

	actual := server.CaptureEvents(func() { family.Submit(instance.ID) })

	assert.Contains(t, actual, realtime.Event{FamilyID: family.ID, Type: "review_pending", ParentsOnly: true})
}

func TestPendingOrApprovedInstanceCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	requireInvalidState(submitInstance(family, family.Submit(family.CreateInstance(nil).ID).ID, nil))
	requireInvalidState(submitQueued(family, family.Complete(family.CreateInstance(nil).ID).ID, "2027-03-01T07:00:00-05:00"))
}

func TestFutureInstanceOfARepeatingTaskCannotBeSubmitted(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	tomorrow := family.CreateInstance(apitest.Object{"startDate": "2027-03-02"})

	requireInvalidState(submitQueued(family, tomorrow.ID, "2027-03-02T12:00:00-05:00"))
}

func TestOneOffCanBeDoneEarlyFromItsStartDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(apitest.Object{"repeat": "none", "startDate": "2027-03-02", "deadlineDate": "2027-03-20"})
	requireInvalidState(submitInstance(family, instance.ID, nil))

	server.AdvanceDays(1)

	submitInstance(family, instance.ID, nil).RequireSuccess()
}

func TestResubmissionClearsTheRejection(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Reject(family.Submit(family.CreateInstance(nil).ID).ID, "Missed back teeth")

	family.Submit(instance.ID)

	actual := family.GetInstance(instance.ID)
	assert.Equal(t, openapi.InstanceStatePending, actual.State)
	assert.Nil(t, actual.ReviewNote)
}

func TestRejectionOnTuesdayCanBeResubmittedUntilTuesdayCloses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	first, second := family.Submit(family.CreateInstance(nil).ID), family.Submit(family.CreateInstance(nil).ID)
	server.SetTime("2027-03-02T08:00:00-05:00")
	family.Reject(first.ID, "")
	family.Reject(second.ID, "")

	server.SetTime("2027-03-02T23:59:59-05:00")
	submitInstance(family, first.ID, nil).RequireSuccess()

	server.SetTime("2027-03-03T00:00:00-05:00")
	requireInvalidState(submitInstance(family, second.ID, nil))
	assert.Equal(t, openapi.InstanceStateRejected, family.GetInstance(second.ID).State)
}

func TestEarlyRejectionCanBeResubmittedUntilTheInstancesOwnDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(apitest.Object{"repeat": "none", "deadlineDate": "2027-03-05"})
	family.Reject(family.Submit(instance.ID).ID, "")

	server.AdvanceDays(4)

	submitInstance(family, instance.ID, nil).RequireSuccess()
}

func TestSubmissionDoneOfflineBeforeMidnightIsAcceptedAsSentLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)
	server.SetTime("2027-03-02T07:00:00-05:00")

	actual := apitest.Decode[openapi.Instance](submitQueued(family, instance.ID, "2027-03-01T23:40:00-05:00"))

	assert.Equal(t, openapi.InstanceStatePending, actual.State)
	assert.Equal(t, "2027-03-01", actual.Date.String())
	assert.True(t, actual.SentLate)
}

func TestMissedInstanceNeedsACompletedAtInsideItsDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)
	server.AdvanceDays(1)

	requireInvalidState(submitInstance(family, instance.ID, nil))
	requireInvalidState(submitQueued(family, instance.ID, "2027-02-28T23:59:59-05:00"))
	requireInvalidState(submitQueued(family, instance.ID, "2027-03-02T00:00:00-05:00"))
}

func TestQueuedSubmissionMayBeSevenDaysOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)
	server.SetTime("2027-03-08T12:00:00-05:00")

	requireInvalidState(submitQueued(family, instance.ID, "2027-03-01T11:59:59-05:00"))
	submitQueued(family, instance.ID, "2027-03-01T12:00:00-05:00").RequireSuccess()
}

func TestLateResubmissionMustFollowTheRejection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Reject(family.Submit(family.CreateInstance(nil).ID).ID, "")
	server.AdvanceDays(1)

	requireInvalidState(submitQueued(family, instance.ID, "2027-03-01T07:59:00-05:00"))
	submitQueued(family, instance.ID, "2027-03-01T08:01:00-05:00").RequireSuccess()
}

func TestWrongPhoneClockDoesNotAffectATimelySubmission(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	actual := apitest.Decode[openapi.Instance](submitQueued(family, family.CreateInstance(nil).ID, "1970-01-01T00:00:00Z"))

	assert.False(t, actual.SentLate)
}

// rescheduleMissedOneOff returns the missed instance of a one-off task and the one that replaces it.
func rescheduleMissedOneOff(server *apitest.Server, family *apitest.Family) (missedID, replacementID string) {
	task := family.CreateTask(apitest.Object{"repeat": "none"})
	server.AdvanceDays(1)
	edit := family.NewTaskInput(apitest.Object{"repeat": "none", "deadlineDate": "2027-03-05"})
	family.Parent().Put("/tasks/"+task.ID, edit).RequireSuccess()
	instances := family.ListTaskInstances(task.ID)
	return instances[0].ID, instances[1].ID
}

func TestLateOneOffRemovesItsRescheduledInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	missedID, _ := rescheduleMissedOneOff(server, family)

	submitQueued(family, missedID, "2027-03-01T20:00:00-05:00").RequireSuccess()

	assert.Empty(t, family.ListInstances("state=open"))
}

func TestLateOneOffIsRefusedOnceItsRescheduledInstanceIsSubmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	missedID, replacementID := rescheduleMissedOneOff(server, family)
	family.Submit(replacementID)

	requireInvalidState(submitQueued(family, missedID, "2027-03-01T20:00:00-05:00"))
}
