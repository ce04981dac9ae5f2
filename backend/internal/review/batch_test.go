package review_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func approveAll(family *apitest.Family, instances ...openapi.Instance) []string {
	response := family.Parent().Post("/approvals", apitest.NewBatchApproval(instances...))
	return apitest.Decode[openapi.BatchApprovalResult](response).ApprovedIds
}

func TestBatchApprovalPaysOnlyTheListedSubmissions(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	first, second := family.Submit(family.CreateInstance(nil).ID), family.Submit(family.CreateInstance(nil).ID)
	family.Submit(family.CreateInstance(nil).ID)

	assert.Equal(t, []string{first.ID, second.ID}, approveAll(family, first, second))

	child := family.GetChildToday()
	assert.Equal(t, 10, child.StarBalance)
	assert.Equal(t, 1, child.PendingCount)
}

func TestBatchApprovalSkipsAReplacedSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	seen := family.Submit(family.CreateInstance(nil).ID)
	family.Withdraw(seen.ID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	family.Submit(seen.ID)

	assert.Empty(t, approveAll(family, seen))
}

func TestBatchApprovalSkipsTheInstanceOfADeletedChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	leoID := family.AddChild("Leo")
	deleted := family.Submit(family.CreateInstance(apitest.Object{"assigneeIds": []string{leoID}}).ID)
	remaining := family.Submit(family.CreateInstance(nil).ID)
	family.Parent().Delete("/members/" + leoID).RequireSuccess()

	assert.Equal(t, []string{remaining.ID}, approveAll(family, deleted, remaining))
}

func TestBatchApprovalSkipsAnotherFamilysInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	assert.Empty(t, approveAll(server.CreateFamily(), instance))
	assert.Equal(t, openapi.InstanceStatePending, family.GetInstance(instance.ID).State)
}

func TestBatchApprovalPaysARepeatedSubmissionOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)

	approveAll(family, instance, instance)

	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}
