package task_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestInstanceCarriesTheTrimmedStepsOfItsTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	instance := family.CreateInstance(apitest.Object{"steps": []string{" Brush ", "Rinse"}})

	assert.Equal(t, &[]string{"Brush", "Rinse"}, instance.Steps)
}

func TestEleventhStepIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	input := family.NewTaskInput(apitest.Object{"steps": slices.Repeat([]string{"Rinse"}, 11)})

	family.Parent().Post("/tasks", input).RequireFieldError("steps", openapi.FieldErrorCodeTooLong)
}

func TestEditThatOmitsStepsAndAutoApproveKeepsThem(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := family.CreateTask(apitest.Object{"steps": []string{"Rinse"}, "autoApprove": true})

	actual := apitest.Decode[openapi.Task](family.Parent().Put("/tasks/"+expected.ID, family.NewTaskInput(nil)))

	assert.Equal(t, expected, actual)
}

func TestEditWithEmptyStepsRemovesTheChecklist(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.CreateInstance(apitest.Object{"steps": []string{"Rinse"}})

	family.Parent().Put("/tasks/"+instance.TaskID, family.NewTaskInput(apitest.Object{"steps": []string{}})).RequireSuccess()

	assert.Nil(t, family.GetInstance(instance.ID).Steps)
}
