package job

import (
	"fmt"
	"log/slog"
)

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error("asynq", "detail", fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }
