package schedule

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
)

// previousTurnQuery returns the assignee who had the last turn before @date, with the tie-break of
// rotation.recordTurn. It skips the open instances that the reschedule is about to delete.
const previousTurnQuery = `
	SELECT child_id FROM instances
	WHERE task_id = @task_id AND date < @date AND child_id IN @assignee_ids AND (state <> 'open' OR due_at <= @now)
	ORDER BY date DESC, day_off_reason = '' DESC, child_id DESC LIMIT 1`

// rotation assigns the turns of one task. Each goes to the assignee after the one who had the previous turn,
// so the result depends on the task's instances and on no counter that an edit could reset.
type rotation struct {
	assigneeIDs []string
	// previousID is empty before the first turn.
	previousID string
	now        time.Time
}

// RescheduleTurns reassigns the upcoming turns of the family's tasks after a change to who is away.
func RescheduleTurns(db *gorm.DB, family *model.Family, now time.Time) error {
	var tasks []model.Task
	err := db.Where("family_id = ? AND active AND assignment_mode = 'take_turns'", family.ID).
		Find(&tasks, "deadline_date IS NULL OR deadline_date >= ?", family.OpenDate).Error
	if err != nil {
		return fmt.Errorf("list tasks with turns: %w", err)
	}
	for index := range tasks {
		if err := UpdateTask(db, family, now, &tasks[index]); err != nil {
			return err
		}
	}
	return nil
}

func loadRotation(db *gorm.DB, task *model.Task, firstDate calendar.Date, now time.Time) (*rotation, error) {
	turns := &rotation{assigneeIDs: task.AssigneeIDs, now: now}
	err := db.Raw(previousTurnQuery, map[string]any{
		"task_id":      task.ID,
		"date":         firstDate,
		"assignee_ids": turns.assigneeIDs,
		"now":          now,
	}).Scan(&turns.previousID).Error
	if err != nil {
		return nil, fmt.Errorf("find the turn before %s: %w", firstDate, err)
	}
	return turns, nil
}

// selectInstances returns those of candidates, a result of buildInstances, whose child has the turn.
func (r *rotation) selectInstances(candidates, stored []model.Instance, today calendar.Date) []model.Instance {
	var selected []model.Instance
	for dateCandidates := range slices.Chunk(candidates, len(r.assigneeIDs)) {
		date := dateCandidates[0].Date
		isFixed := !dateCandidates[0].DueAt.After(r.now) || r.hasFixedInstance(stored, date)
		nextID := r.findNextID(dateCandidates)

		kept := slices.DeleteFunc(slices.Clone(dateCandidates), func(candidate model.Instance) bool {
			isStored := findPrevious(stored, &candidate) != nil
			if isFixed {
				return !isStored
			}
			// A child who is away keeps today's instance, excused, because a submission may be queued for it.
			isExcusedToday := isStored && date == today && candidate.DayOffReason != ""
			return candidate.ChildID != nextID && !isExcusedToday
		})
		r.recordTurn(kept)
		selected = append(selected, kept...)
	}
	return selected
}

// hasFixedInstance reports whether the turn of date can no longer move to another child.
func (r *rotation) hasFixedInstance(stored []model.Instance, date calendar.Date) bool {
	return slices.ContainsFunc(stored, func(instance model.Instance) bool {
		return instance.Date == date && (instance.State != model.InstanceOpen || instance.IsExcused || !instance.DueAt.After(r.now))
	})
}

// findNextID returns the next assignee who is not away, or simply the next one if all are. candidates holds
// one date's instances in the order of assigneeIDs.
func (r *rotation) findNextID(candidates []model.Instance) string {
	nextIndex := slices.Index(r.assigneeIDs, r.previousID) + 1
	ordered := slices.Concat(candidates[nextIndex:], candidates[:nextIndex])
	presentIndex := slices.IndexFunc(ordered, func(candidate model.Instance) bool { return candidate.DayOffReason == "" })
	return ordered[max(presentIndex, 0)].ChildID
}

// recordTurn takes one date's instances. Of several, it prefers a child who is not away, then the highest ID.
func (r *rotation) recordTurn(instances []model.Instance) {
	var presentIDs, allIDs []string
	for _, instance := range instances {
		allIDs = append(allIDs, instance.ChildID)
		if instance.DayOffReason == "" {
			presentIDs = append(presentIDs, instance.ChildID)
		}
	}
	if len(presentIDs) > 0 {
		r.previousID = slices.Max(presentIDs)
	} else if len(allIDs) > 0 {
		r.previousID = slices.Max(allIDs)
	}
}
