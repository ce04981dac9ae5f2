package middleware

import (
	"errors"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"tidystar/backend/internal/openapi"
)

// bodyField names the request body as a whole.
const bodyField = "body"

var fieldErrorCodeByKeyword = map[string]openapi.FieldErrorCode{
	"required":  openapi.FieldErrorCodeRequired,
	"minLength": openapi.FieldErrorCodeTooShort,
	"minItems":  openapi.FieldErrorCodeTooShort,
	"maxLength": openapi.FieldErrorCodeTooLong,
	"maxItems":  openapi.FieldErrorCodeTooLong,
	"minimum":   openapi.FieldErrorCodeTooSmall,
	"maximum":   openapi.FieldErrorCodeTooLarge,
}

// appendSchemaErrors flattens the tree of errors that kin-openapi returns.
func appendSchemaErrors(fields []openapi.FieldError, err error) []openapi.FieldError {
	if nestedErrors, isMultiple := errors.AsType[openapi3.MultiError](err); isMultiple {
		for _, nested := range nestedErrors {
			fields = appendSchemaErrors(fields, nested)
		}
		return fields
	}
	var path []string
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		// A form has one control for a whole list, so an error in an item names the list.
		path = slices.DeleteFunc(schemaError.JSONPointer(), isArrayIndex)
	}
	return appendFieldError(fields, path, getFieldErrorCode(err))
}

// appendFieldError keeps only the first error of each field.
func appendFieldError(fields []openapi.FieldError, path []string, code openapi.FieldErrorCode) []openapi.FieldError {
	field := bodyField
	if len(path) > 0 {
		field = strings.Join(path, ".")
	}
	if slices.ContainsFunc(fields, func(existing openapi.FieldError) bool { return existing.Field == field }) {
		return fields
	}
	return append(fields, openapi.FieldError{Field: field, Code: code})
}

func getFieldErrorCode(err error) openapi.FieldErrorCode {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return openapi.FieldErrorCodeRequired
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		if code, isKnown := fieldErrorCodeByKeyword[schemaError.SchemaField]; isKnown {
			return code
		}
	}
	return openapi.FieldErrorCodeInvalid
}

func isArrayIndex(segment string) bool {
	_, err := strconv.Atoi(segment)
	return err == nil
}
