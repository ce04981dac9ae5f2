package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// testDayCount has every kind of day, and keeps the tests quick.
const testDayCount = 4

func seedServer(t *testing.T, server *apitest.Server) (isCreated bool) {
	isCreated, err := seedFamily(t.Context(), server.DB, server.PhotoStore, server.Clock.Now(), testDayCount)
	require.NoError(t, err)
	return isCreated
}

func seedAndLogIn(t *testing.T) *apitest.Client {
	server := apitest.NewServer(t)
	require.True(t, seedServer(t, server))
	login := server.NewClient("").Post("/auth/login", apitest.Object{"email": email, "password": password})
	return server.NewClient(apitest.Decode[openapi.Tokens](login).ParentToken)
}

func TestPrintedLoginAndPinWork(t *testing.T) {
	t.Parallel()
	parent := seedAndLogIn(t)

	parentID := *apitest.Decode[openapi.Me](parent.Get("/me")).MemberID

	parent.Post("/members/"+parentID+"/pin-check", apitest.Object{"pin": pin}).RequireSuccess()
}

func TestReviewQueueHasAReadablePhoto(t *testing.T) {
	t.Parallel()
	parent := seedAndLogIn(t)

	photoCount := 0
	for _, instance := range apitest.Decode[openapi.InstanceList](parent.Get("/instances?state=pending")).Items {
		if instance.PhotoURL != nil {
			parent.Get(*instance.PhotoURL).RequireSuccess()
			photoCount++
		}
	}

	assert.Positive(t, photoCount)
}

func TestPurchaseAwaitsItsHandover(t *testing.T) {
	t.Parallel()
	parent := seedAndLogIn(t)

	assert.NotEmpty(t, apitest.Decode[openapi.PurchaseList](parent.Get("/purchases?state=bought")).Items)
}

func TestSecondRunChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seedServer(t, server)
	expected := server.CountRows("star_transactions")

	assert.False(t, seedServer(t, server))

	assert.Equal(t, expected, server.CountRows("star_transactions"))
}

func TestRunsThatEndAtTheSameTimeGiveTheSameHistory(t *testing.T) {
	t.Parallel()
	var histories [2][]string
	for index := range histories {
		// The subtest releases its database before the next run takes one.
		t.Run("run", func(t *testing.T) {
			for _, event := range apitest.Decode[openapi.FeedEventList](seedAndLogIn(t).Get("/feed?limit=100")).Items {
				histories[index] = append(histories[index], event.CreatedAt.String()+" "+event.Text)
			}
		})
	}

	assert.NotEmpty(t, histories[0])
	assert.Equal(t, histories[0], histories[1])
}
