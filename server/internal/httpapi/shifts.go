package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

// ListShifts implements StrictServerInterface.
func (h *Handlers) ListShifts(ctx context.Context, request ListShiftsRequestObject) (ListShiftsResponseObject, error) {
	list, err := h.Schedule.ListShifts(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListShifts200JSONResponse(list), err
}

// CreateShift implements StrictServerInterface.
func (h *Handlers) CreateShift(ctx context.Context, request CreateShiftRequestObject) (CreateShiftResponseObject, error) {
	shift, err := h.Schedule.CreateShift(ctx, getActor(ctx), *request.Body)
	return CreateShift201JSONResponse(shift), err
}

// UpdateShift implements StrictServerInterface.
func (h *Handlers) UpdateShift(ctx context.Context, request UpdateShiftRequestObject) (UpdateShiftResponseObject, error) {
	shift, err := h.Schedule.UpdateShift(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateShift200JSONResponse(shift), err
}

// DeleteShift implements StrictServerInterface.
func (h *Handlers) DeleteShift(ctx context.Context, request DeleteShiftRequestObject) (DeleteShiftResponseObject, error) {
	return DeleteShift204Response{}, h.Schedule.DeleteShift(ctx, getActor(ctx), request.ID)
}
