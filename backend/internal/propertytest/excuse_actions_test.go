package propertytest

import (
	"fmt"
	"slices"

	"pgregory.net/rapid"

	"tidystar/backend/internal/apitest"
)

func (m *machine) listExcusedInstances() []*instance {
	return m.filterInstances(func(i *instance) bool { return i.isExcused || i.isDayOff })
}

// listRecentDaysOff returns the days off that the server still lists.
func (m *machine) listRecentDaysOff() []*dayOff {
	return slices.DeleteFunc(slices.Clone(m.daysOff), func(d *dayOff) bool {
		return d.intervalWeeks == 0 && d.lastDay < m.today-maxExcuseDayCount
	})
}

func (m *machine) excuseAny(t *rapid.T) {
	instance := m.drawInstance(t, "open", "missed", "rejected")
	response := m.family.Parent().Put(m.findInstancePath(t, instance)+"/excuse", nil)
	requireOutcome(t, m.excuse(instance), response)
}

func (m *machine) revokeAnyExcuse(t *rapid.T) {
	instance := drawOne(t, m.listExcusedInstances(), "excused instance")
	response := m.family.Parent().Delete(m.findInstancePath(t, instance) + "/excuse")
	requireOutcome(t, m.revokeExcuse(instance), response)
}

func (m *machine) createDayOff(t *rapid.T) {
	created := &dayOff{
		child:         drawOne(t, append(slices.Clone(m.children), nil), "child or all"),
		firstDay:      m.today + rapid.IntRange(-maxExcuseDayCount, 3).Draw(t, "first day offset"),
		intervalWeeks: rapid.IntRange(0, 2).Draw(t, "interval weeks"),
	}
	created.lastDay = created.firstDay + rapid.IntRange(0, 5).Draw(t, "further day count")
	input := apitest.Object{
		"childId":   nil,
		"startDate": m.formatDate(created.firstDay),
		"endDate":   m.formatDate(created.lastDay),
	}
	if created.child != nil {
		input["childId"] = created.child.id
	}
	if created.intervalWeeks > 0 {
		input["intervalWeeks"] = created.intervalWeeks
	}

	created.id = m.family.CreateDayOff(input).ID
	m.daysOff = append(m.daysOff, created)
	m.applyDayOff(created, created.firstDay)
}

func (m *machine) removeDayOff(t *rapid.T) {
	m.daysOff = m.listRecentDaysOff()
	removed := drawOne(t, m.daysOff, "day off")
	firstDay := drawOne(t, []int{m.today, m.today - maxExcuseDayCount}, "first day")

	requireOutcome(t, true, m.family.Parent().Delete(fmt.Sprintf("/days-off/%s?includePast=%t", removed.id, firstDay < m.today)))
	m.daysOff = slices.DeleteFunc(m.daysOff, func(d *dayOff) bool { return d == removed })
	m.applyDayOff(removed, firstDay)
}
