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
)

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
