package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// listDates returns the date of each instance as MM-DD.
func listDates(instances []openapi.Instance) []string {
	var dates []string
	for _, instance := range instances {
		dates = append(dates, instance.Date.String()[len("2027-"):])
	}
	return dates
}

func changeTimezone(family *apitest.Family, timezone string) {
	family.Parent().Put("/families/"+family.ID, apitest.Object{"name": "The Parkers", "timezone": timezone}).RequireSuccess()
}

func TestEachChildGetsInstancesFromTodayThroughTodayPlus14(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	childIDs := []string{family.ChildID, family.AddChild("Leo")}

	family.CreateTask(apitest.Object{"assigneeIds": childIDs})

	for _, childID := range childIDs {
		actual := listDates(family.ListInstances("childId=" + childID))
		require.Len(t, actual, 15)
		assert.Equal(t, "03-01", actual[0])
		assert.Equal(t, "03-15", actual[14])
	}
}

func TestInstancesFollowTheRecurrence(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	for _, test := range []struct {
		overrides apitest.Object
		expected  []string
	}{
		{apitest.Object{"repeat": "weekly", "repeatDays": []int{1, 7}}, []string{"03-01", "03-07", "03-08", "03-14", "03-15"}},
		{apitest.Object{"repeat": "weekdays", "startDate": "2027-03-11"}, []string{"03-11", "03-12", "03-15"}},
		{apitest.Object{"deadlineDate": "2027-03-02"}, []string{"03-01", "03-02"}},
		{apitest.Object{"repeat": "none"}, []string{"03-01"}},
		{apitest.Object{"repeat": "none", "startDate": "2027-03-04"}, []string{"03-04"}},
		{apitest.Object{"repeat": "none", "deadlineDate": "2027-12-24"}, []string{"12-24"}},
	} {
		task := family.CreateTask(test.overrides)

		assert.Equal(t, test.expected, listDates(family.ListTaskInstances(task.ID)), test.overrides)
	}
}

func TestNewTaskShowsTodayAfterItsDueTime(t *testing.T) {
	t.Parallel()
	instance := apitest.NewServer(t).CreateFamily().CreateInstance(apitest.Object{"dueTime": "07:00"})

	assert.Equal(t, "2027-03-01", instance.Date.String())
}

func TestDueAtFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, test := range []struct{ timezone, date, dueTime, expected string }{
		{"America/New_York", "2027-03-13", "07:00", "2027-03-13T12:00:00Z"},
		{"America/New_York", "2027-03-14", "07:00", "2027-03-14T11:00:00Z"},
		{"America/New_York", "2027-03-14", "02:30", "2027-03-14T07:30:00Z"},
		{"Europe/Berlin", "2027-10-31", "02:30", "2027-10-31T00:30:00Z"},
	} {
		family := server.CreateFamilyIn(test.timezone)

		instance := family.CreateInstance(apitest.Object{"repeat": "none", "startDate": test.date, "dueTime": test.dueTime})

		assert.Equal(t, test.expected, instance.DueAt.Format(time.RFC3339))
	}
}

func TestTimezoneChangeMovesOnlyOpenInstances(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Submit(family.CreateInstance(nil).ID)

	changeTimezone(family, "Europe/Berlin")

	instances := family.ListInstances("")
	assert.Equal(t, "2027-03-02T00:00:00Z", instances[0].DueAt.Format(time.RFC3339))
	assert.Equal(t, "2027-03-02T18:00:00Z", instances[1].DueAt.Format(time.RFC3339))
}

func TestMoveEastDoesNotCloseTheDayEarly(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := family.GetToday()

	changeTimezone(family, "Pacific/Auckland")

	actual := family.GetToday()
	assert.Equal(t, expected.Date, actual.Date)
	assert.Equal(t, expected.DayEndsAt, actual.DayEndsAt)
}

func TestMoveWestDoesNotReopenAClosedDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	changeTimezone(family, "Pacific/Honolulu")

	server.SetTime("2027-03-02T00:00:00-05:00")

	actual := family.GetToday()
	assert.Equal(t, "2027-03-02", actual.Date.String())
	assert.Equal(t, "2027-03-03T10:00:00Z", actual.DayEndsAt.Format(time.RFC3339))
}
