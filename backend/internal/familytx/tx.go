// Package familytx is the one way to write to a family. A write locks the family's row, reads the clock,
// closes elapsed days and runs the change, in that order, so writes of different devices never race and
// none straddles midnight. Hashing, image processing and network calls do not belong in a change.
package familytx

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/progress"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/realtime"
)

// Tx is an open write transaction.
type Tx struct {
	DB *gorm.DB
	// Family is the locked family. In WriteAccount it is nil until LockFamily is called.
	Family *model.Family
	// Now is the timestamp of everything that the transaction writes.
	Now time.Time

	runner  *Runner
	childID *string
	events  []realtime.Event
	effects []func(context.Context)
}

// LockFamily locks a family and closes its elapsed days. Only a change in WriteAccount needs to call it.
func (tx *Tx) LockFamily(familyID string) error {
	// NO KEY lets inserts that only reference the family proceed.
	family, err := database.TakeRow[model.Family](tx.DB.Raw("SELECT * FROM families WHERE id = ? FOR NO KEY UPDATE", familyID))
	if err != nil {
		return fmt.Errorf("lock family: %w", err)
	}
	tx.Family = &family
	tx.readClock()

	if !family.HasDayEnded(tx.Now) {
		return nil
	}
	return tx.closeElapsedDays(model.Families{tx.Family})
}

// RefreshProgress updates streaks and their medals. A change calls it last, with the dates of the instances
// that it has created, deleted or decided. Dates after today are ignored.
func (tx *Tx) RefreshProgress(dates ...calendar.Date) error {
	return tx.refreshFamilies(model.Families{tx.Family}, dates)
}

func (tx *Tx) refreshFamilies(families model.Families, dates []calendar.Date) error {
	changedChildren, err := progress.RefreshDays(tx.DB, families, tx.Now, dates...)
	for _, child := range changedChildren {
		tx.PublishEvent(realtime.Event{FamilyID: child.FamilyID, Type: string(openapi.LiveEventTypeStars)})
	}
	return err
}

// SetChild names the child whose data the result holds. The idempotency record is then deleted with that
// child, and replayed only to a caller who may see them.
func (tx *Tx) SetChild(childID string) {
	tx.childID = &childID
}

// Publish sends live events to all of the family's devices after the commit.
func (tx *Tx) Publish(eventTypes ...openapi.LiveEventType) {
	for _, eventType := range eventTypes {
		tx.PublishEvent(realtime.Event{FamilyID: tx.Family.ID, Type: string(eventType)})
	}
}

// PublishToParents sends a live event, after the commit, to the devices on which a parent is signed in.
func (tx *Tx) PublishToParents(eventType openapi.LiveEventType) {
	tx.PublishEvent(realtime.Event{FamilyID: tx.Family.ID, Type: string(eventType), ParentsOnly: true})
}

// NotifyParents sends notice to the parents after the commit, as a live event and as a push.
func (tx *Tx) NotifyParents(notice push.Notice) {
	tx.PublishToParents(notice.Type)
	tx.AfterCommit(func(ctx context.Context) { tx.runner.notifier.NotifyParents(ctx, tx.Family.ID, notice) })
}

// PublishEvent sends event after the commit, once.
func (tx *Tx) PublishEvent(event realtime.Event) {
	if !slices.Contains(tx.events, event) {
		tx.events = append(tx.events, event)
	}
}

// AfterCommit runs effect once the change is durable and the lock is released, before the response is
// sent. It does not run for a replayed request.
func (tx *Tx) AfterCommit(effect func(context.Context)) {
	tx.effects = append(tx.effects, effect)
}

// LockAccount locks an account. While a family is locked, it is safe only for an account that is no parent there.
func (tx *Tx) LockAccount(accountID string) error {
	err := tx.DB.Raw("SELECT id FROM accounts WHERE id = ? FOR NO KEY UPDATE", accountID).Take(&model.Account{}).Error
	if err != nil {
		return fmt.Errorf("lock account: %w", err)
	}
	tx.readClock()
	return nil
}

// readClock keeps milliseconds, so a timestamp survives both PostgreSQL and a JavaScript Date unchanged.
func (tx *Tx) readClock() {
	tx.Now = tx.runner.clock.Now().UTC().Truncate(time.Millisecond)
}
