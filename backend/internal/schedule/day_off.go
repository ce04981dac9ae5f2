package schedule

import (
	"fmt"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

// ListDaysOff returns the family's days off.
func ListDaysOff(db *gorm.DB, family *model.Family) (model.DaysOff, error) {
	if !family.HasDaysOff {
		return nil, nil
	}
	var daysOff model.DaysOff
	if err := db.Order("start_date, id").Find(&daysOff, "family_id = ?", family.ID).Error; err != nil {
		return nil, fmt.Errorf("list days off: %w", err)
	}
	return daysOff, nil
}

// ApplyDayOff updates the instances from firstDate on that changed covers, after changed has been created
// or deleted. It returns the dates of the instances that it has updated.
func ApplyDayOff(db *gorm.DB, family *model.Family, changed *model.DayOff, firstDate calendar.Date) ([]calendar.Date, error) {
	daysOff, err := ListDaysOff(db, family)
	if err != nil {
		return nil, err
	}
	var instances []model.Instance
	err = db.Select("id", "child_id", "date", "day_off_reason").
		Find(&instances, "family_id = ? AND date >= ?", family.ID, firstDate).Error
	if err != nil {
		return nil, fmt.Errorf("list instances from %s: %w", firstDate, err)
	}

	var dates []calendar.Date
	idsByReason := map[model.DayOffReason][]string{}
	for _, instance := range instances {
		reason := daysOff.FindReason(instance.ChildID, instance.Date)
		if changed.Covers(instance.ChildID, instance.Date) && reason != instance.DayOffReason {
			idsByReason[reason] = append(idsByReason[reason], instance.ID)
			dates = append(dates, instance.Date)
		}
	}
	for reason, ids := range idsByReason {
		const statement = "UPDATE instances SET day_off_reason = @reason WHERE id = ANY(@ids)"
		if err := db.Exec(statement, map[string]any{"reason": reason, "ids": database.ToArray("text", ids)}).Error; err != nil {
			return nil, fmt.Errorf("set day_off_reason to %q: %w", reason, err)
		}
	}
	return dates, nil
}
