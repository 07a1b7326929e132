package application

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"kaamkaaj/internal/announcement"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/dashboard"
	"kaamkaaj/internal/feedback"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/onboarding"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/payrollfile"
	"kaamkaaj/internal/privacy"
	"kaamkaaj/internal/schedule"
)

// wireServices constructs the services from the lowest layer up.
func wireServices(d Dependencies) *httpapi.Handlers {
	h := &httpapi.Handlers{DB: d.DB, UsesTLS: strings.HasPrefix(d.PublicURL, "https:")}
	h.Audit = audit.NewService(d.DB, d.Clock)
	h.Live = live.NewHub(d.Redis, d.Logger)
	h.Notifications = notification.NewService(d.DB, d.Clock, h.Live)
	wireDomains(h, d)
	wireWorkflows(h, d)
	return h
}

func wireDomains(h *httpapi.Handlers, d Dependencies) {
	h.Companies = company.NewService(d.DB, d.Clock, d.Keyring, h.Audit, h.Live)
	h.Schedule = schedule.NewService(d.DB, d.Clock, h.Audit, h.Live, h.Companies)
	h.Members = member.NewService(member.Dependencies{
		DB: d.DB, Clock: d.Clock, Logger: d.Logger, Keyring: d.Keyring, Messenger: d.Messenger, Limiter: d.Limiter,
		Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Schedule: h.Schedule, PublicURL: d.PublicURL,
	})
	h.Billing = &billing.Service{Config: d.Billing, DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Companies: h.Companies}
	h.Leave = leave.NewService(leave.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Companies: h.Companies, Schedule: h.Schedule,
		Members: h.Members, Notifications: h.Notifications, Hub: h.Live,
	})
	h.Attendance = attendance.NewService(attendance.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Schedule: h.Schedule, Members: h.Members, Leave: h.Leave,
	})
	h.Payroll = payroll.NewService(payroll.Dependencies{
		DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Notifications: h.Notifications,
		Companies: h.Companies, Members: h.Members, Leave: h.Leave, Attendance: h.Attendance,
	})
	h.Auth = auth.NewService(d.Auth, d.DB, d.Clock, h.Members, h.Live, d.Messenger, d.Limiter)
	h.Announcements = announcement.NewService(d.DB, h.Audit, h.Notifications, h.Live)
	h.Birthdays = birthday.NewService(d.DB, d.Clock, h.Notifications, h.Live)
	h.Feedback = feedback.NewService(d.DB, d.Clock, h.Live)

	// These lower packages declare an interface that a higher one implements.
	h.Leave.SetCorrections(h.Attendance)
	h.Schedule.PayrollHistory = h.Payroll
	h.Members.SessionRevoker = h.Auth
}

func wireWorkflows(h *httpapi.Handlers, d Dependencies) {
	h.Onboarding = onboarding.NewService(onboarding.Dependencies{
		DB: d.DB, Audit: h.Audit, Companies: h.Companies, Schedule: h.Schedule, Members: h.Members, Leave: h.Leave,
	})
	h.PayrollFiles = payrollfile.NewService(h.Payroll, h.Members, d.Keyring, h.Audit)
	h.Privacy = privacy.NewService(privacy.Dependencies{
		DB: d.DB, Clock: d.Clock, Logger: d.Logger, Keyring: d.Keyring, Messenger: d.Messenger, Audit: h.Audit, Live: h.Live,
		Notifications: h.Notifications, Companies: h.Companies, Members: h.Members, Attendance: h.Attendance,
		CancelDeliveries: func(ctx context.Context, notificationIDs []uuid.UUID) error {
			return jobs.CancelDeliveries(ctx, d.Redis, notificationIDs)
		},
	})
	h.Dashboard = &dashboard.Service{
		DB: d.DB, Clock: d.Clock, Announcements: h.Announcements, Attendance: h.Attendance, Birthdays: h.Birthdays,
		Companies: h.Companies, Leave: h.Leave, Notifications: h.Notifications, Payroll: h.Payroll,
		CountPendingDeletions: h.Privacy.CountPendingRequests,
	}
}
