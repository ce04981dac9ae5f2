package ledger_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

const requestCount = 8

type request struct {
	path string
	body any
}

// operation changes the balance of Mia, who starts with 50 stars.
type operation struct {
	arrange func(*apitest.Family) request
	// balanceAfterOne follows one request, and balanceAfterAll follows requestCount separate ones.
	balanceAfterOne, balanceAfterAll int
	// refusedCount of the separate requests answer 409.
	refusedCount int
}

var operations = map[string]operation{
	"purchase limited by the balance": {
		arrange: func(family *apitest.Family) request {
			return request{"/purchases", family.NewPurchaseInput(family.CreateReward(nil))}
		},
		balanceAfterOne: 30, balanceAfterAll: 10, refusedCount: requestCount - 2,
	},
	"purchase of the last unit": {
		arrange: func(family *apitest.Family) request {
			return request{"/purchases", family.NewPurchaseInput(family.CreateReward(apitest.Object{"stock": 1}))}
		},
		balanceAfterOne: 30, balanceAfterAll: 30, refusedCount: requestCount - 1,
	},
	"refund": {
		arrange: func(family *apitest.Family) request {
			return request{path: "/purchases/" + family.Buy(family.CreateReward(nil)).ID + "/refund"}
		},
		balanceAfterOne: 50, balanceAfterAll: 50, refusedCount: requestCount - 1,
	},
	"penalty": {
		arrange: func(family *apitest.Family) request {
			return request{"/adjustments", family.NewAdjustmentInput("penalty", 15)}
		},
		balanceAfterOne: 35, balanceAfterAll: 0,
	},
	"bonus": {
		arrange: func(family *apitest.Family) request {
			return request{"/adjustments", family.NewAdjustmentInput("bonus", 10)}
		},
		balanceAfterOne: 60, balanceAfterAll: 50 + 10*requestCount,
	},
	"approval": {
		arrange: func(family *apitest.Family) request {
			instance := family.Submit(family.CreateInstance(nil).ID)
			return request{"/instances/" + instance.ID + "/review", apitest.Object{"decision": "approve"}}
		},
		balanceAfterOne: 55, balanceAfterAll: 55, refusedCount: requestCount - 1,
	},
}

func forEachOperation(t *testing.T, check func(*testing.T, *apitest.Family, operation, request)) {
	for name, operation := range operations {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			family := apitest.NewServer(t).CreateFamily()
			family.GrantBonus(50)
			check(t, family, operation, operation.arrange(family))
		})
	}
}

func assertBalanceAndLedger(t *testing.T, family *apitest.Family, expected int) {
	t.Helper()
	ledgerSum := 0
	for _, transaction := range family.ListTransactions() {
		ledgerSum += transaction.Amount
	}
	assert.Equal(t, expected, family.GetChildToday().StarBalance)
	assert.Equal(t, expected, ledgerSum)
}

func TestConcurrentRequestsNeverOverdrawOrPayTwice(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, family *apitest.Family, operation operation, request request) {
		parent := family.Parent()

		responses := apitest.SendConcurrently(requestCount, func(index int) *apitest.Response {
			return parent.WithKey(strconv.Itoa(index)).Post(request.path, request.body)
		})

		assert.Equal(t, operation.refusedCount, apitest.CountStatuses(responses)[http.StatusConflict])
		assertBalanceAndLedger(t, family, operation.balanceAfterAll)
	})
}

func TestConcurrentRetriesApplyOnceAndGetTheFirstResult(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, family *apitest.Family, operation operation, request request) {
		parent := family.Parent().WithKey("retried")

		responses := apitest.SendConcurrently(requestCount, func(int) *apitest.Response {
			return parent.Post(request.path, request.body)
		})

		for _, response := range responses {
			response.RequireSuccess()
			assert.JSONEq(t, string(responses[0].Body), string(response.Body))
		}
		assertBalanceAndLedger(t, family, operation.balanceAfterOne)
	})
}

func TestRetriedPenaltyThatTookNothingDoesNotTakeLaterStars(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	parent, penalty := family.Parent().WithKey("retried"), family.NewAdjustmentInput("penalty", 10)
	parent.Post("/adjustments", penalty).RequireSuccess()
	family.GrantBonus(20)

	result := apitest.Decode[openapi.AdjustmentResult](parent.Post("/adjustments", penalty))

	assert.Equal(t, openapi.AdjustmentResult{Capped: true}, result)
	assertBalanceAndLedger(t, family, 20)
}
