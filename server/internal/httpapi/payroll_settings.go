package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

func (h *Handlers) ListPayrollSettings(ctx context.Context, request ListPayrollSettingsRequestObject) (ListPayrollSettingsResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListSettings(ctx, getActor(ctx), page)
	return ListPayrollSettings200JSONResponse(result), err
}

func (h *Handlers) SavePayrollSettings(ctx context.Context, request SavePayrollSettingsRequestObject) (SavePayrollSettingsResponseObject, error) {
	result, err := h.Payroll.SaveSettings(ctx, getActor(ctx), *request.Body)
	return SavePayrollSettings201JSONResponse(result), err
}

func (h *Handlers) GetPayrollRules(ctx context.Context, request GetPayrollRulesRequestObject) (GetPayrollRulesResponseObject, error) {
	result, err := h.Payroll.GetRules(ctx, getActor(ctx), request.Params.Month)
	return GetPayrollRules200JSONResponse(result), err
}

func (h *Handlers) CompareRuleSets(ctx context.Context, request CompareRuleSetsRequestObject) (CompareRuleSetsResponseObject, error) {
	result, err := h.Payroll.CompareRuleSets(ctx, getActor(ctx), request.Params.PfRegistered, request.Params.EsiRegistered)
	return CompareRuleSets200JSONResponse(result), err
}

func (h *Handlers) PreviewSalary(ctx context.Context, request PreviewSalaryRequestObject) (PreviewSalaryResponseObject, error) {
	result, err := h.Payroll.PreviewSalary(ctx, getActor(ctx), *request.Body)
	return PreviewSalary200JSONResponse(result), err
}

func (h *Handlers) ListOpeningFigures(ctx context.Context, request ListOpeningFiguresRequestObject) (ListOpeningFiguresResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListOpeningFigures(ctx, getActor(ctx), optional.Get(request.Params.Search), page)
	return ListOpeningFigures200JSONResponse(result), err
}

func (h *Handlers) SaveOpeningFigures(ctx context.Context, request SaveOpeningFiguresRequestObject) (SaveOpeningFiguresResponseObject, error) {
	return SaveOpeningFigures204Response{}, h.Payroll.SetOpeningFigures(ctx, getActor(ctx), request.ID, request.Body)
}

func (h *Handlers) DeleteOpeningFigures(ctx context.Context, request DeleteOpeningFiguresRequestObject) (DeleteOpeningFiguresResponseObject, error) {
	return DeleteOpeningFigures204Response{}, h.Payroll.SetOpeningFigures(ctx, getActor(ctx), request.ID, nil)
}
