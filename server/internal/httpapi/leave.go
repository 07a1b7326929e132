package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListLeaveBalances(ctx context.Context, request ListLeaveBalancesRequestObject) (ListLeaveBalancesResponseObject, error) {
	result, err := h.Leave.ListBalances(ctx, getActor(ctx), request.Params)
	return ListLeaveBalances200JSONResponse(result), err
}

func (h *Handlers) GetLeaveStatement(ctx context.Context, request GetLeaveStatementRequestObject) (GetLeaveStatementResponseObject, error) {
	result, err := h.Leave.GetStatement(ctx, getActor(ctx), request.Params)
	return GetLeaveStatement200JSONResponse(result), err
}

func (h *Handlers) CreateLeaveAdjustment(ctx context.Context, request CreateLeaveAdjustmentRequestObject) (CreateLeaveAdjustmentResponseObject, error) {
	result, err := h.Leave.CreateAdjustment(ctx, getActor(ctx), *request.Body)
	return CreateLeaveAdjustment201JSONResponse(result), err
}

func (h *Handlers) PreviewLeaveRequest(ctx context.Context, request PreviewLeaveRequestRequestObject) (PreviewLeaveRequestResponseObject, error) {
	result, err := h.Leave.PreviewRequest(ctx, getActor(ctx), request.Params)
	return PreviewLeaveRequest200JSONResponse(result), err
}

func (h *Handlers) ListLeaveRequests(ctx context.Context, request ListLeaveRequestsRequestObject) (ListLeaveRequestsResponseObject, error) {
	result, err := h.Leave.ListRequests(ctx, getActor(ctx), request.Params)
	return ListLeaveRequests200JSONResponse(result), err
}

func (h *Handlers) CreateLeaveRequest(ctx context.Context, request CreateLeaveRequestRequestObject) (CreateLeaveRequestResponseObject, error) {
	result, err := h.Leave.CreateRequest(ctx, getActor(ctx), *request.Body)
	return CreateLeaveRequest201JSONResponse(result), err
}

func (h *Handlers) DecideLeaveRequest(ctx context.Context, request DecideLeaveRequestRequestObject) (DecideLeaveRequestResponseObject, error) {
	result, err := h.Leave.DecideRequest(ctx, getActor(ctx), request.ID, *request.Body)
	return DecideLeaveRequest200JSONResponse(result), err
}

func (h *Handlers) CancelLeaveRequest(ctx context.Context, request CancelLeaveRequestRequestObject) (CancelLeaveRequestResponseObject, error) {
	result, err := h.Leave.CancelRequest(ctx, getActor(ctx), request.ID)
	return CancelLeaveRequest200JSONResponse(result), err
}

func (h *Handlers) ListLeaveApprovals(ctx context.Context, request ListLeaveApprovalsRequestObject) (ListLeaveApprovalsResponseObject, error) {
	result, err := h.Leave.ListApprovals(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListLeaveApprovals200JSONResponse(result), err
}

func (h *Handlers) GetLeaveCalendar(ctx context.Context, request GetLeaveCalendarRequestObject) (GetLeaveCalendarResponseObject, error) {
	result, err := h.Leave.GetCalendar(ctx, getActor(ctx), request.Params.Month)
	return GetLeaveCalendar200JSONResponse(result), err
}
