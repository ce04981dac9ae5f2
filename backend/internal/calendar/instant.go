package calendar

import (
	"fmt"
	"time"
)

const localTimeLayout = "15:04"

// FormatLocalTime returns the time of day of instant in location, as HH:mm.
func FormatLocalTime(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(localTimeLayout)
}

// ComputeDueAt returns the instant, in UTC, at which location's clocks show dueTime (HH:mm) on date.
// A time that DST skips moves forward by the gap, and a repeated time is its first occurrence.
func ComputeDueAt(date Date, dueTime string, location *time.Location) (time.Time, error) {
	parsed, err := time.Parse(localTimeLayout, dueTime)
	if err != nil {
		return time.Time{}, fmt.Errorf("dueTime %q is not a valid HH:mm time", dueTime)
	}
	wallTime := time.Date(date.year, date.month, date.day, parsed.Hour(), parsed.Minute(), 0, 0, time.UTC)
	return resolveWallTime(wallTime, location), nil
}

// ComputeDayStart returns the first instant, in UTC, of date in location.
func ComputeDayStart(date Date, location *time.Location) time.Time {
	return resolveWallTime(date.toUTCMidnight(), location)
}

// ComputeDayEnd returns the instant, in UTC, at which the minute 23:59 of date ends in location.
// The bound is exclusive: the instant itself belongs to the next date.
func ComputeDayEnd(date Date, location *time.Location) time.Time {
	return ComputeDayStart(date.AddDays(1), location)
}

// resolveWallTime converts a local clock reading, given as if it were UTC, to an instant.
// time.Date cannot be used for this: it guarantees neither side of a DST gap or overlap.
func resolveWallTime(wallTime time.Time, location *time.Location) time.Time {
	offsetBefore := getUTCOffset(wallTime.AddDate(0, 0, -1), location)
	offsetAfter := getUTCOffset(wallTime.AddDate(0, 0, 1), location)

	// In an overlap both offsets match, and offsetBefore gives the first occurrence.
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		instant := wallTime.Add(-offset)
		if getUTCOffset(instant, location) == offset {
			return instant
		}
	}
	// In a gap neither matches, and offsetBefore moves the time forward by the length of the gap.
	return wallTime.Add(-offsetBefore)
}

func getUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
