package reward_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func insertPurchaseHistory(t *testing.T, server *apitest.Server, reward openapi.Reward, childID, state string) {
	require.NoError(t, server.DB.Exec(`
		INSERT INTO purchases (id, family_id, reward_id, child_id, title, icon, cost, state, created_at)
		SELECT gen_random_uuid(), ?, ?, ?, '', '', 1, ?, now() FROM generate_series(1, 1000)`,
		reward.FamilyID, reward.ID, childID, state,
	).Error)
	require.NoError(t, server.DB.Exec("ANALYZE purchases").Error)
}

func TestListOfAChildsPurchasesToHandOverSkipsTheHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family, otherFamily := server.CreateFamily(), server.CreateFamily()
	insertPurchaseHistory(t, server, family.CreateReward(nil), family.ChildID, "delivered")
	insertPurchaseHistory(t, server, otherFamily.CreateReward(nil), otherFamily.ChildID, "bought")

	plan := server.ExplainLastStatement(func() {
		family.Child().Get("/purchases?state=bought&childId=" + family.ChildID).RequireSuccess()
	})

	assert.NotContains(t, plan, "Rows Removed by Filter")
}

func TestPurchaseListOfALimitedDeviceSkipsASiblingsHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	reward := family.CreateReward(nil)
	leoID := family.AddChild("Leo")
	insertPurchaseHistory(t, server, reward, leoID, "delivered")
	insertPurchaseHistory(t, server, reward, family.ChildID, "delivered")
	device := family.AddChildDevice(leoID, family.AddChild("Ava"))

	plan := server.ExplainLastStatement(func() { device.Get("/purchases").RequireSuccess() })

	assert.NotRegexp(t, `Rows Removed by Filter: \d{3}`, plan)
}
