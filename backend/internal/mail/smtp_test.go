//go:build integration

package mail_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/servicetest"
)

func TestIntegrationSMTPSender(t *testing.T) {
	sender, err := mail.NewSMTPSender(servicetest.GetSMTPOptions(t))
	require.NoError(t, err)

	runSenderContract(t, sender, findMailpitMessage)
}

func TestIntegrationSMTPSenderDoesNotFallBackToClearText(t *testing.T) {
	options := servicetest.GetSMTPOptions(t)
	options.TLSPolicy = mail.TLSStartTLS
	sender, err := mail.NewSMTPSender(options)
	require.NoError(t, err)

	err = sender.Send(t.Context(), mail.Message{To: "parent@example.com", Subject: "Hello", Text: "Hello"})

	assert.ErrorContains(t, err, "STARTTLS")
}

func findMailpitMessage(t *testing.T, recipient string) mail.Message {
	var searchResult struct{ Messages []struct{ ID string } }
	getMailpitJSON(t, "/api/v1/search?query="+url.QueryEscape("to:"+recipient), &searchResult)
	require.NotEmpty(t, searchResult.Messages)

	var message struct {
		To                  []struct{ Address string }
		Subject, Text, HTML string
	}
	getMailpitJSON(t, "/api/v1/message/"+searchResult.Messages[0].ID, &message)
	require.Len(t, message.To, 1)
	require.Empty(t, message.HTML)
	// SMTP ends every line, the last included, with CRLF.
	text := strings.TrimSuffix(strings.ReplaceAll(message.Text, "\r\n", "\n"), "\n")
	return mail.Message{To: message.To[0].Address, Subject: message.Subject, Text: text}
}

func getMailpitJSON(t *testing.T, path string, result any) {
	response, err := http.Get(servicetest.GetSetting(t, "TEST_MAILPIT_URL") + path)
	require.NoError(t, err)
	defer response.Body.Close()
	require.NoError(t, json.NewDecoder(response.Body).Decode(result))
}
