package schedule

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
)

// PayrollHistory tells which months are closed to schedule changes.
type PayrollHistory interface {
	// GetLastFinalisedMonth returns nil when the company has no finalised run.
	GetLastFinalisedMonth(ctx context.Context, companyID uuid.UUID) (*civil.Month, error)
}

// Service reads and writes shifts, assignments and holidays.
type Service struct {
	// PayrollHistory is set at start-up, because payroll is a higher layer.
	PayrollHistory PayrollHistory

	db        *database.DB
	clock     civil.Clock
	audit     *audit.Service
	hub       *live.Hub
	companies *company.Service
}

// NewService returns the schedule service.
func NewService(db *database.DB, clock civil.Clock, auditLog *audit.Service, hub *live.Hub, companies *company.Service) *Service {
	return &Service{db: db, clock: clock, audit: auditLog, hub: hub, companies: companies}
}

// resolveEffectiveDate returns the date from which a change applies, or MONTH_FINALISED.
// A nil requested date gives today, or the first day after the finalised months if that is later.
func (s *Service) resolveEffectiveDate(ctx context.Context, companyID uuid.UUID, requested *civil.Date) (civil.Date, error) {
	date := s.clock.Today()
	if requested != nil {
		date = *requested
	}
	month, err := s.PayrollHistory.GetLastFinalisedMonth(ctx, companyID)
	if err != nil || month == nil || date > month.LastDay() {
		return date, err
	}
	firstOpenDate := month.LastDay() + 1
	if requested == nil {
		return firstOpenDate, nil
	}
	return 0, apperror.New(api.ErrorCodeMonthFinalised, "effective date %s is not after the finalised month %s", date, month).
		WithParam("date", firstOpenDate.FormatIndian())
}

func (s *Service) recordChange(ctx context.Context, actor access.Actor, change audit.Change) error {
	// Day statuses and counted leave days are derived from the schedule.
	s.hub.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToEveryone(), api.LiveTopicSchedule, api.LiveTopicAttendance, api.LiveTopicLeave))
	return s.audit.Record(ctx, actor, change)
}
