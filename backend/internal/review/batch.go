package review

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// ApproveSubmissions approves those of submissions that are still pending and have not been replaced.
// It skips an instance that was deleted and one of another family alike, so the result reveals neither.
func (s *Service) ApproveSubmissions(
	ctx context.Context, submissions []openapi.SubmissionReference,
) (openapi.BatchApprovalResult, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.BatchApprovalResult, error) {
		result := openapi.BatchApprovalResult{ApprovedIds: []string{}}
		var dates []calendar.Date
		for _, submission := range submissions {
			instance, err := findInstance(tx.DB, caller, submission.InstanceID)
			if errors.Is(err, gorm.ErrRecordNotFound) {
				continue
			}
			if err != nil {
				return result, err
			}
			if instance.State != model.InstancePending || !submission.SubmittedAt.Equal(*instance.SubmittedAt) {
				continue
			}
			instance.ReviewedBy = &caller.Parent.MemberID
			if err := approveInstance(tx, &instance.Instance); err != nil {
				return result, err
			}
			result.ApprovedIds = append(result.ApprovedIds, instance.ID)
			dates = append(dates, instance.Date)
		}

		tx.Publish(openapi.LiveEventTypeInstances)
		return result, tx.RefreshProgress(dates...)
	})
}
