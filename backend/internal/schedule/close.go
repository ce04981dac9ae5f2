package schedule

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

const advanceDateStatement = `
	WITH family AS (UPDATE families SET open_date = @open_date, day_ends_at = @day_ends_at WHERE id = ANY(@family_ids))
	UPDATE instances SET state = 'missed' WHERE family_id = ANY(@family_ids) AND state = 'open' AND date < @open_date`

const isRepeatingCondition = `family_id = ANY(@family_ids) AND active AND repeat <> 'none'
	AND (deadline_date IS NULL OR deadline_date >= @first_date)`

// CloseElapsedDays closes every day that has ended at now, and updates families to match: open instances of
// those days become missed, and the horizon advances. The families have the same time zone and the same open
// date, which has ended.
func CloseElapsedDays(db *gorm.DB, families model.Families, now time.Time) error {
	previousOpenDate, location := families[0].OpenDate, families[0].Location()
	// After a move to a more western time zone, the local date can still be the one that has ended.
	openDate := calendar.MaxDate(previousOpenDate.AddDays(1), calendar.DateOf(now, location))
	dayEndsAt := calendar.ComputeDayEnd(openDate, location)
	for _, family := range families {
		family.OpenDate, family.DayEndsAt = openDate, dayEndsAt
	}

	err := db.Exec(advanceDateStatement, map[string]any{
		"family_ids":  database.ToArray("text", families.ListIDs()),
		"open_date":   openDate,
		"day_ends_at": dayEndsAt,
	}).Error
	if err != nil {
		return fmt.Errorf("advance open_date to %s: %w", openDate, err)
	}
	return extendHorizon(db, families, calendar.MaxDate(previousOpenDate.AddDays(HorizonDayCount+1), openDate))
}

// extendHorizon creates the instances of repeating tasks from firstDate through the horizon.
func extendHorizon(db *gorm.DB, families model.Families, firstDate calendar.Date) error {
	query := db.Where(isRepeatingCondition, map[string]any{
		"family_ids": database.ToArray("text", families.ListIDs()),
		"first_date": firstDate,
	})
	tasks, err := database.FindRows[model.Task](query, len(families))
	if err != nil {
		return fmt.Errorf("list repeating tasks: %w", err)
	}
	tasksByFamilyID := map[string][]model.Task{}
	for _, task := range tasks {
		tasksByFamilyID[task.FamilyID] = append(tasksByFamilyID[task.FamilyID], task)
	}

	var instances []model.Instance
	for _, family := range families {
		daysOff, err := ListDaysOff(db, family)
		if err != nil {
			return err
		}
		for _, task := range tasksByFamilyID[family.ID] {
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
	}
	return insertInstances(db, instances)
}
