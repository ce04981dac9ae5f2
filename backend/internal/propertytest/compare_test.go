package propertytest

import (
	"cmp"
	"slices"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// repeatedOneOffQuery counts the violations of a rule that the reference could share with the server.
const repeatedOneOffQuery = `
	SELECT count(*) FROM (
		SELECT FROM instances WHERE family_id = ? AND is_one_off AND state <> 'missed'
		GROUP BY task_id, child_id HAVING count(*) > 1
	) AS repeated`

type childState struct {
	Balance, LedgerSum, XP       int
	CurrentStreak, LongestStreak int
	TodayCount, PendingCount     int
	CompletionEventCount         int
	Medals                       []string
	// Instances holds those of today and those that are coming up, sorted by task and date.
	Instances []instanceState
}

type instanceState struct {
	TaskID, Date, State  string
	Stars                int
	IsExcused, IsClaimed bool
}

func (m *machine) compareStates(t *rapid.T) {
	m.updateProgress()
	for index, day := range m.family.GetToday().Children {
		child := m.children[index]
		actual := m.readChildState(t, day)
		require.GreaterOrEqual(t, actual.Balance, 0)
		require.Equal(t, m.computeChildState(child), actual, "child %d with the days %s", index, m.formatDays(child))
	}
	var repeatedOneOffCount int
	require.NoError(t, m.server.DB.Raw(repeatedOneOffQuery, m.family.ID).Scan(&repeatedOneOffCount).Error)
	require.Zero(t, repeatedOneOffCount, "a child can be paid twice for a one-off task")
	for _, reward := range m.rewards {
		stored := model.Reward{ID: reward.id}
		require.NoError(t, m.server.DB.Take(&stored).Error)
		require.True(t, stored.Stock == nil || *stored.Stock >= 0, "stock is negative")
		require.Equal(t, reward.stock, stored.Stock)
	}
}

func (m *machine) computeChildState(child *child) childState {
	return childState{
		Balance:              child.balance,
		LedgerSum:            child.balance,
		XP:                   child.xp,
		CurrentStreak:        m.getCurrentStreak(child),
		LongestStreak:        child.longestStreak,
		TodayCount:           m.countToday(child),
		Instances:            m.computeInstanceStates(child),
		PendingCount:         len(m.filterInstances(func(i *instance) bool { return i.child == child && i.state == "pending" })),
		Medals:               child.medals,
		CompletionEventCount: m.countApproved(child),
	}
}

func (m *machine) readChildState(t *rapid.T, day openapi.ChildToday) childState {
	state := childState{
		Balance:       day.StarBalance,
		XP:            day.Xp,
		CurrentStreak: day.CurrentStreak,
		LongestStreak: day.LongestStreak,
		TodayCount:    day.TotalCount,
		PendingCount:  day.PendingCount,
	}
	// No action marks a celebration as seen, so the celebrations hold every earned medal.
	for _, medalID := range day.Celebrations.AchievementIds {
		state.Medals = append(state.Medals, string(medalID))
	}
	slices.Sort(state.Medals)
	for _, instance := range slices.Concat(day.Instances, day.ComingUp) {
		state.Instances = append(state.Instances, instanceState{
			TaskID: instance.TaskID, Date: instance.Date.String(), State: string(instance.State), Stars: instance.Stars,
			IsExcused: instance.Excuse != nil, IsClaimed: instance.ClaimedBy != nil,
		})
	}
	slices.SortFunc(state.Instances, compareInstanceStates)
	const sumQuery = "SELECT coalesce(sum(amount), 0) FROM star_transactions WHERE child_id = ?"
	require.NoError(t, m.server.DB.Raw(sumQuery, day.ID).Scan(&state.LedgerSum).Error)
	const eventQuery = "SELECT count(*) FROM feed_events WHERE child_id = ? AND type = 'completion'"
	require.NoError(t, m.server.DB.Raw(eventQuery, day.ID).Scan(&state.CompletionEventCount).Error)
	return state
}

func (m *machine) computeInstanceStates(child *child) []instanceState {
	var states []instanceState
	for _, own := range m.instances {
		if own.child == child && own.firstSubmitDay <= m.today && m.today <= own.day {
			states = append(states, instanceState{
				TaskID: own.task.id, Date: m.formatDate(own.day), State: own.state, Stars: own.stars,
				IsExcused: own.isExcused || own.isDayOff, IsClaimed: m.isClaimed(own),
			})
		}
	}
	slices.SortFunc(states, compareInstanceStates)
	return states
}

func compareInstanceStates(first, second instanceState) int {
	return cmp.Or(cmp.Compare(first.TaskID, second.TaskID), cmp.Compare(first.Date, second.Date))
}
