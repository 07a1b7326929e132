package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestAcceptance09PayrollMath(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee(JSON{"salary": apitest.Merge(standardSalary, JSON{"monthlyTds": 500 * rupee})})
	f.endJune()
	f.markJunePresent(employee.GetMemberID())

	f.owner.MustFinaliseMonth("2026-06")

	slips := apitest.Decode[api.PayslipList](employee.Get("/payslips")).Items
	require.Len(t, slips, 1)
	assert.Equal(t, figures{days: 30, gross: 30_000, pf: 1_800, net: 27_700}, getFigures(slips[0]))
	assert.Zero(t, slips[0].EsiEmployee)
}

func TestAcceptance10ESI(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(JSON{"salary": JSON{"basic": 12_000 * rupee, "hra": 6_000 * rupee}})
	f.endJune()

	assert.Equal(t, 135*rupee, f.draftSlip("2026-06", memberID).EsiEmployee)
}

func TestAcceptance11Lock(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	run := f.owner.MustFinaliseMonth("2026-06")

	f.owner.Patch(getSlipPath(f.owner.GetRunSlip(run.ID, memberID)), JSON{"arrears": rupee}).RequireError(api.ErrorCodeRunFinalised)
	f.owner.Post(getRunPath(run.ID)+"/regeneration", nil).RequireError(api.ErrorCodeRunFinalised)
	f.owner.Delete(getRunPath(run.ID)).RequireError(api.ErrorCodeRunFinalised)
	f.owner.Post("/payroll/runs", JSON{"month": "2026-06"}).RequireError(api.ErrorCodeRunExists)
}

func TestJoinerIsPaidFromTheJoiningDate(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(JSON{"doj": "2026-06-16"})
	f.endJune()

	assert.Equal(t, figures{days: 15, gross: 15_000, pf: 1_200, net: 13_800}, getFigures(f.draftSlip("2026-06", memberID)))
}

func TestLeaverIsPaidToTheLastWorkingDayAndNotAfter(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.endJune()
	f.deactivate(memberID, "2026-06-10")

	assert.Equal(t, figures{days: 10, gross: 10_000, pf: 800, net: 9_200}, getFigures(f.draftSlip("2026-06", memberID)))
	assert.Zero(t, f.owner.MustCreateRun("2026-07").Totals.SlipCount)
}

func TestRejoinerIsNotPaidForTheGap(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.endJune()
	f.deactivate(memberID, "2026-06-10")
	f.owner.Post("/members/"+memberID.String()+"/reactivation", JSON{"rejoiningDate": "2026-06-22"}).RequireSuccess()

	assert.Equal(t, figures{days: 19, gross: 19_000, pf: 1_520, net: 17_480}, getFigures(f.draftSlip("2026-06", memberID)))
}

func TestRaiseAppliesFromItsDate(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	raise := JSON{"basic": 24_000 * rupee, "hra": 12_000 * rupee, "pfOptIn": true, "effectiveFrom": "2026-06-21"}
	f.owner.Post("/members/"+memberID.String()+"/salary-structures", raise).RequireSuccess()

	assert.Equal(t, figures{days: 30, gross: 32_000, pf: 1_800, net: 30_200}, getFigures(f.draftSlip("2026-06", memberID)))
}

func TestUnpaidLeaveIsNotAlsoAbsence(t *testing.T) {
	f := newFixture(t)
	memberID := f.addEmployee().GetMemberID()
	f.owner.MustRecordLeave(memberID, "Unpaid", "2026-06-08", "2026-06-10")
	f.endJune()
	f.markJunePresent(memberID, "2026-06-08", "2026-06-09", "2026-06-10")

	assert.Equal(t, figures{days: 27, gross: 27_000, pf: 1_800, net: 25_200}, getFigures(f.draftSlip("2026-06", memberID)))
}

func TestShopThatSignsUpMidMonthPaysTheEarlierDays(t *testing.T) {
	f := newFixture(t)
	f.SetNow("2026-06-12 11:00")
	memberID := f.addEmployee().GetMemberID()

	run := f.owner.MustCreateRun("2026-06")

	assert.Equal(t, 30.0, f.owner.GetRunSlip(run.ID, memberID).PayableDays)
	assert.Equal(t, 10, *f.listReviewItems(run.ID, api.ReviewKindUntrackedDays)[0].Count)
}

func TestOwnerWithoutSalaryHasNoSlip(t *testing.T) {
	f := newFixture(t)

	run := f.owner.MustCreateRun("2026-06")

	assert.Zero(t, run.Totals)
	assert.Empty(t, f.listReviewItems(run.ID, api.ReviewKindNoSalary))
}

func TestRunTotalsIncludeTheEmployerCosts(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	f.addMember(JSON{"salary": JSON{"basic": 10_000 * rupee, "pfOptIn": true}})

	expected := api.PayrollTotals{
		SlipCount: 2, Gross: 40_000 * rupee, PfEmployee: 3_000 * rupee, EsiEmployee: 75 * rupee, Deductions: 3_075 * rupee, Net: 36_925 * rupee,
		Eps: 2_083 * rupee, EmployerEpf: 917 * rupee, Edli: 125 * rupee, PfAdminCharge: 500 * rupee, EsiEmployer: 325 * rupee,
		CompanyCost: 43_950 * rupee,
	}
	assert.Equal(t, expected, f.owner.MustCreateRun("2026-06").Totals)
}

func TestEmployeeSeesUnpaidDatesBeforePayday(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	f.SetNow("2026-06-04 10:00")
	f.markDays(employee.GetMemberID(), "present", "2026-06-01", "2026-06-03")

	assert.JSONEq(t,
		`{"month": "2026-06", "paidDays": 3, "unpaidDays": 1, "unpaidDates": [{"date": "2026-06-02", "reason": "absent", "days": 1}]}`,
		string(employee.Get("/payroll/month-so-far").Body))
}
