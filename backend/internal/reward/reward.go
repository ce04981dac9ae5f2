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
)

// Service holds the rules of rewards, goals and purchases.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

// ListRewards returns a page of the family's active rewards, oldest first.
func (s *Service) ListRewards(ctx context.Context, page pagination.Request) (openapi.RewardList, error) {
	query := selectActiveRewards(s.DB.WithContext(ctx), requestcontext.GetCaller(ctx).Family.ID)
	rewards, nextCursor, err := pagination.FindPage(query, pagination.OldestFirst("rewards"), page,
		func(reward *model.Reward) pagination.Key {
			return pagination.Key{Time: reward.CreatedAt, ID: reward.ID}
		})
	return openapi.RewardList{Items: dto.ConvertAll(rewards, toReward), NextCursor: nextCursor}, err
}

// CreateReward adds a reward to the shop.
func (s *Service) CreateReward(ctx context.Context, input openapi.RewardInput) (openapi.Reward, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Reward, error) {
		var rewardCount int64
		if err := selectActiveRewards(tx.DB, tx.Family.ID).Count(&rewardCount).Error; err != nil {
			return openapi.Reward{}, err
		}
		if rewardCount >= model.MaxActiveRewardCount {
			return openapi.Reward{}, apierror.LimitReached("active rewards", model.MaxActiveRewardCount)
		}

		reward := model.Reward{
			ID:        model.NewID(),
			FamilyID:  tx.Family.ID,
			Stock:     input.Stock,
			Active:    true,
			CreatedAt: tx.Now,
		}
		applyInput(&reward, input)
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
		applyInput(&reward, input)
		tx.Publish(openapi.LiveEventTypeRewards)
		return toReward(&reward), tx.DB.Select("title", "icon", "cost", "stock", "handover").Updates(&reward).Error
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

func applyInput(reward *model.Reward, input openapi.RewardInput) {
	reward.Title, reward.Cost, reward.Handover = input.Title, input.Cost, input.Handover
	reward.Icon = dto.GetOrDefault(input.Icon, reward.Icon)
	if !dto.GetOrDefault(input.KeepStock, false) {
		reward.Stock = input.Stock
	}
}

func toReward(reward *model.Reward) openapi.Reward {
	return openapi.Reward{
		ID:       reward.ID,
		FamilyID: reward.FamilyID,
		Title:    reward.Title,
		Icon:     reward.Icon,
		Cost:     reward.Cost,
		Stock:    reward.Stock,
		Handover: reward.Handover,
		Active:   reward.Active,
	}
}
