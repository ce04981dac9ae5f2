package middleware_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestInvalidFieldIsNamedAndNothingIsWritten(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	for _, test := range []struct {
		field    string
		value    any
		expected openapi.FieldErrorCode
	}{
		{"title", nil, openapi.FieldErrorCodeRequired},
		{"title", " \t\n\u00a0\ufeff", openapi.FieldErrorCodeTooShort},
		{"title", strings.Repeat("a", 61), openapi.FieldErrorCodeTooLong},
		{"title", "a\x00b", openapi.FieldErrorCodeInvalid},
		{"title", apitest.Object{"a": "b"}, openapi.FieldErrorCodeInvalid},
		{"description", strings.Repeat("a", 301), openapi.FieldErrorCodeTooLong},
		{"stars", 0, openapi.FieldErrorCodeTooSmall},
		{"stars", 101, openapi.FieldErrorCodeTooLarge},
		{"stars", 1.5, openapi.FieldErrorCodeInvalid},
		{"stars", "5", openapi.FieldErrorCodeInvalid},
		{"assigneeIds", []string{}, openapi.FieldErrorCodeTooShort},
		{"assigneeIds", []any{nil}, openapi.FieldErrorCodeInvalid},
		{"assigneeIds", []string{family.ChildID, family.ChildID}, openapi.FieldErrorCodeInvalid},
		{"dueTime", "24:00", openapi.FieldErrorCodeInvalid},
		{"repeat", "hourly", openapi.FieldErrorCodeInvalid},
		{"repeatDays", []int{1, 8}, openapi.FieldErrorCodeTooLarge},
		{"startDate", "2027-02-30", openapi.FieldErrorCodeInvalid},
		{"deadlineDate", "9999-12-31", openapi.FieldErrorCodeInvalid},
		{"reminderMinutes", 1441, openapi.FieldErrorCodeTooLarge},
	} {
		input := family.NewTaskInput(apitest.Object{test.field: test.value})
		family.Parent().Post("/tasks", input).RequireFieldError(test.field, test.expected)
	}
	assert.Zero(t, server.CountRows("tasks"))
}

func TestEveryInvalidFieldIsNamedByItsPath(t *testing.T) {
	t.Parallel()
	input := apitest.NewFamilyInput()
	input["name"] = ""
	input["parent"] = apitest.Object{"avatar": "owl", "pin": "12"}

	response := apitest.NewServer(t).SignUp().Parent().Post("/families", input)

	expected := []openapi.FieldError{
		{Field: "name", Code: openapi.FieldErrorCodeTooShort},
		{Field: "parent.displayName", Code: openapi.FieldErrorCodeRequired},
		{Field: "parent.pin", Code: openapi.FieldErrorCodeInvalid},
	}
	assert.ElementsMatch(t, expected, *response.RequireProblem(http.StatusBadRequest, openapi.ErrorCodeValidationFailed).Errors)
}

func TestLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	expected := strings.Repeat("🦊", 60)

	task := apitest.NewServer(t).CreateFamily().CreateTask(apitest.Object{"title": "  " + expected + "\n"})

	assert.Equal(t, expected, task.Title)
}

func TestUsersTextStaysText(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	expected := `<b>"?" @title '); -- $1 \ %s`

	instance := family.Complete(family.CreateInstance(apitest.Object{"title": expected}).ID)

	assert.Equal(t, expected, instance.Title)
}

func TestNullInAnOptionalFieldCountsAsOmitted(t *testing.T) {
	t.Parallel()
	task := apitest.NewServer(t).CreateFamily().CreateTask(apitest.Object{"deadlineDate": nil})

	assert.Nil(t, task.DeadlineDate)
}

func TestFieldInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	task := apitest.NewServer(t).CreateFamily().CreateTask(apitest.Object{"REMINDERMINUTES": -999})

	assert.Nil(t, task.ReminderMinutes)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	parent := apitest.NewServer(t).CreateFamily().Parent()

	parent.Post("/members", nil).RequireFieldError("body", openapi.FieldErrorCodeRequired)
	for _, body := range []string{"{", "null", "[]", "1e999", "{\"displayName\":\"\xff\",\"avatar\":\"fox\"}"} {
		parent.Post("/members", []byte(body)).RequireFieldError("body", openapi.FieldErrorCodeInvalid)
	}
}

func TestBodyOver64KilobytesIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Parent().Post("/tasks", family.NewTaskInput(apitest.Object{"title": strings.Repeat("a", 64<<10)}))

	response.RequireProblem(http.StatusRequestEntityTooLarge, openapi.ErrorCodePayloadTooLarge)
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	parent := apitest.NewServer(t).CreateFamily().Parent()

	for _, test := range []struct {
		name, value string
		expected    openapi.FieldErrorCode
	}{
		{"limit", "101", openapi.FieldErrorCodeTooLarge},
		{"limit", "0", openapi.FieldErrorCodeTooSmall},
		{"limit", "many", openapi.FieldErrorCodeInvalid},
		{"from", "0000-01-01", openapi.FieldErrorCodeInvalid},
		{"state", "done", openapi.FieldErrorCodeInvalid},
		{"childId", "%00", openapi.FieldErrorCodeInvalid},
		{"cursor", "unknown", openapi.FieldErrorCodeInvalid},
	} {
		parent.Get("/instances?"+test.name+"="+test.value).RequireFieldError(test.name, test.expected)
	}
}

func TestOverlongIdempotencyKeyIsRefused(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Parent().WithKey(strings.Repeat("k", 129)).Post("/tasks", family.NewTaskInput(nil))

	response.RequireFieldError("Idempotency-Key", openapi.FieldErrorCodeTooLong)
}
