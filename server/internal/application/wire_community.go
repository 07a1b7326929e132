package application

import (
	"kaamkaaj/internal/announcement"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/feedback"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

func wireCommunity(h *httpapi.Handlers, d Dependencies) {
	h.Announcements = announcement.NewService(d.DB, h.Audit, h.Notifications, h.Live)
	h.Birthdays = birthday.NewService(d.DB, d.Clock, h.Notifications, h.Live)
	h.Feedback = feedback.NewService(d.DB, d.Clock, h.Live)
}

func listCommunityJobs(h *httpapi.Handlers) []jobs.Periodic {
	return []jobs.Periodic{{Name: "feedback:rewrite-anonymous", Schedule: "0 * * * *", Run: h.Feedback.RewriteRecentRows}}
}

func wireNotifications(h *httpapi.Handlers, d Dependencies) {
	h.Live = live.NewHub(d.Redis, d.Logger)
	h.Notifications = notification.NewService(d.DB, d.Clock, h.Live)
}
