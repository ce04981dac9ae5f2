// Package access describes who makes a request, and what they may see.
package access

import (
	"slices"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// Caller is the authenticated device, and the parent who uses it if the request has a parent token.
type Caller struct {
	Session model.Session
	// Family is the zero value while the session has no family, so a query by Family.ID finds nothing.
	Family model.Family
	// Parent is nil with a session token.
	Parent *Parent
}

// Parent is the holder of a parent token. Before there is a family, only AccountID is set.
type Parent struct {
	AccountID   string
	MemberID    string
	DisplayName string
	IsOwner     bool
}

// HasFamily reports whether the session belongs to a family.
func (c *Caller) HasFamily() bool {
	return c.Family.ID != ""
}

// IsParent reports whether the request has a parent token.
func (c *Caller) IsParent() bool {
	return c.Parent != nil
}

// RequireParent refuses a caller without a parent token.
func (c *Caller) RequireParent() error {
	if !c.IsParent() {
		return apierror.New(openapi.ErrorCodeParentRequired, "the operation needs a parent token")
	}
	return nil
}

// RequireFamily refuses a familyID other than the caller's own.
func (c *Caller) RequireFamily(familyID string) error {
	if !c.HasFamily() || familyID != c.Family.ID {
		return apierror.NotFound("family")
	}
	return nil
}

// CanSeeChild reports whether the device's limit includes childID. It does not check the child's family.
func (c *Caller) CanSeeChild(childID string) bool {
	return !c.IsLimited() || slices.Contains(c.Session.AllowedChildIDs, childID)
}

// FilterVisibleChildren narrows query to the rows whose childColumn the device's limit includes.
func (c *Caller) FilterVisibleChildren(query *gorm.DB, childColumn string) *gorm.DB {
	if !c.IsLimited() {
		return query
	}
	// With IN, the planner intersects the family's index with the children's, which reads their whole history.
	return query.Where("jsonb_exists(?, "+childColumn+")", c.Session.AllowedChildIDs)
}

// SelectVisibleChildren starts a query of the children that the caller may see.
func (c *Caller) SelectVisibleChildren(db *gorm.DB) *gorm.DB {
	return c.FilterVisibleChildren(db.Table("members").Where("family_id = ? AND role = 'child'", c.Family.ID), "id")
}

// FindChild loads a child of the caller's family that the caller may see. Any other ID is not found.
func (c *Caller) FindChild(db *gorm.DB, childID string) (model.Member, error) {
	if !c.CanSeeChild(childID) {
		return model.Member{}, apierror.NotFound("child")
	}
	return c.FindMember(db, childID, model.RoleChild)
}

// FindMember loads a member of the caller's family that has role, ignoring the device's limit.
func (c *Caller) FindMember(db *gorm.DB, memberID string, role model.Role) (model.Member, error) {
	return database.TakeRow[model.Member](db.Where("id = ? AND family_id = ? AND role = ?", memberID, c.Family.ID, role))
}

// CanReadPhoto reports whether the caller may read a photo of its family that uploaderSessionID uploaded.
func (c *Caller) CanReadPhoto(uploaderSessionID string) bool {
	return c.IsParent() || uploaderSessionID == c.Session.ID
}

// IsLimited reports whether the device's limit to some children applies, which it does without a parent token.
func (c *Caller) IsLimited() bool {
	return !c.IsParent() && c.Session.AllowedChildIDs != nil
}
