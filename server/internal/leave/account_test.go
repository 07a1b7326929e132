package leave

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

var parseDate = civil.MustParseDate

func getSundayOffCapacity(date civil.Date) HalfDays {
	if date.Weekday() == time.Sunday {
		return 0
	}
	return fullDay
}

// newAccount returns an account on 01/06/2026, of a type created in January 2026, for a member who joined in 2020.
func newAccount(policy Policy) Account {
	if policy.Accrual == "" {
		policy.Accrual = api.LeaveAccrualYearly
	}
	return Account{
		Type:         Type{Policy: policy, CreatedAt: parseDate("2026-01-05").Start()},
		YearStart:    YearStart(time.January),
		Today:        parseDate("2026-06-01"),
		IsEmployedOn: newJoiningCheck("2020-01-01"),
		GetCapacity:  getSundayOffCapacity,
	}
}

func newJoiningCheck(joiningDate string) func(civil.Date) bool {
	joined := parseDate(joiningDate)
	return func(date civil.Date) bool { return date >= joined }
}

func newRequest(from, to string) Request {
	return Request{ID: uuid.New(), Span: Span{From: parseDate(from), To: parseDate(to)}, Status: api.LeaveStatusPending}
}

func newAdjustment(kind api.LeaveAdjustmentKind, dayCount float64) Adjustment {
	return Adjustment{Year: 2026, Kind: kind, Amount: ToHalfDays(dayCount), CreatedAt: parseDate("2026-06-01").Start()}
}

func getBalance(account Account, year int) float64 {
	return account.BuildStatement(year).Balance.ToDays()
}

func TestCountLeaveDays(t *testing.T) {
	cases := []struct {
		name, from, to string
		isHalfDay      bool
		expected       float64
	}{
		{"both ends count", "2026-06-08", "2026-06-10", false, 3},
		{"a week-off does not count", "2026-06-06", "2026-06-08", false, 2},
		{"only a week-off", "2026-06-07", "2026-06-07", false, 0},
		{"a half day", "2026-06-08", "2026-06-08", true, 0.5},
		{"a half day on a week-off", "2026-06-07", "2026-06-07", true, 0},
	}
	for _, test := range cases {
		t.Run(test.name, func(t *testing.T) {
			span := Span{From: parseDate(test.from), To: parseDate(test.to), HalfDay: test.isHalfDay}
			assert.Equal(t, test.expected, CountLeaveDays(span, getSundayOffCapacity).ToDays())
		})
	}
}

func TestAprilLeaveYearEndsInMarch(t *testing.T) {
	yearStart := YearStart(time.April)
	first, last := yearStart.GetBounds(2026)

	assert.Equal(t, []string{"2026-04-01", "2027-03-31"}, []string{first.String(), last.String()})
	assert.Equal(t, []int{2025, 2026, 2026, 2027},
		[]int{yearStart.GetYear(first - 1), yearStart.GetYear(first), yearStart.GetYear(last), yearStart.GetYear(last + 1)})
}

func TestGrantedDays(t *testing.T) {
	yearly := Policy{AnnualQuota: ToHalfDays(12)}
	prorated := Policy{AnnualQuota: ToHalfDays(12), ProrateForJoiners: true}
	monthly := Policy{AnnualQuota: ToHalfDays(12), Accrual: api.LeaveAccrualMonthly}
	cases := []struct {
		name        string
		policy      Policy
		joiningDate string
		year        int
		expected    float64
	}{
		{"a joiner gets the full quota by default", yearly, "2026-05-20", 2026, 12},
		{"nothing before the year of joining", yearly, "2026-05-20", 2025, 0},
		{"proration counts the joining month", prorated, "2026-05-20", 2026, 8},
		{"proration ends with the joining year", prorated, "2026-05-20", 2027, 12},
		{"proration rounds to a half day", Policy{AnnualQuota: ToHalfDays(10), ProrateForJoiners: true}, "2026-05-20", 2026, 6.5},
		{"monthly accrual includes the current month", monthly, "2020-01-01", 2026, 6},
		{"monthly accrual starts in the joining month", monthly, "2026-05-20", 2026, 2},
		{"a coming year has its first month", monthly, "2020-01-01", 2027, 1},
		{"twelve uneven months sum to the quota", Policy{AnnualQuota: ToHalfDays(10), Accrual: api.LeaveAccrualMonthly}, "2020-01-01", 2025, 10},
	}
	for _, test := range cases {
		t.Run(test.name, func(t *testing.T) {
			account := newAccount(test.policy)
			account.IsEmployedOn = newJoiningCheck(test.joiningDate)
			assert.Equal(t, test.expected, getBalance(account, test.year))
		})
	}
}

func TestCarryForward(t *testing.T) {
	limited := newAccount(Policy{AnnualQuota: ToHalfDays(12), CarryForwardLimit: ToHalfDays(5)})
	cases := []struct {
		name     string
		account  Account
		year     int
		expected float64
	}{
		{"nothing by default", newAccount(Policy{AnnualQuota: ToHalfDays(12)}), 2027, 12},
		{"at most the limit", limited, 2027, 17},
		{"only what was left", limited.WithApproved(newRequest("2026-06-01", "2026-06-11")), 2027, 14},
		{"never a negative balance", limited.WithApproved(newRequest("2026-06-01", "2026-06-30")), 2027, 12},
		{"nothing from before the type existed", limited, 2026, 12},
		{"accumulates", newAccount(Policy{AnnualQuota: ToHalfDays(12), CarryForwardLimit: ToHalfDays(30)}), 2028, 36},
	}
	for _, test := range cases {
		t.Run(test.name, func(t *testing.T) { assert.Equal(t, test.expected, getBalance(test.account, test.year)) })
	}
}

func TestLatestOpeningBalanceReplacesOnlyItsOwnYearsQuota(t *testing.T) {
	account := newAccount(Policy{AnnualQuota: ToHalfDays(12)}).
		WithAdjustment(newAdjustment(api.LeaveAdjustmentKindOpening, 7)).
		WithAdjustment(newAdjustment(api.LeaveAdjustmentKindOpening, 4.5))

	assert.Equal(t, 4.5, getBalance(account, 2026))
	assert.Equal(t, 12.0, getBalance(account, 2027))
}

func TestStatementListsLinesInDateOrder(t *testing.T) {
	account := newAccount(Policy{AnnualQuota: ToHalfDays(12)}).
		WithApproved(newRequest("2026-06-08", "2026-06-09")).
		WithApproved(newRequest("2026-02-02", "2026-02-02")).
		WithAdjustment(newAdjustment(api.LeaveAdjustmentKindAdjustment, 1.5))

	var amounts []float64
	for _, line := range account.BuildStatement(2026).Lines {
		amounts = append(amounts, line.Amount.ToDays())
	}

	assert.Equal(t, []float64{12, -1, 1.5, -2}, amounts)
}

func TestPendingDaysDoNotLowerTheBalance(t *testing.T) {
	account := newAccount(Policy{AnnualQuota: ToHalfDays(12)})
	account.Requests = []Request{newRequest("2026-06-08", "2026-06-09")}

	statement := account.BuildStatement(2026)

	assert.Equal(t, ToHalfDays(12), statement.Balance)
	assert.Equal(t, ToHalfDays(2), statement.Pending)
}

func TestShortfallWhenNextYearHasSpentTheCarryForward(t *testing.T) {
	before := newAccount(Policy{AnnualQuota: ToHalfDays(2), CarryForwardLimit: ToHalfDays(2)}).
		WithApproved(newRequest("2027-01-04", "2027-01-07"))

	shortfall, isShort := FindShortfall(before, before.WithApproved(newRequest("2026-06-08", "2026-06-08")), 2026)

	require.True(t, isShort)
	assert.Equal(t, Shortfall{Year: 2027}, shortfall)
}

func TestNoShortfallForRaisingANegativeBalance(t *testing.T) {
	before := newAccount(Policy{AnnualQuota: ToHalfDays(1)}).WithApproved(newRequest("2026-06-08", "2026-06-12"))

	_, isShort := FindShortfall(before, before.WithAdjustment(newAdjustment(api.LeaveAdjustmentKindAdjustment, 1)), 2026)

	assert.False(t, isShort)
}
