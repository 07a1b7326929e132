package statutory

import (
	"time"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

// CalculateCodeWages returns wages as the Labour Codes define them: the included pay, plus whatever
// the excluded pay exceeds half of all pay by. The result may hold half a rupee.
func CalculateCodeWages(included, excluded int64) int64 {
	return included + max(0, excluded-maxExcludedPayRate.ApplyExact(included+excluded))
}

// CalculateDeductionLimit returns the most that the Labour Codes allow to be deducted from gross,
// rounded down to a rupee.
func CalculateDeductionLimit(gross int64) int64 {
	return maxDeductionRate.ApplyExact(gross) / money.Rupee * money.Rupee
}

// DueDates holds the last dates for paying what one wage month owes.
type DueDates struct {
	Wages, PF, ESI, TDS civil.Date
}

// GetDueDates returns the due dates for the wages of month.
func GetDueDates(month civil.Month) DueDates {
	getDayOfNextMonth := func(day int) civil.Date { return month.LastDay().AddDays(day) }
	dates := DueDates{
		Wages: getDayOfNextMonth(wagesDueDay),
		PF:    getDayOfNextMonth(pfDueDay),
		ESI:   getDayOfNextMonth(esiDueDay),
		TDS:   getDayOfNextMonth(tdsDueDay),
	}
	if month.MonthOfYear() == time.March {
		dates.TDS = getDayOfNextMonth(marchTDSDueDay)
	}
	return dates
}
