package propertytest

import "slices"

// listOneOffChildren returns the assignees who have yet to do a one-off task, unless its day has passed.
func (r *reference) listOneOffChildren(task *task) []*child {
	return slices.DeleteFunc(slices.Clone(task.assignees), func(child *child) bool {
		return task.oneOffDay < r.today || r.hasSubmittedOneOff(task, child)
	})
}

func (r *reference) hasSubmittedOneOff(task *task, child *child) bool {
	return slices.ContainsFunc(r.instances, func(i *instance) bool {
		return i.task == task && i.child == child && i.isOneOff && i.state != "open" && i.state != "missed"
	})
}

// removeReplacement precedes the completion of done. If that is a missed one-off, the child no longer has to do
// the instance that a parent has rescheduled.
func (r *reference) removeReplacement(done *instance) {
	if done.isOneOff && done.state == "missed" {
		r.instances = slices.DeleteFunc(r.instances, func(i *instance) bool {
			return i.task == done.task && i.child == done.child && i.isOneOff && i.state == "open"
		})
	}
}
