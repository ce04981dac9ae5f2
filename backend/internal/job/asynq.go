package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// enqueueTimeout keeps a request fast while Redis is unreachable.
	enqueueTimeout    = time.Second
	maxRetryCount     = 10
	workerConcurrency = 4
	shutdownTimeout   = 10 * time.Second
)

// AsynqQueue is a Queue in Redis, together with its worker and scheduler.
type AsynqQueue struct {
	registry  *Registry
	connector redisConnector
	client    *asynq.Client
	logger    *slog.Logger
}

// NewAsynqQueue returns a queue for the jobs in registry. It does not contact Redis.
func NewAsynqQueue(registry *Registry, options redis.Options, logger *slog.Logger) *AsynqQueue {
	// Without this, go-redis ignores a context's deadline.
	options.ContextTimeoutEnabled = true
	connector := redisConnector{options: options}
	return &AsynqQueue{registry: registry, connector: connector, client: asynq.NewClient(connector), logger: logger}
}

// Enqueue implements Queue.
func (q *AsynqQueue) Enqueue(ctx context.Context, jobType string, payload any) error {
	encodedPayload, err := EncodePayload(jobType, payload)
	if err != nil {
		return err
	}
	return q.enqueueTask(ctx, asynq.NewTask(jobType, encodedPayload, asynq.MaxRetry(maxRetryCount)))
}

// Run processes and schedules jobs until ctx is done, and then waits for the running ones. It
// starts while Redis is unreachable, and resumes by itself.
func (q *AsynqQueue) Run(ctx context.Context) error {
	logger := asynqLogger{q.logger}
	scheduler := asynq.NewScheduler(q.connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for _, periodicJob := range q.registry.ListPeriodicJobs() {
		if _, err := scheduler.Register("@every "+periodicJob.Interval.String(), newPeriodicTask(periodicJob)); err != nil {
			return fmt.Errorf("schedule job %q: %w", periodicJob.Type, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	worker := asynq.NewServer(q.connector, asynq.Config{
		Concurrency:              workerConcurrency,
		RetryDelayFunc:           computeRetryDelay,
		DelayedTaskCheckInterval: time.Second,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(q.processTask)); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()

	q.enqueuePeriodicJobs(ctx)
	<-ctx.Done()
	return nil
}

// Close releases the connections that Enqueue uses.
func (q *AsynqQueue) Close() error {
	return q.client.Close()
}

func (q *AsynqQueue) enqueueTask(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue job %q: %w", task.Type(), err)
	}
	return nil
}

// enqueuePeriodicJobs covers the scheduler's first interval, which begins again at every restart.
func (q *AsynqQueue) enqueuePeriodicJobs(ctx context.Context) {
	for _, periodicJob := range q.registry.ListPeriodicJobs() {
		if err := q.enqueueTask(ctx, newPeriodicTask(periodicJob)); err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			q.logger.WarnContext(ctx, "periodic job did not run at start", "error", err)
		}
	}
}

func (q *AsynqQueue) processTask(ctx context.Context, task *asynq.Task) error {
	err := q.registry.RunJob(ctx, task.Type(), task.Payload())
	if err == nil {
		return nil
	}
	retryCount, _ := asynq.GetRetryCount(ctx)
	retryLimit, _ := asynq.GetMaxRetry(ctx)
	isLastAttempt := retryCount >= retryLimit
	q.logger.ErrorContext(ctx, "job failed", "error", err, "retry_count", retryCount, "is_last_attempt", isLastAttempt)
	if isLastAttempt {
		// Otherwise asynq archives the task, and a payload with personal data stays for 90 days.
		return asynq.RevokeTask
	}
	return err
}

// newPeriodicTask makes the task unique, so that the copies from each replica's scheduler do not
// accumulate behind a slow run.
func newPeriodicTask(periodicJob PeriodicJob) *asynq.Task {
	return asynq.NewTask(periodicJob.Type, nil, asynq.MaxRetry(0), asynq.Unique(periodicJob.Interval))
}

// computeRetryDelay doubles from 1 second, which spreads maxRetryCount retries over 17 minutes.
// The default starts at 15 seconds or more, which is slow for a password reset e-mail.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << retryCount
}

// redisConnector implements asynq.RedisConnOpt. asynq's own implementation omits
// ContextTimeoutEnabled, and its URL parser drops the user name.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}
