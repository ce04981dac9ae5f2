//go:build integration

package job_test

import (
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/job"
	"tidystar/backend/internal/servicetest"
)

// redisDatabase keeps these tests' jobs from the workers of other packages' tests.
const redisDatabase = 1

func getEmptyRedis(t *testing.T) redis.Options {
	options := servicetest.GetRedisOptions(t)
	options.DB = redisDatabase
	client := redis.NewClient(new(options))
	defer client.Close()
	require.NoError(t, client.FlushDB(t.Context()).Err())
	return options
}

func newAsynqQueue(t *testing.T, registry *job.Registry, options redis.Options) *job.AsynqQueue {
	queue := job.NewAsynqQueue(registry, options, discardLogger)
	t.Cleanup(func() { assert.NoError(t, queue.Close()) })
	return queue
}

func TestIntegrationAsynqQueue(t *testing.T) {
	runQueueContract(t, func(t *testing.T, registry *job.Registry) runnableQueue {
		return newAsynqQueue(t, registry, getEmptyRedis(t))
	})
}

func TestIntegrationPeriodicJobsResumeWhenRedisReturns(t *testing.T) {
	options := getEmptyRedis(t)
	proxy := servicetest.StartProxy(t, options.Addr)
	options.Addr = proxy.Address
	proxy.SetUnavailable(true)
	registry := job.NewRegistry()
	var runCount atomic.Int32
	job.RegisterPeriodic(registry, "sweep", time.Second, countRuns(&runCount, nil))
	queue := newAsynqQueue(t, registry, options)
	runUntilTestEnds(t, queue)
	require.Error(t, queue.Enqueue(t.Context(), "sweep", nil))

	proxy.SetUnavailable(false)

	waitForRunCount(t, &runCount, 2)
}

func TestIntegrationEnqueueFailsWhenRedisDoesNotRespond(t *testing.T) {
	unresponsiveServer, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer unresponsiveServer.Close()
	// With no read timeout, only the deadline that Enqueue sets can end the call.
	options := redis.Options{Addr: unresponsiveServer.Addr().String(), ReadTimeout: -1}

	assert.Error(t, newAsynqQueue(t, job.NewRegistry(), options).Enqueue(t.Context(), "greet", greeting{}))
}
