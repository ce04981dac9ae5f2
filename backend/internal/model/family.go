package model

import (
	"time"

	"tidystar/backend/internal/calendar"
)

// The most rows that one family may have.
const (
	MaxMemberCount         = 30
	MaxDeviceCount         = 30
	MaxUnfinishedTaskCount = 500
	MaxActiveRewardCount   = 500
	MaxDayOffCount         = 100
)

const xpPerLevel = 100

// Family is the unit of access and of locking.
type Family struct {
	ID                  string
	Name                string
	Timezone            string
	InviteCode          string
	InviteCodeExpiresAt time.Time
	// OpenDate is the family's "today". It only moves forward, when DayEndsAt has passed.
	OpenDate  calendar.Date
	DayEndsAt time.Time
	// HasDaysOff is false for a family without days off, whose schedule then skips the query for them.
	HasDaysOff bool
	CreatedAt  time.Time
}

// Location returns the family's time zone. Timezone is validated before it is stored, so only the
// zero Family gets UTC.
func (f *Family) Location() *time.Location {
	location, err := calendar.LoadLocation(f.Timezone)
	if err != nil {
		return time.UTC
	}
	return location
}

// HasDayEnded reports whether OpenDate is over at now and has to be closed.
func (f *Family) HasDayEnded(now time.Time) bool {
	return !now.Before(f.DayEndsAt)
}

// Families is a list of families that one transaction has locked.
type Families []*Family

// ListIDs returns the ID of each family.
func (f Families) ListIDs() []string {
	ids := make([]string, len(f))
	for index, family := range f {
		ids[index] = family.ID
	}
	return ids
}

// Role is a member's role in the family.
type Role string

// The values of Role.
const (
	RoleParent Role = "parent"
	RoleChild  Role = "child"
)

// Member is a parent or a child.
type Member struct {
	ID          string
	FamilyID    string
	Role        Role
	DisplayName string
	Avatar      string
	BirthYear   *int
	CreatedAt   time.Time

	// Parents only.
	AccountID       *string
	IsOwner         bool
	PinHash         string
	PinFailureCount int
	PinLockedUntil  *time.Time

	// Children only. Package ledger alone changes StarBalance, XP and ApprovedCount.
	PurchasePinRequired bool
	PictureMode         bool
	StarBalance         int
	XP                  int
	ApprovedCount       int
	CurrentStreak       int
	LongestStreak       int
	CelebratedLevel     int
}

// Level returns the level that the member's XP has reached, starting at 1.
func (m *Member) Level() int {
	return m.XP/xpPerLevel + 1
}

// JoinRequest is an account that waits for a parent's approval to become a parent of the family.
type JoinRequest struct {
	ID          string
	FamilyID    string
	AccountID   string
	DisplayName string
	Avatar      string
	PinHash     string
	CreatedAt   time.Time
}
