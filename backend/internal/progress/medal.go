package progress

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// awardStatement adds the feed event only if the child did not have the medal yet.
const awardStatement = `
	WITH earned AS (
		INSERT INTO earned_achievements (child_id, achievement_id, earned_at, is_seen)
		VALUES (@child_id, @achievement_id, @now, false)
		ON CONFLICT DO NOTHING
		RETURNING *
	)
	INSERT INTO feed_events (id, family_id, child_id, type, achievement_id, created_at)
	SELECT @id, @family_id, child_id, 'achievement', achievement_id, earned_at FROM earned`

// Medal is an achievement that a child earns once, and keeps.
type Medal struct {
	ID        openapi.AchievementID
	Kind      openapi.AchievementKind
	Threshold int
}

// Medals is the catalog, in display order.
var Medals = []Medal{
	{openapi.AchievementIDTasks1, openapi.AchievementKindMedal, 1},
	{openapi.AchievementIDTasks10, openapi.AchievementKindMilestone, 10},
	{openapi.AchievementIDTasks50, openapi.AchievementKindMilestone, 50},
	{openapi.AchievementIDTasks100, openapi.AchievementKindMilestone, 100},
	{openapi.AchievementIDStreak3, openapi.AchievementKindStreak, 3},
	{openapi.AchievementIDStreak7, openapi.AchievementKindStreak, 7},
	{openapi.AchievementIDStreak30, openapi.AchievementKindStreak, 30},
	{openapi.AchievementIDLevel5, openapi.AchievementKindLevel, 5},
	{openapi.AchievementIDLevel10, openapi.AchievementKindLevel, 10},
}

// GetProgress returns how far child has come toward the medal while it is locked. For a streak medal that
// is the current streak, because a run that has ended cannot be continued.
func (m Medal) GetProgress(child *model.Member) int {
	if m.Kind == openapi.AchievementKindStreak {
		return child.CurrentStreak
	}
	return m.getScore(child)
}

func (m Medal) isReachedBy(child *model.Member) bool {
	return m.getScore(child) >= m.Threshold
}

func (m Medal) getScore(child *model.Member) int {
	switch m.Kind {
	case openapi.AchievementKindStreak:
		return child.LongestStreak
	case openapi.AchievementKindLevel:
		return child.Level()
	default:
		return child.ApprovedCount
	}
}

// PostEntry is ledger.PostEntry, followed by the task and level medals that the entry earns.
func PostEntry(db *gorm.DB, now time.Time, entry ledger.Entry) (model.Member, error) {
	child, err := ledger.PostEntry(db, now, entry)
	if err != nil {
		return model.Member{}, err
	}
	xp, approvedCount := entry.GetGains()
	previous := child
	previous.XP -= xp
	previous.ApprovedCount -= approvedCount
	return child, awardMedals(db, now, &previous, &child)
}

// awardMedals awards the medals whose threshold lies between previous and child, so that a change which
// earns none runs no statement.
func awardMedals(db *gorm.DB, now time.Time, previous, child *model.Member) error {
	for _, medal := range Medals {
		if medal.isReachedBy(previous) || !medal.isReachedBy(child) {
			continue
		}
		err := db.Exec(awardStatement, map[string]any{
			"id":             model.NewID(),
			"family_id":      child.FamilyID,
			"child_id":       child.ID,
			"achievement_id": medal.ID,
			"now":            now,
		}).Error
		if err != nil {
			return fmt.Errorf("award the medal %s: %w", medal.ID, err)
		}
	}
	return nil
}
