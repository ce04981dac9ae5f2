package app_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/api"
	"tidystar/backend/internal/apitest"
	"tidystar/backend/internal/openapi"
)

// accessLevel repeats the contract's security on purpose, so that loosening the contract fails a test.
type accessLevel int

const (
	public accessLevel = iota
	sessionOnly
	parentOnly
)

// accessRequest is a valid request of a family. ownedID, if set, is the family's ID that the request
// holds; it fills {id} in the operation's path.
type accessRequest struct {
	ownedID string
	query   string
	body    any
}

type accessCase struct {
	level accessLevel
	// arrange creates what the request needs. It is nil for a request without an ID or a body.
	arrange func(server *apitest.Server, family *apitest.Family) accessRequest
	// isAboutChild means that a device limited to a sibling must not find what the request names.
	isAboutChild bool
}

type operation struct {
	id, method, path string
	declaration      *openapi3.Operation
}

// listOperations returns the operations of the contract that server routes.
func listOperations(t *testing.T, server *apitest.Server) []operation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for _, route := range server.Handler.(*gin.Engine).Routes() {
		if route.Method == http.MethodHead {
			continue
		}
		path := strings.ReplaceAll(route.Path, ":id", "{id}")
		declaration := contract.Paths.Value(path).GetOperation(route.Method)
		operations = append(operations, operation{declaration.OperationID, route.Method, path, declaration})
	}
	return operations
}

func (o operation) send(client *apitest.Client, request accessRequest) *apitest.Response {
	path := strings.ReplaceAll(o.path, "{id}", request.ownedID) + "?" + request.query
	if o.id == "uploadPhoto" {
		return client.UploadPhoto(request.ownedID)
	}
	return client.Send(o.method, path, request.body)
}

// forEachProtectedOperation calls check with a new family and its request for each operation that needs a token.
func forEachProtectedOperation(t *testing.T, check func(*apitest.Server, *apitest.Family, operation, accessRequest)) {
	server := apitest.NewServer(t)
	for _, operation := range listOperations(t, server) {
		accessCase := accessCases[operation.id]
		if accessCase.level == public {
			continue
		}
		t.Log(operation.id)
		family := server.CreateFamily()
		var request accessRequest
		if accessCase.arrange != nil {
			request = accessCase.arrange(server, family)
		}
		check(server, family, operation, request)
	}
}

func TestEveryOperationHasAnAccessCase(t *testing.T) {
	t.Parallel()
	var expected []string
	for _, operation := range listOperations(t, apitest.NewServer(t)) {
		expected = append(expected, operation.id)
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(accessCases)))
}

func TestPublicOperationsAreThoseThatTheContractDeclares(t *testing.T) {
	t.Parallel()
	for _, operation := range listOperations(t, apitest.NewServer(t)) {
		security := *operation.declaration.Security
		isPublic := len(security) == 0 || len(security[0]) == 0

		assert.Equal(t, accessCases[operation.id].level == public, isPublic, operation.id)
	}
}

func TestRequestWithoutATokenIsRefused(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(server *apitest.Server, _ *apitest.Family, operation operation, request accessRequest) {
		operation.send(server.NewClient(""), request).RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeSessionExpired)
	})
}

func TestChildTokenIsRefusedExactlyWhereAParentIsRequired(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		response := operation.send(family.Child(), request)

		if accessCases[operation.id].level == parentOnly {
			response.RequireProblem(http.StatusForbidden, openapi.ErrorCodeParentRequired)
		} else {
			assert.NotEqual(t, http.StatusForbidden, response.Status, "%s", response.Body)
		}
	})
}

// Without this test, a wrong ID in a case would make the tests of refusals pass for the wrong reason.
func TestOwnParentIsAdmitted(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		response := operation.send(family.Parent(), request)

		if response.Status != http.StatusConflict {
			response.RequireSuccess()
		}
	})
}

func TestNoResponseHoldsAHash(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		assert.NotContains(t, string(operation.send(family.Parent(), request).Body), "$2a$")
	})
}

func TestNoResponseToAChildHoldsAnEmailAddress(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		assert.NotContains(t, string(operation.send(family.Child(), request).Body), family.Email)
	})
}

func TestAnotherFamilyFindsNothing(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(server *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		response := operation.send(server.CreateFamily().Parent(), request)

		if request.ownedID != "" {
			response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
		}
		for _, id := range []string{family.ID, family.ParentID, family.ChildID} {
			assert.NotContains(t, string(response.Body), id)
		}
	})
}

func TestAccountWithoutAFamilyFindsNothing(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(server *apitest.Server, _ *apitest.Family, operation operation, request accessRequest) {
		response := operation.send(server.SignUp().Parent(), request)

		if request.ownedID != "" {
			response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
		}
		assert.Less(t, response.Status, http.StatusInternalServerError)
	})
}

func TestDeviceLimitedToASiblingFindsNothingOfTheChild(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		if accessCases[operation.id].isAboutChild {
			siblingDevice := family.AddChildDevice(family.AddChild("Leo"))
			operation.send(siblingDevice, request).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
		}
	})
}

func TestPathIDOfAnyShapeIsNotFound(t *testing.T) {
	t.Parallel()
	forEachProtectedOperation(t, func(_ *apitest.Server, family *apitest.Family, operation operation, request accessRequest) {
		if !strings.Contains(operation.path, "{id}") {
			return
		}
		for _, id := range []string{"1", "%00", "%FF", "it's", strings.Repeat("x", 300)} {
			request.ownedID = id
			operation.send(family.Parent(), request).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
		}
	})
}
