package reward

import (
	"context"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
)

// buyStatement takes one unit of stock, clears the buyer's goal and records the purchase in one round trip.
const buyStatement = `
	WITH stock AS (
		UPDATE rewards SET stock = stock - 1 WHERE id = @RewardID AND stock IS NOT NULL
	), goal AS (
		DELETE FROM goals WHERE child_id = @ChildID AND reward_id = @RewardID
	)
	INSERT INTO purchases (id, family_id, reward_id, child_id, title, icon, cost, state, created_at)
	VALUES (@ID, @FamilyID, @RewardID, @ChildID, @Title, @Icon, @Cost, @State, @CreatedAt)`

// offer is a reward as it is sold to one child.
type offer struct {
	model.Reward
	PurchasePinRequired bool
}

// CreatePurchase buys a reward with a child's stars.
func (s *Service) CreatePurchase(ctx context.Context, input openapi.PurchaseInput) (openapi.Purchase, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Purchase, error) {
		offer, err := findOffer(tx, caller, input)
		if err != nil {
			return openapi.Purchase{}, err
		}
		if err := checkOffer(caller, &offer, input); err != nil {
			return openapi.Purchase{}, err
		}

		purchase := model.Purchase{
			ID:        model.NewID(),
			FamilyID:  tx.Family.ID,
			RewardID:  offer.ID,
			ChildID:   input.ChildID,
			Title:     offer.Title,
			Icon:      offer.Icon,
			Cost:      offer.Cost,
			State:     model.PurchaseDelivered,
			CreatedAt: tx.Now,
		}
		if offer.Handover {
			purchase.State = model.PurchaseBought
			tx.NotifyParents(push.Notice{
				Type: openapi.LiveEventTypePurchaseToDeliver,
				Body: purchase.Title,
				Data: map[string]string{"purchaseId": purchase.ID},
			})
		}
		entry := buildEntry(&purchase, model.TransactionPurchase, -purchase.Cost)
		if _, err := ledger.PostEntry(tx.DB, tx.Now, entry); err != nil {
			return openapi.Purchase{}, err
		}
		return reportChange(tx, &purchaseRow{Purchase: purchase}), tx.DB.Exec(buyStatement, purchase).Error
	})
}

func findOffer(tx *familytx.Tx, caller *access.Caller, input openapi.PurchaseInput) (offer, error) {
	rewards := selectActiveRewards(tx.DB.Table("rewards"), tx.Family.ID)
	query := database.SelectColumns(rewards, "rewards.*, members.purchase_pin_required").
		Joins("JOIN members ON members.family_id = rewards.family_id AND members.role = 'child'").
		Where("rewards.id = ? AND members.id = ?", input.RewardID, input.ChildID)
	return database.TakeRow[offer](caller.FilterVisibleChildren(query, "members.id"))
}

func checkOffer(caller *access.Caller, offer *offer, input openapi.PurchaseInput) error {
	switch {
	case !offer.IsOfferedTo(input.ChildID):
		return apierror.NotFound("reward")
	case offer.PurchasePinRequired && !caller.IsParent():
		return apierror.New(openapi.ErrorCodeParentRequired, "a child with purchasePinRequired buys with a parent token")
	case offer.Stock != nil && *offer.Stock == 0:
		return apierror.New(openapi.ErrorCodeOutOfStock, "stock is 0")
	case offer.Cost != input.ExpectedCost:
		return apierror.New(openapi.ErrorCodePriceChanged, "cost is %d, but expectedCost is %d", offer.Cost, input.ExpectedCost)
	default:
		return nil
	}
}
