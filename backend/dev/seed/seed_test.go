package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// Seeding takes seconds, so the subtests share one family.
func TestSeedFamily(t *testing.T) {
	server := apitest.NewServer(t)
	isCreated, err := seedFamily(t.Context(), server.DB, server.PhotoStore, server.Clock.Now())
	require.NoError(t, err)
	require.True(t, isCreated)
	login := server.NewClient("").Post("/auth/login", apitest.Object{"email": email, "password": password})
	parent := server.NewClient(apitest.Decode[openapi.Tokens](login).ParentToken)
	members := apitest.Decode[openapi.Me](parent.Get("/me")).Members

	t.Run("the printed PIN works", func(*testing.T) {
		parent.Post("/members/"+members[0].ID+"/pin-check", apitest.Object{"pin": pin}).RequireSuccess()
	})

	t.Run("each child has a goal in progress", func(t *testing.T) {
		require.Len(t, members, 1+len(children))
		for _, child := range members[1:] {
			assert.Positive(t, apitest.Decode[openapi.Goal](parent.Get("/members/"+child.ID+"/goal")).ProgressPercent)
		}
	})

	t.Run("a review with a photo waits", func(t *testing.T) {
		photoCount := 0
		for _, instance := range apitest.Decode[openapi.InstanceList](parent.Get("/instances?state=pending")).Items {
			if instance.PhotoURL != nil {
				parent.Get(*instance.PhotoURL).RequireSuccess()
				photoCount++
			}
		}
		assert.Positive(t, photoCount)
	})

	t.Run("a handover waits", func(t *testing.T) {
		assert.NotEmpty(t, apitest.Decode[openapi.PurchaseList](parent.Get("/purchases?state=bought")).Items)
	})

	t.Run("a second run changes nothing", func(t *testing.T) {
		expected := server.CountRows("star_transactions")

		isCreated, err := seedFamily(t.Context(), server.DB, server.PhotoStore, server.Clock.Now())

		require.NoError(t, err)
		assert.False(t, isCreated)
		assert.Equal(t, expected, server.CountRows("star_transactions"))
	})
}
