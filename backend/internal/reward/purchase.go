package reward

import (
	"context"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/requestcontext"
)

const purchaseColumns = `purchases.*,
	(SELECT display_name FROM members WHERE id = purchases.refunded_by) AS refunded_by_name`

const refundStatement = `
	WITH stock AS (UPDATE rewards SET stock = stock + 1 WHERE id = @RewardID AND stock IS NOT NULL)
	UPDATE purchases SET state = @State, refunded_by = @RefundedBy WHERE id = @ID`

type purchaseRow struct {
	model.Purchase
	RefundedByName string
}

// ListPurchases returns a page of the purchases that the caller may see, newest first.
func (s *Service) ListPurchases(ctx context.Context, params openapi.ListPurchasesParams) (openapi.PurchaseList, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	if params.ChildID != nil {
		if _, err := caller.FindChild(db, *params.ChildID); err != nil {
			return openapi.PurchaseList{}, err
		}
	}
	rows, nextCursor, err := findPurchasePage(db, caller, params)
	location := caller.Family.Location()
	items := dto.ConvertAll(rows, func(row *purchaseRow) openapi.Purchase { return toPurchase(row, location) })
	return openapi.PurchaseList{Items: items, NextCursor: nextCursor}, err
}

func findPurchasePage(db *gorm.DB, caller *access.Caller, params openapi.ListPurchasesParams) ([]purchaseRow, *string, error) {
	query := db.Table("purchases").Select(purchaseColumns)
	if params.State != nil {
		query = database.WhereEnum(query, "state", *params.State)
	}
	order, page := pagination.NewestFirst("purchases"), pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	getKey := func(row *purchaseRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} }
	switch {
	case params.ChildID != nil:
		return pagination.FindPage(query.Where("child_id = ?", *params.ChildID), order, page, getKey)
	case caller.IsLimited():
		return pagination.FindMergedPage(query, "purchases", caller.SelectVisibleChildren(db), order, page, getKey)
	default:
		return pagination.FindPage(query.Where("family_id = ?", caller.Family.ID), order, page, getKey)
	}
}

// DeliverPurchase records that a parent has handed a purchase over.
func (s *Service) DeliverPurchase(ctx context.Context, purchaseID string) (openapi.Purchase, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Purchase, error) {
		purchase, err := findPurchase(tx, purchaseID)
		if err != nil {
			return openapi.Purchase{}, err
		}
		if purchase.State != model.PurchaseBought {
			return openapi.Purchase{}, apierror.InvalidState("a purchase in state %s cannot be delivered", purchase.State)
		}
		purchase.State = model.PurchaseDelivered
		return reportChange(tx, &purchaseRow{Purchase: purchase}), tx.DB.Select("state").Updates(&purchase).Error
	})
}

// RefundPurchase returns the price paid and one unit of stock, once.
func (s *Service) RefundPurchase(ctx context.Context, purchaseID string) (openapi.Purchase, error) {
	parent := requestcontext.GetCaller(ctx).Parent
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Purchase, error) {
		purchase, err := findPurchase(tx, purchaseID)
		if err != nil {
			return openapi.Purchase{}, err
		}
		if purchase.State == model.PurchaseRefunded {
			return openapi.Purchase{}, apierror.InvalidState("the purchase is already refunded")
		}
		purchase.State, purchase.RefundedBy = model.PurchaseRefunded, &parent.MemberID

		entry := buildEntry(&purchase, model.TransactionRefund, purchase.Cost)
		entry.ParentID = &parent.MemberID
		if _, err := ledger.PostEntry(tx.DB, tx.Now, entry); err != nil {
			return openapi.Purchase{}, err
		}
		row := purchaseRow{Purchase: purchase, RefundedByName: parent.DisplayName}
		return reportChange(tx, &row), tx.DB.Exec(refundStatement, purchase).Error
	})
}

func findPurchase(tx *familytx.Tx, purchaseID string) (model.Purchase, error) {
	var purchase model.Purchase
	err := tx.DB.Take(&purchase, "id = ? AND family_id = ?", purchaseID, tx.Family.ID).Error
	return purchase, err
}

func buildEntry(purchase *model.Purchase, kind model.TransactionKind, amount int) ledger.Entry {
	return ledger.Entry{
		ChildID: purchase.ChildID,
		Kind:    kind,
		Amount:  amount,
		RefID:   &purchase.ID,
		Title:   purchase.Title,
		Icon:    purchase.Icon,
	}
}

// reportChange publishes the live events of a changed purchase, and returns it as the result of the write.
// The feed shows the state of a purchase, so even a delivery publishes the stars event.
func reportChange(tx *familytx.Tx, row *purchaseRow) openapi.Purchase {
	tx.SetChild(row.ChildID)
	tx.Publish(openapi.LiveEventTypeStars, openapi.LiveEventTypeRewards)
	return toPurchase(row, tx.Family.Location())
}

func toPurchase(row *purchaseRow, location *time.Location) openapi.Purchase {
	return openapi.Purchase{
		ID:             row.ID,
		RewardID:       row.RewardID,
		ChildID:        row.ChildID,
		Title:          row.Title,
		Icon:           row.Icon,
		Cost:           row.Cost,
		State:          openapi.PurchaseState(row.State),
		RefundedByName: dto.OmitZero(row.RefundedByName),
		CreatedAt:      row.CreatedAt,
		Date:           calendar.DateOf(row.CreatedAt, location),
		Time:           calendar.FormatLocalTime(row.CreatedAt, location),
	}
}
