package familytx

import (
	"context"
	"crypto/hmac"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

const recordLifetime = 8 * 24 * time.Hour

// writeOnce runs change and records its result under the request's key. A retry either fails in change or
// finds the key taken; it is then rolled back and answered from the record. Looking the key up only then
// saves every first attempt a round trip, and lets the access checks in change precede a replay.
func writeOnce[Result any](
	ctx context.Context, runner *Runner, scope scope, change func(*Tx) (Result, error),
) (Result, error) {
	idempotency := requestcontext.GetIdempotency(ctx)
	var result Result
	err := runner.runInScope(ctx, scope, func(tx *Tx) error {
		var err error
		if result, err = change(tx); err != nil || idempotency == nil {
			return err
		}
		return insertRecord(tx, scope, idempotency, result)
	})
	if err == nil {
		return result, nil
	}

	var recorded Result
	if idempotency == nil || !canBeCausedByRetry(err) {
		return recorded, err
	}
	record, findErr := runner.findRecord(ctx, scope, idempotency)
	if errors.Is(findErr, gorm.ErrRecordNotFound) {
		return recorded, err
	}
	if findErr != nil {
		return recorded, findErr
	}
	err = json.Unmarshal(record.Response, &recorded)
	return recorded, err
}

// canBeCausedByRetry reports whether err is a refusal that the first attempt's effects, or later changes,
// can explain. A refusal of access stands even if the request once succeeded.
func canBeCausedByRetry(err error) bool {
	status := apierror.ToProblem(err).Status
	return status == http.StatusBadRequest || status == http.StatusNotFound || status == http.StatusConflict
}

func insertRecord(tx *Tx, scope scope, idempotency *requestcontext.Idempotency, result any) error {
	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode the result for the idempotency record: %w", err)
	}
	record := model.IdempotencyRecord{
		ScopeID:     scope.id,
		Key:         idempotency.Key,
		RequestHMAC: idempotency.RequestHMAC,
		Response:    response,
		ChildID:     tx.childID,
		CreatedAt:   tx.Now,
	}
	if scope.isAccount {
		record.AccountID = &scope.id
	}
	if tx.Family != nil {
		record.FamilyID = &tx.Family.ID
	}

	isExpired := clause.Lte{Column: "idempotency_records.created_at", Value: tx.Now.Add(-recordLifetime)}
	inserted := tx.DB.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "scope_id"}, {Name: "key"}},
		DoUpdates: clause.AssignmentColumns(
			[]string{"request_hmac", "response", "family_id", "child_id", "created_at"},
		),
		Where: clause.Where{Exprs: []clause.Expression{isExpired}},
	}).Create(&record)
	if inserted.Error == nil && inserted.RowsAffected == 0 {
		return newConflictError()
	}
	return inserted.Error
}

// findRecord returns the unexpired record of the request's key, if it is one of the same request.
func (r *Runner) findRecord(
	ctx context.Context, scope scope, idempotency *requestcontext.Idempotency,
) (model.IdempotencyRecord, error) {
	var record model.IdempotencyRecord
	err := r.db.WithContext(ctx).Take(
		&record, "scope_id = ? AND key = ? AND created_at > ?",
		scope.id, idempotency.Key, r.clock.Now().Add(-recordLifetime),
	).Error
	switch {
	case err != nil:
		return record, err
	case !hmac.Equal(record.RequestHMAC, idempotency.RequestHMAC):
		return record, newConflictError()
	case record.ChildID != nil && !requestcontext.GetCaller(ctx).CanSeeChild(*record.ChildID):
		return record, apierror.NotFound("child")
	default:
		return record, nil
	}
}

func newConflictError() error {
	return apierror.New(openapi.ErrorCodeIdempotencyConflict, "Idempotency-Key was used for a different request")
}

// DeleteExpiredRecords removes the idempotency records that can no longer be replayed.
func (r *Runner) DeleteExpiredRecords(ctx context.Context) error {
	cutoff := r.clock.Now().Add(-recordLifetime)
	return r.db.WithContext(ctx).Delete(&model.IdempotencyRecord{}, "created_at <= ?", cutoff).Error
}
