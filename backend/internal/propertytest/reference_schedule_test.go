package propertytest

import "slices"

func (r *reference) occursToday(task *task) bool {
	if r.today < task.startDay {
		return false
	}
	if task.monthDay != 0 {
		monthDay, isLastOfMonth := r.getTime(r.today, 0).Day(), r.getTime(r.today+1, 0).Day() == 1
		return monthDay == task.monthDay || isLastOfMonth && monthDay < task.monthDay
	}
	firstDay := task.startDay
	for !slices.Contains(task.weekdays, firstDay%7+1) {
		firstDay++
	}
	return slices.Contains(task.weekdays, r.today%7+1) && (r.today/7-firstDay/7)%task.intervalWeeks == 0
}

// assign keeps the order of a running rotation, and appends the children who join it.
func (t *task) assign(assignees []*child, mode string) {
	var kept []*child
	if t.mode == "take_turns" && mode == "take_turns" {
		kept = slices.DeleteFunc(slices.Clone(t.assignees), func(c *child) bool { return !slices.Contains(assignees, c) })
	}
	added := slices.DeleteFunc(slices.Clone(assignees), func(c *child) bool { return slices.Contains(kept, c) })
	t.assignees, t.mode = slices.Concat(kept, added), mode
	if len(assignees) == 1 {
		t.mode = "everyone"
	}
}

// listScheduledChildren returns who should have task on its scheduled day. isOverdue keeps a turn from moving.
func (r *reference) listScheduledChildren(task *task, isOverdue bool) []*child {
	if task.isOneOff {
		return r.listOneOffChildren(task)
	}
	if !r.occursToday(task) {
		return nil
	}
	if task.mode != "take_turns" {
		return task.assignees
	}

	existing := r.filterInstances(func(i *instance) bool { return i.task == task && i.day == r.today })
	isFixed := isOverdue || slices.ContainsFunc(existing, func(i *instance) bool {
		return i.state != "open" || i.isExcused || i.dueHour <= r.hour
	})
	var children []*child
	for _, instance := range existing {
		if slices.Contains(task.assignees, instance.child) && (isFixed || instance.isDayOff) {
			children = append(children, instance.child)
		}
	}
	if isFixed {
		return children
	}
	return append(children, r.findNextTurn(task))
}

func (r *reference) findNextTurn(task *task) *child {
	nextIndex := slices.Index(task.assignees, r.findPreviousTurn(task)) + 1
	for offset := range task.assignees {
		if child := task.assignees[(nextIndex+offset)%len(task.assignees)]; !r.isAway(child, r.today) {
			return child
		}
	}
	return task.assignees[nextIndex%len(task.assignees)]
}

// findPreviousTurn returns nil before the first turn. Of several assignees with the task on one day, it
// prefers those who were not away, and then the one who was added to the family last.
func (r *reference) findPreviousTurn(task *task) *child {
	for day := r.today - 1; day >= 0; day-- {
		for _, isDayOff := range []bool{false, true} {
			for _, child := range slices.Backward(r.children) {
				hadTask := slices.ContainsFunc(r.instances, func(i *instance) bool {
					return i.task == task && i.child == child && i.day == day && i.isDayOff == isDayOff
				})
				if hadTask && slices.Contains(task.assignees, child) {
					return child
				}
			}
		}
	}
	return nil
}

func (r *reference) rescheduleTurns() {
	for _, task := range r.tasks {
		if task.mode == "take_turns" {
			r.applyEdit(task)
		}
	}
}

func (r *reference) isClaimed(own *instance) bool {
	return own.mode == "first_to_finish" && slices.ContainsFunc(r.instances, func(i *instance) bool {
		isSameOccurrence := i.task == own.task && (i.day == own.day || i.isOneOff && own.isOneOff)
		return isSameOccurrence && i.child != own.child && i.isPendingOrApproved()
	})
}

func (i *instance) isPendingOrApproved() bool {
	return i.state == "pending" || i.state == "approved"
}

func (i *instance) isOptional() bool {
	return i.isExcused || i.isDayOff || i.mode == "first_to_finish"
}

func (r *reference) countToday(child *child) int {
	return len(r.filterInstances(func(i *instance) bool {
		return i.child == child && i.day == r.today && (!i.isOptional() || i.isPendingOrApproved())
	}))
}
