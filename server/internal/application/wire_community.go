package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

func wireCommunity(h *httpapi.Handlers, d Dependencies) {
}

func wireNotifications(h *httpapi.Handlers, d Dependencies) {
	h.Live = live.NewHub(d.Redis, d.Logger)
	h.Notifications = notification.NewService(d.DB, d.Clock, h.Live)
}
