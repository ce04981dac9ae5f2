package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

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
