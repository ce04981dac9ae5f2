// Package export gives a parent the family's data as JSON, and the star history as CSV.
package export

import (
	"context"
	"mime"

	"tidystar/backend/internal/openapi"
)

// Handler implements the operations tagged export.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ExportFamilyData handles GET /families/{id}/export/data.
func (h *Handler) ExportFamilyData(
	ctx context.Context, request openapi.ExportFamilyDataRequestObject,
) (openapi.ExportFamilyDataResponseObject, error) {
	file, err := h.service.ExportFamilyData(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ExportFamilyData200ApplicationOctetStreamResponse{
		Body:          file,
		ContentLength: file.Size,
		Headers:       openapi.ExportFamilyData200ResponseHeaders{ContentDisposition: formatAttachment("tidystar-family.json")},
	}, nil
}

// ExportStarHistory handles GET /families/{id}/export/stars.
func (h *Handler) ExportStarHistory(
	ctx context.Context, request openapi.ExportStarHistoryRequestObject,
) (openapi.ExportStarHistoryResponseObject, error) {
	delimiter := ','
	if *request.Params.Delimiter == openapi.ExportStarHistoryParamsDelimiterSemicolon {
		delimiter = ';'
	}
	file, err := h.service.ExportStarHistory(ctx, request.ID, delimiter)
	if err != nil {
		return nil, err
	}
	return openapi.ExportStarHistory200TextCsvResponse{
		Body:          file,
		ContentLength: file.Size,
		Headers:       openapi.ExportStarHistory200ResponseHeaders{ContentDisposition: formatAttachment("tidystar-stars.csv")},
	}, nil
}

func formatAttachment(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}
