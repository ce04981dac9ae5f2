package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"slices"

	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/openapi"
)

// NewTaskInput returns a body for Mia's daily task "Brush teeth": 5 stars, due at 19:00, without a photo.
// The fields of overrides, which may be nil, replace its own.
func (f *Family) NewTaskInput(overrides Object) Object {
	input := Object{
		"title":         "Brush teeth",
		"stars":         5,
		"assigneeIds":   []string{f.ChildID},
		"photoRequired": false,
		"dueTime":       "19:00",
		"repeat":        "daily",
	}
	maps.Copy(input, overrides)
	return input
}

// CreateTask creates the task of NewTaskInput.
func (f *Family) CreateTask(overrides Object) openapi.Task {
	f.server.t.Helper()
	return Decode[openapi.Task](f.Parent().Post("/tasks", f.NewTaskInput(overrides)))
}

// CreateInstance creates the task of NewTaskInput, and returns its earliest instance.
func (f *Family) CreateInstance(overrides Object) openapi.Instance {
	f.server.t.Helper()
	instances := f.ListTaskInstances(f.CreateTask(overrides).ID)
	require.NotEmpty(f.server.t, instances)
	return instances[0]
}

// ListInstances returns all pages of GET /instances with query, such as "state=pending", as a parent sees them.
func (f *Family) ListInstances(query string) []openapi.Instance {
	f.server.t.Helper()
	path := "/instances?limit=100&" + query
	page := Decode[openapi.InstanceList](f.Parent().Get(path))
	instances := page.Items
	for page.NextCursor != nil {
		page = Decode[openapi.InstanceList](f.Parent().Get(path + "&cursor=" + *page.NextCursor))
		instances = append(instances, page.Items...)
	}
	return instances
}

// ListTaskInstances returns the instances of a task, oldest first.
func (f *Family) ListTaskInstances(taskID string) []openapi.Instance {
	f.server.t.Helper()
	return slices.DeleteFunc(f.ListInstances(""), func(instance openapi.Instance) bool { return instance.TaskID != taskID })
}

// GetInstance returns the current state of an instance.
func (f *Family) GetInstance(instanceID string) openapi.Instance {
	f.server.t.Helper()
	instances := f.ListInstances("")
	index := slices.IndexFunc(instances, func(instance openapi.Instance) bool { return instance.ID == instanceID })
	require.NotEqual(f.server.t, -1, index, "instance %s does not exist", instanceID)
	return instances[index]
}

// GetToday returns the open day as a parent sees it.
func (f *Family) GetToday() openapi.Today {
	f.server.t.Helper()
	return Decode[openapi.Today](f.Parent().Get("/families/" + f.ID + "/today"))
}

// GetChildToday returns Mia's part of GetToday.
func (f *Family) GetChildToday() openapi.ChildToday {
	f.server.t.Helper()
	return f.GetToday().Children[0]
}

// Submit reports an instance as done.
func (f *Family) Submit(instanceID string) openapi.Instance {
	f.server.t.Helper()
	return Decode[openapi.Instance](f.Child().Post("/instances/"+instanceID+"/submit", nil))
}

// Approve approves a pending instance.
func (f *Family) Approve(instanceID string) openapi.Instance {
	f.server.t.Helper()
	return Decode[openapi.Instance](f.Parent().Post("/instances/"+instanceID+"/review", Object{"decision": "approve"}))
}

// Reject rejects a pending instance.
func (f *Family) Reject(instanceID, note string) openapi.Instance {
	f.server.t.Helper()
	review := Object{"decision": "reject", "note": note}
	return Decode[openapi.Instance](f.Parent().Post("/instances/"+instanceID+"/review", review))
}

// Complete submits and approves an instance.
func (f *Family) Complete(instanceID string) openapi.Instance {
	f.server.t.Helper()
	f.Submit(instanceID)
	return f.Approve(instanceID)
}

// UploadPhoto attaches a small JPEG image to an instance.
func (c Client) UploadPhoto(instanceID string) *Response {
	c.server.t.Helper()
	var content bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return c.UploadFile("/instances/"+instanceID+"/photo", "photo", content.Bytes())
}

// UploadFile posts content as the multipart field fieldName.
func (c Client) UploadFile(path, fieldName string, content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).Post(path, body.Bytes())
}
