package task

import (
	"cmp"
	"slices"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/roster"
)

// inputColumns are the columns that applyInput sets.
var inputColumns = []string{
	"title", "description", "icon", "stars", "assignee_ids", "photo_required", "due_time", "repeat", "repeat_days",
	"start_date", "deadline_date", "reminder_minutes", "interval_weeks", "month_day", "assignment_mode",
	"steps", "auto_approve",
}

// applyInput copies input into task, and checks the rules that the contract's schema cannot express.
func applyInput(tx *familytx.Tx, task *model.Task, input openapi.TaskInput) error {
	previous := *task
	task.Title = input.Title
	task.Description = dto.GetOrDefault(input.Description, "")
	task.Icon = dto.GetOrDefault(input.Icon, task.Icon)
	task.Stars = input.Stars
	task.Steps = dto.GetOrDefault(input.Steps, []string(task.Steps))
	task.AutoApprove = dto.GetOrDefault(input.AutoApprove, task.AutoApprove)
	task.PhotoRequired = input.PhotoRequired
	task.DueTime = input.DueTime
	task.StartDate = dto.GetOrDefault(input.StartDate, task.StartDate)
	task.DeadlineDate = input.DeadlineDate
	task.ReminderMinutes = input.ReminderMinutes

	if err := applyRepeat(task, input); err != nil {
		return err
	}
	if err := applyAssignment(task, input); err != nil {
		return err
	}
	if err := checkDates(task, &previous, tx.Family.OpenDate); err != nil {
		return err
	}
	return roster.RequireChildren(tx, task.AssigneeIDs, "assigneeIds")
}

// applyRepeat leaves the fields that the chosen repeat does not use empty.
func applyRepeat(task *model.Task, input openapi.TaskInput) error {
	intervalWeeks := dto.GetOrDefault(input.IntervalWeeks, cmp.Or(task.IntervalWeeks, 1))
	monthDay := dto.GetOrDefault(input.MonthDay, cmp.Or(task.MonthDay, task.StartDate.MonthDay()))
	task.Repeat = calendar.Repeat(input.Repeat)
	task.RepeatDays, task.IntervalWeeks, task.MonthDay = []int{}, 0, 0

	if task.Repeat == calendar.RepeatMonthly {
		task.MonthDay = monthDay
	}
	if task.Repeat == calendar.RepeatWeekly {
		task.IntervalWeeks = intervalWeeks
		task.RepeatDays = slices.Sorted(slices.Values(dto.GetOrDefault(input.RepeatDays, nil)))
		if len(task.RepeatDays) == 0 {
			return apierror.InvalidField("repeatDays", openapi.FieldErrorCodeRequired)
		}
	}
	return nil
}

func applyAssignment(task *model.Task, input openapi.TaskInput) error {
	previousIDs, previousMode := task.AssigneeIDs, task.AssignmentMode
	task.AssigneeIDs = input.AssigneeIds
	if input.AssignmentMode != nil {
		task.AssignmentMode = model.AssignmentMode(*input.AssignmentMode)
	}
	if task.AssignmentMode == "" || len(task.AssigneeIDs) == 1 {
		task.AssignmentMode = model.AssignmentEveryone
	}
	if task.AssignmentMode != model.AssignmentTakeTurns {
		return nil
	}
	if task.Repeat == calendar.RepeatNone {
		return apierror.InvalidField("assignmentMode", openapi.FieldErrorCodeInvalid)
	}
	if previousMode == model.AssignmentTakeTurns {
		task.AssigneeIDs = preserveOrder(previousIDs, input.AssigneeIds)
	}
	return nil
}

// preserveOrder returns assigneeIDs in the order of previousIDs, followed by the new ones.
func preserveOrder(previousIDs, assigneeIDs []string) []string {
	var ordered []string
	for _, childID := range slices.Concat(previousIDs, assigneeIDs) {
		if slices.Contains(assigneeIDs, childID) && !slices.Contains(ordered, childID) {
			ordered = append(ordered, childID)
		}
	}
	return ordered
}

// checkDates refuses a last date before startDate or before today. A task that has ended can still be
// edited, as long as its last date stays the same.
func checkDates(task, previous *model.Task, today calendar.Date) error {
	if task.DeadlineDate != nil && task.DeadlineDate.Before(task.StartDate) {
		return apierror.InvalidField("deadlineDate", openapi.FieldErrorCodeTooSmall)
	}
	lastDate := getLastDate(task)
	switch {
	case lastDate.IsZero(), !lastDate.Before(today), lastDate == getLastDate(previous):
		return nil
	case task.DeadlineDate != nil:
		return apierror.InvalidField("deadlineDate", openapi.FieldErrorCodeTooSmall)
	default:
		return apierror.InvalidField("startDate", openapi.FieldErrorCodeTooSmall)
	}
}

// getLastDate returns the zero date for a task that repeats without end.
func getLastDate(task *model.Task) calendar.Date {
	if task.Repeat == calendar.RepeatNone {
		return task.Recurrence().OneOffDate()
	}
	return dto.GetOrDefault(task.DeadlineDate, calendar.Date{})
}
