package task

import (
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
)

// isUnfinishedCondition matches a repeating task whose deadline has not passed, and a one-off task with an open instance.
const isUnfinishedCondition = `CASE repeat
	WHEN 'none' THEN EXISTS (SELECT FROM instances WHERE task_id = tasks.id AND is_one_off AND state = 'open')
	ELSE deadline_date IS NULL OR deadline_date >= ?
END`

// requireFreeTaskSlot refuses to save taskID while the family's other unfinished tasks are at the limit.
// It also precedes an edit, which can schedule a finished task again.
func requireFreeTaskSlot(tx *familytx.Tx, taskID string) error {
	otherTasks := selectActiveTasks(tx.DB, tx.Family.ID).Where("id <> ?", taskID).Where(isUnfinishedCondition, tx.Family.OpenDate)
	return familytx.RequireFreeSlot(otherTasks, "unfinished tasks", model.MaxUnfinishedTaskCount)
}
