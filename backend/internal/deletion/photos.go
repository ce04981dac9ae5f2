package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/model"
)

const (
	photoBatchSize = 100
	// maxUploadDuration is far longer than any request, so an older unfinished upload has failed.
	maxUploadDuration = time.Hour
)

// DeleteUnreferencedPhotos removes the photos that no instance references. A row is deleted only after its
// object, so the next run continues after any failure.
func (s *Service) DeleteUnreferencedPhotos(ctx context.Context) error {
	var batch []model.Photo
	return s.DB.WithContext(ctx).
		Where("instance_id IS NULL AND (is_stored OR created_at < ?)", s.Clock.Now().Add(-maxUploadDuration)).
		FindInBatches(&batch, photoBatchSize, func(*gorm.DB, int) error {
			var batchErr error
			for _, record := range batch {
				batchErr = errors.Join(batchErr, s.deletePhoto(ctx, record))
			}
			return batchErr
		}).Error
}

func (s *Service) deletePhoto(ctx context.Context, record model.Photo) error {
	if err := s.PhotoStore.Delete(ctx, record.StorageKey); err != nil {
		return fmt.Errorf("delete photo %s: %w", record.ID, err)
	}
	return s.DB.WithContext(ctx).Delete(&record).Error
}
