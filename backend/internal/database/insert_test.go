package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
)

func TestInsertMissingRowsStoresEveryValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.CreateFamily().CreateInstance(apitest.Object{
		"title": `<"Ü" \ 'x' ? @y>`, "steps": []string{"Wash", "Dry"}, "reminderMinutes": 0, "autoApprove": true,
	})
	expected := model.Instance{ID: created.ID}
	require.NoError(t, server.DB.Take(&expected).Error)
	require.NoError(t, server.DB.Delete(&expected).Error)

	require.NoError(t, database.InsertMissingRows(server.DB, []model.Instance{expected}))

	actual := model.Instance{ID: created.ID}
	require.NoError(t, server.DB.Take(&actual).Error)
	assert.Equal(t, expected, actual)
}

func TestInsertMissingRowsDoesNotUpdateAnExistingRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	created := family.CreateInstance(nil)
	duplicate := model.Instance{ID: created.ID}
	require.NoError(t, server.DB.Take(&duplicate).Error)
	duplicate.Title = "Changed"

	require.NoError(t, database.InsertMissingRows(server.DB, []model.Instance{duplicate}))

	assert.Equal(t, created.Title, family.GetInstance(created.ID).Title)
}
