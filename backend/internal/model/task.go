package model

import (
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
)

// Task is the definition from which instances are generated.
type Task struct {
	ID              string
	FamilyID        string
	Title           string
	Description     string
	Icon            string
	Stars           int
	AssigneeIDs     JSONList[string] `gorm:"column:assignee_ids"`
	PhotoRequired   bool
	DueTime         string
	Repeat          calendar.Repeat
	RepeatDays      JSONList[int]
	StartDate       calendar.Date
	DeadlineDate    *calendar.Date
	ReminderMinutes *int
	Active          bool
	CreatedBy       *string
	CreatedAt       time.Time
}

// Recurrence returns the dates on which the task occurs.
func (t *Task) Recurrence() calendar.Recurrence {
	return calendar.Recurrence{
		Repeat:       t.Repeat,
		RepeatDays:   t.RepeatDays,
		StartDate:    t.StartDate,
		DeadlineDate: t.DeadlineDate,
	}
}

// InstanceState is the stage that an instance has reached.
type InstanceState string

// The values of InstanceState.
const (
	InstanceOpen     InstanceState = "open"
	InstancePending  InstanceState = "pending"
	InstanceApproved InstanceState = "approved"
	InstanceRejected InstanceState = "rejected"
	InstanceMissed   InstanceState = "missed"
)

// Instance is one task for one child on one date.
type Instance struct {
	ID       string
	FamilyID string
	TaskID   string
	ChildID  string
	Date     calendar.Date
	DueAt    time.Time
	State    InstanceState

	// Copied from the task.
	DueTime         string
	Title           string
	Description     string
	Icon            string
	Stars           int
	PhotoRequired   bool
	ReminderMinutes *int
	IsOneOff        bool

	// The instance can be submitted from FirstSubmitDate through LastSubmitDate. Both equal Date, except
	// that a one-off task can be done early and that a rejection extends the range to its own date.
	FirstSubmitDate calendar.Date
	LastSubmitDate  calendar.Date

	HasUnsubmittedPhoto bool
	SubmittedAt         *time.Time
	SentLate            bool
	ReviewedAt          *time.Time
	ReviewedBy          *string
	ReviewNote          string
}

// Photo records an object in the photo store. One without InstanceID is due for removal, unless its
// upload is still in progress.
type Photo struct {
	ID         string
	StorageKey string
	InstanceID *string
	SessionID  *string
	Source     string
	IsStored   bool
	CreatedAt  time.Time
}

// InstanceWithPhoto is a row of SelectInstancesWithPhoto. The photo fields are empty without a photo.
type InstanceWithPhoto struct {
	Instance
	PhotoID        string
	PhotoSessionID string
	PhotoSource    string
}

// SelectInstancesWithPhoto starts a query of InstanceWithPhoto rows.
func SelectInstancesWithPhoto(db *gorm.DB) *gorm.DB {
	return db.Table("instances LEFT JOIN photos ON photos.instance_id = instances.id").
		Select("instances.*, photos.id AS photo_id, photos.session_id AS photo_session_id, photos.source AS photo_source")
}
