package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout and writeTimeout allow for a photo on a slow mobile connection.
	readTimeout  = 2 * time.Minute
	writeTimeout = 3 * time.Minute
	idleTimeout  = 2 * time.Minute
	// drainTimeout equals the app's request timeout.
	drainTimeout   = 15 * time.Second
	maxHeaderBytes = 16 << 10
)

// serveHTTP serves handler until ctx is done, and then lets the requests in progress finish.
func serveHTTP(ctx context.Context, logger *slog.Logger, host string, port uint16, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, strconv.Itoa(int(port))))
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainContext); err != nil {
		logger.WarnContext(ctx, "closing connections with unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}
