package push_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
)

func listPushTypes(server *apitest.Server) []string {
	var pushTypes []string
	for _, sent := range server.PushSender.ListPushes() {
		pushTypes = append(pushTypes, sent.Data["type"])
	}
	return pushTypes
}

func TestSubmissionIsPushedToTheParentsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("parent-token")
	childToken := apitest.Object{"memberId": family.ChildID, "token": "child-token", "platform": "ios"}
	family.JoinByCode().Put("/device-tokens", childToken).RequireSuccess()

	instance := family.Submit(family.CreateInstance(nil).ID)

	actual := server.PushSender.ListPushes()[1:]
	require.Len(t, actual, 1)
	assert.Equal(t, "parent-token", actual[0].Token)
	assert.Equal(t, map[string]string{"type": "review_pending", "instanceId": instance.ID}, actual[0].Data)
}

func TestRetriedSubmissionIsPushedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("parent-token")
	path := "/instances/" + family.CreateInstance(nil).ID + "/submit"

	family.Child().WithKey("submit").Post(path, nil).RequireSuccess()
	family.Child().WithKey("submit").Post(path, nil).RequireSuccess()

	assert.Equal(t, []string{"review_pending"}, listPushTypes(server))
}

func TestNewTokenReplacesTheDevicesOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("old-token")
	family.RegisterPushToken("new-token")

	family.JoinByCode()

	actual := server.PushSender.ListPushes()
	require.Len(t, actual, 1)
	assert.Equal(t, "new-token", actual[0].Token)
}

func TestOnlyAPurchaseToHandOverIsPushed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("parent-token")
	family.GrantBonus(100)

	family.Buy(family.CreateReward(apitest.Object{"handover": false}))
	family.Buy(family.CreateReward(apitest.Object{"handover": true}))

	assert.Equal(t, []string{"purchase_to_deliver"}, listPushTypes(server))
}

func TestJoinsArePushed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("parent-token")

	family.JoinByCode()
	family.RequestToJoin(server.SignUp())

	assert.Equal(t, []string{"device_joined", "join_requested"}, listPushTypes(server))
}

func TestPinLockoutIsPushed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("parent-token")

	for range 5 {
		family.Child().Post("/members/"+family.ParentID+"/pin-check", apitest.Object{"pin": "0000"})
	}

	assert.Equal(t, []string{"pin_locked"}, listPushTypes(server))
}

func TestAnotherFamilyGetsNoPush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.CreateFamily().RegisterPushToken("other-token")

	family.Submit(family.CreateInstance(nil).ID)

	assert.Empty(t, listPushTypes(server))
}

func TestPhoneThatMovedToAnotherFamilyGetsNoPushOfTheFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("phone-token")
	server.CreateFamily().RegisterPushToken("phone-token")

	family.JoinByCode()

	assert.Empty(t, server.PushSender.ListPushes())
}

func TestChildsRegistrationKeepsTheParentsOnTheSamePhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.RegisterPushToken("phone-token")
	childToken := apitest.Object{"memberId": family.ChildID, "token": "phone-token", "platform": "ios"}
	family.Child().Put("/device-tokens", childToken).RequireSuccess()

	family.JoinByCode()

	assert.Len(t, server.PushSender.ListPushes(), 1)
}
