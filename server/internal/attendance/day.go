// Package attendance records punches and corrections, and derives the status of each day from them.
package attendance

import (
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// fullDayMin is the worked time below which an ended day is a half day.
const fullDayMin = 4 * 60

// PunchEvent is the part of a punch that the rules read.
type PunchEvent struct {
	Type          api.PunchType
	At            time.Time
	Flags         FlagSet
	AcceptedFlags FlagSet
}

// Leave describes the approved leave on one date.
type Leave struct {
	IsPaid    bool
	IsHalfDay bool
}

// Override is the part of a correction that the rules read.
type Override struct {
	Status api.AttendanceStatus
	// Hours replaces the punched times when it is set.
	Hours *Hours
}

// DayInput is everything that decides one employed day of one member.
type DayInput struct {
	WorkDay WorkDay
	// Punches holds the work day's punches in time order.
	Punches     []PunchEvent
	Override    *Override
	Leave       *Leave
	IsHoliday   bool
	IsWeekOff   bool
	IsUntracked bool
}

// Day is the outcome of one employed day.
type Day struct {
	// InAt and OutAt are the first punch in and the final punch out, or the corrected times. Each is zero if absent.
	InAt, OutAt time.Time
	// Status is empty on an unended or untracked day that nothing else decides.
	Status    api.AttendanceStatus
	WorkedMin int
	// LateMin counts from the shift's start. It is 0 within the grace period.
	LateMin int
	Date    civil.Date
	Flags   FlagSet
	// IsFlagged reports a flag that is neither accepted nor settled by a correction.
	IsFlagged   bool
	IsUntracked bool
	HasEnded    bool
	HasPunches  bool
	IsCorrected bool
	// Leave is set when Status is onLeave, and for the half of a leave that a correction to halfDay leaves in place.
	Leave Leave
	// IsOtherHalfAbsent reports a half-day leave on a day that would otherwise be absent.
	IsOtherHalfAbsent bool
}

// EvaluateDay derives the status, worked time and flags of a day as of now.
func EvaluateDay(input DayInput, now time.Time) Day {
	day := Day{
		Date:        input.WorkDay.Date,
		IsUntracked: input.IsUntracked,
		HasEnded:    input.WorkDay.HasEnded(now),
		HasPunches:  len(input.Punches) > 0,
	}
	day.addPunches(input, now)

	switch {
	case input.Override != nil:
		day.applyOverride(input)
	case input.IsHoliday:
		day.Status = api.AttendanceStatusHoliday
	case input.IsWeekOff:
		day.Status = api.AttendanceStatusWeekOff
	case input.Leave != nil:
		day.Status = api.AttendanceStatusOnLeave
		day.Leave = *input.Leave
		day.IsOtherHalfAbsent = input.Leave.IsHalfDay && day.isUnattended()
	case day.HasPunches:
		day.LateMin = calculateLateMin(day.InAt, input.WorkDay)
		day.Status = day.gradeWork()
	case day.isUnattended():
		day.Status = api.AttendanceStatusAbsent
	}
	return day
}

// addPunches sums the periods between each "in" and the next "out". A backdated shift change can regroup
// punches so that they no longer alternate; a repeated "in" and an unmatched "out" then add no time.
func (d *Day) addPunches(input DayInput, now time.Time) {
	var worked time.Duration
	var openPunch *PunchEvent
	for index := range input.Punches {
		punch := &input.Punches[index]
		d.addFlags(punch.Flags, punch.AcceptedFlags)
		if punch.Type == api.PunchTypeIn && openPunch == nil {
			openPunch = punch
			if d.InAt.IsZero() {
				d.InAt = punch.At
			}
		} else if punch.Type == api.PunchTypeOut && openPunch != nil {
			worked += punch.At.Sub(openPunch.At)
			openPunch, d.OutAt = nil, punch.At
		}
	}
	if openPunch != nil {
		countedUntil := now
		if d.HasEnded {
			countedUntil = input.WorkDay.Shift.GetEnd(d.Date)
			d.addFlags(FlagNoPunchOut, openPunch.AcceptedFlags)
		}
		worked += max(0, countedUntil.Sub(openPunch.At))
		d.OutAt = time.Time{}
	}
	d.WorkedMin = int(worked / time.Minute)
}

func (d *Day) addFlags(flags, acceptedFlags FlagSet) {
	d.Flags |= flags
	d.IsFlagged = d.IsFlagged || flags&^acceptedFlags != 0
}

func (d *Day) applyOverride(input DayInput) {
	override := input.Override
	d.Status, d.IsCorrected, d.IsFlagged = override.Status, true, false
	if override.Hours != nil {
		d.InAt, d.OutAt = input.WorkDay.ResolveHours(*override.Hours)
		d.WorkedMin = int(d.OutAt.Sub(d.InAt) / time.Minute)
	}
	if override.Status == api.AttendanceStatusAbsent {
		// The punched times stay visible, so HR notices someone who arrived after being marked absent.
		d.WorkedMin = 0
	}
	if override.Status == api.AttendanceStatusHalfDay && input.Leave != nil && !input.IsHoliday && !input.IsWeekOff {
		d.Leave = Leave{IsPaid: input.Leave.IsPaid, IsHalfDay: true}
	}
}

func (d *Day) isUnattended() bool { return !d.HasPunches && d.HasEnded && !d.IsUntracked }

func (d *Day) gradeWork() api.AttendanceStatus {
	switch {
	case d.HasEnded && d.WorkedMin < fullDayMin:
		return api.AttendanceStatusHalfDay
	case d.LateMin > 0:
		return api.AttendanceStatusLate
	default:
		return api.AttendanceStatusPresent
	}
}

func calculateLateMin(arrival time.Time, workDay WorkDay) int {
	delayMin := int(arrival.Sub(workDay.Shift.GetStart(workDay.Date)) / time.Minute)
	if delayMin <= workDay.Shift.GraceMin {
		return 0
	}
	return delayMin
}

// GetCategory returns the status, or the reason why the day has none.
func (d *Day) GetCategory() api.AttendanceCategory {
	switch {
	case d.Status != "":
		return api.AttendanceCategory(d.Status)
	case d.IsUntracked:
		return api.AttendanceCategoryNotMarked
	default:
		return api.AttendanceCategoryNotYetIn
	}
}
