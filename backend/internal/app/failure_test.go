package app_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

// panickingStore is a photo store that panics when a photo is read.
type panickingStore struct{ photo.Store }

func (panickingStore) Open(context.Context, string) (io.ReadCloser, error) {
	panic("internal detail")
}

func TestPanicAnswersAProblemWithoutItsText(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PhotoStore = panickingStore{dependencies.PhotoStore}
	}).CreateFamily()
	uploaded := apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(family.CreateInstance(nil).ID))

	response := family.Parent().Get(uploaded.PhotoURL)

	response.RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "internal detail")
}

func TestBlockedWriteTimesOutAsRetryable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	// The lock ends by itself, so that a request without a timeout succeeds instead of hanging.
	ctx, releaseLock := context.WithTimeout(t.Context(), time.Minute)
	defer releaseLock()
	require.NoError(t, server.DB.WithContext(ctx).Begin().Exec("SELECT FROM families FOR UPDATE").Error)

	response := family.Parent().Post("/adjustments", family.NewAdjustmentInput("bonus", 5))

	response.RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	assert.Zero(t, server.CountRows("star_transactions"))
}

func TestConnectionLossDuringAWriteIsRetryable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	require.NoError(t, server.DB.Exec(`
		CREATE FUNCTION terminate_connection() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
		CREATE TRIGGER terminate_connection BEFORE INSERT ON instances FOR EACH ROW EXECUTE FUNCTION terminate_connection()`).Error)

	response := family.Parent().Post("/tasks", family.NewTaskInput(nil))

	response.RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	assert.Empty(t, apitest.Decode[openapi.TaskList](family.Parent().Get("/tasks")).Items)
}

func TestUnexpectedErrorIsNotExposed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	require.NoError(t, server.DB.Exec("DROP TABLE feed_events").Error)

	response := family.Child().Get("/feed")

	response.RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "feed_events")
}

func TestStatementPreparedBeforeAMigrationIsRetryable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	pool, err := server.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	family.Parent().Get("/tasks").RequireSuccess()

	require.NoError(t, server.DB.Exec("ALTER TABLE tasks ADD COLUMN added integer").Error)

	family.Parent().Get("/tasks").RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	family.Parent().Get("/tasks").RequireSuccess()
}
