package realtime

import (
	"context"
	"sync"
)

// maxPendingEvents is how far a socket may fall behind before it is dropped. Its device then
// reconnects and refetches everything.
const maxPendingEvents = 64

// Hub holds the sockets of one process. As a Publisher it reaches those sockets only.
type Hub struct {
	ctx     context.Context
	cancel  context.CancelFunc
	sockets sync.WaitGroup

	mutex                 sync.RWMutex
	subscriptionsByFamily map[string]map[*subscription]struct{}
	subscriptionCount     int
}

type subscription struct {
	subscriber Subscriber
	eventTypes chan string
	drop       context.CancelFunc
}

// NewHub returns an empty Hub. NewHandler connects sockets to it.
func NewHub() *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{ctx: ctx, cancel: cancel, subscriptionsByFamily: map[string]map[*subscription]struct{}{}}
}

// Publish implements Publisher.
func (h *Hub) Publish(event Event) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for subscription := range h.subscriptionsByFamily[event.FamilyID] {
		if !event.isAddressedTo(subscription.subscriber) {
			continue
		}
		select {
		case subscription.eventTypes <- event.Type:
		default:
			subscription.drop()
		}
	}
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.subscriptionCount
}

// Close closes every socket, waits for their goroutines, and refuses new sockets.
// http.Server.Shutdown does not do this, because it ignores hijacked connections.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	h.sockets.Wait()
}

// startSocket runs serve in a goroutine that Close waits for. It returns false after Close.
func (h *Hub) startSocket(serve func(ctx context.Context)) bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	if h.ctx.Err() != nil {
		return false
	}
	h.sockets.Go(func() { serve(h.ctx) })
	return true
}

func (h *Hub) subscribe(subscriber Subscriber, drop context.CancelFunc) *subscription {
	added := &subscription{subscriber: subscriber, eventTypes: make(chan string, maxPendingEvents), drop: drop}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscriptionsByFamily[subscriber.FamilyID] == nil {
		h.subscriptionsByFamily[subscriber.FamilyID] = map[*subscription]struct{}{}
	}
	h.subscriptionsByFamily[subscriber.FamilyID][added] = struct{}{}
	h.subscriptionCount++
	return added
}

func (h *Hub) unsubscribe(removed *subscription) {
	familyID := removed.subscriber.FamilyID

	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptionsByFamily[familyID], removed)
	if len(h.subscriptionsByFamily[familyID]) == 0 {
		delete(h.subscriptionsByFamily, familyID)
	}
	h.subscriptionCount--
}
