package payroll

import (
	"slices"
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/money"
	"kaamkaaj/internal/statutory"
)

const (
	// minWorkedMin is the least time that counts as having come to work.
	minWorkedMin = 60
	maxNetChange = 20 * money.Percent
	// tdsTolerance keeps the estimate's rounding from raising an item every month.
	tdsTolerance = 10 * money.Rupee
	daysPerWeek  = 7
)

// rowReview finds the review items of one member.
type rowReview struct {
	*row
	found              findings
	previousNet        int64
	taxHistory         TaxHistory
	pendingLeave       []civil.Date
	pendingCorrections []civil.Date
}

func (r rowReview) add(kind api.ReviewKind, item api.ReviewItem) {
	item.MemberID, item.MemberName = r.Member.ID, r.Member.Name
	r.found[kind] = append(r.found[kind], item)
}

func (r rowReview) inspect() {
	if r.pay.Net < 0 {
		r.add(api.ReviewKindNegativeNet, api.ReviewItem{Amount: new(r.pay.Net)})
	}
	if len(r.Days) > 0 && len(r.Salaries) == 0 {
		r.add(api.ReviewKindNoSalary, api.ReviewItem{})
	}
	if !r.earnsSalary() {
		return
	}
	r.addDates(api.ReviewKindPendingLeave, r.pendingLeave)
	r.addDates(api.ReviewKindPendingCorrections, r.pendingCorrections)
	r.addDates(api.ReviewKindUnreviewedFlags, r.findDates(func(day *attendance.Day) bool { return day.IsFlagged }))
	// With an override, HR has decided the month and its single days no longer change pay.
	if r.Edits.PayableDays == nil {
		r.inspectDays()
	}
	r.inspectAmounts()
	r.inspectPF()
	r.inspectTDS()
	r.inspectIdentifiers()
	r.inspectEmployment()
}

func (r rowReview) addDates(kind api.ReviewKind, dates []civil.Date) {
	if len(dates) > 0 {
		r.add(kind, api.ReviewItem{Date: &dates[0], Count: new(len(dates))})
	}
}

func (r rowReview) inspectDays() {
	counts := r.pay.Attendance
	if counts.UntrackedDayCount > 0 {
		r.add(api.ReviewKindUntrackedDays, api.ReviewItem{Count: new(counts.UntrackedDayCount)})
	}
	hasReasonForPay := counts.WorkedDays > 0 || counts.PaidLeaveDays > 0 || counts.UntrackedDayCount > 0 ||
		slices.ContainsFunc(r.Days, func(day attendance.Day) bool { return day.WorkedMin > 0 })
	if !hasReasonForPay && len(counts.UnpaidDays) > 0 && counts.PayableDays > 0 {
		r.add(api.ReviewKindNoWork, api.ReviewItem{Amount: new(r.pay.Gross)})
	}

	absences := r.findDates(func(day *attendance.Day) bool { return day.Status == api.AttendanceStatusAbsent })
	for index := range r.Days {
		day := &r.Days[index]
		if !day.HasEnded {
			continue
		}
		isOffDay := day.Status == api.AttendanceStatusWeekOff || day.Status == api.AttendanceStatusHoliday
		if day.Status == api.AttendanceStatusHalfDay && !day.IsCorrected && day.WorkedMin < minWorkedMin {
			r.add(api.ReviewKindShortDay, api.ReviewItem{Date: new(day.Date), Count: new(day.WorkedMin)})
		} else if isOffDay && day.WorkedMin >= minWorkedMin && !r.paysExtraDay(day.Date) {
			absences = r.addOffDayWork(day.Date, absences)
		}
	}
}

// addOffDayWork offers one of absences for a swap, and returns those that remain for other dates.
func (r rowReview) addOffDayWork(date civil.Date, absences []civil.Date) []civil.Date {
	dayPay := money.DivideHalfUp(r.getRateOn(date).Sum(), int64(r.Month.DayCount()))
	item := api.ReviewItem{Date: &date, Amount: &dayPay}
	if index := slices.IndexFunc(absences, func(absence civil.Date) bool { return getMonday(absence) == getMonday(date) }); index >= 0 {
		item.SwapDate = new(absences[index])
		absences = slices.Delete(absences, index, index+1)
	}
	r.add(api.ReviewKindOffDayWork, item)
	return absences
}

func getMonday(date civil.Date) civil.Date {
	return date.AddDays(-int(date.Weekday()-time.Monday+daysPerWeek) % daysPerWeek)
}

func (r rowReview) paysExtraDay(date civil.Date) bool {
	return slices.ContainsFunc(r.Edits.Additions, func(line Addition) bool {
		return line.Kind == api.AdditionKindExtraDay && line.Date != nil && *line.Date == date
	})
}

func (r rowReview) inspectAmounts() {
	if r.pay.RuleSet == api.RuleSetLabourCode && r.pay.Deductions > statutory.CalculateDeductionLimit(r.pay.Gross) {
		r.add(api.ReviewKindDeductionsAboveHalf, api.ReviewItem{Amount: new(r.pay.Deductions)})
	}
	change := max(r.pay.Net-r.previousNet, r.previousNet-r.pay.Net)
	if r.previousNet > 0 && change > maxNetChange.ApplyExact(r.previousNet) {
		r.add(api.ReviewKindNetMoved, api.ReviewItem{Amount: new(r.pay.Net), PreviousAmount: new(r.previousNet)})
	}
}

// inspectPF lists a member for whom PF is compulsory but switched off, as it is after an import without that column.
// Only the first slip is questioned, so that a deliberate exception is not raised every month.
func (r rowReview) inspectPF() {
	settings := r.Settings.getApplicable(r.Month)
	if len(r.Settings) == 0 || !settings.PFRegistered || r.pay.PF.IsCovered || r.previousNet != 0 {
		return
	}
	if wages := settings.calculatePFWages(r.getRateOn(r.Days[0].Date)); wages > 0 && wages <= settings.PFWageCap {
		r.add(api.ReviewKindNotInPf, api.ReviewItem{})
	}
}

func (r rowReview) inspectTDS() {
	if r.Member.OldTaxRegime || r.pay.IsTDSOverridden {
		return
	}
	hasPAN := r.Member.PAN != ""
	estimate := EstimateTDS(&r.Input, r.pay.Gross+r.pay.Arrears, r.taxHistory, hasPAN)
	// TDS on a salary that was never taxable is HR's choice, not the remainder of an earlier estimate.
	isVoluntary := estimate == 0 && !slices.ContainsFunc(r.Salaries, r.isTaxable)
	if !isVoluntary && max(estimate-r.pay.TDS, r.pay.TDS-estimate) > tdsTolerance {
		r.add(api.ReviewKindTdsEstimate, api.ReviewItem{Amount: &estimate, PreviousAmount: new(r.pay.TDS), PanMissing: new(!hasPAN)})
	}
}

func (r rowReview) inspectIdentifiers() {
	if r.Member.PaymentMode == api.PaymentModeBank && (r.Member.BankAccount == "" || r.Member.IFSC == "") {
		r.add(api.ReviewKindMissingBankAccount, api.ReviewItem{})
	}
	if r.pay.PF.IsCovered && r.Member.UAN == "" {
		r.add(api.ReviewKindMissingUan, api.ReviewItem{})
	}
	if r.pay.ESI.IsCovered && r.Member.ESINo == "" {
		r.add(api.ReviewKindMissingEsiNumber, api.ReviewItem{})
	}
}

func (r rowReview) inspectEmployment() {
	for _, period := range r.Member.Periods {
		if period.From.Month() == r.Month {
			r.add(api.ReviewKindJoiner, api.ReviewItem{Date: new(period.From)})
		}
		if period.To != nil && period.To.Month() == r.Month {
			r.add(api.ReviewKindLeaver, api.ReviewItem{Date: period.To})
		}
	}
}

func (r rowReview) findDates(matches func(day *attendance.Day) bool) []civil.Date {
	var dates []civil.Date
	for index := range r.Days {
		if matches(&r.Days[index]) {
			dates = append(dates, r.Days[index].Date)
		}
	}
	return dates
}
