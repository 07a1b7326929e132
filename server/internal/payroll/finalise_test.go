package payroll_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apitest"
)

func TestDraftIsOutdatedByChangedAttendanceUntilRegenerated(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.endJune()
	run := f.owner.MustCreateRun("2026-06")
	f.markDays(memberID, "absent", "2026-06-09")

	assert.True(t, f.getReview(run.ID).Outdated)
	f.owner.FinaliseRun(run.ID).RequireError(api.ErrorCodeDraftOutdated)
	f.regenerate(run.ID)
	f.owner.FinaliseRun(run.ID).RequireSuccess()
}

func TestDraftIsOutdatedByANewMember(t *testing.T) {
	f := newFixture(t)
	run := f.owner.MustCreateRun("2026-06")
	f.addMember()

	f.owner.FinaliseRun(run.ID).RequireError(api.ErrorCodeDraftOutdated)
}

func TestDraftIsOutdatedForACallerWhoSawAnotherTotal(t *testing.T) {
	f := newFixture(t)
	slip := f.draftSlip("2026-06", f.addMember())
	f.editSlip(slip, JSON{"arrears": rupee})

	f.owner.Post(fmt.Sprintf("%s/finalise?reviewedNet=%d", getRunPath(slip.RunID), slip.Net), nil).RequireError(api.ErrorCodeDraftOutdated)
}

func TestPaidDaysPassingDoNotOutdateADraft(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	run := f.owner.MustCreateRun("2026-06")
	f.endJune()

	f.owner.FinaliseRun(run.ID).RequireSuccess()
}

func TestNegativeNetIsListedAndBlocksFinalising(t *testing.T) {
	f := newFixture(t)
	slip := f.editSlip(f.draftSlip("2026-06", f.addMember()), JSON{"otherDeductions": []JSON{{"label": "Damage", "amount": 28_201 * rupee}}})

	assert.Equal(t, -rupee, *f.listReviewItems(slip.RunID, api.ReviewKindNegativeNet)[0].Amount)
	f.owner.FinaliseRun(slip.RunID).RequireError(api.ErrorCodeNegativeNet)
}

func TestFinalisedSlipKeepsTheNameAndSalaryOfThatDay(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember(completeDetails)
	memberPath := "/members/" + memberID.String()
	run := f.owner.MustCreateRun("2026-06")
	f.owner.Patch(memberPath, JSON{"name": "Asha Nair"}).RequireSuccess()
	f.owner.FinaliseRun(run.ID).RequireSuccess()

	f.owner.Patch(memberPath, JSON{"name": "Asha Menon"}).RequireSuccess()
	f.owner.Post(memberPath+"/salary-structures", JSON{"basic": 50_000 * rupee}).RequireSuccess()

	slip := f.owner.GetRunSlip(run.ID, memberID)
	assert.Equal(t, []any{"Asha Nair", 28_200 * rupee}, []any{slip.MemberName, slip.Net})
}

func TestSlipStoresNoIdentifierInClear(t *testing.T) {
	f := newFixture(t)
	f.addMember(completeDetails)
	f.owner.MustFinaliseMonth("2026-06")

	stored := f.DumpTables()["payslips"]

	require.Contains(t, stored, "bankAccount")
	for _, field := range []string{"bankAccount", "uan", "pan"} {
		assert.NotContains(t, stored, completeDetails[field])
	}
}

func TestConcurrentFinalisingPublishesOnce(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	f.addAdvance(employee.GetMemberID(), JSON{"firstMonth": "2026-05"})
	run := f.owner.MustCreateRun("2026-05")

	counts := apitest.SendConcurrently(4, func(int) *apitest.Response { return f.owner.FinaliseRun(run.ID) })

	assert.Equal(t, map[string]int{"": 1, "RUN_FINALISED": 3}, counts)
	assert.Equal(t, 1, countNotifications(employee, api.NotificationKindSlipPublished))
	assert.Equal(t, 4_000*rupee, f.listAdvances().Items[0].Recovered)
}

func TestFailureInTheLastStepOfFinalisingPublishesNothing(t *testing.T) {
	f := newFixture(t)
	f.addAdvance(f.addEmployee().GetMemberID(), JSON{"firstMonth": "2026-05"})
	run := f.owner.MustCreateRun("2026-05")
	require.NoError(t, f.execute("ALTER TABLE audit_entries ADD CHECK (action <> 'payrollRunFinalised')"))
	expected := f.DumpTables()

	_, err := f.Services.Payroll.FinaliseRun(t.Context(), access.NewSystemActor(run.CompanyID), run.ID, nil)

	require.ErrorContains(t, err, "audit_entries")
	assert.Equal(t, expected, f.DumpTables())
}

func TestDatabaseRefusesToChangeAFinalisedRun(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	f.owner.MustFinaliseMonth("2026-06")

	for _, statement := range []string{
		`UPDATE payslips SET pay = jsonb_set(pay, '{net}', '0')`,
		`UPDATE payslips SET employee = '{}'`,
		`DELETE FROM payslips`,
		`INSERT INTO payslips (id, company_id, run_id, member_id, month, employee, pay)
			SELECT gen_random_uuid(), company_id, run_id, member_id, month, employee, pay FROM payslips`,
		`UPDATE payroll_runs SET status = 'draft', finalised_at = NULL`,
		`DELETE FROM payroll_runs`,
	} {
		assert.ErrorContains(t, f.execute(statement), "finalised", statement)
	}
}

func TestDeletingTheCompanyRemovesFinalisedRuns(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	f.owner.MustFinaliseMonth("2026-06")

	require.NoError(t, f.execute("DELETE FROM companies"))

	tables := f.DumpTables()
	assert.Empty(t, tables["payslips"]+tables["payroll_runs"])
}

func TestYearToDateSumsTheFinancialYearUpToTheSlip(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.owner.MustFinaliseMonth("2026-03")
	f.owner.MustFinaliseMonth("2026-04")
	may := f.owner.MustFinaliseMonth("2026-05")
	f.owner.MustFinaliseMonth("2026-06")

	detail, err := f.Services.Payroll.LoadSlip(t.Context(), access.NewSystemActor(may.CompanyID), f.owner.GetRunSlip(may.ID, memberID).ID)

	require.NoError(t, err)
	assert.Equal(t, []int64{60_000 * rupee, 3_600 * rupee}, []int64{detail.YearToDate.Gross, detail.YearToDate.PFEmployee})
}

func TestEmployeeSeesTheirSlipMarkedPaidAndIsToldOnce(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	f.addMember()
	run := f.owner.MustFinaliseMonth("2026-05")
	slip, paymentsPath := f.owner.GetRunSlip(run.ID, employee.GetMemberID()), getRunPath(run.ID)+"/payments"

	afterOne := apitest.Decode[api.PayrollRun](f.owner.Post(paymentsPath, JSON{"paid": true, "payslipIds": []uuid.UUID{slip.ID}}))
	afterAll := apitest.Decode[api.PayrollRun](f.owner.Post(paymentsPath, JSON{"paid": true}))

	assert.Equal(t, []int{1, 2}, []int{afterOne.PaidCount, afterAll.PaidCount})
	assert.Equal(t, "2026-05-31", apitest.Decode[api.Payslip](employee.Get(getSlipPath(slip))).PaidOn.String())
	assert.Equal(t, 1, countNotifications(employee, api.NotificationKindSlipPaid))
}

func TestPaidMarkCanBeRemoved(t *testing.T) {
	f := newFixture(t)
	f.addMember()
	paymentsPath := getRunPath(f.owner.MustFinaliseMonth("2026-05").ID) + "/payments"
	f.owner.Post(paymentsPath, JSON{"paid": true}).RequireSuccess()

	assert.Zero(t, apitest.Decode[api.PayrollRun](f.owner.Post(paymentsPath, JSON{"paid": false})).PaidCount)
}

func TestDraftCannotBeMarkedPaid(t *testing.T) {
	f := newFixture(t)

	f.owner.Post(getRunPath(f.owner.MustCreateRun("2026-06").ID)+"/payments", JSON{"paid": true}).RequireError(api.ErrorCodeRunNotFinalised)
}
