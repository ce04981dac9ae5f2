package family

import (
	"crypto/rand"
	"strings"
	"time"

	"tidystar/backend/internal/familytx"
	"tidystar/backend/internal/model"
)

const (
	inviteCodeLength   = 6
	inviteCodeLifetime = 7 * 24 * time.Hour
)

// lookAlikeRemover removes from the base32 alphabet (A-Z, 2-7) what can be misread as 0 or 1, and the pairs
// 2/Z and 5/S. Without 6, G has no look-alike.
var lookAlikeRemover = strings.NewReplacer("I", "", "L", "", "O", "", "2", "", "Z", "", "5", "", "S", "", "6", "")

// assignInviteCode gives family, without saving it, a code that no family has.
func assignInviteCode(tx *familytx.Tx, family *model.Family) error {
	for {
		code := generateInviteCode()
		var familyCount int64
		if err := tx.DB.Model(&model.Family{}).Where("invite_code = ?", code).Count(&familyCount).Error; err != nil {
			return err
		}
		if familyCount == 0 {
			family.InviteCode, family.InviteCodeExpiresAt = code, tx.Now.Add(inviteCodeLifetime)
			return nil
		}
	}
}

func generateInviteCode() string {
	var code string
	for len(code) < inviteCodeLength {
		code += lookAlikeRemover.Replace(rand.Text())
	}
	return code[:inviteCodeLength]
}
