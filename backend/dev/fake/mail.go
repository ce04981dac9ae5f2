package fake

import (
	"context"
	"errors"
	"log/slog"

	"tidystar/backend/internal/mail"
)

// MailSender is a mail.Sender that keeps messages in memory and logs them, so that a developer can
// read a password reset code in the terminal.
type MailSender struct {
	logger   *slog.Logger
	messages history[mail.Message]
}

// NewMailSender returns a sender with no messages.
func NewMailSender(logger *slog.Logger) *MailSender {
	return &MailSender{logger: logger}
}

// Send implements mail.Sender.
func (s *MailSender) Send(ctx context.Context, message mail.Message) error {
	if !mail.IsValidAddress(message.To) {
		return errors.New("invalid recipient address")
	}
	s.messages.add(message)
	s.logger.InfoContext(ctx, "e-mail", "to", message.To, "subject", message.Subject, "text", message.Text)
	return nil
}

// ListMessages returns the sent messages, oldest first.
func (s *MailSender) ListMessages() []mail.Message {
	return s.messages.list()
}
