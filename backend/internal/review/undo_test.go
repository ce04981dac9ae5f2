package review_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// arrangeUndoneApproval returns a family whose only instance of today was approved, and is pending again.
func arrangeUndoneApproval(t *testing.T) (*apitest.Family, openapi.Instance) {
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Complete(family.CreateInstance(nil).ID)
	family.UndoReview(instance.ID).RequireSuccess()
	return family, instance
}

func TestUndoneApprovalRevertsStarsXPAndStreak(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	child := family.GetChildToday()

	assert.Zero(t, child.StarBalance)
	assert.Zero(t, child.Xp)
	assert.Zero(t, child.CurrentStreak)
	assert.Equal(t, 1, child.PendingCount)
}

func TestUndoneApprovalAppendsAReversalThatNamesTheParent(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	transactions := family.ListTransactions()

	require.Len(t, transactions, 2)
	assert.Equal(t, openapi.TransactionKindReversal, transactions[0].Kind)
	assert.Equal(t, -5, transactions[0].Amount)
	assert.Equal(t, new("Alex"), transactions[0].ParentName)
}

func TestUndoneApprovalLeavesOnlyTheMedalInTheFeed(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	events := apitest.Decode[openapi.FeedEventList](family.Child().Get("/feed")).Items

	require.Len(t, events, 1)
	assert.Equal(t, openapi.FeedEventTypeAchievement, events[0].Type)
}

func TestUndoneApprovalDoesNotCountInStatistics(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	stats := apitest.Decode[openapi.Stats](family.Parent().Get("/stats?childId=" + family.ChildID))

	assert.Zero(t, stats.StarsEarned)
	assert.Nil(t, stats.CompletionRate)
}

func TestUndoneApprovalKeepsItsMedal(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	assert.Equal(t, []string{"tasks_1"}, family.ListEarnedMedals(family.ChildID))
}

func TestUndoneApprovalDoesNotCountTowardTheNextMedal(t *testing.T) {
	t.Parallel()
	family, _ := arrangeUndoneApproval(t)

	assert.Zero(t, family.ListAchievements(family.ChildID)[1].Progress)
}

func TestApprovingAgainPaysOnceMore(t *testing.T) {
	t.Parallel()
	family, instance := arrangeUndoneApproval(t)
	family.Approve(instance.ID)
	family.UndoReview(instance.ID).RequireSuccess()

	apitest.SendConcurrently(5, func(int) *apitest.Response { return family.MarkDone(instance.ID) })

	assert.Equal(t, 5, family.GetChildToday().StarBalance)
}

func TestConcurrentUndosReverseOnce(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.GrantBonus(100)
	instance := family.Complete(family.CreateInstance(nil).ID)

	apitest.SendConcurrently(5, func(int) *apitest.Response { return family.UndoReview(instance.ID) })

	assert.Equal(t, 100, family.GetChildToday().StarBalance)
}

func TestUndoIsRefusedWhenTheStarsAreSpent(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Complete(family.CreateInstance(nil).ID)
	family.Buy(family.CreateReward(apitest.Object{"cost": 1}))

	family.UndoReview(instance.ID).RequireProblem(http.StatusConflict, openapi.ErrorCodeInsufficientBalance)

	assert.Equal(t, openapi.InstanceStateApproved, family.GetInstance(instance.ID).State)
}

func TestUndoEndsAtTheFamilysMidnight(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	first, second := family.Complete(family.CreateInstance(nil).ID), family.Complete(family.CreateInstance(nil).ID)

	server.SetTime("2027-03-01T23:59:59-05:00")
	family.UndoReview(first.ID).RequireSuccess()
	server.SetTime("2027-03-02T00:00:00-05:00")
	requireInvalidState(family.UndoReview(second.ID))
}

func TestUndoOfAnEarlierReviewIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Complete(family.CreateInstance(nil).ID)
	body := apitest.Object{"expectedReviewedAt": instance.ReviewedAt.Add(-time.Minute)}

	requireInvalidState(family.Parent().Post("/instances/"+instance.ID+"/undo-review", body))
}

func TestUndoneRejectionRestoresTheSubmission(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"photoRequired": true})
	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	expected := family.Submit(instance.ID)
	family.Reject(instance.ID, "Missed back teeth")

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, expected, family.GetInstance(instance.ID))
}

func TestUndoOfMarkingDoneRestoresTheMiss(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)
	server.AdvanceDays(1)
	family.MarkDone(instance.ID).RequireSuccess()

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, openapi.InstanceStateMissed, family.GetInstance(instance.ID).State)
	assert.Zero(t, family.GetChildToday().CurrentStreak)
}

// arrangeSharedTask returns Mia's and Leo's instances of a first-to-finish task.
func arrangeSharedTask(t *testing.T) (family *apitest.Family, first, second openapi.Instance) {
	family = apitest.NewServer(t).CreateFamily()
	assigneeIDs := []string{family.ChildID, family.AddChild("Leo")}
	task := family.CreateTask(apitest.Object{"assignmentMode": "first_to_finish", "assigneeIds": assigneeIDs})
	instances := family.ListTaskInstances(task.ID)
	return family, instances[0], instances[1]
}

func TestUndoOfARejectionIsRefusedAfterASiblingsClaim(t *testing.T) {
	t.Parallel()
	family, first, second := arrangeSharedTask(t)
	family.Reject(family.Submit(first.ID).ID, "")
	family.Submit(second.ID)

	family.UndoReview(first.ID).RequireProblem(http.StatusConflict, openapi.ErrorCodeAlreadyClaimed)
}

func TestMarkingDoneIsRefusedAfterASiblingsClaim(t *testing.T) {
	t.Parallel()
	family, first, second := arrangeSharedTask(t)
	family.Submit(second.ID)

	family.MarkDone(first.ID).RequireProblem(http.StatusConflict, openapi.ErrorCodeAlreadyClaimed)
}
