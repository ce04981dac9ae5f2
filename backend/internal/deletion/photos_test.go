package deletion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestPhotoRemovalSkipsAnUploadInProgress(t *testing.T) {
	t.Parallel()
	hook := &apitest.PhotoHook{}
	server := apitest.NewServer(t, hook.Install)
	hook.AfterPut = server.RunJobs
	family := server.CreateFamily()

	uploaded := apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(family.CreateInstance(nil).ID))

	family.Parent().Get(uploaded.PhotoURL).RequireSuccess()
}

func TestPhotoRemovalFinishesAfterAnOutageOfTheStore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	addHistory(family)
	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()
	server.PhotoStore.SetUnavailable(true)
	require.Error(t, server.Queue.RunPeriodicJobs(t.Context()))

	server.PhotoStore.SetUnavailable(false)

	assert.Empty(t, listStoredPhotos(t, server))
}

func TestReplacedPhotoIsRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.CreateInstance(nil)

	family.Child().UploadPhoto(instance.ID).RequireSuccess()
	family.Child().UploadPhoto(instance.ID).RequireSuccess()

	assert.Len(t, listStoredPhotos(t, server), 1)
}
