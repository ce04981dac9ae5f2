package review

import (
	"context"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/progress"
	"tidystar/backend/internal/requestcontext"
)

// ReviewInstance approves or rejects a pending instance.
func (s *Service) ReviewInstance(ctx context.Context, instanceID string, review openapi.Review) (openapi.Instance, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Instance, error) {
		instance, err := findInstance(tx.DB, caller, instanceID)
		if err != nil {
			return openapi.Instance{}, err
		}
		if instance.State != model.InstancePending {
			return openapi.Instance{}, apierror.InvalidState("an instance in state %s cannot be reviewed", instance.State)
		}
		if review.ExpectedSubmittedAt != nil && !review.ExpectedSubmittedAt.Equal(*instance.SubmittedAt) {
			return openapi.Instance{}, apierror.InvalidState("the instance was resubmitted after expectedSubmittedAt")
		}

		instance.ReviewedBy = &caller.Parent.MemberID
		instance.ReviewNote = dto.GetOrDefault(review.Note, "")
		instance.IsExcusedByReview = review.Decision == openapi.ReviewDecisionExcuse && !instance.IsExcused
		instance.IsExcused = instance.IsExcused || instance.IsExcusedByReview
		if review.Decision == openapi.ReviewDecisionApprove {
			err = approveInstance(tx, &instance.Instance)
		} else {
			err = rejectInstance(tx, &instance.Instance)
		}
		if err != nil {
			return openapi.Instance{}, err
		}

		tx.SetChild(instance.ChildID)
		tx.Publish(openapi.LiveEventTypeInstances)
		return dto.ToInstance(instance, caller), tx.RefreshProgress(instance.Date)
	})
}

func approveInstance(tx *familytx.Tx, instance *model.Instance) error {
	instance.State = model.InstanceApproved
	if err := saveDecision(tx, instance); err != nil {
		return err
	}
	_, err := progress.PostEntry(tx.DB, tx.Now, buildPayment(instance))
	tx.Publish(openapi.LiveEventTypeStars)
	return err
}

func buildPayment(instance *model.Instance) ledger.Entry {
	return ledger.Entry{
		ChildID:  instance.ChildID,
		Kind:     model.TransactionTask,
		Amount:   instance.Stars,
		RefID:    &instance.ID,
		Revision: instance.ReversalCount,
		Title:    instance.Title,
		Icon:     instance.Icon,
	}
}

// rejectInstance leaves the child at least the rest of today to resubmit.
func rejectInstance(tx *familytx.Tx, instance *model.Instance) error {
	instance.State = model.InstanceRejected
	instance.LastSubmitDate = calendar.MaxDate(instance.Date, tx.Family.OpenDate)
	return saveDecision(tx, instance)
}

func saveDecision(tx *familytx.Tx, instance *model.Instance) error {
	instance.ReviewedAt = &tx.Now
	return tx.DB.Select(
		"state", "last_submit_date", "reviewed_at", "reviewed_by", "review_note", "is_excused", "is_excused_by_review",
	).Updates(instance).Error
}
