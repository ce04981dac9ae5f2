// Package push defines how notifications reach a device.
package push

import "context"

// Sender delivers a notification to the device that token identifies. The app receives data when
// the notification is opened.
type Sender interface {
	Send(ctx context.Context, token, title, body string, data map[string]string) error
}

// DiscardSender is the Sender of a deployment without a push provider. It drops every notification.
type DiscardSender struct{}

// Send implements Sender.
func (DiscardSender) Send(context.Context, string, string, string, map[string]string) error {
	return nil
}
