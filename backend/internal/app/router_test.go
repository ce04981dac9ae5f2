package app_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/openapi"
)

func TestProbesAnswerGetAndHead(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	for _, path := range []string{"/healthz", "/readyz"} {
		assert.Equal(t, http.StatusNoContent, client.Get(path).Status)
		assert.Equal(t, http.StatusNoContent, client.Send(http.MethodHead, path, nil).Status)
	}
}

func TestDevRoutesDoNotExist(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewClient("").Get("/dev/mails")

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRequestLogHoldsTheRouteAndNoPersonalData(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	})
	family := server.CreateFamily()

	family.Child().WithAddress("192.0.2.77").Get("/families/" + family.ID + "/today?name=Mia")

	assert.Contains(t, log.String(), "route=/families/:id/today status=200")
	for _, personal := range []string{family.Email, family.ID, family.Child().Token, apitest.Password, "Mia", "192.0.2.77"} {
		assert.NotContains(t, log.String(), personal)
	}
}

func TestCORSAdmitsOnlyTheListedOrigins(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.CORSOrigins = []string{"https://preview.example"}
	}).NewClient("")

	listed := client.WithHeader("Origin", "https://preview.example").Send(http.MethodOptions, "/tasks", nil)
	other := client.WithHeader("Origin", "https://other.example").Send(http.MethodOptions, "/tasks", nil)

	assert.Equal(t, "https://preview.example", listed.Header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, listed.Header.Get("Access-Control-Allow-Headers"), "Idempotency-Key")
	assert.Empty(t, other.Header.Get("Access-Control-Allow-Origin"))
}

func TestWriteReachesTheFamilysWebSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	listener := httptest.NewServer(server.Handler)
	defer listener.Close()
	socket, handshake, err := websocket.DefaultDialer.Dial(strings.Replace(listener.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	defer handshake.Body.Close()
	defer socket.Close()
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, socket.WriteJSON(apitest.Object{"token": family.Child().Token}))
	var ready, actual openapi.LiveEvent
	require.NoError(t, socket.ReadJSON(&ready))

	family.CreateTask(nil)

	require.NoError(t, socket.ReadJSON(&actual))
	assert.Equal(t, openapi.LiveEventTypeTasks, actual.Type)
}
