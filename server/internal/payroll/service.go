package payroll

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/notification"
)

// Dependencies holds what Service reads from and writes to.
type Dependencies struct {
	DB            *database.DB
	Clock         civil.Clock
	Audit         *audit.Service
	Live          *live.Hub
	Notifications *notification.Service
	Companies     *company.Service
	Members       *member.Service
	Leave         *leave.Service
	Attendance    *attendance.Service
}

// Service manages runs, slips, settings and advances. The contract's roles decide who may call each method;
// a method checks only what depends on the record.
type Service struct {
	deps Dependencies
}

// NewService returns the payroll service.
func NewService(deps Dependencies) *Service { return &Service{deps: deps} }

// write runs body in a transaction that excludes every other payroll write of the company, and tells its managers.
func (s *Service) write(ctx context.Context, companyID uuid.UUID, body func(ctx context.Context) error) error {
	return s.deps.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := s.deps.DB.Lock(ctx, "payroll:"+companyID.String()); err != nil {
			return err
		}
		s.deps.Live.Publish(ctx, live.NewEvent(companyID, live.ToManagers(), api.LiveTopicPayroll))
		return body(ctx)
	})
}

// writeDraft is write for one run. It returns RUN_FINALISED unless the run is a draft.
func (s *Service) writeDraft(ctx context.Context, actor access.Actor, runID uuid.UUID, body func(ctx context.Context, run *Run) error) error {
	return s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		run, err := s.loadRun(ctx, actor.CompanyID, runID)
		if err != nil {
			return err
		}
		if run.IsFinalised() {
			return apperror.New(api.ErrorCodeRunFinalised, "the run for %s is finalised", run.Month)
		}
		return body(ctx, &run)
	})
}

func (s *Service) loadRun(ctx context.Context, companyID, runID uuid.UUID) (Run, error) {
	return database.Take[Run](s.deps.DB.InCompany(ctx, companyID).Where("id = ?", runID), "payroll run")
}
