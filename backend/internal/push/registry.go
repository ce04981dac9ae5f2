package push

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

const registerStatement = `
	WITH previous AS (DELETE FROM device_tokens WHERE token = @Token AND session_id <> @SessionID)
	INSERT INTO device_tokens (session_id, member_id, token, platform) VALUES (@SessionID, @MemberID, @Token, @Platform)
	ON CONFLICT (session_id, member_id) DO UPDATE SET token = excluded.token, platform = excluded.platform`

// DeviceTokenRegistry stores the push token of each device, per member. A token is deleted with its session.
type DeviceTokenRegistry struct {
	db *gorm.DB
}

// NewDeviceTokenRegistry returns a DeviceTokenRegistry.
func NewDeviceTokenRegistry(db *gorm.DB) *DeviceTokenRegistry {
	return &DeviceTokenRegistry{db: db}
}

// Register stores deviceToken, replacing the one that its session had for its member. It also removes the
// token from other sessions: a phone that was reinstalled, or signed out offline, leaves its session behind.
func (r *DeviceTokenRegistry) Register(ctx context.Context, deviceToken model.DeviceToken) error {
	return r.db.WithContext(ctx).Exec(registerStatement, deviceToken).Error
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
