package deletion

import (
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/schedule"
)

// detachChildStatement removes a child's ID from the lists that have no foreign key. A task or a reward
// that was only this child's is deactivated.
const detachChildStatement = `
	WITH devices AS (
		UPDATE sessions SET allowed_child_ids = allowed_child_ids - CAST(@child AS text)
		WHERE family_id = @family AND jsonb_exists(allowed_child_ids, @child)
	), offers AS (
		UPDATE rewards
		SET child_ids = child_ids - CAST(@child AS text), active = active AND jsonb_array_length(child_ids) > 1
		WHERE family_id = @family AND jsonb_exists(child_ids, @child)
	)
	UPDATE tasks
	SET assignee_ids = assignee_ids - CAST(@child AS text), active = active AND jsonb_array_length(assignee_ids) > 1
	WHERE family_id = @family AND jsonb_exists(assignee_ids, @child)`

// deleteUnusedTasksStatement keeps a task that has instances, because those are a sibling's history.
const deleteUnusedTasksStatement = `
	DELETE FROM tasks WHERE family_id = ? AND assignee_ids = '[]'
	AND NOT EXISTS (SELECT FROM instances WHERE task_id = tasks.id)`

// deleteUnusedRewardsStatement keeps a reward that has purchases, because those are a sibling's history.
const deleteUnusedRewardsStatement = `
	DELETE FROM rewards WHERE family_id = ? AND child_ids = '[]'
	AND NOT EXISTS (SELECT FROM purchases WHERE reward_id = rewards.id)`

func deleteChild(tx *familytx.Tx, childID string) error {
	if err := schedule.UnassignSharedTasks(tx.DB, tx.Family, tx.Now, childID); err != nil {
		return err
	}
	if err := deleteMemberRow(tx, childID); err != nil {
		return err
	}
	if err := tx.DB.Exec(detachChildStatement, map[string]any{"family": tx.Family.ID, "child": childID}).Error; err != nil {
		return err
	}
	if err := tx.DB.Exec(deleteUnusedRewardsStatement, tx.Family.ID).Error; err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeTasks, openapi.LiveEventTypeInstances, openapi.LiveEventTypeStars, openapi.LiveEventTypeRewards)
	if err := tx.DB.Exec(deleteUnusedTasksStatement, tx.Family.ID).Error; err != nil {
		return err
	}
	return tx.RefreshProgress(tx.Family.OpenDate)
}
