package auth

import (
	"context"

	"gorm.io/gorm"

	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/i18n"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/requestcontext"
)

// GetMe returns the caller's family and device, and a renewed session token. acceptLanguage may be nil.
func (s *Service) GetMe(ctx context.Context, acceptLanguage *string) (openapi.Me, error) {
	caller := requestcontext.GetCaller(ctx)
	db := s.DB.WithContext(ctx)
	sessionToken, err := s.Sessions.RenewSession(ctx, &caller.Session)
	if err != nil {
		return openapi.Me{}, err
	}
	if err := saveLanguage(db, caller.Session.AccountID, acceptLanguage); err != nil {
		return openapi.Me{}, err
	}
	me := openapi.Me{
		SessionToken: sessionToken,
		Device:       dto.ToDevice(&caller.Session, caller.Session.ID),
		Members:      []openapi.Member{},
	}

	if !caller.HasFamily() {
		me.JoinRequest, err = findOwnJoinRequest(db, caller.Session.AccountID)
		return me, err
	}
	if caller.IsParent() {
		me.MemberID = &caller.Parent.MemberID
	}
	me.Family = new(dto.ToFamily(&caller.Family, caller.IsParent()))
	me.Members, err = dto.ListMembers(db, caller.Family.ID)
	return me, err
}

// saveLanguage sets the language of the account's e-mails and pushes. accountID is nil for a device that joined by code.
func saveLanguage(db *gorm.DB, accountID, acceptLanguage *string) error {
	if accountID == nil || acceptLanguage == nil {
		return nil
	}
	language := i18n.SelectLanguage(*acceptLanguage)
	return db.Exec("UPDATE accounts SET language = ? WHERE id = ? AND language <> ?", language, *accountID, language).Error
}

// findOwnJoinRequest returns nil if the account has asked to join no family.
func findOwnJoinRequest(db *gorm.DB, accountID *string) (*openapi.OwnJoinRequest, error) {
	var joinRequest openapi.OwnJoinRequest
	err := db.Raw(`
		SELECT join_requests.id, families.name AS family_name
		FROM join_requests JOIN families ON families.id = join_requests.family_id
		WHERE join_requests.account_id = ?`, accountID,
	).Find(&joinRequest).Error
	return dto.OmitZero(joinRequest), err
}
