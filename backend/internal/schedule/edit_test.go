package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// editTask returns the task's instances after the edit.
func editTask(family *apitest.Family, taskID string, overrides apitest.Object) []openapi.Instance {
	family.Parent().Put("/tasks/"+taskID, family.NewTaskInput(overrides)).RequireSuccess()
	return family.ListTaskInstances(taskID)
}

func TestEditKeepsTheIDsOfInstancesThatAreStillScheduled(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(nil)
	before := family.ListTaskInstances(task.ID)

	after := editTask(family, task.ID, apitest.Object{"title": "Floss", "dueTime": "20:00"})

	require.Len(t, after, len(before))
	for index, instance := range after {
		assert.Equal(t, before[index].ID, instance.ID)
		assert.Equal(t, "Floss", instance.Title)
	}
}

func TestEditChangesTodayOnlyIfItsOldOrNewDueTimeIsAhead(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	// It is 08:00.
	for _, test := range []struct{ oldTime, newTime, expected string }{
		{"07:00", "07:30", "07:00"},
		{"07:00", "19:00", "19:00"},
		{"19:00", "07:00", "07:00"},
	} {
		task := family.CreateTask(apitest.Object{"dueTime": test.oldTime})

		actual := editTask(family, task.ID, apitest.Object{"dueTime": test.newTime})

		assert.Equal(t, test.expected, actual[0].DueTime, test)
	}
}

func TestEditCreatesNoOverdueInstance(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(apitest.Object{"dueTime": "07:00"})
	leoID := family.AddChild("Leo")

	editTask(family, task.ID, apitest.Object{"dueTime": "07:00", "assigneeIds": []string{family.ChildID, leoID}})

	assert.Equal(t, "03-02", listDates(family.ListInstances("childId=" + leoID))[0])
}

func TestUnassignedChildKeepsOnlyWhatIsOverdue(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(apitest.Object{"dueTime": "07:00"})

	editTask(family, task.ID, apitest.Object{"assigneeIds": []string{family.AddChild("Leo")}})

	assert.Equal(t, []string{"03-01"}, listDates(family.ListInstances("childId="+family.ChildID)))
}

func TestEditRemovesDatesThatAreNoLongerScheduled(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	actual := editTask(family, family.CreateTask(nil).ID, apitest.Object{"repeat": "weekly", "repeatDays": []int{3}})

	assert.Equal(t, []string{"03-03", "03-10"}, listDates(actual))
}

func TestMovedOneOffKeepsItsID(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"repeat": "none", "dueTime": "07:00"})

	actual := editTask(family, instance.TaskID, apitest.Object{"repeat": "none", "deadlineDate": "2027-06-01"})

	require.Equal(t, []string{"06-01"}, listDates(actual))
	assert.Equal(t, instance.ID, actual[0].ID)
}

func TestSubmittedOneOffIsNotAssignedAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Complete(family.CreateInstance(apitest.Object{"repeat": "none"}).ID)
	server.AdvanceDays(2)

	actual := editTask(family, instance.TaskID, apitest.Object{"repeat": "none", "deadlineDate": "2027-03-10"})

	assert.Equal(t, []string{"03-01"}, listDates(actual))
}

func TestMissedOneOffCanBeRescheduled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	task := family.CreateTask(apitest.Object{"repeat": "none"})
	server.AdvanceDays(2)

	actual := editTask(family, task.ID, apitest.Object{"repeat": "none", "deadlineDate": "2027-03-10"})

	assert.Equal(t, []string{"03-01", "03-10"}, listDates(actual))
}

func TestRepeatingTaskWithHistoryBecomesAOneOff(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Complete(family.CreateInstance(nil).ID)

	actual := editTask(family, instance.TaskID, apitest.Object{"repeat": "none", "deadlineDate": "2027-03-06"})

	assert.Equal(t, []string{"03-01", "03-06"}, listDates(actual))
}

func TestOneOffBecomesARepeatingTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(apitest.Object{"repeat": "none", "deadlineDate": "2027-06-01"})

	actual := editTask(family, task.ID, apitest.Object{"deadlineDate": "2027-03-02"})

	assert.Equal(t, []string{"03-01", "03-02"}, listDates(actual))
}

func TestOverdueOneOffThatRepeatedMeanwhileIsNotAssignedTwice(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := family.CreateInstance(apitest.Object{"repeat": "none", "dueTime": "07:00"})
	editTask(family, expected.TaskID, apitest.Object{"dueTime": "07:00"})

	actual := editTask(family, expected.TaskID, apitest.Object{"repeat": "none", "deadlineDate": "2027-03-03"})

	require.Equal(t, []string{"03-03"}, listDates(actual))
	assert.Equal(t, expected.ID, actual[0].ID)
}
