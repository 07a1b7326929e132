package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func newAdvanceBody(memberID uuid.UUID) JSON {
	return JSON{"memberId": memberID, "amount": 10_000 * rupee, "instalment": 4_000 * rupee, "firstMonth": "2026-06"}
}

// addAdvance records 10,000 in instalments of 4,000 from June, and returns its path.
func (f fixture) addAdvance(memberID uuid.UUID, overrides ...JSON) string {
	return "/advances/" + apitest.Decode[api.Advance](f.owner.Post("/advances", apitest.Merge(newAdvanceBody(memberID), overrides...))).ID.String()
}

func (f fixture) listAdvances() api.AdvanceList {
	return apitest.Decode[api.AdvanceList](f.owner.Get("/advances"))
}

// getRecovery returns the rupees that a slip of the standard salary recovers, and those still owed.
func getRecovery(slip api.Payslip) [2]int64 {
	return [2]int64{(slip.Deductions - slip.PfEmployee) / rupee, slip.AdvanceBalance / rupee}
}

func TestAdvanceIsRecoveredInInstalmentsFromItsFirstMonth(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.addAdvance(memberID)

	var actual [][2]int64
	for _, month := range []string{"2026-04", "2026-05", "2026-06", "2026-07", "2026-08", "2026-09"} {
		actual = append(actual, getRecovery(f.owner.GetRunSlip(f.owner.MustFinaliseMonth(month).ID, memberID)))
	}

	assert.Equal(t, [][2]int64{{0, 0}, {0, 10_000}, {4_000, 6_000}, {4_000, 2_000}, {2_000, 0}, {0, 0}}, actual)
	assert.Zero(t, f.listAdvances().TotalBalance)
}

func TestTwoDraftsCannotBothRecoverTheSameBalance(t *testing.T) {
	f := newFixture(t)
	f.addAdvance(f.addMember(), JSON{"instalment": 10_000 * rupee})
	june, july := f.owner.MustCreateRun("2026-06"), f.owner.MustCreateRun("2026-07")

	f.owner.FinaliseRun(june.ID).RequireSuccess()

	f.owner.FinaliseRun(july.ID).RequireError(api.ErrorCodeDraftOutdated)
}

func TestInstalmentIsSkippedAheadOfTheDraft(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()

	f.owner.Patch(f.addAdvance(memberID), JSON{"skippedMonths": []string{"2026-06"}}).RequireSuccess()

	assert.Equal(t, [2]int64{0, 10_000}, getRecovery(f.draftSlip("2026-06", memberID)))
	assert.Equal(t, [2]int64{4_000, 6_000}, getRecovery(f.draftSlip("2026-07", memberID)))
}

func TestInstalmentIsSkippedAndResumedOnTheRow(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.addAdvance(memberID)
	slip := f.draftSlip("2026-06", memberID)

	assert.Equal(t, [2]int64{0, 10_000}, getRecovery(f.editSlip(slip, JSON{"skipAdvance": true})))
	assert.Equal(t, [2]int64{4_000, 6_000}, getRecovery(f.editSlip(slip, JSON{"skipAdvance": false})))
}

func TestLeaversLastSlipRecoversTheWholeBalance(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	f.addAdvance(memberID)
	f.deactivate(memberID, "2026-06-30")

	assert.Equal(t, [2]int64{10_000, 0}, getRecovery(f.draftSlip("2026-06", memberID)))
}

func TestClosedAdvanceIsNotRecovered(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()

	f.owner.Patch(f.addAdvance(memberID), JSON{"closed": true}).RequireSuccess()

	assert.Equal(t, [2]int64{0, 0}, getRecovery(f.draftSlip("2026-06", memberID)))
}

func TestAdvanceIsDeletedOnlyBeforeAnyRecovery(t *testing.T) {
	f := newFixture(t)
	memberID := f.addMember()
	recoveredPath, laterPath := f.addAdvance(memberID), f.addAdvance(memberID, JSON{"firstMonth": "2026-08"})
	f.owner.MustFinaliseMonth("2026-06")

	f.owner.Delete(recoveredPath).RequireError(api.ErrorCodeAdvanceRecovered)
	f.owner.Delete(laterPath).RequireSuccess()

	assert.Equal(t, 6_000*rupee, f.listAdvances().TotalBalance)
}

func TestAdvanceRefusesInvalidValues(t *testing.T) {
	f := newFixture(t)
	body := newAdvanceBody(f.addMember())

	f.owner.Post("/advances", apitest.Merge(body, JSON{"instalment": 10_001 * rupee})).RequireFieldError("instalment", api.FieldErrorCodeOutOfRange)
	f.owner.Post("/advances", apitest.Merge(body, JSON{"givenOn": "2026-06-01"})).RequireFieldError("givenOn", api.FieldErrorCodeOutOfRange)
	f.owner.Post("/advances", apitest.Merge(body, JSON{"amount": 10_000*rupee + 1})).RequireError(api.ErrorCodeValidationFailed)
}

func TestHRCannotGrantOrCloseTheirOwnAdvance(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()

	hr.Post("/advances", newAdvanceBody(hr.GetMemberID())).RequireError(api.ErrorCodeForbidden)
	hr.Patch(f.addAdvance(hr.GetMemberID()), JSON{"closed": true}).RequireError(api.ErrorCodeForbidden)
}

func TestEmployeeListsOnlyTheirOwnAdvances(t *testing.T) {
	f := newFixture(t)
	employee := f.addEmployee()
	f.addAdvance(employee.GetMemberID())
	f.addAdvance(f.addMember())

	list := apitest.Decode[api.AdvanceList](employee.Get("/advances"))

	assert.Len(t, list.Items, 1)
	assert.Equal(t, 10_000*rupee, list.TotalBalance)
}
