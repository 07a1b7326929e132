package statutory

import (
	"slices"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

type incomeTaxRates struct {
	standardDeduction int64
	slabs             []taxBand
	rebateLimit       int64
	surcharges        []taxBand
	cessRate          money.Rate
	rateWithoutPAN    money.Rate
	roundingUnit      int64
}

// taxBand is a rate for incomes above a threshold. Lists of bands are in ascending order.
type taxBand struct {
	above int64
	rate  money.Rate
}

// TDSInput is what one month's TDS depends on.
type TDSInput struct {
	Month civil.Month
	// ProjectedAnnualSalary covers the whole financial year, earlier employers included.
	ProjectedAnnualSalary int64
	// DeductedSoFar is the TDS of this financial year before Month, opening figures included.
	DeductedSoFar int64
	HasPAN        bool
}

// TDSEstimate is a month's TDS with the figures that led to it.
type TDSEstimate struct {
	TaxableIncome, AnnualTax, MonthlyTDS int64
	// RemainingMonthCount includes the month itself.
	RemainingMonthCount int
}

// EstimateTDS spreads the year's unpaid tax, under the new regime, over the months that remain.
func EstimateTDS(input TDSInput) TDSEstimate {
	rates := getEffectiveFigures(incomeTaxRevisions, input.Month)
	taxableIncome := money.RoundToMultiple(max(0, input.ProjectedAnnualSalary-rates.standardDeduction), rates.roundingUnit)
	annualTax := CalculateIncomeTax(input.Month, taxableIncome, input.HasPAN)
	remainingMonthCount := int(GetFinancialYear(input.Month).Last-input.Month) + 1
	return TDSEstimate{
		TaxableIncome:       taxableIncome,
		AnnualTax:           annualTax,
		MonthlyTDS:          money.DivideHalfUp(max(0, annualTax-input.DeductedSoFar), int64(remainingMonthCount)),
		RemainingMonthCount: remainingMonthCount,
	}
}

// CalculateIncomeTax returns the tax, with surcharge and cess, on taxableIncome under the new regime
// of the financial year that contains month.
func CalculateIncomeTax(month civil.Month, taxableIncome int64, hasPAN bool) int64 {
	rates := getEffectiveFigures(incomeTaxRevisions, month)
	income := money.RoundToMultiple(taxableIncome, rates.roundingUnit)
	tax := rates.calculateTaxWithSurcharge(income)
	tax += rates.cessRate.ApplyExact(tax)
	if tax > 0 && !hasPAN {
		tax = max(tax, rates.rateWithoutPAN.ApplyExact(income))
	}
	return money.RoundToMultiple(tax, rates.roundingUnit)
}

func (r incomeTaxRates) calculateTaxWithSurcharge(income int64) int64 {
	tax := min(r.calculateSlabTax(income), max(0, income-r.rebateLimit))
	for _, surcharge := range slices.Backward(r.surcharges) {
		if income > surcharge.above {
			// Marginal relief: crossing a threshold adds no more tax than the income above it.
			limit := r.calculateTaxWithSurcharge(surcharge.above) + income - surcharge.above
			return min(tax+surcharge.rate.ApplyExact(tax), limit)
		}
	}
	return tax
}

func (r incomeTaxRates) calculateSlabTax(income int64) int64 {
	var tax int64
	for _, slab := range slices.Backward(r.slabs) {
		if income > slab.above {
			tax += slab.rate.ApplyExact(income - slab.above)
			income = slab.above
		}
	}
	return tax
}
