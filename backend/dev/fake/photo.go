package fake

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"sync/atomic"

	"tidystar/backend/internal/photo"
)

var errPhotoStoreUnavailable = errors.New("photo store is unavailable")

// PhotoStore is a photo.Store with one file per key under a directory.
type PhotoStore struct {
	directory     string
	isUnavailable atomic.Bool
}

// NewPhotoStore returns a store in directory, which the first Put creates.
func NewPhotoStore(directory string) *PhotoStore {
	return &PhotoStore{directory: directory}
}

// SetUnavailable simulates an outage: while it is set, Put, Open and Delete fail.
func (s *PhotoStore) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// Put implements photo.Store.
func (s *PhotoStore) Put(_ context.Context, key string, content []byte) error {
	path, err := s.resolvePath(key)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

// Open implements photo.Store.
func (s *PhotoStore) Open(_ context.Context, key string) (io.ReadCloser, error) {
	path, err := s.resolvePath(key)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, photo.ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	return file, nil
}

// Delete implements photo.Store.
func (s *PhotoStore) Delete(_ context.Context, key string) error {
	path, err := s.resolvePath(key)
	if err != nil {
		return err
	}
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// ListKeys returns the keys of all stored photos.
func (s *PhotoStore) ListKeys() ([]string, error) {
	var keys []string
	err := fs.WalkDir(os.DirFS(s.directory), ".", func(key string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			keys = append(keys, key)
		}
		return err
	})
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	return keys, err
}

func (s *PhotoStore) resolvePath(key string) (string, error) {
	if s.isUnavailable.Load() {
		return "", errPhotoStoreUnavailable
	}
	relativePath, err := filepath.Localize(key)
	if err != nil {
		return "", fmt.Errorf("photo key %q: %w", key, err)
	}
	return filepath.Join(s.directory, relativePath), nil
}
