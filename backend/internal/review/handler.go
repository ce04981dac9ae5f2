// Package review takes an instance from the child's proof to the parent's decision.
package review

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"tidystar/backend/internal/apierror"
	"tidystar/backend/internal/dto"
	"tidystar/backend/internal/openapi"
)

const photoField = "photo"

// Handler implements the operations tagged review.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SubmitInstance handles POST /instances/{id}/submit.
func (h *Handler) SubmitInstance(
	ctx context.Context, request openapi.SubmitInstanceRequestObject,
) (openapi.SubmitInstanceResponseObject, error) {
	instance, err := h.service.SubmitInstance(ctx, request.ID, request.Body.CompletedAt)
	return openapi.SubmitInstance200JSONResponse(instance), err
}

// ReviewInstance handles POST /instances/{id}/review.
func (h *Handler) ReviewInstance(
	ctx context.Context, request openapi.ReviewInstanceRequestObject,
) (openapi.ReviewInstanceResponseObject, error) {
	instance, err := h.service.ReviewInstance(ctx, request.ID, *request.Body)
	return openapi.ReviewInstance200JSONResponse(instance), err
}

// ApproveSubmissions handles POST /approvals.
func (h *Handler) ApproveSubmissions(
	ctx context.Context, request openapi.ApproveSubmissionsRequestObject,
) (openapi.ApproveSubmissionsResponseObject, error) {
	result, err := h.service.ApproveSubmissions(ctx, request.Body.Submissions)
	return openapi.ApproveSubmissions200JSONResponse(result), err
}

// MarkInstanceDone handles POST /instances/{id}/mark-done.
func (h *Handler) MarkInstanceDone(
	ctx context.Context, request openapi.MarkInstanceDoneRequestObject,
) (openapi.MarkInstanceDoneResponseObject, error) {
	instance, err := h.service.MarkInstanceDone(ctx, request.ID)
	return openapi.MarkInstanceDone200JSONResponse(instance), err
}

// WithdrawSubmission handles POST /instances/{id}/withdraw.
func (h *Handler) WithdrawSubmission(
	ctx context.Context, request openapi.WithdrawSubmissionRequestObject,
) (openapi.WithdrawSubmissionResponseObject, error) {
	return openapi.WithdrawSubmission204Response{}, h.service.WithdrawSubmission(ctx, request.ID, request.Body.ExpectedSubmittedAt)
}

// UndoReview handles POST /instances/{id}/undo-review.
func (h *Handler) UndoReview(
	ctx context.Context, request openapi.UndoReviewRequestObject,
) (openapi.UndoReviewResponseObject, error) {
	return openapi.UndoReview204Response{}, h.service.UndoReview(ctx, request.ID, request.Body.ExpectedReviewedAt)
}

// UploadPhoto handles POST /instances/{id}/photo.
func (h *Handler) UploadPhoto(
	ctx context.Context, request openapi.UploadPhotoRequestObject,
) (openapi.UploadPhotoResponseObject, error) {
	upload, err := findPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	source := dto.GetOrDefault(request.Params.Source, openapi.PhotoSourceCamera)
	uploaded, err := h.service.UploadPhoto(ctx, request.ID, source, upload)
	return openapi.UploadPhoto200JSONResponse(uploaded), err
}

// GetPhoto handles GET /photos/{id}.
func (h *Handler) GetPhoto(
	ctx context.Context, request openapi.GetPhotoRequestObject,
) (openapi.GetPhotoResponseObject, error) {
	content, err := h.service.OpenPhoto(ctx, request.ID)
	// The response closes content once it has been sent.
	return openapi.GetPhoto200ImageJpegResponse{Body: content}, err
}

// findPhotoPart advances form to the photo, without buffering it.
func findPhotoPart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return nil, err
		}
		if err != nil {
			return nil, apierror.InvalidField(photoField, openapi.FieldErrorCodeRequired)
		}
		if part.FormName() == photoField {
			return part, nil
		}
	}
}
