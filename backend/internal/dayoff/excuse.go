package dayoff

import (
	"context"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// ExcuseInstance excuses one instance. Repeating it changes nothing.
func (s *Service) ExcuseInstance(ctx context.Context, instanceID string) (openapi.Instance, error) {
	return s.changeExcuse(ctx, instanceID, func(_ *model.Family, instance *model.Instance) error {
		if instance.IsPendingOrApproved() {
			return apierror.InvalidState("an instance in state %s cannot be excused", instance.State)
		}
		instance.IsExcused = true
		return nil
	})
}

// RevokeExcuse makes one instance count again. Repeating it changes nothing.
func (s *Service) RevokeExcuse(ctx context.Context, instanceID string) (openapi.Instance, error) {
	return s.changeExcuse(ctx, instanceID, func(family *model.Family, instance *model.Instance) error {
		// The next edit of the task would apply the day off to such an instance again.
		if instance.DayOffReason != "" && !instance.Date.Before(family.OpenDate) {
			return apierror.InvalidState("a day off covers the instance of %s", instance.Date)
		}
		instance.IsExcused, instance.IsExcusedByReview, instance.DayOffReason = false, false, ""
		return nil
	})
}

func (s *Service) changeExcuse(
	ctx context.Context, instanceID string, change func(*model.Family, *model.Instance) error,
) (openapi.Instance, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Instance, error) {
		var instance model.InstanceWithPhoto
		query := model.SelectInstancesWithPhoto(tx.DB).Where("instances.id = ? AND family_id = ?", instanceID, tx.Family.ID)
		if err := query.Take(&instance).Error; err != nil {
			return openapi.Instance{}, err
		}
		// LastSubmitDate lets a parent reach an older instance that was rejected recently.
		if instance.LastSubmitDate.Before(getEarliestDate(tx.Family)) {
			return openapi.Instance{}, apierror.InvalidState("the instance of %s is over %d days old", instance.Date, maxPastDayCount)
		}
		if err := change(tx.Family, &instance.Instance); err != nil {
			return openapi.Instance{}, err
		}
		if err := tx.DB.Select("is_excused", "is_excused_by_review", "day_off_reason").Updates(&instance.Instance).Error; err != nil {
			return openapi.Instance{}, err
		}
		tx.SetChild(instance.ChildID)
		return dto.ToInstance(&instance, requestcontext.GetCaller(ctx)), finishExcuseChange(tx, instance.Date)
	})
}
