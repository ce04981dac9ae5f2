package propertytest

import (
	"slices"
	"time"
)

const maxMarkDoneDayCount = 7

func (r *reference) approve(instance *instance) {
	instance.state, instance.reviewDay = "approved", r.today
	instance.child.earn(instance.stars)
}

func (r *reference) markDone(instance *instance) bool {
	if instance.state == "approved" || instance.lastSubmitDay < r.today-maxMarkDoneDayCount || !r.canStart(instance) {
		return false
	}
	r.removeReplacement(instance)
	r.approve(instance)
	return true
}

func (r *reference) withdraw(instance *instance) bool {
	if instance.state != "pending" || instance.day < r.today {
		return false
	}
	r.reopen(instance)
	return true
}

func (r *reference) undoReview(instance *instance) bool {
	switch {
	case instance.reviewDay != r.today:
		return false
	case instance.state == "rejected" && !r.isClaimed(instance):
		instance.state, instance.isExcused = "pending", instance.isExcused && !instance.isExcusedByReview
	case instance.state == "approved" && instance.child.balance >= instance.stars:
		instance.child.earn(-instance.stars)
		instance.state, instance.wasReversed = "pending", true
		if instance.submittedAt.IsZero() {
			r.reopen(instance)
		}
	default:
		return false
	}
	return true
}

// reopen makes instance subject to its task again, as the task is now.
func (r *reference) reopen(instance *instance) {
	instance.state, instance.submittedAt = "open", time.Time{}
	if instance.day < r.today {
		instance.state = "missed"
	}
	if slices.Contains(r.tasks, instance.task) {
		r.applyEdit(instance.task)
	} else {
		r.deleteTask(instance.task)
	}
}

func (r *reference) countApproved(child *child) int {
	return len(r.filterInstances(func(i *instance) bool { return i.child == child && i.state == "approved" }))
}
