package httpapi

import (
	"context"

	"kaamkaaj/internal/database"
)

func (h *Handlers) ListAnnouncements(ctx context.Context, request ListAnnouncementsRequestObject) (ListAnnouncementsResponseObject, error) {
	page, err := h.Announcements.List(ctx, getActor(ctx), database.Page{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return ListAnnouncements200JSONResponse(page), err
}

func (h *Handlers) CreateAnnouncement(ctx context.Context, request CreateAnnouncementRequestObject) (CreateAnnouncementResponseObject, error) {
	created, err := h.Announcements.Create(ctx, getActor(ctx), *request.Body)
	return CreateAnnouncement201JSONResponse(created), err
}

func (h *Handlers) GetAnnouncement(ctx context.Context, request GetAnnouncementRequestObject) (GetAnnouncementResponseObject, error) {
	found, err := h.Announcements.Get(ctx, getActor(ctx), request.ID)
	return GetAnnouncement200JSONResponse(found), err
}

func (h *Handlers) UpdateAnnouncement(ctx context.Context, request UpdateAnnouncementRequestObject) (UpdateAnnouncementResponseObject, error) {
	updated, err := h.Announcements.Update(ctx, getActor(ctx), request.ID, *request.Body)
	return UpdateAnnouncement200JSONResponse(updated), err
}

func (h *Handlers) DeleteAnnouncement(ctx context.Context, request DeleteAnnouncementRequestObject) (DeleteAnnouncementResponseObject, error) {
	return DeleteAnnouncement204Response{}, h.Announcements.Delete(ctx, getActor(ctx), request.ID)
}

func (h *Handlers) MarkAnnouncementRead(ctx context.Context, request MarkAnnouncementReadRequestObject) (MarkAnnouncementReadResponseObject, error) {
	return MarkAnnouncementRead204Response{}, h.Announcements.MarkRead(ctx, getActor(ctx), request.ID)
}
