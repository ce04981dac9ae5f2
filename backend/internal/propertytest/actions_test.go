package propertytest

import (
	"slices"

	"pgregory.net/rapid"
)

// action is one step of a run. isPossible is its precondition: the family has something for it to act on.
type action struct {
	name       string
	run        func(*rapid.T)
	isPossible bool
}

func (m *machine) listActions() []action {
	hasTasks, canAdvance := len(m.tasks) > 0, m.today <= maxDay
	return []action{
		{"submit", m.submitAny, m.hasInstance("open", "rejected")},
		{"review", m.reviewAny, m.hasInstance("pending")},
		{"undo a review", m.undoAnyReview, m.hasInstance("approved", "rejected")},
		{"complete days", m.completeDays, canAdvance},
		{"mark done", m.markAnyDone, m.hasInstance("open", "missed", "rejected")},
		{"edit a task", m.editTask, hasTasks},
		{"withdraw", m.withdrawAny, m.hasInstance("pending")},
		{"advance the clock", m.advanceClock, canAdvance},
		{"create a task", m.createTask, len(m.tasks) < maxTaskCount},
		{"submit late", m.submitLate, m.hasInstance("missed", "rejected")},
		{"approve several", m.approveSeveral, m.hasInstance("pending")},
		{"create a day off", m.createDayOff, true},
		{"excuse", m.excuseAny, m.hasInstance("open", "missed", "rejected")},
		{"remove a day off", m.removeDayOff, len(m.listRecentDaysOff()) > 0},
		{"revoke an excuse", m.revokeAnyExcuse, len(m.listExcusedInstances()) > 0},
		{"remove a task", m.removeTask, hasTasks},
		{"edit a reward", m.editReward, true},
		{"refund", m.refundPurchase, len(m.purchases) > 0},
		{"adjust", m.adjustStars, true},
		{"buy", m.buyReward, true},
	}
}

func (m *machine) runAnyAction(t *rapid.T) {
	possible := slices.DeleteFunc(m.listActions(), func(action action) bool { return !action.isPossible })
	drawn := drawOne(t, possible, "action")
	t.Log(drawn.name)
	drawn.run(t)
}

func (m *machine) hasInstance(states ...string) bool {
	return slices.ContainsFunc(m.instances, func(i *instance) bool { return slices.Contains(states, i.state) })
}
