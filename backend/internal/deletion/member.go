package deletion

import (
	"context"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/session"
)

// deleteMentionsStatement deletes the idempotency records whose response holds a member's ID or name.
const deleteMentionsStatement = `
	DELETE FROM idempotency_records USING members
	WHERE members.id = ? AND idempotency_records.family_id = members.family_id AND jsonb_path_exists(
		convert_from(response, 'UTF8')::jsonb, ?, jsonb_build_object('id', members.id, 'name', members.display_name)
	)`

// mentionPath is a parameter of the statement, because GORM would take its question mark for a placeholder.
const mentionPath = "$.** ? (@ == $id || @ == $name)"

// DeleteMember deletes a child, or removes another parent from the family.
func (s *Service) DeleteMember(ctx context.Context, memberID string) error {
	caller := requestcontext.GetCaller(ctx)
	return s.Runner.Run(ctx, caller.Family.ID, func(tx *familytx.Tx) error {
		var member model.Member
		if err := tx.DB.Take(&member, "id = ? AND family_id = ?", memberID, tx.Family.ID).Error; err != nil {
			return err
		}
		if member.Role == model.RoleParent {
			return removeParent(tx, caller, &member)
		}
		if err := deleteChild(tx, member.ID); err != nil {
			return err
		}
		return s.announceChildDeletion(tx, caller.Parent.MemberID)
	})
}

// removeParent leaves the parent's account, and signs its devices out.
func removeParent(tx *familytx.Tx, caller *access.Caller, parent *model.Member) error {
	if err := requireOwner(caller); err != nil {
		return err
	}
	if parent.IsOwner {
		return apierror.InvalidState("the owner leaves by deleting the account or the family")
	}
	if err := session.EndSessions(tx, "account_id = ?", parent.AccountID); err != nil {
		return err
	}
	return deleteMemberRow(tx, parent.ID)
}

// deleteMemberRow also deletes the recorded responses that mention the member.
func deleteMemberRow(tx *familytx.Tx, memberID string) error {
	if err := tx.DB.Exec(deleteMentionsStatement, memberID, mentionPath).Error; err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeFamily)
	return tx.DB.Delete(&model.Member{ID: memberID}).Error
}
