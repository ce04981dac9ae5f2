// Package reviewmail reminds parents, by e-mail, of reviews that are waiting. An e-mail holds a count and no names.
package reviewmail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
)

const (
	reviewWaitDuration = 2 * time.Hour
	minMailInterval    = 24 * time.Hour
	mailTextFormat     = `%s

Open Tidystar to take a look and hand out the stars.

You can turn these e-mails off in the app, under Settings > Notifications.
`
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

	summary := fmt.Sprintf("%d tasks are waiting for your review", recipient.PendingCount)
	if recipient.PendingCount == 1 {
		summary = "1 task is waiting for your review"
	}
	message := mail.Message{To: recipient.Email, Subject: summary, Text: fmt.Sprintf(mailTextFormat, summary+".")}
	if err := s.MailSender.Send(ctx, message); err != nil {
		release := s.DB.WithContext(context.WithoutCancel(ctx)).Exec(setSentAt, recipient.ReviewEmailSentAt, recipient.ID)
		return errors.Join(fmt.Errorf("send review e-mail to account %s: %w", recipient.ID, err), release.Error)
	}
	return nil
}
