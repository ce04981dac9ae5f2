// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	netmail "net/mail"
)

// Message is a plain-text e-mail to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers e-mail. Send can take seconds, so call it from a job and not from a request.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// IsValidAddress reports whether address is a bare address that a Sender accepts as a recipient.
func IsValidAddress(address string) bool {
	parsed, err := netmail.ParseAddress(address)
	return err == nil && parsed.Address == address
}
