package main

import (
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		beginShutdown()
		select {
		case <-time.After(100 * time.Millisecond):
			writer.WriteHeader(http.StatusNoContent)
		case <-request.Context().Done():
		}
	})
	logReader, logWriter := io.Pipe()
	result := make(chan error)
	go func() {
		result <- serveHTTP(ctx, slog.New(slog.NewJSONHandler(logWriter, nil)), "127.0.0.1", 0, handler)
	}()
	var listening struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&listening))

	response, err := http.Get("http://" + listening.Address)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-result)
}

func TestPortInUseIsAnError(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	port := uint16(listener.Addr().(*net.TCPAddr).Port)

	err = serveHTTP(t.Context(), slog.New(slog.DiscardHandler), "127.0.0.1", port, http.NotFoundHandler())

	assert.ErrorContains(t, err, listener.Addr().String())
}
