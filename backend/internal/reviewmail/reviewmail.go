// Package reviewmail reminds parents, by e-mail, of reviews that are waiting. An e-mail holds a count and no names.
package reviewmail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/i18n"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
)

const (
	reviewWaitDuration = 2 * time.Hour
	minMailInterval    = 24 * time.Hour
)

const dueRecipientsQuery = `
	SELECT accounts.*, count(*) AS pending_count
	FROM accounts
	JOIN members ON members.account_id = accounts.id
	JOIN instances ON instances.family_id = members.family_id AND instances.state = 'pending'
	WHERE review_emails AND (review_email_sent_at IS NULL OR review_email_sent_at <= ?)
	GROUP BY accounts.id HAVING min(submitted_at) <= ?`

type recipient struct {
	model.Account
	PendingCount int
}

// Service sends the e-mails.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	MailSender mail.Sender
}

// SendDueMails e-mails each parent whose oldest review has waited two hours, at most once a day.
func (s *Service) SendDueMails(ctx context.Context) error {
	now := s.Clock.Now()
	var recipients []recipient
	err := s.DB.WithContext(ctx).
		Raw(dueRecipientsQuery, now.Add(-minMailInterval), now.Add(-reviewWaitDuration)).Scan(&recipients).Error
	for _, recipient := range recipients {
		err = errors.Join(err, s.sendMail(ctx, recipient, now))
	}
	return err
}

// sendMail claims the e-mail first, so that two replicas cannot both send it, and releases it on failure.
func (s *Service) sendMail(ctx context.Context, recipient recipient, now time.Time) error {
	const setSentAt = "UPDATE accounts SET review_email_sent_at = ? WHERE id = ?"
	claim := s.DB.WithContext(ctx).
		Exec(setSentAt+" AND review_email_sent_at IS NOT DISTINCT FROM ?", now, recipient.ID, recipient.ReviewEmailSentAt)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	if err := s.MailSender.Send(ctx, buildMessage(recipient)); err != nil {
		release := s.DB.WithContext(context.WithoutCancel(ctx)).Exec(setSentAt, recipient.ReviewEmailSentAt, recipient.ID)
		return errors.Join(fmt.Errorf("send review e-mail to account %s: %w", recipient.ID, err), release.Error)
	}
	return nil
}

func buildMessage(recipient recipient) mail.Message {
	texts := i18n.GetTexts(recipient.Language)
	subject := texts.OneReviewSubject
	if recipient.PendingCount != 1 {
		subject = fmt.Sprintf(texts.OtherReviewCountSubject, recipient.PendingCount)
	}
	return mail.Message{To: recipient.Email, Subject: subject, Text: fmt.Sprintf(texts.ReviewMailBody, subject)}
}
