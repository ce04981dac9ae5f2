package account

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm/clause"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/i18n"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/requestcontext"
)

// ResetMailJob is the type of the job that SendResetCode handles.
const ResetMailJob = "send_reset_code"

const (
	resetCodeLifetime  = 15 * time.Minute
	resetCodeCount     = 100_000_000
	maxAttemptsPerCode = 5
)

var (
	// Each code allows new attempts, so the number of codes per account is limited too.
	codesByEmailRule = ratelimit.Rule{Name: "reset_by_email", Limit: 5, Window: time.Hour}
	confirmationRule = ratelimit.Rule{Name: "reset_confirmation", Limit: 100, Window: 15 * time.Minute}
)

// RequestPasswordReset queues a reset e-mail. Only the job looks the account up, so neither the response
// nor its timing reveals whether email has one.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	email = credential.NormalizeEmail(email)
	codesByAddressRule := ratelimit.Rule{Name: "reset_by_address", Limit: s.HourlyResetLimit, Window: time.Hour}
	if err := s.Limiter.Acquire(ctx, codesByAddressRule, requestcontext.GetClientAddress(ctx)); err != nil {
		return err
	}
	if err := s.Limiter.Acquire(ctx, codesByEmailRule, email); err != nil {
		return err
	}
	if err := s.Queue.Enqueue(ctx, ResetMailJob, email); err != nil {
		return apierror.Unavailable("the job queue", errors.Join(err, s.Limiter.Release(ctx, codesByEmailRule, email)))
	}
	return nil
}

// SendResetCode replaces the reset code of the account with email, if there is one, and e-mails it.
func (s *Service) SendResetCode(ctx context.Context, email string) error {
	db := s.DB.WithContext(ctx)
	var account model.Account
	if err := db.Find(&account, "email = ?", email).Error; err != nil || account.ID == "" {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(resetCodeCount))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%08d", number)
	reset := model.PasswordReset{
		AccountID: account.ID,
		CodeHash:  s.hashResetCode(code),
		ExpiresAt: s.Clock.Now().Add(resetCodeLifetime),
	}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}
	text := i18n.GetTexts(account.Language).ResetMail
	return s.MailSender.Send(ctx, mail.Message{To: account.Email, Subject: text.Title, Text: fmt.Sprintf(text.Body, code)})
}

// ConfirmPasswordReset sets a new password with a reset code, ends the account's sessions and starts a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input openapi.PasswordResetConfirmation) (openapi.Tokens, error) {
	if err := s.Limiter.Acquire(ctx, confirmationRule, requestcontext.GetClientAddress(ctx)); err != nil {
		return openapi.Tokens{}, err
	}
	passwordHash, err := s.Credentials.HashSecret("password", input.Password)
	if err != nil {
		return openapi.Tokens{}, err
	}
	accountID, err := s.redeemResetCode(ctx, credential.NormalizeEmail(input.Email), credential.NormalizeCode(input.Code))
	if err != nil {
		return openapi.Tokens{}, err
	}
	err = s.Runner.RunOnAccount(ctx, accountID, func(tx *familytx.Tx) error {
		return replacePassword(tx, accountID, passwordHash, "")
	})
	if err != nil {
		return openapi.Tokens{}, err
	}
	return s.Sessions.StartSession(ctx, accountID, dto.GetOrDefault(input.DeviceName, ""))
}

// redeemResetCode counts an attempt and returns the account's ID if code is correct. A correct code uses up
// all attempts in the same statement, so concurrent requests can neither exceed the limit nor reuse it.
func (s *Service) redeemResetCode(ctx context.Context, email, code string) (string, error) {
	codeHash := s.hashResetCode(code)
	var reset model.PasswordReset
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE password_resets SET attempt_count = CASE WHEN code_hash = ? THEN ? ELSE attempt_count + 1 END
		FROM accounts WHERE accounts.id = account_id AND email = ? AND attempt_count < ? AND expires_at > ?
		RETURNING password_resets.*`, codeHash, maxAttemptsPerCode, email, maxAttemptsPerCode, s.Clock.Now(),
	).Find(&reset).Error
	if err != nil {
		return "", fmt.Errorf("count reset attempt: %w", err)
	}
	if reset.CodeHash != codeHash {
		return "", apierror.InvalidField("code", openapi.FieldErrorCodeInvalid)
	}
	return reset.AccountID, nil
}

func (s *Service) hashResetCode(code string) string {
	return hex.EncodeToString(s.Signer.ComputeHMAC("reset_code", code))
}
