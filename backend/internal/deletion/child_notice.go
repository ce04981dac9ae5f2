package deletion

import (
	"context"

	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/i18n"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
)

// ChildDeletedMailJob is the type of the job that SendChildDeletedMail handles.
const ChildDeletedMailJob = "send_child_deleted_mail"

// announceChildDeletion notifies the parents other than actorID, by e-mail too, since a push may not reach them.
func (s *Service) announceChildDeletion(tx *familytx.Tx, actorID string) error {
	tx.NotifyParents(push.Notice{Type: openapi.LiveEventTypeChildDeleted, ActorID: actorID})
	var accountIDs []string
	err := tx.DB.Model(&model.Member{}).
		Where("family_id = ? AND role = 'parent' AND id <> ?", tx.Family.ID, actorID).Pluck("account_id", &accountIDs).Error
	tx.AfterCommit(func(ctx context.Context) {
		for _, accountID := range accountIDs {
			if err := s.Queue.Enqueue(ctx, ChildDeletedMailJob, accountID); err != nil {
				s.Logger.WarnContext(ctx, "enqueue job", "type", ChildDeletedMailJob, "error", err)
			}
		}
	})
	return err
}

// SendChildDeletedMail notifies the parent accountID, if the account still exists, that a child was deleted.
func (s *Service) SendChildDeletedMail(ctx context.Context, accountID string) error {
	var account model.Account
	if err := s.DB.WithContext(ctx).Find(&account, "id = ?", accountID).Error; err != nil || account.ID == "" {
		return err
	}
	text := i18n.GetTexts(account.Language).Notices[openapi.LiveEventTypeChildDeleted]
	return s.MailSender.Send(ctx, mail.Message{To: account.Email, Subject: text.Title, Text: text.Body})
}
