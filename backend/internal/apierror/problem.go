package apierror

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tidystar/backend/internal/database"
	"tidystar/backend/internal/openapi"
)

var statusByCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeValidationFailed:    http.StatusBadRequest,
	openapi.ErrorCodePhotoRequired:       http.StatusBadRequest,
	openapi.ErrorCodeUnsupportedImage:    http.StatusBadRequest,
	openapi.ErrorCodeInvalidCredentials:  http.StatusUnauthorized,
	openapi.ErrorCodeSessionExpired:      http.StatusUnauthorized,
	openapi.ErrorCodeParentRequired:      http.StatusForbidden,
	openapi.ErrorCodeOwnerRequired:       http.StatusForbidden,
	openapi.ErrorCodeWrongPin:            http.StatusForbidden,
	openapi.ErrorCodeWrongPassword:       http.StatusForbidden,
	openapi.ErrorCodePinDisabled:         http.StatusForbidden,
	openapi.ErrorCodeNotFound:            http.StatusNotFound,
	openapi.ErrorCodeInvalidInviteCode:   http.StatusNotFound,
	openapi.ErrorCodeEmailTaken:          http.StatusConflict,
	openapi.ErrorCodeInvalidState:        http.StatusConflict,
	openapi.ErrorCodeAlreadyClaimed:      http.StatusConflict,
	openapi.ErrorCodeInsufficientBalance: http.StatusConflict,
	openapi.ErrorCodeOutOfStock:          http.StatusConflict,
	openapi.ErrorCodePriceChanged:        http.StatusConflict,
	openapi.ErrorCodeIdempotencyConflict: http.StatusConflict,
	openapi.ErrorCodeLimitReached:        http.StatusConflict,
	openapi.ErrorCodePayloadTooLarge:     http.StatusRequestEntityTooLarge,
	openapi.ErrorCodePinLocked:           http.StatusTooManyRequests,
	openapi.ErrorCodeRateLimited:         http.StatusTooManyRequests,
	openapi.ErrorCodeInternalError:       http.StatusInternalServerError,
	openapi.ErrorCodeServiceUnavailable:  http.StatusServiceUnavailable,
}

// Abort ends the request with the problem for err, and attaches err to the request log.
func Abort(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}

	problem := ToProblem(err)
	if problem.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*problem.RetryAfterSeconds))
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, problem)
}

// ToProblem maps any error to its response. The text of an unexpected error is never exposed.
func ToProblem(err error) openapi.Problem {
	apiError := classifyError(err)
	status := statusByCode[apiError.Code]
	problem := openapi.Problem{
		Status: status,
		Title:  http.StatusText(status),
		Code:   apiError.Code,
		Detail: apiError.Detail,
	}
	if len(apiError.Fields) > 0 {
		problem.Errors = &apiError.Fields
	}
	if apiError.RetryAfter > 0 {
		problem.RetryAfterSeconds = new(int(math.Ceil(apiError.RetryAfter.Seconds())))
	}
	return problem
}

func classifyError(err error) *Error {
	if apiError, isAPIError := errors.AsType[*Error](err); isAPIError {
		return apiError
	}
	if sizeError, isSizeError := errors.AsType[*http.MaxBytesError](err); isSizeError {
		return New(openapi.ErrorCodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	foreignKey := database.GetViolatedForeignKey(err)
	switch {
	// A violated foreign key means that the row was deleted while the request ran.
	case strings.HasSuffix(foreignKey, "_session_id_fkey"):
		return SessionEnded()
	case foreignKey != "", errors.Is(err, gorm.ErrRecordNotFound):
		return NotFound("resource")
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return New(openapi.ErrorCodeServiceUnavailable, "the request timed out or was canceled")
	case database.IsTransient(err):
		return Unavailable("the database", err)
	default:
		return New(openapi.ErrorCodeInternalError, "internal server error")
	}
}
