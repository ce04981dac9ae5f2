package feed

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/requestcontext"
)

// namesByID is the same for every row, so PostgreSQL reads the members once instead of once for each event.
const namesByID = `(SELECT jsonb_object_agg(id, display_name) FROM members WHERE family_id = ?)`

// Names are read from the members, so that a rename or a deletion also applies to past events.
const eventColumns = `id, child_id, type, title, icon, amount, achievement_id, reason, created_at,
	` + namesByID + ` ->> child_id AS child_name,
	CASE WHEN parent_id IS NOT NULL THEN ` + namesByID + ` ->> parent_id END AS parent_name,
	CASE WHEN type = 'purchase' THEN (SELECT state FROM purchases WHERE id = feed_events.ref_id) END AS purchase_state`

type eventRow struct {
	model.FeedEvent
	ChildName     string
	ParentName    string
	PurchaseState openapi.PurchaseState
}

// Service reads the feed.
type Service struct {
	DB *gorm.DB
}

// ListFeedEvents returns a page of the feed, newest first. The feed is what siblings share, so it ignores a
// device's limit, and it shows penalties only to parents.
func (s *Service) ListFeedEvents(ctx context.Context, params openapi.ListFeedEventsParams) (openapi.FeedEventList, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	query := db.Table("feed_events").Select(eventColumns, caller.Family.ID, caller.Family.ID)
	if params.ChildID == nil {
		query = query.Where("family_id = ?", caller.Family.ID)
	} else {
		child, err := caller.FindMember(db, *params.ChildID, model.RoleChild)
		if err != nil {
			return openapi.FeedEventList{}, err
		}
		query = query.Where("child_id = ?", child.ID)
	}
	if !caller.IsParent() {
		query = query.Where("NOT (type = 'adjustment' AND amount < 0)")
	}

	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	rows, nextCursor, err := pagination.FindPage(query, pagination.NewestFirst("feed_events"), page,
		func(row *eventRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	items := dto.ConvertAll(rows, func(row *eventRow) openapi.FeedEvent { return toFeedEvent(row, &caller.Family) })
	return openapi.FeedEventList{Items: items, NextCursor: nextCursor}, err
}

func toFeedEvent(row *eventRow, family *model.Family) openapi.FeedEvent {
	location := family.Location()
	return openapi.FeedEvent{
		ID:            row.ID,
		FamilyID:      family.ID,
		ChildID:       row.ChildID,
		Type:          openapi.FeedEventType(row.Type),
		Text:          formatText(row),
		ChildName:     row.ChildName,
		Title:         dto.OmitZero(row.Title),
		Icon:          dto.OmitZero(row.Icon),
		Amount:        dto.OmitZero(row.Amount),
		AchievementID: dto.OmitZero(openapi.AchievementID(row.AchievementID)),
		Reason:        dto.OmitZero(row.Reason),
		ParentName:    dto.OmitZero(row.ParentName),
		PurchaseState: dto.OmitZero(row.PurchaseState),
		CreatedAt:     row.CreatedAt,
		Date:          calendar.DateOf(row.CreatedAt, location),
		Time:          calendar.FormatLocalTime(row.CreatedAt, location),
	}
}

func formatText(row *eventRow) string {
	switch {
	case row.Type == model.FeedCompletion:
		return row.ChildName + " completed " + row.Title
	case row.Type == model.FeedPurchase:
		return row.ChildName + " bought " + row.Title
	case row.Type == model.FeedAchievement:
		return row.ChildName + " earned a medal"
	case row.Amount < 0:
		return row.ChildName + " got a penalty: " + row.Reason
	default:
		return row.ChildName + " got a bonus: " + row.Reason
	}
}
