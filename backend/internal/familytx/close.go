package familytx

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/progress"
	"tidystar/backend/internal/realtime"
	"tidystar/backend/internal/schedule"
)

const (
	// maxCloseBatchSize bounds how long a batch holds the lock of each of its families.
	maxCloseBatchSize = 25
	// jobCloseConcurrency reserves one slot for requests.
	jobCloseConcurrency = closeSlotCount - 1
)

// lockFamiliesQuery waits for no lock, so batches cannot deadlock, and replicas share the work.
const lockFamiliesQuery = `SELECT * FROM families WHERE id = ANY(@ids) FOR NO KEY UPDATE SKIP LOCKED`

// CloseElapsedDays closes the elapsed days of family, if it has any, and refreshes it.
func (r *Runner) CloseElapsedDays(ctx context.Context, family *model.Family) error {
	if !family.HasDayEnded(r.clock.Now()) {
		return nil
	}
	closed, err := r.closeQueue.closeInBatch(ctx, family.ID)
	if err != nil {
		return fmt.Errorf("wait to close the day: %w", err)
	}
	if closed != nil {
		*family = *closed
		return nil
	}
	// The batch has skipped the family or has failed, possibly because of another family.
	return r.Run(ctx, family.ID, func(tx *Tx) error {
		*family = *tx.Family
		return nil
	})
}

// CloseDueFamilies closes the elapsed days of every family. A family that fails does not stop the others.
func (r *Runner) CloseDueFamilies(ctx context.Context) error {
	var familyIDs []string
	// Families with adjacent IDs share index pages.
	err := r.db.WithContext(ctx).Model(&model.Family{}).
		Where("day_ends_at <= ?", r.clock.Now()).Order("timezone, id").Pluck("id", &familyIDs).Error
	if err != nil {
		return fmt.Errorf("list due families: %w", err)
	}

	var group errgroup.Group
	group.SetLimit(jobCloseConcurrency)
	for batchIDs := range slices.Chunk(familyIDs, maxCloseBatchSize) {
		group.Go(func() error {
			releaseSlot := r.closeQueue.acquireSlot()
			defer releaseSlot()
			if _, err := r.closeBatch(ctx, batchIDs); err != nil {
				return errors.Join(err, r.closeSeparately(ctx, batchIDs))
			}
			return nil
		})
	}
	return group.Wait()
}

func (r *Runner) closeSeparately(ctx context.Context, familyIDs []string) error {
	var errs []error
	for _, familyID := range familyIDs {
		err := r.Run(ctx, familyID, func(*Tx) error { return nil })
		if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
			errs = append(errs, fmt.Errorf("close the days of family %s: %w", familyID, err))
		}
	}
	return errors.Join(errs...)
}

// closeBatch closes the elapsed days of several families in one transaction, and returns the families. It skips
// those that another transaction has locked.
func (r *Runner) closeBatch(ctx context.Context, familyIDs []string) (model.Families, error) {
	type familyDay struct {
		timezone string
		openDate calendar.Date
	}
	var families model.Families
	err := r.runTransaction(ctx, func(tx *Tx) error {
		parameters := map[string]any{"ids": database.ToArray("text", familyIDs)}
		if err := tx.DB.Raw(lockFamiliesQuery, parameters).Find(&families).Error; err != nil {
			return fmt.Errorf("lock families: %w", err)
		}
		tx.readClock()

		familiesByDay := map[familyDay]model.Families{}
		for _, family := range families {
			if family.HasDayEnded(tx.Now) {
				day := familyDay{family.Timezone, family.OpenDate}
				familiesByDay[day] = append(familiesByDay[day], family)
			}
		}
		for _, dayFamilies := range familiesByDay {
			if err := tx.closeElapsedDays(dayFamilies); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return families, nil
}

// closeElapsedDays takes locked families of one time zone and one open date, which has ended.
func (tx *Tx) closeElapsedDays(families model.Families) error {
	for _, family := range families {
		tx.PublishEvent(realtime.Event{FamilyID: family.ID, Type: string(openapi.LiveEventTypeInstances)})
	}
	previousOpenDate := families[0].OpenDate
	if err := schedule.CloseElapsedDays(tx.DB, families, tx.Now); err != nil {
		return err
	}
	dates, err := progress.ListClosedDates(tx.DB, families, previousOpenDate)
	if err != nil {
		return err
	}
	return tx.refreshFamilies(families, dates)
}
