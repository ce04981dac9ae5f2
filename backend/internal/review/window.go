package review

import (
	"time"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
)

// maxSubmissionAge is how long a submission may wait in a phone's offline queue.
const maxSubmissionAge = 7 * 24 * time.Hour

// canSubmitToday reports whether instance can be submitted by the server's own time.
func canSubmitToday(family *model.Family, instance *model.Instance) bool {
	return (instance.State == model.InstanceOpen || instance.State == model.InstanceRejected) &&
		!family.OpenDate.Before(instance.FirstSubmitDate) && !family.OpenDate.After(instance.LastSubmitDate)
}

// canSubmitLate reports whether a queued submission that the child completed at completedAt is accepted now.
func canSubmitLate(family *model.Family, instance *model.Instance, completedAt, now time.Time) bool {
	start, end := getLateRange(family, instance, now)
	return !completedAt.Before(start) && completedAt.Before(end)
}

// canUploadPhoto reports whether any submission of instance, on time or late, is still accepted.
func canUploadPhoto(family *model.Family, instance *model.Instance, now time.Time) bool {
	start, end := getLateRange(family, instance, now)
	return canSubmitToday(family, instance) || start.Before(end)
}

// getLateRange returns the range, with an exclusive end, in which a late submission's completedAt must lie.
// The range is empty unless instance is missed or rejected.
func getLateRange(family *model.Family, instance *model.Instance, now time.Time) (start, end time.Time) {
	switch instance.State {
	case model.InstanceMissed:
		start = calendar.ComputeDayStart(instance.FirstSubmitDate, family.Location())
	case model.InstanceRejected:
		start = *instance.ReviewedAt
	default:
		return time.Time{}, time.Time{}
	}
	if oldest := now.Add(-maxSubmissionAge); start.Before(oldest) {
		start = oldest
	}
	return start, calendar.ComputeDayEnd(instance.LastSubmitDate, family.Location())
}
