package task_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestMonthlyTaskDefaultsToTheDayOfItsStartDate(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	task := family.CreateTask(apitest.Object{"repeat": "monthly", "startDate": "2027-03-09"})

	assert.Equal(t, new(9), task.MonthDay)
}

func TestMonthlyTaskGetsItsInstanceAsTheHorizonMoves(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	family.CreateTask(apitest.Object{"repeat": "monthly", "monthDay": 31})

	server.SetTime("2027-04-30T08:00:00-04:00")

	assert.Equal(t, 1, family.GetChildToday().TotalCount)
}

func TestEditKeepsTheOptionsThatItOmits(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	input := apitest.Object{"repeat": "weekly", "repeatDays": []int{1}, "assigneeIds": []string{family.ChildID, family.AddChild("Leo")}}
	edit := family.NewTaskInput(input)
	input["intervalWeeks"], input["assignmentMode"] = 3, "take_turns"
	expected := family.CreateTask(input)

	actual := apitest.Decode[openapi.Task](family.Parent().Put("/tasks/"+expected.ID, edit))

	assert.Equal(t, expected, actual)
}

func TestTaskOfOneChildIsForEveryone(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	task := family.CreateTask(apitest.Object{"assignmentMode": "first_to_finish"})

	assert.Equal(t, new(openapi.AssignmentModeEveryone), task.AssignmentMode)
}

func TestOneOffTaskCannotTakeTurns(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	assigneeIDs := []string{family.ChildID, family.AddChild("Leo")}
	input := family.NewTaskInput(apitest.Object{"repeat": "none", "assignmentMode": "take_turns", "assigneeIds": assigneeIDs})

	family.Parent().Post("/tasks", input).RequireFieldError("assignmentMode", openapi.FieldErrorCodeInvalid)
}
