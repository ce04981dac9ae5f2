package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/job"
)

const (
	jobTimeout   = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

var (
	discardLogger = slog.New(slog.DiscardHandler)
	errJobFailed  = errors.New("job failed")
)

type runnableQueue interface {
	job.Queue
	Run(ctx context.Context) error
}

type greeting struct {
	Name string `json:"name"`
}

func runUntilTestEnds(t *testing.T, queue runnableQueue) {
	result := make(chan error)
	go func() { result <- queue.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
}

// countRuns returns a periodic job's handler that counts its calls and returns err.
func countRuns(runCount *atomic.Int32, err error) func(context.Context) error {
	return func(context.Context) error {
		runCount.Add(1)
		return err
	}
}

func waitForRunCount(t *testing.T, runCount *atomic.Int32, expected int32) {
	t.Helper()
	require.Eventually(t, func() bool { return runCount.Load() >= expected }, jobTimeout, pollInterval)
}

func runQueueContract(t *testing.T, newQueue func(*testing.T, *job.Registry) runnableQueue) {
	startQueue := func(t *testing.T, registry *job.Registry) job.Queue {
		queue := newQueue(t, registry)
		runUntilTestEnds(t, queue)
		return queue
	}

	t.Run("passes the payload to the handler after the request has ended", func(t *testing.T) {
		registry := job.NewRegistry()
		var runCount atomic.Int32
		requestContext, endRequest := context.WithCancel(t.Context())
		job.Register(registry, "greet", func(ctx context.Context, actual greeting) error {
			<-requestContext.Done()
			if err := ctx.Err(); err != nil {
				return err
			}
			assert.Equal(t, greeting{Name: "Mia"}, actual)
			runCount.Add(1)
			return nil
		})

		err := startQueue(t, registry).Enqueue(requestContext, "greet", greeting{Name: "Mia"})
		endRequest()

		require.NoError(t, err)
		waitForRunCount(t, &runCount, 1)
	})

	t.Run("retries a failed job", func(t *testing.T) {
		registry := job.NewRegistry()
		var runCount atomic.Int32
		job.Register(registry, "greet", func(context.Context, greeting) error {
			runCount.Add(1)
			return errJobFailed
		})

		require.NoError(t, startQueue(t, registry).Enqueue(t.Context(), "greet", greeting{}))

		waitForRunCount(t, &runCount, 2)
	})

	t.Run("refuses a payload that is not JSON", func(t *testing.T) {
		assert.Error(t, newQueue(t, job.NewRegistry()).Enqueue(t.Context(), "greet", func() {}))
	})

	t.Run("runs a periodic job at start", func(t *testing.T) {
		registry := job.NewRegistry()
		var runCount atomic.Int32
		job.RegisterPeriodic(registry, "sweep", time.Hour, countRuns(&runCount, nil))

		startQueue(t, registry)

		waitForRunCount(t, &runCount, 1)
	})

	t.Run("repeats a periodic job after a failure", func(t *testing.T) {
		registry := job.NewRegistry()
		var runCount atomic.Int32
		job.RegisterPeriodic(registry, "sweep", time.Second, countRuns(&runCount, errJobFailed))

		startQueue(t, registry)

		waitForRunCount(t, &runCount, 2)
	})
}

func TestInProcessQueue(t *testing.T) {
	runQueueContract(t, func(_ *testing.T, registry *job.Registry) runnableQueue {
		return fake.NewQueue(registry, discardLogger)
	})
}

func TestRunPeriodicJobsWaitsForTheJobsThatTheyEnqueue(t *testing.T) {
	registry := job.NewRegistry()
	queue := fake.NewQueue(registry, discardLogger)
	var hasGreeted atomic.Bool
	job.Register(registry, "greet", func(context.Context, greeting) error {
		time.Sleep(pollInterval)
		hasGreeted.Store(true)
		return nil
	})
	job.RegisterPeriodic(registry, "sweep", time.Hour, func(ctx context.Context) error {
		return queue.Enqueue(ctx, "greet", greeting{})
	})

	require.NoError(t, queue.RunPeriodicJobs(t.Context()))

	assert.True(t, hasGreeted.Load())
}

func TestRunPeriodicJobsContinuesAfterAFailure(t *testing.T) {
	registry := job.NewRegistry()
	var runCount atomic.Int32
	job.RegisterPeriodic(registry, "failing", time.Hour, countRuns(&runCount, errJobFailed))
	job.RegisterPeriodic(registry, "succeeding", time.Hour, countRuns(&runCount, nil))

	err := fake.NewQueue(registry, discardLogger).RunPeriodicJobs(t.Context())

	require.ErrorIs(t, err, errJobFailed)
	assert.Equal(t, int32(2), runCount.Load())
}

func TestRunJobRefusesAnUnknownType(t *testing.T) {
	assert.ErrorContains(t, job.NewRegistry().RunJob(t.Context(), "greet", nil), `"greet" has no handler`)
}

func TestRegisteringATypeTwicePanics(t *testing.T) {
	registry := job.NewRegistry()
	register := func() { job.Register(registry, "greet", func(context.Context, greeting) error { return nil }) }
	register()

	assert.Panics(t, register)
}
