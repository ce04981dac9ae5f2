package main

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"tidystar/backend/internal/app"
	"tidystar/backend/internal/config"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/metrics"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/realtime"
)

// runServer migrates the database and serves until ctx is done. Only PostgreSQL has to be reachable.
func runServer(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	pool, err := db.DB()
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	mailSender, err := newMailSender(settings)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	registry := job.NewRegistry()
	queue := job.NewAsynqQueue(registry, *redisOptions, logger)
	defer queue.Close()
	hub := realtime.NewHub()
	publisher := realtime.NewRedisPublisher(hub, *redisOptions, logger)
	serverMetrics := metrics.New(pool, hub.CountSockets)
	logger.WarnContext(ctx, "no push provider is implemented; push notifications are discarded")

	handler, err := app.New(app.Dependencies{
		DB:             db,
		Clock:          clockwork.NewRealClock(),
		Logger:         logger,
		PhotoStore:     newPhotoStore(settings),
		MailSender:     mailSender,
		PushSender:     push.DiscardSender{},
		Queue:          queue,
		Registry:       registry,
		Hub:            hub,
		Publisher:      publisher,
		JWTSecret:      []byte(settings.JWTSecret),
		TrustedProxies: settings.TrustedProxies,
		CORSOrigins:    settings.AllowedOrigins,
		Observe:        serverMetrics.RecordRequest,
	})
	if err != nil {
		return err
	}

	// The first part that fails stops the others.
	group, ctx := errgroup.WithContext(ctx)
	// Requests that finish during the shutdown still publish events, so the publisher stops after the API.
	publisherContext, stopPublisher := context.WithCancel(context.WithoutCancel(ctx))
	defer stopPublisher()
	group.Go(func() error {
		defer stopPublisher()
		defer hub.Close()
		return serveHTTP(ctx, logger.With("listener", "api"), settings.Host, settings.Port, handler)
	})
	group.Go(func() error { return publisher.Run(publisherContext) })
	group.Go(func() error { return queue.Run(ctx) })
	group.Go(func() error {
		metricsLogger := logger.With("listener", "metrics")
		return serveHTTP(ctx, metricsLogger, settings.MetricsHost, settings.MetricsPort, serverMetrics.NewHandler())
	})
	return group.Wait()
}

func newPhotoStore(settings config.Config) photo.Store {
	return photo.NewS3Store(photo.S3Options{
		Endpoint:        settings.S3Endpoint,
		Region:          settings.S3Region,
		Bucket:          settings.S3Bucket,
		AccessKeyID:     settings.S3AccessKeyID,
		SecretAccessKey: settings.S3SecretAccessKey,
	})
}

func newMailSender(settings config.Config) (*mail.SMTPSender, error) {
	return mail.NewSMTPSender(mail.SMTPOptions{
		Host:      settings.SMTPHost,
		Port:      int(settings.SMTPPort),
		Username:  settings.SMTPUsername,
		Password:  settings.SMTPPassword,
		TLSPolicy: settings.SMTPTLS,
		From:      settings.MailFrom,
	})
}
