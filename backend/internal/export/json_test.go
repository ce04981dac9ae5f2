package export_test

import (
	"encoding/json"
	"net/http"
	"os"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/export"
	"tidystar/backend/internal/openapi"
)

func getDataExport(family *apitest.Family) *apitest.Response {
	return family.Parent().Get("/families/" + family.ID + "/export/data")
}

func listRecords(t *testing.T, family *apitest.Family, key string) []apitest.Object {
	var records []apitest.Object
	require.NoError(t, json.Unmarshal(apitest.Decode[map[string]json.RawMessage](getDataExport(family))[key], &records))
	return records
}

func createFamilyWithHistory(server *apitest.Server) *apitest.Family {
	family := server.CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)
	family.GrantBonus(30)
	reward := family.CreateReward(nil)
	family.Buy(reward)
	family.Child().Put("/members/"+family.ChildID+"/goal", apitest.Object{"rewardId": reward.ID}).RequireSuccess()
	return family
}

func TestDataExportHoldsTheRecordsOfTheOwnFamilyOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := createFamilyWithHistory(server)
	createFamilyWithHistory(server)
	expected := map[string]int{
		"families": 1, "members": 2, "devices": 1, "tasks": 1, "instances": server.CountRows("instances") / 2, "rewards": 1,
		"goals": 1, "purchases": 1, "starTransactions": 3, "earnedAchievements": 1, "feedEvents": 4,
	}

	actual := map[string]int{}
	for key := range expected {
		actual[key] = len(listRecords(t, family, key))
	}

	assert.Equal(t, expected, actual)
}

func TestDataExportHasCamelCaseKeysAndKeepsTextUnchanged(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	title := "=\"Zoë\" \\ 🍦\nnext line"
	reward := family.CreateReward(apitest.Object{"title": title, "childIds": []string{family.ChildID}})

	expected := []apitest.Object{{
		"id": reward.ID, "title": title, "icon": "", "cost": 20.0, "stock": nil, "handover": false,
		"childIds": []any{family.ChildID}, "active": true, "createdAt": "2027-03-01T13:00:00+00:00",
	}}
	assert.Equal(t, expected, listRecords(t, family, "rewards"))
}

func TestDataExportHoldsNoSecret(t *testing.T) {
	t.Parallel()
	family := createFamilyWithHistory(apitest.NewServer(t))
	family.RegisterPushToken("push-token-1")

	response := getDataExport(family)

	response.RequireSuccess()
	for _, secret := range []string{"$2a$", "Hash", family.InviteCode, family.Email, "push-token-1", family.Child().Token} {
		assert.NotContains(t, string(response.Body), secret)
	}
}

// A new column fails this test until it is exported or listed here.
func TestEveryColumnIsExportedOrLeftOutOnPurpose(t *testing.T) {
	t.Parallel()
	omittedTables := []string{
		"accounts", "password_resets", "join_requests", "device_tokens", "photos", "child_days", "idempotency_records",
		"parent_token_revocations", "rate_limits", "goose_db_version",
	}
	omittedColumns := []string{
		"families.invite_code", "families.invite_code_expires_at", "families.open_date", "families.day_ends_at",
		"families.has_days_off",
		"members.account_id", "members.pin_hash", "members.pin_failure_count", "members.pin_locked_until",
		"members.celebrated_level", "sessions.id", "sessions.account_id", "sessions.needs_child_choice",
		"sessions.pin_failure_count", "instances.has_unsubmitted_photo", "earned_achievements.is_seen",
		"instances.is_excused_by_review", "tasks.finished_date",
	}
	var expected []string
	require.NoError(t, apitest.NewDatabase(t).Raw(`
		SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name NOT IN ? AND column_name <> 'family_id'`, omittedTables,
	).Find(&expected).Error)

	assert.ElementsMatch(t, expected, slices.Concat(export.ListExportedColumns(), omittedColumns))
}

func TestExportDeclaresItsLengthSoThatABrokenDownloadIsDetected(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	for _, response := range []*apitest.Response{getDataExport(family), getStarExport(family, "")} {
		response.RequireSuccess()
		assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
	}
}

func breakLastTable(t *testing.T, server *apitest.Server) {
	require.NoError(t, server.DB.Exec("ALTER TABLE feed_events RENAME TO renamed_feed_events").Error)
}

func TestFailureAfterTheFirstRowsAnswersAProblemInsteadOfAFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := createFamilyWithHistory(server)
	breakLastTable(t, server)

	getDataExport(family).RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
}

func TestNoTemporaryFileRemainsAfterASuccessOrAFailure(t *testing.T) {
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	getDataExport(family).RequireSuccess()
	breakLastTable(t, server)
	getDataExport(family)

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestStatementCountOfAnExportDoesNotGrowWithTheHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	newFamily, oldFamily := server.CreateFamily(), createFamilyWithHistory(server)

	expected := server.CountStatements(func() { getDataExport(newFamily).RequireSuccess() })
	actual := server.CountStatements(func() { getDataExport(oldFamily).RequireSuccess() })

	assert.Equal(t, expected, actual)
}

func TestExportsAreLimitedToTwentyAnHour(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for range 20 {
		getStarExport(family, "").RequireSuccess()
	}

	getDataExport(family).RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}
