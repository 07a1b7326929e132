package payroll

import (
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/money"
)

// Input is everything that decides one member's pay for one month.
type Input struct {
	Month    civil.Month
	State    api.StateCode
	Settings SettingsHistory
	Member   *member.Member
	Salaries member.SalaryHistory
	// Days holds the employed dates of Month in ascending order.
	Days  []attendance.Day
	Edits Edits
	// Advances holds the member's open advances, oldest first.
	Advances []Advance
}

// Edits is what HR entered for one member in one run. Amounts are whole rupees.
type Edits struct {
	Additions      []Addition  `json:"additions,omitempty"`
	Deductions     []Deduction `json:"deductions,omitempty"`
	PayableDays    *HalfDays   `json:"payableHalfDays,omitempty"`
	OverrideReason string      `json:"overrideReason,omitempty"`
	TDS            *int64      `json:"tds,omitempty"`
	// AcceptedDifference and DismissedDifference are the signed parts of the previous month's difference in net
	// that this slip settles, and that were settled elsewhere.
	AcceptedDifference  int64 `json:"acceptedDifference,omitempty"`
	DismissedDifference int64 `json:"dismissedDifference,omitempty"`
}

// CalculatePayslip returns a member's pay for a month. Every line is a whole number of rupees, and the lines add
// up to the totals.
func CalculatePayslip(input *Input) Pay {
	settings := input.Settings.getApplicable(input.Month)
	pay := Pay{RuleSet: settings.RuleSet}
	if input.earnsSalary() {
		pay.Attendance = countAttendance(input.Days, settings.HalfDayIsHalfPay)
		pay.Rates = groupRates(input, pay.Attendance.UnpaidDays)
		if input.Edits.PayableDays != nil {
			pay.Attendance.PayableDays, pay.Attendance.OverrideReason = *input.Edits.PayableDays, input.Edits.OverrideReason
		}
		pay.Earnings, pay.Gross = calculateEarnings(input, pay.Rates)
		pay.PF = calculatePF(input, settings, pay.Earnings)
		pay.ESI = calculateESI(input, settings, pay.Earnings)
		pay.TDS = money.RoundHalfUp(input.getClosingSalary().MonthlyTDS)
		pay.ProfessionalTax = calculateProfessionalTax(input, settings, pay.Gross)
	}
	if input.Edits.TDS != nil {
		pay.TDS, pay.IsTDSOverridden = *input.Edits.TDS, true
	}
	pay.Deductions = pay.PF.Employee + pay.ESI.Employee + pay.TDS
	pay.addDeduction(Deduction{Kind: api.DeductionKindProfessionalTax, Amount: pay.ProfessionalTax})
	pay.addManualLines(input.Edits)
	pay.recoverAdvances(input, settings)
	pay.Net = pay.Gross + pay.Arrears - pay.Deductions
	return pay
}

func (p *Pay) addManualLines(edits Edits) {
	for _, addition := range edits.Additions {
		p.addAddition(addition)
	}
	for _, deduction := range edits.Deductions {
		p.addDeduction(deduction)
	}
	p.addAddition(Addition{Kind: api.AdditionKindPreviousMonth, Amount: max(0, edits.AcceptedDifference)})
	p.addDeduction(Deduction{Kind: api.DeductionKindPreviousMonth, Amount: max(0, -edits.AcceptedDifference)})
}

func (p *Pay) addAddition(addition Addition) {
	if addition.Amount > 0 {
		p.Additions = append(p.Additions, addition)
		p.Arrears += addition.Amount
	}
}

func (p *Pay) addDeduction(deduction Deduction) {
	if deduction.Amount > 0 {
		p.OtherDeductions = append(p.OtherDeductions, deduction)
		p.Deductions += deduction.Amount
	}
}

// groupRates splits the employed dates into runs with the same monthly rate.
func groupRates(input *Input, unpaidDays []UnpaidDay) []MonthlyRate {
	var rates []MonthlyRate
	for index := range input.Days {
		date := input.Days[index].Date
		components := input.getRateOn(date)
		if len(rates) == 0 || rates[len(rates)-1].Components != components {
			rates = append(rates, MonthlyRate{Components: components, From: date})
		}
		rate := &rates[len(rates)-1]
		rate.To = date
		rate.PayableDays += FullDay
	}
	for _, unpaidDay := range unpaidDays {
		index := slices.IndexFunc(rates, func(rate MonthlyRate) bool { return unpaidDay.Date <= rate.To })
		rates[index].PayableDays -= unpaidDay.Length
	}
	return rates
}

// calculateEarnings pays each payable day at that day's rate. Overridden days have no dates, so they earn the
// average rate of the employed days.
func calculateEarnings(input *Input, rates []MonthlyRate) (earnings Components, gross int64) {
	var weighted Components
	divisor := int64(input.Month.DayCount()) * int64(FullDay)
	if override := input.Edits.PayableDays; override != nil {
		for index := range input.Days {
			weighted.addMultiple(input.getRateOn(input.Days[index].Date), *override)
		}
		divisor *= int64(len(input.Days))
	} else {
		for _, rate := range rates {
			weighted.addMultiple(rate.Components, rate.PayableDays)
		}
	}
	lines, gross := money.DivideShares([]int64{weighted.Basic, weighted.HRA, weighted.Special, weighted.OtherAllowances}, divisor)
	return Components{Basic: lines[0], HRA: lines[1], Special: lines[2], OtherAllowances: lines[3]}, gross
}

func (c *Components) addMultiple(rate Components, factor HalfDays) {
	c.Basic += rate.Basic * int64(factor)
	c.HRA += rate.HRA * int64(factor)
	c.Special += rate.Special * int64(factor)
	c.OtherAllowances += rate.OtherAllowances * int64(factor)
}

func (i *Input) earnsSalary() bool { return len(i.Days) > 0 && len(i.Salaries) > 0 }

// needsSlip is also true for a former member who has a difference to settle.
func (i *Input) needsSlip() bool { return i.earnsSalary() || i.Edits.AcceptedDifference != 0 }

func (i *Input) getRateOn(date civil.Date) Components {
	salary, _ := i.Salaries.GetStructure(date)
	return Components{Basic: salary.Basic, HRA: salary.HRA, Special: salary.Special, OtherAllowances: salary.OtherAllowances}
}

// getClosingSalary returns the structure of the last employed day, which decides the month's TDS and PF opt-in.
func (i *Input) getClosingSalary() member.SalaryStructure {
	salary, _ := i.Salaries.GetStructure(i.Days[len(i.Days)-1].Date)
	return salary
}

// getLastWorkingDay returns nil unless the member has left for good by the end of the month.
func (i *Input) getLastWorkingDay() *civil.Date {
	if date := i.Member.GetLastWorkingDay(); date != nil && *date <= i.Month.LastDay() {
		return date
	}
	return nil
}

// findEmployedDates returns the first of the member's employed dates in month, and their number.
func findEmployedDates(employee *member.Member, month civil.Month) (first civil.Date, count int) {
	firstDay, lastDay := month.FirstDay(), month.LastDay()
	for _, period := range slices.Backward(employee.Periods) {
		if !period.Overlaps(firstDay, lastDay) {
			continue
		}
		last := lastDay
		if period.To != nil {
			last = min(last, *period.To)
		}
		first = max(firstDay, period.From)
		count += int(last-first) + 1
	}
	return first, count
}
