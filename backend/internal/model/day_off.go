package model

import "tidystar/backend/internal/calendar"

// DayOffReason is why a child is away.
type DayOffReason string

// DayOff is a range of dates whose instances are excused.
type DayOff struct {
	ID       string
	FamilyID string
	// ChildID is nil for all children, including those who are added later.
	ChildID   *string
	Reason    DayOffReason
	StartDate calendar.Date
	EndDate   calendar.Date
	// IntervalWeeks repeats the range without end. It is 0 for a range that does not repeat.
	IntervalWeeks int
}

// TableName implements GORM's schema.Tabler.
func (*DayOff) TableName() string {
	return "days_off"
}

// Covers reports whether the child is away on date.
func (d *DayOff) Covers(childID string, date calendar.Date) bool {
	if date.Before(d.StartDate) || (d.ChildID != nil && *d.ChildID != childID) {
		return false
	}
	dayIndex := d.StartDate.DaysUntil(date)
	if d.IntervalWeeks > 0 {
		dayIndex %= d.IntervalWeeks * calendar.DaysPerWeek
	}
	return dayIndex <= d.StartDate.DaysUntil(d.EndDate)
}

// DaysOff is a family's days off, ordered by start date.
type DaysOff []DayOff

// FindReason returns the reason of the first day off that covers the child on date, or "" if none does.
func (d DaysOff) FindReason(childID string, date calendar.Date) DayOffReason {
	for index := range d {
		if d[index].Covers(childID, date) {
			return d[index].Reason
		}
	}
	return ""
}
