package family_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func TestCreatorBecomesOwnerAndKeepsTheirTokens(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	me := apitest.Decode[openapi.Me](family.Parent().Get("/me"))

	assert.Equal(t, family.ID, me.Family.ID)
	assert.Equal(t, &family.ParentID, me.MemberID)
	require.Len(t, me.Members, 2)
	assert.True(t, me.Members[0].IsOwner)
	assert.Equal(t, "Mia", me.Members[1].DisplayName)
	assert.Equal(t, 1, me.Members[1].Level)
}

func TestEarlierDevicesOfTheAccountJoinTheNewFamily(t *testing.T) {
	t.Parallel()
	account := apitest.NewServer(t).SignUp()
	tablet := account.LogIn()

	account.Parent().Post("/families", apitest.NewFamilyInput()).RequireSuccess()

	assert.NotNil(t, apitest.Decode[openapi.Me](tablet.Child().Get("/me")).Family)
}

func TestAccountCannotCreateASecondFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	account := server.SignUp()

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response {
		return account.Parent().Post("/families", apitest.NewFamilyInput())
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
	assert.Equal(t, 1, server.CountRows("families"))
}

func TestRetriedFamilyCreationReturnsTheFirstFamily(t *testing.T) {
	t.Parallel()
	parent := apitest.NewServer(t).SignUp().Parent().WithKey("setup")
	first := parent.Post("/families", apitest.NewFamilyInput())

	retry := parent.Post("/families", apitest.NewFamilyInput())

	assert.Equal(t, http.StatusCreated, retry.Status)
	assert.JSONEq(t, string(first.Body), string(retry.Body))
}

func TestUnknownTimezoneIsRefused(t *testing.T) {
	t.Parallel()
	input := apitest.NewFamilyInput()
	input["timezone"] = "Mars/Olympus"

	response := apitest.NewServer(t).SignUp().Parent().Post("/families", input)

	response.RequireFieldError("timezone", openapi.FieldErrorCodeInvalid)
}

func TestFutureBirthYearIsRefusedAndCreatesNoFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.NewFamilyInput()
	input["child"] = apitest.Object{"displayName": "Mia", "avatar": "fox", "birthYear": 2028}

	response := server.SignUp().Parent().Post("/families", input)

	response.RequireFieldError("child.birthYear", openapi.FieldErrorCodeTooLarge)
	assert.Zero(t, server.CountRows("families"))
}

func TestInviteCodeHasSixCharactersWithoutLookAlikes(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	for range 30 {
		actual := apitest.Decode[openapi.Family](family.Parent().Post("/families/"+family.ID+"/invite-code", nil))
		assert.Regexp(t, `^[A-HJKMNPQRT-Y347]{6}$`, *actual.InviteCode)
	}
}

func TestRegeneratedInviteCodeReplacesTheOldOneForSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	server.AdvanceDays(10)

	family.Parent().Post("/families/"+family.ID+"/invite-code", nil).RequireSuccess()

	actual := apitest.Decode[openapi.Me](family.Parent().Get("/me")).Family
	assert.NotEqual(t, family.InviteCode, *actual.InviteCode)
	assert.Equal(t, server.Clock.Now().Add(7*24*time.Hour), *actual.InviteCodeExpiresAt)
}

func TestFamilyIsRenamed(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	family.Parent().Put("/families/"+family.ID, apitest.Object{"name": "Team Mia", "timezone": apitest.Timezone}).RequireSuccess()

	assert.Equal(t, "Team Mia", apitest.Decode[openapi.Me](family.Child().Get("/me")).Family.Name)
}

func TestMemberLimitIsEnforced(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	for range model.MaxMemberCount - 2 {
		family.AddChild("Leo")
	}

	response := family.Parent().Post("/members", apitest.Object{"displayName": "Ava", "avatar": "cat"})

	response.RequireProblem(http.StatusConflict, openapi.ErrorCodeLimitReached)
}

func TestMemberEditKeepsAnOmittedPurchasePinSetting(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	path := "/members/" + family.ChildID
	family.Parent().Put(path, apitest.Object{"displayName": "Mia", "avatar": "fox", "purchasePinRequired": true}).RequireSuccess()

	family.Parent().Put(path, apitest.Object{"displayName": "Amelia", "avatar": "cat"}).RequireSuccess()

	actual := apitest.Decode[openapi.Me](family.Child().Get("/me")).Members[1]
	assert.Equal(t, "Amelia", actual.DisplayName)
	assert.True(t, actual.PurchasePinRequired)
}

func TestParentEditsTheirOwnProfile(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.Parent().Put("/members/"+family.ParentID, apitest.Object{"displayName": "Dad", "avatar": "bear"})

	assert.Equal(t, "Dad", apitest.Decode[openapi.Member](response).DisplayName)
}
