// Package ledger is the only code that changes a child's balance or XP.
package ledger

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// postStatement changes the balance and appends the transaction and the feed event in one round trip.
// It changes nothing if the balance would become negative.
const postStatement = `
	WITH child AS (
		UPDATE members
		SET star_balance = star_balance + @amount, xp = xp + @xp, approved_count = approved_count + @approved_count
		WHERE id = @child_id AND star_balance + @amount >= 0
		RETURNING *
	), star_transaction AS (
		INSERT INTO star_transactions
			(id, child_id, amount, balance_after, kind, ref_id, revision, title, icon, reason, parent_id, created_at)
		SELECT @id, id, @amount, star_balance, @kind, @ref_id, @revision, @title, @icon, @reason, @parent_id, @now
		FROM child
	), feed_event AS (
		INSERT INTO feed_events
			(id, family_id, child_id, type, amount, ref_id, title, icon, reason, parent_id, created_at)
		SELECT @id, family_id, id, @feed_type, @amount, @ref_id, @title, @icon, @reason, @parent_id, @now FROM child
		WHERE @has_feed_event
	)
	SELECT * FROM child`

// A refund has no event of its own: the purchase's event shows the state of the purchase. Nor has a reversal:
// the event of the approval is deleted.
var feedTypeByKind = map[model.TransactionKind]model.FeedEventType{
	model.TransactionTask:     model.FeedCompletion,
	model.TransactionBonus:    model.FeedAdjustment,
	model.TransactionPenalty:  model.FeedAdjustment,
	model.TransactionPurchase: model.FeedPurchase,
}

// Entry is a change of a child's balance.
type Entry struct {
	ChildID string
	Kind    model.TransactionKind
	// Amount is signed, and not zero.
	Amount int
	// RefID is the instance or the purchase, and Title and Icon are those of its task or reward.
	RefID  *string
	Title  string
	Icon   string
	Reason string
	// Revision is the instance's ReversalCount. The database accepts one entry for each RefID, Kind and Revision.
	Revision int
	// ParentID is the member who makes an adjustment, a refund or a reversal.
	ParentID *string
}

// GetGains returns what the entry adds to the child's XP and to the count of approved instances.
func (e Entry) GetGains() (xp, approvedCount int) {
	switch e.Kind {
	case model.TransactionTask:
		return e.Amount, 1
	case model.TransactionReversal:
		return e.Amount, -1
	case model.TransactionBonus:
		return e.Amount, 0
	default:
		return 0, 0
	}
}

// PostEntry applies entry and returns the updated child, or insufficient_balance. db must be a
// transaction that holds the lock of the child's family.
func PostEntry(db *gorm.DB, now time.Time, entry Entry) (model.Member, error) {
	xp, approvedCount := entry.GetGains()
	feedType, hasFeedEvent := feedTypeByKind[entry.Kind]

	child, err := database.TakeRow[model.Member](db.Raw(postStatement, map[string]any{
		"id":             model.NewID(),
		"child_id":       entry.ChildID,
		"kind":           entry.Kind,
		"amount":         entry.Amount,
		"xp":             xp,
		"approved_count": approvedCount,
		"ref_id":         entry.RefID,
		"revision":       entry.Revision,
		"title":          entry.Title,
		"icon":           entry.Icon,
		"reason":         entry.Reason,
		"parent_id":      entry.ParentID,
		"feed_type":      feedType,
		"has_feed_event": hasFeedEvent,
		"now":            now,
	}))
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Member{}, apierror.New(openapi.ErrorCodeInsufficientBalance, "starBalance is below %d", -entry.Amount)
	}
	if err != nil {
		return model.Member{}, fmt.Errorf("post a %s transaction: %w", entry.Kind, err)
	}
	return child, nil
}
