// Package schedule synchronizes a family's instances with its tasks and its calendar. Every function
// takes a transaction that holds the family's lock.
package schedule

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

// HorizonDayCount is how many days after today the instances of a repeating task exist.
const HorizonDayCount = 14

// insertBatchSize bounds a statement's memory, and keeps it below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// scheduledColumns are the columns that an edit of the task, the time zone or the days off can change.
var scheduledColumns = []string{
	"date", "due_at", "due_time", "title", "description", "icon", "stars", "photo_required", "reminder_minutes",
	"is_one_off", "first_submit_date", "last_submit_date", "assignment_mode", "day_off_reason", "steps", "auto_approve",
	"is_excused",
}

// beforeAnyDueTime is a value of now at which no instance is overdue.
var beforeAnyDueTime = time.Time{}

// AddTask creates the instances of a new task, including today's even if it is already overdue.
func AddTask(db *gorm.DB, family *model.Family, task *model.Task) error {
	return UpdateTask(db, family, beforeAnyDueTime, task)
}

// RemoveTask deletes the open instances of a task. History and pending reviews stay.
func RemoveTask(db *gorm.DB, family *model.Family, taskID string) error {
	return db.Delete(&model.Instance{}, "task_id = ? AND date >= ? AND state = 'open'", taskID, family.OpenDate).Error
}

// ChangeTimezone recomputes the due instants of the open instances for family.Timezone.
func ChangeTimezone(db *gorm.DB, family *model.Family) error {
	var instances []model.Instance
	if err := db.Find(&instances, "family_id = ? AND state = 'open'", family.ID).Error; err != nil {
		return err
	}
	for index := range instances {
		instance := &instances[index]
		dueAt, err := calendar.ComputeDueAt(instance.Date, instance.DueTime, family.Location())
		if err != nil {
			return err
		}
		instance.DueAt = dueAt
	}
	return upsertInstances(db, instances)
}

// listScheduledDates returns the dates from today on for which task should have instances now.
func listScheduledDates(family *model.Family, task *model.Task) []calendar.Date {
	recurrence := task.Recurrence()
	if task.Repeat != calendar.RepeatNone {
		return recurrence.ListDates(family.OpenDate, family.OpenDate.AddDays(HorizonDayCount))
	}
	if date := recurrence.OneOffDate(); !date.Before(family.OpenDate) {
		return []calendar.Date{date}
	}
	return nil
}

// buildInstances returns an instance for each date and assignee, ordered by date.
func buildInstances(
	family *model.Family, task *model.Task, dates []calendar.Date, daysOff model.DaysOff,
) ([]model.Instance, error) {
	isOneOff := task.Repeat == calendar.RepeatNone
	instances := make([]model.Instance, 0, len(dates)*len(task.AssigneeIDs))
	for _, date := range dates {
		dueAt, err := calendar.ComputeDueAt(date, task.DueTime, family.Location())
		if err != nil {
			return nil, err
		}
		firstSubmitDate := date
		if isOneOff {
			firstSubmitDate = task.StartDate
		}
		for _, childID := range task.AssigneeIDs {
			instances = append(instances, model.Instance{
				ID:              model.NewID(),
				FamilyID:        family.ID,
				TaskID:          task.ID,
				ChildID:         childID,
				Date:            date,
				DueAt:           dueAt,
				State:           model.InstanceOpen,
				DueTime:         task.DueTime,
				Title:           task.Title,
				Description:     task.Description,
				Icon:            task.Icon,
				Stars:           task.Stars,
				Steps:           task.Steps,
				AutoApprove:     task.AutoApprove,
				PhotoRequired:   task.PhotoRequired,
				ReminderMinutes: task.ReminderMinutes,
				IsOneOff:        isOneOff,
				AssignmentMode:  task.AssignmentMode,
				DayOffReason:    daysOff.FindReason(childID, date),
				FirstSubmitDate: firstSubmitDate,
				LastSubmitDate:  date,
			})
		}
	}
	return instances, nil
}

// insertInstances skips an instance whose task, child and date already have one.
func insertInstances(db *gorm.DB, instances []model.Instance) error {
	for batch := range slices.Chunk(instances, insertBatchSize) {
		if err := database.InsertMissingRows(db, batch); err != nil {
			return fmt.Errorf("insert instances: %w", err)
		}
	}
	return nil
}

// upsertInstances inserts the instances with a new ID, and updates scheduledColumns of the others.
func upsertInstances(db *gorm.DB, instances []model.Instance) error {
	return db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns(scheduledColumns),
	}).CreateInBatches(instances, insertBatchSize).Error
}
