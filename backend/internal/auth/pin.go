package auth

import (
	"context"
	"time"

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
