package push_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/push"
)

func TestEverySenderAcceptsANotificationWithoutData(t *testing.T) {
	for _, sender := range []push.Sender{push.DiscardSender{}, fake.NewPushSender()} {
		assert.NoError(t, sender.Send(t.Context(), "token", "Title", "Body", nil), "sender %T", sender)
	}
}

func TestMemorySenderRecordsNotifications(t *testing.T) {
	sender := fake.NewPushSender()
	expected := fake.Push{Token: "token", Title: "Title", Body: "Body", Data: map[string]string{"type": "review_pending"}}

	require.NoError(t, sender.Send(t.Context(), expected.Token, expected.Title, expected.Body, expected.Data))

	assert.Equal(t, []fake.Push{expected}, sender.ListPushes())
}
