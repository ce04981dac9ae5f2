package task

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
)

// Service holds the rules of tasks.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

// ListTasks returns a page of the family's active tasks, oldest first.
func (s *Service) ListTasks(ctx context.Context, page pagination.Request) (openapi.TaskList, error) {
	query := selectActiveTasks(s.DB.WithContext(ctx), requestcontext.GetCaller(ctx).Family.ID)
	tasks, nextCursor, err := pagination.FindPage(query, pagination.OldestFirst("tasks"), page,
		func(task *model.Task) pagination.Key { return pagination.Key{Time: task.CreatedAt, ID: task.ID} })
	return openapi.TaskList{Items: dto.ConvertAll(tasks, toTask), NextCursor: nextCursor}, err
}

// CreateTask creates a task and its instances.
func (s *Service) CreateTask(ctx context.Context, input openapi.TaskInput) (openapi.Task, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Task, error) {
		task := model.Task{
			ID:        model.NewID(),
			FamilyID:  tx.Family.ID,
			StartDate: tx.Family.OpenDate,
			Active:    true,
			CreatedBy: &requestcontext.GetCaller(ctx).Parent.MemberID,
			CreatedAt: tx.Now,
		}
		if err := requireFreeTaskSlot(tx, task.ID); err != nil {
			return openapi.Task{}, err
		}
		if err := applyInput(tx, &task, input); err != nil {
			return openapi.Task{}, err
		}
		if err := tx.DB.Create(&task).Error; err != nil {
			return openapi.Task{}, err
		}
		if err := schedule.AddTask(tx.DB, tx.Family, &task); err != nil {
			return openapi.Task{}, err
		}
		return toTask(&task), finishTaskChange(tx)
	})
}

// UpdateTask edits a task and those of its open instances that are still ahead.
func (s *Service) UpdateTask(ctx context.Context, taskID string, input openapi.TaskInput) (openapi.Task, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Task, error) {
		var task model.Task
		if err := selectActiveTasks(tx.DB, tx.Family.ID).Take(&task, "id = ?", taskID).Error; err != nil {
			return openapi.Task{}, err
		}
		if err := requireFreeTaskSlot(tx, task.ID); err != nil {
			return openapi.Task{}, err
		}
		if err := applyInput(tx, &task, input); err != nil {
			return openapi.Task{}, err
		}
		if err := tx.DB.Select(inputColumns).Updates(&task).Error; err != nil {
			return openapi.Task{}, err
		}
		if err := schedule.UpdateTask(tx.DB, tx.Family, tx.Now, &task); err != nil {
			return openapi.Task{}, err
		}
		return toTask(&task), finishTaskChange(tx)
	})
}

// DeleteTask deactivates a task and removes its open instances. Repeating it changes nothing.
func (s *Service) DeleteTask(ctx context.Context, taskID string) error {
	return s.Runner.Run(ctx, requestcontext.GetCaller(ctx).Family.ID, func(tx *familytx.Tx) error {
		result := tx.DB.Model(&model.Task{}).Where("id = ? AND family_id = ?", taskID, tx.Family.ID).Update("active", false)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apierror.NotFound("task")
		}
		if err := schedule.RemoveTask(tx.DB, tx.Family, taskID); err != nil {
			return err
		}
		return finishTaskChange(tx)
	})
}

func selectActiveTasks(db *gorm.DB, familyID string) *gorm.DB {
	return db.Model(&model.Task{}).Where("family_id = ? AND active", familyID)
}

// finishTaskChange refreshes today alone, because a task's changes never reach the instances of earlier dates.
func finishTaskChange(tx *familytx.Tx) error {
	tx.Publish(openapi.LiveEventTypeTasks, openapi.LiveEventTypeInstances)
	return tx.RefreshProgress(tx.Family.OpenDate)
}

func toTask(task *model.Task) openapi.Task {
	return openapi.Task{
		ID:              task.ID,
		FamilyID:        task.FamilyID,
		Title:           task.Title,
		Description:     task.Description,
		Icon:            task.Icon,
		Stars:           task.Stars,
		Steps:           dto.OmitEmpty(task.Steps),
		AutoApprove:     task.AutoApprove,
		AssigneeIds:     task.AssigneeIDs,
		PhotoRequired:   task.PhotoRequired,
		DueTime:         task.DueTime,
		Repeat:          openapi.Repeat(task.Repeat),
		RepeatDays:      task.RepeatDays,
		IntervalWeeks:   dto.OmitZero(task.IntervalWeeks),
		MonthDay:        dto.OmitZero(task.MonthDay),
		AssignmentMode:  new(openapi.AssignmentMode(task.AssignmentMode)),
		StartDate:       task.StartDate,
		DeadlineDate:    task.DeadlineDate,
		ReminderMinutes: task.ReminderMinutes,
		Active:          task.Active,
		CreatedBy:       task.CreatedBy,
	}
}
