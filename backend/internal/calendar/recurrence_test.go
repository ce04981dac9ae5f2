package calendar_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/calendar"
)

func TestRecurrenceListsItsDates(t *testing.T) {
	monday := parseDate("2027-01-04")
	wednesday, friday, sunday := monday.AddDays(2), monday.AddDays(4), monday.AddDays(6)
	testCases := []struct {
		name             string
		recurrence       calendar.Recurrence
		expectedWeekdays []int
	}{
		{"one-off on its start date", calendar.Recurrence{Repeat: calendar.RepeatNone, StartDate: wednesday}, []int{3}},
		{
			"one-off on its deadline only",
			calendar.Recurrence{Repeat: calendar.RepeatNone, StartDate: monday, DeadlineDate: &friday},
			[]int{5},
		},
		{"daily from its start date", calendar.Recurrence{Repeat: calendar.RepeatDaily, StartDate: friday}, []int{5, 6, 7}},
		{
			"daily through its deadline",
			calendar.Recurrence{Repeat: calendar.RepeatDaily, StartDate: monday, DeadlineDate: &wednesday},
			[]int{1, 2, 3},
		},
		{"weekdays", calendar.Recurrence{Repeat: calendar.RepeatWeekdays, StartDate: monday}, []int{1, 2, 3, 4, 5}},
		{
			"weekly on the chosen days",
			calendar.Recurrence{Repeat: calendar.RepeatWeekly, RepeatDays: []int{7, 1, 3}, StartDate: wednesday},
			[]int{3, 7},
		},
		{"start date after the range", calendar.Recurrence{Repeat: calendar.RepeatDaily, StartDate: sunday.AddDays(1)}, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			var actualWeekdays []int
			for _, date := range testCase.recurrence.ListDates(monday, sunday) {
				actualWeekdays = append(actualWeekdays, date.ISOWeekday())
			}

			assert.Equal(t, testCase.expectedWeekdays, actualWeekdays)
		})
	}
}

func TestLongerRepeatsListTheirDates(t *testing.T) {
	everyWeeks := func(intervalWeeks int, startDate string, weekdays ...int) calendar.Recurrence {
		return calendar.Recurrence{
			Repeat: calendar.RepeatWeekly, RepeatDays: weekdays, IntervalWeeks: intervalWeeks, StartDate: parseDate(startDate),
		}
	}
	monthly := func(monthDay int, startDate string) calendar.Recurrence {
		return calendar.Recurrence{Repeat: calendar.RepeatMonthly, MonthDay: monthDay, StartDate: parseDate(startDate)}
	}
	testCases := []struct {
		name       string
		recurrence calendar.Recurrence
		lastDate   string
		expected   string
	}{
		{"every 2 weeks", everyWeeks(2, "2027-01-06", 1, 5), "2027-01-31", "[2027-01-08 2027-01-18 2027-01-22]"},
		{"from the week of the first occurrence", everyWeeks(2, "2027-01-05", 1), "2027-01-31", "[2027-01-11 2027-01-25]"},
		{"every 3 weeks across a year's end", everyWeeks(3, "2026-12-20", 7), "2027-01-31", "[2026-12-20 2027-01-10 2027-01-31]"},
		{"every 4 weeks", everyWeeks(4, "2027-01-04", 1), "2027-02-28", "[2027-01-04 2027-02-01]"},
		{"monthly from its start date", monthly(3, "2027-01-04"), "2027-03-31", "[2027-02-03 2027-03-03]"},
		{"the 31st on a short month's last day", monthly(31, "2027-02-01"), "2027-04-30", "[2027-02-28 2027-03-31 2027-04-30]"},
		{"the 30th in a leap year", monthly(30, "2028-02-01"), "2028-03-31", "[2028-02-29 2028-03-30]"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := testCase.recurrence.ListDates(parseDate("2026-12-01"), parseDate(testCase.lastDate))

			assert.Equal(t, testCase.expected, fmt.Sprint(actual))
		})
	}
}
