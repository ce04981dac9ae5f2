package push

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"maps"
	"time"

	"tidystar/backend/internal/i18n"
	"tidystar/backend/internal/openapi"
)

// notifyTimeout bounds how long a push provider can delay the response to a write.
const notifyTimeout = 2 * time.Second

// Notice is a push to a family's parents.
type Notice struct {
	// Type selects the title, and the body unless Body is set, from the texts of the recipient's language.
	Type openapi.LiveEventType
	// Body is the family's own text, such as the title of a task.
	Body string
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
	recipients, err := n.Registry.ListParentRecipients(ctx, familyID, notice.ActorID)
	for _, recipient := range recipients {
		text := i18n.GetTexts(recipient.Language).Notices[notice.Type]
		err = errors.Join(err, n.Sender.Send(ctx, recipient.Token, text.Title, cmp.Or(notice.Body, text.Body), data))
	}
	if err != nil {
		n.Logger.WarnContext(ctx, "send push", "type", notice.Type, "error", err)
	}
}
