package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/payroll"
)

func wirePayroll(h *httpapi.Handlers, d Dependencies) {
	h.Payroll = payroll.NewService(payroll.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Members: h.Members, Leave: h.Leave, Attendance: h.Attendance,
	})
	h.Schedule.PayrollHistory = h.Payroll
}
