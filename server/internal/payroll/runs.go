package payroll

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// maxMonthsAhead keeps a mistyped year from locking a distant month.
const maxMonthsAhead = 12

// runSummary is a run with the figures that change after it is finalised.
type runSummary struct {
	Run
	PreviousNet *int64
	PaidCount   int
}

func (s *Service) queryRunSummaries(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.deps.DB.InCompany(ctx, companyID).Select(`payroll_runs.*,
		(SELECT (totals -> 'net')::bigint FROM payroll_runs AS previous
			WHERE company_id = payroll_runs.company_id AND month = payroll_runs.month - interval '1 month') AS previous_net,
		(SELECT count(*) FROM payslips WHERE run_id = payroll_runs.id AND paid_on IS NOT NULL) AS paid_count`)
}

// ListRuns returns the company's runs, latest month first.
func (s *Service) ListRuns(ctx context.Context, actor access.Actor, page database.Page) (api.PayrollRunList, error) {
	summaries, nextCursor, err := database.FindPage[runSummary](s.queryRunSummaries(ctx, actor.CompanyID).Order("month DESC"), page)
	return api.PayrollRunList{Items: presentAll(summaries, presentRun), NextCursor: nextCursor}, err
}

// GetRun returns one run, or NOT_FOUND.
func (s *Service) GetRun(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.PayrollRun, error) {
	summary, err := database.Take[runSummary](s.queryRunSummaries(ctx, actor.CompanyID).Where("id = ?", runID), "payroll run")
	return presentRun(&summary), err
}

// CreateRun generates the draft for month. It returns RUN_EXISTS when the month has a run.
func (s *Service) CreateRun(ctx context.Context, actor access.Actor, month civil.Month) (api.PayrollRun, error) {
	if month > s.deps.Clock.Today().Month()+maxMonthsAhead {
		return api.PayrollRun{}, apperror.InvalidField("month", api.FieldErrorCodeOutOfRange)
	}
	run := Run{ID: database.NewID(), CompanyID: actor.CompanyID, Month: month, Status: api.PayrollRunStatusDraft}
	err := s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		err := s.deps.DB.Session(ctx).Create(&run).Error
		if database.IsViolation(err, "payroll_runs_one_per_month") {
			return apperror.New(api.ErrorCodeRunExists, "%s already has a run", month)
		}
		if err != nil {
			return err
		}
		if err := s.refreshDraft(ctx, &run, nil); err != nil {
			return err
		}
		return s.auditRun(ctx, actor, api.AuditActionPayrollRunCreated, &run)
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, run.ID)
}

// RegenerateRun recalculates a draft from the current data, keeping what HR entered.
func (s *Service) RegenerateRun(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.PayrollRun, error) {
	err := s.writeDraft(ctx, actor, runID, func(ctx context.Context, run *Run) error {
		return s.refreshDraft(ctx, run, nil)
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, runID)
}

// DiscardRun deletes a draft with its slips and edits. HR gets FORBIDDEN once someone has edited their own row.
func (s *Service) DiscardRun(ctx context.Context, actor access.Actor, runID uuid.UUID) error {
	return s.writeDraft(ctx, actor, runID, func(ctx context.Context, run *Run) error {
		ownEdits, err := s.loadEdits(ctx, run, []uuid.UUID{actor.MemberID})
		if err != nil {
			return err
		}
		if len(ownEdits) > 0 && !actor.IsOwner() {
			return apperror.Forbidden("discarding the draft would delete the edits of the calling member's row")
		}
		if err := s.deps.DB.InCompany(ctx, actor.CompanyID).Delete(run).Error; err != nil {
			return err
		}
		return s.auditRun(ctx, actor, api.AuditActionPayrollRunDiscarded, run)
	})
}

// GetLastFinalisedMonth implements schedule.PayrollHistory.
func (s *Service) GetLastFinalisedMonth(ctx context.Context, companyID uuid.UUID) (*civil.Month, error) {
	var latest struct{ Month *civil.Month }
	err := s.deps.DB.InCompany(ctx, companyID).Model(&Run{}).
		Where("status = ?", api.PayrollRunStatusFinalised).Select("max(month) AS month").Scan(&latest).Error
	return latest.Month, err
}

// findRun returns the run of month, or nil.
func (s *Service) findRun(ctx context.Context, companyID uuid.UUID, month civil.Month) (*Run, error) {
	var runs []Run
	if err := s.deps.DB.InCompany(ctx, companyID).Where("month = ?", month).Find(&runs).Error; err != nil || len(runs) == 0 {
		return nil, err
	}
	return &runs[0], nil
}

func (s *Service) auditRun(ctx context.Context, actor access.Actor, action api.AuditAction, run *Run) error {
	return s.deps.Audit.Record(ctx, actor, audit.Change{
		Action: action, Target: run.ID,
		After: audit.Values{"month": run.Month, "slipCount": run.Totals.SlipCount, "net": run.Totals.Net},
	})
}
