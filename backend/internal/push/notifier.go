package push

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"time"

	"tidystar/backend/internal/openapi"
)

// notifyTimeout bounds how long a push provider can delay the response to a write.
const notifyTimeout = 2 * time.Second

// Notice is a push to a family's parents.
type Notice struct {
	Type  openapi.LiveEventType
	Title string
	Body  string
	// Data is sent along with Type.
	Data map[string]string
	// ActorID, if set, is the parent who caused the notice, and who does not get it.
	ActorID string
}

// Notifier sends notices to registered devices.
type Notifier struct {
	Registry *DeviceTokenRegistry
	Sender   Sender
	Logger   *slog.Logger
}

// NotifyParents sends notice to the family's parents. The change is already committed, so a failure is only logged.
func (n *Notifier) NotifyParents(ctx context.Context, familyID string, notice Notice) {
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()

	data := map[string]string{"type": string(notice.Type)}
	maps.Copy(data, notice.Data)
	tokens, err := n.Registry.ListParentTokens(ctx, familyID, notice.ActorID)
	for _, token := range tokens {
		err = errors.Join(err, n.Sender.Send(ctx, token, notice.Title, notice.Body, data))
	}
	if err != nil {
		n.Logger.WarnContext(ctx, "send push", "type", notice.Type, "error", err)
	}
}
