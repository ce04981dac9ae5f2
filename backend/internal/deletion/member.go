package deletion

import (
	"context"

	"tidystar/backend/internal/access"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/mail"
	"tidystar/backend/internal/model"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/push"
	"tidystar/backend/internal/requestcontext"
	"tidystar/backend/internal/schedule"
	"tidystar/backend/internal/session"
)

// ChildDeletedMailJob is the type of the job that SendChildDeletedMail handles.
const ChildDeletedMailJob = "send_child_deleted_mail"

const (
	childDeletedTitle = "A child's profile was deleted"
	childDeletedBody  = "Another parent deleted a child's profile from your Tidystar family, with its stars and photos."
)

// detachChildStatement removes a child's ID from the lists that have no foreign key. A task or a reward
// that was only this child's is deactivated.
const detachChildStatement = `
	WITH devices AS (
		UPDATE sessions SET allowed_child_ids = allowed_child_ids - CAST(@child AS text)
		WHERE family_id = @family AND jsonb_exists(allowed_child_ids, @child)
	), offers AS (
		UPDATE rewards
		SET child_ids = child_ids - CAST(@child AS text), active = active AND jsonb_array_length(child_ids) > 1
		WHERE family_id = @family AND jsonb_exists(child_ids, @child)
	)
	UPDATE tasks
	SET assignee_ids = assignee_ids - CAST(@child AS text), active = active AND jsonb_array_length(assignee_ids) > 1
	WHERE family_id = @family AND jsonb_exists(assignee_ids, @child)`

// deleteUnusedTasksStatement keeps a task that has instances, because those are a sibling's history.
const deleteUnusedTasksStatement = `
	DELETE FROM tasks WHERE family_id = ? AND assignee_ids = '[]'
	AND NOT EXISTS (SELECT FROM instances WHERE task_id = tasks.id)`

// deleteUnusedRewardsStatement keeps a reward that has purchases, because those are a sibling's history.
const deleteUnusedRewardsStatement = `
	DELETE FROM rewards WHERE family_id = ? AND child_ids = '[]'
	AND NOT EXISTS (SELECT FROM purchases WHERE reward_id = rewards.id)`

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

// SendChildDeletedMail tells the parent accountID, if the account still exists, that a child was deleted.
func (s *Service) SendChildDeletedMail(ctx context.Context, accountID string) error {
	var account model.Account
	if err := s.DB.WithContext(ctx).Find(&account, "id = ?", accountID).Error; err != nil || account.ID == "" {
		return err
	}
	return s.MailSender.Send(ctx, mail.Message{To: account.Email, Subject: childDeletedTitle, Text: childDeletedBody})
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

func deleteChild(tx *familytx.Tx, childID string) error {
	if err := schedule.LeaveSharedTasks(tx.DB, tx.Family, tx.Now, childID); err != nil {
		return err
	}
	if err := deleteMemberRow(tx, childID); err != nil {
		return err
	}
	if err := tx.DB.Exec(detachChildStatement, map[string]any{"family": tx.Family.ID, "child": childID}).Error; err != nil {
		return err
	}
	if err := tx.DB.Exec(deleteUnusedRewardsStatement, tx.Family.ID).Error; err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeTasks, openapi.LiveEventTypeInstances, openapi.LiveEventTypeStars, openapi.LiveEventTypeRewards)
	if err := tx.DB.Exec(deleteUnusedTasksStatement, tx.Family.ID).Error; err != nil {
		return err
	}
	return tx.RefreshProgress(tx.Family.OpenDate)
}

// deleteMemberRow also deletes the recorded responses that mention the member.
func deleteMemberRow(tx *familytx.Tx, memberID string) error {
	if err := tx.DB.Exec(deleteMentionsStatement, memberID, mentionPath).Error; err != nil {
		return err
	}
	tx.Publish(openapi.LiveEventTypeFamily)
	return tx.DB.Delete(&model.Member{ID: memberID}).Error
}

// announceChildDeletion tells the parents other than actorID, by e-mail too, since a push may not reach them.
func (s *Service) announceChildDeletion(tx *familytx.Tx, actorID string) error {
	tx.NotifyParents(push.Notice{
		Type: openapi.LiveEventTypeChildDeleted, Title: childDeletedTitle, Body: childDeletedBody, ActorID: actorID,
	})
	var accountIDs []string
	err := tx.DB.Model(&model.Member{}).
		Where("family_id = ? AND role = 'parent' AND id <> ?", tx.Family.ID, actorID).Pluck("account_id", &accountIDs).Error
	tx.AfterCommit(func(ctx context.Context) {
		for _, accountID := range accountIDs {
			if err := s.Queue.Enqueue(ctx, ChildDeletedMailJob, accountID); err != nil {
				s.Logger.WarnContext(ctx, "enqueue job", "type", ChildDeletedMailJob, "error", err)
			}
		}
	})
	return err
}
