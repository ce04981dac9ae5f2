package today

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// The initial capacities of the lists of rows.
const (
	typicalChildCount    = 2
	typicalInstanceCount = 16
)

const childColumns = `id, display_name, avatar, star_balance, xp, current_streak, longest_streak, celebrated_level,
	(SELECT count(*) FROM instances
		WHERE family_id = members.family_id AND state = 'pending' AND child_id = members.id) AS pending_count,
	EXISTS (SELECT FROM tasks
		WHERE family_id = members.family_id AND active AND jsonb_exists(assignee_ids, members.id)) AS has_tasks,
	(SELECT coalesce(jsonb_agg(achievement_id ORDER BY earned_at, achievement_id), '[]') FROM earned_achievements
		WHERE child_id = members.id AND NOT is_seen) AS unseen_achievement_ids`

// isCurrentCondition matches the instances whose range of submit dates includes today. It is written as two
// cases so that each has an index that skips the family's history.
const isCurrentCondition = `family_id = @family_id AND (date = @today
	OR (first_submit_date < last_submit_date AND last_submit_date >= @today AND first_submit_date <= @today))`

type childRow struct {
	model.Member
	PendingCount         int
	HasTasks             bool
	UnseenAchievementIDs model.JSONList[openapi.AchievementID] `gorm:"column:unseen_achievement_ids"`
}

// GetToday returns the open day of each child that the caller may see, with two statements.
func (s *Service) GetToday(ctx context.Context, familyID string) (openapi.Today, error) {
	caller := requestcontext.GetCaller(ctx)
	if err := caller.RequireFamily(familyID); err != nil {
		return openapi.Today{}, err
	}
	db := s.DB.WithContext(ctx)
	children, err := listChildren(db, caller)
	if err != nil {
		return openapi.Today{}, fmt.Errorf("list children: %w", err)
	}
	instances, err := listCurrentInstances(db, caller)
	if err != nil {
		return openapi.Today{}, fmt.Errorf("list current instances: %w", err)
	}

	now := s.Clock.Now().UTC().Truncate(time.Millisecond)
	return openapi.Today{
		Date:      caller.Family.OpenDate,
		Time:      calendar.FormatLocalTime(now, caller.Family.Location()),
		Now:       now,
		DayEndsAt: caller.Family.DayEndsAt,
		Children: dto.ConvertAll(children, func(child *childRow) openapi.ChildToday {
			day := toChildToday(child)
			addInstances(&day, instances, caller)
			return day
		}),
	}, nil
}

func listChildren(db *gorm.DB, caller *access.Caller) ([]childRow, error) {
	query := database.SelectColumns(caller.SelectVisibleChildren(db), childColumns)
	return database.FindRows[childRow](query.Order("created_at, id"), typicalChildCount)
}

func listCurrentInstances(db *gorm.DB, caller *access.Caller) ([]model.InstanceWithPhoto, error) {
	query := model.SelectInstancesWithPhoto(db).
		Where(isCurrentCondition, map[string]any{"family_id": caller.Family.ID, "today": caller.Family.OpenDate})
	// Task IDs sort by creation, which keeps tasks with the same due time in the same order every day.
	query = caller.FilterVisibleChildren(query, "child_id").Order("due_at, task_id")
	return database.FindRows[model.InstanceWithPhoto](query, typicalInstanceCount)
}

func toChildToday(child *childRow) openapi.ChildToday {
	celebrations := openapi.Celebrations{AchievementIds: child.UnseenAchievementIDs}
	if child.Level() > child.CelebratedLevel {
		celebrations.Level = new(child.Level())
	}
	return openapi.ChildToday{
		ID:            child.ID,
		DisplayName:   child.DisplayName,
		Avatar:        child.Avatar,
		StarBalance:   child.StarBalance,
		Xp:            child.XP,
		Level:         child.Level(),
		CurrentStreak: child.CurrentStreak,
		LongestStreak: child.LongestStreak,
		PendingCount:  child.PendingCount,
		HasTasks:      child.HasTasks,
		Instances:     []openapi.Instance{},
		Resubmittable: []openapi.Instance{},
		ComingUp:      []openapi.Instance{},
		Celebrations:  celebrations,
	}
}

// addInstances sorts the child's share of the family's current instances into the lists of day.
func addInstances(day *openapi.ChildToday, instances []model.InstanceWithPhoto, caller *access.Caller) {
	today := caller.Family.OpenDate
	for index := range instances {
		instance := &instances[index]
		if instance.ChildID != day.ID {
			continue
		}
		switch {
		case instance.Date == today:
			day.Instances = append(day.Instances, dto.ToInstance(instance, caller))
			if !instance.IsOptional() || instance.IsPendingOrApproved() {
				day.TotalCount++
			}
			if instance.State == model.InstanceApproved {
				day.DoneCount++
			}
		case instance.Date.After(today):
			day.ComingUp = append(day.ComingUp, dto.ToInstance(instance, caller))
		case instance.State == model.InstanceRejected:
			day.Resubmittable = append(day.Resubmittable, dto.ToInstance(instance, caller))
		}
	}
}
