package family

import (
	"context"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/database"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// CreateChild adds a child to the caller's family.
func (s *Service) CreateChild(ctx context.Context, input openapi.MemberInput) (openapi.Member, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Member, error) {
		var memberCount int64
		if err := tx.DB.Model(&model.Member{}).Where("family_id = ?", tx.Family.ID).Count(&memberCount).Error; err != nil {
			return openapi.Member{}, err
		}
		if memberCount >= model.MaxMemberCount {
			return openapi.Member{}, apierror.LimitReached("members", model.MaxMemberCount)
		}
		tx.Publish(openapi.LiveEventTypeFamily)
		return insertChild(tx, input, "birthYear")
	})
}

// UpdateMember edits a child, or the caller's own profile.
func (s *Service) UpdateMember(ctx context.Context, memberID string, input openapi.MemberInput) (openapi.Member, error) {
	caller := requestcontext.GetCaller(ctx)
	role := model.RoleChild
	if memberID == caller.Parent.MemberID {
		role = model.RoleParent
	}
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Member, error) {
		member, err := caller.FindMember(tx.DB, memberID, role)
		if err != nil {
			return openapi.Member{}, err
		}
		if err := applyInput(tx, &member, input, "birthYear"); err != nil {
			return openapi.Member{}, err
		}
		err = tx.DB.Select("display_name", "avatar", "birth_year", "purchase_pin_required").Updates(&member).Error
		tx.Publish(openapi.LiveEventTypeFamily)
		return dto.ToMember(&member), err
	})
}

// insertOwner makes the account the first parent, and moves the account's devices into the family.
func insertOwner(tx *familytx.Tx, accountID string, input openapi.ParentInput, pinHash string) (openapi.Member, error) {
	owner := model.Member{
		ID:          model.NewID(),
		FamilyID:    tx.Family.ID,
		Role:        model.RoleParent,
		DisplayName: input.DisplayName,
		Avatar:      input.Avatar,
		AccountID:   &accountID,
		IsOwner:     true,
		PinHash:     pinHash,
		CreatedAt:   tx.Now,
	}
	err := tx.DB.Create(&owner).Error
	if database.IsUniqueViolation(err) {
		return openapi.Member{}, apierror.InvalidState("the account already belongs to a family")
	}
	if err != nil {
		return openapi.Member{}, err
	}
	err = tx.DB.Exec(`
		WITH join_request AS (DELETE FROM join_requests WHERE account_id = ?)
		UPDATE sessions SET family_id = ?, allowed_child_ids = NULL, pin_failure_count = 0 WHERE account_id = ?`,
		accountID, tx.Family.ID, accountID,
	).Error
	return dto.ToMember(&owner), err
}

func insertChild(tx *familytx.Tx, input openapi.MemberInput, birthYearField string) (openapi.Member, error) {
	child := model.Member{
		ID:              model.NewID(),
		FamilyID:        tx.Family.ID,
		Role:            model.RoleChild,
		CelebratedLevel: 1,
		CreatedAt:       tx.Now,
	}
	if err := applyInput(tx, &child, input, birthYearField); err != nil {
		return openapi.Member{}, err
	}
	tx.SetChild(child.ID)
	return dto.ToMember(&child), tx.DB.Create(&child).Error
}

func applyInput(tx *familytx.Tx, member *model.Member, input openapi.MemberInput, birthYearField string) error {
	if input.BirthYear != nil && calendar.NewDate(*input.BirthYear, 1, 1).After(tx.Family.OpenDate) {
		return apierror.InvalidField(birthYearField, openapi.FieldErrorCodeTooLarge)
	}
	member.DisplayName, member.Avatar, member.BirthYear = input.DisplayName, input.Avatar, input.BirthYear
	member.PurchasePinRequired = dto.GetOrDefault(input.PurchasePinRequired, member.PurchasePinRequired)
	return nil
}
