package statutory_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/statutory"
)

// calculateTaxRupees returns the tax of a member who earned a full month of salaryRupees.
func calculateTaxRupees(state, month string, salaryRupees int64, input statutory.ProfessionalTaxInput) int64 {
	input.Month = civil.MustParseMonth(month)
	input.Gross, input.MonthlyRate = salaryRupees*rupee, salaryRupees*rupee
	schedule, _ := statutory.GetProfessionalTaxSchedule(state, input.Month)
	return schedule.CalculateTax(input) / rupee
}

func TestProfessionalTaxTable(t *testing.T) {
	type taxBySalary = map[int64]int64
	for _, row := range []struct {
		state, month string
		expected     taxBySalary
	}{
		{"AP", "2026-06", taxBySalary{15_000: 0, 15_001: 150, 20_000: 150, 20_001: 200}},
		{"TS", "2026-06", taxBySalary{15_000: 0, 15_001: 150, 20_000: 150, 20_001: 200}},
		{"AS", "2026-06", taxBySalary{15_000: 0, 15_001: 180, 24_999: 180, 25_000: 208}},
		{"BR", "2026-09", taxBySalary{25_000: 0, 25_001: 1_000, 41_666: 1_000, 41_667: 2_000, 83_333: 2_000, 83_334: 2_500}},
		{"BR", "2026-10", taxBySalary{90_000: 0}},
		{"GJ", "2026-06", taxBySalary{12_000: 0, 12_001: 200}},
		{"JH", "2026-06", taxBySalary{25_000: 0, 25_001: 100, 41_666: 100, 41_667: 150, 66_666: 150, 66_667: 175, 83_333: 175, 83_334: 208}},
		{"JH", "2027-03", taxBySalary{83_333: 175, 83_334: 212}},
		{"KA", "2026-06", taxBySalary{24_999: 0, 25_000: 200}},
		{"KA", "2027-02", taxBySalary{24_999: 0, 25_000: 300}},
		{"KL", "2026-08", taxBySalary{1_999: 0, 2_000: 320, 2_999: 320, 3_000: 450, 4_999: 450, 5_000: 600, 7_499: 600, 7_500: 750}},
		{"KL", "2027-02", taxBySalary{16_666: 750, 16_667: 1_000, 20_833: 1_000, 20_834: 1_250}},
		{"KL", "2026-09", taxBySalary{30_000: 0}},
		{"MP", "2026-06", taxBySalary{18_750: 0, 18_751: 125, 25_000: 125, 25_001: 166, 33_333: 166, 33_334: 208}},
		{"MP", "2027-03", taxBySalary{25_000: 125, 25_001: 174, 33_334: 212}},
		{"MH", "2026-06", taxBySalary{7_500: 0, 7_501: 175, 10_000: 175, 10_001: 200}},
		{"MH", "2027-02", taxBySalary{10_000: 175, 10_001: 300}},
		{"MZ", "2026-06", taxBySalary{5_000: 0, 5_001: 75, 8_000: 75, 10_000: 120, 12_000: 150, 15_000: 180, 20_000: 195, 20_001: 208}},
		{"NL", "2026-06", taxBySalary{3_999: 0, 4_000: 35, 4_999: 35, 6_999: 75, 8_999: 110, 11_999: 180, 12_000: 208}},
		{"SK", "2026-06", taxBySalary{20_000: 0, 20_001: 125, 30_000: 125, 40_000: 150, 40_001: 200}},
		{"TN", "2026-08", taxBySalary{3_500: 0, 3_501: 180, 5_000: 180, 7_500: 425, 10_000: 930, 12_500: 1_025, 12_501: 1_250}},
		{"TN", "2027-01", taxBySalary{12_501: 1_250}},
		{"TN", "2027-02", taxBySalary{12_501: 0}},
		{"TR", "2026-06", taxBySalary{7_500: 0, 7_501: 150, 15_000: 150, 15_001: 208}},
		{"WB", "2026-09", taxBySalary{10_000: 0, 15_000: 110, 25_000: 130, 40_000: 150, 40_001: 200}},
		{"WB", "2026-10", taxBySalary{20_000: 0, 20_001: 100, 30_000: 100, 50_000: 140, 1_00_000: 170, 1_00_001: 208}},
		{"DL", "2026-06", taxBySalary{1_00_000: 0}},
		{"OD", "2026-06", taxBySalary{1_00_000: 0}},
	} {
		t.Run(row.state+" "+row.month, func(t *testing.T) {
			for salary, expected := range row.expected {
				assert.Equal(t, expected, calculateTaxRupees(row.state, row.month, salary, statutory.ProfessionalTaxInput{}), "salary %d", salary)
			}
		})
	}
}

func TestMaharashtraExemptsWomenUpTo25000(t *testing.T) {
	woman := statutory.ProfessionalTaxInput{IsWoman: true}
	assert.Zero(t, calculateTaxRupees("MH", "2026-06", 25_000, woman))
	assert.EqualValues(t, 200, calculateTaxRupees("MH", "2026-06", 25_001, woman))
}

func TestPunjabTaxesOnlyIncomeTaxPayers(t *testing.T) {
	assert.Zero(t, calculateTaxRupees("PB", "2026-06", 50_000, statutory.ProfessionalTaxInput{}))
	assert.EqualValues(t, 200, calculateTaxRupees("PB", "2026-06", 1_50_000, statutory.ProfessionalTaxInput{PaysIncomeTax: true}))
}

func TestHalfYearIncomeStartsWithTheJoiningMonth(t *testing.T) {
	joiner := statutory.ProfessionalTaxInput{JoiningMonth: civil.MustParseMonth("2026-08")}
	assert.EqualValues(t, 425, calculateTaxRupees("TN", "2026-08", 20_000, joiner))
}

func TestMonthWithoutEarningsHasNoProfessionalTax(t *testing.T) {
	schedule, _ := statutory.GetProfessionalTaxSchedule("MP", june)
	assert.Zero(t, schedule.CalculateTax(statutory.ProfessionalTaxInput{Month: june, MonthlyRate: 50_000 * rupee}))
}

func TestStatesWithDisputedSlabsLevyTheTaxButListNoSlabs(t *testing.T) {
	for _, state := range []string{"MN", "ML", "PY"} {
		schedule, isLevied := statutory.GetProfessionalTaxSchedule(state, june)
		assert.True(t, isLevied, state)
		assert.Empty(t, schedule.Slabs, state)
	}
}

func TestCompanySlabsReplaceTheStateSlabs(t *testing.T) {
	schedule, _ := statutory.GetProfessionalTaxSchedule("MN", june)
	schedule.Slabs = []statutory.ProfessionalTaxSlab{{UpTo: new(5_000 * rupee)}, {Amount: 100 * rupee}}
	require.NoError(t, statutory.ValidateProfessionalTaxSlabs(schedule.Slabs))
	assert.Equal(t, 100*rupee, schedule.CalculateTax(statutory.ProfessionalTaxInput{Month: june, Gross: 9_000 * rupee}))
}

func TestMalformedSlabsAreRefused(t *testing.T) {
	for name, slabs := range map[string][]statutory.ProfessionalTaxSlab{
		"empty":                {},
		"bounded last slab":    {{UpTo: new(rupee)}},
		"unbounded first slab": {{}, {}},
		"descending bounds":    {{UpTo: new(2 * rupee)}, {UpTo: new(rupee)}, {}},
		"fraction of a rupee":  {{Amount: 150}},
	} {
		assert.Error(t, statutory.ValidateProfessionalTaxSlabs(slabs), name)
	}
}
