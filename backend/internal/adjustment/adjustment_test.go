package adjustment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

func TestBonusAddsStarsAndXP(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	result := family.GrantBonus(100)

	assert.Equal(t, openapi.AdjustmentResult{AppliedAmount: 100, StarBalance: 100}, result)
	child := family.GetChildToday()
	assert.Equal(t, []int{100, 2}, []int{child.Xp, child.Level})
}

func TestPenaltyOfTheWholeBalanceIsNotCapped(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(10)

	assert.Equal(t, openapi.AdjustmentResult{AppliedAmount: 10}, family.ApplyPenalty(10))
}

func TestPenaltyKeepsXP(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(10)

	family.ApplyPenalty(10)

	assert.Equal(t, 10, family.GetChildToday().Xp)
}

func TestPenaltyIsCappedAtBalance(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(4)

	result := family.ApplyPenalty(10)

	assert.Equal(t, openapi.AdjustmentResult{AppliedAmount: 4, Capped: true, StarBalance: 0}, result)
	assert.Equal(t, -4, family.ListTransactions()[0].Amount)
}

func TestPenaltyOnAZeroBalanceWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	result := family.ApplyPenalty(10)

	assert.Equal(t, openapi.AdjustmentResult{Capped: true}, result)
	assert.Zero(t, server.CountRows("star_transactions"))
	assert.Zero(t, server.CountRows("feed_events"))
}

func TestAdjustmentOutsideItsLimitsIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	adjustWith := func(field string, value any) *apitest.Response {
		input := family.NewAdjustmentInput("bonus", 5)
		input[field] = value
		return family.Parent().Post("/adjustments", input)
	}

	adjustWith("amount", 0).RequireFieldError("amount", openapi.FieldErrorCodeTooSmall)
	adjustWith("amount", 501).RequireFieldError("amount", openapi.FieldErrorCodeTooLarge)
	adjustWith("reason", "  ").RequireFieldError("reason", openapi.FieldErrorCodeTooShort)
	assert.Empty(t, family.ListTransactions())
}

func TestChildSeesAPenaltyWithItsParentReasonAndLocalTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.GrantBonus(10)
	server.SetTime("2027-03-01T22:00:00-05:00")

	family.ApplyPenalty(3)

	actual := family.ListTransactions()[0]
	expected := openapi.StarTransaction{
		ID:           actual.ID,
		ChildID:      family.ChildID,
		Kind:         openapi.TransactionKindPenalty,
		Amount:       -3,
		BalanceAfter: 7,
		Reason:       new("Sunday lunch"),
		ParentName:   new("Alex"),
		CreatedAt:    server.Clock.Now().UTC(),
		Date:         calendar.MustParseDate("2027-03-01"),
		Time:         "22:00",
	}
	assert.Equal(t, expected, actual)
}

func TestStarHistoryExplainsTheBalanceNewestFirst(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Complete(family.CreateInstance(nil).ID)
	family.GrantBonus(25)
	family.Refund(family.Buy(family.CreateReward(nil)).ID)
	family.ApplyPenalty(2)

	actual := dto.ConvertAll(family.ListTransactions(), func(transaction *openapi.StarTransaction) []any {
		title := dto.GetOrDefault(transaction.Title, "")
		return []any{string(transaction.Kind), title, transaction.Amount, transaction.BalanceAfter}
	})

	expected := [][]any{
		{"penalty", "", -2, 28},
		{"refund", "Ice cream", 20, 30},
		{"purchase", "Ice cream", -20, 10},
		{"bonus", "", 25, 30},
		{"task", "Brush teeth", 5, 5},
	}
	assert.Equal(t, expected, actual)
}
