// Package realtime notifies a family's devices, over WebSocket, of what to refetch. An event carries no
// data, so delivery is best effort.
package realtime

import (
	"context"
	"errors"
)

// The event types that this package interprets. Features define the others.
const (
	// TypeReady is the first message to an authenticated socket.
	TypeReady = "ready"
	// TypeSessionEnded closes each socket that receives it.
	TypeSessionEnded = "session_ended"
)

// Event is a notice to a family's sockets. Only its Type is sent to them.
type Event struct {
	FamilyID string `json:"familyId"`
	Type     string `json:"type"`
	// ParentsOnly limits the event to sockets that authenticated with a parent token.
	ParentsOnly bool `json:"parentsOnly,omitempty"`
	// SessionID, if set, limits the event to that session's sockets.
	SessionID string `json:"sessionId,omitempty"`
}

// Publisher sends events to sockets. Publish never blocks and never fails; call it after the commit.
type Publisher interface {
	Publish(event Event)
}

// Subscriber is the identity behind a socket. FamilyID is empty while the session has no family.
type Subscriber struct {
	FamilyID  string
	SessionID string
	IsParent  bool
}

// ErrTokenRefused means that a token's session does not exist or has ended.
var ErrTokenRefused = errors.New("token does not belong to an active session")

// AuthenticateFunc resolves a token. ErrTokenRefused makes the device sign out; after any other
// error, such as a database outage or an expired parent token, the device only reconnects.
type AuthenticateFunc func(ctx context.Context, token string) (Subscriber, error)

func (e Event) isAddressedTo(subscriber Subscriber) bool {
	if e.ParentsOnly && !subscriber.IsParent {
		return false
	}
	if e.SessionID != "" {
		return e.SessionID == subscriber.SessionID
	}
	// Sessions without a family share the empty FamilyID, but are not a group.
	return e.FamilyID != ""
}
