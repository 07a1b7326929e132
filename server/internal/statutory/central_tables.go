package statutory

import (
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
)

const (
	rupee   = money.Rupee
	lakh    = money.Lakh
	percent = money.Percent
)

// Code on Wages, 2019, in force from 21/11/2025.
const (
	maxExcludedPayRate = 50 * percent
	maxDeductionRate   = 50 * percent
)

// Days of the month after the wage month.
const (
	wagesDueDay    = 7
	pfDueDay       = 15
	esiDueDay      = 15
	tdsDueDay      = 7
	marchTDSDueDay = 30
)

var pfRevisions = []revision[PFRates]{
	{
		effectiveFrom: civil.MustParseDate("2026-04-01"),
		notification:  "EPF, EPS and EDLI schemes, as in force at the start of 2026-27",
		figures: PFRates{
			ContributionRate: 12 * percent, WageCap: 15_000 * rupee, StatutoryCeiling: 15_000 * rupee,
			EPSRate: 833, EPSAgeLimit: 58, EDLIRate: 50, AdminRate: 50, MinAdminCharge: 500 * rupee,
		},
	},
	{
		effectiveFrom: civil.MustParseDate("2026-09-17"),
		notification:  "S.O. 5109(E)",
		figures: PFRates{
			ContributionRate: 12 * percent, WageCap: 25_000 * rupee, StatutoryCeiling: 25_000 * rupee,
			EPSRate: 833, EPSAgeLimit: 58, EDLIRate: 50, AdminRate: 50, MinAdminCharge: 500 * rupee,
		},
	},
}

var esiRevisions = []revision[ESIRates]{
	{
		effectiveFrom: civil.MustParseDate("2026-04-01"),
		notification:  "ESI (Central) Rules, as in force at the start of 2026-27",
		figures: ESIRates{
			EmployeeRate: 75, EmployerRate: 325, WageLimit: 21_000 * rupee,
			ExemptDailyWage: 176 * rupee, WorkingDaysPerMonth: 26,
		},
	},
}

var incomeTaxRevisions = []revision[incomeTaxRates]{
	{
		effectiveFrom: civil.MustParseDate("2026-04-01"),
		notification:  "Income-tax Act, 2025, new regime",
		figures: incomeTaxRates{
			standardDeduction: 75_000 * rupee,
			slabs: []taxBand{
				{above: 4 * lakh, rate: 5 * percent},
				{above: 8 * lakh, rate: 10 * percent},
				{above: 12 * lakh, rate: 15 * percent},
				{above: 16 * lakh, rate: 20 * percent},
				{above: 20 * lakh, rate: 25 * percent},
				{above: 24 * lakh, rate: 30 * percent},
			},
			rebateLimit: 12 * lakh,
			surcharges: []taxBand{
				{above: 50 * lakh, rate: 10 * percent},
				{above: money.Crore, rate: 15 * percent},
				{above: 2 * money.Crore, rate: 25 * percent},
			},
			cessRate:       4 * percent,
			rateWithoutPAN: 20 * percent,
			roundingUnit:   10 * rupee,
		},
	},
}
