package app_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
)

func reportLanguage(device *apitest.Client, acceptLanguage string) {
	device.WithHeader("Accept-Language", acceptLanguage).GetMe()
}

// getOnlyMailSubject waits for the queued jobs.
func getOnlyMailSubject(t *testing.T, server *apitest.Server) string {
	server.RunJobs()
	messages := server.MailSender.ListMessages()
	require.Len(t, messages, 1)
	return messages[0].Subject
}

func requestPasswordReset(server *apitest.Server, email string) {
	server.NewClient("").Post("/auth/password-reset", apitest.Object{"email": email}).RequireSuccess()
}

func TestResetMailIsInTheAccountsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.SignUp()
	reportLanguage(account.Child(), "de-AT")

	requestPasswordReset(server, account.Email)

	assert.Equal(t, "Setze dein Tidystar-Passwort zurück", getOnlyMailSubject(t, server))
}

func TestReviewMailIsInTheAccountsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	reportLanguage(family.Child(), "es")
	family.Submit(family.CreateInstance(nil).ID)

	server.Clock.Advance(2 * time.Hour)

	assert.Equal(t, "1 tarea espera tu revisión", getOnlyMailSubject(t, server))
}

func TestChildDeletedMailIsInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	reportLanguage(family.AddParent().Child(), "de")

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	assert.Equal(t, "Das Profil eines Kindes wurde gelöscht", getOnlyMailSubject(t, server))
}

func TestEachParentGetsAPushInTheirOwnLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	secondParent := family.AddParent()
	family.RegisterPushToken("first-token")
	secondParent.RegisterPushToken("second-token")
	reportLanguage(secondParent.Child(), "es")

	family.Submit(family.CreateInstance(nil).ID)

	actual := map[string]string{}
	for _, sent := range server.PushSender.ListPushes() {
		actual[sent.Token] = sent.Title + ": " + sent.Body
	}
	expected := map[string]string{
		"first-token":  "A task is ready to review: Brush teeth",
		"second-token": "Hay una tarea lista para revisar: Brush teeth",
	}
	assert.Equal(t, expected, actual)
}

func TestRequestWithoutAcceptLanguageKeepsTheLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.SignUp()
	reportLanguage(account.Child(), "es")

	account.Child().GetMe()

	requestPasswordReset(server, account.Email)
	assert.Equal(t, "Restablece tu contraseña de Tidystar", getOnlyMailSubject(t, server))
}

func TestDeviceThatJoinedByCodeDoesNotSetTheLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	reportLanguage(family.JoinByCode(), "es")

	requestPasswordReset(server, family.Email)
	assert.Equal(t, "Reset your Tidystar password", getOnlyMailSubject(t, server))
}
