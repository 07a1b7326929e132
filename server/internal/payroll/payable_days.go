package payroll

import (
	"kaamkaaj/api"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
)

const halfDay = FullDay / 2

// countAttendance starts from every employed day and takes away absence and unpaid leave.
// A day without a status, which has not ended or is untracked, is therefore payable.
func countAttendance(days []attendance.Day, halfDayIsHalfPay bool) Attendance {
	counts := Attendance{EmployedDayCount: len(days), PayableDays: HalfDays(len(days)) * FullDay}
	for index := range days {
		day := &days[index]
		switch day.Status {
		case api.AttendanceStatusPresent, api.AttendanceStatusLate:
			counts.WorkedDays += FullDay
		case api.AttendanceStatusHalfDay:
			counts.addHalfDay(day, halfDayIsHalfPay)
		case api.AttendanceStatusAbsent:
			counts.addUnpaidDay(day.Date, api.UnpaidReasonAbsent, FullDay)
		case api.AttendanceStatusOnLeave:
			counts.addLeave(day)
		case api.AttendanceStatusWeekOff:
			counts.WeekOffCount++
		case api.AttendanceStatusHoliday:
			counts.HolidayCount++
		default:
			if day.IsUntracked && day.HasEnded {
				counts.UntrackedDayCount++
			}
		}
	}
	return counts
}

// addHalfDay pays the other half as leave where a correction has left half a day of it in place.
func (a *Attendance) addHalfDay(day *attendance.Day, halfDayIsHalfPay bool) {
	a.WorkedDays += halfDay
	switch {
	case day.Leave.IsHalfDay:
		a.addLeaveDays(day, halfDay)
	case halfDayIsHalfPay:
		a.addUnpaidDay(day.Date, api.UnpaidReasonHalfDay, halfDay)
	}
}

func (a *Attendance) addLeave(day *attendance.Day) {
	length := FullDay
	if day.Leave.IsHalfDay {
		length = halfDay
	}
	a.addLeaveDays(day, length)
	switch {
	case day.IsOtherHalfAbsent:
		a.addUnpaidDay(day.Date, api.UnpaidReasonAbsent, halfDay)
	case day.Leave.IsHalfDay && day.HasPunches:
		a.WorkedDays += halfDay
	}
}

func (a *Attendance) addLeaveDays(day *attendance.Day, length HalfDays) {
	if day.Leave.IsPaid {
		a.PaidLeaveDays += length
	} else {
		a.addUnpaidDay(day.Date, api.UnpaidReasonUnpaidLeave, length)
	}
}

func (a *Attendance) addUnpaidDay(date civil.Date, reason api.UnpaidReason, length HalfDays) {
	a.UnpaidDays = append(a.UnpaidDays, UnpaidDay{Date: date, Reason: reason, Length: length})
	a.PayableDays -= length
}
