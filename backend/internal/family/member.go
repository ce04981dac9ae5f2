package family

import (
	"context"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
)

// CreateChild adds a child to the caller's family.
func (s *Service) CreateChild(ctx context.Context, input openapi.MemberInput) (openapi.Member, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Member, error) {
		if err := roster.RequireFreeMemberSlot(tx); err != nil {
			return openapi.Member{}, err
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
		err = tx.DB.Select("display_name", "avatar", "birth_year", "purchase_pin_required", "picture_mode").Updates(&member).Error
		tx.Publish(openapi.LiveEventTypeFamily)
		return dto.ToMember(&member), err
	})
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
	member.PictureMode = dto.GetOrDefault(input.PictureMode, member.PictureMode)
	return nil
}
