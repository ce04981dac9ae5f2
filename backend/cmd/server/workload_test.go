//go:build integration

package main

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

const (
	familyCount      = 2
	clientsPerFamily = 2
	initialStock     = 10_000
)

// workload sends mixed writes from clients that retry as the app does, and remembers what was acknowledged.
type workload struct {
	t *testing.T
	d *deployment

	successCount, retryCount atomic.Int64
	isStopped                atomic.Bool
	clients                  sync.WaitGroup

	mutex sync.Mutex
	// Each entry has the form that the queries of verify select.
	transactions, tasks, instances, purchases []string
}

func startWorkload(t *testing.T, d *deployment) *workload {
	w := &workload{t: t, d: d}
	families, rewards := make([]*apitest.Family, familyCount), make([]openapi.Reward, familyCount)
	for index := range families {
		families[index] = d.api.CreateFamilyIn(findTimezoneAtNoon())
		rewards[index] = families[index].CreateReward(apitest.Object{"cost": 20, "stock": initialStock})
	}
	for index := range familyCount * clientsPerFamily {
		w.clients.Go(func() {
			for !w.isStopped.Load() {
				w.earnStars(families[index%familyCount])
				w.spendStars(families[index%familyCount], rewards[index%familyCount])
			}
		})
	}
	t.Cleanup(w.stop)
	return w
}

// findTimezoneAtNoon keeps a family's midnight out of a test that runs on the system clock.
func findTimezoneAtNoon() string {
	return fmt.Sprintf("Etc/GMT%+d", time.Now().UTC().Hour()-12)
}

func (w *workload) earnStars(family *apitest.Family) {
	input := family.NewTaskInput(apitest.Object{"repeat": "none", "stars": 5})
	task := apitest.Decode[openapi.Task](w.send(family.Parent(), http.MethodPost, "/tasks", input))
	open := apitest.Decode[openapi.InstanceList](w.send(family.Child(), http.MethodGet, "/instances?state=open", nil))
	for _, instance := range open.Items {
		if instance.TaskID != task.ID {
			continue
		}
		path := "/instances/" + instance.ID
		w.send(family.Child(), http.MethodPost, path+"/submit", nil).RequireSuccess()
		w.send(family.Parent(), http.MethodPost, path+"/review", apitest.Object{"decision": "approve"}).RequireSuccess()
		w.record(&w.instances, instance.ID, "approved")
		w.record(&w.transactions, family.ChildID, 5, instance.ID)
	}
	w.record(&w.tasks, task.ID)
	w.adjustStars(family, "bonus", 40, 40)
}

func (w *workload) spendStars(family *apitest.Family, reward openapi.Reward) {
	buy := func() string {
		response := w.send(family.Child(), http.MethodPost, "/purchases", family.NewPurchaseInput(reward))
		purchase := apitest.Decode[openapi.Purchase](response)
		w.record(&w.transactions, family.ChildID, -reward.Cost, purchase.ID)
		return purchase.ID
	}
	keptID, refundedID := buy(), buy()
	w.send(family.Parent(), http.MethodPost, "/purchases/"+refundedID+"/refund", nil).RequireSuccess()
	w.record(&w.transactions, family.ChildID, reward.Cost, refundedID)
	w.record(&w.purchases, keptID, false)
	w.record(&w.purchases, refundedID, true)
	w.adjustStars(family, "penalty", 3, -3)
}

func (w *workload) adjustStars(family *apitest.Family, kind string, amount, balanceChange int) {
	input := family.NewAdjustmentInput(kind, amount)
	input["reason"] = rand.Text()
	w.send(family.Parent(), http.MethodPost, "/adjustments", input).RequireSuccess()
	w.record(&w.transactions, family.ChildID, balanceChange, input["reason"])
}

// send repeats a request, with one Idempotency-Key, while the answer is 503.
func (w *workload) send(client *apitest.Client, method, path string, body any) *apitest.Response {
	client = client.WithKey(rand.Text())
	deadline := time.Now().Add(waitTimeout)
	for {
		response := client.Send(method, path, body)
		if response.Status != http.StatusServiceUnavailable || time.Now().After(deadline) {
			w.successCount.Add(1)
			return response
		}
		w.retryCount.Add(1)
		time.Sleep(pollInterval)
	}
}

func (w *workload) record(entries *[]string, values ...any) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	*entries = append(*entries, fmt.Sprintln(values...))
}

// waitForIncrease returns once counter has grown by at least increase.
func (w *workload) waitForIncrease(counter *atomic.Int64, increase int64) {
	w.t.Helper()
	target := counter.Load() + increase
	require.Eventually(w.t, func() bool { return counter.Load() >= target }, waitTimeout, time.Millisecond)
}

func (w *workload) stop() {
	w.isStopped.Store(true)
	w.clients.Wait()
}

// verify stops the clients, and asserts that the database holds exactly the acknowledged writes.
func (w *workload) verify() {
	w.stop()
	require.NotEmpty(w.t, w.transactions)
	assert.ElementsMatch(w.t, w.transactions, w.selectEntries("child_id, amount, coalesce(ref_id, reason)", "star_transactions"))
	assert.ElementsMatch(w.t, w.tasks, w.selectEntries("id", "tasks"))
	assert.ElementsMatch(w.t, w.instances, w.selectEntries("id, state", "instances"))
	assert.ElementsMatch(w.t, w.purchases, w.selectEntries("id, (state = 'refunded')::text", "purchases"))
	assert.Empty(w.t, w.selectEntries("id, star_balance", `members
		WHERE star_balance <> (SELECT coalesce(sum(amount), 0) FROM star_transactions WHERE child_id = members.id)`))
	assert.Empty(w.t, w.selectEntries("id, stock", fmt.Sprintf(`rewards
		WHERE stock + (SELECT count(*) FROM purchases WHERE reward_id = rewards.id AND state <> 'refunded') <> %d`, initialStock)))
}

func (w *workload) selectEntries(columns, source string) []string {
	var entries []string
	require.NoError(w.t, w.d.api.DB.Raw("SELECT concat_ws(' ', "+columns+") || chr(10) FROM "+source).Scan(&entries).Error)
	return entries
}
