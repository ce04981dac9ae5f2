package familytx

import (
	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
)

// RequireFreeSlot refuses one more row of resource if query already selects limit rows. query must run under
// the family's lock, which keeps the count true until the insert.
func RequireFreeSlot(query *gorm.DB, resource string, limit int) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount >= int64(limit) {
		return apierror.LimitReached(resource, limit)
	}
	return nil
}
