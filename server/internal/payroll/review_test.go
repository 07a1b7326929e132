package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func (f fixture) listReviewKinds(runID uuid.UUID) (kinds []api.ReviewKind) {
	for _, group := range f.getReview(runID).Groups {
		kinds = append(kinds, group.Kind)
	}
	return kinds
}

func TestCleanMonthHasNoReviewItems(t *testing.T) {
	f := newFixture(t)
	memberID := f.addEmployee().GetMemberID()
	f.owner.MustSavePayrollSettings("2026-04", JSON{"pfRegistered": true})
	f.owner.MustFinaliseMonth("2026-05")
	f.endJune()
	f.markJunePresent(memberID, "2026-06-09")

	assert.Equal(t, api.PayrollReview{Groups: []api.ReviewGroup{}}, f.getReview(f.owner.MustCreateRun("2026-06").ID))
}

func TestReviewListsWhatIsMissingOrNew(t *testing.T) {
	f := newFixture(t)
	f.addMember(JSON{"salary": nil})
	f.deactivate(f.addMember(JSON{"doj": "2026-06-02", "paymentMode": "bank", "salary": JSON{"basic": 12_000 * rupee, "pfOptIn": true}}), "2026-06-20")
	f.endJune()

	assert.Equal(t, []api.ReviewKind{
		api.ReviewKindRulesUnanswered, api.ReviewKindNoSalary, api.ReviewKindMissingBankAccount, api.ReviewKindMissingUan,
		api.ReviewKindMissingEsiNumber, api.ReviewKindJoiner, api.ReviewKindLeaver, api.ReviewKindUntrackedDays,
	}, f.listReviewKinds(f.owner.MustCreateRun("2026-06").ID))
}

func TestReviewAsksForNoIdentifierThatIsNotNeeded(t *testing.T) {
	f := newFixture(t)
	f.addMember(JSON{"paymentMode": "cash", "salary": JSON{"basic": 12_000 * rupee, "pfOptIn": true}})
	f.owner.MustSavePayrollSettings("2026-04", JSON{"pfRegistered": false, "esiRegistered": false})

	assert.Empty(t, f.listReviewKinds(f.owner.MustCreateRun("2026-06").ID))
}

func TestReviewListsUndecidedRequestsAndFlags(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	employee.Post("/leave", JSON{"typeId": employee.GetLeaveTypeID("Casual"), "from": "2026-06-08", "to": "2026-06-09", "reason": "Wedding"}).RequireSuccess()
	employee.MustPunchAt("2026-06-01 09:30", "in")
	f.SetNow("2026-06-03 10:00")
	employee.Post("/correction-requests", JSON{"date": "2026-06-02", "inTime": "09:30", "outTime": "18:30", "reason": "Phone was off"}).RequireSuccess()

	assert.Equal(t, []api.ReviewKind{
		api.ReviewKindRulesUnanswered, api.ReviewKindPendingLeave, api.ReviewKindPendingCorrections, api.ReviewKindUnreviewedFlags,
	}, f.listReviewKinds(f.owner.MustCreateRun("2026-06").ID))
}

func TestReviewListsANetThatMovedByOverAFifth(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.owner.MustFinaliseMonth("2026-05")
	slip := f.editSlip(f.draftSlip("2026-06", memberID), JSON{"arrears": 5_640 * rupee})

	assert.Empty(t, f.listReviewItems(slip.RunID, api.ReviewKindNetMoved))
	f.editSlip(slip, JSON{"arrears": 5_641 * rupee})
	assert.Len(t, f.listReviewItems(slip.RunID, api.ReviewKindNetMoved), 1)
}

func TestDeductionsAboveHalfAreListedOnlyUnderTheLabourCode(t *testing.T) {
	f := newFixture(t)
	slip := f.editSlip(f.draftSlip("2026-10", f.addMember()), JSON{"otherDeductions": []JSON{{"label": "Damage", "amount": 14_000 * rupee}}})

	assert.Empty(t, f.listReviewItems(slip.RunID, api.ReviewKindDeductionsAboveHalf))
	f.owner.MustSavePayrollSettings("2026-10", JSON{"ruleSet": "labourCode"})
	assert.Len(t, f.listReviewItems(slip.RunID, api.ReviewKindDeductionsAboveHalf), 1)
}

func TestMonthWithoutWorkIsFixedToNoPay(t *testing.T) {
	f := newFixture(t)
	memberID := f.addEmployee(JSON{"salary": apitest.Merge(standardSalary, JSON{"monthlyTds": 500 * rupee})}).GetMemberID()
	f.endJune()
	slip := f.draftSlip("2026-06", memberID)
	require.Equal(t, 4.0, slip.PayableDays)

	f.applyFix(slip.RunID, memberID, "payNoDays").RequireSuccess()

	assert.Equal(t, figures{}, getFigures(f.owner.GetRunSlip(slip.RunID, memberID)))
	assert.Empty(t, f.listReviewItems(slip.RunID, api.ReviewKindNoWork))
}

func TestDayOfUnderAnHourIsFixedToAbsent(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	employee.MustPunchAt("2026-06-01 09:30", "in")
	employee.MustPunchAt("2026-06-01 10:29", "out")
	employee.MustPunchAt("2026-06-02 09:30", "in")
	employee.MustPunchAt("2026-06-02 10:30", "out")
	f.SetNow("2026-06-03 08:00")
	run := f.owner.MustCreateRun("2026-06")

	f.applyFix(run.ID, employee.GetMemberID(), "markAbsent", JSON{"date": "2026-06-02"}).RequireError(api.ErrorCodeFixNotApplicable)
	f.applyFix(run.ID, employee.GetMemberID(), "markAbsent", JSON{"date": "2026-06-01"}).RequireSuccess()

	assert.Equal(t, 29.0, f.owner.GetRunSlip(run.ID, employee.GetMemberID()).PayableDays)
}

// draftSundayWork drafts June for a member who worked on Sunday 07/06 and was absent on absence.
func (f fixture) draftSundayWork(absence string) api.Payslip {
	employee := f.addEmployee()
	employee.MustWorkDay("2026-06-07")
	f.endJune()
	f.markJunePresent(employee.GetMemberID(), absence)
	return f.draftSlip("2026-06", employee.GetMemberID())
}

func TestWeekOffWorkIsSwappedWithThatWeeksAbsence(t *testing.T) {
	f := newFixture(t)
	slip := f.draftSundayWork("2026-06-01")

	f.applyFix(slip.RunID, slip.MemberID, "swapDay", JSON{"date": "2026-06-07"}).RequireSuccess()

	assert.Equal(t, 30.0, f.owner.GetRunSlip(slip.RunID, slip.MemberID).PayableDays)
	assert.Empty(t, f.listReviewItems(slip.RunID, api.ReviewKindOffDayWork))
}

func TestWeekOffWorkIsNotSwappedWithAnotherWeeksAbsence(t *testing.T) {
	f := newFixture(t)
	slip := f.draftSundayWork("2026-06-08")

	f.applyFix(slip.RunID, slip.MemberID, "swapDay", JSON{"date": "2026-06-07"}).RequireError(api.ErrorCodeFixNotApplicable)
}

func TestWeekOffWorkIsPaidOnce(t *testing.T) {
	f := newFixture(t)
	slip := f.draftSundayWork("2026-06-08")

	f.applyFix(slip.RunID, slip.MemberID, "payExtraDay", JSON{"date": "2026-06-07"}).RequireSuccess()
	f.applyFix(slip.RunID, slip.MemberID, "payExtraDay", JSON{"date": "2026-06-07"}).RequireError(api.ErrorCodeFixNotApplicable)

	assert.Equal(t, 1_000*rupee, f.owner.GetRunSlip(slip.RunID, slip.MemberID).Arrears)
}

func TestWeekOffWorkIsProposedAfterItsTimesAreCorrected(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	f.endJune()
	f.approveCorrectionRequest(employee, "2026-06-07", "09:30")

	items := f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindOffDayWork)

	require.Len(t, items, 1)
	assert.Equal(t, "2026-06-07", items[0].Date.String())
}

func TestTDSBehindTheProjectionIsUpdatedFromThisMonthOn(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(completeDetails, JSON{"salary": JSON{"basic": monthlyPay}})
	f.owner.MustFinaliseMonth("2026-05")
	run := f.owner.MustCreateRun("2026-06")

	f.applyFix(run.ID, memberID, "updateTds").RequireSuccess()

	// April is assumed to have deducted 8,125 and May deducted nothing, which leaves 89,375 for ten months.
	assert.Equal(t, 8_938*rupee, f.owner.GetRunSlip(run.ID, memberID).Tds)
	assert.Equal(t, []api.ReviewKind{api.ReviewKindRulesUnanswered}, f.listReviewKinds(run.ID))
}

func TestTDSIsOfferedToStopAfterAPayCut(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(JSON{"salary": JSON{"basic": monthlyPay, "monthlyTds": 8_125 * rupee}})
	payCut := JSON{"basic": 50_000 * rupee, "monthlyTds": 8_125 * rupee, "effectiveFrom": "2026-06-01"}
	f.owner.Post("/members/"+memberID.String()+"/salary-structures", payCut).RequireSuccess()

	items := f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindTdsEstimate)

	require.Len(t, items, 1)
	assert.Zero(t, *items[0].Amount)
}

func TestVoluntaryTDSOnAnUntaxedSalaryIsNotQuestioned(t *testing.T) {
	f := newFixture(t)
	f.addMember(JSON{"salary": apitest.Merge(standardSalary, JSON{"monthlyTds": 500 * rupee})})

	assert.Empty(t, f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindTdsEstimate))
}

func TestNoTDSIsOfferedOnTheOldRegime(t *testing.T) {
	f := newFixture(t)
	f.addMember(JSON{"oldTaxRegime": true, "salary": JSON{"basic": monthlyPay}})

	assert.Empty(t, f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindTdsEstimate))
}

// draftAfterLateAbsence finalises June on 28/06, marks 29/06 absent, and drafts July.
func (f fixture) draftAfterLateAbsence(memberID uuid.UUID) (june, july api.PayrollRun) {
	f.SetNow("2026-06-28 10:00")
	june = f.owner.MustFinaliseMonth("2026-06")
	f.endJune()
	f.markDays(memberID, "absent", "2026-06-29")
	return june, f.owner.MustCreateRun("2026-07")
}

func TestAbsenceAfterEarlyFinalisingIsProposedNextMonth(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.addAdvance(memberID)

	june, july := f.draftAfterLateAbsence(memberID)

	assert.Equal(t, june.Totals, f.getRun(june.ID).Totals)
	items := f.listReviewItems(july.ID, api.ReviewKindPreviousMonthDifference)
	require.Len(t, items, 1)
	assert.Equal(t, -1_000*rupee, *items[0].Amount)
}

func TestAcceptedDifferenceIsDeductedOnce(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	_, july := f.draftAfterLateAbsence(memberID)

	f.applyFix(july.ID, memberID, "acceptDifference").RequireSuccess()
	f.applyFix(july.ID, memberID, "acceptDifference").RequireError(api.ErrorCodeFixNotApplicable)

	assert.Equal(t, 27_200*rupee, apitest.Decode[api.PayrollRun](f.owner.FinaliseRun(july.ID)).Totals.Net)
	assert.Empty(t, f.listReviewItems(f.owner.MustCreateRun("2026-08").ID, api.ReviewKindPreviousMonthDifference))
}

func TestDismissedDifferenceChangesNoPayAndSurvivesRegeneration(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	_, july := f.draftAfterLateAbsence(memberID)

	f.applyFix(july.ID, memberID, "dismissDifference").RequireSuccess()

	assert.Equal(t, july.Totals, f.regenerate(july.ID).Totals)
	assert.Empty(t, f.listReviewItems(july.ID, api.ReviewKindPreviousMonthDifference))
}

func TestAcceptedDifferenceIsProposedBackWhenItsCauseIsUndone(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	_, july := f.draftAfterLateAbsence(memberID)
	f.applyFix(july.ID, memberID, "acceptDifference").RequireSuccess()

	f.markDays(memberID, "present", "2026-06-29")

	assert.Equal(t, 1_000*rupee, *f.listReviewItems(july.ID, api.ReviewKindPreviousMonthDifference)[0].Amount)
}

func TestLeaverGetsARowForAnAcceptedDifference(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(JSON{"salary": apitest.Merge(standardSalary, JSON{"monthlyTds": 500 * rupee})})
	f.endJune()
	f.markDays(memberID, "absent", "2026-06-29")
	f.deactivate(memberID, "2026-06-30")
	f.owner.MustFinaliseMonth("2026-06")
	f.markDays(memberID, "present", "2026-06-29")
	july := f.owner.MustCreateRun("2026-07")

	f.applyFix(july.ID, memberID, "acceptDifference").RequireSuccess()

	f.owner.FinaliseRun(july.ID).RequireSuccess()
	assert.Equal(t, figures{net: 1_000}, getFigures(f.owner.GetRunSlip(july.ID, memberID)))
}

func TestHRCannotFixTheirOwnRow(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR(JSON{"salary": standardSalary})
	run := f.owner.MustCreateRun("2026-06")

	hr.Post(getRunPath(run.ID)+"/fixes", JSON{"action": "dismissDifference", "memberId": hr.GetMemberID()}).RequireError(api.ErrorCodeForbidden)
}
