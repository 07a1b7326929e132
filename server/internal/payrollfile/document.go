package payrollfile

import (
	"fmt"
	"strconv"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/payroll"
	"kaamkaaj/internal/statutory"
)

// documentBuilder words one slip in one language.
type documentBuilder struct {
	slip
	run        payroll.Run
	yearToDate payroll.Totals
	language   api.Language
}

// labelledValue is a field before translation. An empty value leaves the field out.
type labelledValue struct {
	label phrase
	value string
}

// buildDocument returns everything that a slip says. The screen, the shared print and the PDF only arrange it.
func buildDocument(run payroll.Run, source slip, yearToDate payroll.Totals, language api.Language) api.PayslipDocument {
	b := documentBuilder{slip: source, run: run, yearToDate: yearToDate, language: language}
	document := api.PayslipDocument{
		Language:              language,
		FileName:              formatSlipFileName(b.Month, b.Employee),
		Title:                 b.format(phraseTitle),
		Period:                b.formatMonth(b.Month),
		PaidOn:                b.PaidOn,
		EmployerName:          run.Employer.Name,
		EmployerAddress:       optional.OmitZero(run.Employer.Address),
		EmployeeName:          b.Employee.Name,
		EmployeeDetails:       b.buildEmployeeDetails(),
		PayDetails:            b.buildPayDetails(),
		Attendance:            b.buildAttendance(),
		UnpaidDays:            b.buildUnpaidDays(),
		Earnings:              b.buildEarnings(),
		Additions:             omitEmptySection(b.buildAdditions()),
		Deductions:            b.buildDeductions(),
		Net:                   b.buildNet(),
		NetInWords:            money.SpellEnglish(b.Pay.Net),
		EmployerContributions: omitEmptySection(b.buildEmployerContributions()),
		YearToDate:            b.buildYearToDate(),
		Notes:                 b.buildNotes(),
		Footer:                b.format(phraseFooter),
	}
	if language == api.LanguageHi {
		document.NetInWords = money.SpellHindi(b.Pay.Net)
	}
	if !run.IsFinalised() {
		document.DraftNotice = new(b.format(phraseDraftNotice))
	}
	return document
}

func (b documentBuilder) format(text phrase, args ...any) string {
	return text.format(b.language, args...)
}

func (b documentBuilder) formatMonth(month civil.Month) string {
	return month.FormatName(string(b.language))
}

func (b documentBuilder) buildGroup(title string, values []labelledValue) api.SlipFieldGroup {
	group := api.SlipFieldGroup{Title: title, Fields: []api.SlipField{}}
	for _, field := range values {
		if field.value != "" {
			group.Fields = append(group.Fields, api.SlipField{Label: b.format(field.label), Value: field.value})
		}
	}
	return group
}

func (b documentBuilder) buildEmployeeDetails() api.SlipFieldGroup {
	return b.buildGroup(b.format(phraseEmployeeDetails), []labelledValue{
		{phraseName, b.Employee.Name},
		{phraseRelativeName, b.Employee.RelativeName},
		{phraseDesignation, b.Employee.Designation},
		{phraseDepartment, b.Employee.Department},
		{phraseJoinedOn, b.Employee.JoinedOn.FormatIndian()},
		{phraseLastWorkingDay, formatOptionalDate(b.Employee.LastWorkingDay)},
		{phrasePAN, b.identifiers.Mask().PAN},
	})
}

func (b documentBuilder) buildPayDetails() api.SlipFieldGroup {
	var issuedOn *civil.Date
	if b.run.FinalisedAt != nil {
		issuedOn = new(civil.DateOf(*b.run.FinalisedAt))
	}
	masked := b.identifiers.Mask()
	return b.buildGroup(b.format(phrasePayDetails), []labelledValue{
		{phraseWagePeriod, b.format(phraseDateRange, b.Month.FirstDay().FormatIndian(), b.Month.LastDay().FormatIndian())},
		{phraseIssuedOn, formatOptionalDate(issuedOn)},
		{phrasePaymentMode, b.format(paymentModePhrases[b.Employee.PaymentMode])},
		{phraseBankAccount, masked.BankAccount},
		{phraseIFSC, b.Employee.IFSC},
		{phraseUAN, masked.UAN},
		{phraseESINumber, masked.ESINo},
	})
}

func (b documentBuilder) buildAttendance() api.SlipFieldGroup {
	attendance := b.Pay.Attendance
	var employedDays string
	if attendance.EmployedDayCount != b.Month.DayCount() {
		employedDays = strconv.Itoa(attendance.EmployedDayCount)
	}
	toHalfDays := func(dayCount int) payroll.HalfDays { return payroll.HalfDays(dayCount) * payroll.FullDay }
	return b.buildGroup(b.format(phraseAttendance), []labelledValue{
		{phraseDaysInMonth, strconv.Itoa(b.Month.DayCount())},
		{phraseEmployedDays, employedDays},
		{phrasePaidDays, formatDays(attendance.PayableDays)},
		{phraseUnpaidDays, formatDays(attendance.CountUnpaidDays())},
		{phraseWorkedDays, formatNonZero(attendance.WorkedDays, formatDays)},
		{phrasePaidLeave, formatNonZero(attendance.PaidLeaveDays, formatDays)},
		{phraseWeekOffs, formatNonZero(toHalfDays(attendance.WeekOffCount), formatDays)},
		{phraseHolidays, formatNonZero(toHalfDays(attendance.HolidayCount), formatDays)},
		{phraseOtherPaidDays, formatNonZero(toHalfDays(attendance.UntrackedDayCount), formatDays)},
	})
}

// buildUnpaidDays returns a field for each reason, which lists its dates.
func (b documentBuilder) buildUnpaidDays() api.SlipFieldGroup {
	var labels []string
	datesByLabel := map[string][]string{}
	for _, day := range b.Pay.Attendance.UnpaidDays {
		label := b.format(unpaidReasonPhrases[day.Reason])
		if day.Length < payroll.FullDay {
			label = b.format(phraseHalfDayOf, label)
		}
		if datesByLabel[label] == nil {
			labels = append(labels, label)
		}
		datesByLabel[label] = append(datesByLabel[label], day.Date.FormatIndian())
	}

	group := api.SlipFieldGroup{Title: b.format(phraseUnpaidDates), Fields: make([]api.SlipField, len(labels))}
	for index, label := range labels {
		group.Fields[index] = api.SlipField{Label: label, Value: strings.Join(datesByLabel[label], ", ")}
	}
	return group
}

func (b documentBuilder) buildYearToDate() api.SlipFieldGroup {
	totals := b.yearToDate
	year := statutory.GetFinancialYear(b.Month)
	yearName := fmt.Sprintf("%d-%02d", year.First.Year(), year.Last.Year()%100)
	otherDeductions := totals.Deductions - totals.PFEmployee - totals.ESIEmployee - totals.ProfessionalTax - totals.TDS
	return b.buildGroup(b.format(phraseYearToDate, yearName), []labelledValue{
		{phraseGross, money.Format(totals.Gross)},
		{phraseArrears, formatNonZero(totals.Arrears, money.Format)},
		{phrasePF, formatNonZero(totals.PFEmployee, money.Format)},
		{phraseESI, formatNonZero(totals.ESIEmployee, money.Format)},
		{phraseTDS, formatNonZero(totals.TDS, money.Format)},
		{phraseProfessionalTax, formatNonZero(totals.ProfessionalTax, money.Format)},
		{phraseOtherDeductions, formatNonZero(otherDeductions, money.Format)},
		{phraseNetSoFar, money.Format(totals.Net)},
	})
}

func (b documentBuilder) buildNotes() []string {
	notes := []string{}
	if attendance := b.Pay.Attendance; attendance.OverrideReason != "" {
		notes = append(notes, b.format(phraseOverrideNote, formatDays(attendance.PayableDays), attendance.OverrideReason))
	}
	if len(b.Pay.Rates) > 1 {
		for _, rate := range b.Pay.Rates {
			notes = append(notes, b.format(phraseRateNote, rate.From.FormatIndian(), rate.To.FormatIndian(), money.Format(rate.Sum())))
		}
	}
	if b.Pay.IsAdvanceSkipped {
		notes = append(notes, b.format(phraseAdvanceSkipped))
	}
	if b.Pay.AdvanceBalance > 0 {
		notes = append(notes, b.format(phraseAdvanceNote, money.Format(b.Pay.AdvanceBalance)))
	}
	return notes
}

func formatDays(days payroll.HalfDays) string { return strconv.FormatFloat(days.ToDays(), 'f', -1, 64) }

func formatOptionalDate(date *civil.Date) string {
	if date == nil {
		return ""
	}
	return date.FormatIndian()
}

func formatNonZero[Number ~int | ~int64](value Number, format func(Number) string) string {
	if value == 0 {
		return ""
	}
	return format(value)
}
