// Command server runs the Tidystar API and its background jobs on PostgreSQL, Redis, S3 and SMTP.
// docs/deployment.md describes its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"tidystar/backend/internal/config"
)

// defaultMemoryLimitBytes makes the garbage collector free one decoded photo before the next one
// doubles the heap. It is a soft limit, and GOMEMLIMIT overrides it.
const defaultMemoryLimitBytes = 256 << 20

// defaultGCPercent spends memory to save CPU: the live heap is about 10 MB, which Go's default of 100 would
// collect every 60 requests. The memory limit still applies, and GOGC overrides it.
const defaultGCPercent = 300

func main() {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		fmt.Fprintf(os.Stderr, "invalid settings (see docs/deployment.md):\n%v\n", err)
		os.Exit(2)
	}

	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default behavior lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)

	if err := runServer(ctx, settings, logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
	logger.Info("server stopped")
}

// redisLogger logs at debug level: during an outage go-redis reports every reconnection attempt,
// and the job worker already logs the outage itself.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, "redis", "detail", fmt.Sprintf(format, args...))
}
