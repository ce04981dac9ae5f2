package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/session"
	"tidystar/backend/internal/token"
)

// Service holds the rules of signing up and signing in.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Runner      *familytx.Runner
	Publisher   realtime.Publisher
	Signer      *token.Signer
	Sessions    *session.Service
	Credentials *credential.Service
	Limiter     *ratelimit.Limiter
	// HourlySignUpLimit applies per client address.
	HourlySignUpLimit int
}

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, input openapi.SignUpRequest) (openapi.Tokens, error) {
	if !mail.IsValidAddress(input.Email) {
		return openapi.Tokens{}, apierror.InvalidField("email", openapi.FieldErrorCodeInvalid)
	}
	rule := ratelimit.Rule{Name: "sign_up", Limit: s.HourlySignUpLimit, Window: time.Hour}
	if err := s.Limiter.Acquire(ctx, rule, requestcontext.GetClientAddress(ctx)); err != nil {
		return openapi.Tokens{}, err
	}
	passwordHash, err := s.Credentials.HashSecret("password", input.Password)
	if err != nil {
		return openapi.Tokens{}, err
	}

	account := model.Account{
		ID:           model.NewID(),
		Email:        credential.NormalizeEmail(input.Email),
		PasswordHash: passwordHash,
		ReviewEmails: true,
		CreatedAt:    s.Clock.Now(),
	}
	err = s.DB.WithContext(ctx).Create(&account).Error
	if database.IsUniqueViolation(err) {
		return openapi.Tokens{}, apierror.New(openapi.ErrorCodeEmailTaken, "an account with this email exists")
	}
	if err != nil {
		return openapi.Tokens{}, fmt.Errorf("create account: %w", err)
	}
	return s.Sessions.StartSession(ctx, account.ID, dto.GetOrDefault(input.DeviceName, ""))
}

// LogIn starts a session for the account with the given e-mail address and password.
func (s *Service) LogIn(ctx context.Context, input openapi.LogInRequest) (openapi.Tokens, error) {
	account, err := s.Credentials.VerifyLogin(ctx, input.Email, input.Password)
	if err != nil {
		return openapi.Tokens{}, err
	}
	return s.Sessions.StartSession(ctx, account.ID, dto.GetOrDefault(input.DeviceName, ""))
}

// LogOut ends the caller's session, and with it its parent tokens and push tokens.
func (s *Service) LogOut(ctx context.Context) error {
	caller := requestcontext.GetCaller(ctx)
	if err := s.DB.WithContext(ctx).Delete(&caller.Session).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	familyID := caller.Family.ID
	s.Publisher.Publish(realtime.Event{FamilyID: familyID, SessionID: caller.Session.ID, Type: realtime.TypeSessionEnded})
	s.Publisher.Publish(realtime.Event{FamilyID: familyID, ParentsOnly: true, Type: string(openapi.LiveEventTypeFamily)})
	return nil
}
