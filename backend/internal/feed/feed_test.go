package feed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/ledger"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func listEvents(client *apitest.Client, query string) []openapi.FeedEvent {
	return apitest.Decode[openapi.FeedEventList](client.Get("/feed?" + query)).Items
}

func postEntry(t *testing.T, server *apitest.Server, entry ledger.Entry) {
	_, err := ledger.PostEntry(server.DB, server.Clock.Now(), entry)
	require.NoError(t, err)
}

func TestApprovalAddsACompletionInLocalTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.SetTime("2027-03-02T03:15:00Z")

	family.Complete(family.CreateInstance(apitest.Object{"icon": "toothbrush"}).ID)

	events := listEvents(family.Child(), "")
	actual := events[len(events)-1]
	expected := openapi.FeedEvent{
		ID:        actual.ID,
		FamilyID:  family.ID,
		ChildID:   family.ChildID,
		Type:      openapi.FeedEventTypeCompletion,
		Text:      "Mia completed Brush teeth",
		ChildName: "Mia",
		Title:     new("Brush teeth"),
		Icon:      new("toothbrush"),
		Amount:    new(5),
		CreatedAt: server.Clock.Now(),
		Date:      calendar.MustParseDate("2027-03-01"),
		Time:      "22:15",
	}
	assert.Equal(t, expected, actual)
}

func TestAdjustmentNamesItsParentAndReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	postEntry(t, server, ledger.Entry{
		ChildID: family.ChildID, Kind: model.TransactionBonus, Amount: 3, Reason: "Kind words", ParentID: &family.ParentID,
	})

	actual := listEvents(family.Child(), "")[0]
	assert.Equal(t, openapi.FeedEventTypeAdjustment, actual.Type)
	assert.Equal(t, new("Alex"), actual.ParentName)
	assert.Equal(t, new("Kind words"), actual.Reason)
}

func TestPenaltyAppearsOnlyForParents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	postEntry(t, server, ledger.Entry{ChildID: family.ChildID, Kind: model.TransactionBonus, Amount: 3})

	postEntry(t, server, ledger.Entry{ChildID: family.ChildID, Kind: model.TransactionPenalty, Amount: -2})

	assert.Len(t, listEvents(family.Parent(), ""), 2)
	assert.Len(t, listEvents(family.Child(), ""), 1)
	assert.Len(t, listEvents(family.Child(), "childId="+family.ChildID), 1)
}

func TestFeedIsFilteredByChild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	leoID := family.AddChild("Leo")
	for _, childID := range []string{leoID, family.ChildID} {
		postEntry(t, server, ledger.Entry{ChildID: childID, Kind: model.TransactionBonus, Amount: 1})
	}

	actual := listEvents(family.Child(), "childId="+leoID)

	require.Len(t, actual, 1)
	assert.Equal(t, "Leo", actual[0].ChildName)
}

func TestFeedHasNoEventsOfAnotherFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	postEntry(t, server, ledger.Entry{ChildID: server.CreateFamily().ChildID, Kind: model.TransactionBonus, Amount: 1})

	assert.Empty(t, listEvents(server.CreateFamily().Parent(), ""))
}

func TestPagesRunNewestFirstAndIgnoreEventsAddedMeanwhile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	postBonus := func(amount int) {
		postEntry(t, server, ledger.Entry{ChildID: family.ChildID, Kind: model.TransactionBonus, Amount: amount})
	}
	for amount := range 4 {
		postBonus(amount + 1)
	}

	firstPage := apitest.Decode[openapi.FeedEventList](family.Child().Get("/feed?limit=2"))
	postBonus(99)
	lastPage := apitest.Decode[openapi.FeedEventList](family.Child().Get("/feed?limit=2&cursor=" + *firstPage.NextCursor))

	var actual []int
	for _, event := range append(firstPage.Items, lastPage.Items...) {
		actual = append(actual, *event.Amount)
	}
	assert.Equal(t, []int{4, 3, 2, 1}, actual)
	assert.Nil(t, lastPage.NextCursor)
}
