//go:build integration

package photo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/servicetest"
)

func TestIntegrationS3Store(t *testing.T) {
	runStoreContract(t, photo.NewS3Store(servicetest.GetS3Options(t)))
}

func TestIntegrationS3RefusalIsNotAMissingPhoto(t *testing.T) {
	options := servicetest.GetS3Options(t)
	options.SecretAccessKey = "wrong-secret"

	_, err := photo.NewS3Store(options).Open(t.Context(), "family/missing.jpg")

	require.Error(t, err)
	assert.NotErrorIs(t, err, photo.ErrNotFound)
}
