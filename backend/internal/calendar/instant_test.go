package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/calendar"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := calendar.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestComputeDueAt(t *testing.T) {
	testCases := []struct{ name, zone, date, dueTime, expected string }{
		{"day before DST starts", "America/New_York", "2027-03-13", "07:00", "2027-03-13T12:00:00Z"},
		{"day on which DST starts", "America/New_York", "2027-03-14", "07:00", "2027-03-14T11:00:00Z"},
		{"skipped time west of UTC", "America/New_York", "2027-03-14", "02:30", "2027-03-14T07:30:00Z"},
		{"skipped time east of UTC", "Europe/Berlin", "2027-03-28", "02:30", "2027-03-28T01:30:00Z"},
		{"repeated time east of UTC", "Europe/Berlin", "2027-10-31", "02:30", "2027-10-31T00:30:00Z"},
		{"repeated time west of UTC", "America/New_York", "2027-11-07", "01:30", "2027-11-07T05:30:00Z"},
		{"first time after an overlap", "Europe/Berlin", "2027-10-31", "03:00", "2027-10-31T02:00:00Z"},
		{"skipped midnight", "America/Santiago", "2027-09-05", "00:00", "2027-09-05T04:00:00Z"},
		{"gap of 30 minutes", "Australia/Lord_Howe", "2027-10-03", "02:15", "2027-10-02T15:45:00Z"},
		{"offset of 14 hours", "Pacific/Kiritimati", "2027-01-10", "07:00", "2027-01-09T17:00:00Z"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := calendar.ComputeDueAt(parseDate(testCase.date), testCase.dueTime, loadLocation(t, testCase.zone))

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.Format(time.RFC3339))
		})
	}
}

func TestComputeDueAtRefusesInvalidTime(t *testing.T) {
	for _, dueTime := range []string{"", "24:00", "07:60", "07:00:00", "noon"} {
		_, err := calendar.ComputeDueAt(parseDate("2027-01-10"), dueTime, time.UTC)

		assert.Error(t, err, "dueTime %q", dueTime)
	}
}

func TestDayEndIsTheFirstInstantOfTheNextDate(t *testing.T) {
	testCases := []struct{ name, zone, date, expected string }{
		{"day of 24 hours", "Europe/Berlin", "2027-01-10", "2027-01-10T23:00:00Z"},
		{"day of 23 hours", "America/New_York", "2027-03-14", "2027-03-15T04:00:00Z"},
		{"day of 25 hours", "Europe/Berlin", "2027-10-31", "2027-10-31T23:00:00Z"},
		{"skipped midnight", "America/Santiago", "2027-09-04", "2027-09-05T04:00:00Z"},
		{"repeated last hour", "America/Santiago", "2027-04-03", "2027-04-04T04:00:00Z"},
		{"repeated midnight", "America/Havana", "2027-11-06", "2027-11-07T04:00:00Z"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			date, location := parseDate(testCase.date), loadLocation(t, testCase.zone)

			actual := calendar.ComputeDayEnd(date, location)

			assert.Equal(t, testCase.expected, actual.Format(time.RFC3339))
			assert.Equal(t, date, calendar.DateOf(actual.Add(-time.Nanosecond), location))
			assert.Equal(t, date.AddDays(1), calendar.DateOf(actual, location))
		})
	}
}

func TestDateOfUsesTheLocalDate(t *testing.T) {
	lateEvening := time.Date(2027, time.January, 11, 3, 0, 0, 0, time.UTC)

	actual := calendar.DateOf(lateEvening, loadLocation(t, "America/New_York"))

	assert.Equal(t, parseDate("2027-01-10"), actual)
}

func TestFormatLocalTimeAppliesDST(t *testing.T) {
	instant := time.Date(2027, time.March, 14, 7, 30, 0, 0, time.UTC)

	assert.Equal(t, "03:30", calendar.FormatLocalTime(instant, loadLocation(t, "America/New_York")))
}

func TestLoadLocationAcceptsIANANames(t *testing.T) {
	for _, name := range []string{"UTC", "Etc/GMT+5", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		assert.Equal(t, name, loadLocation(t, name).String())
	}
}

func TestLoadLocationRefusesOtherNames(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "Europe/./Berlin", "Europe", "Mars/Olympus", "+02:00"} {
		_, err := calendar.LoadLocation(name)

		assert.Error(t, err, "name %q", name)
	}
}

func TestLoadLocationCachesTheResult(t *testing.T) {
	expected := loadLocation(t, "Asia/Tokyo")

	assert.Same(t, expected, loadLocation(t, "Asia/Tokyo"))
}
