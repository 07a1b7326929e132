package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/leave"
)

func wireLeave(h *httpapi.Handlers, d Dependencies) {
	h.Leave = leave.NewService(leave.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Companies: h.Companies, Schedule: h.Schedule,
		Members: h.Members, Notifications: h.Notifications, Hub: h.Live,
	})
}
