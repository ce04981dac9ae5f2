package reward

import (
	"context"

	"gorm.io/gorm/clause"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// GetGoal returns a child's goal, whose rewardId is null if none is pinned.
func (s *Service) GetGoal(ctx context.Context, childID string) (openapi.Goal, error) {
	db := s.DB.WithContext(ctx)
	child, err := requestcontext.GetCaller(ctx).FindChild(db, childID)
	if err != nil {
		return openapi.Goal{}, err
	}
	var reward model.Reward
	result := db.Find(&reward, "id = (SELECT reward_id FROM goals WHERE child_id = ?)", child.ID)
	if result.Error != nil || result.RowsAffected == 0 {
		return openapi.Goal{}, result.Error
	}
	return toGoal(&child, &reward), nil
}

// SetGoal pins a reward, in place of the child's previous goal.
func (s *Service) SetGoal(ctx context.Context, childID, rewardID string) (openapi.Goal, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Goal, error) {
		child, err := requestcontext.GetCaller(ctx).FindChild(tx.DB, childID)
		if err != nil {
			return openapi.Goal{}, err
		}
		reward, err := findActiveReward(tx, rewardID)
		if err != nil {
			return openapi.Goal{}, err
		}
		if !reward.IsOfferedTo(child.ID) {
			return openapi.Goal{}, apierror.NotFound("reward")
		}
		goal := model.Goal{ChildID: child.ID, RewardID: reward.ID, SetAt: tx.Now}
		tx.SetChild(child.ID)
		tx.Publish(openapi.LiveEventTypeRewards)
		return toGoal(&child, &reward), tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&goal).Error
	})
}

// ClearGoal unpins a child's goal, if there is one.
func (s *Service) ClearGoal(ctx context.Context, childID string) error {
	caller := requestcontext.GetCaller(ctx)
	return s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) error {
		child, err := caller.FindChild(tx.DB, childID)
		if err != nil {
			return err
		}
		tx.Publish(openapi.LiveEventTypeRewards)
		return tx.DB.Delete(&model.Goal{ChildID: child.ID}).Error
	})
}

// clearUnofferedGoals unpins reward for the children to whom it is not offered.
func clearUnofferedGoals(tx *familytx.Tx, reward *model.Reward) error {
	if reward.ChildIDs == nil {
		return nil
	}
	return tx.DB.Delete(&model.Goal{}, "reward_id = ? AND NOT jsonb_exists(?, child_id)", reward.ID, reward.ChildIDs).Error
}

func toGoal(child *model.Member, reward *model.Reward) openapi.Goal {
	return openapi.Goal{RewardID: &reward.ID, ProgressPercent: min(100, 100*child.StarBalance/reward.Cost)}
}
