package achievement

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/progress"
	"tidystar/backend/internal/requestcontext"
)

const markSeenStatement = `
	WITH medals AS (UPDATE earned_achievements SET is_seen = true WHERE child_id = @child_id AND achievement_id IN @ids)
	UPDATE members SET celebrated_level = @level WHERE id = @child_id AND celebrated_level < @level`

// Service reads medals and records their celebrations.
type Service struct {
	DB     *gorm.DB
	Runner *familytx.Runner
}

// ListAchievements returns every medal with a child's progress toward it.
func (s *Service) ListAchievements(ctx context.Context, childID string) (openapi.AchievementList, error) {
	db := s.DB.WithContext(ctx)
	child, err := requestcontext.GetCaller(ctx).FindChild(db, childID)
	if err != nil {
		return openapi.AchievementList{}, err
	}
	var earned []model.EarnedAchievement
	if err := db.Find(&earned, "child_id = ?", child.ID).Error; err != nil {
		return openapi.AchievementList{}, err
	}
	items := dto.ConvertAll(progress.Medals, func(medal *progress.Medal) openapi.Achievement {
		return toAchievement(medal, &child, earned)
	})
	return openapi.AchievementList{Items: items}, nil
}

// MarkCelebrationsSeen records what a child has been shown. A medal or a level that the child has not
// reached is ignored, so its celebration is still to come.
func (s *Service) MarkCelebrationsSeen(ctx context.Context, childID string, seen openapi.Celebrations) error {
	caller := requestcontext.GetCaller(ctx)
	return s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) error {
		child, err := caller.FindChild(tx.DB, childID)
		if err != nil {
			return err
		}
		// The child's other devices refetch the day, which lists the celebrations.
		tx.Publish(openapi.LiveEventTypeStars)
		return tx.DB.Exec(markSeenStatement, map[string]any{
			"child_id": child.ID,
			"ids":      seen.AchievementIds,
			"level":    min(dto.GetOrDefault(seen.Level, 0), child.Level()),
		}).Error
	})
}

func toAchievement(medal *progress.Medal, child *model.Member, earned []model.EarnedAchievement) openapi.Achievement {
	achievement := openapi.Achievement{
		ID:        medal.ID,
		Kind:      medal.Kind,
		Threshold: medal.Threshold,
		Progress:  medal.GetProgress(child),
	}
	index := slices.IndexFunc(earned, func(row model.EarnedAchievement) bool { return row.AchievementID == string(medal.ID) })
	if index != -1 {
		achievement.Progress, achievement.EarnedAt = medal.Threshold, &earned[index].EarnedAt
	}
	return achievement
}
