package family

import (
	"context"
	"time"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/calendar"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
	"tidystar/backend/internal/schedule"
)

// Service holds the rules of families and members.
type Service struct {
	Runner      *familytx.Runner
	Credentials *credential.Service
}

// CreateFamily creates a family with the caller as its owner, and one child.
func (s *Service) CreateFamily(ctx context.Context, input openapi.FamilyCreation) (openapi.FamilyWithMembers, error) {
	location, err := loadTimezone(input.Timezone)
	if err != nil {
		return openapi.FamilyWithMembers{}, err
	}
	pinHash, err := s.Credentials.HashSecret("parent.pin", input.Parent.Pin)
	if err != nil {
		return openapi.FamilyWithMembers{}, err
	}

	accountID := requestcontext.GetCaller(ctx).Parent.AccountID
	return familytx.WriteAccount(ctx, s.Runner, accountID, func(tx *familytx.Tx) (openapi.FamilyWithMembers, error) {
		if err := insertFamily(tx, input.Name, location); err != nil {
			return openapi.FamilyWithMembers{}, err
		}
		owner, err := roster.InsertParent(tx, model.Member{
			AccountID:   &accountID,
			DisplayName: input.Parent.DisplayName,
			Avatar:      input.Parent.Avatar,
			PinHash:     pinHash,
			IsOwner:     true,
		})
		if err != nil {
			return openapi.FamilyWithMembers{}, err
		}
		child, err := insertChild(tx, input.Child, "child.birthYear")
		return openapi.FamilyWithMembers{
			Family:  dto.ToFamily(tx.Family, true),
			Members: []openapi.Member{owner, child},
		}, err
	})
}

// UpdateFamily changes the name and the time zone. The open day keeps its date and its end.
func (s *Service) UpdateFamily(ctx context.Context, familyID string, input openapi.FamilyUpdate) (openapi.Family, error) {
	if _, err := loadTimezone(input.Timezone); err != nil {
		return openapi.Family{}, err
	}
	return s.changeFamily(ctx, familyID, func(tx *familytx.Tx) error {
		isTimezoneChanged := input.Timezone != tx.Family.Timezone
		tx.Family.Name, tx.Family.Timezone = input.Name, input.Timezone
		if err := tx.DB.Select("name", "timezone").Updates(tx.Family).Error; err != nil || !isTimezoneChanged {
			return err
		}
		tx.Publish(openapi.LiveEventTypeInstances)
		return schedule.ChangeTimezone(tx.DB, tx.Family)
	})
}

// RegenerateInviteCode replaces the invite code, which ends the old one.
func (s *Service) RegenerateInviteCode(ctx context.Context, familyID string) (openapi.Family, error) {
	return s.changeFamily(ctx, familyID, func(tx *familytx.Tx) error {
		if err := assignInviteCode(tx, tx.Family); err != nil {
			return err
		}
		return tx.DB.Select("invite_code", "invite_code_expires_at").Updates(tx.Family).Error
	})
}

func (s *Service) changeFamily(ctx context.Context, familyID string, change func(*familytx.Tx) error) (openapi.Family, error) {
	if err := requestcontext.GetCaller(ctx).RequireFamily(familyID); err != nil {
		return openapi.Family{}, err
	}
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Family, error) {
		err := change(tx)
		tx.Publish(openapi.LiveEventTypeFamily)
		return dto.ToFamily(tx.Family, true), err
	})
}

// insertFamily creates a family and makes it the family of tx.
func insertFamily(tx *familytx.Tx, name string, location *time.Location) error {
	today := calendar.DateOf(tx.Now, location)
	tx.Family = &model.Family{
		ID:        model.NewID(),
		Name:      name,
		Timezone:  location.String(),
		OpenDate:  today,
		DayEndsAt: calendar.ComputeDayEnd(today, location),
		CreatedAt: tx.Now,
	}
	if err := assignInviteCode(tx, tx.Family); err != nil {
		return err
	}
	return tx.DB.Create(tx.Family).Error
}

func loadTimezone(name string) (*time.Location, error) {
	location, err := calendar.LoadLocation(name)
	if err != nil {
		return nil, apierror.InvalidField("timezone", openapi.FieldErrorCodeInvalid)
	}
	return location, nil
}
