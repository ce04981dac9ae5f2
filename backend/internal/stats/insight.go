package stats

import (
	"cmp"

	"tidystar/backend/internal/openapi"
)

const (
	// minDecidedCount is how many decided instances a window needs before it supports an insight.
	minDecidedCount = 3
	// minRateChange is in percentage points.
	minRateChange  = 15
	minMissedCount = 2
	daysPerWeek    = 7
)

// listInsights returns one to three insights about days, which end today and follow previousDays.
func listInsights(previousDays, days []dayTotals) []openapi.Insight {
	notEnoughData := []openapi.Insight{{Kind: openapi.InsightKindNotEnoughData}}
	outcomes := sumOutcomes(days)
	if outcomes.countDecided() < minDecidedCount {
		return notEnoughData
	}

	// Nothing of today has failed yet, so today would always be the best weekday.
	closedDays := days[:len(days)-1]
	var insights []openapi.Insight
	for _, insight := range []*openapi.Insight{
		findRateChange(sumOutcomes(previousDays), outcomes),
		findMostMissedTask(days),
		findBestWeekday(closedDays),
	} {
		if insight != nil {
			insights = append(insights, *insight)
		}
	}
	if len(insights) == 0 {
		return notEnoughData
	}
	return insights
}

func findRateChange(previous, current Outcomes) *openapi.Insight {
	if previous.countDecided() < minDecidedCount {
		return nil
	}
	change := *current.computeRate() - *previous.computeRate()
	switch {
	case change >= minRateChange:
		return &openapi.Insight{Kind: openapi.InsightKindRateUp, PercentagePoints: &change}
	case change <= -minRateChange:
		return &openapi.Insight{Kind: openapi.InsightKindRateDown, PercentagePoints: new(-change)}
	default:
		return nil
	}
}

// findMostMissedTask names the task by its title at the latest miss. Of tied tasks, the one missed last wins.
func findMostMissedTask(days []dayTotals) *openapi.Insight {
	var insight *openapi.Insight
	highestCount := minMissedCount
	countByTaskID := map[string]int{}
	for _, day := range days {
		for _, task := range day.MissedTasks {
			countByTaskID[task.ID]++
			if countByTaskID[task.ID] >= highestCount {
				highestCount = countByTaskID[task.ID]
				insight = &openapi.Insight{Kind: openapi.InsightKindMostMissed, TaskTitle: &task.Title}
			}
		}
	}
	return insight
}

// findBestWeekday picks the highest completion rate, then the most approvals, then the earliest weekday.
func findBestWeekday(days []dayTotals) *openapi.Insight {
	daysByWeekday := map[int][]dayTotals{}
	for _, day := range days {
		daysByWeekday[day.Date.ISOWeekday()] = append(daysByWeekday[day.Date.ISOWeekday()], day)
	}

	var insight *openapi.Insight
	var best Outcomes
	for weekday := 1; weekday <= daysPerWeek; weekday++ {
		outcomes := sumOutcomes(daysByWeekday[weekday])
		if outcomes.ApprovedCount > 0 && (insight == nil || compareOutcomes(outcomes, best) > 0) {
			best = outcomes
			insight = &openapi.Insight{Kind: openapi.InsightKindBestWeekday, Weekday: new(weekday)}
		}
	}
	return insight
}

func compareOutcomes(first, second Outcomes) int {
	return cmp.Or(
		cmp.Compare(*first.computeRate(), *second.computeRate()),
		cmp.Compare(first.ApprovedCount, second.ApprovedCount),
	)
}
