package fake

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"tidystar/backend/internal/job"
)

const (
	maxAttemptCount = 3
	retryDelay      = 10 * time.Millisecond
)

// Queue is a job.Queue that runs each job at once, in a goroutine of this process.
type Queue struct {
	registry *job.Registry
	logger   *slog.Logger

	// A sync.WaitGroup does not allow Enqueue to be called concurrently with WaitUntilIdle.
	mutex        sync.Mutex
	becameIdle   *sync.Cond
	runningCount int
}

// NewQueue returns a queue for the jobs in registry, which may be filled afterwards.
func NewQueue(registry *job.Registry, logger *slog.Logger) *Queue {
	queue := &Queue{registry: registry, logger: logger}
	queue.becameIdle = sync.NewCond(&queue.mutex)
	return queue
}

// Enqueue implements job.Queue. As in production, the job sees nothing of ctx.
func (q *Queue) Enqueue(_ context.Context, jobType string, payload any) error {
	encodedPayload, err := job.EncodePayload(jobType, payload)
	if err != nil {
		return err
	}
	q.addToRunningCount(1)
	go q.runWithRetries(jobType, encodedPayload) //nolint:gosec // G118: a job must not share the context of its request.
	return nil
}

// WaitUntilIdle returns once every enqueued job, and every job that those enqueue, has ended.
func (q *Queue) WaitUntilIdle() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for q.runningCount > 0 {
		q.becameIdle.Wait()
	}
}

// RunPeriodicJobs runs every periodic job now, in the order of registration, and waits until the
// queue is idle. It returns the errors of the periodic jobs.
func (q *Queue) RunPeriodicJobs(ctx context.Context) error {
	var errs []error
	for _, periodicJob := range q.registry.ListPeriodicJobs() {
		errs = append(errs, q.registry.RunJob(ctx, periodicJob.Type, nil))
	}
	q.WaitUntilIdle()
	return errors.Join(errs...)
}

// Run runs each periodic job now and at its interval until ctx is done, and then waits until the
// queue is idle. Enqueued jobs run without it.
func (q *Queue) Run(ctx context.Context) error {
	var schedules sync.WaitGroup
	for _, periodicJob := range q.registry.ListPeriodicJobs() {
		schedules.Go(func() { q.runAtInterval(ctx, periodicJob) })
	}
	<-ctx.Done()
	schedules.Wait()
	q.WaitUntilIdle()
	return nil
}

func (q *Queue) runAtInterval(ctx context.Context, periodicJob job.PeriodicJob) {
	for {
		if err := q.registry.RunJob(ctx, periodicJob.Type, nil); err != nil && ctx.Err() == nil {
			q.logger.ErrorContext(ctx, "job failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(periodicJob.Interval):
		}
	}
}

func (q *Queue) runWithRetries(jobType string, encodedPayload []byte) {
	defer q.addToRunningCount(-1)
	ctx := context.Background()
	for retryCount := range maxAttemptCount {
		err := q.registry.RunJob(ctx, jobType, encodedPayload)
		if err == nil {
			return
		}
		q.logger.ErrorContext(ctx, "job failed", "error", err, "retry_count", retryCount)
		time.Sleep(retryDelay)
	}
}

func (q *Queue) addToRunningCount(delta int) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.runningCount += delta
	if q.runningCount == 0 {
		q.becameIdle.Broadcast()
	}
}
