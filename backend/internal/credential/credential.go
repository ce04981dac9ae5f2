// Package credential hashes and verifies passwords and PINs. Its functions are slow by design, so they
// must not be called while a family is locked.
package credential

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/requestcontext"
)

// bcrypt ignores what follows the first 72 bytes when it compares.
const maxSecretByteCount = 72

var (
	accountFailureRule = ratelimit.Rule{Name: "password_by_account_and_address", Limit: 10, Window: 15 * time.Minute}
	addressFailureRule = ratelimit.Rule{Name: "password_by_address", Limit: 100, Window: 15 * time.Minute}
)

// Service hashes and verifies secrets.
type Service struct {
	db         *gorm.DB
	limiter    *ratelimit.Limiter
	bcryptCost int
}

// NewService returns a Service that hashes with bcryptCost.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, bcryptCost int) *Service {
	return &Service{db: db, limiter: limiter, bcryptCost: bcryptCost}
}

// NormalizeEmail returns the form in which an e-mail address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(email)
}

// NormalizeCode returns a typed invite or reset code in uppercase, without spaces and dashes.
func NormalizeCode(code string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) }
	return strings.ToUpper(strings.Join(strings.FieldsFunc(code, isSeparator), ""))
}

// HashSecret hashes a password or a PIN. field names it in the error if it exceeds 72 bytes.
func (s *Service) HashSecret(field, secret string) (string, error) {
	if len(secret) > maxSecretByteCount {
		return "", apierror.InvalidField(field, openapi.FieldErrorCodeTooLong)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), s.bcryptCost)
	return string(hash), err
}

// MatchesHash reports whether hash was made from secret.
func MatchesHash(hash, secret string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil && len(secret) <= maxSecretByteCount
}

// VerifyLogin returns the account with email and password, or invalid_credentials or rate_limited.
func (s *Service) VerifyLogin(ctx context.Context, email, password string) (model.Account, error) {
	account := model.Account{Email: NormalizeEmail(email)}
	err := s.db.WithContext(ctx).Take(&account, "email = ?", account.Email).Error
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Account{}, fmt.Errorf("find account: %w", err)
	}
	refusal := apierror.New(openapi.ErrorCodeInvalidCredentials, "email or password is wrong")
	return account, s.verifyPassword(ctx, &account, password, refusal)
}

// ConfirmPassword checks the password of accountID, and returns wrong_password or rate_limited.
// Failures count against the same limits as failed sign-ins.
func (s *Service) ConfirmPassword(ctx context.Context, accountID, password string) error {
	var account model.Account
	if err := s.db.WithContext(ctx).Take(&account, "id = ?", accountID).Error; err != nil {
		return fmt.Errorf("find account: %w", err)
	}
	return s.verifyPassword(ctx, &account, password, apierror.New(openapi.ErrorCodeWrongPassword, "password is wrong"))
}

func (s *Service) verifyPassword(ctx context.Context, account *model.Account, password string, refusal error) error {
	address := requestcontext.GetClientAddress(ctx)
	accountAndAddress := account.Email + " " + address
	if err := s.limiter.Acquire(ctx, accountFailureRule, accountAndAddress); err != nil {
		return err
	}
	if err := s.limiter.Acquire(ctx, addressFailureRule, address); err != nil {
		return err
	}

	if account.ID == "" {
		// Takes as long as a comparison, so that the response time does not reveal unknown addresses.
		_, _ = bcrypt.GenerateFromPassword(nil, s.bcryptCost)
		return refusal
	}
	if !MatchesHash(account.PasswordHash, password) {
		return refusal
	}
	return errors.Join(
		s.limiter.Release(ctx, accountFailureRule, accountAndAddress),
		s.limiter.Release(ctx, addressFailureRule, address),
	)
}
