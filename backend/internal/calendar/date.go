// Package calendar holds the pure date arithmetic of a family's days: dates without a time zone,
// their conversion to instants across DST transitions, and task recurrence.
package calendar

import (
	"cmp"
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date with no time of day and no time zone. Dates can be compared with == and
// used as map keys. The zero value means "no date".
type Date struct {
	year  int
	month time.Month
	day   int
}

// NewDate returns the given date, normalizing an out-of-range month or day as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return DateOf(time.Date(year, month, day, 0, 0, 0, 0, time.UTC), time.UTC)
}

// DateOf returns the date on which instant falls in location.
func DateOf(instant time.Time, location *time.Location) Date {
	year, month, day := instant.In(location).Date()
	return Date{year: year, month: month, day: day}
}

// ParseDate parses text in the format YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	// PostgreSQL has no year 0.
	if err != nil || midnight.Year() == 0 {
		return Date{}, fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	return DateOf(midnight, time.UTC), nil
}

// MustParseDate is ParseDate for constants. It panics if text is not a valid date.
func MustParseDate(text string) Date {
	date, err := ParseDate(text)
	if err != nil {
		panic(err)
	}
	return date
}

// String returns the date as YYYY-MM-DD.
func (d Date) String() string {
	return d.toUTCMidnight().Format(time.DateOnly)
}

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool {
	return d == Date{}
}

// AddDays returns the date dayCount days after d. dayCount may be negative.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.year, d.month, d.day+dayCount)
}

// DaysUntil returns the number of days from d to other, which is negative if other is earlier.
func (d Date) DaysUntil(other Date) int {
	return int((other.toUTCMidnight().Unix() - d.toUTCMidnight().Unix()) / secondsPerDay)
}

// MonthDay returns the day of the month, from 1 to 31.
func (d Date) MonthDay() int {
	return d.day
}

// ISOWeekday returns the day of the week, from Monday = 1 to Sunday = 7.
func (d Date) ISOWeekday() int {
	weekday := d.toUTCMidnight().Weekday()
	if weekday == time.Sunday {
		return 7
	}
	return int(weekday)
}

// Compare returns -1 if d is before other, 0 if they are equal, and +1 if d is after other.
func (d Date) Compare(other Date) int {
	return cmp.Or(cmp.Compare(d.year, other.year), cmp.Compare(d.month, other.month), cmp.Compare(d.day, other.day))
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.Compare(other) < 0
}

// After reports whether d is later than other.
func (d Date) After(other Date) bool {
	return d.Compare(other) > 0
}

// MarshalText implements encoding.TextMarshaler, which encoding/json uses too.
func (d Date) MarshalText() ([]byte, error) {
	return d.toUTCMidnight().AppendFormat(nil, time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler, which encoding/json uses too.
func (d *Date) UnmarshalText(text []byte) error {
	return d.Bind(string(text))
}

// Bind implements oapi-codegen's runtime.Binder, so that a Date can be a query parameter.
func (d *Date) Bind(text string) error {
	date, err := ParseDate(text)
	if err != nil {
		return err
	}
	*d = date
	return nil
}

// Value implements driver.Valuer. The zero value is stored as NULL.
func (d Date) Value() (driver.Value, error) {
	if d.IsZero() {
		return nil, nil
	}
	return d.toUTCMidnight(), nil
}

// Scan implements sql.Scanner for a PostgreSQL date column. NULL becomes the zero value.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case nil:
		*d = Date{}
		return nil
	case time.Time:
		*d = DateOf(value, value.Location())
		return nil
	case string:
		return d.Bind(value)
	default:
		return fmt.Errorf("cannot scan a value of type %T into calendar.Date", source)
	}
}

// GormDataType makes GORM treat a Date field as one column instead of an association.
func (Date) GormDataType() string {
	return "date"
}

func (d Date) toUTCMidnight() time.Time {
	return time.Date(d.year, d.month, d.day, 0, 0, 0, 0, time.UTC)
}

// MaxDate returns the later of two dates.
func MaxDate(first, second Date) Date {
	if first.After(second) {
		return first
	}
	return second
}
