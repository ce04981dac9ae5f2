// Package photo turns uploads into sanitized JPEG images and stores them.
package photo

import (
	"context"
	"errors"
	"io"
)

// ContentType is the media type of every stored photo.
const ContentType = "image/jpeg"

// ErrNotFound is returned by Store.Open when no photo has the key.
var ErrNotFound = errors.New("photo not found")

// Store holds photos by key. A key is a slash-separated relative path.
type Store interface {
	// Put stores content under key, replacing any previous content.
	Put(ctx context.Context, key string, content []byte) error
	// Open returns the content under key, which the caller must close, or ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadCloser, error)
	// Delete removes the content under key. A missing key is not an error, so it can be retried.
	Delete(ctx context.Context, key string) error
}
