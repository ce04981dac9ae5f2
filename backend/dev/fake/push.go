package fake

import (
	"context"
	"maps"
)

// Push is a notification that PushSender received.
type Push struct {
	Token string            `json:"token"`
	Title string            `json:"title"`
	Body  string            `json:"body"`
	Data  map[string]string `json:"data"`
}

// PushSender is a push.Sender that keeps notifications in memory.
type PushSender struct {
	pushes history[Push]
}

// NewPushSender returns a sender with no notifications.
func NewPushSender() *PushSender {
	return &PushSender{}
}

// Send implements push.Sender.
func (s *PushSender) Send(_ context.Context, token, title, body string, data map[string]string) error {
	s.pushes.add(Push{Token: token, Title: title, Body: body, Data: maps.Clone(data)})
	return nil
}

// ListPushes returns the sent notifications, oldest first.
func (s *PushSender) ListPushes() []Push {
	return s.pushes.list()
}
