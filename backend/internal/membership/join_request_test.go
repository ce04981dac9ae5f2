package membership_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func TestSecondParentHasNoAccessBeforeApproval(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()

	joinRequestID := family.RequestToJoin(account)

	me := account.Parent().GetMe()
	assert.Nil(t, me.Family)
	assert.Equal(t, &openapi.OwnJoinRequest{ID: joinRequestID, FamilyName: "The Parkers"}, me.JoinRequest)
	account.Parent().Get("/families/"+family.ID+"/today").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestRequesterCannotApproveTheirOwnRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()

	response := account.Parent().Post("/join-requests/"+family.RequestToJoin(account)+"/approve", nil)

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestJoiningAsAParentNeedsAParentToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.NewClient("").Post("/families/join", family.NewJoinInput()).RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
	server.SignUp().Child().Post("/families/join", family.NewJoinInput()).RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestParentSeesWhoAsksToJoin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()
	family.RequestToJoin(account)

	actual := apitest.Decode[openapi.JoinRequestList](family.Parent().Get("/join-requests")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, account.Email, actual[0].Email)
}

func TestApprovedParentKeepsTheirTokenAndPin(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	second := family.AddParent()

	assert.Equal(t, family.ID, second.Parent().GetMe().Family.ID)
	family.Child().Post("/members/"+second.ParentID+"/pin-check", apitest.Object{"pin": apitest.Pin}).RequireSuccess()
}

func TestConcurrentApprovalsAdmitTheParentOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	path := "/join-requests/" + family.RequestToJoin(server.SignUp()) + "/approve"

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return family.Parent().Post(path, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusNotFound: 3}, apitest.CountStatuses(responses))
}

func TestDeclinedRequestIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()

	family.Parent().Delete("/join-requests/" + family.RequestToJoin(account)).RequireSuccess()

	assert.Nil(t, account.Parent().GetMe().JoinRequest)
}

func TestRequesterCanWithdraw(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()

	account.Parent().Delete("/join-requests/" + family.RequestToJoin(account)).RequireSuccess()

	assert.Zero(t, server.CountRows("join_requests"))
}

func TestNewRequestReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	account := server.SignUp()
	family.RequestToJoin(account)

	expected := server.CreateFamily().RequestToJoin(account)

	assert.Equal(t, expected, account.Parent().GetMe().JoinRequest.ID)
}

func TestParentOfAnotherFamilyCannotAskToJoin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	response := server.CreateFamily().Parent().Post("/families/join", family.NewJoinInput())

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestApprovalBeyondTheMemberLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	path := "/join-requests/" + family.RequestToJoin(server.SignUp()) + "/approve"
	for range model.MaxMemberCount - 2 {
		family.AddChild("Leo")
	}

	family.Parent().Post(path, nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}

func TestApprovalBeyondTheDeviceLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	path := "/join-requests/" + family.RequestToJoin(server.SignUp()) + "/approve"
	for range model.MaxDeviceCount - 1 {
		family.AddChildDevice()
	}

	family.Parent().Post(path, nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}
