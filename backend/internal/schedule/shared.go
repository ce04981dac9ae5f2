package schedule

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

// finishSharedTasksStatement sets finished_date of the shared tasks that @child_id has done for today or, if they
// are one-off, at all. It deletes the siblings' open instances of that date. A task that has since been edited to
// the mode everyone is no longer shared, unless it has a single assignee, for whom no other mode exists.
const finishSharedTasksStatement = `
	WITH finished AS (
		UPDATE tasks SET finished_date = CASE repeat WHEN 'none' THEN coalesce(deadline_date, start_date) ELSE done.date END
		FROM instances AS done
		WHERE done.child_id = @child_id AND done.task_id = tasks.id AND done.state IN ('pending', 'approved')
			AND done.assignment_mode <> 'everyone' AND CASE repeat WHEN 'none' THEN done.is_one_off ELSE done.date = @today END
			AND (tasks.assignment_mode <> 'everyone' OR jsonb_array_length(assignee_ids) = 1)
		RETURNING tasks.id, finished_date
	)
	DELETE FROM instances USING finished
	WHERE task_id = finished.id AND date = finished_date AND state = 'open' AND assignment_mode <> 'everyone'`

// UnassignSharedTasks removes childID from the tasks with turns or a first to finish. It runs before the child is
// deleted, while their instances still show what has been done today.
func UnassignSharedTasks(db *gorm.DB, family *model.Family, now time.Time, childID string) error {
	err := db.Exec(finishSharedTasksStatement, map[string]any{"child_id": childID, "today": family.OpenDate}).Error
	if err != nil {
		return fmt.Errorf("set finished_date of shared tasks: %w", err)
	}

	var tasks []model.Task
	const isShared = "family_id = ? AND active AND assignment_mode <> 'everyone' AND jsonb_exists(assignee_ids, ?)"
	if err := db.Find(&tasks, isShared, family.ID, childID).Error; err != nil {
		return fmt.Errorf("list shared tasks: %w", err)
	}
	for index := range tasks {
		task := &tasks[index]
		task.AssigneeIDs = slices.DeleteFunc(task.AssigneeIDs, func(assigneeID string) bool { return assigneeID == childID })
		if len(task.AssigneeIDs) == 1 {
			task.AssignmentMode = model.AssignmentEveryone
		}
		if err := db.Select("assignee_ids", "assignment_mode").Updates(task).Error; err != nil {
			return err
		}
		if err := UpdateTask(db, family, now, task); err != nil {
			return err
		}
	}
	return nil
}

// skipFinishedDates returns scheduled without what would make a child repeat a shared task that a sibling has done.
// That would happen once the sibling is deleted, and once a single assignee is left, whose mode is always everyone.
func skipFinishedDates(task *model.Task, scheduled, stored []model.Instance) []model.Instance {
	var remaining []model.Instance
	for _, instance := range scheduled {
		if task.FinishedDate != nil && instance.Date == *task.FinishedDate {
			continue
		}
		if len(task.AssigneeIDs) == 1 && isFinishedBySibling(stored, &instance) {
			previous := findPrevious(stored, &instance)
			if previous == nil {
				continue
			}
			instance.AssignmentMode = previous.AssignmentMode
		}
		remaining = append(remaining, instance)
	}
	return remaining
}

func isFinishedBySibling(stored []model.Instance, instance *model.Instance) bool {
	return slices.ContainsFunc(stored, func(other model.Instance) bool {
		return other.ChildID != instance.ChildID && other.Date == instance.Date && other.IsOneOff == instance.IsOneOff &&
			other.AssignmentMode != model.AssignmentEveryone && other.IsPendingOrApproved()
	})
}
