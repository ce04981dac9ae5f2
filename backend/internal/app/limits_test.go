package app_test

import (
	"fmt"
	"strings"
	"testing"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// These tests repeat the contract's limits on purpose, so that changing one there fails a test.

func TestTextIsAcceptedUpToItsMaximumLength(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	reviewPath := "/instances/" + family.Submit(family.CreateInstance(nil).ID).ID + "/review"

	for _, test := range []struct {
		path      string
		body      apitest.Object
		field     string
		maxLength int
	}{
		{"/members", apitest.Object{"avatar": "fox"}, "displayName", 60},
		{"/tasks", family.NewTaskInput(nil), "title", 60},
		{"/tasks", family.NewTaskInput(nil), "description", 300},
		{"/rewards", apitest.NewRewardInput(nil), "title", 60},
		{"/adjustments", family.NewAdjustmentInput("bonus", 1), "reason", 200},
		{reviewPath, apitest.Object{"decision": "reject"}, "note", 200},
	} {
		test.body[test.field] = strings.Repeat("⭐", test.maxLength+1)
		family.Parent().Post(test.path, test.body).RequireFieldError(test.field, openapi.FieldErrorCodeTooLong)
		test.body[test.field] = strings.Repeat("⭐", test.maxLength)
		family.Parent().Post(test.path, test.body).RequireSuccess()
	}
}

func TestNumberIsAcceptedWithinItsRange(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	for _, test := range []struct {
		path             string
		body             apitest.Object
		field            string
		minimum, maximum int
	}{
		{"/tasks", family.NewTaskInput(nil), "stars", 1, 100},
		{"/tasks", family.NewTaskInput(nil), "reminderMinutes", 0, 1440},
		{"/rewards", apitest.NewRewardInput(nil), "cost", 1, 10_000},
		{"/adjustments", family.NewAdjustmentInput("bonus", 1), "amount", 1, 500},
	} {
		postValue := func(value int) *apitest.Response {
			test.body[test.field] = value
			return family.Parent().Post(test.path, test.body)
		}
		postValue(test.minimum-1).RequireFieldError(test.field, openapi.FieldErrorCodeTooSmall)
		postValue(test.minimum).RequireSuccess()
		postValue(test.maximum).RequireSuccess()
		postValue(test.maximum+1).RequireFieldError(test.field, openapi.FieldErrorCodeTooLarge)
	}
}

func TestPasswordNeedsEightCharacters(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	signUp := func(password string) *apitest.Response {
		return client.Post("/auth/signup", apitest.Object{"email": model.NewID() + "@example.com", "password": password})
	}

	signUp("ñññññññ").RequireFieldError("password", openapi.FieldErrorCodeTooShort)
	signUp("12345678").RequireSuccess()
}

func TestPageHasAtMost100Items(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	getPage := func(limit int) *apitest.Response { return family.Child().Get(fmt.Sprintf("/feed?limit=%d", limit)) }

	getPage(100).RequireSuccess()
	getPage(101).RequireFieldError("limit", openapi.FieldErrorCodeTooLarge)
}
