package schedule

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
)

const advanceDateStatement = `
	WITH family AS (UPDATE families SET open_date = @open_date, day_ends_at = @day_ends_at WHERE id = @family_id)
	UPDATE instances SET state = 'missed' WHERE family_id = @family_id AND state = 'open' AND date < @open_date`

// CloseElapsedDays closes every day that has ended at now, and updates family to match: open instances
// of those days become missed, and the horizon moves on. It does nothing while the open day lasts.
func CloseElapsedDays(db *gorm.DB, family *model.Family, now time.Time) error {
	if !family.HasDayEnded(now) {
		return nil
	}
	firstMissingDate := family.OpenDate.AddDays(HorizonDayCount + 1)
	// After a move to a more western time zone, the local date can still be the one that has ended.
	family.OpenDate = calendar.MaxDate(family.OpenDate.AddDays(1), calendar.DateOf(now, family.Location()))
	family.DayEndsAt = calendar.ComputeDayEnd(family.OpenDate, family.Location())

	err := db.Exec(advanceDateStatement, map[string]any{
		"family_id":   family.ID,
		"open_date":   family.OpenDate,
		"day_ends_at": family.DayEndsAt,
	}).Error
	if err != nil {
		return fmt.Errorf("advance open_date to %s: %w", family.OpenDate, err)
	}
	return extendHorizon(db, family, calendar.MaxDate(firstMissingDate, family.OpenDate))
}

// extendHorizon creates the instances of repeating tasks from firstDate through the horizon.
func extendHorizon(db *gorm.DB, family *model.Family, firstDate calendar.Date) error {
	var tasks []model.Task
	if err := db.Find(&tasks, "family_id = ? AND active AND repeat <> 'none'", family.ID).Error; err != nil {
		return fmt.Errorf("list repeating tasks: %w", err)
	}

	daysOff, err := ListDaysOff(db, family)
	if err != nil {
		return err
	}

	var instances []model.Instance
	for _, task := range tasks {
		dates := task.Recurrence().ListDates(firstDate, family.OpenDate.AddDays(HorizonDayCount))
		if task.AssignmentMode == model.AssignmentTakeTurns && len(dates) > 0 {
			if err := reschedule(db, family, beforeAnyDueTime, &task, daysOff); err != nil {
				return fmt.Errorf("extend the turns of task %s: %w", task.ID, err)
			}
			continue
		}
		taskInstances, err := buildInstances(family, &task, dates, daysOff)
		if err != nil {
			return err
		}
		instances = append(instances, taskInstances...)
	}
	return insertInstances(db, instances)
}
