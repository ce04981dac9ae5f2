package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestOnlyTheOwnerRemovesAParent(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.AddParent().Parent().Delete("/members/"+family.ParentID).RequireProblem(http.StatusForbidden, openapi.ErrorCodeOwnerRequired)
}

func TestOwnerCannotRemoveThemselves(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	family.Parent().Delete("/members/"+family.ParentID).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidState)
}

func TestRemovedParentIsSignedOutAndKeepsTheAccount(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	second := family.AddParent()

	family.Parent().Delete("/members/" + second.ParentID).RequireSuccess()

	second.Child().RequireSessionEnded()
	assert.Nil(t, second.LogIn().Parent().GetMe().Family)
}
