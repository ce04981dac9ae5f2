package photo_test

import (
	"crypto/rand"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/photo"
)

func TestDirectoryStore(t *testing.T) {
	runStoreContract(t, fake.NewPhotoStore(t.TempDir()))
}

func runStoreContract(t *testing.T, store photo.Store) {
	putPhoto := func(t *testing.T, content string) string {
		key := "family/" + rand.Text() + ".jpg"
		require.NoError(t, store.Put(t.Context(), key, []byte(content)))
		return key
	}
	readPhoto := func(t *testing.T, key string) string {
		reader, err := store.Open(t.Context(), key)
		require.NoError(t, err)
		defer reader.Close()
		content, err := io.ReadAll(reader)
		require.NoError(t, err)
		return string(content)
	}

	t.Run("Open returns what Put stored", func(t *testing.T) {
		key := putPhoto(t, "\xFF\xD8\x00content")

		assert.Equal(t, "\xFF\xD8\x00content", readPhoto(t, key))
	})

	t.Run("Put replaces previous content", func(t *testing.T) {
		key := putPhoto(t, "previous content")

		require.NoError(t, store.Put(t.Context(), key, []byte("new")))

		assert.Equal(t, "new", readPhoto(t, key))
	})

	t.Run("Open reports a missing key", func(t *testing.T) {
		_, err := store.Open(t.Context(), "family/missing.jpg")

		assert.ErrorIs(t, err, photo.ErrNotFound)
	})

	t.Run("Delete removes only its key", func(t *testing.T) {
		deletedKey, keptKey := putPhoto(t, "deleted"), putPhoto(t, "kept")

		require.NoError(t, store.Delete(t.Context(), deletedKey))

		_, err := store.Open(t.Context(), deletedKey)
		require.ErrorIs(t, err, photo.ErrNotFound)
		assert.Equal(t, "kept", readPhoto(t, keptKey))
	})

	t.Run("Delete accepts a missing key", func(t *testing.T) {
		assert.NoError(t, store.Delete(t.Context(), "family/missing.jpg"))
	})
}
