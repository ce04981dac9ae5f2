package review

import (
	"context"
	"time"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
)

// SubmitInstance moves an instance to pending, or to approved if that is automatic. completedAt, which may be
// nil, matters only if the server's own time would refuse the submission.
func (s *Service) SubmitInstance(ctx context.Context, instanceID string, completedAt *time.Time) (openapi.Instance, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Instance, error) {
		instance, err := findInstance(tx.DB, caller, instanceID)
		if err != nil {
			return openapi.Instance{}, err
		}
		if err := checkUnclaimed(instance); err != nil {
			return openapi.Instance{}, err
		}
		isLate := !canSubmitToday(tx.Family, &instance.Instance)
		if isLate && (completedAt == nil || !canSubmitLate(tx.Family, &instance.Instance, *completedAt, tx.Now)) {
			return openapi.Instance{}, apierror.InvalidState(
				"an instance of %s in state %s cannot be submitted now", instance.Date, instance.State)
		}
		if err := checkPhoto(tx, instance); err != nil {
			return openapi.Instance{}, err
		}
		if instance.IsOneOff && instance.State == model.InstanceMissed {
			if err := deleteReplacement(tx, &instance.Instance); err != nil {
				return openapi.Instance{}, err
			}
		}
		isAutomatic := !isLate && canApproveAutomatically(&instance.Instance)
		if err := markPending(tx, &instance.Instance, isLate); err != nil {
			return openapi.Instance{}, err
		}
		// A submission on time leaves its day undecided. A late one can repair its own day, and delete a
		// replacement from today.
		if isLate {
			if err := tx.RefreshProgress(instance.Date, tx.Family.OpenDate); err != nil {
				return openapi.Instance{}, err
			}
		}

		tx.SetChild(instance.ChildID)
		tx.Publish(openapi.LiveEventTypeInstances)
		if isAutomatic {
			if err := approveInstance(tx, &instance.Instance); err != nil {
				return openapi.Instance{}, err
			}
			return dto.ToInstance(instance, caller), tx.RefreshProgress(instance.Date)
		}
		tx.NotifyParents(push.Notice{
			Type: openapi.LiveEventTypeReviewPending,
			Body: instance.Title,
			Data: map[string]string{"instanceId": instance.ID},
		})
		return dto.ToInstance(instance, caller), nil
	})
}

// checkPhoto requires a new photo for a photo task. For any other task it drops the photo of a rejected
// submission, which is no proof of this one.
func checkPhoto(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
	switch {
	case instance.HasUnsubmittedPhoto:
		return nil
	case instance.PhotoRequired:
		return apierror.New(openapi.ErrorCodePhotoRequired, "the task needs a new photo before it is submitted")
	default:
		return detachPhoto(tx, instance)
	}
}

// deleteReplacement keeps a one-off task from paying twice when a parent has rescheduled it while the
// submission of its missed instance was still queued.
func deleteReplacement(tx *familytx.Tx, missed *model.Instance) error {
	const isSameOneOff = "task_id = ? AND child_id = ? AND is_one_off"
	var submittedCount int64
	err := tx.DB.Model(&model.Instance{}).
		Where(isSameOneOff+" AND (submitted_at IS NOT NULL OR state = 'approved')", missed.TaskID, missed.ChildID).
		Count(&submittedCount).Error
	if err != nil {
		return err
	}
	if submittedCount > 0 {
		return apierror.InvalidState("the child has already submitted this one-off task")
	}
	return tx.DB.Delete(&model.Instance{}, isSameOneOff+" AND state = 'open'", missed.TaskID, missed.ChildID).Error
}

func markPending(tx *familytx.Tx, instance *model.Instance, isLate bool) error {
	instance.State = model.InstancePending
	instance.SubmittedAt = &tx.Now
	instance.SentLate = isLate
	return saveWithoutReview(tx, instance)
}
