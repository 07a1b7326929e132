package application

import (
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/httpapi"
)

func wireAttendance(h *httpapi.Handlers, d Dependencies) {
	h.Attendance = attendance.NewService(attendance.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Schedule: h.Schedule, Members: h.Members, Leave: h.Leave,
	})
	h.Leave.SetCorrections(h.Attendance)
}
