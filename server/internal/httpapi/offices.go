package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

// ListOffices implements StrictServerInterface.
func (h *Handlers) ListOffices(ctx context.Context, request ListOfficesRequestObject) (ListOfficesResponseObject, error) {
	list, err := h.Companies.ListOffices(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListOffices200JSONResponse(list), err
}

// CreateOffice implements StrictServerInterface.
func (h *Handlers) CreateOffice(ctx context.Context, request CreateOfficeRequestObject) (CreateOfficeResponseObject, error) {
	office, err := h.Companies.CreateOffice(ctx, getActor(ctx), *request.Body)
	return CreateOffice201JSONResponse(office), err
}

// UpdateOffice implements StrictServerInterface.
func (h *Handlers) UpdateOffice(ctx context.Context, request UpdateOfficeRequestObject) (UpdateOfficeResponseObject, error) {
	office, err := h.Companies.UpdateOffice(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateOffice200JSONResponse(office), err
}

// DeleteOffice implements StrictServerInterface.
func (h *Handlers) DeleteOffice(ctx context.Context, request DeleteOfficeRequestObject) (DeleteOfficeResponseObject, error) {
	return DeleteOffice204Response{}, h.Companies.DeleteOffice(ctx, getActor(ctx), request.ID)
}
