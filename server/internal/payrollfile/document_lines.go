package payrollfile

import (
	"cmp"
	"slices"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/statutory"
)

type salaryComponent struct {
	label     phrase
	getAmount func(payroll.Components) int64
}

var salaryComponents = []salaryComponent{
	{phraseBasic, func(c payroll.Components) int64 { return c.Basic }},
	{phraseHRA, func(c payroll.Components) int64 { return c.HRA }},
	{phraseSpecial, func(c payroll.Components) int64 { return c.Special }},
	{phraseOtherAllowances, func(c payroll.Components) int64 { return c.OtherAllowances }},
}

func (b documentBuilder) buildEarnings() api.SlipSection {
	section := api.SlipSection{
		Title: b.format(phraseEarnings), RateLabel: new(b.format(phraseMonthlyRate)), AmountLabel: new(b.format(phraseEarned)),
		Lines: []api.SlipLine{}, TotalLabel: b.format(phraseGross), Total: b.Pay.Gross,
	}
	for _, component := range salaryComponents {
		isInRate := func(rate payroll.MonthlyRate) bool { return component.getAmount(rate.Components) > 0 }
		if !slices.ContainsFunc(b.Pay.Rates, isInRate) {
			continue
		}
		section.Lines = append(section.Lines, api.SlipLine{
			Label:       b.format(component.label),
			MonthlyRate: new(component.getAmount(getLatestRate(&b.Pay))),
			Amount:      component.getAmount(b.Pay.Earnings),
			Explanation: b.explainEarning(component),
		})
	}
	// "Basic" means nothing to someone whose salary has no other part.
	if len(section.Lines) == 1 && b.Pay.Earnings.Basic == b.Pay.Gross && !b.Pay.PF.IsCovered {
		section.Lines[0].Label = b.format(phraseSalary)
	}
	return section
}

func (b documentBuilder) explainEarning(component salaryComponent) string {
	rates, attendance, dayCount := b.Pay.Rates, b.Pay.Attendance, b.Month.DayCount()
	formatRate := func(rate payroll.MonthlyRate) string { return money.Format(component.getAmount(rate.Components)) }

	var terms []string
	switch {
	case len(rates) == 1 && attendance.PayableDays == payroll.HalfDays(dayCount)*payroll.FullDay:
		return b.format(phraseFullMonth, formatRate(rates[0]), dayCount)
	case len(rates) == 1:
		terms = append(terms, b.format(phraseProratedTerm, formatRate(rates[0]), formatDays(attendance.PayableDays), dayCount))
	case attendance.OverrideReason != "":
		// Days that HR set have no dates, so they earn the average rate.
		terms = append(terms, b.format(phraseAverageTerm, formatDays(attendance.PayableDays), dayCount))
	default:
		for _, rate := range rates {
			terms = append(terms, b.format(phraseProratedTerm, formatRate(rate), formatDays(rate.PayableDays), dayCount))
		}
	}
	return b.format(phraseProrated, strings.Join(terms, " + "), money.Format(component.getAmount(b.Pay.Earnings)))
}

func (b documentBuilder) buildAdditions() api.SlipSection {
	section := api.SlipSection{Title: b.format(phraseAdditions), TotalLabel: b.format(phraseTotalAdded), Total: b.Pay.Arrears}
	for _, addition := range b.Pay.Additions {
		label, explanation := b.describeAddition(addition)
		section.Lines = append(section.Lines, api.SlipLine{Label: cmp.Or(addition.Label, label), Amount: addition.Amount, Explanation: explanation})
	}
	return section
}

func (b documentBuilder) describeAddition(addition payroll.Addition) (label, explanation string) {
	switch {
	case addition.Kind == api.AdditionKindPreviousMonth:
		return b.describeAdjustment(phraseUnderpaid, addition.Amount)
	case addition.Kind == api.AdditionKindExtraDay && addition.Date != nil:
		return b.format(phraseExtraDay), b.format(phraseExtraDayPay, addition.Date.FormatIndian())
	case addition.Kind == api.AdditionKindBonus:
		return b.format(phraseBonus), b.format(phraseOneOffAddition)
	default:
		return b.format(phraseArrear), b.format(phraseOneOffAddition)
	}
}

func (b documentBuilder) describeAdjustment(reason phrase, amount int64) (label, explanation string) {
	previousMonth := b.formatMonth(b.Month - 1)
	return b.format(phraseAdjustment, previousMonth), b.format(reason, previousMonth, money.Format(amount))
}

func (b documentBuilder) buildDeductions() api.SlipSection {
	lines := []api.SlipLine{
		{Label: b.format(phrasePF), Amount: b.Pay.PF.Employee, Explanation: b.explainPF()},
		{Label: b.format(phraseESI), Amount: b.Pay.ESI.Employee, Explanation: b.explainESI(b.Pay.ESI.EmployeeRate)},
		{Label: b.format(phraseTDS), Amount: b.Pay.TDS, Explanation: b.format(phraseTDSExplanation, money.Format(b.yearToDate.TDS))},
	}
	for _, deduction := range b.Pay.OtherDeductions {
		label, explanation := b.describeDeduction(deduction)
		lines = append(lines, api.SlipLine{Label: cmp.Or(deduction.Label, label), Amount: deduction.Amount, Explanation: explanation})
	}
	return api.SlipSection{
		Title: b.format(phraseDeductions), Lines: dropZeroLines(lines),
		TotalLabel: b.format(phraseTotalDeductions), Total: b.Pay.Deductions,
	}
}

func (b documentBuilder) describeDeduction(deduction payroll.Deduction) (label, explanation string) {
	switch {
	case deduction.Kind == api.DeductionKindProfessionalTax:
		return b.format(phraseProfessionalTax), b.format(phraseStateTax, money.Format(deduction.Amount))
	case deduction.Kind == api.DeductionKindPreviousMonth:
		return b.describeAdjustment(phraseOverpaid, deduction.Amount)
	case deduction.Kind == api.DeductionKindAdvance && b.Pay.AdvanceBalance > 0:
		return b.format(phraseAdvanceRecovery), b.format(phraseAdvanceBalance, money.Format(b.Pay.AdvanceBalance))
	case deduction.Kind == api.DeductionKindAdvance:
		return b.format(phraseAdvanceRecovery), b.format(phraseAdvanceRepaid)
	default:
		return b.format(phraseOneOff), b.format(phraseOneOffDeduction)
	}
}

func (b documentBuilder) explainPF() string {
	pf := b.Pay.PF
	base := b.describeWages(phraseBasicBase, pf.EarnedWages)
	if pf.EarnedWages > pf.WageCap {
		return b.format(phraseCappedPF, pf.Rate, money.Format(pf.Wages), base)
	}
	return b.format(phrasePFExplanation, pf.Rate, base)
}

func (b documentBuilder) explainESI(rate money.Rate) string {
	return b.format(phraseESIExplanation, rate, b.describeWages(phraseGrossBase, b.Pay.ESI.Wages))
}

// describeWages names the amount to which a rate applied. basicPayBase names it under the basicPay rule set.
func (b documentBuilder) describeWages(basicPayBase phrase, wages int64) string {
	if b.Pay.RuleSet == api.RuleSetLabourCode {
		return b.format(phraseCodeWagesBase, money.Format(wages))
	}
	return b.format(basicPayBase, money.Format(wages))
}

func (b documentBuilder) buildEmployerContributions() api.SlipSection {
	pf, esi, rates := b.Pay.PF, b.Pay.ESI, statutory.GetPFRates(b.Month)
	epfExplanation := b.format(phrasePFExplanation, pf.Rate, money.Format(pf.Wages))
	if pf.EPS > 0 {
		epfExplanation = b.format(phraseEmployerEPFNote, pf.Rate, money.Format(pf.Wages), money.Format(pf.EPS))
	}
	return api.SlipSection{
		Title: b.format(phraseEmployerShare),
		Lines: dropZeroLines([]api.SlipLine{
			{Label: b.format(phraseEmployerEPF), Amount: pf.EmployerEPF, Explanation: epfExplanation},
			{Label: b.format(phraseEPS), Amount: pf.EPS, Explanation: b.format(phraseEPSNote, rates.EPSRate, money.Format(pf.EPSWages))},
			{Label: b.format(phraseEDLI), Amount: pf.EDLI, Explanation: b.format(phraseEDLINote, rates.EDLIRate, money.Format(pf.EDLIWages))},
			{Label: b.format(phraseEmployerESI), Amount: esi.Employer, Explanation: b.explainESI(esi.EmployerRate)},
		}),
		TotalLabel: b.format(phraseEmployerTotal),
		Total:      b.Pay.GetEmployerContributions(),
	}
}

func (b documentBuilder) buildNet() api.SlipLine {
	gross, deductions, net := money.Format(b.Pay.Gross), money.Format(b.Pay.Deductions), money.Format(b.Pay.Net)
	line := api.SlipLine{Label: b.format(phraseNet), Amount: b.Pay.Net, Explanation: b.format(phraseNetExplanation, gross, deductions, net)}
	if b.Pay.Arrears > 0 {
		line.Explanation = b.format(phraseNetWithAddition, gross, money.Format(b.Pay.Arrears), deductions, net)
	}
	return line
}

// getLatestRate returns the monthly salary at the end of the month. It is zero on a slip without rates.
func getLatestRate(pay *payroll.Pay) payroll.Components {
	if len(pay.Rates) == 0 {
		return payroll.Components{}
	}
	return pay.Rates[len(pay.Rates)-1].Components
}

func dropZeroLines(lines []api.SlipLine) []api.SlipLine {
	return slices.DeleteFunc(lines, func(line api.SlipLine) bool { return line.Amount == 0 })
}

func omitEmptySection(section api.SlipSection) *api.SlipSection {
	if len(section.Lines) == 0 {
		return nil
	}
	return &section
}
