package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

var sharedModes = []string{"take_turns", "first_to_finish"}

// completeSharedTask has Mia complete the first instance of a task that she shares with siblingIDs.
func completeSharedTask(family *apitest.Family, overrides apitest.Object, siblingIDs ...string) openapi.Instance {
	overrides["assigneeIds"] = append([]string{family.ChildID}, siblingIDs...)
	family.CreateTask(overrides)
	return family.Complete(family.ListInstances("childId=" + family.ChildID)[0].ID)
}

func TestDeletingAChildDoesNotReassignTheirCompletedSharedTask(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, mode := range sharedModes {
		family := server.CreateFamily()
		completeSharedTask(family, apitest.Object{"assignmentMode": mode}, family.AddChild("Leo"))

		family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

		assert.Equal(t, "2027-03-02", family.ListInstances("")[0].Date.String(), mode)
	}
}

func TestLaterEditDoesNotReassignTheSharedTaskOfADeletedChild(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, mode := range sharedModes {
		family := server.CreateFamily()
		siblingIDs := []string{family.AddChild("Leo"), family.AddChild("Ava")}
		completed := completeSharedTask(family, apitest.Object{"assignmentMode": mode}, siblingIDs...)
		family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

		edit := family.NewTaskInput(apitest.Object{"stars": 9, "assigneeIds": siblingIDs})
		family.Parent().Put("/tasks/"+completed.TaskID, edit).RequireSuccess()

		assert.Empty(t, family.ListInstances("to=2027-03-01"), mode)
	}
}

func TestDeletingAChildDoesNotReassignTheirCompletedOneOffTask(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	oneOff := apitest.Object{"assignmentMode": "first_to_finish", "repeat": "none", "deadlineDate": "2027-03-05"}
	completeSharedTask(family, oneOff, family.AddChild("Leo"))

	family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

	assert.Empty(t, family.ListInstances(""))
}

func TestEditToOneChildDoesNotReassignACompletedSharedTask(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, mode := range sharedModes {
		family := server.CreateFamily()
		leoID := family.AddChild("Leo")
		completed := completeSharedTask(family, apitest.Object{"assignmentMode": mode}, leoID)

		edit := family.NewTaskInput(apitest.Object{"assigneeIds": []string{leoID}})
		family.Parent().Put("/tasks/"+completed.TaskID, edit).RequireSuccess()

		assert.Zero(t, family.GetToday().Children[1].TotalCount, mode)
	}
}

func TestDeletingAChildDoesNotFinishATaskThatIsNoLongerShared(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, mode := range sharedModes {
		family := server.CreateFamily()
		leoID := family.AddChild("Leo")
		taskPath := "/tasks/" + completeSharedTask(family, apitest.Object{"assignmentMode": mode}, leoID).TaskID
		forEveryone := apitest.Object{"assignmentMode": "everyone", "assigneeIds": []string{family.ChildID, leoID}}
		family.Parent().Put(taskPath, family.NewTaskInput(forEveryone)).RequireSuccess()
		family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

		edit := family.NewTaskInput(apitest.Object{"stars": 9, "assigneeIds": []string{leoID}})
		family.Parent().Put(taskPath, edit).RequireSuccess()

		assert.Len(t, family.ListInstances("to=2027-03-01"), 1, mode)
	}
}

func TestDeletingAFormerAssigneeDoesNotReassignTheirCompletedSharedTask(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, mode := range sharedModes {
		family := server.CreateFamily()
		leoID := family.AddChild("Leo")
		taskPath := "/tasks/" + completeSharedTask(family, apitest.Object{"assignmentMode": mode}, leoID).TaskID
		edit := family.NewTaskInput(apitest.Object{"assigneeIds": []string{leoID}})
		family.Parent().Put(taskPath, edit).RequireSuccess()
		family.Parent().Delete("/members/" + family.ChildID).RequireSuccess()

		family.Parent().Put(taskPath, edit).RequireSuccess()

		assert.Empty(t, family.ListInstances("to=2027-03-01"), mode)
	}
}
