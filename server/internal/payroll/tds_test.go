package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
)

// monthlyPay comes to 15 lakh a year, on which the tax is 97,500.
const monthlyPay = 125_000 * rupee

func newTaxedInput(month string) *payroll.Input {
	return newInput(month, newSalary(monthlyPay/rupee, 0))
}

func TestEarlierMonthsCountAsPaidWithTheirShareOfTDS(t *testing.T) {
	for _, month := range []string{"2026-04", "2026-10", "2027-03"} {
		assert.Equal(t, 8_125*rupee, payroll.EstimateTDS(newTaxedInput(month), monthlyPay, payroll.TaxHistory{}, true), month)
	}
}

func TestOpeningFiguresReplaceTheAssumedMonths(t *testing.T) {
	history := payroll.TaxHistory{Opening: &payroll.OpeningFigures{Pay: 6 * monthlyPay, TDS: 37_500 * rupee}}

	assert.Equal(t, 10_000*rupee, payroll.EstimateTDS(newTaxedInput("2026-10"), monthlyPay, history, true))
}

func TestTDSMissedOnASlipIsSpreadOverTheMonthsLeft(t *testing.T) {
	history := payroll.TaxHistory{SlipMonths: []civil.Month{civil.MustParseMonth("2026-10")}, Pay: monthlyPay}

	assert.Equal(t, 9_750*rupee, payroll.EstimateTDS(newTaxedInput("2026-11"), monthlyPay, history, true))
}

func TestJoinerIsTaxedOnlyOnTheirMonths(t *testing.T) {
	input := newTaxedInput("2026-10")
	input.Member.Periods[0].From = input.Month.FirstDay()

	assert.Zero(t, payroll.EstimateTDS(input, monthlyPay, payroll.TaxHistory{}, true))
}

func TestLeaverPaysTheRemainingTaxByTheirLastMonth(t *testing.T) {
	input := newInput("2026-09", newSalary(250_000, 0))
	input.Member.Periods[0].To = new(input.Month.LastDay())
	history := payroll.TaxHistory{Opening: &payroll.OpeningFigures{Pay: 1_250_000 * rupee, TDS: 90_000 * rupee}}

	assert.Equal(t, 7_500*rupee, payroll.EstimateTDS(input, 250_000*rupee, history, true))
}

func TestBonusRaisesTheEstimate(t *testing.T) {
	actual := payroll.EstimateTDS(newTaxedInput("2026-04"), monthlyPay+money.Lakh, payroll.TaxHistory{}, true)

	assert.Equal(t, 9_425*rupee, actual)
}

func TestEstimateWithoutPANIsAFifthOfTaxableIncome(t *testing.T) {
	assert.Equal(t, 23_750*rupee, payroll.EstimateTDS(newTaxedInput("2026-04"), monthlyPay, payroll.TaxHistory{}, false))
}
