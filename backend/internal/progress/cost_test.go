package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/progress"
)

const (
	threeYears = 3 * 365
	// maxRowsRead is far below the length of the history, and leaves the query planner some freedom.
	maxRowsRead = 60
)

// history is Mia's three years of one approved instance a day, which end yesterday. A test changes
// instances directly, so that it can measure package progress alone.
type history struct {
	t       *testing.T
	server  *apitest.Server
	family  model.Family
	childID string
}

func createHistory(t *testing.T) *history {
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	h := &history{t: t, server: server, family: model.Family{ID: family.ID}, childID: family.ChildID}
	approved := model.Instance{ID: family.Complete(createOneOff(family).ID).ID}
	require.NoError(t, server.DB.Take(&approved).Error)
	require.NoError(t, server.DB.Take(&h.family).Error)

	instances, dates := make([]model.Instance, threeYears), make([]calendar.Date, threeYears)
	for index := range instances {
		date := h.getDate(index + 1)
		instance := approved
		instance.ID, instance.Date, instance.FirstSubmitDate, instance.LastSubmitDate = model.NewID(), date, date, date
		instances[index], dates[index] = instance, date
	}
	require.NoError(t, server.DB.Create(instances).Error)
	require.NoError(t, server.DB.Delete(&approved).Error)
	require.NoError(t, server.DB.Exec("ANALYZE instances").Error)
	h.refresh(server.DB, append(dates, approved.Date)...)
	require.NoError(t, server.DB.Exec("VACUUM ANALYZE").Error)
	return h
}

func (h *history) getDate(daysAgo int) calendar.Date {
	return h.family.OpenDate.AddDays(-daysAgo)
}

func (h *history) refresh(db *gorm.DB, dates ...calendar.Date) {
	_, err := progress.RefreshDays(db, model.Families{&h.family}, h.server.Clock.Now(), dates...)
	require.NoError(h.t, err)
}

// setState changes the instance of daysAgo and refreshes its day. It returns how many rows that read.
func (h *history) setState(daysAgo int, state model.InstanceState) int {
	date := h.getDate(daysAgo)
	require.NoError(h.t, h.server.DB.Model(&model.Instance{}).Where("date = ?", date).Update("state", state).Error)
	return h.countRowsRead(func(db *gorm.DB) { h.refresh(db, date) })
}

// countRowsRead counts the table rows and index entries that action reads.
func (h *history) countRowsRead(action func(*gorm.DB)) int {
	const query = `SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class
		WHERE relnamespace = 'public'::regnamespace`
	var before, after int
	require.NoError(h.t, h.server.DB.Transaction(func(db *gorm.DB) error {
		require.NoError(h.t, db.Raw(query).Scan(&before).Error)
		action(db)
		return db.Raw(query).Scan(&after).Error
	}))
	require.Greater(h.t, after, before, "PostgreSQL counted no reads; track_counts must be on")
	return after - before
}

func (h *history) getCurrentStreak() int {
	child := model.Member{ID: h.childID}
	require.NoError(h.t, h.server.DB.Take(&child).Error)
	return child.CurrentStreak
}

func TestExtendingAThreeYearStreakReadsFewRows(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.setState(1, model.InstancePending)

	rowCount := history.setState(1, model.InstanceApproved)

	assert.Equal(t, threeYears, history.getCurrentStreak())
	assert.Less(t, rowCount, maxRowsRead)
}

func TestApprovalBehindAVeryOldReviewReadsFewRows(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.setState(threeYears-5, model.InstancePending)
	history.setState(1, model.InstancePending)

	rowCount := history.setState(1, model.InstanceApproved)

	assert.Equal(t, 5, history.getCurrentStreak())
	assert.Less(t, rowCount, maxRowsRead)
}

func TestApprovingAVeryOldReviewReadsFewRows(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.setState(threeYears-5, model.InstancePending)

	rowCount := history.setState(threeYears-5, model.InstanceApproved)

	assert.Equal(t, threeYears, history.getCurrentStreak())
	assert.Less(t, rowCount, maxRowsRead)
}

func TestEmptyingARecentBrokenDayRepairsTheStreakAndReadsFewRows(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.setState(7, model.InstanceMissed)
	require.Equal(t, 6, history.getCurrentStreak())
	require.NoError(t, history.server.DB.Delete(&model.Instance{}, "date = ?", history.getDate(7)).Error)

	rowCount := history.countRowsRead(func(db *gorm.DB) { history.refresh(db, history.getDate(7)) })

	assert.Equal(t, threeYears-1, history.getCurrentStreak())
	assert.Less(t, rowCount, 2*maxRowsRead)
}

func TestListingClosedDatesReadsFewRows(t *testing.T) {
	t.Parallel()
	history := createHistory(t)

	rowCount := history.countRowsRead(func(db *gorm.DB) {
		dates, err := progress.ListClosedDates(db, model.Families{&history.family}, history.getDate(1))
		require.NoError(t, err)
		assert.Equal(t, []calendar.Date{history.getDate(1)}, dates)
	})

	assert.Less(t, rowCount, maxRowsRead)
}
