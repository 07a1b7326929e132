package httpapi

import (
	"context"
)

// GetCompany implements StrictServerInterface.
func (h *Handlers) GetCompany(ctx context.Context, _ GetCompanyRequestObject) (GetCompanyResponseObject, error) {
	company, err := h.Companies.Get(ctx, getActor(ctx))
	return GetCompany200JSONResponse(company), err
}

// UpdateCompany implements StrictServerInterface.
func (h *Handlers) UpdateCompany(ctx context.Context, request UpdateCompanyRequestObject) (UpdateCompanyResponseObject, error) {
	company, err := h.Companies.Update(ctx, getActor(ctx), *request.Body)
	return UpdateCompany200JSONResponse(company), err
}

// DismissSetupStep implements StrictServerInterface.
func (h *Handlers) DismissSetupStep(ctx context.Context, request DismissSetupStepRequestObject) (DismissSetupStepResponseObject, error) {
	company, err := h.Companies.DismissSetupStep(ctx, getActor(ctx), request.Body.Step)
	return DismissSetupStep200JSONResponse(company), err
}
