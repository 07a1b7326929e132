package application

import (
	"kaamkaaj/internal/dashboard"
	"kaamkaaj/internal/httpapi"
)

func wireHome(h *httpapi.Handlers, d Dependencies) {
	h.Dashboard = &dashboard.Service{
		DB: d.DB, Clock: d.Clock, Announcements: h.Announcements, Attendance: h.Attendance, Birthdays: h.Birthdays,
		Companies: h.Companies, Leave: h.Leave, Notifications: h.Notifications, Payroll: h.Payroll,
		CountPendingDeletions: h.Privacy.CountPendingRequests,
	}
}
