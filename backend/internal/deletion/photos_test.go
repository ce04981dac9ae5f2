package deletion_test

import (
	"context"
	"testing"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/app"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

// observedStore calls afterPut when an object is stored, which is before the upload has attached it.
type observedStore struct {
	photo.Store
	afterPut func()
}

func (s observedStore) Put(ctx context.Context, key string, content []byte) error {
	defer s.afterPut()
	return s.Store.Put(ctx, key, content)
}

func TestPhotoRemovalSkipsAnUploadInProgress(t *testing.T) {
	t.Parallel()
	var server *apitest.Server
	server = apitest.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PhotoStore = observedStore{dependencies.PhotoStore, func() { server.RunJobs() }}
	})
	family := server.CreateFamily()

	uploaded := apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(family.CreateInstance(nil).ID))

	family.Parent().Get(uploaded.PhotoURL).RequireSuccess()
}
