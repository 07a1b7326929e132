package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListPayrollRuns(ctx context.Context, request ListPayrollRunsRequestObject) (ListPayrollRunsResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListRuns(ctx, getActor(ctx), page)
	return ListPayrollRuns200JSONResponse(result), err
}

func (h *Handlers) CreatePayrollRun(ctx context.Context, request CreatePayrollRunRequestObject) (CreatePayrollRunResponseObject, error) {
	result, err := h.Payroll.CreateRun(ctx, getActor(ctx), request.Body.Month)
	return CreatePayrollRun201JSONResponse(result), err
}

func (h *Handlers) GetPayrollRun(ctx context.Context, request GetPayrollRunRequestObject) (GetPayrollRunResponseObject, error) {
	result, err := h.Payroll.GetRun(ctx, getActor(ctx), request.ID)
	return GetPayrollRun200JSONResponse(result), err
}

func (h *Handlers) DiscardPayrollRun(ctx context.Context, request DiscardPayrollRunRequestObject) (DiscardPayrollRunResponseObject, error) {
	return DiscardPayrollRun204Response{}, h.Payroll.DiscardRun(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) RegeneratePayrollRun(ctx context.Context, request RegeneratePayrollRunRequestObject) (RegeneratePayrollRunResponseObject, error) {
	result, err := h.Payroll.RegenerateRun(ctx, getActor(ctx), request.ID)
	return RegeneratePayrollRun200JSONResponse(result), err
}

func (h *Handlers) FinalisePayrollRun(ctx context.Context, request FinalisePayrollRunRequestObject) (FinalisePayrollRunResponseObject, error) {
	result, err := h.Payroll.FinaliseRun(ctx, getActor(ctx), request.ID, request.Params.ReviewedNet)
	return FinalisePayrollRun200JSONResponse(result), err
}

func (h *Handlers) GetPayrollReview(ctx context.Context, request GetPayrollReviewRequestObject) (GetPayrollReviewResponseObject, error) {
	result, err := h.Payroll.GetReview(ctx, getActor(ctx), request.ID)
	return GetPayrollReview200JSONResponse(result), err
}

func (h *Handlers) ApplyPayrollFix(ctx context.Context, request ApplyPayrollFixRequestObject) (ApplyPayrollFixResponseObject, error) {
	result, err := h.Payroll.ApplyFix(ctx, getActor(ctx), request.ID, *request.Body)
	return ApplyPayrollFix200JSONResponse(result), err
}

func (h *Handlers) EnrolInPf(ctx context.Context, request EnrolInPfRequestObject) (EnrolInPfResponseObject, error) {
	result, err := h.Payroll.EnrolInPF(ctx, getActor(ctx), request.ID)
	return EnrolInPf200JSONResponse(result), err
}

func (h *Handlers) MarkPayslipsPaid(ctx context.Context, request MarkPayslipsPaidRequestObject) (MarkPayslipsPaidResponseObject, error) {
	result, err := h.Payroll.MarkPaid(ctx, getActor(ctx), request.ID, *request.Body)
	return MarkPayslipsPaid200JSONResponse(result), err
}

func (h *Handlers) GetPayrollDue(ctx context.Context, _ GetPayrollDueRequestObject) (GetPayrollDueResponseObject, error) {
	result, err := h.Payroll.GetDue(ctx, getActor(ctx).CompanyID)
	return GetPayrollDue200JSONResponse(result), err
}
