package realtime_test

import (
	"context"
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/realtime"
)

const (
	readTimeout   = 20 * time.Second
	shortInterval = 10 * time.Millisecond
)

// testServer serves one hub. Its tokens are the keys of resultsByToken.
type testServer struct {
	hub            *realtime.Hub
	url            string
	resultsByToken sync.Map
}

type authenticationResult struct {
	subscriber realtime.Subscriber
	err        error
}

type testClient struct {
	*websocket.Conn
	token string
}

func startServer(t *testing.T, options realtime.HandlerOptions) *testServer {
	server := &testServer{hub: realtime.NewHub()}
	if options.Authenticate == nil {
		options.Authenticate = server.authenticate
	}
	httpServer := httptest.NewServer(realtime.NewHandler(server.hub, options))
	t.Cleanup(httpServer.Close)
	t.Cleanup(server.hub.Close)
	server.url = "ws" + strings.TrimPrefix(httpServer.URL, "http")
	return server
}

func (s *testServer) authenticate(_ context.Context, token string) (realtime.Subscriber, error) {
	stored, _ := s.resultsByToken.Load(token)
	result, isKnown := stored.(authenticationResult)
	if !isKnown {
		return realtime.Subscriber{}, realtime.ErrTokenRefused
	}
	return result.subscriber, result.err
}

func (s *testServer) dialWithHeader(t *testing.T, header http.Header) (*testClient, error) {
	connection, _, err := websocket.DefaultDialer.Dial(s.url, header) //nolint:bodyclose // Dial buffers the body.
	if err != nil {
		return nil, err
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &testClient{Conn: connection}, connection.SetReadDeadline(time.Now().Add(readTimeout))
}

func (s *testServer) dial(t *testing.T) *testClient {
	t.Helper()
	client, err := s.dialWithHeader(t, nil)
	require.NoError(t, err)
	return client
}

func (s *testServer) dialWithToken(t *testing.T, token string) *testClient {
	t.Helper()
	client := s.dial(t)
	client.token = token
	require.NoError(t, client.WriteJSON(map[string]string{"token": token}))
	return client
}

// connect returns a client that has received "ready".
func (s *testServer) connect(t *testing.T, subscriber realtime.Subscriber) *testClient {
	t.Helper()
	token := rand.Text()
	s.resultsByToken.Store(token, authenticationResult{subscriber: subscriber})
	client := s.dialWithToken(t, token)
	client.assertNextEvent(t, realtime.TypeReady)
	return client
}

func (s *testServer) waitForSocketCount(t *testing.T, expected int) {
	t.Helper()
	require.Eventually(t, func() bool { return s.hub.CountSockets() == expected }, readTimeout, shortInterval)
}

// assertNextEvent compares the whole message, which must hold nothing but the type.
func (c *testClient) assertNextEvent(t *testing.T, expectedType string) {
	t.Helper()
	var actual map[string]any
	require.NoError(t, c.ReadJSON(&actual))
	assert.Equal(t, map[string]any{"type": expectedType}, actual)
}

func (c *testClient) assertClosed(t *testing.T, expectedCode int) {
	t.Helper()
	_, message, err := c.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, expectedCode), "message %q, error %v", message, err)
}
