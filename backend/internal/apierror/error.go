// Package apierror defines the errors that the API reports, and maps every error to an RFC 9457 problem.
package apierror

import (
	"errors"
	"fmt"
	"time"

	"tidystar/backend/internal/openapi"
)

// Error is a refusal with a code. Detail is sent to the client, and Cause is only logged.
type Error struct {
	Code       openapi.ErrorCode
	Detail     string
	Fields     []openapi.FieldError
	RetryAfter time.Duration
	Cause      error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// New returns an error with code, whose detail is formatted as by fmt.Sprintf.
func New(code openapi.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NotFound reports that a resource does not exist, or that the caller may not know of it.
func NotFound(resource string) *Error {
	return New(openapi.ErrorCodeNotFound, "%s not found", resource)
}

// SessionEnded reports that the caller's session no longer exists.
func SessionEnded() *Error {
	return New(openapi.ErrorCodeSessionExpired, "the session has ended")
}

// InvalidState reports that a resource is not in a state that allows the operation.
func InvalidState(format string, arguments ...any) *Error {
	return New(openapi.ErrorCodeInvalidState, format, arguments...)
}

// InvalidField reports that one field of the request, given as a dotted path, breaks a rule.
func InvalidField(field string, code openapi.FieldErrorCode) *Error {
	return InvalidFields([]openapi.FieldError{{Field: field, Code: code}})
}

// InvalidFields reports that fields, which must not be empty, break rules.
func InvalidFields(fields []openapi.FieldError) *Error {
	err := New(openapi.ErrorCodeValidationFailed, "validation of %s failed: %s", fields[0].Field, fields[0].Code)
	err.Fields = fields
	return err
}

// LimitReached reports that the family already has limit rows of resource.
func LimitReached(resource string, limit int) *Error {
	return New(openapi.ErrorCodeLimitReached, "a family can have at most %d %s", limit, resource)
}

// Throttled reports a lockout or a rate limit that ends after retryAfter.
func Throttled(code openapi.ErrorCode, retryAfter time.Duration) *Error {
	return &Error{Code: code, Detail: "too many attempts", RetryAfter: retryAfter}
}

// Unavailable reports that a service behind the API failed, and that the client may retry.
func Unavailable(service string, cause error) *Error {
	return &Error{Code: openapi.ErrorCodeServiceUnavailable, Detail: service + " is unavailable", Cause: cause}
}

// HasCode reports whether err is an Error with code.
func HasCode(err error, code openapi.ErrorCode) bool {
	apiError, isAPIError := errors.AsType[*Error](err)
	return isAPIError && apiError.Code == code
}
