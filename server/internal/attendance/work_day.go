package attendance

import (
	"time"

	"kaamkaaj/internal/civil"
)

const (
	// overtimeWindow is how long after its shift's end a work day stays open.
	overtimeWindow = 4 * time.Hour
	// earlyArrivalWindow is how long before its shift's start a work day is open at the latest.
	earlyArrivalWindow = 2 * time.Hour
)

// TimeRange is a pair of times of day. An End that is not after Start is on the next date.
type TimeRange struct {
	Start, End civil.TimeOfDay
}

// Resolve returns the instants of the range that starts on date.
func (r TimeRange) Resolve(date civil.Date) (start, end time.Time) {
	if r.End <= r.Start {
		return date.At(r.Start), (date + 1).At(r.End)
	}
	return date.At(r.Start), date.At(r.End)
}

// Shift is the part of a shift that the attendance rules read.
type Shift struct {
	Hours    TimeRange
	GraceMin int
}

// ShiftLookup returns one member's shift on a date.
type ShiftLookup func(date civil.Date) Shift

// WorkDay is the period from Start up to, but excluding, End whose punches belong to Date.
// Consecutive work days neither overlap nor leave a gap.
type WorkDay struct {
	Date                 civil.Date
	Start, End           time.Time
	ShiftStart, ShiftEnd time.Time
	GraceMin             int
}

// NewWorkDay returns the work day of date.
func NewWorkDay(date civil.Date, getShift ShiftLookup) WorkDay {
	shift := getShift(date)
	shiftStart, shiftEnd := shift.Hours.Resolve(date)
	return WorkDay{
		Date:       date,
		Start:      calculateWorkDayEnd(date-1, getShift(date-1), shift),
		End:        calculateWorkDayEnd(date, shift, getShift(date+1)),
		ShiftStart: shiftStart,
		ShiftEnd:   shiftEnd,
		GraceMin:   shift.GraceMin,
	}
}

// FindWorkDay returns the work day that contains instant. It reads the shifts of up to two dates on either side.
func FindWorkDay(instant time.Time, getShift ShiftLookup) WorkDay {
	workDay := NewWorkDay(civil.DateOf(instant), getShift)
	switch {
	case instant.Before(workDay.Start):
		return NewWorkDay(workDay.Date-1, getShift)
	case workDay.HasEnded(instant):
		return NewWorkDay(workDay.Date+1, getShift)
	default:
		return workDay
	}
}

// HasEnded reports whether the work day is over at now.
func (w WorkDay) HasEnded(now time.Time) bool { return !now.Before(w.End) }

// Resolve returns the instants of hours within the work day, where a start after midnight can be on the next date.
func (w WorkDay) Resolve(hours TimeRange) (start, end time.Time) {
	date := w.Date
	if date.At(hours.Start).Before(w.Start) && (date + 1).At(hours.Start).Before(w.End) {
		date++
	} else if w.HasEnded(date.At(hours.Start)) {
		date--
	}
	return hours.Resolve(date)
}

func calculateWorkDayEnd(date civil.Date, shift, nextShift Shift) time.Time {
	_, shiftEnd := shift.Hours.Resolve(date)
	end := shiftEnd.Add(overtimeWindow)
	if midnight := (date + 1).Start(); end.Before(midnight) {
		end = midnight
	}
	if latestEnd := (date + 1).At(nextShift.Hours.Start).Add(-earlyArrivalWindow); end.After(latestEnd) {
		return latestEnd
	}
	return end
}
