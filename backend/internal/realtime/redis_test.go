//go:build integration

package realtime_test

import (
	"crypto/rand"
	"log/slog"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/servicetest"
)

func startReplica(t *testing.T, options redis.Options) (*realtime.RedisPublisher, *testServer) {
	server := startServer(t, realtime.HandlerOptions{})
	publisher := realtime.NewRedisPublisher(server.hub, options, slog.New(slog.DiscardHandler))
	result := make(chan error)
	go func() { result <- publisher.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return publisher, server
}

// waitForFanOut publishes until an event reaches server, since a replica subscribes asynchronously.
func waitForFanOut(t *testing.T, publisher realtime.Publisher, server *testServer) {
	probe := realtime.Event{FamilyID: rand.Text(), Type: "probe"}
	client := server.connect(t, realtime.Subscriber{FamilyID: probe.FamilyID})
	hasArrived := make(chan struct{})
	defer close(hasArrived)
	go func() {
		for {
			select {
			case <-hasArrived:
				return
			case <-time.After(100 * time.Millisecond):
				publisher.Publish(probe)
			}
		}
	}()
	client.assertNextEvent(t, probe.Type)
}

func startUnavailableRedis(t *testing.T) (*servicetest.Proxy, redis.Options) {
	proxy := servicetest.StartProxy(t, servicetest.GetRedisOptions(t).Addr)
	proxy.SetUnavailable(true)
	return proxy, redis.Options{Addr: proxy.Address}
}

func TestIntegrationRedisPublisherAcrossReplicas(t *testing.T) {
	publisher, _ := startReplica(t, servicetest.GetRedisOptions(t))
	_, otherServer := startReplica(t, servicetest.GetRedisOptions(t))
	waitForFanOut(t, publisher, otherServer)

	runPublisherContract(t, publisher, otherServer)
}

func TestIntegrationRedisPublisherWithRedisDown(t *testing.T) {
	_, options := startUnavailableRedis(t)
	publisher, server := startReplica(t, options)

	runPublisherContract(t, publisher, server)
}

func TestIntegrationReplicaIgnoresItsOwnEventFromRedis(t *testing.T) {
	publisher, server := startReplica(t, servicetest.GetRedisOptions(t))
	otherPublisher, otherServer := startReplica(t, servicetest.GetRedisOptions(t))
	waitForFanOut(t, publisher, otherServer)
	waitForFanOut(t, otherPublisher, server)
	subscriber := realtime.Subscriber{FamilyID: rand.Text()}
	client, otherClient := server.connect(t, subscriber), otherServer.connect(t, subscriber)

	publisher.Publish(realtime.Event{FamilyID: subscriber.FamilyID, Type: "local"})
	otherClient.assertNextEvent(t, "local")
	otherPublisher.Publish(realtime.Event{FamilyID: subscriber.FamilyID, Type: "remote"})

	client.assertNextEvent(t, "local")
	client.assertNextEvent(t, "remote")
}

func TestIntegrationFanOutResumesWhenRedisReturns(t *testing.T) {
	proxy, options := startUnavailableRedis(t)
	publisher, _ := startReplica(t, options)
	_, otherServer := startReplica(t, options)
	proxy.SetUnavailable(false)
	waitForFanOut(t, publisher, otherServer)

	proxy.SetUnavailable(true)
	proxy.SetUnavailable(false)

	waitForFanOut(t, publisher, otherServer)
}
