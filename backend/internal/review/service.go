package review

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/photo"
)

// Service holds the rules of uploading, submitting and reviewing.
type Service struct {
	DB             *gorm.DB
	Clock          clockwork.Clock
	Runner         *familytx.Runner
	PhotoStore     photo.Store
	PhotoProcessor *photo.Processor
}

// findInstance loads an instance that caller may see.
func findInstance(db *gorm.DB, caller *access.Caller, instanceID string) (*model.InstanceWithPhoto, error) {
	query := model.SelectInstancesWithPhoto(db).Where("instances.id = ? AND family_id = ?", instanceID, caller.Family.ID)
	instance, err := database.TakeRow[model.InstanceWithPhoto](caller.FilterVisibleChildren(query, "child_id"))
	return &instance, err
}
