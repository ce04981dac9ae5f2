package model

import (
	"slices"
	"time"
)

// Reward is an item of the shop.
type Reward struct {
	ID       string
	FamilyID string
	Title    string
	Icon     string
	Cost     int
	// Stock is nil for no limit.
	Stock *int
	// ChildIDs is nil when the reward is offered to every child.
	ChildIDs  JSONList[string] `gorm:"column:child_ids"`
	Handover  bool
	Active    bool
	CreatedAt time.Time
}

// IsOfferedTo reports whether childID may buy the reward or pin it as a goal.
func (r *Reward) IsOfferedTo(childID string) bool {
	return r.ChildIDs == nil || slices.Contains(r.ChildIDs, childID)
}

// Goal is the reward that a child saves for.
type Goal struct {
	ChildID  string `gorm:"primaryKey"`
	RewardID string
	SetAt    time.Time
}

// PurchaseState is the stage that a purchase has reached.
type PurchaseState string

// The values of PurchaseState.
const (
	PurchaseBought    PurchaseState = "bought"
	PurchaseDelivered PurchaseState = "delivered"
	PurchaseRefunded  PurchaseState = "refunded"
)

// Purchase keeps the title, icon and cost that the reward had when it was bought.
type Purchase struct {
	ID         string
	FamilyID   string
	RewardID   string
	ChildID    string
	Title      string
	Icon       string
	Cost       int
	State      PurchaseState
	RefundedBy *string
	CreatedAt  time.Time
}
