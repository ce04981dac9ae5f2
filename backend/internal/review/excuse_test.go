package review_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

func TestUndoneRejectionKeepsAnEarlierExcuse(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Excuse(family.CreateInstance(nil).ID)
	family.Reject(family.Submit(instance.ID).ID, "")

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, new(openapi.ExcuseSingle), family.GetInstance(instance.ID).Excuse)
}

func TestUndoneRejectionKeepsALaterExcuse(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Reject(family.Submit(family.CreateInstance(nil).ID).ID, "")
	family.Excuse(instance.ID)

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, new(openapi.ExcuseSingle), family.GetInstance(instance.ID).Excuse)
}

func TestUndoneExcuseDecisionRevokesItsExcuse(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	family.RejectAndExcuse(instance.ID)

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Nil(t, family.GetInstance(instance.ID).Excuse)
}

func TestUndoneExcuseDecisionKeepsAnEarlierExcuse(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Excuse(family.CreateInstance(nil).ID)
	family.RejectAndExcuse(family.Submit(instance.ID).ID)

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, new(openapi.ExcuseSingle), family.GetInstance(instance.ID).Excuse)
}

func TestUndoneRejectionKeepsTheExcuseOfAnEarlierReview(t *testing.T) {
	t.Parallel()
	family := apitest.NewServer(t).CreateFamily()
	instance := family.Submit(family.CreateInstance(nil).ID)
	family.RejectAndExcuse(instance.ID)
	family.Reject(family.Submit(instance.ID).ID, "")

	family.UndoReview(instance.ID).RequireSuccess()

	assert.Equal(t, new(openapi.ExcuseSingle), family.GetInstance(instance.ID).Excuse)
}
