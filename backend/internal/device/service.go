package device

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
	"tidystar/backend/internal/session"
)

// Service holds the rules of devices.
type Service struct {
	DB       *gorm.DB
	Runner   *familytx.Runner
	Registry *push.DeviceTokenRegistry
}

// ListDevices returns a page of the family's devices, oldest first.
func (s *Service) ListDevices(ctx context.Context, page pagination.Request) (openapi.DeviceList, error) {
	caller := requestcontext.GetCaller(ctx)
	query := s.DB.WithContext(ctx).Where("family_id = ?", caller.Family.ID)
	devices, nextCursor, err := pagination.FindPage(query, pagination.OldestFirst("sessions"), page,
		func(device *model.Session) pagination.Key {
			return pagination.Key{Time: device.CreatedAt, ID: device.ID}
		})
	items := dto.ConvertAll(devices, func(device *model.Session) openapi.Device {
		return dto.ToDevice(device, caller.Session.ID)
	})
	return openapi.DeviceList{Items: items, NextCursor: nextCursor}, err
}

// UpdateDevice renames a device and sets which children may use it.
func (s *Service) UpdateDevice(ctx context.Context, deviceID string, input openapi.DeviceUpdate) (openapi.Device, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Device, error) {
		device, err := findDevice(tx, deviceID)
		if err != nil {
			return openapi.Device{}, err
		}
		device.Name = dto.GetOrDefault(input.Name, device.Name)
		err = saveDevice(tx, &device, input.AllowedChildIds)
		return dto.ToDevice(&device, caller.Session.ID), err
	})
}

// ChooseDeviceChildren records who uses the caller's device. It is accepted once, after joining by code.
func (s *Service) ChooseDeviceChildren(ctx context.Context, childIDs *[]string) (openapi.Device, error) {
	caller := requestcontext.GetCaller(ctx)
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Device, error) {
		device, err := findDevice(tx, caller.Session.ID)
		if err != nil {
			return openapi.Device{}, err
		}
		if !device.NeedsChildChoice {
			return openapi.Device{}, apierror.InvalidState("only a parent can change allowedChildIds of this device")
		}
		err = saveDevice(tx, &device, childIDs)
		return dto.ToDevice(&device, device.ID), err
	})
}

// RevokeDevice ends a device's session.
func (s *Service) RevokeDevice(ctx context.Context, deviceID string) error {
	return s.Runner.Run(ctx, requestcontext.GetCaller(ctx).Family.ID, func(tx *familytx.Tx) error {
		if _, err := findDevice(tx, deviceID); err != nil {
			return err
		}
		tx.PublishToParents(openapi.LiveEventTypeFamily)
		return session.EndSessions(tx, "id = ?", deviceID)
	})
}

// RegisterDeviceToken stores the caller's push token for a child that it may see, or for the calling parent.
func (s *Service) RegisterDeviceToken(ctx context.Context, input openapi.DeviceTokenInput) error {
	caller := requestcontext.GetCaller(ctx)
	var member model.Member
	if err := s.DB.WithContext(ctx).Take(&member, "id = ? AND family_id = ?", input.MemberID, caller.Family.ID).Error; err != nil {
		return err
	}
	if member.Role == model.RoleParent && (!caller.IsParent() || caller.Parent.MemberID != member.ID) {
		return apierror.New(openapi.ErrorCodeParentRequired, "memberId needs that parent's token")
	}
	if !caller.CanSeeChild(member.ID) {
		return apierror.NotFound("child")
	}
	return s.Registry.Register(ctx, model.DeviceToken{
		SessionID: caller.Session.ID,
		MemberID:  member.ID,
		Token:     input.Token,
		Platform:  string(input.Platform),
	})
}

func findDevice(tx *familytx.Tx, deviceID string) (model.Session, error) {
	var device model.Session
	err := tx.DB.Take(&device, "id = ? AND family_id = ?", deviceID, tx.Family.ID).Error
	return device, err
}

// saveDevice limits device to childIDs, where nil allows every child, and stores it.
func saveDevice(tx *familytx.Tx, device *model.Session, childIDs *[]string) error {
	device.AllowedChildIDs, device.NeedsChildChoice = dto.GetOrDefault(childIDs, nil), false
	if err := roster.RequireChildren(tx, device.AllowedChildIDs, "allowedChildIds"); err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeFamily, openapi.LiveEventTypeInstances)
	return tx.DB.Select("name", "allowed_child_ids", "needs_child_choice").Updates(device).Error
}
