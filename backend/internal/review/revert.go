package review

import (
	"context"

	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
)

// revertInstance runs revert on an instance of the caller's family. It has no result, because an instance that
// is open again can be deleted by the schedule.
func (s *Service) revertInstance(
	ctx context.Context, instanceID string, revert func(*familytx.Tx, *model.InstanceWithPhoto) error,
) error {
	_, err := familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (struct{}, error) {
		instance, err := findInstance(tx.DB, requestcontext.GetCaller(ctx), instanceID)
		if err != nil {
			return struct{}{}, err
		}
		if err := revert(tx, instance); err != nil {
			return struct{}{}, err
		}
		tx.SetChild(instance.ChildID)
		tx.Publish(openapi.LiveEventTypeInstances)
		return struct{}{}, tx.RefreshProgress(instance.Date, tx.Family.OpenDate)
	})
	return err
}

// reopenInstance leaves instance as if the child had never submitted it.
func reopenInstance(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
	if err := detachPhoto(tx, instance); err != nil {
		return err
	}
	instance.State, instance.SubmittedAt = model.InstanceOpen, nil
	if instance.Date.Before(tx.Family.OpenDate) {
		instance.State = model.InstanceMissed
	}
	if err := saveWithoutReview(tx, &instance.Instance); err != nil {
		return err
	}
	return schedule.ReapplyTask(tx.DB, tx.Family, tx.Now, instance.TaskID)
}

func saveWithoutReview(tx *familytx.Tx, instance *model.Instance) error {
	instance.HasUnsubmittedPhoto = false
	instance.ReviewedAt, instance.ReviewedBy, instance.ReviewNote = nil, nil, ""
	return tx.DB.Select(
		"state", "submitted_at", "sent_late", "has_unsubmitted_photo", "reviewed_at", "reviewed_by", "review_note",
		"reversal_count", "is_excused",
	).Updates(instance).Error
}
