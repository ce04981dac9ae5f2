package propertytest

import (
	"path"

	"pgregory.net/rapid"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func (m *machine) markAnyDone(t *rapid.T) {
	instance := m.drawInstance(t, "open", "missed", "rejected")
	response := m.family.Parent().Post(m.findInstancePath(t, instance)+"/mark-done", nil)
	requireOutcome(t, m.markDone(instance), response)
}

func (m *machine) withdrawAny(t *rapid.T) {
	instance := m.drawInstance(t, "pending")
	response := m.family.Child().Post(m.findInstancePath(t, instance)+"/withdraw", nil)
	requireOutcome(t, m.withdraw(instance), response)
}

func (m *machine) undoAnyReview(t *rapid.T) {
	instance := m.drawInstance(t, "approved", "rejected")
	response := m.family.Parent().Post(m.findInstancePath(t, instance)+"/undo-review", nil)
	requireOutcome(t, m.undoReview(instance), response)
}

// approveSeveral sends a batch that can hold an instance twice, one that is not pending, and a stale submittedAt.
func (m *machine) approveSeveral(t *rapid.T) {
	var instances []*instance
	for range rapid.IntRange(1, 4).Draw(t, "submission count") {
		instances = append(instances, m.drawInstance(t, "pending"))
	}
	var submissions []openapi.Instance
	for _, instance := range instances {
		submission := openapi.Instance{ID: path.Base(m.findInstancePath(t, instance)), SubmittedAt: &instance.submittedAt}
		if instance.submittedAt.IsZero() || rapid.IntRange(0, 4).Draw(t, "stale if 4") == 4 {
			submission.SubmittedAt = new(m.getTime(-1, 0))
		} else {
			m.review(instance, "approve")
		}
		submissions = append(submissions, submission)
	}
	requireOutcome(t, true, m.family.Parent().Post("/approvals", apitest.NewBatchApproval(submissions...)))
}
