// Package ratelimit counts attempts in PostgreSQL, so that limits hold across replicas and restarts.
package ratelimit

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/token"
)

const acquireStatement = `
	INSERT INTO rate_limits AS stored (key_hmac, attempt_count, window_ends_at) VALUES (@key, 1, @window_ends_at)
	ON CONFLICT (key_hmac) DO UPDATE SET
		attempt_count = CASE WHEN stored.window_ends_at <= @now THEN 1 ELSE stored.attempt_count + 1 END,
		window_ends_at = CASE WHEN stored.window_ends_at <= @now OR stored.attempt_count = 0
			THEN excluded.window_ends_at ELSE stored.window_ends_at END
	WHERE stored.window_ends_at <= @now OR stored.attempt_count < @limit`

// Rule allows Limit attempts per subject in a Window that starts with the first attempt.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules. It stores subjects as HMACs, since they hold e-mail and IP addresses.
type Limiter struct {
	db     *gorm.DB
	clock  clockwork.Clock
	signer *token.Signer
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clockwork.Clock, signer *token.Signer) *Limiter {
	return &Limiter{db: db, clock: clock, signer: signer}
}

// Acquire counts one attempt of subject, or returns rate_limited. To limit failures only, call it before
// the attempt and Release after a success: counting afterwards would let concurrent attempts through.
func (l *Limiter) Acquire(ctx context.Context, rule Rule, subject string) error {
	db := l.db.WithContext(ctx)
	now := l.clock.Now()
	key := l.signer.ComputeHMAC(rule.Name, subject)

	result := db.Exec(acquireStatement, map[string]any{
		// A bare []byte after a parenthesis would be expanded into a list.
		"key":            sql.Null[[]byte]{V: key, Valid: true},
		"now":            now,
		"window_ends_at": now.Add(rule.Window),
		"limit":          rule.Limit,
	})
	if result.Error != nil {
		return fmt.Errorf("count an attempt of %s: %w", rule.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return nil
	}

	var windowEndsAt time.Time
	if err := db.Raw("SELECT window_ends_at FROM rate_limits WHERE key_hmac = ?", key).Scan(&windowEndsAt).Error; err != nil {
		return fmt.Errorf("read the window of %s: %w", rule.Name, err)
	}
	return apierror.Throttled(openapi.ErrorCodeRateLimited, max(windowEndsAt.Sub(now), time.Second))
}

// Release decrements the count that Acquire incremented.
func (l *Limiter) Release(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).Exec(
		"UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hmac = ? AND attempt_count > 0",
		l.signer.ComputeHMAC(rule.Name, subject),
	).Error
}

// DeleteExpiredWindows removes the counters whose window has ended.
func (l *Limiter) DeleteExpiredWindows(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE window_ends_at <= ?", l.clock.Now()).Error
}
