package calendar_test

import (
	"encoding/json"
	"net/url"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/calendar"
)

var parseDate = calendar.MustParseDate

func TestParseDateRefusesInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-29", "2027-1-5", "10.01.2027", "2027-01-10T00:00:00Z", "0000-01-01"} {
		_, err := calendar.ParseDate(text)

		assert.Error(t, err, "text %q", text)
	}
}

func TestAddDaysAndDaysUntilAgree(t *testing.T) {
	testCases := []struct {
		name, from, to string
		dayCount       int
	}{
		{"same date", "2027-01-10", "2027-01-10", 0},
		{"next year", "2026-12-31", "2027-01-01", 1},
		{"leap day", "2028-02-28", "2028-03-01", 2},
		{"backward", "2027-03-01", "2027-02-28", -1},
		{"beyond the range of time.Duration", "2000-01-01", "2400-01-01", 146097},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			from, to := parseDate(testCase.from), parseDate(testCase.to)

			assert.Equal(t, to, from.AddDays(testCase.dayCount))
			assert.Equal(t, testCase.dayCount, from.DaysUntil(to))
		})
	}
}

func TestISOWeekdayRunsFromMondayToSunday(t *testing.T) {
	monday := parseDate("2027-01-04")

	for index := range 7 {
		assert.Equal(t, index+1, monday.AddDays(index).ISOWeekday())
	}
}

func TestDatesAreOrderedChronologically(t *testing.T) {
	earlier, later := parseDate("2026-12-31"), parseDate("2027-01-01")

	assert.True(t, earlier.Before(later))
	assert.True(t, later.After(earlier))
	assert.False(t, earlier.Before(earlier))
	assert.False(t, earlier.After(earlier))
}

func TestDateRoundTripsThroughJSON(t *testing.T) {
	expected := calendar.NewDate(2027, time.March, 4)

	encoded, err := json.Marshal(expected)
	require.NoError(t, err)
	var actual calendar.Date
	require.NoError(t, json.Unmarshal(encoded, &actual))

	assert.JSONEq(t, `"2027-03-04"`, string(encoded))
	assert.Equal(t, expected, actual)
}

func TestDateBindsAsOptionalQueryParameter(t *testing.T) {
	var from, to *calendar.Date
	query, options := url.Values{"from": {"2027-03-04"}}, runtime.BindQueryParameterOptions{}

	require.NoError(t, runtime.BindQueryParameterWithOptions("form", true, false, "from", query, &from, options))
	require.NoError(t, runtime.BindQueryParameterWithOptions("form", true, false, "to", query, &to, options))

	assert.Equal(t, new(parseDate("2027-03-04")), from)
	assert.Nil(t, to)
}

func TestDateScansDriverValues(t *testing.T) {
	for _, source := range []any{time.Date(2027, time.March, 4, 0, 0, 0, 0, time.UTC), "2027-03-04"} {
		var actual calendar.Date

		require.NoError(t, actual.Scan(source))

		assert.Equal(t, parseDate("2027-03-04"), actual)
	}
}

func TestZeroDateIsStoredAsNull(t *testing.T) {
	actual, err := calendar.Date{}.Value()

	require.NoError(t, err)
	assert.Nil(t, actual)
}
