package membership

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/credential"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/ratelimit"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/token"
)

var wrongCodeRule = ratelimit.Rule{Name: "invite_code", Limit: 10, Window: 15 * time.Minute}

// Service holds the rules of joining a family.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Runner      *familytx.Runner
	Signer      *token.Signer
	Credentials *credential.Service
	Limiter     *ratelimit.Limiter
}

// JoinAsDevice starts a session with child rights in the family whose invite code is code.
func (s *Service) JoinAsDevice(ctx context.Context, code, deviceName string) (openapi.JoinedFamily, error) {
	family, err := s.findFamilyByCode(ctx, code)
	if err != nil {
		return openapi.JoinedFamily{}, err
	}
	sessionID, err := familytx.WriteFamily(ctx, s.Runner, family.ID, func(tx *familytx.Tx) (string, error) {
		return insertDevice(tx, deviceName)
	})
	if err != nil {
		return openapi.JoinedFamily{}, err
	}
	members, err := dto.ListMembers(s.DB.WithContext(ctx), family.ID)
	if err != nil {
		return openapi.JoinedFamily{}, err
	}
	sessionToken, err := s.Signer.SignSessionToken(sessionID)
	return openapi.JoinedFamily{SessionToken: sessionToken, Family: dto.ToFamily(&family, false), Members: members}, err
}

func (s *Service) findFamilyByCode(ctx context.Context, code string) (model.Family, error) {
	address := requestcontext.GetClientAddress(ctx)
	if err := s.Limiter.Acquire(ctx, wrongCodeRule, address); err != nil {
		return model.Family{}, err
	}
	var family model.Family
	err := s.DB.WithContext(ctx).
		Take(&family, "invite_code = ? AND invite_code_expires_at > ?", credential.NormalizeCode(code), s.Clock.Now()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return family, apierror.New(openapi.ErrorCodeInvalidInviteCode, "code is unknown or has expired")
	}
	if err != nil {
		return family, fmt.Errorf("find family by invite code: %w", err)
	}
	return family, s.Limiter.Release(ctx, wrongCodeRule, address)
}

func insertDevice(tx *familytx.Tx, name string) (string, error) {
	device := model.Session{
		ID:               model.NewID(),
		FamilyID:         &tx.Family.ID,
		Name:             name,
		NeedsChildChoice: true,
		CreatedAt:        tx.Now,
		LastSeenAt:       tx.Now,
	}
	if err := tx.DB.Create(&device).Error; err != nil {
		return "", err
	}
	tx.PublishToParents(openapi.LiveEventTypeFamily)
	tx.NotifyParents(push.Notice{Type: openapi.LiveEventTypeDeviceJoined})
	return device.ID, checkDeviceLimit(tx)
}

// checkDeviceLimit refuses a change that has left the family with too many devices.
func checkDeviceLimit(tx *familytx.Tx) error {
	var deviceCount int64
	if err := tx.DB.Model(&model.Session{}).Where("family_id = ?", tx.Family.ID).Count(&deviceCount).Error; err != nil {
		return err
	}
	if deviceCount > model.MaxDeviceCount {
		return apierror.LimitReached("devices", model.MaxDeviceCount)
	}
	return nil
}
