package review

import "tidystar/backend/internal/model"

// canApproveAutomatically is false once a parent has rejected the instance or undone its approval, so that a
// child cannot overrule the parent by submitting again.
func canApproveAutomatically(instance *model.Instance) bool {
	return instance.AutoApprove && instance.State == model.InstanceOpen && instance.ReversalCount == 0
}
