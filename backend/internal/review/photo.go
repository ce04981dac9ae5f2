package review

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
	"tidystar/backend/internal/requestcontext"
)

// UploadPhoto makes upload the photo of an instance's next submission.
func (s *Service) UploadPhoto(
	ctx context.Context, instanceID string, source openapi.PhotoSource, upload io.Reader,
) (openapi.UploadedPhoto, error) {
	caller := requestcontext.GetCaller(ctx)
	// This check only avoids needless decoding. The one under the lock is authoritative.
	if _, err := findUploadTarget(s.DB.WithContext(ctx), caller, &caller.Family, instanceID, s.Clock.Now()); err != nil {
		return openapi.UploadedPhoto{}, err
	}
	content, err := s.PhotoProcessor.Process(ctx, upload)
	if err != nil {
		return openapi.UploadedPhoto{}, toUploadError(err)
	}
	photoID, err := s.storePhoto(ctx, caller.Session.ID, source, content)
	if err != nil {
		return openapi.UploadedPhoto{}, err
	}

	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.UploadedPhoto, error) {
		instance, err := findUploadTarget(tx.DB, caller, tx.Family, instanceID, tx.Now)
		if err != nil {
			return openapi.UploadedPhoto{}, err
		}
		return openapi.UploadedPhoto{PhotoURL: dto.FormatPhotoURL(photoID)}, replacePhoto(tx, instance, photoID)
	})
}

// OpenPhoto returns the JPEG content of a photo, which the caller of this method must close.
func (s *Service) OpenPhoto(ctx context.Context, photoID string) (io.ReadCloser, error) {
	caller := requestcontext.GetCaller(ctx)
	query := s.DB.WithContext(ctx).Joins("JOIN instances ON instances.id = photos.instance_id").
		Where("photos.id = ? AND family_id = ?", photoID, caller.Family.ID)
	var record model.Photo
	if err := caller.FilterVisibleChildren(query, "child_id").Take(&record).Error; err != nil {
		return nil, err
	}
	if !caller.CanReadPhoto(dto.GetOrDefault(record.SessionID, "")) {
		return nil, gorm.ErrRecordNotFound
	}

	content, err := s.PhotoStore.Open(ctx, record.StorageKey)
	if errors.Is(err, photo.ErrNotFound) {
		return nil, apierror.NotFound("photo")
	}
	if err != nil {
		return nil, apierror.Unavailable("the photo store", err)
	}
	return content, nil
}

func findUploadTarget(
	db *gorm.DB, caller *access.Caller, family *model.Family, instanceID string, now time.Time,
) (*model.InstanceWithPhoto, error) {
	instance, err := findInstance(db, caller, instanceID)
	if err != nil {
		return nil, err
	}
	if err := checkUnclaimed(instance); err != nil {
		return nil, err
	}
	if !canUploadPhoto(family, &instance.Instance, now) {
		return nil, apierror.InvalidState("an instance of %s in state %s takes no photo now", instance.Date, instance.State)
	}
	return instance, nil
}

// storePhoto records the key before it stores content, so that no object can exist that a job cannot find.
func (s *Service) storePhoto(ctx context.Context, sessionID string, source openapi.PhotoSource, content []byte) (string, error) {
	photoID := model.NewID()
	record := model.Photo{
		ID:         photoID,
		StorageKey: "photos/" + photoID + ".jpg",
		SessionID:  &sessionID,
		Source:     string(source),
		CreatedAt:  s.Clock.Now(),
	}
	if err := s.DB.WithContext(ctx).Create(&record).Error; err != nil {
		return "", fmt.Errorf("record photo: %w", err)
	}
	if err := s.PhotoStore.Put(ctx, record.StorageKey, content); err != nil {
		return "", apierror.Unavailable("the photo store", err)
	}
	return photoID, nil
}

func replacePhoto(tx *familytx.Tx, instance *model.InstanceWithPhoto, photoID string) error {
	if err := detachPhoto(tx, instance); err != nil {
		return err
	}
	// session_id is NULL if the device was revoked while the photo was being stored.
	attached := tx.DB.Exec(`
		WITH photo AS (
			UPDATE photos SET instance_id = ?, is_stored = true WHERE id = ? AND session_id IS NOT NULL RETURNING instance_id
		)
		UPDATE instances SET has_unsubmitted_photo = true FROM photo WHERE id = photo.instance_id`,
		instance.ID, photoID,
	)
	if attached.Error == nil && attached.RowsAffected == 0 {
		return apierror.SessionEnded()
	}
	return attached.Error
}

// detachPhoto leaves the instance's photo, if it has one, to the job that removes unreferenced photos.
func detachPhoto(tx *familytx.Tx, instance *model.InstanceWithPhoto) error {
	if instance.PhotoID == "" {
		return nil
	}
	err := tx.DB.Model(&model.Photo{ID: instance.PhotoID}).Update("instance_id", nil).Error
	instance.PhotoID, instance.PhotoSessionID, instance.PhotoSource = "", "", ""
	return err
}
