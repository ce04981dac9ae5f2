// Package progress is the only code that computes streaks and medals. Every function takes a transaction
// that holds the family's lock.
//
// The table child_days stores the status of each day of a child, and its ordinal: the number of days up to
// and including it that are not empty. The length of a run of complete days is then the difference between
// the ordinals at its ends, which indexes find without reading the days between. Any day may change status
// in any direction. Only a day that becomes or stops being empty renumbers the days after it, and that
// happens to recent days alone.
package progress

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

// IsCountedCondition matches the instances that streaks and rates take into account.
const IsCountedCondition = `(state = 'approved' OR NOT ` + model.IsOptionalCondition + `)`

// IsFailedCondition matches an instance that is missed, or rejected and past resubmission on the date @today.
const IsFailedCondition = `(state = 'missed' OR (state = 'rejected' AND last_submit_date < @today))`

// changedDaysQuery returns the days whose stored status is out of date, oldest first. A day without a row is empty.
const changedDaysQuery = `
	SELECT members.id AS child_id, day.date, computed.status,
		(computed.status = 'empty') <> (stored.status = 'empty') AS shifts_ordinals
	FROM members, unnest(@dates) AS day (date),
	LATERAL (
		SELECT CASE
			WHEN count(*) = 0 THEN 'empty'
			WHEN bool_and(state = 'approved') THEN 'complete'
			WHEN bool_or(` + IsFailedCondition + `) THEN 'broken'
			ELSE 'undecided'
		END AS status
		FROM instances WHERE child_id = members.id AND date = day.date AND ` + IsCountedCondition + `
	) AS computed,
	LATERAL (
		SELECT coalesce(min(status), 'empty') AS status FROM child_days WHERE child_id = members.id AND date = day.date
	) AS stored
	WHERE members.family_id = ANY(@family_ids) AND members.role = 'child' AND computed.status <> stored.status
	ORDER BY day.date`

const saveDaysStatement = `
	INSERT INTO child_days (child_id, date, status) SELECT * FROM unnest(@child_ids, @dates, @statuses)
	ON CONFLICT (child_id, date) DO UPDATE SET status = excluded.status`

// No day is after @today, but without that bound PostgreSQL plans the statement again for each execution.
const renumberStatement = `
	UPDATE child_days SET ordinal = coalesce((
		SELECT ordinal FROM child_days AS earlier
		WHERE child_id = child_days.child_id AND date < @first_date ORDER BY date DESC LIMIT 1
	), 0) + (
		SELECT count(*) FROM child_days AS renumbered
		WHERE child_id = child_days.child_id AND date BETWEEN @first_date AND child_days.date AND status <> 'empty'
	)
	WHERE child_id = ANY(@child_ids) AND date BETWEEN @first_date AND @today`

// closedDatesQuery returns the dates whose instances were due, or could be resubmitted, since @first_date.
// Each half has an index that skips the family's history.
const closedDatesQuery = `
	SELECT date FROM instances WHERE family_id = ANY(@family_ids) AND date BETWEEN @first_date AND @today
	UNION
	SELECT date FROM instances
	WHERE family_id = ANY(@family_ids) AND first_submit_date < last_submit_date AND last_submit_date >= @first_date`

type childDay struct {
	ChildID        string
	Date           calendar.Date
	Status         string
	ShiftsOrdinals bool
}

// RefreshDays updates the streaks and streak medals of children after a change to instances of dates. Their
// families have the same open date. It returns the children whose streak has changed. If no day changes its
// status, it runs one statement.
func RefreshDays(db *gorm.DB, families model.Families, now time.Time, dates ...calendar.Date) ([]model.Member, error) {
	today := families[0].OpenDate
	dates = slices.DeleteFunc(slices.Compact(slices.SortedFunc(slices.Values(dates), calendar.Date.Compare)), today.Before)
	var days []childDay
	err := db.Raw(changedDaysQuery, map[string]any{
		"family_ids": database.ToArray("text", families.ListIDs()),
		"today":      today,
		"dates":      database.ToArray("date", dates),
	}).Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("compute the status of days: %w", err)
	}
	if len(days) == 0 {
		return nil, nil
	}

	childIDs, err := saveDays(db, today, days)
	if err != nil {
		return nil, fmt.Errorf("save the status of days: %w", err)
	}
	return updateStreaks(db, now, childIDs, dates)
}

// ListClosedDates returns the dates to refresh when the open date of families has advanced from previousOpenDate.
func ListClosedDates(db *gorm.DB, families model.Families, previousOpenDate calendar.Date) ([]calendar.Date, error) {
	var dates []calendar.Date
	err := db.Raw(closedDatesQuery, map[string]any{
		"family_ids": database.ToArray("text", families.ListIDs()),
		"first_date": previousOpenDate,
		"today":      families[0].OpenDate,
	}).Pluck("date", &dates).Error
	if err != nil {
		return nil, fmt.Errorf("list the dates closed since %s: %w", previousOpenDate, err)
	}
	return dates, nil
}

// saveDays stores days, which are sorted by date, and returns the IDs of their children.
func saveDays(db *gorm.DB, today calendar.Date, days []childDay) ([]string, error) {
	var childIDs, statuses []string
	var dates []calendar.Date
	for _, day := range days {
		childIDs, dates, statuses = append(childIDs, day.ChildID), append(dates, day.Date), append(statuses, day.Status)
	}
	err := db.Exec(saveDaysStatement, map[string]any{
		"child_ids": database.ToArray("text", childIDs),
		"dates":     database.ToArray("date", dates),
		"statuses":  database.ToArray("text", statuses),
	}).Error
	if err != nil {
		return nil, err
	}

	childIDs = slices.Compact(slices.Sorted(slices.Values(childIDs)))
	firstIndex := slices.IndexFunc(days, func(day childDay) bool { return day.ShiftsOrdinals })
	if firstIndex == -1 {
		return childIDs, nil
	}
	return childIDs, db.Exec(renumberStatement, map[string]any{
		"child_ids":  database.ToArray("text", childIDs),
		"first_date": days[firstIndex].Date,
		"today":      today,
	}).Error
}
