package stats

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/openapi"
)

// buildDays returns consecutive days that start on a Monday.
func buildDays(outcomes ...Outcomes) []dayTotals {
	days := make([]dayTotals, len(outcomes))
	for index := range days {
		days[index] = dayTotals{Date: calendar.MustParseDate("2027-03-01").AddDays(index), Outcomes: outcomes[index]}
	}
	return days
}

func TestTooLittleDataGivesOneLine(t *testing.T) {
	actual := listInsights(buildDays(Outcomes{0, 9}), buildDays(Outcomes{2, 0}, Outcomes{}))

	assert.Equal(t, []openapi.Insight{{Kind: openapi.InsightKindNotEnoughData}}, actual)
}

func TestRateChangeNeeds15PercentagePoints(t *testing.T) {
	previous := Outcomes{50, 50}

	assert.Nil(t, findRateChange(previous, Outcomes{64, 36}))
	assert.Nil(t, findRateChange(previous, Outcomes{36, 64}))
	assert.Equal(t, &openapi.Insight{Kind: "rate_up", PercentagePoints: new(15)}, findRateChange(previous, Outcomes{65, 35}))
	assert.Equal(t, &openapi.Insight{Kind: "rate_down", PercentagePoints: new(15)}, findRateChange(previous, Outcomes{35, 65}))
}

func TestRateChangeNeedsAPreviousWindow(t *testing.T) {
	assert.Nil(t, findRateChange(Outcomes{0, 2}, Outcomes{10, 0}))
}

func TestMostMissedTaskIsCountedAcrossARename(t *testing.T) {
	days := []dayTotals{
		{MissedTasks: []missedTask{{"a", "Tidy up"}, {"b", "Read"}}},
		{MissedTasks: []missedTask{{"a", "Tidy up"}}},
		{MissedTasks: []missedTask{{"a", "Tidy your toys"}, {"b", "Read"}}},
	}

	assert.Equal(t, new("Tidy your toys"), findMostMissedTask(days).TaskTitle)
}

func TestSingleMissIsNoInsight(t *testing.T) {
	assert.Nil(t, findMostMissedTask([]dayTotals{{MissedTasks: []missedTask{{"a", "Read"}}}}))
}

func TestBestWeekdayHasTheHighestRateThenTheMostApprovals(t *testing.T) {
	days := buildDays(Outcomes{9, 1}, Outcomes{1, 0}, Outcomes{2, 0}, Outcomes{})

	assert.Equal(t, new(3), findBestWeekday(days).Weekday)
}

func TestTodayIsNeverTheBestWeekday(t *testing.T) {
	actual := listInsights(nil, buildDays(Outcomes{3, 1}, Outcomes{1, 1}, Outcomes{1, 0}))

	assert.Equal(t, []openapi.Insight{{Kind: openapi.InsightKindBestWeekday, Weekday: new(1)}}, actual)
}

func TestEqualRatesHaveNoBestWeekday(t *testing.T) {
	assert.Nil(t, findBestWeekday(buildDays(Outcomes{1, 1}, Outcomes{}, Outcomes{2, 2})))
}

func TestWindowWithoutAFailureReportsNoneMissed(t *testing.T) {
	actual := listInsights(nil, buildDays(Outcomes{1, 0}, Outcomes{2, 0}, Outcomes{1, 0}))

	assert.Equal(t, []openapi.Insight{{Kind: openapi.InsightKindNoneMissed}}, actual)
}
