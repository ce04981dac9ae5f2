package realtime

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	redisChannel        = "tidystar:events"
	redisPublishTimeout = time.Second
	maxOutgoingEvents   = 4096
)

// RedisPublisher is a Publisher that also reaches the sockets of other replicas, through Redis
// pub/sub. The local Hub gets each event directly, so its sockets do not depend on Redis.
type RedisPublisher struct {
	hub       *Hub
	client    *redis.Client
	logger    *slog.Logger
	replicaID string
	outgoing  chan Event
}

type redisMessage struct {
	ReplicaID string `json:"replicaId"`
	Event     Event  `json:"event"`
}

// NewRedisPublisher returns a publisher that exchanges events with other replicas while Run runs.
func NewRedisPublisher(hub *Hub, options redis.Options, logger *slog.Logger) *RedisPublisher {
	// Without this, go-redis ignores a context's deadline.
	options.ContextTimeoutEnabled = true
	return &RedisPublisher{
		hub:       hub,
		client:    redis.NewClient(&options),
		logger:    logger,
		replicaID: rand.Text(),
		outgoing:  make(chan Event, maxOutgoingEvents),
	}
}

// Publish implements Publisher. When Redis cannot keep up, other replicas miss the event.
func (p *RedisPublisher) Publish(event Event) {
	p.hub.Publish(event)
	select {
	case p.outgoing <- event:
	default:
	}
}

// Run exchanges events until ctx is done, and then closes the Redis client. It reconnects by itself.
func (p *RedisPublisher) Run(ctx context.Context) error {
	var loops sync.WaitGroup
	loops.Go(func() { p.sendEvents(ctx) })
	loops.Go(func() { p.receiveEvents(ctx) })
	loops.Wait()
	return p.client.Close()
}

func (p *RedisPublisher) sendEvents(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-p.outgoing:
			err := p.sendEvent(ctx, event)
			// One log line per outage, instead of one per event.
			if err != nil && !wasFailing {
				p.logger.WarnContext(ctx, "live events do not reach other replicas", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (p *RedisPublisher) sendEvent(ctx context.Context, event Event) error {
	payload, err := json.Marshal(redisMessage{ReplicaID: p.replicaID, Event: event})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, redisPublishTimeout)
	defer cancel()
	return p.client.Publish(ctx, redisChannel, payload).Err()
}

func (p *RedisPublisher) receiveEvents(ctx context.Context) {
	subscription := p.client.Subscribe(ctx, redisChannel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	for received := range subscription.Channel() {
		var message redisMessage
		if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
			p.logger.WarnContext(ctx, "ignoring malformed live event", "error", err)
			continue
		}
		if message.ReplicaID != p.replicaID {
			p.hub.Publish(message.Event)
		}
	}
}
