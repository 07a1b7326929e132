package statutory

import (
	"errors"
	"fmt"
	"slices"
	"time"

	"kaamkaaj/internal/civil"
)

// ProfessionalTaxBasis is the period whose income selects a slab.
type ProfessionalTaxBasis string

// The periods on which states assess professional tax.
const (
	BasisMonth    ProfessionalTaxBasis = "month"
	BasisHalfYear ProfessionalTaxBasis = "halfYear"
	BasisYear     ProfessionalTaxBasis = "year"
)

// ProfessionalTaxSlab is the amount deducted, each time that a deduction is due, for an income range.
type ProfessionalTaxSlab struct {
	// UpTo is the inclusive upper bound of income. It is nil in the last slab.
	UpTo   *int64 `json:"upTo"`
	Amount int64  `json:"amount"`
}

// ProfessionalTaxSchedule is a state's professional tax. A company may replace Slabs with its own.
type ProfessionalTaxSchedule struct {
	Basis ProfessionalTaxBasis
	// Slabs is empty where the state levies no tax, or where the owner has to enter them.
	Slabs []ProfessionalTaxSlab
	// DeductionMonths is empty when the tax is deducted every month.
	DeductionMonths []time.Month
	// In AdjustmentMonth, AdjustedAmounts replaces slab amounts so that the year's total is exact.
	AdjustmentMonth time.Month
	AdjustedAmounts map[int64]int64
	// WomenExemptUpTo is the inclusive income up to which women pay nothing.
	WomenExemptUpTo      int64
	IsForIncomeTaxPayers bool
}

// ProfessionalTaxInput is what one member's professional tax for a month depends on.
type ProfessionalTaxInput struct {
	Month civil.Month
	// Gross is what Month earned. MonthlyRate is the full monthly salary, from which a half-year's or
	// a year's income is projected, beginning no earlier than JoiningMonth.
	Gross, MonthlyRate int64
	JoiningMonth       civil.Month
	IsWoman            bool
	PaysIncomeTax      bool
}

// GetProfessionalTaxSchedule returns the schedule for month in a state, given as an ISO 3166-2:IN
// code such as "KA", and whether the state levies the tax. Callers must not modify its slices or map.
func GetProfessionalTaxSchedule(state string, month civil.Month) (schedule ProfessionalTaxSchedule, isLevied bool) {
	revisions, isLevied := professionalTaxRevisions[state]
	if !isLevied {
		return ProfessionalTaxSchedule{Basis: BasisMonth}, false
	}
	return getEffectiveFigures(revisions, month), true
}

// CalculateTax returns the deduction for input.Month. A month without earnings has none.
func (s ProfessionalTaxSchedule) CalculateTax(input ProfessionalTaxInput) int64 {
	monthOfYear := input.Month.MonthOfYear()
	income := s.calculateIncome(input)
	isDue := len(s.DeductionMonths) == 0 || slices.Contains(s.DeductionMonths, monthOfYear)
	isExempt := (input.IsWoman && income <= s.WomenExemptUpTo) || (s.IsForIncomeTaxPayers && !input.PaysIncomeTax)
	slabIndex := slices.IndexFunc(s.Slabs, func(slab ProfessionalTaxSlab) bool { return slab.UpTo == nil || income <= *slab.UpTo })
	if input.Gross == 0 || !isDue || isExempt || slabIndex < 0 {
		return 0
	}
	amount := s.Slabs[slabIndex].Amount
	if adjustedAmount, isAdjusted := s.AdjustedAmounts[amount]; isAdjusted && monthOfYear == s.AdjustmentMonth {
		return adjustedAmount
	}
	return amount
}

func (s ProfessionalTaxSchedule) calculateIncome(input ProfessionalTaxInput) int64 {
	if s.Basis == BasisMonth {
		return input.Gross
	}
	period := GetFinancialYear(input.Month)
	if s.Basis == BasisHalfYear {
		period = GetHalfYear(input.Month)
	}
	return input.MonthlyRate * int64(period.Last-max(period.First, input.JoiningMonth)+1)
}

// ValidateProfessionalTaxSlabs returns an error unless the bounds ascend, only the last slab is
// unbounded, and every amount is a non-negative whole number of rupees.
func ValidateProfessionalTaxSlabs(slabs []ProfessionalTaxSlab) error {
	if len(slabs) == 0 {
		return errors.New("slabs is empty")
	}
	for index, slab := range slabs {
		switch {
		case slab.Amount < 0 || slab.Amount%rupee != 0:
			return fmt.Errorf("slabs[%d].amount is not a non-negative whole number of rupees", index)
		case (slab.UpTo == nil) != (index == len(slabs)-1):
			return fmt.Errorf("slabs[%d].upTo must be null in the last slab and only there", index)
		case index > 0 && slab.UpTo != nil && *slab.UpTo <= *slabs[index-1].UpTo:
			return fmt.Errorf("slabs[%d].upTo is not above the previous bound", index)
		}
	}
	return nil
}
