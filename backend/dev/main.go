// Command dev runs the API for development. It needs only PostgreSQL: stand-ins replace S3, Redis, SMTP and
// the push provider, and the /dev routes let tests set the clock and read what was sent.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"tidystar/backend/dev/devdb"
	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/realtime"
)

const (
	dataDirectory     = ".data"
	secretPath        = dataDirectory + "/jwt-secret"
	hourlySignUpLimit = 100_000
	readHeaderTimeout = 10 * time.Second
)

type settings struct {
	// Host is empty for all interfaces, so that a phone on the same network can connect.
	Host string `env:"HOST"`
	Port string `env:"PORT" envDefault:"8080"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	secret, err := loadSecret()
	if err != nil {
		return fmt.Errorf("load the JWT secret from %s: %w", secretPath, err)
	}
	db, err := devdb.Open(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()

	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	registry, hub := job.NewRegistry(), realtime.NewHub()
	defer hub.Close()
	routes := &devRoutes{
		clock:      newSettableClock(),
		queue:      fake.NewQueue(registry, logger),
		mailSender: fake.NewMailSender(logger),
		pushSender: fake.NewPushSender(),
	}
	apiHandler, err := app.New(app.Dependencies{
		DB:                db,
		Clock:             routes.clock,
		Logger:            logger,
		PhotoStore:        fake.NewPhotoStore(devdb.GetPhotoDirectory()),
		MailSender:        routes.mailSender,
		PushSender:        routes.pushSender,
		Queue:             routes.queue,
		Registry:          registry,
		Hub:               hub,
		Publisher:         hub,
		JWTSecret:         secret,
		CORSOrigins:       []string{"*"},
		HourlySignUpLimit: hourlySignUpLimit,
	})
	if err != nil {
		return err
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("cannot listen; set PORT to a free port: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return serveUntilDone(ctx, listener, routes.wrapHandler(apiHandler), routes.queue)
}

func serveUntilDone(ctx context.Context, listener net.Listener, handler http.Handler, queue *fake.Queue) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout}
	group, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { _ = server.Close() })
	group.Go(func() error { return queue.Run(ctx) })
	group.Go(func() error { return server.Serve(listener) })
	if err := group.Wait(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// loadSecret returns a random secret that survives restarts. A constant would let anyone on the network
// sign tokens.
func loadSecret() ([]byte, error) {
	secret, err := os.ReadFile(secretPath)
	if !errors.Is(err, fs.ErrNotExist) {
		return secret, err
	}
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, err
	}
	secret = []byte(rand.Text() + rand.Text())
	return secret, os.WriteFile(secretPath, secret, 0o600)
}
