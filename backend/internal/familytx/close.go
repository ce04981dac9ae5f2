package familytx

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

// closeConcurrency leaves most of the connection pool to requests when a time zone reaches midnight.
const closeConcurrency = 2

// CloseElapsedDays closes the elapsed days of family, if it has any, and refreshes it.
func (r *Runner) CloseElapsedDays(ctx context.Context, family *model.Family) error {
	if !family.HasDayEnded(r.clock.Now()) {
		return nil
	}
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
	group.SetLimit(closeConcurrency)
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
