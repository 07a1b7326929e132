package leave_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/database"
)

func TestAcceptance07RequestAboveTheBalanceIsRefused(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(2)

	problem := f.apply("2026-06-08", "2026-06-10").RequireError(api.ErrorCodeInsufficientBalance)

	assert.Equal(t, "2", problem.Params["available"])
	assert.Empty(t, f.listRequests())
}

func TestPendingDaysAreReservedUntilTheRejection(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(2)
	first := f.mustApply("2026-06-08", "2026-06-09")

	f.apply("2026-06-11", "2026-06-11").RequireError(api.ErrorCodeInsufficientBalance)
	reject(f.owner, first).RequireSuccess()

	f.apply("2026-06-11", "2026-06-11").RequireSuccess()
}

func TestRequestAcrossTheYearEndDrawsOnBothYears(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(2)

	f.mustTakeLeave("2026-12-30", "2027-01-02")

	assert.Equal(t, []float64{0, 10}, []float64{f.getBalance(2026), f.getBalance(2027)})
}

func TestNewHolidayGivesTheDayBack(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(10)
	f.mustTakeLeave("2026-06-08", "2026-06-10")

	f.addHoliday("2026-06-09").RequireSuccess()

	assert.Equal(t, 2.0, f.listRequests()[0].Days)
	assert.Equal(t, 8.0, f.getBalance(2026))
}

func TestCorrectionGivesTheDayBack(t *testing.T) {
	for status, expectedBalance := range map[string]float64{"present": 10, "absent": 10, "halfDay": 9.5} {
		t.Run(status, func(t *testing.T) {
			f := newFixture(t)
			f.mustTakeLeave("2026-06-08", "2026-06-10")
			f.server.SetNow("2026-06-11 10:00")

			item := JSON{"memberId": f.employee.GetMemberID(), "date": "2026-06-09", "status": status}
			f.owner.Put("/attendance/corrections", JSON{"reason": "Came in", "items": []JSON{item}}).RequireSuccess()

			assert.Equal(t, expectedBalance, f.getBalance(2026))
		})
	}
}

func TestApprovedLeaveReplacesAMarkedAbsence(t *testing.T) {
	for name, takeLeave := range map[string]func(f fixture){
		"approved": func(f fixture) { f.mustTakeLeave("2026-06-09", "2026-06-09") },
		"recorded": func(f fixture) {
			f.owner.MustRecordLeave(f.employee.GetMemberID(), "Casual", "2026-06-09", "2026-06-09")
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.server.SetNow("2026-06-11 10:00")
			f.mustCorrectDay("2026-06-09", api.AttendanceStatusAbsent)

			takeLeave(f)

			assert.Equal(t, new(api.AttendanceStatusOnLeave), f.employee.MustGetOwnDay("2026-06-09").Status)
			assert.Equal(t, 11.0, f.getBalance(2026))
		})
	}
}

func TestRejectedLeaveKeepsAMarkedAbsence(t *testing.T) {
	f := newFixture(t)
	f.mustCorrectDay("2026-06-01", api.AttendanceStatusAbsent)

	reject(f.owner, f.mustApply("2026-06-01", "2026-06-01")).RequireSuccess()

	assert.Equal(t, new(api.AttendanceStatusAbsent), f.employee.MustGetOwnDay("2026-06-01").Status)
}

func TestCorrectionCannotTakeBackADayThatWasSpentAgain(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(1)
	f.mustTakeLeave("2026-06-01", "2026-06-01")
	f.mustCorrectDay("2026-06-01", api.AttendanceStatusPresent)
	f.mustTakeLeave("2026-06-09", "2026-06-09")

	removal := f.owner.Post("/attendance/correction-removals", JSON{"memberId": f.employee.GetMemberID(), "date": "2026-06-01"})
	replacement := f.owner.CorrectDay(f.employee.GetMemberID(), "2026-06-01", api.AttendanceStatusHalfDay)

	removal.RequireError(api.ErrorCodeInsufficientBalance)
	replacement.RequireError(api.ErrorCodeInsufficientBalance)
	assert.Zero(t, f.getBalance(2026))
}

func TestConcurrentRequestsAndApprovalsSpendTheLastDayOnce(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(1)

	requestOutcomes := apitest.SendConcurrently(5, func(index int) *apitest.Response {
		date := fmt.Sprintf("2026-06-%02d", 8+index)
		return f.apply(date, date)
	})
	request := f.listRequests()[0]
	decisionOutcomes := apitest.SendConcurrently(5, func(int) *apitest.Response { return approve(f.owner, request) })

	assert.Equal(t, map[string]int{"": 1, "INSUFFICIENT_BALANCE": 4}, requestOutcomes)
	assert.Equal(t, map[string]int{"": 1, "LEAVE_NOT_PENDING": 4}, decisionOutcomes)
	assert.Zero(t, f.getBalance(2026))
}

func TestConcurrentRequestsForOneDateStoreOne(t *testing.T) {
	f := newFixture(t)

	outcomes := apitest.SendConcurrently(4, func(int) *apitest.Response { return f.apply("2026-06-08", "2026-06-08") })

	assert.Equal(t, map[string]int{"": 1, "LEAVE_OVERLAP": 3}, outcomes)
}

func TestDatabaseRefusesOverlappingRequests(t *testing.T) {
	f := newFixture(t)
	f.mustApply("2026-06-08", "2026-06-10")

	err := f.server.DB.Session(t.Context()).Exec(`
		INSERT INTO leave_requests (id, company_id, member_id, type_id, from_date, to_date, half_day, reason, status, created_at)
		SELECT gen_random_uuid(), company_id, member_id, type_id, to_date, to_date, false, '', status, created_at FROM leave_requests`).Error

	assert.True(t, database.IsViolation(err, "leave_requests_no_overlap"), err)
}

func TestRefusedRequests(t *testing.T) {
	f := newFixture(t)
	f.mustApply("2026-06-15", "2026-06-16")
	cases := []struct {
		name, from, to string
		overrides      JSON
		expected       api.ErrorCode
	}{
		{"overlap with another type", "2026-06-16", "2026-06-17", JSON{"typeId": f.owner.GetLeaveTypeID("Sick")}, api.ErrorCodeLeaveOverlap},
		{"only a week-off", "2026-06-07", "2026-06-07", nil, api.ErrorCodeLeaveNoWorkingDays},
		{"before joining", "2025-12-31", "2026-01-02", nil, api.ErrorCodeLeaveOutsideEmployment},
		{"longer than a year", "2026-07-01", "2027-07-02", nil, api.ErrorCodeLeaveTooLong},
		{"ends before it begins", "2026-06-10", "2026-06-09", nil, api.ErrorCodeValidationFailed},
		{"half day over two dates", "2026-06-09", "2026-06-10", JSON{"halfDay": true}, api.ErrorCodeValidationFailed},
		{"for a colleague", "2026-06-09", "2026-06-09", JSON{"memberId": f.owner.GetMemberID()}, api.ErrorCodeNotFound},
		{"type of another company", "2026-06-09", "2026-06-09", JSON{"typeId": f.server.MustCreateCompany().GetLeaveTypeID("Sick")}, api.ErrorCodeNotFound},
	}
	for _, test := range cases {
		assert.Equal(t, test.expected, f.apply(test.from, test.to, test.overrides).GetProblem().Code, test.name)
	}
}

func TestHalfDayCostsHalfADay(t *testing.T) {
	f := newFixture(t)

	f.mustTakeLeave("2026-06-08", "2026-06-08", JSON{"halfDay": true})

	assert.Equal(t, 11.5, f.getBalance(2026))
}

func TestUnpaidLeaveHasNoLimit(t *testing.T) {
	f := newFixture(t)

	f.mustTakeLeave("2026-06-01", "2026-06-30", JSON{"typeId": f.owner.GetLeaveTypeID("Unpaid")})

	unpaid := f.getBalances(2026).Items[2]
	assert.Nil(t, unpaid.Balance)
	assert.Equal(t, 26.0, unpaid.Used)
}

func TestLeaveRecordedForAnotherMemberIsApproved(t *testing.T) {
	f := newFixture(t)

	request := f.owner.MustAddHR().MustRecordLeave(f.employee.GetMemberID(), "Casual", "2026-05-25", "2026-05-26")

	assert.Equal(t, api.LeaveStatusApproved, request.Status)
	assert.Equal(t, 10.0, f.getBalance(2026))
}

func TestPreviewCountsDaysAndReportsTheRefusalWithoutStoring(t *testing.T) {
	f := newFixture(t)
	f.mustSetBalance(2)

	preview := apitest.Decode[api.LeavePreview](f.employee.Get("/leave/preview?from=2026-06-05&to=2026-06-08&typeId=" + f.casualID.String()))

	assert.Equal(t, 3.0, preview.Days)
	assert.Equal(t, 1, preview.ExcludedDays)
	require.NotNil(t, preview.Refusal)
	assert.Equal(t, api.ErrorCodeInsufficientBalance, preview.Refusal.Code)
	assert.Empty(t, f.listRequests())
}

func TestEmployeeCannotReachAColleaguesLeave(t *testing.T) {
	f := newFixture(t)
	request := f.mustApply("2026-06-08", "2026-06-08")
	colleague := f.owner.MustAddEmployee()
	query := fmt.Sprintf("?memberId=%s&typeId=%s&from=2026-06-09&to=2026-06-09", request.MemberID, f.casualID)

	for _, path := range []string{"/leave", "/leave/balances", "/leave/statement", "/leave/preview"} {
		colleague.Get(path + query).RequireError(api.ErrorCodeNotFound)
	}
	cancel(colleague, request).RequireError(api.ErrorCodeNotFound)
}
