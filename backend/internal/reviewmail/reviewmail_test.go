package reviewmail_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/reviewmail"
)

type senderFunc func(context.Context, mail.Message) error

func (send senderFunc) Send(ctx context.Context, message mail.Message) error {
	return send(ctx, message)
}

func listMailsAfter(server *apitest.Server, duration time.Duration) []mail.Message {
	server.Clock.Advance(duration)
	server.RunJobs()
	return server.MailSender.ListMessages()
}

func TestNoMailBeforeAReviewHasWaitedTwoHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Submit(family.CreateInstance(nil).ID)

	assert.Empty(t, listMailsAfter(server, 2*time.Hour-time.Second))
}

func TestMailHoldsACountAndNoNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Submit(family.CreateInstance(nil).ID)
	family.Submit(family.CreateInstance(nil).ID)

	actual := listMailsAfter(server, 2*time.Hour)

	require.Len(t, actual, 1)
	assert.Equal(t, family.Email, actual[0].To)
	assert.Equal(t, "2 tasks are waiting for your review", actual[0].Subject)
	assert.NotRegexp(t, "Mia|Alex|Parkers|Brush", actual[0].Text)
}

func TestMailIsSentAtMostOnceADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Submit(family.CreateInstance(nil).ID)

	assert.Len(t, listMailsAfter(server, 2*time.Hour), 1)
	assert.Len(t, listMailsAfter(server, 23*time.Hour), 1)
	assert.Len(t, listMailsAfter(server, time.Hour), 2)
}

func TestMailCanBeSwitchedOff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Parent().Put("/account/notifications", apitest.Object{"reviewEmails": false}).RequireSuccess()
	family.Submit(family.CreateInstance(nil).ID)

	assert.Empty(t, listMailsAfter(server, 2*time.Hour))
}

func TestFailedMailIsSentByTheNextRun(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Submit(family.CreateInstance(nil).ID)
	server.Clock.Advance(2 * time.Hour)
	failingSender := senderFunc(func(context.Context, mail.Message) error { return errors.New("connection refused") })
	failingService := reviewmail.Service{DB: server.DB, Clock: server.Clock, MailSender: failingSender}

	require.Error(t, failingService.SendDueMails(t.Context()))

	assert.Len(t, listMailsAfter(server, time.Minute), 1)
}

func TestOverlappingRunsSendEachMailOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.AddParent()
	family.Submit(family.CreateInstance(nil).ID)
	server.Clock.Advance(2 * time.Hour)
	// The second run starts after the first has listed both parents and claimed one.
	overlappingSender := senderFunc(func(ctx context.Context, message mail.Message) error {
		server.RunJobs()
		return server.MailSender.Send(ctx, message)
	})
	service := reviewmail.Service{DB: server.DB, Clock: server.Clock, MailSender: overlappingSender}

	require.NoError(t, service.SendDueMails(t.Context()))

	assert.Len(t, server.MailSender.ListMessages(), 2)
}
