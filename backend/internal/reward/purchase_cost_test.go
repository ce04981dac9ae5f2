package reward_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
)

// statementRecorder is a GORM logger that keeps the last statement, with its parameters filled in.
type statementRecorder struct {
	logger.Interface
	lastStatement string
}

func (r *statementRecorder) Trace(_ context.Context, _ time.Time, describe func() (string, int64), _ error) {
	r.lastStatement, _ = describe()
}

func TestListOfAChildsPurchasesToHandOverSkipsTheHistory(t *testing.T) {
	t.Parallel()
	recorder := &statementRecorder{Interface: logger.Discard}
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.DB = dependencies.DB.Session(&gorm.Session{Logger: recorder})
	})
	families := []*apitest.Family{server.CreateFamily(), server.CreateFamily()}
	for index, state := range []string{"delivered", "bought"} {
		reward := families[index].CreateReward(nil)
		require.NoError(t, server.DB.Exec(`
			INSERT INTO purchases (id, family_id, reward_id, child_id, title, icon, cost, state, created_at)
			SELECT gen_random_uuid(), ?, ?, ?, '', '', 1, ?, now() FROM generate_series(1, 1000)`,
			reward.FamilyID, reward.ID, families[index].ChildID, state,
		).Error)
	}
	require.NoError(t, server.DB.Exec("ANALYZE purchases").Error)

	families[0].Child().Get("/purchases?state=bought&childId=" + families[0].ChildID).RequireSuccess()

	var plan []string
	require.NoError(t, server.DB.Raw("EXPLAIN ANALYZE "+recorder.lastStatement).Scan(&plan).Error)
	assert.NotContains(t, strings.Join(plan, "\n"), "Rows Removed by Filter")
}
