package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
)

const rupee = money.Rupee

// newInput returns a fully paid month of a member who joined long ago.
func newInput(month string, salaries ...member.SalaryStructure) *payroll.Input {
	input := &payroll.Input{
		Month: civil.MustParseMonth(month), State: api.StateCodeKA, Salaries: salaries,
		Member: &member.Member{Periods: []civil.Period{{From: civil.MustParseDate("2025-01-01")}}},
	}
	for date := input.Month.FirstDay(); date <= input.Month.LastDay(); date++ {
		input.Days = append(input.Days, attendance.Day{Date: date, Status: api.AttendanceStatusPresent, HasEnded: true})
	}
	return input
}

func newSalary(basicRupees, hraRupees int64) member.SalaryStructure {
	return member.SalaryStructure{Basic: basicRupees * rupee, HRA: hraRupees * rupee, PFOptIn: true}
}

func newRaise(date string, basicRupees, hraRupees int64) member.SalaryStructure {
	salary := newSalary(basicRupees, hraRupees)
	salary.EffectiveFrom = civil.MustParseDate(date)
	return salary
}

// withSettings changes the initial settings of input, for every month.
func withSettings(input *payroll.Input, change func(*payroll.Settings)) *payroll.Input {
	settings := payroll.NewInitialSettings(civil.MustParseMonth("2025-01"))
	change(&settings)
	input.Settings = payroll.SettingsHistory{settings}
	return input
}

func useLabourCode(settings *payroll.Settings) {
	*settings = settings.WithRuleSet(api.RuleSetLabourCode)
}

func TestPayableDaysFollowEachStatus(t *testing.T) {
	paidHalf, unpaidHalf := attendance.Leave{IsPaid: true, IsHalfDay: true}, attendance.Leave{IsHalfDay: true}
	onLeave := api.AttendanceStatusOnLeave
	for name, example := range map[string]struct {
		day      attendance.Day
		expected float64
	}{
		"late":                            {attendance.Day{Status: api.AttendanceStatusLate}, 30},
		"half day":                        {attendance.Day{Status: api.AttendanceStatusHalfDay}, 30},
		"holiday":                         {attendance.Day{Status: api.AttendanceStatusHoliday}, 30},
		"not ended":                       {attendance.Day{}, 30},
		"untracked":                       {attendance.Day{IsUntracked: true, HasEnded: true}, 30},
		"absent":                          {attendance.Day{Status: api.AttendanceStatusAbsent}, 29},
		"paid leave":                      {attendance.Day{Status: onLeave, Leave: attendance.Leave{IsPaid: true}}, 30},
		"unpaid leave that has not ended": {attendance.Day{Status: onLeave}, 29},
		"paid half leave, worked":         {attendance.Day{Status: onLeave, Leave: paidHalf, HasPunches: true}, 30},
		"paid half leave, absent":         {attendance.Day{Status: onLeave, Leave: paidHalf, IsOtherHalfAbsent: true}, 29.5},
		"unpaid half leave, worked":       {attendance.Day{Status: onLeave, Leave: unpaidHalf, HasPunches: true}, 29.5},
		"unpaid half leave, absent":       {attendance.Day{Status: onLeave, Leave: unpaidHalf, IsOtherHalfAbsent: true}, 29},
		"unpaid half leave, corrected":    {attendance.Day{Status: api.AttendanceStatusHalfDay, Leave: unpaidHalf, IsCorrected: true}, 29.5},
	} {
		t.Run(name, func(t *testing.T) {
			input := newInput("2026-06", newSalary(20_000, 10_000))
			example.day.Date = input.Days[8].Date
			input.Days[8] = example.day

			pay := payroll.CalculatePayslip(input)

			assert.Equal(t, example.expected, pay.Attendance.PayableDays.ToDays())
			assert.Equal(t, int64(example.expected*1_000)*rupee, pay.Gross)
		})
	}
}

func TestHalfDayIsHalfPayWhenSet(t *testing.T) {
	input := withSettings(newInput("2026-06", newSalary(20_000, 10_000)), func(s *payroll.Settings) { s.HalfDayIsHalfPay = true })
	input.Days[8].Status = api.AttendanceStatusHalfDay

	assert.Equal(t, 29_500*rupee, payroll.CalculatePayslip(input).Gross)
}

func TestAbsenceCostsTheRateOfItsOwnDate(t *testing.T) {
	input := newInput("2026-06", newSalary(20_000, 10_000), newRaise("2026-06-21", 24_000, 12_000))
	input.Days[24].Status = api.AttendanceStatusAbsent

	assert.Equal(t, 30_800*rupee, payroll.CalculatePayslip(input).Gross)
}

func TestOverriddenDaysEarnTheAverageRate(t *testing.T) {
	input := newInput("2026-06", newSalary(20_000, 10_000), newRaise("2026-06-21", 24_000, 12_000))
	input.Edits.PayableDays = new(15 * payroll.FullDay)

	assert.Equal(t, 16_000*rupee, payroll.CalculatePayslip(input).Gross)
}

func TestEarningLinesShareGrossByLargestRemainder(t *testing.T) {
	input := newInput("2026-07", member.SalaryStructure{Basic: 10_000 * rupee, HRA: 5_000 * rupee, Special: 3_000 * rupee})
	input.Days[0].Status, input.Days[1].Status = api.AttendanceStatusAbsent, api.AttendanceStatusAbsent
	input.Edits.Deductions = []payroll.Deduction{{Kind: api.DeductionKindOneOff, Label: "Uniform", Amount: 1_000 * rupee}}

	pay := payroll.CalculatePayslip(input)

	assert.Equal(t, payroll.Components{Basic: 9_355 * rupee, HRA: 4_677 * rupee, Special: 2_807 * rupee}, pay.Earnings)
	assert.Equal(t, []int64{16_839 * rupee, 127 * rupee, 15_712 * rupee}, []int64{pay.Gross, pay.ESI.Employee, pay.Net})
}

func TestESIRoundsUpOnlyAFraction(t *testing.T) {
	for basic, expected := range map[int64]int64{13_350: 101, 13_200: 99} {
		assert.Equal(t, expected*rupee, payroll.CalculatePayslip(newInput("2026-06", newSalary(basic, 0))).ESI.Employee)
	}
}

func TestESILimitIsTestedOnTheFullRateOfTheFirstDay(t *testing.T) {
	raised := newInput("2026-06", newSalary(21_000, 0), newRaise("2026-06-02", 30_000, 0))
	mostlyAbsent := newInput("2026-06", newSalary(21_001, 0))
	mostlyAbsent.Edits.PayableDays = new(payroll.FullDay)

	assert.True(t, payroll.CalculatePayslip(raised).ESI.IsCovered)
	assert.False(t, payroll.CalculatePayslip(mostlyAbsent).ESI.IsCovered)
}

func TestRuleSetsDiffer(t *testing.T) {
	raise := []member.SalaryStructure{newSalary(20_000, 0), newRaise("2026-11-01", 28_000, 0)}
	getPF := func(pay payroll.Pay) int64 { return pay.PF.Employee }
	getESI := func(pay payroll.Pay) int64 { return pay.ESI.Employee }
	getEmployerESI := func(pay payroll.Pay) int64 { return pay.ESI.Employer }
	for name, example := range map[string]struct {
		input                *payroll.Input
		getAmount            func(payroll.Pay) int64
		basicPay, labourCode int64
	}{
		"PF cap":                               {newInput("2026-10", newSalary(30_000, 0)), getPF, 1_800, 3_000},
		"PF on Code wages":                     {newInput("2026-10", newSalary(8_000, 12_000)), getPF, 960, 1_200},
		"PF before October 2026":               {newInput("2026-09", newSalary(30_000, 0)), getPF, 1_800, 1_800},
		"ESI test and base":                    {newInput("2026-10", newSalary(15_000, 10_000)), getESI, 0, 113},
		"ESI after a raise":                    {newInput("2027-03", raise...), getESI, 0, 210},
		"ESI in the next contribution period":  {newInput("2027-04", raise...), getESI, 0, 0},
		"ESI at 176 rupees a day":              {newInput("2026-10", newSalary(4_576, 0)), getESI, 35, 0},
		"employer's ESI at 176 rupees a day":   {newInput("2026-10", newSalary(4_576, 0)), getEmployerESI, 149, 149},
		"ESI of a member who was never within": {newInput("2027-03", newSalary(28_000, 0)), getESI, 0, 0},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, example.basicPay*rupee, example.getAmount(payroll.CalculatePayslip(example.input)))
			assert.Equal(t, example.labourCode*rupee, example.getAmount(payroll.CalculatePayslip(withSettings(example.input, useLabourCode))))
		})
	}
}

func TestSpecialAllowanceCanBeExcludedFromCodeWages(t *testing.T) {
	input := newInput("2026-10", member.SalaryStructure{Basic: 12_000 * rupee, Special: 6_000 * rupee, PFOptIn: true})

	assert.Equal(t, 18_000*rupee, payroll.CalculatePayslip(withSettings(input, useLabourCode)).PF.Wages)
	input.Settings[0].SpecialIsExcluded = true
	assert.Equal(t, 12_000*rupee, payroll.CalculatePayslip(input).PF.Wages)
}

func TestEmployerShareIsAllEPFFromAge58(t *testing.T) {
	input := newInput("2026-06", newSalary(20_000, 0))
	input.Member.DOB = new(civil.MustParseDate("1968-05-20"))

	pf := payroll.CalculatePayslip(input).PF

	assert.Equal(t, []int64{0, 1_800 * rupee}, []int64{pf.EPS, pf.EmployerEPF})
}

func TestUnregisteredBusinessDeductsNeitherPFNorESI(t *testing.T) {
	input := withSettings(newInput("2026-06", newSalary(12_000, 0)), func(s *payroll.Settings) { s.PFRegistered, s.ESIRegistered = false, false })

	assert.Equal(t, 12_000*rupee, payroll.CalculatePayslip(input).Net)
}

func TestProfessionalTaxFollowsStateAndGender(t *testing.T) {
	input := withSettings(newInput("2026-06", newSalary(22_000, 0)), func(s *payroll.Settings) { s.ProfessionalTaxEnabled = true })
	input.State = api.StateCodeMH

	assert.Equal(t, 200*rupee, payroll.CalculatePayslip(input).ProfessionalTax)
	input.Member.Gender = api.GenderFemale
	assert.Zero(t, payroll.CalculatePayslip(input).ProfessionalTax)
}

func TestAdvanceRecoveryStopsAtWhatTheRuleSetAllows(t *testing.T) {
	input := newInput("2026-10", member.SalaryStructure{Basic: 30_000 * rupee, MonthlyTDS: 1_000 * rupee})
	input.Advances = []payroll.Advance{{Amount: 50_000 * rupee, Instalment: 40_000 * rupee, FirstMonth: input.Month}}

	basicPay := payroll.CalculatePayslip(input)
	labourCode := payroll.CalculatePayslip(withSettings(input, useLabourCode))

	assert.Equal(t, []int64{0, 21_000 * rupee}, []int64{basicPay.Net, basicPay.AdvanceBalance})
	assert.Equal(t, []int64{15_000 * rupee, 36_000 * rupee}, []int64{labourCode.Net, labourCode.AdvanceBalance})
}
