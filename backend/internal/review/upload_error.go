package review

import (
	"errors"
	"fmt"
	"net/http"
	"os"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/photo"
)

// toUploadError maps an error of photo.Processor to the response.
func toUploadError(err error) error {
	_, isBodyTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case isBodyTooLarge, errors.Is(err, photo.ErrTooLarge):
		return newPhotoError(openapi.ErrorCodePayloadTooLarge, openapi.FieldErrorCodeTooLarge, photo.ErrTooLarge)
	case errors.Is(err, photo.ErrTooManyPixels):
		return newPhotoError(openapi.ErrorCodePayloadTooLarge, openapi.FieldErrorCodeTooLarge, photo.ErrTooManyPixels)
	case errors.Is(err, photo.ErrUnsupported):
		return newPhotoError(openapi.ErrorCodeUnsupportedImage, openapi.FieldErrorCodeInvalid, photo.ErrUnsupported)
	case errors.Is(err, os.ErrDeadlineExceeded):
		// A read timeout must be retryable, because the app discards an upload that gets a 4xx.
		return apierror.Unavailable("the request body", err)
	case errors.Is(err, photo.ErrIncomplete):
		return newPhotoError(openapi.ErrorCodeValidationFailed, openapi.FieldErrorCodeInvalid, photo.ErrIncomplete)
	default:
		return fmt.Errorf("process photo: %w", err)
	}
}

func newPhotoError(code openapi.ErrorCode, fieldCode openapi.FieldErrorCode, reason error) error {
	return &apierror.Error{
		Code:   code,
		Detail: reason.Error(),
		Fields: []openapi.FieldError{{Field: photoField, Code: fieldCode}},
	}
}
