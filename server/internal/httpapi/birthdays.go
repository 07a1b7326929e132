package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListBirthdays(ctx context.Context, request ListBirthdaysRequestObject) (ListBirthdaysResponseObject, error) {
	birthdays, err := h.Birthdays.ListUpcoming(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := database.SlicePage(birthdays, database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListBirthdays200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *Handlers) SendBirthdayWish(ctx context.Context, request SendBirthdayWishRequestObject) (SendBirthdayWishResponseObject, error) {
	return SendBirthdayWish204Response{}, h.Birthdays.SendWish(ctx, getActor(ctx), request.ID)
}
