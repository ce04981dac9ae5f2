package account_test

import (
	"net/http"
	"testing"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

const newPin = "1357"

// unlockParent enters the parent's PIN on device, and returns a client with the parent token.
func unlockParent(server *apitest.Server, parent *apitest.Family, device *apitest.Client, pin string) *apitest.Client {
	response := device.Post("/members/"+parent.ParentID+"/pin-check", apitest.Object{"pin": pin})
	return server.NewClient(apitest.Decode[openapi.ParentToken](response).ParentToken)
}

func changePin(family *apitest.Family) {
	family.Parent().Put("/account/pin", apitest.Object{"pin": newPin}).RequireSuccess()
}

func TestNewSecretRevokesTheParentTokenOnAChildDevice(t *testing.T) {
	t.Parallel()
	changes := map[string]func(*apitest.Server, *apitest.Family){
		"password change": func(_ *apitest.Server, family *apitest.Family) {
			changePassword(family, apitest.Password, newPassword).RequireSuccess()
		},
		"password reset": func(server *apitest.Server, family *apitest.Family) {
			confirmReset(server, family, requestResetCode(server, family)).RequireSuccess()
		},
		"PIN change": func(_ *apitest.Server, family *apitest.Family) { changePin(family) },
	}
	for name, changeSecret := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			family := server.CreateFamily()
			unlocked := unlockParent(server, family, family.JoinByCode(), apitest.Pin)

			changeSecret(server, family)

			unlocked.Get("/tasks").RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
		})
	}
}

func TestNewSecretKeepsTheParentTokenOfTheDeviceThatSetIt(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	parent := family.Parent()

	changePin(family)
	changePassword(family, apitest.Password, newPassword).RequireSuccess()

	parent.Get("/tasks").RequireSuccess()
}

func TestNewSecretKeepsTheOtherParentsToken(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	otherParent := family.AddParent().Parent()

	changePin(family)
	changePassword(family, apitest.Password, newPassword).RequireSuccess()

	otherParent.Get("/tasks").RequireSuccess()
}

func TestNewPinUnlocksADeviceWhoseParentTokenWasRevoked(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	childDevice := family.JoinByCode()

	changePin(family)

	unlockParent(server, family, childDevice, newPin).Get("/tasks").RequireSuccess()
}
