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
	isOneOff       bool
	// oneOffDay is the day on which a one-off task is due.
	oneOffDay int
	// monthDay is 0 for a weekly task.
	monthDay    int
	assignees   []*child
	mode        string
	autoApprove bool
}

type instance struct {
	task                                   *task
	child                                  *child
	state                                  string
	day, firstSubmitDay, lastSubmitDay     int
	stars, dueHour                         int
	mode                                   string
	isOneOff, autoApprove, wasReversed     bool
	isExcused, isExcusedByReview, isDayOff bool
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

func (r *reference) formatDate(day int) string {
	return r.getTime(day, 0).Format(time.DateOnly)
}

func (r *reference) closeDay() {
	for _, instance := range r.instances {
		if instance.state == "open" && instance.day == r.today {
			instance.state = "missed"
		}
	}
	r.today++
	for _, task := range r.tasks {
		if !task.isOneOff {
			r.addInstances(task)
		}
	}
}

func (r *reference) isFailed(instance *instance) bool {
	return instance.state == "missed" || instance.state == "rejected" && instance.lastSubmitDay < r.today
}

// canStart holds the conditions that a submission and marking as done have in common.
func (r *reference) canStart(instance *instance) bool {
	isRepetition := instance.isOneOff && instance.state == "missed" && r.hasSubmittedOneOff(instance.task, instance.child)
	return instance.firstSubmitDay <= r.today && !r.isClaimed(instance) && !isRepetition
}

// submit, like the actions below, reports whether the rules allow it. completedAt, if set, lies in the last
// hour in which the instance could be submitted.
func (r *reference) submit(instance *instance, completedAt *time.Time) bool {
	if instance.isPendingOrApproved() || !r.canStart(instance) {
		return false
	}
	if r.isFailed(instance) && (completedAt == nil || r.getTime(r.today, r.hour).Sub(*completedAt) > 7*24*time.Hour) {
		return false
	}
	r.removeReplacement(instance)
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
		instance.state, instance.lastSubmitDay, instance.reviewDay = "rejected", max(instance.day, r.today), r.today
		instance.isExcusedByReview = decision == "excuse" && !instance.isExcused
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
