package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestDeletedChildLeavesNoRowAndNoPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	addHistory(family)
	family.AddChildDevice(family.ChildID)

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	assert.Empty(t, listStoredPhotos(t, server))
	assert.Empty(t, listTablesContaining(t, server, family.ChildID+"|Mia|Brush teeth|photos/"))
}

func TestDeletingAChildKeepsTheSiblingsTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	family.CreateTask(apitest.Object{"assigneeIds": []string{family.ChildID, siblingID}})

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	tasks := apitest.Decode[openapi.TaskList](family.Parent().Get("/tasks")).Items
	require.Len(t, tasks, 1)
	assert.Equal(t, []string{siblingID}, tasks[0].AssigneeIds)
}

func TestDeletingAChildKeepsTheSiblingsPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	siblingID := family.AddChild("Leo")
	family.CreateTask(apitest.Object{"assigneeIds": []string{family.ChildID, siblingID}})
	family.Child().UploadPhoto(family.ListInstances("childId=" + siblingID)[0].ID).RequireSuccess()

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	assert.Len(t, listStoredPhotos(t, server), 1)
}

func TestDeviceOfADeletedChildGainsNoSibling(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	siblingID := family.AddChild("Leo")
	device := family.AddChildDevice(family.ChildID)

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	device.Get("/members/"+siblingID+"/transactions").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestOnlyTheOtherParentIsNotifiedOfADeletedChild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	family := server.CreateFamily()
	second := family.AddParent()
	family.RegisterPushToken("first-token")
	second.RegisterPushToken("second-token")

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	server.Queue.WaitUntilIdle()
	pushes, messages := server.PushSender.ListPushes(), server.MailSender.ListMessages()
	require.Len(t, pushes, 1)
	require.Len(t, messages, 1)
	assert.Equal(t, "second-token", pushes[0].Token)
	assert.Equal(t, second.Email, messages[0].To)
}

func TestPhotoOfADeletedChildIsUnreadableBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	uploaded := apitest.Decode[openapi.UploadedPhoto](family.Child().UploadPhoto(family.CreateInstance(nil).ID))

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	family.Parent().Get(uploaded.PhotoURL).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
