package member

import (
	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// setAttendanceMode applies mode from today. The day of a switch is untracked in either direction.
func (m *Member) setAttendanceMode(mode api.AttendanceMode, today civil.Date) {
	if mode == m.AttendanceMode {
		return
	}
	m.AttendanceMode = mode
	if mode == api.AttendanceModeManual {
		m.suspendTracking(UntrackedReasonManual, today)
	} else {
		m.resumeTracking(UntrackedReasonManual, today)
	}
}

func (m *Member) suspendTracking(reason UntrackedReason, from civil.Date) {
	m.UntrackedPeriods = append(m.UntrackedPeriods, UntrackedPeriod{Period: civil.Period{From: from}, Reason: reason})
}

// resumeTracking ends the open period of reason on lastUntrackedDate, or drops it if it would start later.
func (m *Member) resumeTracking(reason UntrackedReason, lastUntrackedDate civil.Date) {
	periods := []UntrackedPeriod{}
	for _, period := range m.UntrackedPeriods {
		if period.Reason == reason && period.To == nil {
			period.To = &lastUntrackedDate
		}
		if period.To == nil || period.From <= *period.To {
			periods = append(periods, period)
		}
	}
	m.UntrackedPeriods = periods
}
