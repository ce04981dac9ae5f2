package apierror_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/api"
	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
)

func TestEveryErrorCodeOfTheContractHasAnErrorStatus(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		problem := apierror.ToProblem(&apierror.Error{Code: openapi.ErrorCode(code.(string))})

		assert.GreaterOrEqual(t, problem.Status, http.StatusBadRequest, code)
	}
}
