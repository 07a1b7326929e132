package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

func (h *Handlers) ListRunPayslips(ctx context.Context, request ListRunPayslipsRequestObject) (ListRunPayslipsResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListRunPayslips(ctx, getActor(ctx), request.ID, optional.Get(request.Params.Search), page)
	return ListRunPayslips200JSONResponse(result), err
}

func (h *Handlers) ListPayslips(ctx context.Context, request ListPayslipsRequestObject) (ListPayslipsResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListPayslips(ctx, getActor(ctx), request.Params.MemberID, page)
	return ListPayslips200JSONResponse(result), err
}

func (h *Handlers) GetPayslip(ctx context.Context, request GetPayslipRequestObject) (GetPayslipResponseObject, error) {
	result, err := h.Payroll.GetPayslip(ctx, getActor(ctx), request.ID)
	return GetPayslip200JSONResponse(result), err
}

func (h *Handlers) UpdatePayslip(ctx context.Context, request UpdatePayslipRequestObject) (UpdatePayslipResponseObject, error) {
	result, err := h.Payroll.UpdatePayslip(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdatePayslip200JSONResponse(result), err
}

func (h *Handlers) GetMonthSoFar(ctx context.Context, request GetMonthSoFarRequestObject) (GetMonthSoFarResponseObject, error) {
	result, err := h.Payroll.GetMonthSoFar(ctx, getActor(ctx), request.Params.MemberID)
	return GetMonthSoFar200JSONResponse(result), err
}
