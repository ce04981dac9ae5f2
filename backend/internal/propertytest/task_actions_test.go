package propertytest

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
)

const (
	firstHour    = 8
	lastHour     = 22
	maxTaskCount = 3
	// maxDay keeps a run within the lifetime of a session token.
	maxDay = 150
)

var weekdayChoices = [][]int{{1, 2, 3, 4, 5, 6, 7}, {1, 2, 3, 4, 5}, {1, 3, 5}, {2, 4, 6, 7}}

// drawTaskInput gives task random values, and returns them as a request body.
func (m *machine) drawTaskInput(t *rapid.T, task *task) apitest.Object {
	task.stars = rapid.IntRange(1, 100).Draw(t, "stars")
	task.dueHour = rapid.IntRange(firstHour-1, lastHour+1).Draw(t, "due hour")
	task.autoApprove = rapid.IntRange(0, 2).Draw(t, "automatic if 2") == 2
	task.weekdays = drawOne(t, weekdayChoices, "weekdays")
	task.intervalWeeks = drawOne(t, []int{1, 1, 1, 1, 2, 3, 4}, "interval weeks")
	task.monthDay = drawOne(t, []int{0, 0, 0, 0, 0, m.getTime(m.today+1, 0).Day(), 31}, "month day")
	assignees := drawOne(t, [][]*child{m.children, m.children[1:], m.children[:1]}, "assignees")
	task.isOneOff = rapid.IntRange(0, 2).Draw(t, "one-off if 1") == 1 || m.hasFutureExcuse(task)
	modes := []string{"take_turns", "everyone", "first_to_finish"}
	if task.isOneOff {
		modes = modes[1:]
	}
	mode := drawOne(t, modes, "mode")
	task.assign(assignees, mode)

	repeat := "weekly"
	if task.monthDay != 0 {
		repeat = "monthly"
	}
	var assigneeIDs []string
	for _, child := range assignees {
		assigneeIDs = append(assigneeIDs, child.id)
	}
	input := m.family.NewTaskInput(apitest.Object{
		"stars":          task.stars,
		"autoApprove":    task.autoApprove,
		"dueTime":        fmt.Sprintf("%02d:00", task.dueHour),
		"repeat":         repeat,
		"intervalWeeks":  task.intervalWeeks,
		"monthDay":       max(task.monthDay, 1),
		"assignmentMode": mode,
		"repeatDays":     task.weekdays,
		"assigneeIds":    assigneeIDs,
	})
	if task.isOneOff {
		maps.Copy(input, m.drawOneOffDates(t, task))
	}
	return input
}

// drawOneOffDates gives task random dates, one of them beyond the horizon, and returns them as request fields.
func (m *machine) drawOneOffDates(t *rapid.T, task *task) apitest.Object {
	task.startDay = drawOne(t, []int{task.startDay, m.today, m.today + 1}, "start day")
	task.oneOffDay = max(task.startDay, m.today) + drawOne(t, []int{0, 1, 2, 3, 17}, "days until the deadline")
	fields := apitest.Object{"repeat": "none", "startDate": m.formatDate(task.startDay)}
	if task.oneOffDay > task.startDay {
		fields["deadlineDate"] = m.formatDate(task.oneOffDay)
	}
	return fields
}

// hasFutureExcuse keeps a task one-off, because the reference has no future instance of a repeating task that
// could take the excuse over.
func (m *machine) hasFutureExcuse(task *task) bool {
	return slices.ContainsFunc(m.instances, func(i *instance) bool { return i.task == task && i.day > m.today && i.isExcused })
}

func (m *machine) createTask(t *rapid.T) {
	created := &task{startDay: m.today}
	created.id = m.family.CreateTask(m.drawTaskInput(t, created)).ID
	m.tasks = append(m.tasks, created)
	m.addInstances(created)
}

func (m *machine) editTask(t *rapid.T) {
	task := drawOne(t, m.tasks, "task")
	requireOutcome(t, true, m.family.Parent().Put("/tasks/"+task.id, m.drawTaskInput(t, task)))
	m.applyEdit(task)
}

func (m *machine) removeTask(t *rapid.T) {
	task := drawOne(t, m.tasks, "task")
	requireOutcome(t, true, m.family.Parent().Delete("/tasks/"+task.id))
	m.deleteTask(task)
}

func (m *machine) findInstancePath(t *rapid.T, instance *instance) string {
	var stored model.Instance
	date := m.formatDate(instance.day)
	query := m.server.DB.Select("id").Where("task_id = ? AND child_id = ? AND date = ?", instance.task.id, instance.child.id, date)
	require.NoError(t, query.Take(&stored).Error, "the instance of %s", date)
	return "/instances/" + stored.ID
}

// drawInstance mostly draws an instance in one of states, and otherwise any. It favors recent ones.
func (m *machine) drawInstance(t *rapid.T, states ...string) *instance {
	isAny := rapid.IntRange(0, 4).Draw(t, "any state if 4") == 4
	candidates := m.filterInstances(func(i *instance) bool { return isAny || slices.Contains(states, i.state) })
	slices.Reverse(candidates)
	return drawOne(t, candidates, "instance")
}

func (m *machine) sendSubmission(t *rapid.T, instance *instance, completedAt *time.Time) {
	response := m.family.Child().Post(m.findInstancePath(t, instance)+"/submit", apitest.Object{"completedAt": completedAt})
	requireOutcome(t, m.submit(instance, completedAt), response)
}

func (m *machine) sendReview(t *rapid.T, instance *instance, decision string) {
	response := m.family.Parent().Post(m.findInstancePath(t, instance)+"/review", apitest.Object{"decision": decision})
	requireOutcome(t, m.review(instance, decision), response)
}

func (m *machine) submitAny(t *rapid.T) {
	m.sendSubmission(t, m.drawInstance(t, "open", "rejected"), nil)
}

func (m *machine) submitLate(t *rapid.T) {
	instance := m.drawInstance(t, "missed", "rejected")
	m.sendSubmission(t, instance, new(m.getTime(instance.lastSubmitDay, lastHour+1)))
}

func (m *machine) reviewAny(t *rapid.T) {
	m.sendReview(t, m.drawInstance(t, "pending"), drawOne(t, []string{"approve", "reject", "excuse"}, "decision"))
}

// completeDays submits every open instance on 1 to 3 days, because single actions would rarely build a streak.
func (m *machine) completeDays(t *rapid.T) {
	for range rapid.IntRange(1, 3).Draw(t, "day count") {
		isReviewed := rapid.IntRange(0, 3).Draw(t, "left pending if 3") != 3
		for _, instance := range m.filterInstances(func(i *instance) bool { return i.state == "open" }) {
			m.sendSubmission(t, instance, nil)
			if isReviewed {
				m.sendReview(t, instance, "approve")
			}
		}
		m.advanceDays(1)
	}
}

func (m *machine) advanceClock(t *rapid.T) {
	dayCount := drawOne(t, []int{1, 0, 0, 2, 8}, "day count")
	if dayCount == 0 {
		m.hour = rapid.IntRange(m.hour, lastHour).Draw(t, "hour")
		m.setServerClock()
	} else {
		m.advanceDays(dayCount)
	}
}

func (m *machine) advanceDays(dayCount int) {
	for range dayCount {
		m.closeDay()
	}
	m.hour = firstHour
	m.setServerClock()
	// The first request closes the days, after which findInstancePath finds the new instances.
	m.family.GetToday()
}
