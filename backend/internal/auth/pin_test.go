package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/realtime"
)

const wrongPin = "0000"

func checkPin(device *apitest.Client, family *apitest.Family, pin string) *apitest.Response {
	return device.Post("/members/"+family.ParentID+"/pin-check", apitest.Object{"pin": pin})
}

// enterWrongPins returns the status of each attempt.
func enterWrongPins(device *apitest.Client, family *apitest.Family, attemptCount int) []int {
	var statuses []int
	for range attemptCount {
		statuses = append(statuses, checkPin(device, family, wrongPin).Status)
	}
	return statuses
}

func disablePin(server *apitest.Server, device *apitest.Client, family *apitest.Family) {
	for range 4 {
		enterWrongPins(device, family, 5)
		server.Clock.Advance(time.Minute)
	}
}

func TestPinGivesAParentTokenOnAChildDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	actual := apitest.Decode[openapi.ParentToken](checkPin(family.AddChildDevice(), family, apitest.Pin))

	server.NewClient(actual.ParentToken).Get("/tasks").RequireSuccess()
}

func TestChildHasNoPin(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Child().Post("/members/"+family.ChildID+"/pin-check", apitest.Object{"pin": apitest.Pin})

	response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestEveryFifthWrongPinAnswers429(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	for range 2 {
		assert.Equal(t, []int{403, 403, 403, 403, 429}, enterWrongPins(family.Child(), family, 5))
		server.Clock.Advance(time.Minute)
	}
}

func TestLockoutRefusesTheCorrectPinOnEveryDeviceFor60Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	tablet := family.AddChildDevice()
	enterWrongPins(family.Child(), family, 5)
	server.Clock.Advance(20 * time.Second)

	response := checkPin(tablet, family, apitest.Pin)

	problem := response.RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodePinLocked)
	assert.Equal(t, new(40), problem.RetryAfterSeconds)
	assert.Equal(t, "40", response.Header.Get("Retry-After"))
	server.Clock.Advance(40 * time.Second)
	checkPin(tablet, family, apitest.Pin).RequireSuccess()
}

func TestCorrectPinOnTheFifthAttemptResetsTheCount(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	enterWrongPins(family.Child(), family, 4)

	checkPin(family.Child(), family, apitest.Pin).RequireSuccess()

	assert.Equal(t, []int{403, 403, 403, 403}, enterWrongPins(family.Child(), family, 4))
}

func TestConcurrentWrongPinsGetOnlyFiveAttempts(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	responses := apitest.SendConcurrently(30, func(int) *apitest.Response { return checkPin(family.Child(), family, wrongPin) })

	assert.Equal(t, map[int]int{http.StatusForbidden: 4, http.StatusTooManyRequests: 26}, apitest.CountStatuses(responses))
}

func TestLockoutIsAnnouncedToParents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()

	actual := server.CaptureEvents(func() { enterWrongPins(family.Child(), family, 7) })

	assert.Equal(t, []realtime.Event{{FamilyID: family.ID, Type: "pin_locked", ParentsOnly: true}}, actual)
}

func TestTwentyWrongPinsDisableOnlyThatDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	tablet := family.AddChildDevice()

	disablePin(server, tablet, family)

	checkPin(family.Child(), family, apitest.Pin).RequireSuccess()
	checkPin(tablet, family, apitest.Pin).RequireProblem(http.StatusForbidden, openapi.ErrorCodePinDisabled)
}

func TestPasswordEnablesThePinAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	tablet := family.AddChildDevice()
	disablePin(server, tablet, family)

	tablet.Post("/auth/password-check", apitest.Object{"memberId": family.ParentID, "password": apitest.Password}).RequireSuccess()

	checkPin(tablet, family, apitest.Pin).RequireSuccess()
}

func TestLockoutLeavesTheOtherParentsPinUsable(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	secondParent := family.AddParent()

	enterWrongPins(family.Child(), family, 5)

	checkPin(family.Child(), secondParent, apitest.Pin).RequireSuccess()
}
