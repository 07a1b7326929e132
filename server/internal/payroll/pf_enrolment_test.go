package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
)

var salaryWithoutPF = JSON{"salary": JSON{"basic": 10_000 * rupee}}

func newPFRegisteredFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.owner.MustSavePayrollSettings("2026-04", JSON{"pfRegistered": true})
	return f
}

func TestEnrolmentDeductsPFWithinTheCeilingOnly(t *testing.T) {
	f := newPFRegisteredFixture(t)
	withinID := f.addMember(JSON{"salary": JSON{"basic": 15_000 * rupee}})
	aboveID := f.addMember(JSON{"salary": JSON{"basic": 15_001 * rupee}})
	run := f.owner.MustCreateRun("2026-06")

	f.owner.Post("/payroll/runs/"+run.ID.String()+"/pf-enrolment", nil).RequireSuccess()

	assert.Equal(t, 1_800*rupee, f.owner.GetRunSlip(run.ID, withinID).PfEmployee)
	assert.Zero(t, f.owner.GetRunSlip(run.ID, aboveID).PfEmployee)
	assert.Empty(t, f.listReviewItems(run.ID, api.ReviewKindNotInPf))
}

func TestEnrolmentByHRLeavesOutTheirOwnSalary(t *testing.T) {
	f := newPFRegisteredFixture(t)
	hr := f.addEmployee(salaryWithoutPF, JSON{"appRole": "hr"})
	memberID := f.addMember(salaryWithoutPF)
	run := f.owner.MustCreateRun("2026-06")

	hr.Post("/payroll/runs/"+run.ID.String()+"/pf-enrolment", nil).RequireSuccess()

	assert.Equal(t, 1_200*rupee, f.owner.GetRunSlip(run.ID, memberID).PfEmployee)
	assert.Zero(t, f.owner.GetRunSlip(run.ID, hr.GetMemberID()).PfEmployee)
}

func TestOnlyTheFirstSlipWithoutPFIsQuestioned(t *testing.T) {
	f := newPFRegisteredFixture(t)
	f.addMember(salaryWithoutPF)
	f.owner.MustFinaliseMonth("2026-05")

	assert.Empty(t, f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindNotInPf))
}

func TestNoPFIsNotQuestionedBeforeTheRulesAreAnswered(t *testing.T) {
	f := newFixture(t)
	f.addMember(salaryWithoutPF)

	assert.Empty(t, f.listReviewItems(f.owner.MustCreateRun("2026-06").ID, api.ReviewKindNotInPf))
}
