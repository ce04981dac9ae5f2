package deletion_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

var confirmation = apitest.Object{"password": apitest.Password}

// addHistory gives Mia a row in every table that can hold one, with requests that leave idempotency records.
func addHistory(family *apitest.Family) {
	family.Parent().WithKey("task").Post("/tasks", family.NewTaskInput(nil)).RequireSuccess()
	instance := family.GetChildToday().Instances[0]
	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	family.Child().WithKey("submit").Post("/instances/"+instance.ID+"/submit", nil).RequireSuccess()
	family.Parent().WithKey("review").Post("/instances/"+instance.ID+"/review", apitest.Object{"decision": "approve"}).RequireSuccess()
	family.Parent().WithKey("bonus").Post("/adjustments", family.NewAdjustmentInput("bonus", 100)).RequireSuccess()

	family.Parent().WithKey("day off").Post("/days-off", family.NewDayOffInput(nil)).RequireSuccess()

	reward := family.CreateReward(apitest.Object{"childIds": []string{family.ChildID}})
	family.Parent().WithKey("refund").Post("/purchases/"+family.Buy(reward).ID+"/refund", nil).RequireSuccess()
	family.Child().Put("/members/"+family.ChildID+"/goal", apitest.Object{"rewardId": reward.ID}).RequireSuccess()
	family.Child().Put("/device-tokens", apitest.Object{"memberId": family.ChildID, "token": "push-token", "platform": "ios"}).RequireSuccess()
}

// listStoredPhotos returns the keys that remain after the periodic jobs have run.
func listStoredPhotos(t *testing.T, server *apitest.Server) []string {
	server.RunJobs()
	keys, err := server.PhotoStore.ListKeys()
	require.NoError(t, err)
	return keys
}

// listTablesContaining searches every column of every table for pattern, apart from the migration log and
// the rate limits, which hold HMACs only.
func listTablesContaining(t *testing.T, server *apitest.Server, pattern string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	slices.Sort(tables)
	return slices.DeleteFunc(tables, func(table string) bool {
		var rowCount int64
		require.NoError(t, server.DB.Transaction(func(db *gorm.DB) error {
			// The escape format shows the text inside bytea columns.
			require.NoError(t, db.Exec("SET LOCAL bytea_output = 'escape'").Error)
			return db.Table(table).Where("("+table+".*)::text ~ ?", `\m(`+pattern+")").Count(&rowCount).Error
		}))
		return rowCount == 0 || table == "goose_db_version" || table == "rate_limits"
	})
}

func TestDeletedFamilyLeavesOnlyItsAccountsAndTheirSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	addHistory(family)
	family.JoinByCode()
	family.RequestToJoin(server.SignUp())

	family.Parent().Post("/families/"+family.ID+"/delete", confirmation).RequireSuccess()

	assert.Empty(t, listStoredPhotos(t, server))
	assert.Equal(t, []string{"accounts", "sessions"}, listTablesContaining(t, server, "."))
	assert.Empty(t, listTablesContaining(t, server, family.ID))
}

func TestOwnerCanCreateANewFamilyAfterDeletingOne(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Parent().Post("/families/"+family.ID+"/delete", confirmation).RequireSuccess()

	family.Parent().Post("/families", apitest.NewFamilyInput()).RequireSuccess()
}

func TestLastParentsAccountDeletionLeavesNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	addHistory(family)
	family.JoinByCode()

	family.Parent().Post("/account/delete", confirmation).RequireSuccess()

	assert.Empty(t, listStoredPhotos(t, server))
	assert.Empty(t, listTablesContaining(t, server, "."))
}

func TestDeletedAccountOfASecondParentLeavesNoRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	second := family.AddParent()
	addHistory(second)
	var account model.Account
	require.NoError(t, server.DB.Take(&account, "email = ?", second.Email).Error)

	second.Parent().Post("/account/delete", confirmation).RequireSuccess()

	assert.Empty(t, listTablesContaining(t, server, strings.Join([]string{account.ID, account.Email, second.ParentID, "Sam"}, "|")))
	assert.Positive(t, family.GetChildToday().StarBalance)
}

func TestLongestStandingParentTakesOverFromTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	second := family.AddParent()
	server.AdvanceDays(1)
	third := family.AddParent()

	family.Parent().Post("/account/delete", confirmation).RequireSuccess()

	second.Parent().Delete("/members/" + third.ParentID).RequireSuccess()
}

func TestDeletionNeedsThePassword(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for _, path := range []string{"/account/delete", "/families/" + family.ID + "/delete"} {
		family.Parent().Post(path, apitest.Object{"password": "not the password"}).RequireProblem(http.StatusForbidden, openapi.ErrorCodeWrongPassword)
	}
}

func TestOnlyTheOwnerDeletesTheFamily(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	response := family.AddParent().Parent().Post("/families/"+family.ID+"/delete", confirmation)

	response.RequireProblem(http.StatusForbidden, openapi.ErrorCodeOwnerRequired)
}

func TestDeletingTheFamilyEndsTheSessionsThatJoinedByCode(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.JoinByCode()

	family.Parent().Post("/families/"+family.ID+"/delete", confirmation).RequireSuccess()

	device.RequireSessionEnded()
}
