// Package apitest runs the whole app for a test: on a PostgreSQL database of its own, with stand-ins and a
// fake clock, and with every response validated against the OpenAPI contract.
package apitest

import (
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/token"
)

// StartTime is where the clock of a new Server stands: Monday 2027-03-01, 08:00 in Timezone.
var StartTime = time.Date(2027, time.March, 1, 13, 0, 0, 0, time.UTC)

// Server is the app under test.
type Server struct {
	Handler    http.Handler
	DB         *gorm.DB
	Clock      *clockwork.FakeClock
	PhotoStore *fake.PhotoStore
	MailSender *fake.MailSender
	PushSender *fake.PushSender
	Publisher  *fake.Publisher
	Queue      *fake.Queue

	t          testing.TB
	statements *statementRecorder
	signer     *token.Signer
}

// NewServer starts an app with an empty database. Each of options may change its dependencies first.
func NewServer(t testing.TB, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	log := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))
	registry, hub := job.NewRegistry(), realtime.NewHub()
	statements := &statementRecorder{Interface: logger.Discard}
	server := &Server{
		DB:         NewDatabase(t),
		Clock:      clockwork.NewFakeClockAt(StartTime),
		PhotoStore: fake.NewPhotoStore(t.TempDir()),
		MailSender: fake.NewMailSender(log),
		PushSender: fake.NewPushSender(),
		Publisher:  fake.NewPublisher(hub),
		Queue:      fake.NewQueue(registry, log),
		t:          t,
		statements: statements,
	}
	t.Cleanup(hub.Close)
	t.Cleanup(server.Queue.WaitUntilIdle)

	dependencies := app.Dependencies{
		DB:                server.DB.Session(&gorm.Session{Logger: statements}),
		Clock:             server.Clock,
		Logger:            log,
		PhotoStore:        server.PhotoStore,
		MailSender:        server.MailSender,
		PushSender:        server.PushSender,
		Queue:             server.Queue,
		Registry:          registry,
		Hub:               hub,
		Publisher:         server.Publisher,
		JWTSecret:         []byte("a secret that only tests sign with"),
		BcryptCost:        bcrypt.MinCost,
		HourlySignUpLimit: 1000,
	}
	for _, option := range options {
		option(&dependencies)
	}
	server.signer = token.NewSigner(dependencies.JWTSecret, server.Clock)
	var err error
	server.Handler, err = app.New(dependencies)
	require.NoError(t, err)
	return server
}

// SetTime sets the clock, forward or back, to an RFC 3339 instant.
func (s *Server) SetTime(instant string) {
	s.t.Helper()
	parsed, err := time.Parse(time.RFC3339, instant)
	require.NoError(s.t, err)
	s.Clock.Advance(parsed.Sub(s.Clock.Now()))
}

// AdvanceDays moves the clock forward by dayCount times 24 hours.
func (s *Server) AdvanceDays(dayCount int) {
	s.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
}

// RunJobs runs every periodic job once, and waits for the jobs that are enqueued.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Queue.RunPeriodicJobs(s.t.Context()))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// CaptureEvents returns the live events that the app publishes during action.
func (s *Server) CaptureEvents(action func()) []realtime.Event {
	countBefore := len(s.Publisher.ListEvents())
	action()
	return s.Publisher.ListEvents()[countBefore:]
}

// SendConcurrently calls send from requestCount goroutines at once, and returns the responses.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns how many of responses have each status.
func CountStatuses(responses []*Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
