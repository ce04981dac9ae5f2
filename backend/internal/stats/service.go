package stats

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// Service computes statistics.
type Service struct {
	DB *gorm.DB
}

// GetStats returns a child's statistics for the dayCount days that end today, with three statements.
func (s *Service) GetStats(ctx context.Context, childID string, dayCount int) (openapi.Stats, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	child, err := caller.FindChild(db, childID)
	if err != nil {
		return openapi.Stats{}, err
	}
	bothWindows, err := listInstanceDays(db, &caller.Family, child.ID, 2*dayCount)
	if err != nil {
		return openapi.Stats{}, fmt.Errorf("count instances by day: %w", err)
	}
	starDays, err := listStarDays(db, &caller.Family, child.ID, dayCount)
	if err != nil {
		return openapi.Stats{}, fmt.Errorf("sum stars by day: %w", err)
	}

	previousDays, days := bothWindows[:dayCount], bothWindows[dayCount:]
	stats := openapi.Stats{
		CompletionRate:         sumOutcomes(days).computeRate(),
		PreviousCompletionRate: sumOutcomes(previousDays).computeRate(),
		CurrentStreak:          child.CurrentStreak,
		Insights:               listInsights(previousDays, days),
	}
	for index, day := range days {
		stars := starDays[index]
		stats.StarsEarned += stars.Earned
		stats.StarsSpent += stars.Spent
		stats.StarsPenalized += stars.Penalized
		stats.Daily = append(stats.Daily, openapi.DailyStats{
			Date:           day.Date,
			ApprovedCount:  day.ApprovedCount,
			TotalCount:     day.TotalCount,
			CompletionRate: day.computeRate(),
			StarsEarned:    stars.Earned,
			StarsSpent:     stars.Spent,
		})
	}
	return stats, nil
}
