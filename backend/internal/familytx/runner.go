package familytx

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/push"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/requestcontext"
)

// Runner runs write transactions.
type Runner struct {
	db         *gorm.DB
	clock      clockwork.Clock
	publisher  realtime.Publisher
	notifier   *push.Notifier
	closeQueue *closeQueue
}

// NewRunner returns a Runner.
func NewRunner(
	db *gorm.DB, clock clockwork.Clock, logger *slog.Logger, publisher realtime.Publisher, notifier *push.Notifier,
) *Runner {
	runner := &Runner{db: db, clock: clock, publisher: publisher, notifier: notifier}
	runner.closeQueue = &closeQueue{closeBatch: runner.closeBatch, logger: logger, slots: make(chan struct{}, closeSlotCount)}
	return runner
}

// Write runs change on the caller's family. If the request has an Idempotency-Key, the result is recorded
// as JSON with the change, and a retry returns it. So the result must never hold a token.
func Write[Result any](ctx context.Context, runner *Runner, change func(*Tx) (Result, error)) (Result, error) {
	return WriteFamily(ctx, runner, requestcontext.GetCaller(ctx).Family.ID, change)
}

// WriteFamily is Write for a family that need not be the caller's.
func WriteFamily[Result any](
	ctx context.Context, runner *Runner, familyID string, change func(*Tx) (Result, error),
) (Result, error) {
	return writeOnce(ctx, runner, scope{id: familyID}, change)
}

// WriteAccount is Write for a change that decides which family an account belongs to. It locks the account,
// which owns the Idempotency-Key. To avoid deadlocks, an account is always locked before a family.
func WriteAccount[Result any](
	ctx context.Context, runner *Runner, accountID string, change func(*Tx) (Result, error),
) (Result, error) {
	return writeOnce(ctx, runner, scope{id: accountID, isAccount: true}, change)
}

// Run runs a change that has no result on the family familyID. It ignores an Idempotency-Key.
func (r *Runner) Run(ctx context.Context, familyID string, change func(*Tx) error) error {
	return r.runInScope(ctx, scope{id: familyID}, change)
}

// RunOnAccount is Run for a change that starts from an account, as in WriteAccount.
func (r *Runner) RunOnAccount(ctx context.Context, accountID string, change func(*Tx) error) error {
	return r.runInScope(ctx, scope{id: accountID, isAccount: true}, change)
}

// scope is the row that a transaction locks first.
type scope struct {
	id        string
	isAccount bool
}

func (r *Runner) runInScope(ctx context.Context, scope scope, change func(*Tx) error) error {
	return r.runTransaction(ctx, func(tx *Tx) error {
		lock := tx.LockFamily
		if scope.isAccount {
			lock = tx.LockAccount
		}
		if err := lock(scope.id); err != nil {
			return err
		}
		return change(tx)
	})
}

// runTransaction commits change, and then publishes its events and runs its effects.
func (r *Runner) runTransaction(ctx context.Context, change func(*Tx) error) (err error) {
	// Days are closed outside any request, where a panic caused by one family would end the process.
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	tx := &Tx{runner: r}
	err = r.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		return change(tx)
	})
	if err != nil {
		return err
	}

	for _, event := range tx.events {
		r.publisher.Publish(event)
	}
	for _, effect := range tx.effects {
		// The change is committed, so its effects must not end with a client that has disconnected.
		effect(context.WithoutCancel(ctx))
	}
	return nil
}
