package leave_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/civil"
)

func TestNewCompanyHasCasualSickAndUnpaidLeave(t *testing.T) {
	f := newFixture(t)

	balances := apitest.Decode[struct{ Items []JSON }](f.employee.Get("/leave/balances")).Items

	require.Len(t, balances, 3)
	assert.Subset(t, balances[0], JSON{"name": "Casual", "paid": true, "balance": 12.0})
	assert.Subset(t, balances[1], JSON{"name": "Sick", "paid": true, "balance": 12.0})
	assert.Subset(t, balances[2], JSON{"name": "Unpaid", "paid": false, "balance": nil})
}

func TestNewTypeAccruesYearlyAndCarriesNothingByDefault(t *testing.T) {
	f := newFixture(t)

	created := apitest.Decode[api.LeaveType](f.owner.Post("/leave/types", JSON{"name": " Earned ", "annualQuota": 7.5, "paid": true}))

	expected := api.LeaveType{ID: created.ID, CompanyID: f.owner.GetCompanyID(), Name: "Earned", Paid: true, AnnualQuota: 7.5, Accrual: api.LeaveAccrualYearly}
	assert.Equal(t, expected, created)
}

func TestTypeNamesAreUniqueInAnyLetterCase(t *testing.T) {
	f := newFixture(t)

	f.owner.Post("/leave/types", JSON{"name": "casual"}).RequireFieldError("name", api.FieldErrorCodeDuplicate)
	f.updateType(JSON{"name": "SICK"}).RequireFieldError("name", api.FieldErrorCodeDuplicate)
}

func TestAmountsMustBeWholeOrHalfDays(t *testing.T) {
	f := newFixture(t)

	f.updateType(JSON{"annualQuota": 7.3}).RequireError(api.ErrorCodeValidationFailed)
	f.adjust("adjustment", 0.75).RequireError(api.ErrorCodeValidationFailed)
}

func TestPaidCannotChangeOnceTheTypeHasRequests(t *testing.T) {
	f := newFixture(t)
	f.mustApply("2026-06-08", "2026-06-08")

	f.updateType(JSON{"paid": false}).RequireError(api.ErrorCodeLeaveTypeInUse)
}

func TestEditingATypeLeavesEndedYearsUnchanged(t *testing.T) {
	f := newFixture(t)
	f.server.SetNow("2027-02-01 10:00")

	f.updateType(JSON{"annualQuota": 15}).RequireSuccess()
	f.updateType(JSON{"annualQuota": 20, "carryForwardLimit": 30}).RequireSuccess()

	assert.Equal(t, []float64{12, 32}, []float64{f.getBalance(2026), f.getBalance(2027)})
}

func TestArchivedTypeKeepsItsHistoryAndTakesNoRequest(t *testing.T) {
	f := newFixture(t)
	f.mustTakeLeave("2026-06-08", "2026-06-08")

	f.owner.Delete("/leave/types/" + f.casualID.String()).RequireSuccess()

	assert.Equal(t, "Casual", f.listRequests()[0].TypeName)
	assert.Len(t, f.getBalances(2026).Items, 2)
	f.apply("2026-06-09", "2026-06-09").RequireError(api.ErrorCodeNotFound)
}

func TestFinancialLeaveYearRunsFromAprilToMarch(t *testing.T) {
	f := newFixture(t)
	f.owner.Patch("/company", JSON{"leaveYear": "financial"}).RequireSuccess()

	f.mustTakeLeave("2027-03-30", "2027-04-01")

	assert.Equal(t, []float64{10, 11}, []float64{f.getBalance(2026), f.getBalance(2027)})
	assert.Equal(t, civil.MustParseDate("2027-03-31"), f.getBalances(2026).Period.To)
}

func TestStatementExplainsTheBalance(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(6)
	f.adjust("adjustment", 1.5).RequireSuccess()
	f.mustTakeLeave("2026-06-08", "2026-06-09")
	f.mustApply("2026-06-15", "2026-06-15")

	statement := f.getStatement(2026)

	parseDate := civil.MustParseDate
	assert.Equal(t, []api.LeaveStatementLine{
		{Kind: "opening", Date: parseDate("2026-01-01"), Days: 6, Balance: new(6.0), Reason: "From the register"},
		{Kind: "adjustment", Date: parseDate("2026-06-01"), Days: 1.5, Balance: new(7.5), Reason: "From the register"},
		{Kind: "leave", Date: parseDate("2026-06-08"), To: new(parseDate("2026-06-09")), Days: -2, Balance: new(5.5), Reason: "Family function"},
	}, statement.Lines)
	assert.Equal(t, api.LeaveBalance{
		TypeID: f.casualID, Name: "Casual", Paid: true, Entitlement: new(7.5), Balance: new(5.5), Available: new(4.5), Used: 2, Pending: 1,
	}, statement.Summary)
}

func TestAdjustmentCannotOverdraw(t *testing.T) {
	f := newFixture(t)
	f.mustTakeLeave("2026-06-08", "2026-06-10")

	f.adjust("adjustment", -9.5).RequireError(api.ErrorCodeInsufficientBalance)
	f.adjust("opening", 2).RequireError(api.ErrorCodeInsufficientBalance)
}

func TestInvalidAdjustments(t *testing.T) {
	f := newFixture(t)

	f.adjust("adjustment", 1, JSON{"reason": " "}).RequireFieldError("reason", api.FieldErrorCodeRequired)
	f.adjust("adjustment", 0).RequireFieldError("days", api.FieldErrorCodeOutOfRange)
	f.adjust("opening", -1).RequireFieldError("days", api.FieldErrorCodeOutOfRange)
	f.adjust("adjustment", 1, JSON{"typeId": f.owner.GetLeaveTypeID("Unpaid")}).RequireFieldError("typeId", api.FieldErrorCodeInvalid)
}

func TestHRCannotAdjustTheirOwnBalance(t *testing.T) {
	f := newFixture(t)
	hr := f.owner.MustAddHR()

	body := JSON{"memberId": hr.GetMemberID(), "typeId": f.casualID, "kind": "adjustment", "days": 5, "reason": "Overtime"}
	hr.Post("/leave/adjustments", body).RequireError(api.ErrorCodeForbidden)
}
