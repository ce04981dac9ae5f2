package progress

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

// updateStreaksStatement measures runs of complete days. A run lies between two days that are broken or
// undecided, and an anchor is a date in the run or the day that precedes it. The current streak is the run
// after the last broken day. A new longest streak can only be a run around one of the changed dates.
const updateStreaksStatement = `
	WITH anchors AS (
		SELECT id AS child_id, true AS is_current, coalesce((
			SELECT date FROM child_days WHERE child_id = members.id AND status = 'broken' ORDER BY date DESC LIMIT 1
		), '-infinity') AS date
		FROM members WHERE id = ANY(@child_ids)
		UNION ALL
		SELECT id, false, date FROM members, unnest(@dates) AS changed (date) WHERE id = ANY(@child_ids)
	), runs AS (
		SELECT child_id, is_current, coalesce((
			SELECT ordinal - 1 FROM child_days
			WHERE child_id = anchors.child_id AND status IN ('broken', 'undecided') AND date > anchors.date
			ORDER BY date LIMIT 1
		), (
			SELECT ordinal FROM child_days WHERE child_id = anchors.child_id ORDER BY date DESC LIMIT 1
		)) - coalesce((
			SELECT ordinal FROM child_days
			WHERE child_id = anchors.child_id AND status IN ('broken', 'undecided') AND date <= anchors.date
			ORDER BY date DESC LIMIT 1
		), 0) AS day_count
		FROM anchors
	), streaks AS (
		SELECT child_id, max(day_count) FILTER (WHERE is_current) AS current, max(day_count) AS longest
		FROM runs GROUP BY child_id
	)
	UPDATE members SET current_streak = streaks.current, longest_streak = greatest(longest_streak, streaks.longest)
	FROM streaks
	WHERE id = streaks.child_id AND (current_streak <> streaks.current OR longest_streak < streaks.longest)
	RETURNING members.*,
		(SELECT longest_streak FROM members AS previous WHERE id = members.id) AS previous_longest_streak`

type updatedChild struct {
	model.Member
	PreviousLongestStreak int
}

// updateStreaks returns those of the children whose streak has changed.
func updateStreaks(db *gorm.DB, now time.Time, childIDs []string, changedDates []calendar.Date) ([]model.Member, error) {
	var updated []updatedChild
	err := db.Raw(updateStreaksStatement, map[string]any{
		"child_ids": database.ToArray("text", childIDs),
		"dates":     database.ToArray("date", changedDates),
	}).Find(&updated).Error
	if err != nil {
		return nil, fmt.Errorf("update streaks: %w", err)
	}
	children := make([]model.Member, len(updated))
	for index, child := range updated {
		previous := child.Member
		previous.LongestStreak = child.PreviousLongestStreak
		if err := awardMedals(db, now, &previous, &child.Member); err != nil {
			return nil, err
		}
		children[index] = child.Member
	}
	return children, nil
}
