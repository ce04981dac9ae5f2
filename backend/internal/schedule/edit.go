package schedule

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

// UpdateTask applies an edited task to its open instances whose old or new due instant is after now.
// An instance that is still scheduled keeps its ID, so a submission queued offline still finds it.
func UpdateTask(db *gorm.DB, family *model.Family, now time.Time, task *model.Task) error {
	daysOff, err := ListDaysOff(db, family)
	if err != nil {
		return err
	}
	return reschedule(db, family, now, task, daysOff)
}

func reschedule(db *gorm.DB, family *model.Family, now time.Time, task *model.Task, daysOff model.DaysOff) error {
	var stored []model.Instance
	if err := db.Find(&stored, "task_id = ? AND (date >= ? OR is_one_off)", task.ID, family.OpenDate).Error; err != nil {
		return err
	}
	scheduled, err := buildInstances(family, task, listScheduledDates(family, task), daysOff)
	if err != nil {
		return err
	}
	scheduled = skipFinishedDates(task, scheduled, stored)
	if task.AssignmentMode == model.AssignmentTakeTurns && len(scheduled) > 0 {
		turns, err := loadRotation(db, task, scheduled[0].Date, now)
		if err != nil {
			return err
		}
		scheduled = turns.selectInstances(scheduled, stored, family.OpenDate)
	}

	saved, deletedIDs := planEdit(stored, scheduled, now)
	if len(deletedIDs) > 0 {
		if err := db.Delete(&model.Instance{}, "id IN ?", deletedIDs).Error; err != nil {
			return err
		}
	}
	return upsertInstances(db, saved)
}

// ReapplyTask applies the edits or the deletion of a task to an instance that is open again, which they
// skipped while it was submitted.
func ReapplyTask(db *gorm.DB, family *model.Family, now time.Time, taskID string) error {
	var task model.Task
	if err := db.Take(&task, "id = ?", taskID).Error; err != nil {
		return err
	}
	if !task.Active {
		return RemoveTask(db, family, taskID)
	}
	return UpdateTask(db, family, now, &task)
}

// planEdit returns the instances to insert or update, and the IDs of those to delete.
func planEdit(stored, scheduled []model.Instance, now time.Time) (saved []model.Instance, deletedIDs []string) {
	isStillScheduled := map[string]bool{}
	for _, instance := range scheduled {
		if instance.IsOneOff && hasSubmittedOneOff(stored, instance.ChildID) {
			continue
		}
		previous := findPrevious(stored, &instance)
		if previous == nil {
			if instance.DueAt.After(now) {
				saved = append(saved, instance)
			}
			continue
		}
		isStillScheduled[previous.ID] = true
		if previous.State == model.InstanceOpen && (previous.DueAt.After(now) || instance.DueAt.After(now)) {
			instance.ID = previous.ID
			// An excuse is given for one date, so it does not move with a one-off task.
			instance.IsExcused = previous.IsExcused && previous.Date == instance.Date
			saved = append(saved, instance)
		}
	}

	for _, instance := range stored {
		if instance.State == model.InstanceOpen && instance.DueAt.After(now) && !isStillScheduled[instance.ID] {
			deletedIDs = append(deletedIDs, instance.ID)
		}
	}
	return saved, deletedIDs
}

// findPrevious returns the stored instance that scheduled continues, or nil: the child's instance of the same
// date, or the open one-off instance that moves to that date.
func findPrevious(stored []model.Instance, scheduled *model.Instance) *model.Instance {
	var sameDate, moved *model.Instance
	for index := range stored {
		switch candidate := &stored[index]; {
		case candidate.ChildID != scheduled.ChildID:
		case candidate.Date == scheduled.Date:
			sameDate = candidate
		case scheduled.IsOneOff && candidate.IsOneOff && candidate.State == model.InstanceOpen:
			moved = candidate
		}
	}
	// An overdue one-off survives an edit to a repeating task. It must replace sameDate, or the child would have two.
	if sameDate == nil || (moved != nil && moved.Date.Before(sameDate.Date)) {
		return moved
	}
	return sameDate
}

func hasSubmittedOneOff(stored []model.Instance, childID string) bool {
	return slices.ContainsFunc(stored, func(instance model.Instance) bool {
		return instance.ChildID == childID && instance.IsOneOff &&
			(instance.SubmittedAt != nil || instance.State == model.InstanceApproved)
	})
}
