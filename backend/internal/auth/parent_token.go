package auth

import (
	"context"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// unlockStatement clears the PIN failures of a parent and of a device, and the revocation between them.
const unlockStatement = `
	WITH session AS (
		UPDATE sessions SET pin_failure_count = 0 WHERE id = @session_id
	), parent AS (
		UPDATE members SET pin_failure_count = 0, pin_locked_until = NULL WHERE account_id = @account_id RETURNING id
	)
	DELETE FROM parent_token_revocations USING parent WHERE member_id = parent.id AND session_id = @session_id`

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
