package dto

import (
	"time"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// FormatPhotoURL returns the path at which the API serves a photo.
func FormatPhotoURL(photoID string) string {
	return "/photos/" + photoID
}

// ToInstance converts instance. It has a photoUrl only if caller may read the photo.
func ToInstance(instance *model.InstanceWithPhoto, caller *access.Caller) openapi.Instance {
	converted := openapi.Instance{
		ID:              instance.ID,
		TaskID:          instance.TaskID,
		ChildID:         instance.ChildID,
		Date:            instance.Date,
		DueAt:           instance.DueAt,
		DueTime:         instance.DueTime,
		State:           openapi.InstanceState(instance.State),
		Title:           instance.Title,
		Description:     instance.Description,
		Icon:            instance.Icon,
		Stars:           instance.Stars,
		Steps:           OmitEmpty(instance.Steps),
		PhotoRequired:   instance.PhotoRequired,
		FirstSubmitDate: instance.FirstSubmitDate,
		LastSubmitDate:  instance.LastSubmitDate,
		PhotoSource:     OmitZero(openapi.PhotoSource(instance.PhotoSource)),
		SubmittedAt:     instance.SubmittedAt,
		SentLate:        instance.SentLate,
		ReviewedAt:      instance.ReviewedAt,
		ReviewedBy:      instance.ReviewedBy,
		ReviewNote:      OmitZero(instance.ReviewNote),
		AssignmentMode:  new(openapi.AssignmentMode(instance.AssignmentMode)),
		Excuse:          toExcuse(&instance.Instance),
		ClaimedBy:       OmitZero(instance.ClaimedBy),
	}
	if instance.ReminderMinutes != nil && converted.Excuse == nil && converted.ClaimedBy == nil {
		reminderAt := instance.DueAt.Add(-time.Duration(*instance.ReminderMinutes) * time.Minute)
		converted.ReminderAt = &reminderAt
		converted.ReminderTime = new(calendar.FormatLocalTime(reminderAt, caller.Family.Location()))
	}
	if instance.ReviewedAt != nil {
		converted.ReviewDate = new(calendar.DateOf(*instance.ReviewedAt, caller.Family.Location()))
	}
	if instance.PhotoID != "" && caller.CanReadPhoto(instance.PhotoSessionID) {
		converted.PhotoURL = new(FormatPhotoURL(instance.PhotoID))
	}
	return converted
}

func toExcuse(instance *model.Instance) *openapi.Excuse {
	if instance.IsExcused && instance.DayOffReason == "" {
		return new(openapi.ExcuseSingle)
	}
	return OmitZero(openapi.Excuse(instance.DayOffReason))
}
