package dto

import (
	"fmt"

	"gorm.io/gorm"

	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
)

// ToFamily converts family. Only a parent gets the invite code.
func ToFamily(family *model.Family, isParent bool) openapi.Family {
	converted := openapi.Family{ID: family.ID, Name: family.Name, Timezone: family.Timezone, CreatedAt: family.CreatedAt}
	if isParent {
		converted.InviteCode = &family.InviteCode
		converted.InviteCodeExpiresAt = &family.InviteCodeExpiresAt
	}
	return converted
}

// ToMember converts member.
func ToMember(member *model.Member) openapi.Member {
	return openapi.Member{
		ID:                  member.ID,
		FamilyID:            member.FamilyID,
		Role:                openapi.Role(member.Role),
		DisplayName:         member.DisplayName,
		Avatar:              member.Avatar,
		BirthYear:           member.BirthYear,
		IsOwner:             member.IsOwner,
		PurchasePinRequired: member.PurchasePinRequired,
		PictureMode:         member.PictureMode,
		StarBalance:         member.StarBalance,
		Xp:                  member.XP,
		Level:               member.Level(),
		CurrentStreak:       member.CurrentStreak,
		LongestStreak:       member.LongestStreak,
	}
}

// ListMembers loads and converts the members of a family, oldest first.
func ListMembers(db *gorm.DB, familyID string) ([]openapi.Member, error) {
	var members []model.Member
	if err := db.Order("created_at, id").Find(&members, "family_id = ?", familyID).Error; err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return ConvertAll(members, ToMember), nil
}

// ToDevice converts session, as seen from the session currentSessionID.
func ToDevice(session *model.Session, currentSessionID string) openapi.Device {
	device := openapi.Device{
		ID:               session.ID,
		Name:             session.Name,
		JoinedByCode:     session.AccountID == nil,
		NeedsChildChoice: session.NeedsChildChoice,
		IsCurrent:        session.ID == currentSessionID,
		CreatedAt:        session.CreatedAt,
		LastSeenAt:       session.LastSeenAt,
	}
	if session.AllowedChildIDs != nil {
		device.AllowedChildIds = new([]string(session.AllowedChildIDs))
	}
	return device
}
