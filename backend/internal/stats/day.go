package stats

import (
	"math"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/progress"
)

// daysQuery counts instances from @first_date, and stars from the first of @day_starts, which is the day
// @first_star_index. It takes those instants so that it does not depend on PostgreSQL's time zone data.
// No transaction is as late as @last_end, but without that bound PostgreSQL plans the query again for most requests.
const daysQuery = `
	SELECT * FROM (
		SELECT date - CAST(@first_date AS date) AS day_index, count(*) AS total_count,
			count(*) FILTER (WHERE state = 'approved') AS approved_count,
			count(*) FILTER (WHERE ` + progress.IsFailedCondition + `) AS failed_count,
			json_agg(json_build_object('id', task_id, 'title', title) ORDER BY task_id)
				FILTER (WHERE state = 'missed') AS missed_tasks
		FROM instances WHERE child_id = @child_id AND date BETWEEN @first_date AND @today AND ` + progress.IsCountedCondition + `
		GROUP BY date
	) AS instance_days FULL JOIN (
		SELECT width_bucket(created_at, @day_starts) - 1 + @first_star_index AS day_index,
			sum(amount) FILTER (WHERE kind IN ('task', 'bonus', 'reversal')) AS stars_earned,
			-sum(amount) FILTER (WHERE kind IN ('purchase', 'refund')) AS stars_spent,
			-sum(amount) FILTER (WHERE kind = 'penalty') AS stars_penalized
		FROM star_transactions WHERE child_id = @child_id AND created_at >= @first_start AND created_at < @last_end
		GROUP BY day_index
	) AS star_days USING (day_index)`

// Outcomes counts decided instances. FailedCount is those missed or finally rejected.
type Outcomes struct {
	ApprovedCount int
	FailedCount   int
}

type missedTask struct {
	ID    string `json:"id"`
	Title string `json:"title"`
}

type dayTotals struct {
	Outcomes
	DayIndex       int
	Date           calendar.Date
	TotalCount     int
	MissedTasks    model.JSONList[missedTask]
	StarsEarned    int
	StarsSpent     int
	StarsPenalized int
}

func (o Outcomes) countDecided() int {
	return o.ApprovedCount + o.FailedCount
}

// computeRate returns the completion rate from 0 to 100, or nil if nothing is decided.
func (o Outcomes) computeRate() *int {
	if o.countDecided() == 0 {
		return nil
	}
	return new(int(math.Round(100 * float64(o.ApprovedCount) / float64(o.countDecided()))))
}

func sumOutcomes(days []dayTotals) Outcomes {
	var sum Outcomes
	for _, day := range days {
		sum.ApprovedCount += day.ApprovedCount
		sum.FailedCount += day.FailedCount
	}
	return sum
}

// listDays returns the dayCount days that end today and the dayCount days before them, oldest first. Only the
// first result has stars.
func listDays(db *gorm.DB, family *model.Family, childID string, dayCount int) (days, previousDays []dayTotals, err error) {
	firstDate, location := family.OpenDate.AddDays(1-2*dayCount), family.Location()
	dayStarts := make([]time.Time, dayCount)
	for index := range dayStarts {
		dayStarts[index] = calendar.ComputeDayStart(firstDate.AddDays(dayCount+index), location)
	}
	rows, err := database.FindRows[dayTotals](db.Raw(daysQuery, map[string]any{
		"child_id":         childID,
		"first_date":       firstDate,
		"today":            family.OpenDate,
		"day_starts":       database.ToArray("timestamptz", dayStarts),
		"first_star_index": dayCount,
		"first_start":      dayStarts[0],
		"last_end":         family.DayEndsAt,
	}), 2*dayCount)

	bothWindows := make([]dayTotals, 2*dayCount)
	for _, row := range rows {
		bothWindows[row.DayIndex] = row
	}
	for index := range bothWindows {
		bothWindows[index].Date = firstDate.AddDays(index)
	}
	return bothWindows[dayCount:], bothWindows[:dayCount], err
}
