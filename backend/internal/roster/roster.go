// Package roster holds the rules of who belongs to a family. Its functions take the caller's transaction.
package roster

import (
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// RequireFreeMemberSlot refuses a new member of a family that is at its limit.
func RequireFreeMemberSlot(tx *familytx.Tx) error {
	members := tx.DB.Model(&model.Member{}).Where("family_id = ?", tx.Family.ID)
	return familytx.RequireFreeSlot(members, "members", model.MaxMemberCount)
}

// RequireChildren refuses childIDs, the value of the request's field, unless each is a child of the family.
func RequireChildren(tx *familytx.Tx, childIDs []string, field string) error {
	var childCount int64
	err := tx.DB.Model(&model.Member{}).
		Where("family_id = ? AND role = ? AND id IN ?", tx.Family.ID, model.RoleChild, childIDs).
		Count(&childCount).Error
	if err != nil || int(childCount) == len(childIDs) {
		return err
	}
	notFound := apierror.NotFound("a child of " + field)
	notFound.Fields = []openapi.FieldError{{Field: field, Code: openapi.FieldErrorCodeInvalid}}
	return notFound
}

// InsertParent makes the account of parent a member of the family, and moves the account's devices into it.
// The account must be locked.
func InsertParent(tx *familytx.Tx, parent model.Member) (openapi.Member, error) {
	parent.ID, parent.FamilyID, parent.Role, parent.CreatedAt = model.NewID(), tx.Family.ID, model.RoleParent, tx.Now
	err := tx.DB.Create(&parent).Error
	if database.IsUniqueViolation(err) {
		return openapi.Member{}, apierror.InvalidState("the account already belongs to a family")
	}
	if err != nil {
		return openapi.Member{}, err
	}
	err = tx.DB.Exec(`
		WITH join_request AS (DELETE FROM join_requests WHERE account_id = ?)
		UPDATE sessions SET family_id = ?, allowed_child_ids = NULL, pin_failure_count = 0 WHERE account_id = ?`,
		parent.AccountID, tx.Family.ID, parent.AccountID,
	).Error
	return dto.ToMember(&parent), err
}

// FindParent returns the member of accountID, or nil if the account is in no family.
func FindParent(tx *familytx.Tx, accountID string) (*model.Member, error) {
	var parent model.Member
	err := tx.DB.Find(&parent, "account_id = ?", accountID).Error
	return dto.OmitZero(parent), err
}

// LockOwnFamily locks the family of accountID and returns the account's member, or nil if it is in no family.
func LockOwnFamily(tx *familytx.Tx, accountID string) (*model.Member, error) {
	parent, err := FindParent(tx, accountID)
	if err != nil || parent == nil {
		return nil, err
	}
	if err := tx.LockFamily(parent.FamilyID); err != nil {
		return nil, err
	}
	// The parent may have been removed, or made the owner, while this transaction waited for the lock.
	if parent, err = FindParent(tx, accountID); parent == nil {
		tx.Family = nil
	}
	return parent, err
}
