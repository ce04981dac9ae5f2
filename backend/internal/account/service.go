package account

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
	"tidystar/backend/internal/session"
	"tidystar/backend/internal/token"
)

// Service holds the rules of accounts.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Runner      *familytx.Runner
	Signer      *token.Signer
	Sessions    *session.Service
	Credentials *credential.Service
	Limiter     *ratelimit.Limiter
	Queue       job.Queue
	MailSender  mail.Sender
	// HourlyResetLimit limits reset e-mails per client address.
	HourlyResetLimit int
}

// GetAccount returns the calling parent's account.
func (s *Service) GetAccount(ctx context.Context) (openapi.Account, error) {
	var account model.Account
	err := s.DB.WithContext(ctx).Take(&account, "id = ?", requestcontext.GetCaller(ctx).Parent.AccountID).Error
	return openapi.Account{Email: account.Email, ReviewEmails: account.ReviewEmails}, err
}

// UpdateNotificationSettings stores which e-mails the calling parent gets.
func (s *Service) UpdateNotificationSettings(ctx context.Context, input openapi.NotificationSettings) (openapi.Account, error) {
	account := model.Account{ID: requestcontext.GetCaller(ctx).Parent.AccountID}
	if err := s.DB.WithContext(ctx).Model(&account).Update("review_emails", input.ReviewEmails).Error; err != nil {
		return openapi.Account{}, err
	}
	return s.GetAccount(ctx)
}

// ChangePassword replaces the calling parent's password, and ends the account's other sessions.
func (s *Service) ChangePassword(ctx context.Context, input openapi.PasswordChangeRequest) error {
	caller := requestcontext.GetCaller(ctx)
	accountID := caller.Parent.AccountID
	if err := s.Credentials.ConfirmPassword(ctx, accountID, input.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.Credentials.HashSecret("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return s.Runner.RunOnAccount(ctx, accountID, func(tx *familytx.Tx) error {
		return replacePassword(tx, accountID, passwordHash, caller.Session.ID)
	})
}

// ChangePin replaces the calling parent's PIN, clears its lockout, and revokes their tokens on other devices.
func (s *Service) ChangePin(ctx context.Context, pin string) error {
	caller := requestcontext.GetCaller(ctx)
	pinHash, err := s.Credentials.HashSecret("pin", pin)
	if err != nil {
		return err
	}
	return s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) error {
		if err := session.RevokeParentTokens(tx, caller.Parent.MemberID, caller.Session.ID); err != nil {
			return err
		}
		parent := model.Member{ID: caller.Parent.MemberID, PinHash: pinHash}
		return tx.DB.Select("pin_hash", "pin_failure_count", "pin_locked_until").Updates(&parent).Error
	})
}

// replacePassword also deletes the account's reset code, and ends its sessions and revokes its parent
// tokens on the devices other than keptSessionID.
func replacePassword(tx *familytx.Tx, accountID, passwordHash, keptSessionID string) error {
	parent, err := roster.LockOwnFamily(tx, accountID)
	if err != nil {
		return err
	}
	if parent != nil {
		if err := session.RevokeParentTokens(tx, parent.ID, keptSessionID); err != nil {
			return err
		}
	}
	err = tx.DB.Exec(`
		WITH reset AS (DELETE FROM password_resets WHERE account_id = ?)
		UPDATE accounts SET password_hash = ? WHERE id = ?`, accountID, passwordHash, accountID,
	).Error
	if err != nil {
		return err
	}
	return session.EndSessions(tx, "account_id = ? AND id <> ?", accountID, keptSessionID)
}
