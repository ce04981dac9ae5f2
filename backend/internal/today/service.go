package today

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
)

var instanceOrder = pagination.Order{
	DateColumn: "instances.date",
	TimeColumn: "instances.due_at",
	IDColumn:   "instances.id",
}

// Service reads days and instances.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// ListDays returns the end of the open day and of each later day of the horizon.
func (s *Service) ListDays(ctx context.Context, familyID string) (openapi.DayList, error) {
	caller := requestcontext.GetCaller(ctx)
	if err := caller.RequireFamily(familyID); err != nil {
		return openapi.DayList{}, err
	}
	family := &caller.Family
	days := []openapi.Day{{Date: family.OpenDate, EndsAt: family.DayEndsAt}}
	for dayIndex := range schedule.HorizonDayCount {
		date := family.OpenDate.AddDays(dayIndex + 1)
		days = append(days, openapi.Day{Date: date, EndsAt: calendar.ComputeDayEnd(date, family.Location())})
	}
	return openapi.DayList{Items: days}, nil
}

// ListInstances returns a page of the instances that the caller may see, oldest first.
func (s *Service) ListInstances(ctx context.Context, params openapi.ListInstancesParams) (openapi.InstanceList, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	if params.ChildID != nil {
		if _, err := caller.FindChild(db, *params.ChildID); err != nil {
			return openapi.InstanceList{}, err
		}
	}
	rows, nextCursor, err := findInstancePage(db, caller, params)
	items := dto.ConvertAll(rows, func(row *model.InstanceWithPhoto) openapi.Instance {
		return dto.ToInstance(row, caller)
	})
	return openapi.InstanceList{Items: items, NextCursor: nextCursor}, err
}

func findInstancePage(
	db *gorm.DB, caller *access.Caller, params openapi.ListInstancesParams,
) ([]model.InstanceWithPhoto, *string, error) {
	query := model.SelectInstancesWithPhoto(db)
	if params.From != nil {
		query = query.Where("date >= ?", *params.From)
	}
	if params.To != nil {
		query = query.Where("date <= ?", *params.To)
	}
	if params.State != nil {
		query = database.WhereEnum(query, "state", *params.State)
	}
	// A child implies the family, and naming both makes the planner read the child's whole history.
	// Only the index of states needs the family.
	if params.State != nil || (params.ChildID == nil && !caller.IsLimited()) {
		query = query.Where("family_id = ?", caller.Family.ID)
	}

	page := pagination.Request{Cursor: params.Cursor, Limit: params.Limit}
	if params.ChildID != nil {
		query = query.Where("child_id = ?", *params.ChildID)
	} else if caller.IsLimited() {
		return pagination.FindMergedPage(query, "instances", caller.SelectVisibleChildren(db), instanceOrder, page, getInstanceKey)
	}
	return pagination.FindPage(query, instanceOrder, page, getInstanceKey)
}

func getInstanceKey(row *model.InstanceWithPhoto) pagination.Key {
	return pagination.Key{Date: row.Date, Time: row.DueAt, ID: row.ID}
}
