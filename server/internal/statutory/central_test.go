package statutory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/statutory"
)

const rupee = money.Rupee

var (
	june    = civil.MustParseMonth("2026-06")
	october = civil.MustParseMonth("2026-10")
	march   = civil.MustParseMonth("2027-03")
)

func TestCodeWagesAddBackExcludedPayAboveHalf(t *testing.T) {
	assert.Equal(t, 10_000*rupee, statutory.CalculateCodeWages(8_000*rupee, 12_000*rupee))
}

func TestCodeWagesAreTheIncludedPayWhenItIsAtLeastHalf(t *testing.T) {
	assert.Equal(t, 15_000*rupee, statutory.CalculateCodeWages(15_000*rupee, 10_000*rupee))
}

func TestDeductionLimitNeverExceedsHalfOfGross(t *testing.T) {
	assert.Equal(t, 5_000*rupee, statutory.CalculateDeductionLimit(10_001*rupee))
}

func TestDueDatesFallInTheNextMonth(t *testing.T) {
	seventh, fifteenth := civil.MustParseDate("2026-07-07"), civil.MustParseDate("2026-07-15")
	assert.Equal(t, statutory.DueDates{Wages: seventh, PF: fifteenth, ESI: fifteenth, TDS: seventh}, statutory.GetDueDates(june))
}

func TestMarchTDSIsDueAtTheEndOfApril(t *testing.T) {
	assert.Equal(t, "2027-04-30", statutory.GetDueDates(march).TDS.String())
}

func TestFinancialYearRunsFromAprilToMarch(t *testing.T) {
	expected := statutory.Period{First: civil.MustParseMonth("2026-04"), Last: march}
	assert.Equal(t, expected, statutory.GetFinancialYear(expected.First))
	assert.Equal(t, expected, statutory.GetFinancialYear(march))
}

func TestHalfYearsEndInSeptemberAndMarch(t *testing.T) {
	assert.Equal(t, october-1, statutory.GetHalfYear(june).Last)
	assert.Equal(t, statutory.Period{First: october, Last: march}, statutory.GetHalfYear(march))
}

func TestPFContributionTable(t *testing.T) {
	for _, row := range []struct{ wages, employee, eps, employerEPF, edli int64 }{
		{10_000, 1_200, 833, 367, 50},
		{15_000, 1_800, 1_250, 550, 75},
		{20_000, 2_400, 1_666, 734, 100},
		{25_000, 3_000, 2_083, 917, 125},
	} {
		wages := row.wages * rupee
		expected := statutory.PFContribution{
			EPFWages: wages, EPSWages: wages, EDLIWages: wages, Employee: row.employee * rupee, Employer: row.employee * rupee,
			EPS: row.eps * rupee, EmployerEPF: row.employerEPF * rupee, EDLI: row.edli * rupee,
		}
		assert.Equal(t, expected, statutory.GetPFRates(october).CalculateContribution(wages, true))
	}
}

func TestPFCeilingRisesWithOctober2026(t *testing.T) {
	assert.Equal(t, 15_000*rupee, statutory.GetPFRates(october-1).CalculateContribution(40_000*rupee, true).EPFWages)
	assert.Equal(t, 25_000*rupee, statutory.GetPFRates(october).CalculateContribution(40_000*rupee, true).EPFWages)
}

func TestEmployerShareIsAllEPFOutsideThePensionScheme(t *testing.T) {
	actual := statutory.GetPFRates(june).CalculateContribution(15_000*rupee, false)
	assert.Zero(t, actual.EPS)
	assert.Zero(t, actual.EPSWages)
	assert.Equal(t, 1_800*rupee, actual.EmployerEPF)
}

func TestHigherCompanyCapDoesNotRaisePensionWages(t *testing.T) {
	rates := statutory.GetPFRates(june)
	rates.WageCap = 50_000 * rupee
	actual := rates.CalculateContribution(40_000*rupee, true)
	assert.Equal(t, 4_800*rupee, actual.Employee)
	assert.Equal(t, 1_250*rupee, actual.EPS)
}

func TestEPSAgeLimitIsReachedOnTheFiftyEighthBirthday(t *testing.T) {
	rates := statutory.GetPFRates(june)
	assert.True(t, rates.HasReachedEPSAgeLimit(civil.MustParseDate("1968-06-01"), june))
	assert.False(t, rates.HasReachedEPSAgeLimit(civil.MustParseDate("1968-06-02"), june))
}

func TestPFAdminChargeHasAMinimum(t *testing.T) {
	for wages, expected := range map[int64]int64{0: 0, 15_000: 500, 100_000: 500, 300_100: 1_501} {
		assert.Equal(t, expected*rupee, statutory.GetPFRates(june).CalculateAdminCharge(wages*rupee), "wages %d", wages)
	}
}

func TestESIContributionTable(t *testing.T) {
	for _, row := range []struct{ wages, employee, employer int64 }{
		{10_000, 75, 325}, {10_001, 76, 326}, {15_500, 117, 504}, {21_000, 158, 683},
	} {
		expected := statutory.ESIContribution{Employee: row.employee * rupee, Employer: row.employer * rupee}
		assert.Equal(t, expected, statutory.GetESIRates(june).CalculateContribution(row.wages*rupee))
	}
}

func TestESILimitIsInclusive(t *testing.T) {
	assert.True(t, statutory.GetESIRates(june).IsWithinLimit(21_000*rupee))
	assert.False(t, statutory.GetESIRates(june).IsWithinLimit(21_001*rupee))
}

func TestESIExemptsEmployeesUpTo176RupeesADay(t *testing.T) {
	assert.True(t, statutory.GetESIRates(june).IsEmployeeExempt(4_576*rupee))
	assert.False(t, statutory.GetESIRates(june).IsEmployeeExempt(4_577*rupee))
}

func TestIncomeTaxTable(t *testing.T) {
	for income, expected := range map[int64]int64{
		12_00_000: 0, 12_10_000: 10_400, 12_50_000: 52_000, 13_00_000: 78_000, 14_25_000: 97_500,
		20_00_000: 2_08_000, 25_00_000: 3_43_200, 51_00_000: 12_27_200,
		1_01_00_000: 30_55_520, 3_00_00_000: 1_11_54_000,
	} {
		assert.Equal(t, expected*rupee, statutory.CalculateIncomeTax(june, income*rupee, true), "income %d", income)
	}
}

func TestIncomeTaxWithoutPANIsAtLeastTwentyPercentOnceAnyIsDue(t *testing.T) {
	for income, expected := range map[int64]int64{12_00_000: 0, 13_00_000: 2_60_000, 51_00_000: 12_27_200} {
		assert.Equal(t, expected*rupee, statutory.CalculateIncomeTax(june, income*rupee, false), "income %d", income)
	}
}

func TestIncomeTaxNeverFallsAsIncomeRises(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		income := rapid.Int64Range(0, 3*money.Crore).Draw(t, "income")
		raise := rapid.Int64Range(0, 10*money.Lakh).Draw(t, "raise")
		assert.LessOrEqual(t, statutory.CalculateIncomeTax(june, income, true), statutory.CalculateIncomeTax(june, income+raise, true))
	})
}

func TestTDSSpreadsTheUnpaidTaxOverTheRemainingMonths(t *testing.T) {
	actual := statutory.EstimateTDS(statutory.TDSInput{
		Month: october, ProjectedAnnualSalary: 15 * money.Lakh, DeductedSoFar: 37_500 * rupee, HasPAN: true,
	})
	expected := statutory.TDSEstimate{
		TaxableIncome: 14_25_000 * rupee, AnnualTax: 97_500 * rupee, MonthlyTDS: 10_000 * rupee, RemainingMonthCount: 6,
	}
	assert.Equal(t, expected, actual)
}

func TestTDSIsZeroOnceTheYearIsOverpaid(t *testing.T) {
	input := statutory.TDSInput{Month: march, ProjectedAnnualSalary: 15 * money.Lakh, DeductedSoFar: money.Lakh, HasPAN: true}
	assert.Zero(t, statutory.EstimateTDS(input).MonthlyTDS)
}
