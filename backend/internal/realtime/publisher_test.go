package realtime_test

import (
	"crypto/rand"
	"testing"

	"github.com/gorilla/websocket"

	"tidystar/backend/dev/fake"
	"tidystar/backend/internal/realtime"
)

func TestInProcessPublisher(t *testing.T) {
	server := startServer(t, realtime.HandlerOptions{})

	runPublisherContract(t, fake.NewPublisher(server.hub), server)
}

// runPublisherContract relies on events arriving in order: a socket that receives the second of two
// events first was not sent the first.
func runPublisherContract(t *testing.T, publisher realtime.Publisher, server *testServer) {
	t.Run("an event reaches every socket of its family once", func(t *testing.T) {
		familyID := rand.Text()
		child := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "tablet"})
		parent := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "phone", IsParent: true})

		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "first"})
		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "second"})

		for _, client := range []*testClient{child, parent} {
			client.assertNextEvent(t, "first")
			client.assertNextEvent(t, "second")
		}
	})

	t.Run("an event does not reach another family", func(t *testing.T) {
		familyID := rand.Text()
		client := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "tablet"})

		publisher.Publish(realtime.Event{FamilyID: rand.Text(), Type: "other_family"})
		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "own_family"})

		client.assertNextEvent(t, "own_family")
	})

	t.Run("a parents-only event does not reach a child", func(t *testing.T) {
		familyID := rand.Text()
		child := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "tablet"})
		parent := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "phone", IsParent: true})

		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "private", ParentsOnly: true})
		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "public"})

		parent.assertNextEvent(t, "private")
		child.assertNextEvent(t, "public")
	})

	t.Run("session_ended closes only that session", func(t *testing.T) {
		familyID := rand.Text()
		revoked := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "tablet"})
		kept := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "phone"})

		publisher.Publish(realtime.Event{FamilyID: familyID, Type: realtime.TypeSessionEnded, SessionID: "tablet"})
		publisher.Publish(realtime.Event{FamilyID: familyID, Type: "later"})

		revoked.assertNextEvent(t, realtime.TypeSessionEnded)
		revoked.assertClosed(t, websocket.CloseNormalClosure)
		kept.assertNextEvent(t, "later")
	})

	t.Run("session_ended without a session closes the whole family", func(t *testing.T) {
		familyID := rand.Text()
		tablet := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "tablet"})
		phone := server.connect(t, realtime.Subscriber{FamilyID: familyID, SessionID: "phone"})

		publisher.Publish(realtime.Event{FamilyID: familyID, Type: realtime.TypeSessionEnded})

		for _, client := range []*testClient{tablet, phone} {
			client.assertNextEvent(t, realtime.TypeSessionEnded)
			client.assertClosed(t, websocket.CloseNormalClosure)
		}
	})

	t.Run("a session without a family receives only its own events", func(t *testing.T) {
		sessionID := rand.Text()
		client := server.connect(t, realtime.Subscriber{SessionID: sessionID})

		publisher.Publish(realtime.Event{Type: "unaddressed"})
		publisher.Publish(realtime.Event{Type: "addressed", SessionID: sessionID})

		client.assertNextEvent(t, "addressed")
	})
}
