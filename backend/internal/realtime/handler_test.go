package realtime_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/realtime"
)

var tablet = realtime.Subscriber{FamilyID: "family", SessionID: "tablet"}

func TestRefusedTokenGetsSessionEnded(t *testing.T) {
	client := startServer(t, realtime.HandlerOptions{}).dialWithToken(t, "unknown")

	client.assertNextEvent(t, realtime.TypeSessionEnded)
	client.assertClosed(t, websocket.CloseNormalClosure)
}

func TestTransientAuthenticationErrorOnlyCloses(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})
	server.resultsByToken.Store("token", authenticationResult{err: errors.New("database is unreachable")})

	server.dialWithToken(t, "token").assertClosed(t, websocket.CloseTryAgainLater)
}

func TestPanicInAuthenticateClosesOnlyThatSocket(t *testing.T) {
	authenticate := func(context.Context, string) (realtime.Subscriber, error) { panic("simulated defect") }

	client := startServer(t, realtime.HandlerOptions{Authenticate: authenticate}).dialWithToken(t, "token")

	client.assertClosed(t, websocket.CloseInternalServerErr)
}

func TestSocketWithoutTokenTimesOut(t *testing.T) {
	client := startServer(t, realtime.HandlerOptions{TokenTimeout: shortInterval}).dial(t)

	client.assertClosed(t, websocket.ClosePolicyViolation)
}

func TestMalformedFirstMessageCloses(t *testing.T) {
	client := startServer(t, realtime.HandlerOptions{}).dial(t)

	require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("not JSON")))

	client.assertClosed(t, websocket.ClosePolicyViolation)
}

func TestOversizedMessageDisconnects(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})
	client := server.connect(t, tablet)

	require.NoError(t, client.WriteMessage(websocket.TextMessage, make([]byte, 4097)))

	server.waitForSocketCount(t, 0)
}

func TestRevocationWithoutAnEventEndsTheSession(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{ReauthenticateInterval: shortInterval})
	client := server.connect(t, tablet)

	server.resultsByToken.Delete(client.token)

	client.assertNextEvent(t, realtime.TypeSessionEnded)
	client.assertClosed(t, websocket.CloseNormalClosure)
}

func TestChangeOfFamilyClosesTheSocket(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{ReauthenticateInterval: shortInterval})
	client := server.connect(t, tablet)

	server.resultsByToken.Store(client.token, authenticationResult{subscriber: realtime.Subscriber{SessionID: "tablet"}})

	client.assertClosed(t, websocket.CloseTryAgainLater)
}

func TestSocketThatMissesPongsIsRemoved(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{PingInterval: shortInterval})

	server.connect(t, tablet) // A client that is not reading sends no pongs.

	server.waitForSocketCount(t, 0)
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{PingInterval: 500 * time.Millisecond})
	client := server.connect(t, tablet)
	sendPong, pingCount := client.PingHandler(), 0
	client.SetPingHandler(func(payload string) error {
		if pingCount++; pingCount == 3 {
			server.hub.Publish(realtime.Event{FamilyID: tablet.FamilyID, Type: "after_first_deadline"})
		}
		return sendPong(payload)
	})

	client.assertNextEvent(t, "after_first_deadline")
}

func TestDisconnectedSocketIsRemoved(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})
	client := server.connect(t, tablet)
	require.Equal(t, 1, server.hub.CountSockets())

	require.NoError(t, client.Close())

	server.waitForSocketCount(t, 0)
}

func TestSlowConsumerIsDroppedWithoutBlockingPublish(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})
	client := server.connect(t, tablet)

	for range 100_000 {
		server.hub.Publish(realtime.Event{FamilyID: tablet.FamilyID, Type: "instances"})
	}

	var err error
	for err == nil {
		_, _, err = client.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "error %v", err)
}

func TestCloseDisconnectsOpenSockets(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})
	client := server.connect(t, tablet)

	server.hub.Close()

	assert.Zero(t, server.hub.CountSockets())
	client.assertClosed(t, websocket.CloseGoingAway)
}

func TestClosedHubRefusesNewSockets(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})

	server.hub.Close()

	server.dial(t).assertClosed(t, websocket.CloseGoingAway)
}

func TestOriginCheck(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{AllowedOrigins: []string{"https://app.example.com"}})
	testCases := []struct {
		name, origin string
		expectedErr  error
	}{
		{"the server's own", "http" + strings.TrimPrefix(server.url, "ws"), nil},
		{"listed", "https://app.example.com", nil},
		{"not listed", "https://other.example.com", websocket.ErrBadHandshake},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := server.dialWithHeader(t, http.Header{"Origin": {testCase.origin}})

			assert.ErrorIs(t, err, testCase.expectedErr)
		})
	}
}
