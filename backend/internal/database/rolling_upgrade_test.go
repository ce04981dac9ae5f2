package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/database"
)

const isTableLockBlockedQuery = `
	SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation')`

func waitForBlockedTableLock(t *testing.T, db *gorm.DB) {
	require.Eventually(t, func() bool {
		var isBlocked bool
		return db.Raw(isTableLockBlockedQuery).Scan(&isBlocked).Error == nil && isBlocked
	}, time.Minute, 10*time.Millisecond)
}

func TestMigrationDoesNotDeadlockWithAWriteOfThePreviousRelease(t *testing.T) {
	t.Parallel()
	const lockFamily = "SELECT FROM families FOR NO KEY UPDATE"
	for name, write := range map[string]struct{ beforeMigration, duringMigration string }{
		"approval":  {lockFamily, "UPDATE members SET xp = xp + 1"},
		"day close": {lockFamily + "; UPDATE instances SET sent_late = false", "SELECT FROM tasks"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := apitest.NewDatabase(t)
			restoreVersion5(t, db)
			tx := db.Begin()
			defer tx.Rollback()
			require.NoError(t, tx.Exec(write.beforeMigration).Error)

			var migration errgroup.Group
			migration.Go(func() error { return database.Migrate(t.Context(), db) })
			waitForBlockedTableLock(t, db)

			assert.NoError(t, tx.Exec(write.duringMigration).Error)
			assert.NoError(t, tx.Commit().Error)
			assert.NoError(t, migration.Wait())
		})
	}
}
