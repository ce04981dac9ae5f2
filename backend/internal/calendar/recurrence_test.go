package calendar_test

import (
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
