package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func signUp(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/signup", apitest.Object{"email": email, "password": password})
}

func logIn(client *apitest.Client, email, password string) *apitest.Response {
	return client.Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	signUp(client, " Alex@Example.com ", apitest.Password).RequireSuccess()

	logIn(client, "alex@EXAMPLE.com", apitest.Password).RequireSuccess()
	signUp(client, "ALEX@example.com", apitest.Password).RequireProblem(http.StatusConflict, openapi.ErrorCodeEmailTaken)
}

func TestPasswordIsNotTrimmed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	signUp(client, "alex@example.com", " spaced password ").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, logIn(client, "alex@example.com", "spaced password").Status)
	assert.Equal(t, http.StatusOK, logIn(client, "alex@example.com", " spaced password ").Status)
}

func TestPasswordOfMoreThan72BytesIsRefused(t *testing.T) {
	t.Parallel()
	response := signUp(apitest.NewServer(t).NewClient(""), "alex@example.com", strings.Repeat("ü", 37))

	response.RequireFieldError("password", openapi.FieldErrorCodeTooLong)
}

func TestPasswordWithBytesBeyondThe72ndDoesNotMatch(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	password := strings.Repeat("a", 72)
	signUp(client, "alex@example.com", password).RequireSuccess()

	response := logIn(client, "alex@example.com", password+"b")

	response.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
}

func TestUnknownEmailAndWrongPasswordGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	unknown := logIn(server.NewClient(""), "nobody@example.com", apitest.Password)
	wrong := logIn(server.NewClient(""), server.SignUp().Email, "wrong password")

	wrong.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrong.Body, unknown.Body)
}

func TestTenFailedSignInsBlockTheAccountAtThatAddressFor15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email, client := server.SignUp().Email, server.NewClient("")
	for range 10 {
		logIn(client, email, "wrong").RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
	}

	blocked := logIn(client, email, apitest.Password)

	blocked.RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	assert.Equal(t, "900", blocked.Header.Get("Retry-After"))
	logIn(client.WithAddress("192.0.2.2"), email, apitest.Password).RequireSuccess()
	server.Clock.Advance(15 * time.Minute)
	logIn(client, email, apitest.Password).RequireSuccess()
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.SignUp().Email

	for range 12 {
		logIn(server.NewClient(""), email, apitest.Password).RequireSuccess()
	}
}

func TestConcurrentSignInsCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.SignUp().Email

	responses := apitest.SendConcurrently(30, func(int) *apitest.Response { return logIn(server.NewClient(""), email, "wrong") })

	expected := map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}
	assert.Equal(t, expected, apitest.CountStatuses(responses))
}

func TestHundredFailedSignInsBlockTheAddress(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	for index := range 100 {
		assert.Equal(t, http.StatusUnauthorized, logIn(client, fmt.Sprintf("%d@example.com", index), "wrong").Status)
	}

	response := logIn(client, "another@example.com", "wrong")

	response.RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
}

func TestOneClientGetsTwentySignUpsAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.HourlySignUpLimit = 0 })

	responses := apitest.SendConcurrently(21, func(index int) *apitest.Response {
		// Neither another address of the same IPv6 network nor an untrusted header makes it another client.
		client := server.NewClient("").WithAddress(fmt.Sprintf("2001:db8::%d", index)).
			WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		return signUp(client, fmt.Sprintf("%d@example.com", index), apitest.Password)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusTooManyRequests: 1}, apitest.CountStatuses(responses))
}

func TestSignInAtTheDeviceLimitEndsTheAccountsOldestSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for range model.MaxDeviceCount - 2 {
		family.AddChildDevice()
	}
	server.AdvanceDays(1)
	tablet := family.LogIn()

	family.LogIn()

	assert.Equal(t, model.MaxDeviceCount, server.CountRows("sessions"))
	assert.Equal(t, http.StatusUnauthorized, family.Child().Get("/me").Status)
	assert.Equal(t, http.StatusOK, tablet.Child().Get("/me").Status)
}

func TestSignUpRefusesAnAddressThatCannotReceiveMail(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	for _, email := range []string{
		"alex@example.com,", "alex@example.com.", "alex@example..com", "alex,p@example.com", "<alex@example.com>",
		"mailto:alex@example.com",
	} {
		response := client.Post("/auth/signup", apitest.Object{"email": email, "password": apitest.Password})
		response.RequireFieldError("email", openapi.FieldErrorCodeInvalid)
	}
}

func TestSignUpAcceptsUncommonAddresses(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	for _, email := range []string{"a.o'neil+chores@mail.example.co.uk", "jörg@müller.example"} {
		client.Post("/auth/signup", apitest.Object{"email": email, "password": apitest.Password}).RequireSuccess()
	}
}
