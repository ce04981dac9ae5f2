package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func TestOpenInstanceIsMissedWhenTheMinute2359Ends(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)

	server.SetTime("2027-03-01T23:59:59.999-05:00")
	assert.Equal(t, openapi.InstanceStateOpen, family.GetInstance(instance.ID).State)

	server.SetTime("2027-03-02T00:00:00-05:00")
	assert.Equal(t, openapi.InstanceStateMissed, family.GetInstance(instance.ID).State)
}

func TestPendingInstanceStaysPending(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	server.AdvanceDays(3)

	assert.Equal(t, openapi.InstanceStatePending, family.GetInstance(instance.ID).State)
}

func TestClosingCatchesUpAndKeepsTheHorizon(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(nil)

	server.AdvanceDays(3)

	assert.Equal(t, []string{"03-01", "03-02", "03-03"}, listDates(family.ListInstances("state=missed")))
	open := listDates(family.ListInstances("state=open"))
	require.Len(t, open, 15)
	assert.Equal(t, "03-18", open[14])
}

func TestAfterALongOutageOnlyTodayAndLaterGetInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(nil)

	server.SetTime("2027-05-01T08:00:00-04:00")

	actual := listDates(family.ListInstances("from=2027-03-16"))
	require.Len(t, actual, 15)
	assert.Equal(t, "05-01", actual[0])
}

func TestConcurrentRequestsCloseADayOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(nil)
	server.AdvanceDays(1)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response { return family.Child().Get("/instances") })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, apitest.CountStatuses(responses))
	assert.Equal(t, "2027-03-02", family.GetToday().Date.String())
	assert.Equal(t, 16, server.CountRows("instances"))
}

func TestJobClosesOnlyTheFamiliesWhoseDayHasEnded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateFamilyIn("America/New_York").CreateTask(nil)
	berlinFamily := server.CreateFamilyIn("Europe/Berlin")
	berlinFamily.CreateTask(nil)
	server.SetTime("2027-03-02T00:00:00+01:00")

	server.RunJobs()

	var actual []string
	require.NoError(t, server.DB.Model(&model.Instance{}).Where("state = 'missed'").Pluck("family_id", &actual).Error)
	assert.Equal(t, []string{berlinFamily.ID}, actual)
}

func TestTodayDoesNotMoveBackWithTheClock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.AdvanceDays(2)
	server.RunJobs()

	server.AdvanceDays(-2)

	assert.Equal(t, "2027-03-03", family.GetToday().Date.String())
}
