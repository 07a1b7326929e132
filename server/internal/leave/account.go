package leave

import (
	"cmp"
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// Account holds everything that decides one member's balance of one leave type. Its methods are pure.
type Account struct {
	Type      Type
	YearStart YearStart
	Today     civil.Date
	// Requests are the member's pending and approved requests of this type.
	Requests []Request
	// Adjustments are in order of creation.
	Adjustments  []Adjustment
	IsEmployedOn func(date civil.Date) bool
	GetCapacity  DayCapacity
}

// Line is one credit or debit of a Statement.
type Line struct {
	Kind   api.LeaveStatementLineKind
	Date   civil.Date
	Amount HalfDays
	// To is the last date of leave taken.
	To     *civil.Date
	Reason string
}

// Statement explains the balance of one year. Lines sum to Balance.
type Statement struct {
	Lines     []Line
	Unlimited bool
	Balance   HalfDays
	Used      HalfDays
	Pending   HalfDays
}

// Shortfall names a year that a change would overdraw, and what that year had before the change.
type Shortfall struct {
	Year      int
	Available HalfDays
}

// BuildStatement returns the statement of year, with its lines in date order.
func (a Account) BuildStatement(year int) Statement {
	statement := Statement{Unlimited: a.Type.getPolicy(year).Unlimited}
	if !statement.Unlimited {
		statement.Lines = slices.Concat(a.listCarryForward(year), a.listGrants(year), a.listAdjustments(year))
	}
	first, last := a.YearStart.GetBounds(year)
	for _, request := range a.Requests {
		span := request.clip(first, last)
		amount := CountLeaveDays(span, a.GetCapacity)
		if request.Status == api.LeaveStatusPending {
			statement.Pending += amount
		} else if amount > 0 {
			statement.Used += amount
			statement.Lines = append(statement.Lines, Line{
				Kind: api.LeaveStatementLineKindLeave, Date: span.From, To: &span.To, Amount: -amount, Reason: request.Reason,
			})
		}
	}
	slices.SortStableFunc(statement.Lines, func(left, right Line) int { return cmp.Compare(left.Date, right.Date) })
	for _, line := range statement.Lines {
		statement.Balance += line.Amount
	}
	return statement
}

// ReservePending returns the account as it would be with every pending request approved.
func (a Account) ReservePending() Account {
	a.Requests = slices.Clone(a.Requests)
	for index := range a.Requests {
		a.Requests[index].Status = api.LeaveStatusApproved
	}
	return a
}

// WithApproved returns the account with request approved, whether or not the account has it already.
func (a Account) WithApproved(request Request) Account {
	request.Status = api.LeaveStatusApproved
	others := slices.DeleteFunc(slices.Clone(a.Requests), func(other Request) bool { return other.ID == request.ID })
	a.Requests = append(others, request)
	return a
}

// WithAdjustment returns the account with one more adjustment.
func (a Account) WithAdjustment(adjustment Adjustment) Account {
	a.Adjustments = append(slices.Clone(a.Adjustments), adjustment)
	return a
}

// FindShortfall returns the first year, from firstYear on, whose balance the change from before to after
// lowers to less than zero. Later years matter because they may already have spent their carry-forward.
func FindShortfall(before, after Account, firstYear int) (Shortfall, bool) {
	lastYear := firstYear
	for _, request := range after.Requests {
		lastYear = max(lastYear, after.YearStart.GetYear(request.To))
	}
	for _, adjustment := range after.Adjustments {
		lastYear = max(lastYear, adjustment.Year)
	}
	for year := firstYear; year <= lastYear; year++ {
		changed := after.BuildStatement(year)
		if changed.Unlimited || changed.Balance >= 0 {
			continue
		}
		if previous := before.BuildStatement(year).Balance; changed.Balance < previous {
			return Shortfall{Year: year, Available: max(previous, 0)}, true
		}
	}
	return Shortfall{}, false
}

// listCarryForward carries nothing out of the years before the type existed, whose leave was never recorded.
func (a Account) listCarryForward(year int) []Line {
	limit := a.Type.getPolicy(year).CarryForwardLimit
	if limit == 0 || year <= a.YearStart.GetYear(civil.DateOf(a.Type.CreatedAt)) {
		return nil
	}
	amount := min(a.BuildStatement(year-1).Balance, limit)
	if amount <= 0 {
		return nil
	}
	first, _ := a.YearStart.GetBounds(year)
	return []Line{{Kind: api.LeaveStatementLineKindCarryForward, Date: first, Amount: amount}}
}

// listGrants returns the year's latest opening balance or, without one, its quota.
func (a Account) listGrants(year int) []Line {
	first, last := a.YearStart.GetBounds(year)
	for _, adjustment := range slices.Backward(a.Adjustments) {
		if adjustment.Year == year && adjustment.Kind == api.LeaveAdjustmentKindOpening {
			return []Line{{Kind: api.LeaveStatementLineKindOpening, Date: first, Amount: adjustment.Amount, Reason: adjustment.Reason}}
		}
	}
	for date := first; date <= last; date++ {
		if a.IsEmployedOn(date) {
			return listQuotaLines(a.Type.getPolicy(year), date, last.Month(), a.Today.Month())
		}
	}
	return nil
}

func (a Account) listAdjustments(year int) []Line {
	first, last := a.YearStart.GetBounds(year)
	var lines []Line
	for _, adjustment := range a.Adjustments {
		if adjustment.Year == year && adjustment.Kind == api.LeaveAdjustmentKindAdjustment {
			date := min(max(civil.DateOf(adjustment.CreatedAt), first), last)
			lines = append(lines, Line{Kind: api.LeaveStatementLineKindAdjustment, Date: date, Amount: adjustment.Amount, Reason: adjustment.Reason})
		}
	}
	return lines
}

// listQuotaLines grants the quota to a member whose first employed date of the year is firstDate.
// The month of firstDate counts in full, and is available before it begins.
func listQuotaLines(policy Policy, firstDate civil.Date, lastMonth, currentMonth civil.Month) []Line {
	firstMonth := firstDate.Month()
	if policy.Accrual == api.LeaveAccrualYearly {
		line := Line{Kind: api.LeaveStatementLineKindQuota, Date: firstDate, Amount: policy.AnnualQuota}
		if monthCount := int(lastMonth-firstMonth) + 1; policy.ProrateForJoiners && monthCount < monthsPerYear {
			line.Kind, line.Amount = api.LeaveStatementLineKindProratedQuota, prorateQuota(policy.AnnualQuota, monthCount)
		}
		return []Line{line}
	}

	var lines []Line
	for month := firstMonth; month <= min(max(currentMonth, firstMonth), lastMonth); month++ {
		// The difference of two running totals keeps rounding from accumulating.
		earlierCount := int(month - firstMonth)
		amount := prorateQuota(policy.AnnualQuota, earlierCount+1) - prorateQuota(policy.AnnualQuota, earlierCount)
		if amount > 0 {
			lines = append(lines, Line{Kind: api.LeaveStatementLineKindAccrual, Date: max(month.FirstDay(), firstDate), Amount: amount})
		}
	}
	return lines
}

// prorateQuota returns monthCount twelfths of annualQuota, rounded to the nearest half day.
func prorateQuota(annualQuota HalfDays, monthCount int) HalfDays {
	return (annualQuota*HalfDays(monthCount) + monthsPerYear/2) / monthsPerYear
}
