package schedule

import (
	"time"

	"github.com/google/uuid"

	"kaamkaaj/internal/civil"
)

const (
	// overtimeAllowance is how long after its shift's end a work day still takes punches.
	overtimeAllowance = 4 * time.Hour
	// earlyArrivalAllowance is how long before its shift's start a work day takes punches, at least.
	earlyArrivalAllowance = 2 * time.Hour
)

// Calendar answers which shift, week-off or holiday applies to a member on any date.
type Calendar struct {
	termsByShift        map[uuid.UUID][]Terms
	assignmentsByMember map[uuid.UUID][]Assignment
	holidaysByDate      map[civil.Date]Holiday
}

// NewCalendar indexes terms and assignments, which must be in ascending order of EffectiveFrom.
func NewCalendar(terms []Terms, assignments []Assignment, holidays []Holiday) *Calendar {
	calendar := &Calendar{
		termsByShift:        map[uuid.UUID][]Terms{},
		assignmentsByMember: make(map[uuid.UUID][]Assignment, len(assignments)),
		holidaysByDate:      make(map[civil.Date]Holiday, len(holidays)),
	}
	for _, entry := range terms {
		calendar.termsByShift[entry.ShiftID] = append(calendar.termsByShift[entry.ShiftID], entry)
	}
	for _, entry := range assignments {
		calendar.assignmentsByMember[entry.MemberID] = append(calendar.assignmentsByMember[entry.MemberID], entry)
	}
	for _, holiday := range holidays {
		calendar.holidaysByDate[holiday.Date] = holiday
	}
	return calendar
}

// GetShift returns the terms that apply to the member on date, or zero Terms for a member who was not loaded.
func (c *Calendar) GetShift(memberID uuid.UUID, date civil.Date) Terms {
	assignments := c.assignmentsByMember[memberID]
	if len(assignments) == 0 {
		return Terms{}
	}
	assignment := civil.FindEffective(assignments, date, func(entry Assignment) civil.Date { return entry.EffectiveFrom })
	return civil.FindEffective(c.termsByShift[assignment.ShiftID], date, func(entry Terms) civil.Date { return entry.EffectiveFrom })
}

// GetUpcomingAssignment returns the member's first move to another shift after date.
func (c *Calendar) GetUpcomingAssignment(memberID uuid.UUID, date civil.Date) (Assignment, bool) {
	for index, assignment := range c.assignmentsByMember[memberID] {
		if index > 0 && assignment.EffectiveFrom > date {
			return assignment, true
		}
	}
	return Assignment{}, false
}

// GetHoliday returns the holiday on date, if there is one.
func (c *Calendar) GetHoliday(date civil.Date) (Holiday, bool) {
	holiday, isHoliday := c.holidaysByDate[date]
	return holiday, isHoliday
}

// IsWorkingDay reports whether date is neither a holiday nor the member's week-off.
func (c *Calendar) IsWorkingDay(memberID uuid.UUID, date civil.Date) bool {
	_, isHoliday := c.holidaysByDate[date]
	return !isHoliday && !c.GetShift(memberID, date).IsWeekOff(date)
}

// GetWorkDayEnd returns the first instant after the member's work day of date, which is when the next one starts.
func (c *Calendar) GetWorkDayEnd(memberID uuid.UUID, date civil.Date) time.Time {
	return calculateWorkDayEnd(date, c.GetShift(memberID, date), c.GetShift(memberID, date+1))
}

// GetWorkDay returns GetWorkDayStart, GetWorkDayEnd and GetShift together, with fewer look-ups.
func (c *Calendar) GetWorkDay(memberID uuid.UUID, date civil.Date) (start, end time.Time, shift Terms) {
	shift = c.GetShift(memberID, date)
	return calculateWorkDayEnd(date-1, c.GetShift(memberID, date-1), shift), calculateWorkDayEnd(date, shift, c.GetShift(memberID, date+1)), shift
}

func calculateWorkDayEnd(date civil.Date, shift, nextShift Terms) time.Time {
	nextDate := date + 1
	end := nextDate.Start()
	if overtimeEnd := shift.GetEnd(date).Add(overtimeAllowance); overtimeEnd.After(end) {
		end = overtimeEnd
	}
	if latestEnd := nextShift.GetStart(nextDate).Add(-earlyArrivalAllowance); latestEnd.Before(end) {
		return latestEnd
	}
	return end
}

// GetWorkDayStart returns the first instant of the member's work day of date.
func (c *Calendar) GetWorkDayStart(memberID uuid.UUID, date civil.Date) time.Time {
	return c.GetWorkDayEnd(memberID, date-1)
}

// GetWorkDate returns the date of the member's work day that contains instant.
func (c *Calendar) GetWorkDate(memberID uuid.UUID, instant time.Time) civil.Date {
	date := civil.DateOf(instant)
	switch {
	case instant.Before(c.GetWorkDayStart(memberID, date)):
		return date - 1
	case instant.Before(c.GetWorkDayEnd(memberID, date)):
		return date
	default:
		return date + 1
	}
}
