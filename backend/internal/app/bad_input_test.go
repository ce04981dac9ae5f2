package app_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"runtime"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidystar/backend/internal/apitest"
)

// variant is one value in place of a valid one. A value that the contract allows may be accepted.
type variant struct {
	path        string
	value       any
	isForbidden bool
}

// edgeCaseValues are tried in every field, whatever its type.
var edgeCaseValues = []any{
	nil, true, -1, 1.5, json.Number("1e400"), json.Number("9223372036854775808"), "", "a\x00b", "'%_\\ 🌟",
	"0000-00-00", "9999-12-31", "0001-01-01T00:00:00Z", strings.Repeat("x", 5000), []any{nil}, apitest.Object{},
}

var publicBodies = map[string]apitest.Object{
	"signUp":               {"email": "new@example.com", "password": apitest.Password},
	"logIn":                {"email": "new@example.com", "password": apitest.Password},
	"requestPasswordReset": {"email": "new@example.com"},
	"confirmPasswordReset": {"email": "new@example.com", "code": "1", "password": apitest.Password},
	"joinFamily":           {"code": "ABCDEF", "parent": apitest.Object{"displayName": "Sam", "avatar": "owl", "pin": "1234"}},
}

// listOutOfRangeValues returns the values just beyond each limit of schema.
func listOutOfRangeValues(schema *openapi3.Schema) []any {
	var values []any
	if schema.Min != nil {
		values = append(values, int(*schema.Min)-1)
	}
	if schema.Max != nil {
		values = append(values, int(*schema.Max)+1)
	}
	if schema.MinLength > 0 {
		values = append(values, strings.Repeat("x", int(schema.MinLength)-1))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("x", int(*schema.MaxLength)+1))
	}
	if schema.MaxItems != nil {
		values = append(values, strings.Split(strings.Repeat("x", int(*schema.MaxItems)+1), ""))
	}
	if schema.Pattern != "" || len(schema.Enum) > 0 {
		values = append(values, "no match")
	}
	return values
}

// listVariants returns copies of valid in which it, or one value nested in it, is replaced.
func listVariants(path string, schema *openapi3.Schema, valid any) []variant {
	if len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	var variants []variant
	for _, value := range edgeCaseValues {
		variants = append(variants, variant{path: path, value: value})
	}
	for _, value := range listOutOfRangeValues(schema) {
		variants = append(variants, variant{path: path, value: value, isForbidden: true})
	}
	if schema.Items != nil {
		for _, item := range listVariants(path+"[]", schema.Items.Value, nil) {
			variants = append(variants, variant{item.path, []any{item.value}, item.isForbidden})
		}
	}
	validFields, _ := valid.(apitest.Object)
	for name, property := range schema.Properties {
		for _, field := range listVariants(path+"."+name, property.Value, validFields[name]) {
			fields := apitest.Object{}
			maps.Copy(fields, validFields)
			fields[name] = field.value
			variants = append(variants, variant{field.path, fields, field.isForbidden})
		}
	}
	return variants
}

// forEachOperation calls check with a function that sends a changed copy of the operation's valid request.
func forEachOperation(t *testing.T, check func(operation, accessRequest, func(accessRequest) *apitest.Response)) {
	server := apitest.NewServer(t)
	for _, operation := range listOperations(t, server) {
		if operation.id == "streamEvents" {
			continue // Package realtime tests the WebSocket's input.
		}
		family := server.CreateFamily()
		valid := accessRequest{body: publicBodies[operation.id]}
		if arrange := accessCases[operation.id].arrange; arrange != nil {
			valid = arrange(server, family)
		}
		check(operation, valid, func(request accessRequest) *apitest.Response {
			// Otherwise a rate limit would soon answer in place of the operation.
			defer server.DB.Exec("DELETE FROM rate_limits")
			path := strings.ReplaceAll(operation.path, "{id}", request.ownedID) + "?" + request.query
			return family.Parent().Send(operation.method, path, request.body)
		})
	}
}

func assertHandled(t *testing.T, operation operation, variant variant, response *apitest.Response) {
	t.Helper()
	description := fmt.Sprintf("%s %s = %.200v: %s", operation.id, variant.path, variant.value, response.Body)
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	if variant.isForbidden {
		assert.Equal(t, http.StatusBadRequest, response.Status, description)
	}
}

func TestNoBodyFieldCausesAServerError(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(operation operation, request accessRequest, send func(accessRequest) *apitest.Response) {
		body := operation.declaration.RequestBody
		if body == nil || body.Value.GetMediaType("application/json") == nil {
			return
		}
		for _, variant := range listVariants("body", body.Value.GetMediaType("application/json").Schema.Value, request.body) {
			request.body = variant.value
			assertHandled(t, operation, variant, send(request))
		}
	})
}

func TestNoQueryParameterCausesAServerError(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(operation operation, valid accessRequest, send func(accessRequest) *apitest.Response) {
		for _, parameter := range operation.declaration.Parameters {
			if parameter.Value.In != openapi3.ParameterInQuery {
				continue
			}
			for _, variant := range listVariants(parameter.Value.Name, parameter.Value.Schema.Value, nil) {
				query, err := url.ParseQuery(valid.query)
				require.NoError(t, err)
				query.Set(parameter.Value.Name, fmt.Sprint(variant.value))
				assertHandled(t, operation, variant, send(accessRequest{valid.ownedID, query.Encode(), valid.body}))
			}
		}
	})
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	bodies := []string{"{", `{"a":1}{`, "\xff\xfe", `{"a":"` + "\xff" + `"`, strings.Repeat("[", 20_000)}
	forEachOperation(t, func(operation operation, request accessRequest, send func(accessRequest) *apitest.Response) {
		if operation.declaration.RequestBody == nil {
			return
		}
		for _, body := range bodies {
			request.body = []byte(body)
			assertHandled(t, operation, variant{path: "body", value: body, isForbidden: true}, send(request))
		}
	})
}

// The test is not parallel, because it measures the allocations of the whole process.
func TestOversizedBodyIsNotBuffered(t *testing.T) {
	const bodyByteCount, maxAllocatedByteCount = 64 << 20, 16 << 20
	body := bytes.Repeat([]byte(" "), bodyByteCount)
	forEachOperation(t, func(operation operation, request accessRequest, send func(accessRequest) *apitest.Response) {
		request.body = body
		var before, after runtime.MemStats

		runtime.ReadMemStats(&before)
		response := send(request)
		runtime.ReadMemStats(&after)

		assert.Less(t, response.Status, http.StatusInternalServerError, operation.id)
		assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedByteCount), operation.id)
	})
}
