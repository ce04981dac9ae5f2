package familytx_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

func newRunner(server *apitest.Server) *familytx.Runner {
	return familytx.NewRunner(server.DB, server.Clock, slog.New(slog.DiscardHandler), server.Publisher, nil)
}

func createFamiliesWithTask(server *apitest.Server, familyCount int) []*apitest.Family {
	families := make([]*apitest.Family, familyCount)
	for index := range families {
		families[index] = server.CreateFamily()
		families[index].CreateTask(nil)
	}
	return families
}

// readOpenDate does not go through the API, which would close the day.
func readOpenDate(t *testing.T, server *apitest.Server, familyID string) string {
	family := model.Family{ID: familyID}
	require.NoError(t, server.DB.Take(&family).Error)
	return family.OpenDate.String()
}

// corruptTask makes every close of the family fail.
func corruptTask(t *testing.T, server *apitest.Server, familyID string) {
	require.NoError(t, server.DB.Exec("UPDATE tasks SET due_time = 'invalid' WHERE family_id = ?", familyID).Error)
}

func TestCloseFinishesAfterItsRequestIsCanceled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := model.Family{ID: server.CreateFamily().ID}
	require.NoError(t, server.DB.Take(&family).Error)
	expected := family.OpenDate.AddDays(1)
	server.AdvanceDays(1)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("cancel", func(*gorm.DB) { cancel() }))

	err := newRunner(server).CloseElapsedDays(ctx, &family)

	require.ErrorIs(t, err, context.Canceled)
	// The lock waits for the batch's transaction.
	require.NoError(t, server.DB.Raw("SELECT * FROM families FOR UPDATE").Take(&family).Error)
	assert.Equal(t, expected, family.OpenDate)
}

func TestJobRunsNoMoreStatementsForMoreFamilies(t *testing.T) {
	t.Parallel()
	countStatements := func(familyCount int) int {
		server := apitest.NewServer(t)
		createFamiliesWithTask(server, familyCount)
		server.AdvanceDays(1)
		return server.CountStatements(server.RunJobs)
	}

	assert.Equal(t, countStatements(1), countStatements(5))
}

func TestFamiliesOfOneBatchKeepTheirOwnStreaks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	families := createFamiliesWithTask(server, 2)
	for _, family := range families {
		family.Complete(family.GetToday().Children[0].Instances[0].ID)
	}
	server.AdvanceDays(1)
	families[0].Complete(families[0].GetToday().Children[0].Instances[0].ID)
	families[1].GetToday()
	server.AdvanceDays(1)

	events := server.CaptureEvents(server.RunJobs)

	assert.Equal(t, 2, families[0].GetToday().Children[0].CurrentStreak)
	assert.Equal(t, 0, families[1].GetToday().Children[0].CurrentStreak)
	assert.ElementsMatch(t, []realtime.Event{
		{FamilyID: families[0].ID, Type: string(openapi.LiveEventTypeInstances)},
		{FamilyID: families[1].ID, Type: string(openapi.LiveEventTypeInstances)},
		{FamilyID: families[1].ID, Type: string(openapi.LiveEventTypeStars)},
	}, events)
}

func TestFamiliesOfOneBatchCatchUpFromTheirOwnDates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	families := createFamiliesWithTask(server, 2)
	server.AdvanceDays(2)
	families[0].GetToday()
	server.AdvanceDays(1)

	server.RunJobs()

	for _, family := range families {
		assert.Len(t, family.ListInstances("state=missed"), 3)
		assert.Len(t, family.ListInstances("state=open"), 15)
	}
}

func TestFamiliesOfOneBatchKeepTheirOwnTimeZones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newYork, berlin := server.CreateFamilyIn("America/New_York"), server.CreateFamilyIn("Europe/Berlin")
	server.SetTime("2027-03-03T01:00:00+01:00")

	server.RunJobs()

	assert.Equal(t, "2027-03-02", readOpenDate(t, server, newYork.ID))
	assert.Equal(t, "2027-03-03", readOpenDate(t, server, berlin.ID))
}

func TestJobClosesTheOthersOfABatchWhenOneFamilyFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	families := createFamiliesWithTask(server, 2)
	corruptTask(t, server, families[0].ID)
	server.AdvanceDays(1)

	err := newRunner(server).CloseDueFamilies(t.Context())

	require.ErrorContains(t, err, families[0].ID)
	assert.Equal(t, "2027-03-01", readOpenDate(t, server, families[0].ID))
	assert.Equal(t, "2027-03-02", readOpenDate(t, server, families[1].ID))
}

func TestJobDoesNotWaitForALockedFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	families := createFamiliesWithTask(server, 2)
	server.AdvanceDays(1)
	lockHolder := server.DB.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, lockHolder.Exec("SELECT FROM families WHERE id = ? FOR NO KEY UPDATE", families[0].ID).Error)

	require.NoError(t, newRunner(server).CloseDueFamilies(t.Context()))

	assert.Equal(t, "2027-03-02", readOpenDate(t, server, families[1].ID))
}

func TestConcurrentRequestsOfSeveralFamiliesEachSeeTheNewDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	families := createFamiliesWithTask(server, 8)
	server.AdvanceDays(1)

	responses := apitest.SendConcurrently(2*len(families), func(index int) *apitest.Response {
		family := families[index/2]
		return family.Child().Get("/families/" + family.ID + "/today")
	})

	require.Equal(t, map[int]int{http.StatusOK: len(responses)}, apitest.CountStatuses(responses))
	for index, response := range responses {
		instance := apitest.Decode[openapi.Today](response).Children[0].Instances[0]
		assert.Equal(t, "2027-03-02", instance.Date.String())
		assert.Equal(t, families[index/2].ChildID, instance.ChildID)
	}
}

func TestPanicWhileClosingBecomesTheRequestsError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := model.Family{ID: server.CreateFamily().ID}
	require.NoError(t, server.DB.Take(&family).Error)
	server.AdvanceDays(1)
	require.NoError(t, server.DB.Callback().Raw().Before("gorm:raw").Register("panic", func(*gorm.DB) { panic("injected") }))

	err := newRunner(server).CloseElapsedDays(t.Context(), &family)

	assert.ErrorContains(t, err, "panic: injected")
}
