package dayoff

import (
	"context"
	"slices"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
)

// ListDaysOff returns the days off that can still affect an instance.
func (s *Service) ListDaysOff(ctx context.Context) (openapi.DayOffList, error) {
	family := &requestcontext.GetCaller(ctx).Family
	daysOff, err := schedule.ListDaysOff(s.DB.WithContext(ctx), family)
	daysOff = slices.DeleteFunc(daysOff, func(dayOff model.DayOff) bool {
		return dayOff.IntervalWeeks == 0 && dayOff.EndDate.Before(getEarliestDate(family))
	})
	return openapi.DayOffList{Items: dto.ConvertAll(daysOff, toDayOff)}, err
}

// CreateDayOff excuses the instances of a range, including those that do not exist yet.
func (s *Service) CreateDayOff(ctx context.Context, input openapi.DayOffInput) (openapi.DayOff, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.DayOff, error) {
		dayOff := model.DayOff{
			ID:            model.NewID(),
			FamilyID:      tx.Family.ID,
			ChildID:       input.ChildID,
			Reason:        model.DayOffReason(input.Reason),
			StartDate:     input.StartDate,
			EndDate:       input.EndDate,
			IntervalWeeks: dto.GetOrDefault(input.IntervalWeeks, 0),
		}
		if dayOff.ChildID != nil {
			if _, err := requestcontext.GetCaller(ctx).FindChild(tx.DB, *dayOff.ChildID); err != nil {
				return openapi.DayOff{}, err
			}
		}
		if err := checkDates(tx.Family, &dayOff); err != nil {
			return openapi.DayOff{}, err
		}
		if err := tx.DB.Create(&dayOff).Error; err != nil {
			return openapi.DayOff{}, err
		}
		return toDayOff(&dayOff), applyDayOff(tx, &dayOff, dayOff.StartDate)
	})
}

// DeleteDayOff makes the instances of a day off count again from today on, or with includePast as far back
// as an excuse can be revoked.
func (s *Service) DeleteDayOff(ctx context.Context, dayOffID string, includePast bool) error {
	return s.Runner.Run(ctx, requestcontext.GetCaller(ctx).Family.ID, func(tx *familytx.Tx) error {
		var dayOff model.DayOff
		if err := tx.DB.Take(&dayOff, "id = ? AND family_id = ?", dayOffID, tx.Family.ID).Error; err != nil {
			return err
		}
		if err := tx.DB.Delete(&dayOff).Error; err != nil {
			return err
		}
		if includePast {
			return applyDayOff(tx, &dayOff, getEarliestDate(tx.Family))
		}
		return applyDayOff(tx, &dayOff, tx.Family.OpenDate)
	})
}

func checkDates(family *model.Family, dayOff *model.DayOff) error {
	dayCount := dayOff.StartDate.DaysUntil(dayOff.EndDate) + 1
	switch {
	case dayOff.StartDate.Before(getEarliestDate(family)):
		return apierror.InvalidField("startDate", openapi.FieldErrorCodeTooSmall)
	case dayCount < 1:
		return apierror.InvalidField("endDate", openapi.FieldErrorCodeTooSmall)
	case dayOff.IntervalWeeks > 0 && dayCount >= dayOff.IntervalWeeks*calendar.DaysPerWeek:
		return apierror.InvalidField("endDate", openapi.FieldErrorCodeTooLarge)
	default:
		return nil
	}
}

// applyDayOff follows the creation or deletion of changed.
func applyDayOff(tx *familytx.Tx, changed *model.DayOff, firstDate calendar.Date) error {
	if err := recountDaysOff(tx); err != nil {
		return err
	}
	dates, err := schedule.ApplyDayOff(tx.DB, tx.Family, changed, firstDate)
	if err != nil {
		return err
	}
	return finishExcuseChange(tx, dates...)
}

// recountDaysOff deletes the days off that are no longer listed, checks the limit and updates HasDaysOff.
func recountDaysOff(tx *familytx.Tx) error {
	const isExpired = "family_id = ? AND interval_weeks = 0 AND end_date < ?"
	if err := tx.DB.Delete(&model.DayOff{}, isExpired, tx.Family.ID, getEarliestDate(tx.Family)).Error; err != nil {
		return err
	}
	var dayOffCount int64
	if err := tx.DB.Model(&model.DayOff{}).Where("family_id = ?", tx.Family.ID).Count(&dayOffCount).Error; err != nil {
		return err
	}
	if dayOffCount > model.MaxDayOffCount {
		return apierror.LimitReached("days off", model.MaxDayOffCount)
	}
	tx.Family.HasDaysOff = dayOffCount > 0
	return tx.DB.Select("has_days_off").Updates(tx.Family).Error
}

func toDayOff(dayOff *model.DayOff) openapi.DayOff {
	return openapi.DayOff{
		ID:            dayOff.ID,
		ChildID:       dayOff.ChildID,
		Reason:        openapi.DayOffReason(dayOff.Reason),
		StartDate:     dayOff.StartDate,
		EndDate:       dayOff.EndDate,
		IntervalWeeks: dto.OmitZero(dayOff.IntervalWeeks),
	}
}
