package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/token"
)

func TestNewAccountHasNoFamily(t *testing.T) {
	t.Parallel()
	actual := apitest.Decode[openapi.Me](apitest.NewServer(t).SignUp().Child().Get("/me"))

	assert.Nil(t, actual.Family)
	assert.Empty(t, actual.Members)
	assert.Nil(t, actual.JoinRequest)
}

func TestOnlyAParentReadsTheInviteCode(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	assert.Nil(t, apitest.Decode[openapi.Me](family.Child().Get("/me")).Family.InviteCode)
	assert.Equal(t, &family.InviteCode, apitest.Decode[openapi.Me](family.Parent().Get("/me")).Family.InviteCode)
}

func TestSessionTokenExpiresAfter180DaysUnlessRenewed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	original := server.SignUp().Child()
	server.AdvanceDays(179)
	renewed := server.NewClient(apitest.Decode[openapi.Me](original.Get("/me")).SessionToken)

	server.AdvanceDays(2)
	server.RunJobs()

	original.Get("/me").RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
	renewed.Get("/me").RequireSuccess()
}

func TestRenewalWithAParentTokenGivesOnlyChildRights(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	me := apitest.Decode[openapi.Me](server.CreateFamily().Parent().Get("/me"))

	response := server.NewClient(me.SessionToken).Get("/tasks")

	response.RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestParentTokenIsForbiddenAfterTwelveHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parent := server.CreateFamily().Parent()
	server.Clock.Advance(12*time.Hour - time.Second)
	parent.Get("/tasks").RequireSuccess()

	server.Clock.Advance(time.Second)

	parent.Get("/tasks").RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestParentTokenIsForbiddenOnceItsHolderLeavesTheFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	require.NoError(t, server.DB.Delete(&model.Member{ID: family.ParentID}).Error)

	family.Parent().Get("/tasks").RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
}

func TestSignOutEndsBothTokensOfThatDeviceOnly(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	tablet := family.LogIn()

	family.Child().Post("/auth/logout", nil).RequireSuccess()

	family.Child().Get("/me").RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
	family.Parent().Get("/me").RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
	tablet.Parent().Get("/tasks").RequireSuccess()
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sessionID := apitest.Decode[openapi.Me](server.SignUp().Child().Get("/me")).Device.ID
	foreignToken, err := token.NewSigner([]byte("another secret"), server.Clock).SignSessionToken(sessionID)
	require.NoError(t, err)

	response := server.NewClient(foreignToken).Get("/me")

	response.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
}

func TestPasswordGivesAParentTokenBeforeThereIsAPin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.SignUp().Child().Post("/auth/password-check", apitest.Object{"password": apitest.Password})

	parent := server.NewClient(apitest.Decode[openapi.ParentToken](response).ParentToken)
	parent.Post("/families", apitest.NewFamilyInput()).RequireSuccess()
}

func TestWrongPasswordChecksAreForbiddenAndLimited(t *testing.T) {
	t.Parallel()
	device := apitest.NewServer(t).CreateFamily().Child()
	body := apitest.Object{"password": "wrong"}

	for range 10 {
		device.Post("/auth/password-check", body).RequireProblem(http.StatusForbidden, openapi.ErrorCodeWrongPassword)
	}
	device.Post("/auth/password-check", body).RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestPasswordCheckOnAChildDeviceNeedsAMemberID(t *testing.T) {
	t.Parallel()
	device := apitest.NewServer(t).CreateFamily().AddChildDevice()

	response := device.Post("/auth/password-check", apitest.Object{"password": apitest.Password})

	response.RequireFieldError("memberId", openapi.FieldErrorCodeRequired)
}
