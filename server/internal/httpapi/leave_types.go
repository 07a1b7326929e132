package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListLeaveTypes(ctx context.Context, request ListLeaveTypesRequestObject) (ListLeaveTypesResponseObject, error) {
	result, err := h.Leave.ListTypes(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListLeaveTypes200JSONResponse(result), err
}

func (h *Handlers) CreateLeaveType(ctx context.Context, request CreateLeaveTypeRequestObject) (CreateLeaveTypeResponseObject, error) {
	result, err := h.Leave.CreateType(ctx, getActor(ctx), *request.Body)
	return CreateLeaveType201JSONResponse(result), err
}

func (h *Handlers) UpdateLeaveType(ctx context.Context, request UpdateLeaveTypeRequestObject) (UpdateLeaveTypeResponseObject, error) {
	result, err := h.Leave.UpdateType(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateLeaveType200JSONResponse(result), err
}

func (h *Handlers) ArchiveLeaveType(ctx context.Context, request ArchiveLeaveTypeRequestObject) (ArchiveLeaveTypeResponseObject, error) {
	return ArchiveLeaveType204Response{}, h.Leave.ArchiveType(ctx, getActor(ctx), request.ID)
}
