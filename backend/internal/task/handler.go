// Package task lets parents define tasks.
package task

import (
	"context"

	"tidystar/backend/internal/openapi"
	"tidystar/backend/internal/pagination"
)

// Handler implements the operations tagged task.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListTasks handles GET /tasks.
func (h *Handler) ListTasks(
	ctx context.Context, request openapi.ListTasksRequestObject,
) (openapi.ListTasksResponseObject, error) {
	tasks, err := h.service.ListTasks(ctx, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return openapi.ListTasks200JSONResponse(tasks), err
}

// CreateTask handles POST /tasks.
func (h *Handler) CreateTask(
	ctx context.Context, request openapi.CreateTaskRequestObject,
) (openapi.CreateTaskResponseObject, error) {
	task, err := h.service.CreateTask(ctx, *request.Body)
	return openapi.CreateTask201JSONResponse(task), err
}

// UpdateTask handles PUT /tasks/{id}.
func (h *Handler) UpdateTask(
	ctx context.Context, request openapi.UpdateTaskRequestObject,
) (openapi.UpdateTaskResponseObject, error) {
	task, err := h.service.UpdateTask(ctx, request.ID, *request.Body)
	return openapi.UpdateTask200JSONResponse(task), err
}

// DeleteTask handles DELETE /tasks/{id}.
func (h *Handler) DeleteTask(
	ctx context.Context, request openapi.DeleteTaskRequestObject,
) (openapi.DeleteTaskResponseObject, error) {
	return openapi.DeleteTask204Response{}, h.service.DeleteTask(ctx, request.ID)
}
