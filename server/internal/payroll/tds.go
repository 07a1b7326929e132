package payroll

import (
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/statutory"
)

// OpeningFigures is a member's pay and TDS in a financial year before their first slip, here or at another employer.
type OpeningFigures struct {
	CompanyID uuid.UUID `gorm:"primaryKey"`
	MemberID  uuid.UUID `gorm:"primaryKey"`
	// FinancialYear is the calendar year in which the financial year starts.
	FinancialYear int `gorm:"primaryKey;autoIncrement:false"`
	Pay           int64
	TDS           int64
}

// TaxHistory is what is known of a member's financial year before one month.
type TaxHistory struct {
	MemberID uuid.UUID
	// SlipMonths holds the months with a finalised slip in ascending order. Pay and TDS sum those slips.
	SlipMonths []civil.Month `gorm:"serializer:json"`
	Pay        int64
	TDS        int64
	Opening    *OpeningFigures `gorm:"-"`
}

// covers reports whether the history includes the pay of an earlier month.
func (h TaxHistory) covers(month civil.Month) bool {
	isBeforeFirstSlip := len(h.SlipMonths) == 0 || month < h.SlipMonths[0]
	return slices.Contains(h.SlipMonths, month) || (h.Opening != nil && isBeforeFirstSlip)
}

// EstimateTDS returns the monthly TDS, from input.Month on, that settles the year's tax under the new regime.
// currentPay is what input.Month pays. An earlier employed month that history does not cover counts as paid at the
// current salary, with its share of the year's tax deducted. The member must earn a salary in input.Month.
func EstimateTDS(input *Input, currentPay int64, history TaxHistory, hasPAN bool) int64 {
	annualPay, deducted := history.Pay+currentPay, history.TDS
	if history.Opening != nil {
		annualPay += history.Opening.Pay
		deducted += history.Opening.TDS
	}
	year := statutory.GetFinancialYear(input.Month)
	var employedMonthCount, assumedMonthCount int64
	var laterMonthCount civil.Month
	for month := year.First; month <= year.Last; month++ {
		if !input.Member.IsEmployedBetween(month.FirstDay(), month.LastDay()) {
			continue
		}
		employedMonthCount++
		if month > input.Month {
			laterMonthCount++
			annualPay += input.prorate(input.getRateOn(month.LastDay()).Sum(), month)
		} else if month < input.Month && !history.covers(month) {
			assumedMonthCount++
			annualPay += input.prorate(input.getClosingSalary().GetMonthlyGross(), month)
		}
	}
	tdsInput := statutory.TDSInput{
		// A leaver's tax is spread over fewer months, as if the year ended with their last one.
		Month:                 year.Last - laterMonthCount,
		ProjectedAnnualSalary: annualPay,
		HasPAN:                hasPAN,
	}
	annualTax := statutory.EstimateTDS(tdsInput).AnnualTax
	tdsInput.DeductedSoFar = deducted + money.DivideHalfUp(annualTax*assumedMonthCount, employedMonthCount)
	return statutory.EstimateTDS(tdsInput).MonthlyTDS
}

// isTaxable reports whether a whole year on salary would owe income tax.
func (i *Input) isTaxable(salary member.SalaryStructure) bool {
	const monthsPerYear = 12
	annualSalary := salary.GetMonthlyGross() * monthsPerYear
	return statutory.EstimateTDS(statutory.TDSInput{Month: i.Month, ProjectedAnnualSalary: annualSalary}).AnnualTax > 0
}

// prorate returns the share of monthlyRate for the member's employed days in month.
func (i *Input) prorate(monthlyRate int64, month civil.Month) int64 {
	_, dayCount := findEmployedDates(i.Member, month)
	return money.DivideHalfUp(monthlyRate*int64(dayCount), int64(month.DayCount()))
}
