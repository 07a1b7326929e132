package payroll

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

const recordRecoveriesStatement = `
	UPDATE advances SET recovered = recovered + (line -> 'amount')::bigint
	FROM payslips, jsonb_array_elements(pay -> 'otherDeductions') AS line
	WHERE payslips.run_id = ? AND advances.company_id = payslips.company_id AND advances.id = (line ->> 'advanceId')::uuid`

// FinaliseRun locks a draft and publishes its slips, all or nothing. It returns DRAFT_OUTDATED when the current
// data would pay differently or the total is not reviewedNet, NEGATIVE_NET, and RUN_FINALISED.
func (s *Service) FinaliseRun(ctx context.Context, actor access.Actor, runID uuid.UUID, reviewedNet *int64) (api.PayrollRun, error) {
	err := s.writeDraft(ctx, actor, runID, func(ctx context.Context, run *Run) error {
		stored, err := s.loadSlipsByMember(ctx, run, nil)
		if err != nil {
			return err
		}
		calculated, err := s.calculateRun(ctx, run, nil)
		if err != nil {
			return err
		}
		slips := calculated.buildSlips()
		if isOutdated(stored, slips) || (reviewedNet != nil && *reviewedNet != run.Totals.Net) {
			return apperror.New(api.ErrorCodeDraftOutdated, "the draft for %s differs from the current data", run.Month)
		}
		if run.Totals.NegativeNetCount > 0 {
			return apperror.New(api.ErrorCodeNegativeNet, "%d slips have a negative net", run.Totals.NegativeNetCount)
		}
		// The amounts are the reviewed ones, but names, accounts and day counts are today's.
		changedSlips := slices.DeleteFunc(slips, func(slip Payslip) bool {
			previous := stored[slip.MemberID]
			return reflect.DeepEqual(previous.Employee, slip.Employee) && reflect.DeepEqual(previous.Pay, slip.Pay)
		})
		if err := s.upsertSlips(ctx, run, changedSlips); err != nil {
			return err
		}
		run.Employer = calculated.getEmployer()
		return s.publishRun(ctx, actor, run, stored)
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, runID)
}

func (s *Service) publishRun(ctx context.Context, actor access.Actor, run *Run, slips map[uuid.UUID]*Payslip) error {
	run.Status, run.FinalisedAt = api.PayrollRunStatusFinalised, new(s.deps.Clock())
	if err := s.deps.DB.InCompany(ctx, run.CompanyID).Select("status", "finalised_at", "employer").Updates(run).Error; err != nil {
		return err
	}
	if err := s.deps.DB.Session(ctx).Exec(recordRecoveriesStatement, run.ID).Error; err != nil {
		return err
	}
	slipIDs := make(map[uuid.UUID]uuid.UUID, len(slips))
	for memberID, slip := range slips {
		slipIDs[memberID] = slip.ID
	}
	if err := s.notifyMembers(ctx, run, api.NotificationKindSlipPublished, slipIDs); err != nil {
		return err
	}
	return s.auditRun(ctx, actor, api.AuditActionPayrollRunFinalised, run)
}

func (s *Service) notifyMembers(ctx context.Context, run *Run, kind api.NotificationKind, slipIDByMemberID map[uuid.UUID]uuid.UUID) error {
	s.deps.Live.Publish(ctx, live.NewEvent(run.CompanyID, live.ToEveryone(), api.LiveTopicPayslips))
	return s.deps.Notifications.RecordWithTargets(ctx, run.CompanyID, slipIDByMemberID, kind, notification.Params{Month: run.Month})
}
