package auth

import (
	"context"
	"time"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
)

const (
	pinFailuresPerLockout   = 5
	pinLockoutDuration      = time.Minute
	maxPinFailuresPerDevice = 20
)

// unlockStatement clears the PIN failures of a parent and of a device, and the revocation between them.
const unlockStatement = `
	WITH session AS (
		UPDATE sessions SET pin_failure_count = 0 WHERE id = @session_id
	), parent AS (
		UPDATE members SET pin_failure_count = 0, pin_locked_until = NULL WHERE account_id = @account_id RETURNING id
	)
	DELETE FROM parent_token_revocations USING parent WHERE member_id = parent.id AND session_id = @session_id`

// CheckPin exchanges the PIN of the parent memberID for a parent token.
func (s *Service) CheckPin(ctx context.Context, memberID, pin string) (openapi.ParentToken, error) {
	caller := requestcontext.GetCaller(ctx)
	var parent model.Member
	err := s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) (err error) {
		if parent, err = caller.FindMember(tx.DB, memberID, model.RoleParent); err != nil {
			return err
		}
		return countPinAttempt(tx, &parent, caller.Session.ID)
	})
	if err != nil {
		return openapi.ParentToken{}, err
	}

	if credential.MatchesHash(parent.PinHash, pin) {
		return s.grantParentToken(ctx, caller, *parent.AccountID)
	}
	if parent.PinLockedUntil == nil {
		return openapi.ParentToken{}, apierror.New(openapi.ErrorCodeWrongPin, "pin is wrong")
	}
	if err := s.Runner.Run(ctx, caller.Family.ID, announcePinLockout); err != nil {
		return openapi.ParentToken{}, err
	}
	return openapi.ParentToken{}, apierror.Throttled(openapi.ErrorCodePinLocked, pinLockoutDuration)
}

// countPinAttempt records an attempt as a failure before the PIN is compared, so that concurrent attempts
// cannot exceed the limits. It sets parent.PinLockedUntil if this attempt starts a lockout.
func countPinAttempt(tx *familytx.Tx, parent *model.Member, sessionID string) error {
	var session model.Session
	if err := tx.DB.Take(&session, "id = ?", sessionID).Error; err != nil {
		return err
	}
	if session.PinFailureCount >= maxPinFailuresPerDevice {
		return apierror.New(openapi.ErrorCodePinDisabled, "this device needs the password after too many wrong PINs")
	}
	if parent.PinLockedUntil != nil && parent.PinLockedUntil.After(tx.Now) {
		return apierror.Throttled(openapi.ErrorCodePinLocked, parent.PinLockedUntil.Sub(tx.Now))
	}

	parent.PinFailureCount++
	parent.PinLockedUntil = nil
	if parent.PinFailureCount%pinFailuresPerLockout == 0 {
		parent.PinLockedUntil = new(tx.Now.Add(pinLockoutDuration))
	}
	if err := tx.DB.Select("pin_failure_count", "pin_locked_until").Updates(parent).Error; err != nil {
		return err
	}
	return tx.DB.Model(&session).Update("pin_failure_count", session.PinFailureCount+1).Error
}

func announcePinLockout(tx *familytx.Tx) error {
	tx.NotifyParents(push.Notice{Type: openapi.LiveEventTypePinLocked})
	return nil
}

// CheckPassword exchanges a parent's password for a parent token.
func (s *Service) CheckPassword(ctx context.Context, input openapi.PasswordCheckRequest) (openapi.ParentToken, error) {
	caller := requestcontext.GetCaller(ctx)
	accountID := caller.Session.AccountID
	if input.MemberID != nil {
		parent, err := caller.FindMember(s.DB.WithContext(ctx), *input.MemberID, model.RoleParent)
		if err != nil {
			return openapi.ParentToken{}, err
		}
		accountID = parent.AccountID
	}
	if accountID == nil {
		return openapi.ParentToken{}, apierror.InvalidField("memberId", openapi.FieldErrorCodeRequired)
	}

	if err := s.Credentials.ConfirmPassword(ctx, *accountID, input.Password); err != nil {
		return openapi.ParentToken{}, err
	}
	return s.grantParentToken(ctx, caller, *accountID)
}

// grantParentToken unlocks the caller's device for the parent accountID, and signs the token.
func (s *Service) grantParentToken(ctx context.Context, caller *access.Caller, accountID string) (openapi.ParentToken, error) {
	if caller.HasFamily() {
		err := s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) error {
			return tx.DB.Exec(unlockStatement, map[string]any{"session_id": caller.Session.ID, "account_id": accountID}).Error
		})
		if err != nil {
			return openapi.ParentToken{}, err
		}
	}
	parentToken, err := s.Signer.SignParentToken(caller.Session.ID, accountID)
	return openapi.ParentToken{ParentToken: parentToken}, err
}
