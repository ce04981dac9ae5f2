package model

import "time"

// TransactionKind is the cause of a star transaction.
type TransactionKind string

// The values of TransactionKind.
const (
	TransactionTask     TransactionKind = "task"
	TransactionBonus    TransactionKind = "bonus"
	TransactionPenalty  TransactionKind = "penalty"
	TransactionPurchase TransactionKind = "purchase"
	TransactionRefund   TransactionKind = "refund"
	TransactionReversal TransactionKind = "reversal"
)

// StarTransaction is one change of a child's balance. Rows are only appended, by package ledger.
type StarTransaction struct {
	ID           string
	ChildID      string
	Amount       int
	BalanceAfter int
	Kind         TransactionKind
	// RefID is the instance or the purchase, and Title and Icon are those of its task or reward.
	RefID  *string
	Title  string
	Icon   string
	Reason string
	// Revision is the instance's ReversalCount when the transaction was posted.
	Revision int
	// ParentID is the member who made an adjustment, a refund or a reversal.
	ParentID  *string
	CreatedAt time.Time
}

// EarnedAchievement is a medal that a child has earned.
type EarnedAchievement struct {
	ChildID       string `gorm:"primaryKey"`
	AchievementID string `gorm:"primaryKey"`
	EarnedAt      time.Time
	IsSeen        bool
}

// FeedEventType is the kind of a feed event.
type FeedEventType string

// The values of FeedEventType.
const (
	FeedCompletion  FeedEventType = "completion"
	FeedAchievement FeedEventType = "achievement"
	FeedPurchase    FeedEventType = "purchase"
	FeedAdjustment  FeedEventType = "adjustment"
)

// FeedEvent is an entry of the family feed. Fields that do not apply to Type are empty.
type FeedEvent struct {
	ID            string
	FamilyID      string
	ChildID       string
	Type          FeedEventType
	RefID         *string
	Title         string
	Icon          string
	Amount        int
	AchievementID string
	Reason        string
	ParentID      *string
	CreatedAt     time.Time
}
