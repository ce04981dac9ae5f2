package propertytest

import (
	"slices"
	"strings"
)

// formatDays returns one letter for each day of the child that is not empty: C is complete, B is broken, and
// U is undecided.
func (r *reference) formatDays(child *child) string {
	var letters strings.Builder
	for day := range r.today + 1 {
		instances := r.filterInstances(func(i *instance) bool {
			return i.child == child && i.day == day && (i.state == "approved" || !i.isOptional())
		})
		switch {
		case len(instances) == 0:
		case slices.ContainsFunc(instances, r.isFailed):
			letters.WriteString("B")
		case slices.ContainsFunc(instances, func(i *instance) bool { return i.state != "approved" }):
			letters.WriteString("U")
		default:
			letters.WriteString("C")
		}
	}
	return letters.String()
}

func (r *reference) getCurrentStreak(child *child) int {
	days := r.formatDays(child)
	run, _, _ := strings.Cut(days[strings.LastIndex(days, "B")+1:], "U")
	return len(run)
}

// updateProgress records what never decreases: the longest streak and the medals.
func (r *reference) updateProgress() {
	for _, child := range r.children {
		for strings.Contains(r.formatDays(child), strings.Repeat("C", child.longestStreak+1)) {
			child.longestStreak++
		}
		approvedCount := r.countApproved(child)
		for medal, isReached := range map[string]bool{
			"tasks_1":   approvedCount >= 1,
			"tasks_10":  approvedCount >= 10,
			"tasks_50":  approvedCount >= 50,
			"tasks_100": approvedCount >= 100,
			"streak_3":  child.longestStreak >= 3,
			"streak_7":  child.longestStreak >= 7,
			"streak_30": child.longestStreak >= 30,
			"level_5":   child.xp >= 400,
			"level_10":  child.xp >= 900,
		} {
			if isReached && !slices.Contains(child.medals, medal) {
				child.medals = append(child.medals, medal)
			}
		}
		slices.Sort(child.medals)
	}
}
