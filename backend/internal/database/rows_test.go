package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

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

func TestFindRowsScansNullAsTheZeroValue(t *testing.T) {
	t.Parallel()
	type plainRow struct {
		Stars     int
		Active    bool
		CreatedAt time.Time
	}
	query := apitest.NewServer(t).DB.Raw(`
		SELECT * FROM (VALUES (5, true, timestamptz '2027-03-01Z'), (NULL, NULL, NULL)) AS sample (stars, active, created_at)`)
	expected := []plainRow{{5, true, time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)}, {}}

	actual, err := database.FindRows[plainRow](query, 0)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestTakeRowReportsAMissingRow(t *testing.T) {
	t.Parallel()

	_, err := database.TakeRow[sampleRow](apitest.NewServer(t).DB.Raw("SELECT 'child' AS role WHERE false"))

	assert.ErrorIs(t, err, gorm.ErrRecordNotFound)
}
