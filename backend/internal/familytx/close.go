package familytx

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

// When a time zone reaches midnight, these limits leave half of the default connection pool to the
// requests of families whose day is already closed.
const (
	jobCloseConcurrency     = 2
	requestCloseConcurrency = 8
)

const closeTimeout = 30 * time.Second

// CloseElapsedDays closes the elapsed days of family, if it has any, and refreshes it.
func (r *Runner) CloseElapsedDays(ctx context.Context, family *model.Family) error {
	if !family.HasDayEnded(r.clock.Now()) {
		return nil
	}
	if err := r.closeSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to close the day: %w", err)
	}
	defer r.closeSlots.Release(1)

	// A close that has begun outlives its request. Otherwise an overloaded server would keep discarding
	// the work that ends the overload.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), closeTimeout)
	defer cancel()
	return r.Run(ctx, family.ID, func(tx *Tx) error {
		*family = *tx.Family
		return nil
	})
}

// CloseDueFamilies closes the elapsed days of every family. A family that fails does not stop the others.
func (r *Runner) CloseDueFamilies(ctx context.Context) error {
	var familyIDs []string
	// The random order keeps replicas that run this at the same time from queuing on the same locks.
	err := r.db.WithContext(ctx).Model(&model.Family{}).
		Where("day_ends_at <= ?", r.clock.Now()).Order("random()").Pluck("id", &familyIDs).Error
	if err != nil {
		return fmt.Errorf("list due families: %w", err)
	}

	var group errgroup.Group
	group.SetLimit(jobCloseConcurrency)
	for _, familyID := range familyIDs {
		group.Go(func() error {
			err := r.Run(ctx, familyID, func(*Tx) error { return nil })
			if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
				return fmt.Errorf("close the days of family %s: %w", familyID, err)
			}
			return nil
		})
	}
	return group.Wait()
}
