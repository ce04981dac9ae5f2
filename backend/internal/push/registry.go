package push

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidystar/backend/internal/model"
)

// DeviceTokenRegistry stores the push token of each device, per member. A token is deleted with its session.
type DeviceTokenRegistry struct {
	db *gorm.DB
}

// NewDeviceTokenRegistry returns a DeviceTokenRegistry.
func NewDeviceTokenRegistry(db *gorm.DB) *DeviceTokenRegistry {
	return &DeviceTokenRegistry{db: db}
}

// Register stores deviceToken, replacing the one that its session had for its member.
func (r *DeviceTokenRegistry) Register(ctx context.Context, deviceToken model.DeviceToken) error {
	return r.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&deviceToken).Error
}

// ListParentTokens returns each token of the family's parents once, leaving out exceptMemberID's.
func (r *DeviceTokenRegistry) ListParentTokens(ctx context.Context, familyID, exceptMemberID string) ([]string, error) {
	var tokens []string
	err := r.db.WithContext(ctx).Raw(`
		SELECT DISTINCT token FROM device_tokens JOIN members ON members.id = member_id
		WHERE family_id = ? AND role = 'parent' AND member_id <> ?`, familyID, exceptMemberID,
	).Scan(&tokens).Error
	return tokens, err
}
