package session

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/roster"
	"tidystar/backend/internal/token"
)

// isBeyondLimit selects the sessions beyond a count: the account's own first, least recently seen first.
const isBeyondLimit = `id IN (
	SELECT id FROM sessions WHERE family_id = ?
	ORDER BY account_id IS NOT DISTINCT FROM ?, last_seen_at DESC, id DESC OFFSET ?
)`

// StartSession signs a device in to an account whose password has been verified.
func (s *Service) StartSession(ctx context.Context, accountID, deviceName string) (openapi.Tokens, error) {
	sessionID, err := familytx.WriteAccount(ctx, s.runner, accountID, func(tx *familytx.Tx) (string, error) {
		if err := prepareFamily(tx, accountID); err != nil {
			return "", err
		}
		session := model.Session{
			ID:         model.NewID(),
			AccountID:  &accountID,
			Name:       deviceName,
			CreatedAt:  tx.Now,
			LastSeenAt: tx.Now,
		}
		if tx.Family != nil {
			session.FamilyID = &tx.Family.ID
			tx.PublishToParents(openapi.LiveEventTypeFamily)
		}
		return session.ID, tx.DB.Create(&session).Error
	})
	if err != nil {
		return openapi.Tokens{}, fmt.Errorf("start session: %w", err)
	}

	sessionToken, err := s.signer.SignSessionToken(sessionID)
	if err != nil {
		return openapi.Tokens{}, err
	}
	parentToken, err := s.signer.SignParentToken(sessionID, accountID)
	return openapi.Tokens{SessionToken: sessionToken, ParentToken: parentToken}, err
}

// prepareFamily locks the account's family, if it has one, and frees a device slot in it. Refusing at the
// limit instead would lock out the parent, who needs a session in order to revoke devices.
func prepareFamily(tx *familytx.Tx, accountID string) error {
	parent, err := roster.LockOwnFamily(tx, accountID)
	if err != nil || parent == nil {
		return err
	}
	return EndSessions(tx, isBeyondLimit, parent.FamilyID, accountID, model.MaxDeviceCount-1)
}

// EndSessions deletes the sessions that match the SQL condition, with their push tokens, and disconnects them.
func EndSessions(tx *familytx.Tx, condition string, arguments ...any) error {
	var endedSessions []model.Session
	err := tx.DB.Clauses(clause.Returning{}).Where(condition, arguments...).Delete(&endedSessions).Error
	for _, ended := range endedSessions {
		familyID := dto.GetOrDefault(ended.FamilyID, "")
		tx.PublishEvent(realtime.Event{FamilyID: familyID, SessionID: ended.ID, Type: realtime.TypeSessionEnded})
	}
	return err
}

// RevokeParentTokens makes the parent memberID enter the PIN or the password again on each device of the
// family, other than keptSessionID.
func RevokeParentTokens(tx *familytx.Tx, memberID, keptSessionID string) error {
	// The row lock skips a device that signs out meanwhile, which would otherwise fail the foreign key.
	return tx.DB.Exec(`
		INSERT INTO parent_token_revocations (session_id, member_id)
		SELECT id, ? FROM sessions WHERE family_id = ? AND id <> ? FOR KEY SHARE
		ON CONFLICT DO NOTHING`, memberID, tx.Family.ID, keptSessionID,
	).Error
}

// RenewSession marks session as seen now, and returns a new session token for it.
func (s *Service) RenewSession(ctx context.Context, session *model.Session) (string, error) {
	if err := s.db.WithContext(ctx).Model(session).Update("last_seen_at", s.clock.Now().UTC()).Error; err != nil {
		return "", fmt.Errorf("update last_seen_at: %w", err)
	}
	return s.signer.SignSessionToken(session.ID)
}

// DeleteExpiredSessions removes the sessions whose newest token has expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-token.SessionLifetime)
	return s.db.WithContext(ctx).Delete(&model.Session{}, "last_seen_at < ?", cutoff).Error
}
