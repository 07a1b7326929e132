package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListPendingCorrectionRequests(ctx context.Context, request ListPendingCorrectionRequestsRequestObject) (ListPendingCorrectionRequestsResponseObject, error) {
	list, err := h.Attendance.ListPendingRequests(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListPendingCorrectionRequests200JSONResponse(list), err
}

func (h *Handlers) CreateCorrectionRequest(ctx context.Context, request CreateCorrectionRequestRequestObject) (CreateCorrectionRequestResponseObject, error) {
	created, err := h.Attendance.CreateRequest(ctx, getActor(ctx), *request.Body)
	return CreateCorrectionRequest201JSONResponse(created), err
}

func (h *Handlers) DecideCorrectionRequest(ctx context.Context, request DecideCorrectionRequestRequestObject) (DecideCorrectionRequestResponseObject, error) {
	decided, err := h.Attendance.DecideRequest(ctx, getActor(ctx), request.ID, *request.Body)
	return DecideCorrectionRequest200JSONResponse(decided), err
}

func (h *Handlers) CancelCorrectionRequest(ctx context.Context, request CancelCorrectionRequestRequestObject) (CancelCorrectionRequestResponseObject, error) {
	cancelled, err := h.Attendance.CancelRequest(ctx, getActor(ctx), request.ID)
	return CancelCorrectionRequest200JSONResponse(cancelled), err
}
