package review

import (
	"context"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// maxMarkDoneDayCount is how many days after its LastSubmitDate an instance can be marked done.
const maxMarkDoneDayCount = 7

// MarkInstanceDone approves an instance without a submission, so it needs no photo.
func (s *Service) MarkInstanceDone(ctx context.Context, instanceID string) (openapi.Instance, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Instance, error) {
		instance, err := findInstance(tx.DB, caller, instanceID)
		if err != nil {
			return openapi.Instance{}, err
		}
		if !canMarkDone(tx.Family, &instance.Instance) {
			return openapi.Instance{}, apierror.InvalidState(
				"an instance of %s in state %s cannot be marked done now", instance.Date, instance.State)
		}
		if err := checkUnclaimed(instance); err != nil {
			return openapi.Instance{}, err
		}
		if instance.IsOneOff && instance.State == model.InstanceMissed {
			if err := deleteReplacement(tx, &instance.Instance); err != nil {
				return openapi.Instance{}, err
			}
		}
		instance.ReviewedBy, instance.ReviewNote = &caller.Parent.MemberID, ""
		if err := approveInstance(tx, &instance.Instance); err != nil {
			return openapi.Instance{}, err
		}

		tx.SetChild(instance.ChildID)
		tx.Publish(openapi.LiveEventTypeInstances)
		return dto.ToInstance(instance, caller), tx.RefreshProgress(instance.Date, tx.Family.OpenDate)
	})
}

func canMarkDone(family *model.Family, instance *model.Instance) bool {
	return instance.State != model.InstanceApproved && !family.OpenDate.Before(instance.FirstSubmitDate) &&
		!instance.LastSubmitDate.Before(family.OpenDate.AddDays(-maxMarkDoneDayCount))
}
