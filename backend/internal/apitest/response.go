package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"tidystar/backend/api"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// Response is the answer to a Client's request.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with status and code, which it returns.
func (r *Response) RequireProblem(status int, code openapi.ErrorCode) openapi.Problem {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	var problem openapi.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code, "body: %s", r.Body)
	return problem
}

// RequireFieldError fails the test unless validation failed on field alone, with code.
func (r *Response) RequireFieldError(field string, code openapi.FieldErrorCode) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, openapi.ErrorCodeValidationFailed)
	require.Equal(r.t, &[]openapi.FieldError{{Field: field, Code: code}}, problem.Errors)
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		// The contract says nothing about a route that it does not have.
		return nil
	}
	isFile := response.Header.Get("Content-Type") == photo.ContentType || response.Header.Get("Content-Disposition") != ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   isFile,
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
