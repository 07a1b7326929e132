package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListAdvances(ctx context.Context, request ListAdvancesRequestObject) (ListAdvancesResponseObject, error) {
	page := database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	result, err := h.Payroll.ListAdvances(ctx, getActor(ctx), request.Params.MemberID, page)
	return ListAdvances200JSONResponse(result), err
}

func (h *Handlers) CreateAdvance(ctx context.Context, request CreateAdvanceRequestObject) (CreateAdvanceResponseObject, error) {
	result, err := h.Payroll.CreateAdvance(ctx, getActor(ctx), *request.Body)
	return CreateAdvance201JSONResponse(result), err
}

func (h *Handlers) UpdateAdvance(ctx context.Context, request UpdateAdvanceRequestObject) (UpdateAdvanceResponseObject, error) {
	result, err := h.Payroll.UpdateAdvance(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateAdvance200JSONResponse(result), err
}

func (h *Handlers) DeleteAdvance(ctx context.Context, request DeleteAdvanceRequestObject) (DeleteAdvanceResponseObject, error) {
	return DeleteAdvance204Response{}, h.Payroll.DeleteAdvance(ctx, getActor(ctx), request.ID)
}
