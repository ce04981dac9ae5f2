package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/openapi"
)

func listTasks(family *apitest.Family) []openapi.Task {
	return apitest.Decode[openapi.TaskList](family.Parent().Get("/tasks")).Items
}

func TestTaskKeepsEveryField(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	created := family.CreateTask(apitest.Object{
		"description": "Two minutes", "icon": "toothbrush", "photoRequired": true, "repeat": "weekly",
		"repeatDays": []int{7, 2}, "startDate": "2027-03-02", "deadlineDate": "2027-04-01", "reminderMinutes": 0,
	})

	expected := openapi.Task{
		ID:              created.ID,
		FamilyID:        family.ID,
		Title:           "Brush teeth",
		Description:     "Two minutes",
		Icon:            "toothbrush",
		Stars:           5,
		AssigneeIds:     []string{family.ChildID},
		PhotoRequired:   true,
		DueTime:         "19:00",
		Repeat:          openapi.RepeatWeekly,
		RepeatDays:      []int{2, 7},
		IntervalWeeks:   new(1),
		AssignmentMode:  new(openapi.AssignmentModeEveryone),
		StartDate:       calendar.MustParseDate("2027-03-02"),
		DeadlineDate:    new(calendar.MustParseDate("2027-04-01")),
		ReminderMinutes: new(0),
		Active:          true,
		CreatedBy:       &family.ParentID,
	}
	assert.Equal(t, []openapi.Task{expected}, listTasks(family))
}

func TestEditClearsTheOptionsThatItOmits(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(apitest.Object{"photoRequired": true, "deadlineDate": "2027-04-01", "reminderMinutes": 10})

	family.Parent().Put("/tasks/"+task.ID, family.NewTaskInput(nil)).RequireSuccess()

	actual := listTasks(family)[0]
	assert.False(t, actual.PhotoRequired)
	assert.Nil(t, actual.DeadlineDate)
	assert.Nil(t, actual.ReminderMinutes)
}

func TestEditWithoutStartDateKeepsTheStoredOne(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	task := family.CreateTask(apitest.Object{"startDate": "2027-03-05"})

	actual := apitest.Decode[openapi.Task](family.Parent().Put("/tasks/"+task.ID, family.NewTaskInput(nil)))

	assert.Equal(t, "2027-03-05", actual.StartDate.String())
}

func TestTaskThatWouldNeverOccurIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	for _, test := range []struct {
		overrides     apitest.Object
		expectedField string
		expectedCode  openapi.FieldErrorCode
	}{
		{apitest.Object{"repeat": "weekly"}, "repeatDays", openapi.FieldErrorCodeRequired},
		{apitest.Object{"startDate": "2027-03-05", "deadlineDate": "2027-03-04"}, "deadlineDate", openapi.FieldErrorCodeTooSmall},
		{apitest.Object{"startDate": "2027-02-01", "deadlineDate": "2027-02-28"}, "deadlineDate", openapi.FieldErrorCodeTooSmall},
		{apitest.Object{"repeat": "none", "startDate": "2027-02-28"}, "startDate", openapi.FieldErrorCodeTooSmall},
	} {
		family.Parent().Post("/tasks", family.NewTaskInput(test.overrides)).RequireFieldError(test.expectedField, test.expectedCode)
	}
}

func TestEndedTaskCanStillBeRenamed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	task := family.CreateTask(apitest.Object{"deadlineDate": "2027-03-02"})
	server.AdvanceDays(5)
	edit := family.NewTaskInput(apitest.Object{"title": "Floss", "deadlineDate": "2027-03-02"})

	response := family.Parent().Put("/tasks/"+task.ID, edit)

	assert.Equal(t, "Floss", apitest.Decode[openapi.Task](response).Title)
}

func TestParentCannotBeAnAssignee(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Parent().Post("/tasks", family.NewTaskInput(apitest.Object{"assigneeIds": []string{family.ParentID}}))

	assert.Equal(t, "assigneeIds", (*response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound).Errors)[0].Field)
}

func TestDeletionRemovesOpenInstancesAndKeepsHistoryAndPendingReviews(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	task := family.CreateTask(nil)
	server.AdvanceDays(1)
	family.Submit(family.GetChildToday().Instances[0].ID)

	family.Parent().Delete("/tasks/" + task.ID).RequireSuccess()

	server.AdvanceDays(1)
	actual := family.ListInstances("")
	require.Len(t, actual, 2)
	assert.Equal(t, openapi.InstanceStateMissed, actual[0].State)
	assert.Equal(t, openapi.InstanceStatePending, actual[1].State)
	assert.Empty(t, listTasks(family))
}

func TestDeletedTaskCannotBeEdited(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	path := "/tasks/" + family.CreateTask(nil).ID
	family.Parent().Delete(path).RequireSuccess()

	family.Parent().Put(path, family.NewTaskInput(nil)).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestTasksArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := []openapi.Task{family.CreateTask(nil), family.CreateTask(nil), family.CreateTask(nil)}

	firstPage := apitest.Decode[openapi.TaskList](family.Parent().Get("/tasks?limit=2"))
	lastPage := apitest.Decode[openapi.TaskList](family.Parent().Get("/tasks?limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, expected, append(firstPage.Items, lastPage.Items...))
}
