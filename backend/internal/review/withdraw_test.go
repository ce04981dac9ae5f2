package review_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestWithdrawalRestoresTheOpenInstance(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := family.CreateInstance(apitest.Object{"photoRequired": true})
	family.Child().UploadPhoto(expected.ID).RequireSuccess()
	family.Submit(expected.ID)

	family.Withdraw(expected.ID).RequireSuccess()

	assert.Equal(t, expected, family.GetInstance(expected.ID))
}

func TestWithdrawalIsRefusedAfterAReview(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	requireInvalidState(family.Withdraw(family.Complete(family.CreateInstance(nil).ID).ID))
}

func TestWithdrawalIsRefusedAfterTheInstancesDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	server.AdvanceDays(1)

	requireInvalidState(family.Withdraw(instance.ID))
}

func TestWithdrawalOfAnEarlierSubmissionIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	body := apitest.Object{"expectedSubmittedAt": instance.SubmittedAt.Add(-time.Minute)}

	requireInvalidState(family.Child().Post("/instances/"+instance.ID+"/withdraw", body))
}

func TestWithdrawalRemovesTheInstanceOfADeletedTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	family.Parent().Delete("/tasks/" + instance.TaskID).RequireSuccess()

	family.Withdraw(instance.ID).RequireSuccess()

	assert.Empty(t, family.ListInstances(""))
}

func TestWithdrawalReleasesAClaim(t *testing.T) {
	t.Parallel()
	family, first, second := arrangeSharedTask(t)
	family.Submit(first.ID)

	family.Withdraw(first.ID).RequireSuccess()

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(second.ID).State)
}
