package middleware

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"tidystar/backend/internal/apierror"
)

// LogRequests logs one line per request. It holds the route's pattern, and never the URL, a header, the
// body or the client's address.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			problem := apierror.ToProblem(lastError.Err)
			attributes = append(attributes, slog.String("code", string(problem.Code)))
			if problem.Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// RecoverPanics answers a panic with internal_error. The nil writer turns off Gin's dump of the request.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		apierror.Abort(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
