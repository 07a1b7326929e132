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
			counts.WorkedDays += halfDay
			if halfDayIsHalfPay {
				counts.addUnpaidDay(day.Date, api.UnpaidReasonHalfDay, halfDay)
			}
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

func (a *Attendance) addLeave(day *attendance.Day) {
	length := FullDay
	if day.Leave.IsHalfDay {
		length = halfDay
	}
	if day.Leave.IsPaid {
		a.PaidLeaveDays += length
	} else {
		a.addUnpaidDay(day.Date, api.UnpaidReasonUnpaidLeave, length)
	}
	switch {
	case day.IsOtherHalfAbsent:
		a.addUnpaidDay(day.Date, api.UnpaidReasonAbsent, halfDay)
	case day.Leave.IsHalfDay && day.HasPunches:
		a.WorkedDays += halfDay
	}
}

func (a *Attendance) addUnpaidDay(date civil.Date, reason api.UnpaidReason, length HalfDays) {
	a.UnpaidDays = append(a.UnpaidDays, UnpaidDay{Date: date, Reason: reason, Length: length})
	a.PayableDays -= length
}
