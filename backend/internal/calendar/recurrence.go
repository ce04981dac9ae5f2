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
)

const isoFriday = 5

// Recurrence defines the dates on which a task has an instance.
type Recurrence struct {
	Repeat Repeat
	// RepeatDays holds ISO weekdays, and applies to RepeatWeekly only.
	RepeatDays []int
	StartDate  Date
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
		return r.isInRange(date) && slices.Contains(r.RepeatDays, date.ISOWeekday())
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
