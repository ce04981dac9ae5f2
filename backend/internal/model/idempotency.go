package model

import "time"

// IdempotencyRecord is the result of a write that carried an Idempotency-Key.
type IdempotencyRecord struct {
	// ScopeID is the family or the account that owns Key.
	ScopeID     string `gorm:"primaryKey"`
	Key         string `gorm:"primaryKey"`
	RequestHMAC []byte
	Response    []byte
	FamilyID    *string
	AccountID   *string
	ChildID     *string
	CreatedAt   time.Time
}
