package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
)

func TestReadsRunNoMoreStatementsAsHistoryGrows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(apitest.Object{"stars": 50})
	memberPath, childQuery := "/members/"+family.ChildID, "?childId="+family.ChildID
	paths := []string{
		"/families/" + family.ID + "/today", "/instances", "/feed", "/rewards", "/purchases", "/purchases" + childQuery,
		memberPath + "/goal", memberPath + "/transactions", memberPath + "/achievements",
		"/stats" + childQuery, "/stats" + childQuery + "&days=30",
	}
	countAfterDays := func(dayCount int) map[string]int {
		for range dayCount {
			server.AdvanceDays(1)
			family.CompleteToday()
			family.Refund(family.Buy(family.CreateReward(nil)).ID)
			family.ApplyPenalty(1)
		}
		countByPath := map[string]int{}
		for _, path := range paths {
			countByPath[path] = server.CountStatements(func() { family.Parent().Get(path).RequireSuccess() })
		}
		return countByPath
	}

	expected := countAfterDays(1)

	assert.Equal(t, expected, countAfterDays(20))
}

// Each count includes the session lookup, the family's lock and the idempotency record.
func TestFrequentWritesRunFewStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	first, second, last := family.CreateInstance(nil), family.CreateInstance(nil), family.CreateInstance(nil)
	family.Complete(first.ID)
	family.Submit(second.ID)
	family.Submit(last.ID)
	purchase := family.NewPurchaseInput(family.CreateReward(apitest.Object{"cost": 5, "stock": 9}))
	approval := apitest.Object{"decision": "approve"}
	countPost := func(path string, body any) int {
		return server.CountStatements(func() { family.Parent().WithKey(path).Post(path, body).RequireSuccess() })
	}

	assert.LessOrEqual(t, countPost("/purchases", purchase), 6)
	assert.LessOrEqual(t, countPost("/instances/"+second.ID+"/review", approval), 7)
	assert.LessOrEqual(t, countPost("/instances/"+last.ID+"/review", approval), 9, "the approval that completes a day")
}
