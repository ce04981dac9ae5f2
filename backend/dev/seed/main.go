// Command seed adds a demo family with 60 days of history to the development database. It simulates those days
// through the API with a moving clock, so the history obeys every rule.
package main

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tidystar/backend/dev/devdb"
	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/job"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/realtime"
)

// discardQueue drops the jobs that the simulated days enqueue.
type discardQueue struct{}

func (discardQueue) Enqueue(context.Context, string, any) error { return nil }

func main() {
	if err := runSeed(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runSeed(ctx context.Context) error {
	db, err := devdb.Open(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = database.Close(db) }()

	isCreated, err := seedFamily(ctx, db, fake.NewPhotoStore(devdb.GetPhotoDirectory()), time.Now(), historyDayCount)
	if err != nil {
		return fmt.Errorf("seed the demo family: %w", err)
	}
	if isCreated {
		fmt.Printf("Created %s with %d days of history.\n", familyName, historyDayCount)
	} else {
		fmt.Println("The demo account already exists, so nothing has changed.")
	}
	fmt.Printf("E-mail:   %s\nPassword: %s\nPIN:      %s\n", email, password, pin)
	return nil
}

// seedFamily creates the family with dayCount days of history that end at now, unless its account exists.
func seedFamily(
	ctx context.Context, db *gorm.DB, photoStore photo.Store, now time.Time, dayCount int,
) (isCreated bool, err error) {
	var accountCount int64
	err = db.WithContext(ctx).Model(&model.Account{}).Where("email = ?", email).Count(&accountCount).Error
	if err != nil || accountCount > 0 {
		return false, err
	}

	// One transaction leaves no partial family after a failure, and hides the family from a running dev
	// server, whose job would close all of its days at once.
	return true, db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		clock, hub := clockwork.NewFakeClockAt(now), realtime.NewHub()
		defer hub.Close()
		logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError}))
		handler, err := app.New(app.Dependencies{
			// Thousands of savepoints would slow the transaction down, and any refusal ends the run anyway.
			DB:         tx.Session(&gorm.Session{DisableNestedTransaction: true}),
			Clock:      clock,
			Logger:     logger,
			PhotoStore: photoStore,
			MailSender: fake.NewMailSender(logger),
			PushSender: fake.NewPushSender(),
			Queue:      discardQueue{},
			Registry:   job.NewRegistry(),
			Hub:        hub,
			Publisher:  hub,
			JWTSecret:  []byte(rand.Text() + rand.Text()),
			BcryptCost: bcrypt.MinCost,
		})
		if err != nil {
			return err
		}
		return simulateHistory(ctx, handler, clock, dayCount)
	})
}
