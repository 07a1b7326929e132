package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestAcceptance08ApprovalLowersTheBalanceAndMarksTheDay(t *testing.T) {
	f := newFixture(t)
	request := f.mustApply("2026-06-08", "2026-06-08")
	require.Equal(t, 12.0, f.getBalance(2026))

	approve(f.owner.MustAddHR(), request).RequireSuccess()

	assert.Equal(t, 11.0, f.getBalance(2026))
	days := apitest.Decode[struct{ Items []JSON }](f.employee.Get("/attendance?month=2026-06")).Items
	assert.Subset(t, days[7], JSON{"date": "2026-06-08", "status": "onLeave"})
}

func TestRejectionNeedsAComment(t *testing.T) {
	f := newFixture(t)
	request := f.mustApply("2026-06-08", "2026-06-08")

	decide(f.owner, request, JSON{"status": "rejected", "comment": "  "}).RequireFieldError("comment", api.FieldErrorCodeRequired)
}

func TestApplicantSeesTheRejectionAndItsComment(t *testing.T) {
	f := newFixture(t)

	reject(f.owner, f.mustApply("2026-06-08", "2026-06-08")).RequireSuccess()

	request := f.listRequests()[0]
	assert.Equal(t, api.LeaveStatusRejected, request.Status)
	assert.Equal(t, new("Stock count that day"), request.Comment)
	assert.Equal(t, new(f.owner.GetMemberID()), request.DecidedBy)
}

func TestHRCannotDecideTheirOwnRequest(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()

	approve(hr, f.withEmployee(hr).mustApply("2026-06-08", "2026-06-08")).RequireError(api.ErrorCodeForbidden)
}

func TestOwnerCanDecideTheirOwnRequest(t *testing.T) {
	f := newFixture(t)

	approve(f.owner, f.withEmployee(f.owner).mustApply("2026-06-08", "2026-06-08")).RequireSuccess()
}

func TestApprovalIsRefusedAfterTheQuotaWasLowered(t *testing.T) {
	f := newFixture(t)
	request := f.mustApply("2026-06-08", "2026-06-10")
	f.updateType(JSON{"annualQuota": 2}).RequireSuccess()

	approve(f.owner, request).RequireError(api.ErrorCodeInsufficientBalance)
}

func TestCancellingFutureLeaveRestoresTheBalanceAndFreesTheDates(t *testing.T) {
	f := newFixture(t)

	cancel(f.employee, f.mustTakeLeave("2026-06-08", "2026-06-10")).RequireSuccess()

	assert.Equal(t, 12.0, f.getBalance(2026))
	f.apply("2026-06-08", "2026-06-10").RequireSuccess()
}

func TestOnlyAnotherManagerCancelsLeaveThatHasBegun(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()
	employeeRequest := f.mustTakeLeave("2026-06-01", "2026-06-03")
	hrRequest := f.withEmployee(hr).mustTakeLeave("2026-06-01", "2026-06-03")

	cancel(f.employee, employeeRequest).RequireError(api.ErrorCodeLeaveNotCancellable)
	cancel(hr, hrRequest).RequireError(api.ErrorCodeLeaveNotCancellable)
	cancel(hr, employeeRequest).RequireSuccess()
}

func TestCancelledRequestCannotBeApproved(t *testing.T) {
	f := newFixture(t)
	request := f.mustApply("2026-06-08", "2026-06-08")
	cancel(f.employee, request).RequireSuccess()

	approve(f.owner, request).RequireError(api.ErrorCodeLeaveNotPending)
}

func TestEachStepNotifiesTheOtherSide(t *testing.T) {
	f := newFixture(t)

	cancel(f.employee, f.mustTakeLeave("2026-06-08", "2026-06-08")).RequireSuccess()

	assert.Equal(t, []string{"leaveRequested", "leaveCancelled"}, f.listNotificationKinds(f.owner))
	assert.Equal(t, []string{"leaveDecided"}, f.listNotificationKinds(f.employee))
}

func TestDecisionIsAuditedWithoutTheApplicantsReason(t *testing.T) {
	f := newFixture(t)

	f.mustTakeLeave("2026-06-08", "2026-06-08", JSON{"reason": "Dialysis"})

	entries := f.server.DumpTables()["audit_entries"]
	assert.Contains(t, entries, "leaveApproved")
	assert.NotContains(t, entries, "Dialysis")
}
