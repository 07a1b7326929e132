package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
)

func drawRupees(t *rapid.T, maximum int64, label string) int64 {
	return rapid.Int64Range(1, maximum).Draw(t, label) * rupee
}

// drawSalary includes odd paise, and amounts up to the contract's limit.
func drawSalary(t *rapid.T, effectiveFrom civil.Date) member.SalaryStructure {
	amounts := rapid.Int64Range(0, rapid.SampledFrom([]int64{8_000 * rupee, money.Lakh, 10 * money.Crore}).Draw(t, "scale"))
	return member.SalaryStructure{
		EffectiveFrom: effectiveFrom, Basic: amounts.Draw(t, "basic"), HRA: amounts.Draw(t, "hra"), Special: amounts.Draw(t, "special"),
		OtherAllowances: amounts.Draw(t, "other"), MonthlyTDS: rapid.Int64Range(0, 900*rupee).Draw(t, "tds"), PFOptIn: rapid.Bool().Draw(t, "pf"),
	}
}

func drawInput(t *rapid.T, month civil.Month) *payroll.Input {
	raiseDate := month.FirstDay().AddDays(rapid.IntRange(0, 40).Draw(t, "raiseDay"))
	input := withSettings(newInput(month.String(), drawSalary(t, 0), drawSalary(t, raiseDate)), func(settings *payroll.Settings) {
		*settings = settings.WithRuleSet(rapid.SampledFrom([]api.RuleSet{api.RuleSetBasicPay, api.RuleSetLabourCode}).Draw(t, "ruleSet"))
		settings.HalfDayIsHalfPay = rapid.Bool().Draw(t, "halfPay")
		settings.ProfessionalTaxEnabled = rapid.Bool().Draw(t, "professionalTax")
	})
	statuses := rapid.SampledFrom([]api.AttendanceStatus{
		api.AttendanceStatusPresent, api.AttendanceStatusWeekOff, api.AttendanceStatusHalfDay, api.AttendanceStatusAbsent, api.AttendanceStatusOnLeave,
	})
	for index := range input.Days {
		input.Days[index].Status = statuses.Draw(t, "status")
	}
	input.Edits = payroll.Edits{
		Additions:          []payroll.Addition{{Kind: api.AdditionKindBonus, Amount: drawRupees(t, 5_000, "bonus")}},
		Deductions:         []payroll.Deduction{{Kind: api.DeductionKindOneOff, Amount: drawRupees(t, 5_000, "deduction")}},
		AcceptedDifference: rapid.Int64Range(-2_000, 2_000).Draw(t, "difference") * rupee,
	}
	return input
}

func drawMonth(t *rapid.T) civil.Month {
	return civil.MustParseMonth("2026-04") + civil.Month(rapid.IntRange(0, 23).Draw(t, "month"))
}

func drawAdvance(t *rapid.T, month civil.Month) payroll.Advance {
	return payroll.Advance{ID: uuid.New(), Amount: drawRupees(t, 90_000, "advance"), Instalment: drawRupees(t, 30_000, "instalment"), FirstMonth: month}
}

func sumWholeRupees(t *rapid.T, lines []int64) (sum int64) {
	for _, line := range lines {
		require.GreaterOrEqual(t, line, int64(0))
		require.Zero(t, line%rupee)
		sum += line
	}
	return sum
}

func TestLinesAreWholeRupeesThatAddUpToTheTotals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t, drawMonth(t))
		input.Advances = []payroll.Advance{drawAdvance(t, input.Month)}
		if rapid.Bool().Draw(t, "isOverridden") {
			input.Edits.PayableDays = new(payroll.HalfDays(rapid.IntRange(0, 56).Draw(t, "override")))
		}

		pay := payroll.CalculatePayslip(input)

		var additions []int64
		for _, line := range pay.Additions {
			additions = append(additions, line.Amount)
		}
		deductions := []int64{pay.PF.Employee, pay.ESI.Employee, pay.TDS}
		for _, line := range pay.OtherDeductions {
			deductions = append(deductions, line.Amount)
		}
		earnings := pay.Earnings
		require.Equal(t, pay.Gross, sumWholeRupees(t, []int64{earnings.Basic, earnings.HRA, earnings.Special, earnings.OtherAllowances}))
		require.Equal(t, pay.Arrears, sumWholeRupees(t, additions))
		require.Equal(t, pay.Deductions, sumWholeRupees(t, deductions))
		require.Equal(t, pay.Gross+pay.Arrears-pay.Deductions, pay.Net)
		require.Equal(t, pay.PF.Employee, pay.PF.EPS+pay.PF.EmployerEPF)
	})
}

func TestAnotherUnpaidDayNeverRaisesGross(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t, drawMonth(t))
		grossBefore := payroll.CalculatePayslip(input).Gross

		input.Days[rapid.IntRange(0, len(input.Days)-1).Draw(t, "absence")].Status = api.AttendanceStatusAbsent

		require.LessOrEqual(t, payroll.CalculatePayslip(input).Gross, grossBefore)
	})
}

func TestRecoveriesNeverExceedTheAdvance(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		firstMonth := drawMonth(t)
		advances := []payroll.Advance{drawAdvance(t, firstMonth), drawAdvance(t, firstMonth)}
		for month := firstMonth; month < firstMonth+6; month++ {
			input := drawInput(t, month)
			input.Advances = advances
			pay := payroll.CalculatePayslip(input)

			var balance int64
			for index := range advances {
				advance := &advances[index]
				for _, line := range pay.OtherDeductions {
					if line.AdvanceID == advance.ID {
						advance.Recovered += line.Amount
					}
				}
				require.LessOrEqual(t, advance.Recovered, advance.Amount)
				balance += advance.Amount - advance.Recovered
			}
			require.Equal(t, balance, pay.AdvanceBalance)
		}
	})
}

func TestAnAdvanceNeverMakesTheNetNegative(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		input := drawInput(t, drawMonth(t))
		netWithoutAdvance := payroll.CalculatePayslip(input).Net

		input.Advances = []payroll.Advance{drawAdvance(t, input.Month)}

		require.GreaterOrEqual(t, payroll.CalculatePayslip(input).Net, min(0, netWithoutAdvance))
	})
}
