package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestUploadOfADeviceRevokedWhileItSendsIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	device := family.JoinByCode()
	devicePath := "/devices/" + device.GetMe().Device.ID
	revokeDevice := func() { family.Parent().Delete(devicePath).RequireSuccess() }

	response := device.WithBodyHook(revokeDevice).UploadPhoto(family.CreateInstance(nil).ID)

	response.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
}

func TestUploadOfADeviceRevokedWhileThePhotoIsStoredIsRefused(t *testing.T) {
	t.Parallel()
	hook := &apitest.PhotoHook{}
	family := apitest.NewServer(t, hook.Install).CreateFamily()
	device := family.JoinByCode()
	devicePath := "/devices/" + device.GetMe().Device.ID
	hook.AfterPut = func() { family.Parent().Delete(devicePath).RequireSuccess() }

	response := device.UploadPhoto(family.CreateInstance(nil).ID)

	response.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
}

func TestSessionThatEndsDuringARequestCausesNoServerError(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		response := operation.send(family.Parent().WithBodyHook(family.Child().LogOut), request)

		assert.Less(t, response.Status, http.StatusInternalServerError, operation.id)
	})
}

func TestParentWhoIsRemovedDuringARequestCausesNoServerError(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		secondParent := family.AddParent()
		removeParent := func() { family.Parent().Delete("/members/" + secondParent.ParentID).RequireSuccess() }

		response := operation.send(secondParent.Parent().WithBodyHook(removeParent), request)

		assert.Less(t, response.Status, http.StatusInternalServerError, operation.id)
	})
}
