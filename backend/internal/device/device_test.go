package device_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

// allowChildren allows every child when it gets no IDs.
func allowChildren(childIDs ...string) apitest.Object {
	return apitest.Object{"allowedChildIds": childIDs}
}

func newTokenInput(memberID string) apitest.Object {
	return apitest.Object{"memberId": memberID, "token": "push-token", "platform": "android"}
}

func TestChoiceLimitsTheDeviceToItsChildren(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	device := family.JoinByCode()

	device.Put("/me/children", allowChildren(family.ChildID)).RequireSuccess()

	device.Get("/members/" + family.ChildID + "/transactions").RequireSuccess()
	device.Get("/members/"+siblingID+"/transactions").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestDeviceCannotChooseTwice(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.JoinByCode()
	device.Put("/me/children", allowChildren(family.ChildID)).RequireSuccess()

	device.Put("/me/children", allowChildren()).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestChoiceRefusesAChildOfAnotherFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	response := family.JoinByCode().Put("/me/children", allowChildren(server.CreateFamily().ChildID))

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestEmptyListAllowsNoChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.JoinByCode()

	device.Put("/me/children", apitest.Object{"allowedChildIds": []string{}}).RequireSuccess()

	device.Get("/members/"+family.ChildID+"/transactions").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestParentCanRemoveTheLimit(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.AddChildDevice(family.ChildID)

	family.Parent().Put("/devices/"+device.GetMe().Device.ID, allowChildren()).RequireSuccess()

	assert.Nil(t, device.GetMe().Device.AllowedChildIds)
}

func TestListMarksTheCurrentDeviceAndThoseThatJoinedByCode(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.JoinByCode()

	actual := apitest.Decode[openapi.DeviceList](family.Parent().Get("/devices")).Items

	require.Len(t, actual, 2)
	assert.Equal(t, []bool{true, false}, []bool{actual[0].IsCurrent, actual[1].IsCurrent})
	assert.Equal(t, []bool{false, true}, []bool{actual[0].JoinedByCode, actual[1].JoinedByCode})
}

func TestRevokedDeviceIsSignedOutAndDisconnected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	device := family.JoinByCode()
	deviceID := device.GetMe().Device.ID

	events := server.CaptureEvents(func() { family.Parent().Delete("/devices/" + deviceID).RequireSuccess() })

	device.RequireSessionEnded()
	assert.Contains(t, events, realtime.Event{FamilyID: family.ID, SessionID: deviceID, Type: realtime.TypeSessionEnded})
}

func TestRevokingRemovesPushTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	device := family.JoinByCode()
	device.Put("/device-tokens", newTokenInput(family.ChildID)).RequireSuccess()

	family.Parent().Delete("/devices/" + device.GetMe().Device.ID).RequireSuccess()

	assert.Zero(t, server.CountRows("device_tokens"))
}

func TestParentsPushTokenNeedsThatParentsToken(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for _, client := range []*apitest.Client{family.Child(), family.AddParent().Parent()} {
		client.Put("/device-tokens", newTokenInput(family.ParentID)).RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
	}
}

func TestLimitedDeviceReadsASiblingsFeedEvents(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.AddChildDevice(family.AddChild("Leo"))
	family.GrantBonus(5)

	actual := apitest.Decode[openapi.FeedEventList](device.Get("/feed")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, family.ChildID, actual[0].ChildID)
}
