package review

import (
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// checkUnclaimed refuses a first-to-finish instance while a sibling's is pending or approved. It precedes every
// change of state to pending or approved from another one.
func checkUnclaimed(instance *model.InstanceWithPhoto) error {
	if instance.ClaimedBy == "" {
		return nil
	}
	return apierror.New(openapi.ErrorCodeAlreadyClaimed, "a sibling has already claimed the task of %s", instance.Date)
}
