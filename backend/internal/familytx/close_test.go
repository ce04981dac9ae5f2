package familytx_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
)

func TestCloseFinishesAfterItsRequestIsCanceled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := model.Family{ID: server.CreateFamily().ID}
	require.NoError(t, server.DB.Take(&family).Error)
	expected := family.OpenDate.AddDays(1)
	server.AdvanceDays(1)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("cancel", func(*gorm.DB) { cancel() }))

	err := familytx.NewRunner(server.DB, server.Clock, server.Publisher, nil).CloseElapsedDays(ctx, &family)

	require.NoError(t, err)
	require.ErrorIs(t, ctx.Err(), context.Canceled)
	assert.Equal(t, expected, family.OpenDate)
}
