package adjustment

import (
	"context"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/progress"
	"tidystar/backend/internal/requestcontext"
)

const transactionColumns = `star_transactions.*,
	(SELECT display_name FROM members WHERE id = star_transactions.parent_id) AS parent_name`

type transactionRow struct {
	model.StarTransaction
	ParentName string
}

// Service holds the rules of bonuses and penalties, and reads the star history.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

// CreateAdjustment grants a bonus, or applies a penalty of at most the child's balance.
func (s *Service) CreateAdjustment(ctx context.Context, input openapi.AdjustmentInput) (openapi.AdjustmentResult, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.AdjustmentResult, error) {
		child, err := caller.FindChild(tx.DB, input.ChildID)
		if err != nil {
			return openapi.AdjustmentResult{}, err
		}
		tx.SetChild(child.ID)

		entry := ledger.Entry{
			ChildID:  child.ID,
			Kind:     model.TransactionBonus,
			Amount:   input.Amount,
			Reason:   input.Reason,
			ParentID: &caller.Parent.MemberID,
		}
		appliedAmount := input.Amount
		if input.Kind == openapi.AdjustmentKindPenalty {
			appliedAmount = min(input.Amount, child.StarBalance)
			entry.Kind, entry.Amount = model.TransactionPenalty, -appliedAmount
		}
		if appliedAmount > 0 {
			child, err = progress.PostEntry(tx.DB, tx.Now, entry)
			tx.Publish(openapi.LiveEventTypeStars)
		}
		return openapi.AdjustmentResult{
			AppliedAmount: appliedAmount,
			Capped:        appliedAmount < input.Amount,
			StarBalance:   child.StarBalance,
		}, err
	})
}

// ListTransactions returns a page of a child's star history, newest first.
func (s *Service) ListTransactions(
	ctx context.Context, childID string, page pagination.Request,
) (openapi.StarTransactionList, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	if _, err := caller.FindChild(db, childID); err != nil {
		return openapi.StarTransactionList{}, err
	}
	query := db.Table("star_transactions").Select(transactionColumns).Where("child_id = ?", childID)
	rows, nextCursor, err := pagination.FindPage(query, pagination.NewestFirst("star_transactions"), page,
		func(row *transactionRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	location := caller.Family.Location()
	items := dto.ConvertAll(rows, func(row *transactionRow) openapi.StarTransaction { return toTransaction(row, location) })
	return openapi.StarTransactionList{Items: items, NextCursor: nextCursor}, err
}

func toTransaction(row *transactionRow, location *time.Location) openapi.StarTransaction {
	return openapi.StarTransaction{
		ID:           row.ID,
		ChildID:      row.ChildID,
		Amount:       row.Amount,
		BalanceAfter: row.BalanceAfter,
		Kind:         openapi.TransactionKind(row.Kind),
		RefID:        row.RefID,
		Title:        dto.OmitZero(row.Title),
		Icon:         dto.OmitZero(row.Icon),
		Reason:       dto.OmitZero(row.Reason),
		ParentName:   dto.OmitZero(row.ParentName),
		CreatedAt:    row.CreatedAt,
		Date:         calendar.DateOf(row.CreatedAt, location),
		Time:         calendar.FormatLocalTime(row.CreatedAt, location),
	}
}
