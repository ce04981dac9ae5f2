package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// arrangeTaskLimit brings a family to the limit with daily tasks and the task of overrides, whose first
// instance it returns.
func arrangeTaskLimit(t *testing.T, server *apitest.Server, overrides apitest.Object) (*apitest.Family, openapi.Instance) {
	family := server.CreateFamily()
	instance := family.CreateInstance(overrides)
	var template model.Task
	require.NoError(t, server.DB.Take(&template, "id = ?", family.CreateTask(nil).ID).Error)
	copies := make([]model.Task, model.MaxUnfinishedTaskCount-2)
	for index := range copies {
		copies[index] = template
		copies[index].ID = model.NewID()
	}
	require.NoError(t, server.DB.Create(copies).Error)
	return family, instance
}

func postTask(family *apitest.Family) *apitest.Response {
	return family.Parent().Post("/tasks", family.NewTaskInput(nil))
}

func TestTaskBeyondTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	family, _ := arrangeTaskLimit(t, apitest.NewServer(t), apitest.Object{"repeat": "none", "startDate": "2027-06-01"})

	postTask(family).RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}

func TestDeletedTaskDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	family, instance := arrangeTaskLimit(t, apitest.NewServer(t), nil)

	family.Parent().Delete("/tasks/" + instance.TaskID).RequireSuccess()

	postTask(family).RequireSuccess()
}

func TestCompletedOneOffTaskDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	family, instance := arrangeTaskLimit(t, apitest.NewServer(t), apitest.Object{"repeat": "none"})

	family.Complete(instance.ID)

	postTask(family).RequireSuccess()
}

func TestTaskPastItsDeadlineDoesNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family, _ := arrangeTaskLimit(t, server, apitest.Object{"deadlineDate": "2027-03-01"})

	server.AdvanceDays(1)

	postTask(family).RequireSuccess()
}

func TestTaskCanBeEditedAtTheLimit(t *testing.T) {
	t.Parallel()
	family, instance := arrangeTaskLimit(t, apitest.NewServer(t), nil)

	family.Parent().Put("/tasks/"+instance.TaskID, family.NewTaskInput(apitest.Object{"stars": 9})).RequireSuccess()
}

func TestFinishedTaskCannotBeScheduledAgainAtTheLimit(t *testing.T) {
	t.Parallel()
	family, instance := arrangeTaskLimit(t, apitest.NewServer(t), apitest.Object{"repeat": "none"})
	family.Complete(instance.ID)
	postTask(family).RequireSuccess()

	response := family.Parent().Put("/tasks/"+instance.TaskID, family.NewTaskInput(nil))

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}
