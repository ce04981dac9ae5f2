package calendar

import "slices"

// Repeat is how often a task recurs.
type Repeat string

// The values of Repeat.
const (
	RepeatNone     Repeat = "none"
	RepeatDaily    Repeat = "daily"
	RepeatWeekdays Repeat = "weekdays"
	RepeatWeekly   Repeat = "weekly"
	RepeatMonthly  Repeat = "monthly"
)

const isoFriday = 5

// DaysPerWeek is the number of days in a week.
const DaysPerWeek = 7

// Recurrence defines the dates on which a task has an instance.
type Recurrence struct {
	Repeat Repeat
	// RepeatDays holds ISO weekdays, and applies to RepeatWeekly only.
	RepeatDays []int
	// IntervalWeeks applies to RepeatWeekly only. Above 1, weeks are counted from that of the first occurrence.
	IntervalWeeks int
	// MonthDay applies to RepeatMonthly only. A month with fewer days takes its last.
	MonthDay  int
	StartDate Date
	// DeadlineDate is the last date of a repeating task, and the only date of a one-off task.
	DeadlineDate *Date
}

// OneOffDate returns the date of the single occurrence under RepeatNone.
func (r Recurrence) OneOffDate() Date {
	if r.DeadlineDate != nil {
		return *r.DeadlineDate
	}
	return r.StartDate
}

// OccursOn reports whether the task has an instance dated date.
func (r Recurrence) OccursOn(date Date) bool {
	switch r.Repeat {
	case RepeatNone:
		return date == r.OneOffDate()
	case RepeatDaily:
		return r.isInRange(date)
	case RepeatWeekdays:
		return r.isInRange(date) && date.ISOWeekday() <= isoFriday
	case RepeatWeekly:
		return r.isInRange(date) && slices.Contains(r.RepeatDays, date.ISOWeekday()) && r.isActiveWeek(date)
	case RepeatMonthly:
		return r.isInRange(date) && date.day == min(r.MonthDay, NewDate(date.year, date.month+1, 0).day)
	default:
		return false
	}
}

// ListDates returns the occurrences from first through last, in ascending order.
func (r Recurrence) ListDates(first, last Date) []Date {
	var dates []Date
	for date := first; !date.After(last); date = date.AddDays(1) {
		if r.OccursOn(date) {
			dates = append(dates, date)
		}
	}
	return dates
}

func (r Recurrence) isInRange(date Date) bool {
	return !date.Before(r.StartDate) && (r.DeadlineDate == nil || !date.After(*r.DeadlineDate))
}

// isActiveWeek requires a date from StartDate on, and at least one of RepeatDays. Weeks start on Monday.
func (r Recurrence) isActiveWeek(date Date) bool {
	if r.IntervalWeeks <= 1 {
		return true
	}
	firstMonday := r.StartDate.AddDays(1 - r.StartDate.ISOWeekday())
	if slices.Max(r.RepeatDays) < r.StartDate.ISOWeekday() {
		firstMonday = firstMonday.AddDays(DaysPerWeek)
	}
	return firstMonday.DaysUntil(date)/DaysPerWeek%r.IntervalWeeks == 0
}
