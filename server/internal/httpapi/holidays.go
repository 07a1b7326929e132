package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

// ListHolidays implements StrictServerInterface.
func (h *Handlers) ListHolidays(ctx context.Context, request ListHolidaysRequestObject) (ListHolidaysResponseObject, error) {
	list, err := h.Schedule.ListHolidays(ctx, getActor(ctx), request.Params.Year, database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListHolidays200JSONResponse(list), err
}

// CreateHoliday implements StrictServerInterface.
func (h *Handlers) CreateHoliday(ctx context.Context, request CreateHolidayRequestObject) (CreateHolidayResponseObject, error) {
	holiday, err := h.Schedule.CreateHoliday(ctx, getActor(ctx), *request.Body)
	return CreateHoliday201JSONResponse(holiday), err
}

// UpdateHoliday implements StrictServerInterface.
func (h *Handlers) UpdateHoliday(ctx context.Context, request UpdateHolidayRequestObject) (UpdateHolidayResponseObject, error) {
	holiday, err := h.Schedule.UpdateHoliday(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateHoliday200JSONResponse(holiday), err
}

// DeleteHoliday implements StrictServerInterface.
func (h *Handlers) DeleteHoliday(ctx context.Context, request DeleteHolidayRequestObject) (DeleteHolidayResponseObject, error) {
	return DeleteHoliday204Response{}, h.Schedule.DeleteHoliday(ctx, getActor(ctx), request.ID)
}

// ListHolidaySuggestions implements StrictServerInterface.
func (h *Handlers) ListHolidaySuggestions(ctx context.Context, request ListHolidaySuggestionsRequestObject) (ListHolidaySuggestionsResponseObject, error) {
	list, err := h.Schedule.ListHolidaySuggestions(ctx, getActor(ctx), request.Params)
	return ListHolidaySuggestions200JSONResponse(list), err
}
