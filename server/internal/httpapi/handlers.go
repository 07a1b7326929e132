// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"kaamkaaj/internal/announcement"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/dashboard"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/feedback"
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

//go:generate go tool oapi-codegen -config server.config.yaml ../../api/openapi.yaml

// Handlers implements the generated interface. Each handler passes a validated request to a service.
type Handlers struct {
	DB *database.DB
	// UsesTLS marks the refresh cookie as Secure, and turns on HSTS.
	UsesTLS bool

	Announcements *announcement.Service
	Attendance    *attendance.Service
	Audit         *audit.Service
	Auth          *auth.Service
	Billing       *billing.Service
	Birthdays     *birthday.Service
	Companies     *company.Service
	Dashboard     *dashboard.Service
	Feedback      *feedback.Service
	Leave         *leave.Service
	Live          *live.Hub
	Members       *member.Service
	Notifications *notification.Service
	Onboarding    *onboarding.Service
	Payroll       *payroll.Service
	PayrollFiles  *payrollfile.Service
	Privacy       *privacy.Service
	Schedule      *schedule.Service
}

var _ StrictServerInterface = (*Handlers)(nil)
