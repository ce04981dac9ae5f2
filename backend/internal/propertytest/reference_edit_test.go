package propertytest

import "slices"

// getScheduledDay returns the one day for which the reference schedules task now. A repeating task gets the
// instances of a later day when that day starts.
func (r *reference) getScheduledDay(task *task) int {
	if task.isOneOff {
		return task.oneOffDay
	}
	return r.today
}

func (r *reference) isAhead(day, hour int) bool {
	return day > r.today || day == r.today && hour > r.hour
}

// addInstances gives task, which is new or whose day has just started, to each child who does not have it yet.
func (r *reference) addInstances(task *task) {
	for _, child := range r.listScheduledChildren(task, false) {
		if r.findScheduledInstance(task, child) == nil {
			r.addInstance(task, child)
		}
	}
}

func (r *reference) addInstance(task *task, child *child) *instance {
	added := &instance{task: task, child: child, state: "open"}
	r.copyTask(added)
	r.instances = append(r.instances, added)
	return added
}

// copyTask gives an open instance the current values of its task.
func (r *reference) copyTask(instance *instance) {
	task, day := instance.task, r.getScheduledDay(instance.task)
	instance.isExcused = instance.isExcused && instance.day == day
	instance.day, instance.firstSubmitDay, instance.lastSubmitDay = day, day, day
	if task.isOneOff {
		instance.firstSubmitDay = task.startDay
	}
	instance.stars, instance.dueHour, instance.autoApprove = task.stars, task.dueHour, task.autoApprove
	instance.isOneOff, instance.isDayOff = task.isOneOff, r.isAway(instance.child, day)
	if !r.isFinishedBySibling(task, instance.child) {
		instance.mode = task.mode
	}
}

// applyEdit applies an edited task to its open instances whose old or new due time is ahead.
func (r *reference) applyEdit(task *task) {
	isNewDueAhead := r.isAhead(r.getScheduledDay(task), task.dueHour)
	var scheduled []*instance
	for _, child := range r.listScheduledChildren(task, !isNewDueAhead) {
		existing := r.findScheduledInstance(task, child)
		switch {
		case existing == nil && isNewDueAhead && !r.isFinishedBySibling(task, child):
			existing = r.addInstance(task, child)
		case existing != nil && existing.state == "open" && (isNewDueAhead || r.isAhead(existing.day, existing.dueHour)):
			r.copyTask(existing)
		}
		scheduled = append(scheduled, existing)
	}
	r.instances = slices.DeleteFunc(r.instances, func(i *instance) bool {
		return i.task == task && i.state == "open" && r.isAhead(i.day, i.dueHour) && !slices.Contains(scheduled, i)
	})
}

// findScheduledInstance returns the child's instance of the scheduled day, or else the one-off that moves there, or nil.
func (r *reference) findScheduledInstance(task *task, child *child) *instance {
	own := r.filterInstances(func(i *instance) bool { return i.task == task && i.child == child })
	index := slices.IndexFunc(own, func(i *instance) bool { return i.day == r.getScheduledDay(task) })
	if index == -1 && task.isOneOff {
		index = slices.IndexFunc(own, func(i *instance) bool { return i.isOneOff && i.state == "open" })
	}
	if index == -1 {
		return nil
	}
	return own[index]
}

// isFinishedBySibling reports whether child is the only assignee left of a shared task that a sibling has done.
func (r *reference) isFinishedBySibling(task *task, child *child) bool {
	return len(task.assignees) == 1 && slices.ContainsFunc(r.instances, func(i *instance) bool {
		isSameOccurrence := i.task == task && i.day == r.getScheduledDay(task) && i.isOneOff == task.isOneOff
		return isSameOccurrence && i.child != child && i.mode != "everyone" && i.isPendingOrApproved()
	})
}

func (r *reference) deleteTask(deleted *task) {
	r.tasks = slices.DeleteFunc(r.tasks, func(task *task) bool { return task == deleted })
	r.instances = slices.DeleteFunc(r.instances, func(i *instance) bool { return i.task == deleted && i.state == "open" })
}
