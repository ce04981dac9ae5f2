package account_test

import (
	"net/http"
	"strings"
	"testing"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

const newPassword = "battery staple"

func changePassword(family *apitest.Family, currentPassword, password string) *apitest.Response {
	return family.Parent().Put("/account/password", apitest.Object{"currentPassword": currentPassword, "newPassword": password})
}

func logIn(server *apitest.Server, family *apitest.Family, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/login", apitest.Object{"email": family.Email, "password": password})
}

func checkPin(family *apitest.Family, pin string) *apitest.Response {
	return family.Child().Post("/members/"+family.ParentID+"/pin-check", apitest.Object{"pin": pin})
}

func TestChangedPasswordReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	changePassword(family, apitest.Password, newPassword).RequireSuccess()

	logIn(server, family, apitest.Password).RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
	logIn(server, family, newPassword).RequireSuccess()
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	changePassword(family, "not the password", newPassword).RequireProblem(http.StatusForbidden, openapi.ErrorCodeWrongPassword)
}

func TestPasswordChangeRefusesMoreThan72Bytes(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	response := changePassword(family, apitest.Password, strings.Repeat("é", 37))

	response.RequireFieldError("newPassword", openapi.FieldErrorCodeTooLong)
}

func TestPasswordChangeEndsOnlyTheAccountsOtherSessions(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	otherPhone, childDevice := family.LogIn(), family.JoinByCode()

	changePassword(family, apitest.Password, newPassword).RequireSuccess()

	otherPhone.Child().RequireSessionEnded()
	family.Child().Get("/me").RequireSuccess()
	childDevice.Get("/me").RequireSuccess()
}

func TestChangedPinReplacesTheOldOne(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Parent().Put("/account/pin", apitest.Object{"pin": "1357"}).RequireSuccess()

	checkPin(family, apitest.Pin).RequireProblem(http.StatusForbidden, openapi.ErrorCodeWrongPin)
	checkPin(family, "1357").RequireSuccess()
}

func TestPinChangeClearsTheLockout(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for range 5 {
		checkPin(family, "0000")
	}

	family.Parent().Put("/account/pin", apitest.Object{"pin": "1357"}).RequireSuccess()

	checkPin(family, "1357").RequireSuccess()
}
