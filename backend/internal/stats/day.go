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

const instanceDaysQuery = `
	SELECT date, count(*) AS total_count,
		count(*) FILTER (WHERE state = 'approved') AS approved_count,
		count(*) FILTER (WHERE ` + progress.IsFailedCondition + `) AS failed_count,
		jsonb_agg(jsonb_build_object('id', task_id, 'title', title) ORDER BY task_id)
			FILTER (WHERE state = 'missed') AS missed_tasks
	FROM instances WHERE child_id = @child_id AND date BETWEEN @first_date AND @today AND ` + progress.IsCountedCondition + `
	GROUP BY date`

// starDaysQuery takes the instants at which the days start, so it does not depend on PostgreSQL's time zone data.
// No transaction is as late as @last_end, but without that bound PostgreSQL plans the query again for most requests.
const starDaysQuery = `
	SELECT width_bucket(created_at, CAST(@day_starts AS timestamptz[])) - 1 AS day_index,
		coalesce(sum(amount) FILTER (WHERE kind IN ('task', 'bonus', 'reversal')), 0) AS earned,
		coalesce(-sum(amount) FILTER (WHERE kind IN ('purchase', 'refund')), 0) AS spent,
		coalesce(-sum(amount) FILTER (WHERE kind = 'penalty'), 0) AS penalized
	FROM star_transactions WHERE child_id = @child_id AND created_at >= @first_start AND created_at < @last_end
	GROUP BY day_index`

// Outcomes counts decided instances. FailedCount is those missed or finally rejected.
type Outcomes struct {
	ApprovedCount int
	FailedCount   int
}

type missedTask struct {
	ID    string `json:"id"`
	Title string `json:"title"`
}

type instanceDay struct {
	Outcomes
	Date        calendar.Date
	TotalCount  int
	MissedTasks model.JSONList[missedTask]
}

type starDay struct {
	DayIndex  int
	Earned    int
	Spent     int
	Penalized int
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

func sumOutcomes(days []instanceDay) Outcomes {
	var sum Outcomes
	for _, day := range days {
		sum.ApprovedCount += day.ApprovedCount
		sum.FailedCount += day.FailedCount
	}
	return sum
}

// listInstanceDays returns one element for each of the dayCount days that end today, oldest first.
func listInstanceDays(db *gorm.DB, family *model.Family, childID string, dayCount int) ([]instanceDay, error) {
	firstDate := family.OpenDate.AddDays(1 - dayCount)
	var rows []instanceDay
	err := db.Raw(instanceDaysQuery, map[string]any{
		"child_id":   childID,
		"first_date": firstDate,
		"today":      family.OpenDate,
	}).Find(&rows).Error

	days := make([]instanceDay, dayCount)
	for index := range days {
		days[index].Date = firstDate.AddDays(index)
	}
	for _, row := range rows {
		days[firstDate.DaysUntil(row.Date)] = row
	}
	return days, err
}

// listStarDays is listInstanceDays for star transactions.
func listStarDays(db *gorm.DB, family *model.Family, childID string, dayCount int) ([]starDay, error) {
	firstDate, location := family.OpenDate.AddDays(1-dayCount), family.Location()
	dayStarts := make([]time.Time, dayCount)
	for index := range dayStarts {
		dayStarts[index] = calendar.ComputeDayStart(firstDate.AddDays(index), location)
	}
	var rows []starDay
	err := db.Raw(starDaysQuery, map[string]any{
		"child_id":    childID,
		"day_starts":  database.ToArray(dayStarts),
		"first_start": dayStarts[0],
		"last_end":    family.DayEndsAt,
	}).Find(&rows).Error

	days := make([]starDay, dayCount)
	for _, row := range rows {
		days[row.DayIndex] = row
	}
	return days, err
}
