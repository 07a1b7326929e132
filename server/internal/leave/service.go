package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/schedule"
)

// CorrectedDay is a day whose status HR corrected to anything but on leave. It gives the day's leave back.
type CorrectedDay struct {
	MemberID uuid.UUID
	Date     civil.Date
	// IsHalfDay is true for a correction to a half day, which leaves room for half a day of leave.
	IsHalfDay bool
	// IsAbsent is true for a correction to absent, which leave that is approved later replaces.
	IsAbsent bool
}

// Corrections supplies attendance corrections, which belong to a higher layer.
type Corrections interface {
	// LoadCorrectedDays returns the corrected days of memberIDs, from and to inclusive.
	LoadCorrectedDays(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) ([]CorrectedDay, error)
	// RemoveAbsences removes the corrections to absent on dates, in the transaction that ctx carries.
	RemoveAbsences(ctx context.Context, actor access.Actor, memberID uuid.UUID, dates []civil.Date) error
}

// Dependencies are the services of lower layers.
type Dependencies struct {
	DB            *database.DB
	Clock         civil.Clock
	Audit         *audit.Service
	Companies     *company.Service
	Schedule      *schedule.Service
	Members       *member.Service
	Notifications *notification.Service
	Hub           *live.Hub
}

// Service manages leave types, requests and balances.
type Service struct {
	db            *database.DB
	clock         civil.Clock
	audit         *audit.Service
	companies     *company.Service
	schedules     *schedule.Service
	members       *member.Service
	notifications *notification.Service
	hub           *live.Hub
	corrections   Corrections
}

// NewService returns the leave service. Start-up must call SetCorrections before the service is used.
func NewService(d Dependencies) *Service {
	return &Service{
		db: d.DB, clock: d.Clock, audit: d.Audit, companies: d.Companies, schedules: d.Schedule,
		members: d.Members, notifications: d.Notifications, hub: d.Hub,
	}
}

// SetCorrections connects the attendance service, which is constructed later because it depends on this one.
func (s *Service) SetCorrections(corrections Corrections) { s.corrections = corrections }

func (s *Service) loadYearStart(ctx context.Context, companyID uuid.UUID) (YearStart, error) {
	current, err := s.companies.Load(ctx, companyID)
	return YearStart(current.GetLeaveYearStart()), err
}
