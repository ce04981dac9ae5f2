package model

import (
	"time"

	"gorm.io/gorm"

	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
)

// AssignmentMode is how the assignees of a task share it.
type AssignmentMode string

// The values of AssignmentMode.
const (
	AssignmentEveryone      AssignmentMode = "everyone"
	AssignmentTakeTurns     AssignmentMode = "take_turns"
	AssignmentFirstToFinish AssignmentMode = "first_to_finish"
)

// Task is the definition from which instances are generated.
type Task struct {
	ID              string
	FamilyID        string
	Title           string
	Description     string
	Icon            string
	Stars           int
	Steps           JSONList[string]
	AutoApprove     bool
	AssigneeIDs     JSONList[string] `gorm:"column:assignee_ids"`
	AssignmentMode  AssignmentMode
	PhotoRequired   bool
	DueTime         string
	Repeat          calendar.Repeat
	RepeatDays      JSONList[int]
	IntervalWeeks   int
	MonthDay        int
	StartDate       calendar.Date
	DeadlineDate    *calendar.Date
	ReminderMinutes *int
	Active          bool
	CreatedBy       *string
	CreatedAt       time.Time
	// FinishedDate gets no instances, because a child who has since been deleted did the shared task for that date.
	FinishedDate *calendar.Date
}

// Recurrence returns the dates on which the task occurs.
func (t *Task) Recurrence() calendar.Recurrence {
	return calendar.Recurrence{
		Repeat:        t.Repeat,
		RepeatDays:    t.RepeatDays,
		IntervalWeeks: t.IntervalWeeks,
		MonthDay:      t.MonthDay,
		StartDate:     t.StartDate,
		DeadlineDate:  t.DeadlineDate,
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
	Steps           JSONList[string]
	AutoApprove     bool
	PhotoRequired   bool
	ReminderMinutes *int
	IsOneOff        bool
	AssignmentMode  AssignmentMode

	// The instance can be submitted from FirstSubmitDate through LastSubmitDate. Both equal Date, except
	// that a one-off task can be done early and that a rejection extends the range to its own date.
	FirstSubmitDate calendar.Date
	LastSubmitDate  calendar.Date

	// An excuse is independent of State, so taking it back restores the instance as it would have been.
	// IsExcused is a parent's excuse of this instance alone. DayOffReason is empty unless a day off covers it.
	IsExcused    bool
	DayOffReason DayOffReason
	// IsExcusedByReview is whether the latest rejection set IsExcused, which undoing it then clears.
	IsExcusedByReview bool

	HasUnsubmittedPhoto bool
	SubmittedAt         *time.Time
	SentLate            bool
	ReviewedAt          *time.Time
	ReviewedBy          *string
	ReviewNote          string
	// ReversalCount is how many approvals of the instance have been undone.
	ReversalCount int
}

// IsOptionalCondition is Instance.IsOptional in SQL.
const IsOptionalCondition = `(is_excused OR day_off_reason <> '' OR assignment_mode = 'first_to_finish')`

// IsOptional reports whether the child may leave the instance undone. It then counts only once it is approved.
func (i *Instance) IsOptional() bool {
	return i.IsExcused || i.DayOffReason != "" || i.AssignmentMode == AssignmentFirstToFinish
}

// IsPendingOrApproved reports whether the instance is pending or approved.
func (i *Instance) IsPendingOrApproved() bool {
	return i.State == InstancePending || i.State == InstanceApproved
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
	// ClaimedBy is the sibling who has claimed a first-to-finish instance, or empty.
	ClaimedBy string
}

// claimedByColumn derives the claim, so that whatever ends a submission also releases it.
const claimedByColumn = `CASE WHEN instances.assignment_mode = 'first_to_finish' THEN (
	SELECT min(sibling.child_id) FROM instances AS sibling
	WHERE sibling.task_id = instances.task_id AND sibling.child_id <> instances.child_id
		AND (sibling.date = instances.date OR (sibling.is_one_off AND instances.is_one_off))
		AND sibling.state IN ('pending', 'approved')
) END AS claimed_by`

// instancesWithPhoto is an expression, because GORM would search a plain table name for an alias in every query.
var instancesWithPhoto = gorm.Expr("instances LEFT JOIN photos ON photos.instance_id = instances.id")

// SelectInstancesWithPhoto starts a query of InstanceWithPhoto rows.
func SelectInstancesWithPhoto(db *gorm.DB) *gorm.DB {
	return database.SelectColumns(db.Table("?", instancesWithPhoto),
		"instances.*, photos.id AS photo_id, photos.session_id AS photo_session_id, photos.source AS photo_source, "+
			claimedByColumn)
}
