package model

import "time"

// Account is a parent's login.
type Account struct {
	ID                string
	Email             string
	PasswordHash      string
	ReviewEmails      bool
	ReviewEmailSentAt *time.Time
	CreatedAt         time.Time
	// Language is the code of the language of e-mails and pushes, or empty if no device has reported one.
	Language string
}

// PasswordReset is the outstanding reset code of an account.
type PasswordReset struct {
	AccountID    string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// Session is one signed-in device.
type Session struct {
	ID string
	// AccountID is nil for a device that joined by invite code.
	AccountID *string
	// FamilyID is nil while the account is in no family.
	FamilyID *string
	Name     string
	// AllowedChildIDs is nil when the device may see every child.
	AllowedChildIDs  JSONList[string] `gorm:"column:allowed_child_ids"`
	NeedsChildChoice bool
	PinFailureCount  int
	CreatedAt        time.Time
	LastSeenAt       time.Time
}

// DeviceToken is the push token that a session registered for a member.
type DeviceToken struct {
	SessionID string `gorm:"primaryKey"`
	MemberID  string `gorm:"primaryKey"`
	Token     string
	Platform  string
}
