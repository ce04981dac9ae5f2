package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
)

// A cascade through a foreign key without an index scans the rows of every family.
func TestEveryForeignKeyHasAnIndex(t *testing.T) {
	t.Parallel()
	var unindexedConstraints []string

	err := apitest.NewDatabase(t).Raw(`
		SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
	).Find(&unindexedConstraints).Error

	require.NoError(t, err)
	assert.Empty(t, unindexedConstraints)
}

func TestEveryConstraintIsValidated(t *testing.T) {
	t.Parallel()
	var unvalidatedConstraints []string

	err := apitest.NewDatabase(t).Raw("SELECT conname FROM pg_constraint WHERE NOT convalidated").Find(&unvalidatedConstraints).Error

	require.NoError(t, err)
	assert.Empty(t, unvalidatedConstraints)
}
