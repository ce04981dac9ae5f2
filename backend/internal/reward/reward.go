package reward

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
)

// Service holds the rules of rewards, goals and purchases.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

// ListRewards returns a page of the active rewards that are offered to a child whom the caller may see, oldest first.
func (s *Service) ListRewards(ctx context.Context, params openapi.ListRewardsParams) (openapi.RewardList, error) {
	caller, db := requestcontext.GetCaller(ctx), s.DB.WithContext(ctx)
	chosenChildren := db.Table("jsonb_array_elements_text(rewards.child_ids) AS child_id").Select("1")
	if params.ChildID != nil {
		child, err := caller.FindChild(db, *params.ChildID)
		if err != nil {
			return openapi.RewardList{}, err
		}
		chosenChildren = chosenChildren.Where("child_id = ?", child.ID)
	}
	query := selectActiveRewards(db, caller.Family.ID).
		Where("child_ids IS NULL OR EXISTS (?)", caller.FilterVisibleChildren(chosenChildren, "child_id"))

	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	rewards, nextCursor, err := pagination.FindPage(query, pagination.OldestFirst("rewards"), page,
		func(reward *model.Reward) pagination.Key {
			return pagination.Key{Time: reward.CreatedAt, ID: reward.ID}
		})
	return openapi.RewardList{Items: dto.ConvertAll(rewards, toReward), NextCursor: nextCursor}, err
}

// CreateReward adds a reward to the shop.
func (s *Service) CreateReward(ctx context.Context, input openapi.RewardInput) (openapi.Reward, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Reward, error) {
		activeRewards := selectActiveRewards(tx.DB, tx.Family.ID)
		if err := familytx.RequireFreeSlot(activeRewards, "active rewards", model.MaxActiveRewardCount); err != nil {
			return openapi.Reward{}, err
		}

		reward := model.Reward{
			ID:        model.NewID(),
			FamilyID:  tx.Family.ID,
			Stock:     input.Stock,
			Active:    true,
			CreatedAt: tx.Now,
		}
		if err := applyInput(tx, &reward, input); err != nil {
			return openapi.Reward{}, err
		}
		tx.Publish(openapi.LiveEventTypeRewards)
		return toReward(&reward), tx.DB.Create(&reward).Error
	})
}

// UpdateReward edits a reward. Earlier purchases keep the title and the price that they had.
func (s *Service) UpdateReward(ctx context.Context, rewardID string, input openapi.RewardInput) (openapi.Reward, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Reward, error) {
		reward, err := findActiveReward(tx, rewardID)
		if err != nil {
			return openapi.Reward{}, err
		}
		if err := applyInput(tx, &reward, input); err != nil {
			return openapi.Reward{}, err
		}
		if err := clearUnofferedGoals(tx, &reward); err != nil {
			return openapi.Reward{}, err
		}
		tx.Publish(openapi.LiveEventTypeRewards)
		return toReward(&reward), tx.DB.Select("title", "icon", "cost", "stock", "handover", "child_ids").Updates(&reward).Error
	})
}

// DeleteReward deactivates a reward and clears the goals on it. Repeating it changes nothing.
func (s *Service) DeleteReward(ctx context.Context, rewardID string) error {
	return s.Runner.Run(ctx, requestcontext.GetCaller(ctx).Family.ID, func(tx *familytx.Tx) error {
		result := tx.DB.Model(&model.Reward{}).Where("id = ? AND family_id = ?", rewardID, tx.Family.ID).Update("active", false)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apierror.NotFound("reward")
		}
		tx.Publish(openapi.LiveEventTypeRewards)
		return tx.DB.Delete(&model.Goal{}, "reward_id = ?", rewardID).Error
	})
}

func selectActiveRewards(db *gorm.DB, familyID string) *gorm.DB {
	return db.Model(&model.Reward{}).Where("rewards.family_id = ? AND active", familyID)
}

func findActiveReward(tx *familytx.Tx, rewardID string) (model.Reward, error) {
	var reward model.Reward
	err := selectActiveRewards(tx.DB, tx.Family.ID).Take(&reward, "id = ?", rewardID).Error
	return reward, err
}

func applyInput(tx *familytx.Tx, reward *model.Reward, input openapi.RewardInput) error {
	reward.Title, reward.Cost, reward.Handover = input.Title, input.Cost, input.Handover
	reward.Icon = dto.GetOrDefault(input.Icon, reward.Icon)
	if !dto.GetOrDefault(input.KeepStock, false) {
		reward.Stock = input.Stock
	}
	switch {
	case input.ChildIds == nil:
		return nil
	case len(*input.ChildIds) == 0:
		reward.ChildIDs = nil
		return nil
	default:
		reward.ChildIDs = *input.ChildIds
		return roster.RequireChildren(tx, reward.ChildIDs, "childIds")
	}
}

func toReward(reward *model.Reward) openapi.Reward {
	converted := openapi.Reward{
		ID:       reward.ID,
		FamilyID: reward.FamilyID,
		Title:    reward.Title,
		Icon:     reward.Icon,
		Cost:     reward.Cost,
		Stock:    reward.Stock,
		Handover: reward.Handover,
		Active:   reward.Active,
	}
	if reward.ChildIDs != nil {
		converted.ChildIds = new([]string(reward.ChildIDs))
	}
	return converted
}
