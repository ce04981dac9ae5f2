package schedule_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// turnFamily has a daily task on which Mia, Leo and Ava take turns, in that order.
type turnFamily struct {
	*apitest.Family
	server       *apitest.Server
	leoID, avaID string
	taskID       string
}

func createTurnFamily(t *testing.T) *turnFamily {
	t.Helper()
	server := apitest.NewServer(t)
	family := &turnFamily{Family: server.CreateFamily(), server: server}
	family.leoID, family.avaID = family.AddChild("Leo"), family.AddChild("Ava")
	family.taskID = family.CreateTask(family.newInput(nil)).ID
	return family
}

func (f *turnFamily) newInput(overrides apitest.Object) apitest.Object {
	input := f.NewTaskInput(apitest.Object{"assignmentMode": "take_turns", "assigneeIds": []string{f.ChildID, f.leoID, f.avaID}})
	maps.Copy(input, overrides)
	return input
}

func (f *turnFamily) editTask(overrides apitest.Object) {
	f.Parent().Put("/tasks/"+f.taskID, f.newInput(overrides)).RequireSuccess()
}

func (f *turnFamily) listUpcoming() []openapi.Instance {
	return f.ListInstances("from=" + f.GetToday().Date.String())
}

// formatTurns returns the initials of the next six instances that are not excused.
func (f *turnFamily) formatTurns() string {
	initials := map[string]string{f.ChildID: "M", f.leoID: "L", f.avaID: "A"}
	var turns strings.Builder
	for _, instance := range f.listUpcoming() {
		if instance.Excuse == nil {
			turns.WriteString(initials[instance.ChildID])
		}
	}
	return turns.String()[:6]
}

func TestTurnsRotateFromTheFirstAssignee(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "MLAMLA", createTurnFamily(t).formatTurns())
}

func TestTurnsContinueBeyondTheFirstHorizon(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)

	family.server.AdvanceDays(13)

	assert.Equal(t, "LAMLAM", family.formatTurns())
}

func TestEditKeepsTheTurnsAndTheirInstances(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	family.server.AdvanceDays(1)
	expected := family.listUpcoming()

	family.editTask(apitest.Object{"assigneeIds": []string{family.avaID, family.leoID, family.ChildID}})

	assert.Equal(t, expected, family.listUpcoming())
}

func TestNewScheduleKeepsWhoIsNext(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	family.server.AdvanceDays(1)

	family.editTask(apitest.Object{"repeat": "weekly", "repeatDays": []int{4, 5, 6}})

	assert.Equal(t, "LAMLAM", family.formatTurns())
}

func TestTurnSkipsAChildWhoIsAway(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)

	family.CreateDayOff(apitest.Object{"childId": family.leoID, "endDate": "2027-03-03"})

	assert.Equal(t, "MAMLAM", family.formatTurns())
}

func TestDeletingADayOffRestoresTheTurns(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)

	family.Parent().Delete("/days-off/" + family.CreateDayOff(nil).ID).RequireSuccess()

	assert.Equal(t, "MLAMLA", family.formatTurns())
}

func TestQueuedSubmissionSurvivesTheTurnPassingOn(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	instance := family.GetChildToday().Instances[0]
	family.CreateDayOff(nil)

	assert.Equal(t, openapi.InstanceStatePending, family.Submit(instance.ID).State)
}

func TestSubmittedTurnDoesNotPassOn(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	family.Submit(family.GetChildToday().Instances[0].ID)

	family.CreateDayOff(nil)

	assert.Len(t, family.ListInstances("to=2027-03-01"), 1)
}

func TestDeletedChildsTurnsGoToTheOthers(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	family.server.AdvanceDays(1)

	family.Parent().Delete("/members/" + family.leoID).RequireSuccess()

	assert.Equal(t, "AMAMAM", family.formatTurns())
}

func TestLastChildOfARotationGetsEveryDay(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)

	family.Parent().Delete("/members/" + family.leoID).RequireSuccess()
	family.Parent().Delete("/members/" + family.avaID).RequireSuccess()

	assert.Len(t, family.listUpcoming(), 15)
}

func TestAddedChildJoinsTheEndOfTheOrder(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)
	family.editTask(apitest.Object{"assigneeIds": []string{family.ChildID, family.avaID}})

	family.editTask(apitest.Object{"assigneeIds": []string{family.leoID, family.ChildID, family.avaID}})

	assert.Equal(t, "MALMAL", family.formatTurns())
}

func TestTurnIsExcusedWhenAllChildrenAreAway(t *testing.T) {
	t.Parallel()
	family := createTurnFamily(t)

	family.CreateDayOff(apitest.Object{"childId": nil})

	actual := family.ListInstances("to=2027-03-01")
	require.Len(t, actual, 1)
	assert.Equal(t, new(openapi.ExcuseSick), actual[0].Excuse)
}
