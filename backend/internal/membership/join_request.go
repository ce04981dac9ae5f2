package membership

import (
	"context"

	"gorm.io/gorm/clause"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/roster"
)

type joinRequestRow struct {
	model.JoinRequest
	Email string
}

// CreateJoinRequest asks the family with the invite code to admit the caller as a parent. It replaces
// the caller's earlier request.
func (s *Service) CreateJoinRequest(ctx context.Context, code string, input openapi.ParentInput) (openapi.OwnJoinRequest, error) {
	caller := requestcontext.GetCaller(ctx)
	if caller == nil {
		return openapi.OwnJoinRequest{}, apierror.New(openapi.ErrorCodeSessionExpired, "a request with parent needs a token")
	}
	if err := caller.RequireParent(); err != nil {
		return openapi.OwnJoinRequest{}, err
	}
	family, err := s.findFamilyByCode(ctx, code)
	if err != nil {
		return openapi.OwnJoinRequest{}, err
	}
	pinHash, err := s.Credentials.HashSecret("parent.pin", input.Pin)
	if err != nil {
		return openapi.OwnJoinRequest{}, err
	}

	joinRequest := model.JoinRequest{
		ID:          model.NewID(),
		FamilyID:    family.ID,
		AccountID:   caller.Parent.AccountID,
		DisplayName: input.DisplayName,
		Avatar:      input.Avatar,
		PinHash:     pinHash,
	}
	return familytx.WriteAccount(ctx, s.Runner, joinRequest.AccountID, func(tx *familytx.Tx) (openapi.OwnJoinRequest, error) {
		// The family stays unlocked, because an approval locks the family first and this account second.
		tx.Family = &family
		return openapi.OwnJoinRequest{ID: joinRequest.ID, FamilyName: family.Name}, insertJoinRequest(tx, joinRequest)
	})
}

func insertJoinRequest(tx *familytx.Tx, joinRequest model.JoinRequest) error {
	parent, err := roster.FindParent(tx, joinRequest.AccountID)
	if err != nil {
		return err
	}
	if parent != nil {
		return apierror.InvalidState("the account already belongs to a family")
	}
	if err := tx.DB.Delete(&model.JoinRequest{}, "account_id = ?", joinRequest.AccountID).Error; err != nil {
		return err
	}
	tx.PublishToParents(openapi.LiveEventTypeFamily)
	tx.NotifyParents(push.Notice{Type: openapi.LiveEventTypeJoinRequested})
	joinRequest.CreatedAt = tx.Now
	return tx.DB.Create(&joinRequest).Error
}

// ListJoinRequests returns a page of the requests to join the caller's family, oldest first.
func (s *Service) ListJoinRequests(ctx context.Context, page pagination.Request) (openapi.JoinRequestList, error) {
	query := s.DB.WithContext(ctx).Table("join_requests").Select("join_requests.*, accounts.email").
		Joins("JOIN accounts ON accounts.id = account_id").
		Where("family_id = ?", requestcontext.GetCaller(ctx).Family.ID)
	rows, nextCursor, err := pagination.FindPage(query, pagination.OldestFirst("join_requests"), page,
		func(row *joinRequestRow) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
	items := dto.ConvertAll(rows, func(row *joinRequestRow) openapi.JoinRequest {
		return openapi.JoinRequest{
			ID: row.ID, DisplayName: row.DisplayName, Avatar: row.Avatar, Email: row.Email, CreatedAt: row.CreatedAt,
		}
	})
	return openapi.JoinRequestList{Items: items, NextCursor: nextCursor}, err
}

// ApproveJoinRequest makes the requester a parent of the caller's family.
func (s *Service) ApproveJoinRequest(ctx context.Context, joinRequestID string) (openapi.Member, error) {
	return familytx.Write(ctx, s.Runner, func(tx *familytx.Tx) (openapi.Member, error) {
		joinRequest, err := lockJoinRequest(tx, joinRequestID)
		if err != nil {
			return openapi.Member{}, err
		}
		if err := roster.RequireFreeMemberSlot(tx); err != nil {
			return openapi.Member{}, err
		}
		parent, err := roster.InsertParent(tx, model.Member{
			AccountID:   &joinRequest.AccountID,
			DisplayName: joinRequest.DisplayName,
			Avatar:      joinRequest.Avatar,
			PinHash:     joinRequest.PinHash,
		})
		if err != nil {
			return openapi.Member{}, err
		}
		tx.Publish(openapi.LiveEventTypeFamily)
		return parent, checkDeviceLimit(tx)
	})
}

// lockJoinRequest locks the requester's account, so that no device signs in to it unnoticed, and then the request.
func lockJoinRequest(tx *familytx.Tx, joinRequestID string) (model.JoinRequest, error) {
	var joinRequest model.JoinRequest
	if err := tx.DB.Take(&joinRequest, "id = ? AND family_id = ?", joinRequestID, tx.Family.ID).Error; err != nil {
		return joinRequest, err
	}
	if err := tx.LockAccount(joinRequest.AccountID); err != nil {
		return joinRequest, err
	}
	err := tx.DB.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&joinRequest).Error
	return joinRequest, err
}

// DeleteJoinRequest declines a request to the caller's family, or withdraws the caller's own.
func (s *Service) DeleteJoinRequest(ctx context.Context, joinRequestID string) error {
	caller := requestcontext.GetCaller(ctx)
	var joinRequest model.JoinRequest
	err := s.DB.WithContext(ctx).Take(
		&joinRequest, "id = ? AND (family_id = ? OR account_id = ?)", joinRequestID, caller.Family.ID, caller.Parent.AccountID,
	).Error
	if err != nil {
		return err
	}
	return s.Runner.Run(ctx, joinRequest.FamilyID, func(tx *familytx.Tx) error {
		deleted := tx.DB.Delete(&joinRequest)
		if deleted.Error == nil && deleted.RowsAffected == 0 {
			return apierror.NotFound("join request")
		}
		tx.PublishToParents(openapi.LiveEventTypeFamily)
		return deleted.Error
	})
}
