package stats

import (
	"cmp"
	"maps"
	"slices"

	"tidystar/backend/internal/openapi"
)

const (
	// minDecidedCount is how many decided instances a window needs before it supports an insight.
	minDecidedCount = 3
	// minRateChange is in percentage points.
	minRateChange  = 15
	minMissedCount = 2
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
		findNoneMissed(outcomes),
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

func findNoneMissed(outcomes Outcomes) *openapi.Insight {
	if outcomes.FailedCount > 0 {
		return nil
	}
	return &openapi.Insight{Kind: openapi.InsightKindNoneMissed}
}

// findBestWeekday picks the highest completion rate, then the most approvals, then the earliest weekday.
// It returns nil if all weekdays with decided instances have the same rate.
func findBestWeekday(days []dayTotals) *openapi.Insight {
	daysByWeekday := map[int][]dayTotals{}
	for _, day := range days {
		if day.countDecided() > 0 {
			daysByWeekday[day.Date.ISOWeekday()] = append(daysByWeekday[day.Date.ISOWeekday()], day)
		}
	}
	weekdays := slices.Sorted(maps.Keys(daysByWeekday))
	if len(weekdays) == 0 {
		return nil
	}

	compareWeekdays := func(first, second int) int {
		return compareOutcomes(sumOutcomes(daysByWeekday[first]), sumOutcomes(daysByWeekday[second]))
	}
	best, worst := slices.MaxFunc(weekdays, compareWeekdays), slices.MinFunc(weekdays, compareWeekdays)
	if *sumOutcomes(daysByWeekday[best]).computeRate() == *sumOutcomes(daysByWeekday[worst]).computeRate() {
		return nil
	}
	return &openapi.Insight{Kind: openapi.InsightKindBestWeekday, Weekday: &best}
}

func compareOutcomes(first, second Outcomes) int {
	return cmp.Or(
		cmp.Compare(*first.computeRate(), *second.computeRate()),
		cmp.Compare(first.ApprovedCount, second.ApprovedCount),
	)
}
