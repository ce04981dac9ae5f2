// Package job runs work outside requests. A job can run more than once, and on several replicas at
// the same time, so every handler must be idempotent.
package job

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"
)

// Queue accepts jobs for a worker, which retries a job whose handler returns an error.
type Queue interface {
	// Enqueue adds a job with payload encoded as JSON. It fails while the queue is unreachable.
	Enqueue(ctx context.Context, jobType string, payload any) error
}

// PeriodicJob is a job without a payload that runs when a worker starts and then at an interval.
// It is not retried, and runs can be lost, so each run must catch up on all outstanding work.
type PeriodicJob struct {
	Type     string
	Interval time.Duration
}

// Registry maps job types to their handlers. Fill it before a worker starts.
type Registry struct {
	handlersByType map[string]func(ctx context.Context, payload []byte) error
	periodicJobs   []PeriodicJob
}

// NewRegistry returns an empty Registry.
func NewRegistry() *Registry {
	return &Registry{handlersByType: map[string]func(context.Context, []byte) error{}}
}

// Register sets the handler of jobType. It panics if the type already has one.
func Register[Payload any](registry *Registry, jobType string, handle func(context.Context, Payload) error) {
	registry.addHandler(jobType, func(ctx context.Context, encodedPayload []byte) error {
		var payload Payload
		if err := json.Unmarshal(encodedPayload, &payload); err != nil {
			return fmt.Errorf("decode payload: %w", err)
		}
		return handle(ctx, payload)
	})
}

// RegisterPeriodic sets the handler of jobType and schedules it as a PeriodicJob. The job can also
// be enqueued, with a nil payload, to run it early. It panics if the type already has a handler.
func RegisterPeriodic(registry *Registry, jobType string, interval time.Duration, handle func(context.Context) error) {
	registry.addHandler(jobType, func(ctx context.Context, _ []byte) error { return handle(ctx) })
	registry.periodicJobs = append(registry.periodicJobs, PeriodicJob{Type: jobType, Interval: interval})
}

// ListPeriodicJobs returns the periodic jobs in the order of their registration.
func (r *Registry) ListPeriodicJobs() []PeriodicJob {
	return slices.Clone(r.periodicJobs)
}

// RunJob calls the handler of jobType with a payload from EncodePayload.
func (r *Registry) RunJob(ctx context.Context, jobType string, encodedPayload []byte) error {
	handle, isRegistered := r.handlersByType[jobType]
	if !isRegistered {
		return fmt.Errorf("job type %q has no handler", jobType)
	}
	if err := handle(ctx, encodedPayload); err != nil {
		return fmt.Errorf("job %q: %w", jobType, err)
	}
	return nil
}

// EncodePayload returns payload in the form that RunJob takes. Implementations of Queue call it.
func EncodePayload(jobType string, payload any) ([]byte, error) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode payload of job %q: %w", jobType, err)
	}
	return encodedPayload, nil
}

func (r *Registry) addHandler(jobType string, handle func(context.Context, []byte) error) {
	if _, isRegistered := r.handlersByType[jobType]; isRegistered {
		panic(fmt.Sprintf("job type %q is registered twice", jobType))
	}
	r.handlersByType[jobType] = handle
}
