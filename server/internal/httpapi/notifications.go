package httpapi

import "context"

func (h *Handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	page, err := h.Notifications.List(ctx, getActor(ctx), request.Params)
	return ListNotifications200JSONResponse(page), err
}

func (h *Handlers) SendNotification(ctx context.Context, request SendNotificationRequestObject) (SendNotificationResponseObject, error) {
	return SendNotification204Response{}, h.Notifications.SendMessage(ctx, getActor(ctx), *request.Body)
}

func (h *Handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, getActor(ctx), request.Body.Ids)
}

func (h *Handlers) GetNotificationSettings(ctx context.Context, _ GetNotificationSettingsRequestObject) (GetNotificationSettingsResponseObject, error) {
	settings, err := h.Notifications.GetSettings(ctx, getActor(ctx))
	return GetNotificationSettings200JSONResponse(settings), err
}

func (h *Handlers) UpdateNotificationSettings(ctx context.Context, request UpdateNotificationSettingsRequestObject) (UpdateNotificationSettingsResponseObject, error) {
	settings, err := h.Notifications.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return UpdateNotificationSettings200JSONResponse(settings), err
}

func (h *Handlers) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, h.Notifications.RegisterToken(ctx, getActor(ctx), request.Body.Token)
}
