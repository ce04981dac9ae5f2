package realtime

import (
	"context"
	"errors"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxMessageBytes     = 4096
	writeTimeout        = 5 * time.Second
	authenticateTimeout = 5 * time.Second
)

var (
	errSessionEnded      = errors.New("session ended")
	errSubscriberChanged = errors.New("token resolves to a different subscriber")
)

type tokenMessage struct {
	Token string `json:"token"`
}

type eventMessage struct {
	Type string `json:"type"`
}

// socket is one client's connection. Only the goroutine that runs serve writes messages to it.
type socket struct {
	hub        *Hub
	options    *HandlerOptions
	connection *websocket.Conn
	token      string
}

func (s *socket) serve(ctx context.Context) {
	// This goroutine outlives its request, so no HTTP middleware recovers a panic in Authenticate.
	defer func() {
		if recovered := recover(); recovered != nil {
			slog.ErrorContext(ctx, "socket panicked", "panic", recovered, "stack", string(debug.Stack()))
			s.close(websocket.CloseInternalServerErr)
		}
	}()

	if err := s.readToken(); err != nil {
		s.close(websocket.ClosePolicyViolation)
		return
	}

	err := s.streamEvents(ctx)
	switch {
	case errors.Is(err, errSessionEnded), errors.Is(err, ErrTokenRefused):
		_ = s.writeEvent(TypeSessionEnded) // A device that misses it gets a 401 on its next request.
		s.close(websocket.CloseNormalClosure)
	case ctx.Err() != nil:
		s.close(websocket.CloseGoingAway)
	default:
		s.close(websocket.CloseTryAgainLater)
	}
}

func (s *socket) readToken() error {
	s.connection.SetReadLimit(maxMessageBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(s.options.TokenTimeout)); err != nil {
		return err
	}
	var message tokenMessage
	if err := s.connection.ReadJSON(&message); err != nil {
		return err
	}
	s.token = message.Token
	return nil
}

// streamEvents authenticates the socket and forwards its events. It returns the reason to close it.
func (s *socket) streamEvents(ctx context.Context) error {
	subscriber, err := s.authenticate(ctx)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := s.hub.subscribe(subscriber, cancel)
	defer s.hub.unsubscribe(subscription)
	go func() {
		defer cancel()
		s.readUntilDisconnected()
	}()

	pingTicker := time.NewTicker(s.options.PingInterval)
	defer pingTicker.Stop()
	reauthenticateTicker := time.NewTicker(s.options.ReauthenticateInterval)
	defer reauthenticateTicker.Stop()

	err = s.writeEvent(TypeReady)
	for err == nil {
		select {
		case eventType := <-subscription.eventTypes:
			if eventType == TypeSessionEnded {
				return errSessionEnded
			}
			err = s.writeEvent(eventType)
		case <-pingTicker.C:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-reauthenticateTicker.C:
			err = s.reauthenticate(ctx, subscriber)
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (s *socket) authenticate(ctx context.Context) (Subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, authenticateTimeout)
	defer cancel()
	return s.options.Authenticate(ctx, s.token)
}

func (s *socket) reauthenticate(ctx context.Context, expected Subscriber) error {
	actual, err := s.authenticate(ctx)
	if err != nil {
		return err
	}
	if actual != expected {
		return errSubscriberChanged
	}
	return nil
}

// readUntilDisconnected discards the client's messages. Reading is what processes pong and close frames.
func (s *socket) readUntilDisconnected() {
	extendDeadline := func(string) error {
		return s.connection.SetReadDeadline(time.Now().Add(s.options.PingInterval * 5 / 2))
	}
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
}

func (s *socket) writeEvent(eventType string) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(eventMessage{Type: eventType})
}

// close ignores errors, since the peer may already have disconnected.
func (s *socket) close(closeCode int) {
	closeMessage := websocket.FormatCloseMessage(closeCode, "")
	_ = s.connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
	_ = s.connection.Close()
}
