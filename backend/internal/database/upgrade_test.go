package database_test

import (
	_ "embed"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/migrations"
)

//go:embed testdata/version_1_rows.sql
var version1Rows string

//go:embed testdata/version_5_changes.sql
var version5Changes string

func migrateTo(t *testing.T, db *gorm.DB, version int64) {
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
}

// restoreVersion1 replaces the content of db with schema version 1 and its rows.
func restoreVersion1(t *testing.T, db *gorm.DB) {
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	migrateTo(t, db, 1)

	_, err := db.ConnPool.ExecContext(t.Context(), version1Rows)
	require.NoError(t, err)
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(apitest.Password), bcrypt.MinCost)
	require.NoError(t, err)
	require.NoError(t, db.Exec("UPDATE accounts SET password_hash = ?", string(passwordHash)).Error)
}

// restoreVersion5 replaces the content of db with schema version 5 and its rows.
func restoreVersion5(t *testing.T, db *gorm.DB) {
	restoreVersion1(t, db)
	migrateTo(t, db, 5)
	_, err := db.ConnPool.ExecContext(t.Context(), version5Changes)
	require.NoError(t, err)
}

// listColumnsByTable returns the comma-separated columns of each of the app's tables.
func listColumnsByTable(t *testing.T, db *gorm.DB) map[string]string {
	var tables []struct{ Name, Columns string }
	require.NoError(t, db.Raw(`
		SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'goose_db_version' GROUP BY table_name`,
	).Find(&tables).Error)
	columnsByTable := map[string]string{}
	for _, table := range tables {
		columnsByTable[table.Name] = table.Columns
	}
	return columnsByTable
}

func readRows(t *testing.T, db *gorm.DB, columnsByTable map[string]string) map[string][]string {
	rowsByTable := map[string][]string{}
	for table, columns := range columnsByTable {
		var rows []string
		require.NoError(t, db.Raw("SELECT CAST(ROW("+columns+") AS text) FROM "+table+" ORDER BY 1").Scan(&rows).Error)
		require.NotEmpty(t, rows, "table %s has no rows", table)
		rowsByTable[table] = rows
	}
	return rowsByTable
}

func TestMigrationFromVersion1KeepsEveryValue(t *testing.T) {
	t.Parallel()
	db := apitest.NewDatabase(t)
	restoreVersion1(t, db)
	columnsByTable := listColumnsByTable(t, db)
	expected := readRows(t, db, columnsByTable)

	require.NoError(t, database.Migrate(t.Context(), db))

	assert.Equal(t, expected, readRows(t, db, columnsByTable))
}

func TestMigrationFromVersion5KeepsEveryValue(t *testing.T) {
	t.Parallel()
	db := apitest.NewDatabase(t)
	restoreVersion5(t, db)
	columnsByTable := listColumnsByTable(t, db)
	expected := readRows(t, db, columnsByTable)

	require.NoError(t, database.Migrate(t.Context(), db))

	assert.Equal(t, expected, readRows(t, db, columnsByTable))
}

func TestFamilyFromVersion1ContinuesThroughTheAPI(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	restoreVersion1(t, server.DB)
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	login := apitest.Object{"email": "alex@example.com", "password": apitest.Password}
	tokens := apitest.Decode[openapi.Tokens](server.NewClient("").Post("/auth/login", login))
	parent, child := server.NewClient(tokens.ParentToken), server.NewClient(tokens.SessionToken)

	for _, path := range []string{"/me", "/tasks", "/feed", "/members/mia/goal", "/members/mia/transactions", "/stats?childId=mia"} {
		parent.Get(path).RequireSuccess()
	}
	parent.Post("/instances/teeth-2027-03-01/review", apitest.Object{"decision": "approve"}).RequireSuccess()
	parent.Post("/instances/teeth-2027-03-01/undo-review", nil).RequireSuccess()
	parent.Post("/instances/teeth-2027-03-01/mark-done", nil).RequireSuccess()
	child.Post("/purchases", apitest.Object{"childId": "mia", "rewardId": "sticker", "expectedCost": 3}).RequireSuccess()
	server.AdvanceDays(1)
	child.Post("/instances/teeth-2027-03-02/submit", nil).RequireSuccess()

	mia := apitest.Decode[openapi.Today](child.Get("/families/parkers/today")).Children[0]
	assert.Equal(t, 4, mia.StarBalance)
	assert.Equal(t, 10, mia.Xp)
	assert.Equal(t, 2, mia.CurrentStreak)
	assert.Equal(t, 1, mia.PendingCount)
	assert.Len(t, apitest.Decode[openapi.InstanceList](child.Get("/instances?from=2027-03-16")).Items, 1, "the horizon moved on")
}
