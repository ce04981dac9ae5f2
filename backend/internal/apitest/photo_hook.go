package apitest

import (
	"context"

	"tidystar/backend/internal/app"
	"tidystar/backend/internal/photo"
)

// PhotoHook runs AfterPut when a photo has been stored, which is before the upload attaches it to its instance.
type PhotoHook struct {
	photo.Store
	AfterPut func()
}

// Install is an option of NewServer.
func (h *PhotoHook) Install(dependencies *app.Dependencies) {
	h.Store, dependencies.PhotoStore = dependencies.PhotoStore, h
}

// Put implements photo.Store.
func (h *PhotoHook) Put(ctx context.Context, key string, content []byte) error {
	defer h.AfterPut()
	return h.Store.Put(ctx, key, content)
}
