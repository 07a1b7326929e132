package payroll

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

// UpdatePayslip edits one row of a draft and recalculates it. It returns RUN_FINALISED, and FORBIDDEN for HR's own row.
func (s *Service) UpdatePayslip(ctx context.Context, actor access.Actor, payslipID uuid.UUID, update api.PayslipUpdate) (api.Payslip, error) {
	_, slip, err := s.loadReadableSlip(ctx, actor, payslipID)
	if err != nil {
		return api.Payslip{}, err
	}
	err = s.writeDraft(ctx, actor, slip.RunID, func(ctx context.Context, run *Run) error {
		edited, err := s.editRow(ctx, actor, run, slip.MemberID, func(edits *Edits) error {
			if update.SkipAdvance != nil {
				if err := s.setInstalmentsSkipped(ctx, run, slip.MemberID, *update.SkipAdvance); err != nil {
					return err
				}
			}
			return edits.apply(update, run.Month)
		})
		slip.Employee, slip.Pay = cmp.Or(edited.Employee, slip.Employee), edited.Pay
		return err
	})
	return presentSlip(&slip, api.PayrollRunStatusDraft), err
}

// editRow lets change alter a member's edits, then stores, recalculates and audits the row.
// It returns the new slip, which is zero when the member no longer has one.
func (s *Service) editRow(ctx context.Context, actor access.Actor, run *Run, memberID uuid.UUID, change func(*Edits) error) (Payslip, error) {
	if err := actor.CheckNotOwnRecord(memberID); err != nil {
		return Payslip{}, err
	}
	memberIDs := []uuid.UUID{memberID}
	stored, err := s.loadEdits(ctx, run, memberIDs)
	if err != nil {
		return Payslip{}, err
	}
	slipsBefore, err := s.loadSlipsByMember(ctx, run, memberIDs)
	if err != nil {
		return Payslip{}, err
	}
	edits := stored[memberID]
	before := describeRow(run.Month, optional.Get(slipsBefore[memberID]).Pay, edits)
	if err := change(&edits); err != nil {
		return Payslip{}, err
	}
	if err := s.saveEdits(ctx, run, memberID, edits); err != nil {
		return Payslip{}, err
	}
	if err := s.refreshDraft(ctx, run, memberIDs); err != nil {
		return Payslip{}, err
	}
	slipsAfter, err := s.loadSlipsByMember(ctx, run, memberIDs)
	if err != nil {
		return Payslip{}, err
	}
	slip := optional.Get(slipsAfter[memberID])
	return slip, s.deps.Audit.Record(ctx, actor, audit.Change{
		Action: api.AuditActionPayslipEdited, Target: cmp.Or(slip.ID, run.ID), MemberID: &memberID,
		Before: before, After: describeRow(run.Month, slip.Pay, edits),
	})
}

func describeRow(month civil.Month, pay Pay, edits Edits) audit.Values {
	return audit.Values{
		"month": month, "payableDays": pay.Attendance.PayableDays.ToDays(), "overrideReason": pay.Attendance.OverrideReason,
		"arrears": pay.Arrears, "tds": pay.TDS, "deductions": pay.Deductions, "net": pay.Net,
		"dismissedDifference": edits.DismissedDifference,
	}
}

func (e *Edits) apply(update api.PayslipUpdate, month civil.Month) error {
	for _, override := range update.Reset {
		e.reset(override)
	}
	if update.Tds != nil {
		e.TDS = new(money.RoundHalfUp(*update.Tds))
	}
	if update.PayableDays != nil {
		if *update.PayableDays > float64(month.DayCount()) {
			return apperror.InvalidField("payableDays", api.FieldErrorCodeOutOfRange)
		}
		e.PayableDays = new(HalfDays(*update.PayableDays * float64(FullDay)))
		if e.OverrideReason = textinput.CleanLine(optional.Get(update.OverrideReason)); e.OverrideReason == "" {
			return apperror.InvalidField("overrideReason", api.FieldErrorCodeRequired)
		}
	}
	if update.Additions != nil && update.Arrears != nil {
		// A slip's arrears already includes its additions, so applying both would pay them twice.
		return apperror.InvalidField("arrears", api.FieldErrorCodeInvalid)
	}
	e.replaceAdditions(update.Additions)
	if update.Arrears != nil {
		e.Additions = slices.DeleteFunc(e.Additions, func(line Addition) bool { return line.Kind == api.AdditionKindArrear })
		e.Additions = append(e.Additions, Addition{Kind: api.AdditionKindArrear, Amount: money.RoundHalfUp(*update.Arrears)})
	}
	return e.replaceDeductions(update.OtherDeductions)
}

func (e *Edits) reset(override api.PayslipOverride) {
	switch override {
	case api.PayslipOverridePayableDays:
		e.PayableDays, e.OverrideReason = nil, ""
	case api.PayslipOverrideTds:
		e.TDS = nil
	case api.PayslipOverridePreviousMonth:
		e.AcceptedDifference, e.DismissedDifference = 0, 0
	}
}

// replaceAdditions keeps the additions when lines is nil.
func (e *Edits) replaceAdditions(lines []api.PayslipAddition) {
	if lines == nil {
		return
	}
	e.Additions = nil
	for _, line := range lines {
		if line.Kind != api.AdditionKindPreviousMonth {
			e.Additions = append(e.Additions, Addition{
				Kind: line.Kind, Label: textinput.CleanLine(line.Label), Amount: money.RoundHalfUp(line.Amount), Date: line.Date,
			})
		}
	}
}

// replaceDeductions keeps the deductions when lines is nil.
func (e *Edits) replaceDeductions(lines []api.OneOffDeduction) error {
	if lines == nil {
		return nil
	}
	e.Deductions = nil
	for index, line := range lines {
		if line.Kind != nil && *line.Kind != api.DeductionKindOneOff {
			continue
		}
		label := textinput.CleanLine(line.Label)
		if label == "" {
			return apperror.InvalidField(fmt.Sprintf("otherDeductions.%d.label", index), api.FieldErrorCodeRequired)
		}
		e.Deductions = append(e.Deductions, Deduction{Kind: api.DeductionKindOneOff, Label: label, Amount: money.RoundHalfUp(line.Amount)})
	}
	return nil
}
