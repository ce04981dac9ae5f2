package membership_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func joinWithCode(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/families/join", apitest.Object{"code": code})
}

func TestCodeAloneGivesAChildDevice(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.JoinByCode()

	me := device.GetMe()

	assert.Equal(t, family.ID, me.Family.ID)
	assert.Nil(t, me.Family.InviteCode)
	assert.True(t, me.Device.NeedsChildChoice)
	device.Get("/tasks").RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := strings.ToLower(family.InviteCode)

	for _, separator := range []string{" ", "-", " – "} {
		joinWithCode(server.NewClient(""), " "+code[:3]+separator+code[3:]).RequireSuccess()
	}
}

func TestCodeExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.AdvanceDays(7)

	joinWithCode(server.NewClient(""), family.InviteCode).RequireProblem(http.StatusNotFound, openapi.ErrorCodeInvalidInviteCode)
}

func TestRegeneratingEndsTheOldCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Parent().Post("/families/"+family.ID+"/invite-code", nil).RequireSuccess()

	joinWithCode(server.NewClient(""), family.InviteCode).RequireProblem(http.StatusNotFound, openapi.ErrorCodeInvalidInviteCode)
}

func TestTenWrongCodesBlockThatAddressOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	client := server.NewClient("")
	for range 10 {
		joinWithCode(client, "000000").RequireProblem(http.StatusNotFound, openapi.ErrorCodeInvalidInviteCode)
	}

	joinWithCode(client, family.InviteCode).RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	joinWithCode(client.WithAddress("192.0.2.2"), family.InviteCode).RequireSuccess()
}

func TestRetriedJoinAddsOneDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	client := server.NewClient("").WithKey("join")

	joinWithCode(client, family.InviteCode).RequireSuccess()
	joinWithCode(client, family.InviteCode).RequireSuccess()

	assert.Equal(t, 2, server.CountRows("sessions"))
}

func TestDeviceBeyondTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for range model.MaxDeviceCount - 1 {
		family.JoinByCode()
	}

	joinWithCode(server.NewClient(""), family.InviteCode).RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
	assert.Equal(t, model.MaxDeviceCount, server.CountRows("sessions"))
}

func TestInviteCodeOfTheEarlierAlphabetIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.InviteCode = "2Z5S6G"
	require.NoError(t, server.DB.Exec("UPDATE families SET invite_code = ?", family.InviteCode).Error)

	assert.Equal(t, family.ID, family.JoinByCode().GetMe().Family.ID)
}
