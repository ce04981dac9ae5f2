package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func TestOnlyTaskAndBonusStarsGiveXP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	childID := server.CreateFamily().ChildID

	for _, test := range []struct {
		kind                                model.TransactionKind
		amount, expectedBalance, expectedXP int
	}{
		{model.TransactionTask, 10, 10, 10},
		{model.TransactionBonus, 20, 30, 30},
		{model.TransactionPenalty, -5, 25, 30},
		{model.TransactionPurchase, -25, 0, 30},
		{model.TransactionRefund, 25, 25, 30},
	} {
		entry := ledger.Entry{ChildID: childID, Kind: test.kind, Amount: test.amount}

		child, err := ledger.PostEntry(server.DB, server.Clock.Now(), entry)

		require.NoError(t, err)
		assert.Equal(t, test.expectedBalance, child.StarBalance, test.kind)
		assert.Equal(t, test.expectedXP, child.XP, test.kind)
	}
}

func TestOverdraftIsRefusedAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	entry := ledger.Entry{ChildID: server.CreateFamily().ChildID, Kind: model.TransactionPurchase, Amount: -1}

	_, err := ledger.PostEntry(server.DB, server.Clock.Now(), entry)

	assert.True(t, apierror.HasCode(err, openapi.ErrorCodeInsufficientBalance), err)
	assert.Zero(t, server.CountRows("star_transactions"))
	assert.Zero(t, server.CountRows("feed_events"))
}

func TestDatabaseRefusesANegativeBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	err := server.DB.Model(&model.Member{ID: server.CreateFamily().ChildID}).Update("star_balance", -1).Error

	assert.ErrorContains(t, err, "members_star_balance_check")
}
