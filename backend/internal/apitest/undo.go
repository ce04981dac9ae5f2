package apitest

import "tidystar/backend/internal/openapi"

// NewBatchApproval returns a body for POST /approvals with the submissions of instances.
func NewBatchApproval(instances ...openapi.Instance) Object {
	var submissions []Object
	for _, instance := range instances {
		submissions = append(submissions, Object{"instanceId": instance.ID, "submittedAt": instance.SubmittedAt})
	}
	return Object{"submissions": submissions}
}

// MarkDone asks, as a parent, to approve an instance without a submission.
func (f *Family) MarkDone(instanceID string) *Response {
	f.server.t.Helper()
	return f.Parent().Post("/instances/"+instanceID+"/mark-done", nil)
}

// Withdraw asks, as a child, to withdraw a submission.
func (f *Family) Withdraw(instanceID string) *Response {
	f.server.t.Helper()
	return f.Child().Post("/instances/"+instanceID+"/withdraw", nil)
}

// RejectAndExcuse reviews a pending instance with the decision "excuse".
func (f *Family) RejectAndExcuse(instanceID string) {
	f.server.t.Helper()
	f.Parent().Post("/instances/"+instanceID+"/review", Object{"decision": "excuse"}).RequireSuccess()
}

// UndoReview asks, as a parent, to revert an approval or a rejection.
func (f *Family) UndoReview(instanceID string) *Response {
	f.server.t.Helper()
	return f.Parent().Post("/instances/"+instanceID+"/undo-review", nil)
}
