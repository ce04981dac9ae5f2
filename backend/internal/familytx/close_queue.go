package familytx

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"tidystar/backend/internal/model"
)

const (
	// closeSlotCount is how many batches run at once, the job's included.
	closeSlotCount = 3
	closeTimeout   = 30 * time.Second
)

// closeQueue batches the closes that requests ask for. A batch starts as soon as a slot is free, and collects
// families until then. So a single request waits for no other, and at midnight the batches grow with the load.
type closeQueue struct {
	closeBatch func(ctx context.Context, familyIDs []string) (model.Families, error)
	logger     *slog.Logger
	slots      chan struct{}

	mutex sync.Mutex
	// openBatch still accepts families. It is nil while no batch waits for a slot.
	openBatch *queuedBatch
}

type queuedBatch struct {
	familyIDs []string
	// closedFamilies is set before done is closed.
	closedFamilies model.Families
	done           chan struct{}
}

func (q *closeQueue) acquireSlot() (release func()) {
	q.slots <- struct{}{}
	return func() { <-q.slots }
}

// closeInBatch returns the family after its batch has run, or nil if the batch has skipped it or has failed.
func (q *closeQueue) closeInBatch(ctx context.Context, familyID string) (*model.Family, error) {
	batch := q.joinBatch(ctx, familyID)
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case <-batch.done:
	}
	index := slices.IndexFunc(batch.closedFamilies, func(family *model.Family) bool { return family.ID == familyID })
	if index == -1 {
		return nil, nil
	}
	return batch.closedFamilies[index], nil
}

func (q *closeQueue) joinBatch(ctx context.Context, familyID string) *queuedBatch {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.openBatch == nil || len(q.openBatch.familyIDs) == maxCloseBatchSize {
		q.openBatch = &queuedBatch{done: make(chan struct{})}
		// The batch outlives the request that has opened it, because other requests join it.
		go q.runBatch(context.WithoutCancel(ctx), q.openBatch)
	}
	q.openBatch.familyIDs = append(q.openBatch.familyIDs, familyID)
	return q.openBatch
}

func (q *closeQueue) runBatch(ctx context.Context, batch *queuedBatch) {
	defer close(batch.done)
	releaseSlot := q.acquireSlot()
	defer releaseSlot()

	q.mutex.Lock()
	if q.openBatch == batch {
		q.openBatch = nil
	}
	q.mutex.Unlock()

	ctx, cancel := context.WithTimeout(ctx, closeTimeout)
	defer cancel()
	var err error
	if batch.closedFamilies, err = q.closeBatch(ctx, batch.familyIDs); err != nil {
		q.logger.WarnContext(ctx, "close a batch of families", "family_count", len(batch.familyIDs), "error", err)
	}
}
