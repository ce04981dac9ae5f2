package middleware

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

const (
	maxJSONBytes = 64 << 10
	// maxUploadBytes leaves room for the multipart headers around the largest photo.
	maxUploadBytes = photo.MaxUploadBytes + 64<<10

	// Date arithmetic on years within these bounds cannot overflow what JSON and PostgreSQL accept.
	minYear = 1900
	maxYear = 2199

	byteOrderMark = '\uFEFF'
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("value must have the layout %s and a year from %d to %d", layout, minYear, maxYear)
		}
		return nil
	})
}

// validateParameters also writes the contract's defaults into the query string.
func validateParameters(ctx context.Context, c *gin.Context, parameters []*openapi3.Parameter) error {
	input := &openapi3filter.RequestValidationInput{
		Request: c.Request,
		Options: &openapi3filter.Options{SchemaValidationOptions: schemaOptions},
	}
	var fields []openapi.FieldError
	for _, parameter := range parameters {
		name := parameter.Name
		var text string
		switch parameter.In {
		case openapi3.ParameterInPath:
			// Path parameters are opaque IDs: a malformed one is simply one that does not exist.
			if !isStorableText(c.Param(name)) {
				return apierror.NotFound("resource")
			}
			continue
		case openapi3.ParameterInHeader:
			text = c.GetHeader(name)
		default:
			text = c.Query(name)
		}

		if !isStorableText(text) {
			fields = append(fields, openapi.FieldError{Field: name, Code: openapi.FieldErrorCodeInvalid})
		} else if err := openapi3filter.ValidateParameter(ctx, input, parameter); err != nil {
			fields = append(fields, openapi.FieldError{Field: name, Code: getFieldErrorCode(err)})
		}
	}
	if len(fields) > 0 {
		return apierror.InvalidFields(fields)
	}
	return nil
}

// validateBody replaces a JSON body with its normalized, validated form, and returns that.
// An upload is only limited in size, since validating it would buffer it.
func validateBody(c *gin.Context, operation *operation) ([]byte, error) {
	if operation.isUpload {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	}
	if operation.jsonBody == nil {
		return nil, nil
	}

	value, err := readJSON(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBytes), operation.isBodyRequired)
	if err != nil {
		return nil, err
	}
	var fields []openapi.FieldError
	value = normalizeValue(operation.jsonBody, value, nil, &fields)
	if err := operation.jsonBody.VisitJSON(value, schemaOptions...); err != nil {
		fields = appendSchemaErrors(fields, err)
	}
	if len(fields) > 0 {
		return nil, apierror.InvalidFields(fields)
	}

	body, err := json.Marshal(value)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return body, err
}

// readJSON decodes a body. An optional body that is absent counts as an empty object.
func readJSON(reader io.Reader, isRequired bool) (any, error) {
	encoded, err := io.ReadAll(reader)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apierror.Unavailable("the request body", err)
	}
	if len(encoded) == 0 {
		if isRequired {
			return nil, apierror.InvalidField(bodyField, openapi.FieldErrorCodeRequired)
		}
		return map[string]any{}, nil
	}

	var value any
	if !utf8.Valid(encoded) || json.Unmarshal(encoded, &value) != nil {
		return nil, apierror.InvalidField(bodyField, openapi.FieldErrorCodeInvalid)
	}
	return value, nil
}

// normalizeValue trims strings other than passwords, and reports those that contain NUL. It drops null
// from fields that are not nullable, and drops undeclared fields, because encoding/json matches names
// without regard to case and would bind an unvalidated "STARS" to stars.
func normalizeValue(schema *openapi3.Schema, value any, path []string, fields *[]openapi.FieldError) any {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			*fields = appendFieldError(*fields, path, openapi.FieldErrorCodeInvalid)
		}
		if schema.Format != "password" {
			return strings.TrimFunc(typed, isTrimmed)
		}
	case []any:
		if schema.Items != nil {
			for index, item := range typed {
				typed[index] = normalizeValue(schema.Items.Value, item, path, fields)
			}
		}
	case map[string]any:
		for name, item := range typed {
			property := schema.Properties[name]
			if property == nil || (item == nil && !property.Value.Nullable) {
				delete(typed, name)
			} else {
				typed[name] = normalizeValue(property.Value, item, append(path, name), fields)
			}
		}
	}
	return value
}

// isTrimmed includes the byte order mark, as the app's String.prototype.trim does.
func isTrimmed(character rune) bool {
	return unicode.IsSpace(character) || character == byteOrderMark
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
