package family_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
)

func enablePictureMode(family *apitest.Family) {
	input := apitest.Object{"displayName": "Mia", "avatar": "fox", "pictureMode": true}
	family.Parent().Put("/members/"+family.ChildID, input).RequireSuccess()
}

func TestPictureModeIsSetPerChild(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.AddChild("Leo")

	enablePictureMode(family)

	actual := map[string]bool{}
	for _, member := range family.Child().GetMe().Members {
		actual[member.DisplayName] = member.PictureMode
	}
	assert.Equal(t, map[string]bool{"Alex": false, "Mia": true, "Leo": false}, actual)
}

func TestEditThatOmitsPictureModeKeepsIt(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	enablePictureMode(family)

	family.Parent().Put("/members/"+family.ChildID, apitest.Object{"displayName": "Mimi", "avatar": "fox"}).RequireSuccess()

	assert.True(t, family.Child().GetMe().Members[1].PictureMode)
}
