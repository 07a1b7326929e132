package attendance

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/schedule"
)

// WorkDay is the period from Start up to, but excluding, End whose punches belong to Date.
type WorkDay struct {
	Date       civil.Date
	Start, End time.Time
	Shift      schedule.Terms
}

// NewWorkDay returns the member's work day of date.
func NewWorkDay(calendar *schedule.Calendar, memberID uuid.UUID, date civil.Date) WorkDay {
	start, end, shift := calendar.GetWorkDay(memberID, date)
	return WorkDay{Date: date, Start: start, End: end, Shift: shift}
}

// HasEnded reports whether the work day is over at now.
func (w *WorkDay) HasEnded(now time.Time) bool { return !now.Before(w.End) }

// Hours is a pair of times of day. An Out before In is on the next date.
type Hours struct {
	In, Out civil.TimeOfDay
}

// ResolveHours returns the instants of hours. In is on the adjacent date when only that places it within the work day,
// as for an arrival after midnight on a night shift.
func (w *WorkDay) ResolveHours(hours Hours) (inAt, outAt time.Time) {
	date := w.Date
	if date.At(hours.In).Before(w.Start) && !w.HasEnded((date + 1).At(hours.In)) {
		date++
	} else if w.HasEnded(date.At(hours.In)) {
		date--
	}
	if hours.Out < hours.In {
		return date.At(hours.In), (date + 1).At(hours.Out)
	}
	return date.At(hours.In), date.At(hours.Out)
}

// isPlausible reports whether the hours last from 1 minute to 20 hours, the longest shift with its overtime.
func (h Hours) isPlausible() bool {
	const minutesPerDay, maxLengthMin = 24 * 60, 20 * 60
	lengthMin := (h.Out - h.In + minutesPerDay) % minutesPerDay
	return lengthMin > 0 && lengthMin <= maxLengthMin
}
