package today_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestInstanceListOfALimitedDeviceSkipsASiblingsHistory(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	for range 40 {
		family.CreateTask(nil)
	}
	leoID := family.AddChild("Leo")
	family.CreateTask(apitest.Object{"assigneeIds": []string{leoID}})
	// With few children in the table, the planner expects each to own most rows, and uses no index.
	for range 20 {
		server.CreateFamily().CreateTask(nil)
	}
	require.NoError(t, server.DB.Exec("ANALYZE instances").Error)
	device := family.AddChildDevice(leoID, family.AddChild("Ava"))

	plan := server.ExplainLastStatement(func() { device.Get("/instances").RequireSuccess() })

	assert.NotRegexp(t, `Rows Removed by Filter: \d{3}`, plan)
}

func TestInstancePagesOfALimitedDeviceMergeItsChildrenInOrder(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	leoID, avaID := family.AddChild("Leo"), family.AddChild("Ava")
	family.CreateTask(apitest.Object{"title": "Mia", "dueTime": "12:00"})
	family.CreateTask(apitest.Object{"title": "Leo", "dueTime": "19:00", "assigneeIds": []string{leoID}})
	family.CreateTask(apitest.Object{"title": "Ava", "dueTime": "09:00", "assigneeIds": []string{avaID}})
	device := family.AddChildDevice(leoID, avaID)
	path := "/instances?to=2027-03-02&limit=3"

	firstPage := apitest.Decode[openapi.InstanceList](device.Get(path))
	lastPage := apitest.Decode[openapi.InstanceList](device.Get(path + "&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []string{"Ava", "Leo", "Ava"}, listTitles(firstPage.Items))
	assert.Equal(t, []string{"Leo"}, listTitles(lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}
