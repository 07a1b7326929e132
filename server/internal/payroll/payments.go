package payroll

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// MarkPaid marks slips of a finalised run as paid today, or as not paid. A slip already in that state is left
// alone. It returns RUN_NOT_FINALISED for a draft.
func (s *Service) MarkPaid(ctx context.Context, actor access.Actor, runID uuid.UUID, mark api.PaymentMark) (api.PayrollRun, error) {
	err := s.write(ctx, actor.CompanyID, func(ctx context.Context) error {
		run, err := s.loadRun(ctx, actor.CompanyID, runID)
		if err != nil {
			return err
		}
		if !run.IsFinalised() {
			return apperror.New(api.ErrorCodeRunNotFinalised, "the run for %s is a draft", run.Month)
		}
		slipIDs, err := s.findSlipsToMark(ctx, &run, mark)
		if err != nil || len(slipIDs) == 0 {
			return err
		}
		return s.savePaidMarks(ctx, actor, &run, slipIDs, mark.Paid)
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, runID)
}

// findSlipsToMark returns the id of each slip that mark changes, by member id.
func (s *Service) findSlipsToMark(ctx context.Context, run *Run, mark api.PaymentMark) (map[uuid.UUID]uuid.UUID, error) {
	query := s.querySlips(ctx, run).Select("id", "member_id", "paid_on")
	if mark.PayslipIds != nil {
		query = query.Where("id = ANY(?)", database.IDArray(mark.PayslipIds))
	}
	var slips []Payslip
	if err := query.Find(&slips).Error; err != nil {
		return nil, err
	}
	if len(slips) < len(mark.PayslipIds) {
		return nil, apperror.NotFound("payslip")
	}
	slipIDs := map[uuid.UUID]uuid.UUID{}
	for index := range slips {
		if isPaid := slips[index].PaidOn != nil; isPaid != mark.Paid {
			slipIDs[slips[index].MemberID] = slips[index].ID
		}
	}
	return slipIDs, nil
}

func (s *Service) savePaidMarks(ctx context.Context, actor access.Actor, run *Run, slipIDs map[uuid.UUID]uuid.UUID, isPaid bool) error {
	var paidOn *civil.Date
	var recipients map[uuid.UUID]uuid.UUID
	if isPaid {
		paidOn, recipients = new(s.deps.Clock.Today()), slipIDs
	}
	ids := database.IDArray(slices.Collect(maps.Values(slipIDs)))
	if err := s.querySlips(ctx, run).Where("id = ANY(?)", ids).Update("paid_on", paidOn).Error; err != nil {
		return err
	}
	if err := s.notifyMembers(ctx, run, api.NotificationKindSlipPaid, recipients); err != nil {
		return err
	}
	return s.deps.Audit.Record(ctx, actor, audit.Change{
		Action: api.AuditActionPayslipsMarkedPaid, Target: run.ID,
		After: audit.Values{"month": run.Month, "paid": isPaid, "slipCount": len(ids)},
	})
}
