// Package session starts, renews and authenticates the sessions of devices.
package session

import (
	"context"
	"errors"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/token"
)

const callerColumns = `sessions.*,
	families.id AS families_id, families.name AS families_name, families.timezone AS families_timezone,
	families.invite_code AS families_invite_code,
	families.invite_code_expires_at AS families_invite_code_expires_at,
	families.open_date AS families_open_date, families.day_ends_at AS families_day_ends_at,
	families.has_days_off AS families_has_days_off, families.created_at AS families_created_at`

const deviceQuery = `
	SELECT ` + callerColumns + ` FROM sessions LEFT JOIN families ON families.id = sessions.family_id WHERE sessions.id = ?`

const parentQuery = `
	SELECT ` + callerColumns + `,
		members.id AS parent_member_id, members.display_name AS parent_display_name, members.is_owner AS parent_is_owner
	FROM sessions
	LEFT JOIN families ON families.id = sessions.family_id
	LEFT JOIN members ON members.family_id = sessions.family_id AND members.account_id = ?
		AND NOT EXISTS (SELECT FROM parent_token_revocations WHERE member_id = members.id AND session_id = sessions.id)
	WHERE sessions.id = ?`

type callerRow struct {
	model.Session
	Family model.Family  `gorm:"embedded;embeddedPrefix:families_"`
	Parent access.Parent `gorm:"embedded;embeddedPrefix:parent_"`
}

// Service manages sessions.
type Service struct {
	db     *gorm.DB
	clock  clockwork.Clock
	signer *token.Signer
	runner *familytx.Runner
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, signer *token.Signer, runner *familytx.Runner) *Service {
	return &Service{db: db, clock: clock, signer: signer, runner: runner}
}

// Authenticate resolves either kind of token with one query. It returns session_expired if the session has
// ended, and parent_required for a parent token that is expired or revoked, or whose holder is no parent there.
func (s *Service) Authenticate(ctx context.Context, signedToken string) (*access.Caller, error) {
	claims, err := s.signer.ParseToken(signedToken)
	isParentToken := claims.AccountID != ""
	if err != nil || (claims.IsExpired && !isParentToken) {
		return nil, apierror.New(openapi.ErrorCodeSessionExpired, "the bearer token is missing, invalid or expired")
	}

	query, parameters := deviceQuery, []any{claims.SessionID}
	if isParentToken {
		query, parameters = parentQuery, []any{claims.AccountID, claims.SessionID}
	}
	row, err := database.TakeRow[callerRow](s.db.WithContext(ctx).Raw(query, parameters...))
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.SessionEnded()
	}
	if err != nil {
		return nil, fmt.Errorf("load session: %w", err)
	}

	caller := &access.Caller{Session: row.Session, Family: row.Family}
	if !isParentToken {
		return caller, nil
	}
	isOwnAccount := row.AccountID != nil && *row.AccountID == claims.AccountID
	isParent := row.Parent.MemberID != "" || (!caller.HasFamily() && isOwnAccount)
	if claims.IsExpired || !isParent {
		return nil, apierror.New(openapi.ErrorCodeParentRequired, "the parent token is no longer valid")
	}
	caller.Parent = &row.Parent
	caller.Parent.AccountID = claims.AccountID
	return caller, nil
}

// AuthenticateSubscriber implements realtime.AuthenticateFunc.
func (s *Service) AuthenticateSubscriber(ctx context.Context, signedToken string) (realtime.Subscriber, error) {
	caller, err := s.Authenticate(ctx, signedToken)
	if apierror.HasCode(err, openapi.ErrorCodeSessionExpired) {
		return realtime.Subscriber{}, realtime.ErrTokenRefused
	}
	if err != nil {
		return realtime.Subscriber{}, err
	}
	return realtime.Subscriber{FamilyID: caller.Family.ID, SessionID: caller.Session.ID, IsParent: caller.IsParent()}, nil
}
