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

// parentRecipientsQuery takes the language of the first parent for a device that two parents share.
const parentRecipientsQuery = `
	SELECT DISTINCT ON (token) token, (SELECT language FROM accounts WHERE id = members.account_id)
	FROM device_tokens JOIN members ON members.id = member_id
	WHERE family_id = ? AND role = 'parent' AND member_id <> ?
	ORDER BY token, member_id`

// Recipient is a device's push token, with the language of the parent who registered it.
type Recipient struct {
	Token    string
	Language string
}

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

// ListParentRecipients returns each token of the family's parents once, leaving out exceptMemberID's.
func (r *DeviceTokenRegistry) ListParentRecipients(ctx context.Context, familyID, exceptMemberID string) ([]Recipient, error) {
	var recipients []Recipient
	err := r.db.WithContext(ctx).Raw(parentRecipientsQuery, familyID, exceptMemberID).Find(&recipients).Error
	return recipients, err
}
