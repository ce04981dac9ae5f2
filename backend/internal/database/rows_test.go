package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

type sampleRow struct {
	Role  model.Role
	Stock *int
	Steps model.JSONList[string]
}

func TestFindRowsKeepsNoValueOfThePreviousRow(t *testing.T) {
	t.Parallel()
	query := apitest.NewServer(t).DB.Raw(`
		SELECT * FROM (VALUES ('child', 1, '["a"]'::jsonb), ('parent', 2, '["b"]'), (NULL, NULL, NULL)) AS sample (role, stock, steps)`)
	expected := []sampleRow{{model.RoleChild, new(1), []string{"a"}}, {model.RoleParent, new(2), []string{"b"}}, {}}

	actual, err := database.FindRows[sampleRow](query, 0)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestFindRowsIgnoresAColumnWithoutAField(t *testing.T) {
	t.Parallel()
	query := apitest.NewServer(t).DB.Raw("SELECT 1 AS added_later, 'child' AS role")

	actual, err := database.FindRows[sampleRow](query, 0)

	require.NoError(t, err)
	assert.Equal(t, []sampleRow{{Role: model.RoleChild}}, actual)
}
