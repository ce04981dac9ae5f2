package review

import (
	"context"
	"time"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
)

// WithdrawSubmission reopens a pending instance. It is refused after the instance's date, when it could only
// turn the child's work into a miss. expectedSubmittedAt may be nil.
func (s *Service) WithdrawSubmission(ctx context.Context, instanceID string, expectedSubmittedAt *time.Time) error {
	return s.revertInstance(ctx, instanceID, func(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
		if instance.State != model.InstancePending || instance.Date.Before(tx.Family.OpenDate) {
			return apierror.InvalidState("an instance of %s in state %s cannot be withdrawn now", instance.Date, instance.State)
		}
		if expectedSubmittedAt != nil && !expectedSubmittedAt.Equal(*instance.SubmittedAt) {
			return apierror.InvalidState("the instance was resubmitted after expectedSubmittedAt")
		}
		return reopenInstance(tx, instance)
	})
}

// UndoReview reverts an approval or a rejection that was made today. expectedReviewedAt may be nil.
func (s *Service) UndoReview(ctx context.Context, instanceID string, expectedReviewedAt *time.Time) error {
	parentID := requestcontext.GetCaller(ctx).Parent.MemberID
	return s.revertInstance(ctx, instanceID, func(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
		if !isReviewedToday(tx, &instance.Instance) {
			return apierror.InvalidState("the instance in state %s has no review of today", instance.State)
		}
		if expectedReviewedAt != nil && !expectedReviewedAt.Equal(*instance.ReviewedAt) {
			return apierror.InvalidState("the instance was reviewed again after expectedReviewedAt")
		}
		if instance.State == model.InstanceRejected {
			return undoRejection(tx, instance)
		}
		return undoApproval(tx, instance, parentID)
	})
}

// undoRejection also revokes the excuse that the decision "excuse" has set, and no other.
func undoRejection(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
	if err := checkUnclaimed(instance); err != nil {
		return err
	}
	instance.State = model.InstancePending
	if instance.IsExcusedByReview {
		instance.IsExcused = false
	}
	return saveWithoutReview(tx, &instance.Instance)
}

func undoApproval(tx *familytx.Tx, instance *model.InstanceWithPhoto, parentID string) error {
	if err := reversePayment(tx, &instance.Instance, parentID); err != nil {
		return err
	}
	if instance.SubmittedAt == nil {
		return reopenInstance(tx, instance)
	}
	instance.State = model.InstancePending
	return saveWithoutReview(tx, &instance.Instance)
}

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

func isReviewedToday(tx *familytx.Tx, instance *model.Instance) bool {
	location := tx.Family.Location()
	return (instance.State == model.InstanceApproved || instance.State == model.InstanceRejected) &&
		calendar.DateOf(*instance.ReviewedAt, location) == calendar.DateOf(tx.Now, location)
}

// reversePayment deducts the stars and the XP of an approval, and removes its event from the feed.
func reversePayment(tx *familytx.Tx, instance *model.Instance, parentID string) error {
	reversal := buildPayment(instance)
	reversal.Kind, reversal.Amount, reversal.ParentID = model.TransactionReversal, -instance.Stars, &parentID
	if _, err := ledger.PostEntry(tx.DB, tx.Now, reversal); err != nil {
		return err
	}
	instance.ReversalCount++
	tx.Publish(openapi.LiveEventTypeStars)
	// ref_id has no index, so child_id and created_at find the row.
	return tx.DB.Delete(&model.FeedEvent{}, "child_id = ? AND created_at = ? AND ref_id = ?",
		instance.ChildID, instance.ReviewedAt, instance.ID).Error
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
