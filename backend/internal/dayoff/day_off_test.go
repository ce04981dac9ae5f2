package dayoff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

// listExcusedDays returns the day of the month of each excused instance, oldest first.
func listExcusedDays(family *apitest.Family) []int {
	var days []int
	for _, instance := range family.ListInstances("") {
		if instance.Excuse != nil {
			days = append(days, instance.Date.MonthDay())
		}
	}
	return days
}

func TestDayOffCoversOneChildOrAll(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(apitest.Object{"assigneeIds": []string{family.ChildID, family.AddChild("Leo")}})

	family.CreateDayOff(apitest.Object{"endDate": "2027-03-02"})
	family.CreateDayOff(apitest.Object{"childId": nil, "startDate": "2027-03-05", "endDate": "2027-03-05"})

	assert.Equal(t, []int{1, 2, 5, 5}, listExcusedDays(family))
}

func TestRepeatingDayOffCoversInstancesThatAreCreatedLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateDayOff(apitest.Object{"startDate": "2027-03-06", "endDate": "2027-03-07", "intervalWeeks": 2})
	family.CreateTask(nil)

	server.AdvanceDays(10)

	assert.Equal(t, []int{6, 7, 20, 21}, listExcusedDays(family))
}

func TestPastDayOffRepairsTheStreak(t *testing.T) {
	t.Parallel()
	family, _ := breakStreak(t)

	family.CreateDayOff(apitest.Object{"startDate": "2027-03-02", "endDate": "2027-03-02"})

	assert.Equal(t, 2, family.GetChildToday().CurrentStreak)
}

func TestDeletingADayOffReachesThePastOnlyOnRequest(t *testing.T) {
	t.Parallel()
	for query, expected := range map[string][]int{"": {1, 2}, "?includePast=true": nil} {
		server := apitest.NewServer(t)
		family := server.CreateFamily()
		family.CreateTask(nil)
		dayOff := family.CreateDayOff(apitest.Object{"endDate": "2027-03-05"})
		server.AdvanceDays(2)

		family.Parent().Delete("/days-off/" + dayOff.ID + query).RequireSuccess()

		assert.Equal(t, expected, listExcusedDays(family), "query %q", query)
	}
}

func TestDeletingADayOffKeepsOtherExcuses(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Excuse(family.CreateInstance(nil).ID)
	family.CreateDayOff(apitest.Object{"startDate": "2027-03-04", "endDate": "2027-03-04"})
	deleted := family.CreateDayOff(apitest.Object{"endDate": "2027-03-05"})

	family.Parent().Delete("/days-off/" + deleted.ID).RequireSuccess()

	assert.Equal(t, []int{1, 4}, listExcusedDays(family))
}

func TestExcuseOfACurrentDayOffCannotBeRevokedAlone(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateDayOff(nil)

	response := family.Parent().Delete("/instances/" + family.CreateInstance(nil).ID + "/excuse")

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestListLeavesOutDaysOffThatEndedOverAWeekAgo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateDayOff(nil)
	expected := []openapi.DayOff{
		family.CreateDayOff(apitest.Object{"intervalWeeks": 1}),
		family.CreateDayOff(apitest.Object{"endDate": "2027-03-02"}),
	}

	server.AdvanceDays(8)

	assert.Equal(t, expected, apitest.Decode[openapi.DayOffList](family.Parent().Get("/days-off")).Items)
}

func TestDayOffRefusesInvalidDates(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	testCases := []struct {
		overrides apitest.Object
		field     string
		code      openapi.FieldErrorCode
	}{
		{apitest.Object{"startDate": "2027-02-21"}, "startDate", openapi.FieldErrorCodeTooSmall},
		{apitest.Object{"endDate": "2027-02-28"}, "endDate", openapi.FieldErrorCodeTooSmall},
		{apitest.Object{"endDate": "2027-03-07", "intervalWeeks": 1}, "endDate", openapi.FieldErrorCodeTooLarge},
	}
	for _, testCase := range testCases {
		family.Parent().Post("/days-off", family.NewDayOffInput(testCase.overrides)).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestDaysOffAreLimited(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for range model.MaxDayOffCount {
		family.CreateDayOff(nil)
	}

	response := family.Parent().Post("/days-off", family.NewDayOffInput(nil))

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}

func TestDayOffNotifiesDevicesToRefetch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	events := server.CaptureEvents(func() { family.CreateDayOff(nil) })

	assert.Contains(t, events, realtime.Event{FamilyID: family.ID, Type: "instances"})
}

func TestDayOffMakesPhonesRefetchTheirSchedule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	events := server.CaptureEvents(func() { family.CreateDayOff(nil) })

	assert.Contains(t, events, realtime.Event{FamilyID: family.ID, Type: "tasks"})
}

func TestNewDayOffIsListedAtOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	expected := []openapi.DayOff{family.CreateDayOff(nil)}

	assert.Equal(t, expected, apitest.Decode[openapi.DayOffList](family.Parent().Get("/days-off")).Items)
}
