package payroll_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestConcurrentDraftsForOneMonthCreateOneRun(t *testing.T) {
	f := newFixture(t)
	f.addMember()

	counts := apitest.SendConcurrently(4, func(int) *apitest.Response { return f.owner.Post("/payroll/runs", JSON{"month": "2026-06"}) })

	assert.Equal(t, map[string]int{"": 1, "RUN_EXISTS": 3}, counts)
}

func TestDistantMonthIsRefused(t *testing.T) {
	f := newFixture(t)

	f.owner.Post("/payroll/runs", JSON{"month": "2062-06"}).RequireFieldError("month", api.FieldErrorCodeOutOfRange)
}

func TestDiscardedDraftFreesItsMonth(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	slip := f.editSlip(f.draftSlip("2026-06", memberID), JSON{"arrears": 500 * rupee})

	f.owner.Delete(getRunPath(slip.RunID)).RequireSuccess()

	assert.Zero(t, f.draftSlip("2026-06", memberID).Arrears)
}

func TestRunShowsThePreviousMonthsNet(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	may := f.owner.MustFinaliseMonth("2026-05")

	assert.Nil(t, may.PreviousNet)
	assert.Equal(t, new(28_200*rupee), f.owner.MustCreateRun("2026-06").PreviousNet)
}

func TestRowEditChangesTheSlipAndTheRunTotal(t *testing.T) {
	f := newFixture(t)
	slip := f.editSlip(f.draftSlip("2026-06", f.addMember()), JSON{
		"additions":       []JSON{{"kind": "bonus", "label": " Diwali  bonus ", "amount": 2_000*rupee + 50}, {"kind": "arrear", "label": "", "amount": 1_000 * rupee}},
		"otherDeductions": []JSON{{"label": "Uniform", "amount": 300 * rupee}},
	})

	assert.Equal(t, api.PayslipAddition{Kind: api.AdditionKindBonus, Label: "Diwali bonus", Amount: 2_001 * rupee}, slip.Additions[0])
	assert.Equal(t, []int64{3_001 * rupee, 30_901 * rupee}, []int64{slip.Arrears, slip.Net})
	assert.Equal(t, slip.Net, f.getRun(slip.RunID).Totals.Net)
}

func TestRowEditKeepsOmittedValuesAndClearsEmptyLists(t *testing.T) {
	f := newFixture(t)
	slip := f.editSlip(f.draftSlip("2026-06", f.addMember()), JSON{"arrears": 100 * rupee, "otherDeductions": []JSON{{"label": "Fine", "amount": rupee}}})

	slip = f.editSlip(slip, JSON{"otherDeductions": []JSON{}})

	assert.Equal(t, 100*rupee, slip.Arrears)
	assert.Empty(t, slip.OtherDeductions)
}

func TestCalculatedLinesSentBackAreNotDeductedTwice(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.addAdvance(memberID)
	slip := f.draftSlip("2026-06", memberID)

	assert.Equal(t, slip, f.editSlip(slip, JSON{"otherDeductions": slip.OtherDeductions}))
}

func TestRowEditRefusesInvalidValues(t *testing.T) {
	f := newFixture(t)
	path := getSlipPath(f.draftSlip("2026-06", f.addMember()))

	f.owner.Patch(path, JSON{"payableDays": 20}).RequireFieldError("overrideReason", api.FieldErrorCodeRequired)
	f.owner.Patch(path, JSON{"payableDays": 31, "overrideReason": "Typo"}).RequireFieldError("payableDays", api.FieldErrorCodeOutOfRange)
	f.owner.Patch(path, JSON{"payableDays": 20.3, "overrideReason": "Typo"}).RequireError(api.ErrorCodeValidationFailed)
	f.owner.Patch(path, JSON{"arrears": rupee, "additions": []JSON{}}).RequireFieldError("arrears", api.FieldErrorCodeInvalid)
	f.owner.Patch(path, JSON{"arrears": -1}).RequireError(api.ErrorCodeValidationFailed)
	f.owner.Patch(path, JSON{"otherDeductions": []JSON{{"label": " ", "amount": rupee}}}).
		RequireFieldError("otherDeductions.0.label", api.FieldErrorCodeRequired)
}

func TestPayableDaysOverrideIsShownAuditedAndReversible(t *testing.T) {
	f := newFixture(t)

	slip := f.editSlip(f.draftSlip("2026-06", f.addMember()), JSON{"payableDays": 20.5, "overrideReason": "Agreed with Asha"})

	assert.Equal(t, []any{20_500 * rupee, "Agreed with Asha"}, []any{slip.Gross, slip.OverrideReason})
	assert.Contains(t, f.DumpTables()["audit_entries"], "Agreed with Asha")
	assert.Equal(t, 30_000*rupee, f.editSlip(slip, JSON{"reset": []string{"payableDays"}}).Gross)
}

func TestHRCannotEditTheirOwnRow(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR(JSON{"salary": standardSalary})

	hr.Patch(getSlipPath(f.draftSlip("2026-06", hr.GetMemberID())), JSON{"arrears": rupee}).RequireError(api.ErrorCodeForbidden)
}

func TestHRCannotDiscardTheOwnersEditOfTheirRow(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR(JSON{"salary": standardSalary})
	slip := f.editSlip(f.draftSlip("2026-06", hr.GetMemberID()), JSON{"otherDeductions": []JSON{{"label": "Loan", "amount": 500 * rupee}}})

	hr.Delete(getRunPath(slip.RunID)).RequireError(api.ErrorCodeForbidden)
}

func TestHalfDayLeaveDecidesPayAfterACorrectionRequest(t *testing.T) {
	for typeName, expectedDays := range map[string]float64{"Casual": 30, "Unpaid": 29.5} {
		t.Run(typeName, func(t *testing.T) {
			f := newFixture(t)
			employee := f.addEmployee()
			f.owner.MustSavePayrollSettings("2026-06", JSON{"halfDayIsHalfPay": true})
			f.owner.MustRecordLeave(employee.GetMemberID(), typeName, "2026-06-01", "2026-06-01", JSON{"halfDay": true})
			f.SetNow("2026-06-02 10:00")

			f.approveCorrectionRequest(employee, "2026-06-01", "14:00")

			assert.Equal(t, expectedDays, f.draftSlip("2026-06", employee.GetMemberID()).PayableDays)
		})
	}
}

func TestRegenerationKeepsManualLinesAndSlipIDs(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.endJune()
	before := f.editSlip(f.draftSlip("2026-06", memberID), JSON{"arrears": 500 * rupee})
	f.markDays(memberID, "absent", "2026-06-09")

	f.regenerate(before.RunID)

	after := f.owner.GetRunSlip(before.RunID, memberID)
	assert.Equal(t, []any{before.ID, 29.0, 500 * rupee}, []any{after.ID, after.PayableDays, after.Arrears})
}

func TestRegenerationDropsAMemberWhoLeftBeforeTheMonth(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	slip := f.editSlip(f.draftSlip("2026-06", memberID), JSON{"arrears": 500 * rupee})
	f.deactivate(memberID, "2026-05-31")

	assert.Zero(t, f.regenerate(slip.RunID).Totals.SlipCount)
}

func TestEmployeeNeverSeesADraftOrAnotherMembersSlip(t *testing.T) {
	f := newFixture(t)
	employee, colleagueID := f.addEmployee(), f.addMember()
	slip := f.draftSlip("2026-05", employee.GetMemberID())

	employee.Get(getSlipPath(slip)).RequireError(api.ErrorCodeNotFound)
	assert.Empty(t, apitest.Decode[api.PayslipList](employee.Get("/payslips")).Items)

	f.owner.FinaliseRun(slip.RunID).RequireSuccess()
	employee.Get(getSlipPath(slip)).RequireSuccess()
	employee.Get(getSlipPath(f.owner.GetRunSlip(slip.RunID, colleagueID))).RequireError(api.ErrorCodeNotFound)
	employee.Get("/payslips?memberId=" + colleagueID.String()).RequireError(api.ErrorCodeNotFound)
}

func TestRunSlipsAreSearchedByName(t *testing.T) {
	f := newFixture(t)
	f.addMember(JSON{"name": "Kiran Sharma"})
	f.addMember(JSON{"name": "Asha Rao"})
	run := f.owner.MustCreateRun("2026-06")

	slips := apitest.Decode[api.PayslipList](f.owner.Get(getRunPath(run.ID) + "/payslips?search=SHARM")).Items

	require.Len(t, slips, 1)
	assert.Equal(t, "Kiran Sharma", slips[0].MemberName)
}

func TestQueryCountsDoNotGrowWithTheTeam(t *testing.T) {
	f := newFixture(t)
	countQueries := func(month string) []int {
		var run api.PayrollRun
		return []int{
			f.CountQueries(func() { run = f.owner.MustCreateRun(month) }),
			f.CountQueries(func() { f.getReview(run.ID) }),
			f.CountQueries(func() { f.owner.FinaliseRun(run.ID).RequireSuccess() }),
		}
	}
	f.addMember()
	f.owner.MustFinaliseMonth("2026-04")
	expected := countQueries("2026-05")

	for index := range 20 {
		f.addMember(JSON{"name": fmt.Sprint("Member ", index)})
	}

	assert.Equal(t, expected, countQueries("2026-06"))
}

func TestPayrollDayPreparesOneDraftAndNotifiesManagers(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	f.endJune()

	require.NoError(t, f.Services.Payroll.PrepareDrafts(t.Context()))
	require.NoError(t, f.Services.Payroll.PrepareDrafts(t.Context()))

	runs := apitest.Decode[api.PayrollRunList](f.owner.Get("/payroll/runs")).Items
	require.Len(t, runs, 1)
	assert.Equal(t, "2026-06", runs[0].Month.String())
	assert.Equal(t, 1, countNotifications(f.owner, api.NotificationKindPayrollDraftReady))
}

func TestPayrollDayAfterTheFifteenthPreparesTheCurrentMonth(t *testing.T) {
	f := newFixture(t)
	owner := f.MustCreateCompany(JSON{"payrollDay": 16})
	owner.MustAddMember(JSON{"salary": standardSalary})
	f.addMember()
	f.SetNow("2026-06-16 09:00")

	require.NoError(t, f.Services.Payroll.PrepareDrafts(t.Context()))

	assert.Equal(t, "2026-06", apitest.Decode[api.PayrollRunList](owner.Get("/payroll/runs")).Items[0].Month.String())
	assert.Empty(t, apitest.Decode[api.PayrollRunList](f.owner.Get("/payroll/runs")).Items)
}

func TestPayrollDayPreparesNothingForAnExpiredCompanyOrAnEmptyMonth(t *testing.T) {
	f := newFixture(t)
	f.MustCreateTrialCompany().MustAddMember(JSON{"salary": standardSalary})
	f.addMember(JSON{"doj": "2026-07-01"})
	f.endJune()

	require.NoError(t, f.Services.Payroll.PrepareDrafts(t.Context()))

	assert.Empty(t, f.DumpTables()["payroll_runs"])
}

func TestDueMonthAdvancesWithFinalising(t *testing.T) {
	f := newFixture(t)
	f.addMember()

	assert.JSONEq(t, `{"month": "2026-05", "payday": "2026-06-01", "daysLeft": 1, "runId": null}`, string(f.owner.Get("/payroll/due").Body))
	f.owner.MustFinaliseMonth("2026-05")
	f.SetNow("2026-07-03 10:00")
	draft := f.owner.MustCreateRun("2026-06")

	due := apitest.Decode[api.PayrollDue](f.owner.Get("/payroll/due"))
	assert.Equal(t, []any{draft.Month, -2, &draft.ID}, []any{due.Month, due.DaysLeft, due.RunID})
}

func countNotifications(client *apitest.Client, kind api.NotificationKind) (count int) {
	for _, notification := range apitest.Decode[api.NotificationList](client.Get("/notifications")).Items {
		if notification.Kind == kind {
			count++
		}
	}
	return count
}
