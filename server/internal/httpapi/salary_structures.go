package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
)

// ListSalaryStructures implements StrictServerInterface.
func (h *Handlers) ListSalaryStructures(ctx context.Context, request ListSalaryStructuresRequestObject) (ListSalaryStructuresResponseObject, error) {
	list, err := h.Members.ListSalaryStructures(ctx, getActor(ctx), request.ID, database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListSalaryStructures200JSONResponse(list), err
}

// CreateSalaryStructure implements StrictServerInterface.
func (h *Handlers) CreateSalaryStructure(ctx context.Context, request CreateSalaryStructureRequestObject) (CreateSalaryStructureResponseObject, error) {
	structure, err := h.Members.SetSalary(ctx, getActor(ctx), request.ID, *request.Body)
	return CreateSalaryStructure201JSONResponse(structure), err
}

// DeleteSalaryStructure implements StrictServerInterface.
func (h *Handlers) DeleteSalaryStructure(ctx context.Context, request DeleteSalaryStructureRequestObject) (DeleteSalaryStructureResponseObject, error) {
	return DeleteSalaryStructure204Response{}, h.Members.DeleteSalaryStructure(ctx, getActor(ctx), request.ID)
}

// GetSalarySplit implements StrictServerInterface.
func (h *Handlers) GetSalarySplit(_ context.Context, request GetSalarySplitRequestObject) (GetSalarySplitResponseObject, error) {
	return GetSalarySplit200JSONResponse(member.SplitSalary(request.Params.MonthlyGross)), nil
}
