package payroll

import (
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/statutory"
)

// Advance is money lent to a member and recovered from their slips. Amounts are whole rupees.
type Advance struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	MemberID   uuid.UUID
	Amount     int64
	Instalment int64
	// Recovered counts finalised slips only.
	Recovered     int64
	GivenOn       civil.Date
	FirstMonth    civil.Month
	SkippedMonths []civil.Month `gorm:"serializer:json"`
	Note          string
	// ClosedOn is set when the rest was repaid outside payroll or written off.
	ClosedOn *civil.Date
}

// openAdvanceCondition is SQL for an advance with a balance.
const openAdvanceCondition = "(closed_on IS NULL AND recovered < amount)"

func (a *Advance) getBalance() int64 {
	if a.ClosedOn != nil {
		return 0
	}
	return a.Amount - a.Recovered
}

// isOwedIn is false for an advance that was given after month and that month does not recover.
func (a *Advance) isOwedIn(month civil.Month) bool {
	return min(a.GivenOn.Month(), a.FirstMonth) <= month
}

// recoverAdvances deducts each instalment, or a leaver's whole balance, as far as the net and the rule set allow.
// It must run after every other line is added.
func (p *Pay) recoverAdvances(input *Input, settings Settings) {
	maxDeductions := p.Gross + p.Arrears
	if settings.followsLabourCode() {
		maxDeductions = statutory.CalculateDeductionLimit(p.Gross)
	}
	for _, advance := range input.Advances {
		if !advance.isOwedIn(input.Month) {
			continue
		}
		var due int64
		switch {
		case slices.Contains(advance.SkippedMonths, input.Month):
			p.IsAdvanceSkipped = true
		case input.getLastWorkingDay() != nil:
			due = advance.getBalance()
		case advance.FirstMonth <= input.Month:
			due = min(advance.Instalment, advance.getBalance())
		}
		recovery := max(0, min(due, maxDeductions-p.Deductions))
		p.addDeduction(Deduction{Kind: api.DeductionKindAdvance, Amount: recovery, AdvanceID: advance.ID})
		p.AdvanceBalance += advance.getBalance() - recovery
	}
}
