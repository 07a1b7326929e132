package payrollfile

import (
	"io"
	"slices"

	"kaamkaaj/api"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/spreadsheet"
)

// Column widths, in characters.
const (
	nameColumnWidth   = 28
	detailColumnWidth = 18
)

// registerColumn has either getValue, or getAmount for a column that is totalled.
type registerColumn struct {
	title     phrase
	getValue  func(slip) any
	getAmount func(*payroll.Pay) int64
	// isRequired keeps a column of amounts even when all are zero.
	isRequired bool
}

func listRegisterColumns(language api.Language) []registerColumn {
	columns := []registerColumn{
		{title: phraseName, getValue: func(s slip) any { return s.Employee.Name }},
		{title: phraseDesignation, getValue: func(s slip) any { return s.Employee.Designation }},
		{title: phraseDepartment, getValue: func(s slip) any { return s.Employee.Department }},
		{title: phrasePaidDays, getValue: func(s slip) any { return s.Pay.Attendance.PayableDays.ToDays() }},
		{title: phraseUnpaidDays, getValue: func(s slip) any { return s.Pay.Attendance.CountUnpaidDays().ToDays() }},
		{title: phraseMonthlyRate, getAmount: func(p *payroll.Pay) int64 { return getLatestRate(p).Sum() }},
	}
	for _, component := range salaryComponents {
		columns = append(columns, registerColumn{title: component.label, getAmount: func(p *payroll.Pay) int64 { return component.getAmount(p.Earnings) }})
	}
	return append(columns, []registerColumn{
		{title: phraseGross, getAmount: func(p *payroll.Pay) int64 { return p.Gross }, isRequired: true},
		{title: phraseArrears, getAmount: func(p *payroll.Pay) int64 { return p.Arrears }},
		{title: phrasePF, getAmount: func(p *payroll.Pay) int64 { return p.PF.Employee }},
		{title: phraseESI, getAmount: func(p *payroll.Pay) int64 { return p.ESI.Employee }},
		{title: phraseTDS, getAmount: func(p *payroll.Pay) int64 { return p.TDS }},
		{title: phraseProfessionalTax, getAmount: func(p *payroll.Pay) int64 { return p.ProfessionalTax }},
		{title: phraseAdvanceRecovery, getAmount: sumAdvanceRecoveries},
		{title: phraseOtherDeductions, getAmount: func(p *payroll.Pay) int64 {
			return p.Deductions - p.PF.Employee - p.ESI.Employee - p.TDS - p.ProfessionalTax - sumAdvanceRecoveries(p)
		}},
		{title: phraseTotalDeductions, getAmount: func(p *payroll.Pay) int64 { return p.Deductions }, isRequired: true},
		{title: phraseNet, getAmount: getNet, isRequired: true},
		{title: phraseEmployerEPF, getAmount: func(p *payroll.Pay) int64 { return p.PF.EmployerEPF }},
		{title: phraseEPS, getAmount: func(p *payroll.Pay) int64 { return p.PF.EPS }},
		{title: phraseEDLI, getAmount: func(p *payroll.Pay) int64 { return p.PF.EDLI }},
		{title: phraseEmployerESI, getAmount: func(p *payroll.Pay) int64 { return p.ESI.Employer }},
		{title: phrasePaymentMode, getValue: func(s slip) any { return paymentModePhrases[s.Employee.PaymentMode].format(language) }},
		{title: phrasePaidOn, getValue: func(s slip) any { return formatOptionalDate(s.PaidOn) }},
	}...)
}

// writeRegister writes the wage register: a row for each slip, and a row of totals.
func writeRegister(output io.Writer, run payroll.Run, slips []slip, language api.Language) error {
	columns := slices.DeleteFunc(listRegisterColumns(language), func(column registerColumn) bool {
		return column.getAmount != nil && !column.isRequired && column.sumAmounts(slips) == 0
	})
	sheet := spreadsheet.Sheet{
		Name:  phraseRegister.format(language, run.Month),
		Total: make([]any, len(columns)),
		Rows: mapRows(slips, func(source slip) []any {
			row := make([]any, len(columns))
			for index, column := range columns {
				row[index] = column.getCell(source)
			}
			return row
		}),
	}
	for index, column := range columns {
		sheet.Columns = append(sheet.Columns, spreadsheet.Column{Title: column.title.format(language), Width: detailColumnWidth})
		if column.getAmount != nil {
			sheet.Total[index] = spreadsheet.Amount(column.sumAmounts(slips))
		}
	}
	sheet.Columns[0].Width, sheet.Total[0] = nameColumnWidth, phraseTotal.format(language)
	return spreadsheet.WriteXLSX(output, sheet)
}

func (c registerColumn) getCell(source slip) any {
	if c.getAmount != nil {
		return spreadsheet.Amount(c.getAmount(&source.Pay))
	}
	return c.getValue(source)
}

func (c registerColumn) sumAmounts(slips []slip) int64 {
	var sum int64
	for _, source := range slips {
		sum += c.getAmount(&source.Pay)
	}
	return sum
}

func sumAdvanceRecoveries(pay *payroll.Pay) int64 {
	var sum int64
	for _, deduction := range pay.OtherDeductions {
		if deduction.Kind == api.DeductionKindAdvance {
			sum += deduction.Amount
		}
	}
	return sum
}
