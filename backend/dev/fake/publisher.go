package fake

import "tidystar/backend/internal/realtime"

// Publisher is a realtime.Publisher for one process. It records each event and passes it to a hub.
type Publisher struct {
	hub    *realtime.Hub
	events history[realtime.Event]
}

// NewPublisher returns a publisher that reaches the sockets of hub.
func NewPublisher(hub *realtime.Hub) *Publisher {
	return &Publisher{hub: hub}
}

// Publish implements realtime.Publisher.
func (p *Publisher) Publish(event realtime.Event) {
	p.events.add(event)
	p.hub.Publish(event)
}

// ListEvents returns the published events, oldest first.
func (p *Publisher) ListEvents() []realtime.Event {
	return p.events.list()
}
