package propertytest

import "slices"

const maxExcuseDayCount = 7

type dayOff struct {
	id string
	// child is nil for all children.
	child *child
	// intervalWeeks is 0 for a range that does not repeat.
	firstDay, lastDay, intervalWeeks int
}

func (d *dayOff) covers(child *child, day int) bool {
	for d.intervalWeeks > 0 && day > d.lastDay {
		day -= 7 * d.intervalWeeks
	}
	return (d.child == nil || d.child == child) && d.firstDay <= day && day <= d.lastDay
}

func (r *reference) isAway(child *child, day int) bool {
	return slices.ContainsFunc(r.daysOff, func(dayOff *dayOff) bool { return dayOff.covers(child, day) })
}

// applyDayOff follows the creation or deletion of changed.
func (r *reference) applyDayOff(changed *dayOff, firstDay int) {
	for _, instance := range r.instances {
		if instance.day >= firstDay && changed.covers(instance.child, instance.day) {
			instance.isDayOff = r.isAway(instance.child, instance.day)
		}
	}
	r.rescheduleTurns()
}

func (r *reference) excuse(instance *instance) bool {
	if instance.isPendingOrApproved() || instance.lastSubmitDay < r.today-maxExcuseDayCount {
		return false
	}
	instance.isExcused = true
	r.rescheduleTurns()
	return true
}

func (r *reference) revokeExcuse(instance *instance) bool {
	if instance.isDayOff && instance.day >= r.today || instance.lastSubmitDay < r.today-maxExcuseDayCount {
		return false
	}
	instance.isExcused, instance.isExcusedByReview, instance.isDayOff = false, false, false
	r.rescheduleTurns()
	return true
}
