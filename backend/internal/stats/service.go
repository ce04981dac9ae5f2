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

// GetStats returns a child's statistics for the dayCount days that end today, with two statements.
func (s *Service) GetStats(ctx context.Context, childID string, dayCount int) (openapi.Stats, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	child, err := caller.FindChild(db, childID)
	if err != nil {
		return openapi.Stats{}, err
	}
	days, previousDays, err := listDays(db, &caller.Family, child.ID, dayCount)
	if err != nil {
		return openapi.Stats{}, fmt.Errorf("total the days: %w", err)
	}

	stats := openapi.Stats{
		CompletionRate:         sumOutcomes(days).computeRate(),
		PreviousCompletionRate: sumOutcomes(previousDays).computeRate(),
		CurrentStreak:          child.CurrentStreak,
		Insights:               listInsights(previousDays, days),
	}
	for _, day := range days {
		stats.StarsEarned += day.StarsEarned
		stats.StarsSpent += day.StarsSpent
		stats.StarsPenalized += day.StarsPenalized
		stats.Daily = append(stats.Daily, openapi.DailyStats{
			Date:           day.Date,
			ApprovedCount:  day.ApprovedCount,
			TotalCount:     day.TotalCount,
			CompletionRate: day.computeRate(),
			StarsEarned:    day.StarsEarned,
			StarsSpent:     day.StarsSpent,
		})
	}
	return stats, nil
}
