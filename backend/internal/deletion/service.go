package deletion

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
	"tidystar/backend/internal/session"
)

// Service holds the rules of deletion. Foreign keys remove most rows; the service removes what has none.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Logger      *slog.Logger
	Runner      *familytx.Runner
	Credentials *credential.Service
	PhotoStore  photo.Store
	Queue       job.Queue
	MailSender  mail.Sender
}

// DeleteFamily deletes the caller's family. The parents' accounts remain.
func (s *Service) DeleteFamily(ctx context.Context, familyID, password string) error {
	caller := requestcontext.GetCaller(ctx)
	if err := caller.RequireFamily(familyID); err != nil {
		return err
	}
	if err := requireOwner(caller); err != nil {
		return err
	}
	if err := s.Credentials.ConfirmPassword(ctx, caller.Parent.AccountID, password); err != nil {
		return err
	}
	return s.Runner.Run(ctx, familyID, deleteFamily)
}

// DeleteAccount deletes the calling parent's account, and the family too if no other parent remains.
func (s *Service) DeleteAccount(ctx context.Context, password string) error {
	accountID := requestcontext.GetCaller(ctx).Parent.AccountID
	if err := s.Credentials.ConfirmPassword(ctx, accountID, password); err != nil {
		return err
	}
	return s.Runner.RunOnAccount(ctx, accountID, func(tx *familytx.Tx) error {
		parent, err := roster.LockOwnFamily(tx, accountID)
		if err != nil {
			return err
		}
		if err := session.EndSessions(tx, "account_id = ?", accountID); err != nil {
			return err
		}
		if parent != nil {
			if err := leaveFamily(tx, parent); err != nil {
				return err
			}
		}
		return tx.DB.Delete(&model.Account{ID: accountID}).Error
	})
}

// leaveFamily deletes parent. The longest-standing parent who remains takes over from an owner.
func leaveFamily(tx *familytx.Tx, parent *model.Member) error {
	var successor model.Member
	err := tx.DB.Order("created_at, id").
		Take(&successor, "family_id = ? AND role = 'parent' AND id <> ?", tx.Family.ID, parent.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return deleteFamily(tx)
	}
	if err != nil {
		return err
	}
	if err := deleteMemberRow(tx, parent.ID); err != nil || !parent.IsOwner {
		return err
	}
	return tx.DB.Model(&successor).Update("is_owner", true).Error
}

func deleteFamily(tx *familytx.Tx) error {
	if err := session.EndSessions(tx, "family_id = ? AND account_id IS NULL", tx.Family.ID); err != nil {
		return err
	}
	if err := tx.DB.Exec("UPDATE sessions SET allowed_child_ids = NULL WHERE family_id = ?", tx.Family.ID).Error; err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeFamily)
	return tx.DB.Delete(tx.Family).Error
}

func requireOwner(caller *access.Caller) error {
	if !caller.Parent.IsOwner {
		return apierror.New(openapi.ErrorCodeOwnerRequired, "the operation needs the token of the family's owner")
	}
	return nil
}
