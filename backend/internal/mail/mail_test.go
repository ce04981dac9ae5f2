package mail_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/mail"
)

func TestMemorySender(t *testing.T) {
	sender := fake.NewMailSender(slog.New(slog.DiscardHandler))

	runSenderContract(t, sender, func(t *testing.T, recipient string) mail.Message {
		for _, message := range sender.ListMessages() {
			if message.To == recipient {
				return message
			}
		}
		require.FailNow(t, "no message was delivered", "recipient %q", recipient)
		return mail.Message{}
	})
}

func TestNewSMTPSenderRefusesInvalidOptions(t *testing.T) {
	testCases := map[string]mail.SMTPOptions{
		"invalid sender address": {Host: "127.0.0.1", Port: 587, TLSPolicy: mail.TLSStartTLS, From: "Tidystar"},
		"unknown TLS policy":     {Host: "127.0.0.1", Port: 587, From: "tidystar@example.com"},
	}
	for expectedMessage, options := range testCases {
		_, err := mail.NewSMTPSender(options)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func runSenderContract(t *testing.T, sender mail.Sender, findMessage func(t *testing.T, recipient string) mail.Message) {
	t.Run("delivers text unchanged", func(t *testing.T) {
		expected := mail.Message{
			To:      "parent+text@example.com",
			Subject: "Grüße ⭐",
			Text:    "<b>Müller & Söhne</b> ⭐\n.\nYour code is 123456.",
		}

		require.NoError(t, sender.Send(t.Context(), expected))

		assert.Equal(t, expected, findMessage(t, expected.To))
	})

	t.Run("refuses an invalid recipient without repeating it", func(t *testing.T) {
		err := sender.Send(t.Context(), mail.Message{To: "parent@example.com\r\nBcc: other@example.com", Subject: "Hello"})

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "parent@example.com")
	})
}
