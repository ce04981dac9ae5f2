package propertytest

import (
	"slices"
	"time"
)

// reference is a family as the rules describe it. It shares no code with the server, keeps the whole history,
// and recomputes streaks from the first day. Days are counted from the first, and times are whole hours.
type reference struct {
	location  *time.Location
	today     int
	hour      int
	children  []*child
	tasks     []*task
	instances []*instance
	daysOff   []*dayOff
	rewards   []*reward
	purchases []*purchase
}

type child struct {
	id                         string
	balance, xp, longestStreak int
	medals                     []string
}

type task struct {
	id             string
	stars, dueHour int
	startDay       int
	weekdays       []int
	intervalWeeks  int
	// monthDay is 0 for a weekly task.
	monthDay    int
	assignees   []*child
	mode        string
	autoApprove bool
}

type instance struct {
	task                               *task
	child                              *child
	state                              string
	day, lastSubmitDay, stars, dueHour int
	mode                               string
	isExcused, isDayOff                bool
	autoApprove, wasReversed           bool
	// submittedAt is zero without a submission.
	submittedAt time.Time
	reviewDay   int
}

type reward struct {
	id   string
	cost int
	// stock is nil for no limit.
	stock *int
}

type purchase struct {
	id         string
	child      *child
	reward     *reward
	cost       int
	isRefunded bool
}

// getTime takes day 0 as Monday 2027-03-01, so daylight saving time starts on day 13.
func (r *reference) getTime(day, hour int) time.Time {
	return time.Date(2027, time.March, 1+day, hour, 0, 0, 0, r.location)
}

func (r *reference) addInstance(task *task, child *child) {
	r.instances = append(r.instances, &instance{
		task: task, child: child, state: "open", day: r.today, lastSubmitDay: r.today, stars: task.stars, dueHour: task.dueHour,
		mode: task.mode, isDayOff: r.isAway(child, r.today), autoApprove: task.autoApprove,
	})
}

func (r *reference) addTodaysInstances(task *task) {
	for _, child := range r.listScheduledChildren(task, false) {
		r.addInstance(task, child)
	}
}

// applyEdit brings today in line with an edited task. Later days get their instances when they start.
func (r *reference) applyEdit(task *task) {
	isNewDueAhead := task.dueHour > r.hour
	scheduledChildren := r.listScheduledChildren(task, !isNewDueAhead)
	for _, child := range r.children {
		index := slices.IndexFunc(r.instances, func(i *instance) bool {
			return i.task == task && i.child == child && i.day == r.today
		})
		isScheduled := slices.Contains(scheduledChildren, child)
		if index == -1 {
			if isScheduled && isNewDueAhead {
				r.addInstance(task, child)
			}
			continue
		}
		existing := r.instances[index]
		isOldDueAhead := existing.dueHour > r.hour
		switch {
		case existing.state != "open":
		case isScheduled && (isOldDueAhead || isNewDueAhead):
			existing.stars, existing.dueHour, existing.mode = task.stars, task.dueHour, task.mode
			existing.autoApprove = task.autoApprove
		case !isScheduled && isOldDueAhead:
			r.instances = slices.Delete(r.instances, index, index+1)
		}
	}
}

func (r *reference) deleteTask(deleted *task) {
	r.tasks = slices.DeleteFunc(r.tasks, func(task *task) bool { return task == deleted })
	r.instances = slices.DeleteFunc(r.instances, func(i *instance) bool { return i.task == deleted && i.state == "open" })
}

func (r *reference) closeDay() {
	for _, instance := range r.instances {
		if instance.state == "open" {
			instance.state = "missed"
		}
	}
	r.today++
	for _, task := range r.tasks {
		r.addTodaysInstances(task)
	}
}

func (r *reference) isFailed(instance *instance) bool {
	return instance.state == "missed" || instance.state == "rejected" && instance.lastSubmitDay < r.today
}

// submit, like the actions below, reports whether the rules allow it. completedAt, if set, lies in the last
// hour in which the instance could be submitted.
func (r *reference) submit(instance *instance, completedAt *time.Time) bool {
	if instance.isPendingOrApproved() || r.isClaimed(instance) {
		return false
	}
	if r.isFailed(instance) && (completedAt == nil || r.getTime(r.today, r.hour).Sub(*completedAt) > 7*24*time.Hour) {
		return false
	}
	isAutomatic := instance.autoApprove && instance.state == "open" && !instance.wasReversed
	instance.state, instance.submittedAt = "pending", r.getTime(r.today, r.hour)
	if isAutomatic {
		r.approve(instance)
	}
	return true
}

func (r *reference) review(instance *instance, decision string) bool {
	switch {
	case instance.state != "pending":
		return false
	case decision != "approve":
		instance.state, instance.lastSubmitDay, instance.reviewDay = "rejected", r.today, r.today
		instance.isExcused = instance.isExcused || decision == "excuse"
	default:
		r.approve(instance)
	}
	return true
}

func (c *child) earn(stars int) {
	c.balance += stars
	c.xp += stars
}

func (c *child) buy(reward *reward) bool {
	if c.balance < reward.cost || reward.stock != nil && *reward.stock == 0 {
		return false
	}
	c.balance -= reward.cost
	if reward.stock != nil {
		*reward.stock--
	}
	return true
}

func (p *purchase) refund() bool {
	if p.isRefunded {
		return false
	}
	p.isRefunded = true
	p.child.balance += p.cost
	if p.reward.stock != nil {
		*p.reward.stock++
	}
	return true
}

func (r *reference) filterInstances(matches func(*instance) bool) []*instance {
	return slices.DeleteFunc(slices.Clone(r.instances), func(i *instance) bool { return !matches(i) })
}
