package review

import (
	"context"
	"time"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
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
