package main

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/mail"
)

const loopbackAddress = "127.0.0.1:40000"

func newTestRoutes(registry *job.Registry) *devRoutes {
	logger := slog.New(slog.DiscardHandler)
	return &devRoutes{
		clock:      newSettableClock(),
		queue:      fake.NewQueue(registry, logger),
		mailSender: fake.NewMailSender(logger),
		pushSender: fake.NewPushSender(),
	}
}

func sendRequest(routes *devRoutes, remoteAddress, method, path, body string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.RemoteAddr = remoteAddress
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	recorder := httptest.NewRecorder()
	routes.wrapHandler(http.NotFoundHandler()).ServeHTTP(recorder, request)
	return recorder
}

func TestSettingTheClockRunsThePeriodicJobsAtTheNewTime(t *testing.T) {
	registry := job.NewRegistry()
	routes := newTestRoutes(registry)
	var actual time.Time
	job.RegisterPeriodic(registry, "read_clock", time.Hour, func(context.Context) error {
		actual = routes.clock.Now()
		return nil
	})

	response := sendRequest(routes, loopbackAddress, http.MethodPut, "/dev/clock", `{"now":"2031-01-01T00:00:00Z"}`)

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.WithinDuration(t, time.Date(2031, 1, 1, 0, 0, 0, 0, time.UTC), actual, time.Minute)
}

func TestClockNeedsAnInstant(t *testing.T) {
	response := sendRequest(newTestRoutes(job.NewRegistry()), loopbackAddress, http.MethodPut, "/dev/clock", `{}`)

	assert.Equal(t, http.StatusBadRequest, response.Code)
}

func TestDevRoutesAnswerLoopbackClientsOnly(t *testing.T) {
	routes := newTestRoutes(job.NewRegistry())

	for _, path := range []string{"/dev/mails", "/dev/pushes"} {
		assert.JSONEq(t, `{"items":[]}`, sendRequest(routes, loopbackAddress, http.MethodGet, path, "").Body.String())
		assert.Equal(t, http.StatusNotFound, sendRequest(routes, "192.0.2.1:40000", http.MethodGet, path, "").Code)
	}
}

func TestPushesAreListedWithTheirFields(t *testing.T) {
	routes := newTestRoutes(job.NewRegistry())
	require.NoError(t, routes.pushSender.Send(t.Context(), "token", "Title", "Body", map[string]string{"type": "stars"}))

	actual := sendRequest(routes, loopbackAddress, http.MethodGet, "/dev/pushes", "").Body.String()

	assert.JSONEq(t, `{"items":[{"token":"token","title":"Title","body":"Body","data":{"type":"stars"}}]}`, actual)
}

func TestMailsAreListedWithTheirFields(t *testing.T) {
	routes := newTestRoutes(job.NewRegistry())
	require.NoError(t, routes.mailSender.Send(t.Context(), mail.Message{To: "alex@example.com", Subject: "Subject", Text: "Text"}))

	actual := sendRequest(routes, loopbackAddress, http.MethodGet, "/dev/mails", "").Body.String()

	assert.JSONEq(t, `{"items":[{"to":"alex@example.com","subject":"Subject","text":"Text"}]}`, actual)
}
