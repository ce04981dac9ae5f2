package account_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/openapi"
)

func requestReset(server *apitest.Server, email string) *apitest.Response {
	defer server.Queue.WaitUntilIdle()
	return server.NewClient("").Post("/auth/password-reset", apitest.Object{"email": email})
}

func requestResetCode(server *apitest.Server, family *apitest.Family) string {
	requestReset(server, family.Email).RequireSuccess()
	messages := server.MailSender.ListMessages()
	return regexp.MustCompile(`\d{8}`).FindString(messages[len(messages)-1].Text)
}

func confirmReset(server *apitest.Server, family *apitest.Family, code string) *apitest.Response {
	body := apitest.Object{"email": family.Email, "code": code, "password": newPassword}
	return server.NewClient("").Post("/auth/password-reset/confirm", body)
}

func TestResetCodeSetsTheNewPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	confirmReset(server, family, requestResetCode(server, family)).RequireSuccess()

	logIn(server, family, newPassword).RequireSuccess()
}

func TestResetSignsInAndEndsTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	tokens := apitest.Decode[openapi.Tokens](confirmReset(server, family, requestResetCode(server, family)))

	assert.Equal(t, family.ID, server.NewClient(tokens.ParentToken).GetMe().Family.ID)
	family.Child().RequireSessionEnded()
}

func TestResetCodeIgnoresSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, family)

	confirmReset(server, family, code[:4]+" "+code[4:]).RequireSuccess()
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, family)

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return confirmReset(server, family, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 2}, apitest.CountStatuses(responses))
}

func TestResetCodeExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, family)

	server.Clock.Advance(15 * time.Minute)

	confirmReset(server, family, code).RequireFieldError("code", openapi.FieldErrorCodeInvalid)
}

func TestFiveWrongAttemptsInvalidateTheResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, family)

	for range 5 {
		confirmReset(server, family, "1").RequireFieldError("code", openapi.FieldErrorCodeInvalid)
	}

	confirmReset(server, family, code).RequireFieldError("code", openapi.FieldErrorCodeInvalid)
}

func TestNewResetCodeAllowsNewAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	requestResetCode(server, family)
	for range 5 {
		confirmReset(server, family, "1")
	}

	confirmReset(server, family, requestResetCode(server, family)).RequireSuccess()
}

func TestResetCodeOfAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, server.CreateFamily())

	confirmReset(server, family, code).RequireFieldError("code", openapi.FieldErrorCodeInvalid)
}

func TestUnknownAddressGetsTheSameResponseAndNoMail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	expected, actual := requestReset(server, family.Email), requestReset(server, "nobody@example.com")

	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
	assert.Len(t, server.MailSender.ListMessages(), 1)
}

func TestAnAddressGetsFiveResetCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for range 5 {
		requestReset(server, strings.ToUpper(family.Email)).RequireSuccess()
	}

	requestReset(server, family.Email).RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestPasswordChangeInvalidatesTheResetCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	code := requestResetCode(server, family)

	changePassword(family, apitest.Password, newPassword).RequireSuccess()

	confirmReset(server, family, code).RequireFieldError("code", openapi.FieldErrorCodeInvalid)
}

func TestOneClientGetsTwentyResetMailsAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.HourlySignUpLimit = 0 })
	for index := range 20 {
		requestReset(server, fmt.Sprintf("parent%d@example.com", index)).RequireSuccess()
	}

	requestReset(server, "another@example.com").RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestResetIgnoresTheCaseOfTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.Email = strings.ToUpper(family.Email)

	confirmReset(server, family, requestResetCode(server, family)).RequireSuccess()
}
