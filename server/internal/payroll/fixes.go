package payroll

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

var reviewKindByAction = map[api.PayrollFixAction]api.ReviewKind{
	api.PayrollFixActionPayNoDays:         api.ReviewKindNoWork,
	api.PayrollFixActionMarkAbsent:        api.ReviewKindShortDay,
	api.PayrollFixActionSwapDay:           api.ReviewKindOffDayWork,
	api.PayrollFixActionPayExtraDay:       api.ReviewKindOffDayWork,
	api.PayrollFixActionUpdateTds:         api.ReviewKindTdsEstimate,
	api.PayrollFixActionAcceptDifference:  api.ReviewKindPreviousMonthDifference,
	api.PayrollFixActionDismissDifference: api.ReviewKindPreviousMonthDifference,
}

var actionsWithReason = []api.PayrollFixAction{
	api.PayrollFixActionPayNoDays, api.PayrollFixActionMarkAbsent, api.PayrollFixActionSwapDay,
}

// ApplyFix does what a review item proposes and recalculates the member's row. It returns FIX_NOT_APPLICABLE
// when the review no longer has the item, so a repeated request changes nothing.
func (s *Service) ApplyFix(ctx context.Context, actor access.Actor, runID uuid.UUID, fix api.PayrollFix) (api.PayrollRun, error) {
	reason := textinput.CleanLine(optional.Get(fix.Reason))
	if reason == "" && slices.Contains(actionsWithReason, fix.Action) {
		return api.PayrollRun{}, apperror.InvalidField("reason", api.FieldErrorCodeRequired)
	}
	err := s.writeDraft(ctx, actor, runID, func(ctx context.Context, run *Run) error {
		if err := s.checkEditableMember(ctx, actor, fix.MemberID); err != nil {
			return err
		}
		calculated, found, err := s.inspectRun(ctx, run, []uuid.UUID{fix.MemberID})
		if err != nil {
			return err
		}
		items := found[reviewKindByAction[fix.Action]]
		index := slices.IndexFunc(items, func(item api.ReviewItem) bool { return isFixFor(fix, item) })
		if index < 0 {
			return apperror.New(api.ErrorCodeFixNotApplicable, "the review does not propose %s for this member and date", fix.Action)
		}
		_, err = s.editRow(ctx, actor, run, fix.MemberID, func(edits *Edits) error {
			return s.performFix(ctx, actor, proposal{action: fix.Action, reason: reason, item: items[index], row: &calculated.rows[0]}, edits)
		})
		return err
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, runID)
}

func isFixFor(fix api.PayrollFix, item api.ReviewItem) bool {
	return optional.Get(item.Date) == optional.Get(fix.Date) && (fix.Action != api.PayrollFixActionSwapDay || item.SwapDate != nil)
}

// proposal is a requested action with the review item that proposes it.
type proposal struct {
	action api.PayrollFixAction
	reason string
	item   api.ReviewItem
	row    *row
}

func (s *Service) performFix(ctx context.Context, actor access.Actor, fix proposal, edits *Edits) error {
	item := fix.item
	switch fix.action {
	case api.PayrollFixActionPayNoDays:
		// The usual TDS on no pay would make the net negative.
		edits.PayableDays, edits.OverrideReason = new(HalfDays(0)), fix.reason
		if fix.row.pay.TDS > 0 {
			edits.TDS = new(int64(0))
		}
	case api.PayrollFixActionPayExtraDay:
		edits.Additions = append(edits.Additions, Addition{Kind: api.AdditionKindExtraDay, Amount: *item.Amount, Date: item.Date})
	case api.PayrollFixActionAcceptDifference:
		edits.AcceptedDifference += *item.Amount
	case api.PayrollFixActionDismissDifference:
		edits.DismissedDifference += *item.Amount
	case api.PayrollFixActionMarkAbsent:
		return s.deps.Attendance.CorrectDays(ctx, actor, api.CorrectionBatch{Reason: &fix.reason, Items: []api.CorrectionInput{
			{MemberID: item.MemberID, Date: *item.Date, Status: api.AttendanceStatusAbsent},
		}})
	case api.PayrollFixActionSwapDay:
		return s.deps.Attendance.CorrectDays(ctx, actor, api.CorrectionBatch{Reason: &fix.reason, Items: []api.CorrectionInput{
			{MemberID: item.MemberID, Date: *item.Date, Status: api.AttendanceStatusPresent},
			{MemberID: item.MemberID, Date: *item.SwapDate, Status: api.AttendanceStatusWeekOff},
		}})
	case api.PayrollFixActionUpdateTds:
		return s.reviseSalaries(ctx, actor, []*row{fix.row}, func(salary *member.SalaryStructure) { salary.MonthlyTDS = *item.Amount })
	}
	return nil
}

// EnrolInPF switches PF on for the review's notInPf group, and recalculates the draft. HR's call leaves out
// themselves and the owner.
func (s *Service) EnrolInPF(ctx context.Context, actor access.Actor, runID uuid.UUID) (api.PayrollRun, error) {
	err := s.writeDraft(ctx, actor, runID, func(ctx context.Context, run *Run) error {
		calculated, found, err := s.inspectRun(ctx, run, nil)
		if err != nil {
			return err
		}
		isListed := map[uuid.UUID]bool{}
		for _, item := range found[api.ReviewKindNotInPf] {
			isListed[item.MemberID] = true
		}
		var enrolled []*row
		for index := range calculated.rows {
			row := &calculated.rows[index]
			canChangePay := actor.IsOwner() || (row.Member.ID != actor.MemberID && row.Member.AppRole != api.AppRoleOwner)
			if isListed[row.Member.ID] && canChangePay {
				enrolled = append(enrolled, row)
			}
		}
		if err := s.reviseSalaries(ctx, actor, enrolled, func(salary *member.SalaryStructure) { salary.PFOptIn = true }); err != nil {
			return err
		}
		return s.refreshDraft(ctx, run, nil)
	})
	if err != nil {
		return api.PayrollRun{}, err
	}
	return s.GetRun(ctx, actor, runID)
}

// reviseSalaries repeats each row's closing salary as change leaves it, without touching earlier months.
func (s *Service) reviseSalaries(ctx context.Context, actor access.Actor, rows []*row, change func(*member.SalaryStructure)) error {
	inputs := make(map[uuid.UUID]api.SalaryStructureInput, len(rows))
	for _, row := range rows {
		salary := row.getClosingSalary()
		change(&salary)
		inputs[row.Member.ID] = api.SalaryStructureInput{
			EffectiveFrom: new(max(salary.EffectiveFrom, row.Days[0].Date)), MonthlyTds: &salary.MonthlyTDS, PfOptIn: &salary.PFOptIn,
			Basic: &salary.Basic, Hra: &salary.HRA, Special: &salary.Special, OtherAllowances: &salary.OtherAllowances,
		}
	}
	return s.deps.Members.ReviseSalaries(ctx, actor, inputs)
}
