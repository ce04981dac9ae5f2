package today_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

func listTitles(instances []openapi.Instance) []string {
	var titles []string
	for _, instance := range instances {
		titles = append(titles, instance.Title)
	}
	return titles
}

func TestNewFamilyShowsItsChildWithoutTasks(t *testing.T) {
	t.Parallel()
	actual := apitest.NewServer(t).CreateFamily().GetToday()

	assert.Equal(t, "2027-03-01", actual.Date.String())
	assert.Equal(t, "08:00", actual.Time)
	require.Len(t, actual.Children, 1)
	assert.Zero(t, actual.Children[0].TotalCount)
	assert.False(t, actual.Children[0].HasTasks)
}

func TestChildHasTasksOnADayWithoutInstances(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.AddChild("Leo")

	family.CreateTask(apitest.Object{"startDate": "2027-03-02"})

	children := family.GetToday().Children
	assert.True(t, children[0].HasTasks)
	assert.False(t, children[1].HasTasks)
}

func TestInstancesAreSortedByDueTime(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(apitest.Object{"title": "Evening", "dueTime": "19:00"})
	family.CreateTask(apitest.Object{"title": "Morning", "dueTime": "07:00"})

	assert.Equal(t, []string{"Morning", "Evening"}, listTitles(family.GetChildToday().Instances))
}

func TestCountsCoverTodayAndPendingReviewsOfAnyDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for range 3 {
		family.Submit(family.CreateInstance(nil).ID)
	}
	server.AdvanceDays(1)
	instances := family.GetChildToday().Instances
	family.Complete(instances[0].ID)
	family.Submit(instances[1].ID)

	actual := family.GetChildToday()

	assert.Equal(t, 1, actual.DoneCount)
	assert.Equal(t, 3, actual.TotalCount)
	assert.Equal(t, 4, actual.PendingCount)
}

func TestComingUpListsOneOffTasksFromTheirStartDate(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(nil)
	family.CreateTask(apitest.Object{"title": "Started", "repeat": "none", "deadlineDate": "2027-06-01"})
	family.CreateTask(apitest.Object{"repeat": "none", "startDate": "2027-03-02", "deadlineDate": "2027-03-03"})

	assert.Equal(t, []string{"Started"}, listTitles(family.GetChildToday().ComingUp))
}

func TestEarlierRejectionIsListedUntilItsDayCloses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	server.AdvanceDays(1)
	family.Reject(instance.ID, "")

	assert.Len(t, family.GetChildToday().Resubmittable, 1)
	server.AdvanceDays(1)
	assert.Empty(t, family.GetChildToday().Resubmittable)
}

func TestReminderPrecedesTheDueInstant(t *testing.T) {
	t.Parallel()
	actual := apitest.NewServer(t).CreateFamily().CreateInstance(apitest.Object{"reminderMinutes": 90})

	assert.Equal(t, "2027-03-01T22:30:00Z", actual.ReminderAt.Format(time.RFC3339))
	assert.Equal(t, new("17:30"), actual.ReminderTime)
}

func TestCelebrationsHoldWhatTheChildHasNotSeen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	require.NoError(t, server.DB.Model(&model.Member{ID: family.ChildID}).Update("xp", 100).Error)
	require.NoError(t, server.DB.Create([]model.EarnedAchievement{
		{ChildID: family.ChildID, AchievementID: "tasks_1", IsSeen: true},
		{ChildID: family.ChildID, AchievementID: "streak_3"},
	}).Error)

	expected := openapi.Celebrations{AchievementIds: []openapi.AchievementID{"streak_3"}, Level: new(2)}
	assert.Equal(t, expected, family.GetChildToday().Celebrations)
}

func TestLimitedDeviceSeesOnlyItsChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	leoID := family.AddChild("Leo")
	family.CreateTask(nil)
	device := family.AddChildDevice(leoID)

	today := apitest.Decode[openapi.Today](device.Get("/families/" + family.ID + "/today"))

	require.Len(t, today.Children, 1)
	assert.Equal(t, leoID, today.Children[0].ID)
	assert.Empty(t, apitest.Decode[openapi.InstanceList](device.Get("/instances")).Items)
}

func TestDeviceLimitedToNoChildSeesNone(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	response := family.AddChildDevice([]string{}...).Get("/families/" + family.ID + "/today")

	assert.Empty(t, apitest.Decode[openapi.Today](response).Children)
}

func TestParentTokenIgnoresTheDevicesLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	device := family.AddChildDevice(family.AddChild("Leo"))
	pinCheck := device.Post("/members/"+family.ParentID+"/pin-check", apitest.Object{"pin": apitest.Pin})
	unlocked := apitest.Decode[openapi.ParentToken](pinCheck)

	actual := apitest.Decode[openapi.Today](server.NewClient(unlocked.ParentToken).Get("/families/" + family.ID + "/today"))

	assert.Len(t, actual.Children, 2)
}

func TestTodayRunsThreeStatementsWithManyChildrenAndTasks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	childIDs := []string{family.ChildID, family.AddChild("Leo"), family.AddChild("Ava")}
	for range 5 {
		family.CreateTask(apitest.Object{"assigneeIds": childIDs})
	}

	assert.Equal(t, 3, server.CountStatements(func() { family.GetToday() }))
}

func TestDaysEndAtLocalMidnightAcrossDaylightSavingTime(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()

	days := apitest.Decode[openapi.DayList](family.Child().Get("/families/" + family.ID + "/days")).Items

	require.Len(t, days, 15)
	assert.Equal(t, "2027-03-14T05:00:00Z", days[12].EndsAt.Format(time.RFC3339))
	assert.Equal(t, "2027-03-15T04:00:00Z", days[13].EndsAt.Format(time.RFC3339))
}

func TestInstancePagesCoverTheDateRangeOnceInOrder(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.CreateTask(apitest.Object{"title": "Evening"})
	family.CreateTask(apitest.Object{"title": "Morning", "dueTime": "07:00"})
	path := "/instances?from=2027-03-02&to=2027-03-03&limit=3"

	firstPage := apitest.Decode[openapi.InstanceList](family.Child().Get(path))
	lastPage := apitest.Decode[openapi.InstanceList](family.Child().Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Morning", "Evening", "Morning"}, listTitles(firstPage.Items))
	assert.Equal(t, []string{"Evening"}, listTitles(lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}
