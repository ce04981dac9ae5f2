package stats_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

func getStats(family *apitest.Family, dayCount int) openapi.Stats {
	return apitest.Decode[openapi.Stats](family.Child().Get(fmt.Sprintf("/stats?childId=%s&days=%d", family.ChildID, dayCount)))
}

func TestRateIsNullWithNothingDecided(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(nil)

	for _, dayCount := range []int{7, 30} {
		assert.Nil(t, getStats(family, dayCount).CompletionRate, "dayCount %d", dayCount)
	}
}

func TestWindowEndsToday(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(nil)

	for dayCount, firstDate := range map[int]string{7: "2027-02-23", 30: "2027-01-31"} {
		stats := getStats(family, dayCount)

		assert.Len(t, stats.Daily, dayCount)
		assert.Equal(t, openapi.DailyStats{Date: calendar.MustParseDate(firstDate)}, stats.Daily[0])
		assert.Equal(t, openapi.DailyStats{Date: calendar.MustParseDate("2027-03-01"), TotalCount: 1}, stats.Daily[dayCount-1])
	}
}

func TestWindowDefaultsToSevenDays(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	assert.Len(t, apitest.Decode[openapi.Stats](family.Child().Get("/stats?childId="+family.ChildID)).Daily, 7)
}

func TestRateCountsApprovedMissedAndFinallyRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	createID := func() string { return family.CreateInstance(apitest.Object{"repeat": "none"}).ID }
	family.Complete(createID())
	family.Reject(family.Submit(createID()).ID, "")
	family.Submit(createID())
	createID()

	assert.Equal(t, new(100), getStats(family, 7).CompletionRate)
	server.AdvanceDays(1)
	assert.Equal(t, new(33), getStats(family, 7).CompletionRate)
}

func TestStarsAreEarnedSpentOrPenalized(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)
	family.GrantBonus(60)
	family.Buy(family.CreateReward(nil))
	family.Refund(family.Buy(family.CreateReward(apitest.Object{"cost": 7})).ID)
	family.ApplyPenalty(3)

	stats := getStats(family, 7)

	assert.Equal(t, []int{65, 20, 3}, []int{stats.StarsEarned, stats.StarsSpent, stats.StarsPenalized})
}

func TestStarsFallOnTheirLocalDateAcrossDaylightSavingTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for index, instant := range []string{
		"2027-03-08T23:59:59-05:00", "2027-03-09T00:00:00-05:00", "2027-03-14T23:59:59-04:00", "2027-03-15T00:00:00-04:00",
	} {
		server.SetTime(instant)
		family.GrantBonus(index + 1)
	}

	actual := dto.ConvertAll(getStats(family, 7).Daily, func(day *openapi.DailyStats) int { return day.StarsEarned })

	assert.Equal(t, []int{2, 0, 0, 0, 0, 3, 4}, actual)
}

func TestStatsCompareWithThePreviousWindow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(nil)
	// Monday, March 1, through Sunday, March 14. Only March 8 and 9 are missed.
	for day := 1; day <= 14; day++ {
		server.SetTime(fmt.Sprintf("2027-03-%02dT17:00:00Z", day))
		if day != 8 && day != 9 {
			family.CompleteToday()
		}
	}

	stats := getStats(family, 7)

	assert.Equal(t, []int{100, 71, 5}, []int{*stats.PreviousCompletionRate, *stats.CompletionRate, stats.CurrentStreak})
	expected := []openapi.Insight{
		{Kind: openapi.InsightKindRateDown, PercentagePoints: new(29)},
		{Kind: openapi.InsightKindMostMissed, TaskTitle: new("Brush teeth")},
		{Kind: openapi.InsightKindBestWeekday, Weekday: new(3)},
	}
	assert.Equal(t, expected, stats.Insights)
}
