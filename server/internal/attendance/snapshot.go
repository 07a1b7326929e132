package attendance

import (
	"context"
	"sort"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/schedule"
)

// punchEventsStatement identifies a member by position, because decoding a UUID costs more than the rest of a row.
const punchEventsStatement = `
	SELECT selected.position - 1, type, at, flags, accepted_flags
	FROM unnest(?::uuid[]) WITH ORDINALITY AS selected (member_id, position), LATERAL (
		SELECT type, at, sequence, flags, accepted_flags FROM punches
		WHERE company_id = ? AND member_id = selected.member_id AND at >= ? AND at < ?
		ORDER BY at, sequence
	) AS punches
	ORDER BY selected.position, at, sequence`

// maxFilteredMemberCount is the number of members above which planning a filter on their ids takes longer than
// loading the shifts, leave and corrections of the whole company.
const maxFilteredMemberCount = 100

type dayKey struct {
	MemberID uuid.UUID
	Date     civil.Date
}

// snapshot holds everything that decides the days of some members over a range of dates.
type snapshot struct {
	now         time.Time
	from, to    civil.Date
	company     company.Company
	calendar    *schedule.Calendar
	leave       leave.ApprovedByMember
	corrections map[dayKey]*Correction
	// punches holds each member's punches in time order.
	punches map[uuid.UUID][]PunchEvent
}

// LoadDays returns the employed days of each of members from from to to, in date order. It runs five queries.
func (s *Service) LoadDays(ctx context.Context, companyID uuid.UUID, members []member.Member, from, to civil.Date) (map[uuid.UUID][]Day, error) {
	records, err := s.loadSnapshot(ctx, companyID, member.GetIDs(members), from, to)
	if err != nil {
		return nil, err
	}
	daysByMember := make(map[uuid.UUID][]Day, len(members))
	for index := range members {
		daysByMember[members[index].ID] = records.evaluateDays(&members[index])
	}
	return daysByMember, nil
}

func (s *Service) loadSnapshot(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) (*snapshot, error) {
	records := &snapshot{now: s.deps.Clock(), from: from, to: to}
	filter := memberIDs
	if len(memberIDs) > maxFilteredMemberCount {
		filter = nil
	}
	var err error
	if records.company, err = s.deps.Companies.Load(ctx, companyID); err != nil {
		return nil, err
	}
	if records.calendar, err = s.deps.Schedule.LoadCalendar(ctx, companyID, filter); err != nil {
		return nil, err
	}
	if records.leave, err = s.deps.Leave.LoadApproved(ctx, companyID, filter, from, to); err != nil {
		return nil, err
	}
	var corrections []Correction
	if err = s.queryCorrections(ctx, companyID, filter, from, to).Find(&corrections).Error; err != nil {
		return nil, err
	}
	records.corrections = make(map[dayKey]*Correction, len(corrections))
	for index, correction := range corrections {
		records.corrections[dayKey{correction.MemberID, correction.Date}] = &corrections[index]
	}
	start, end := records.getPunchWindow(memberIDs)
	records.punches, err = s.loadPunchEvents(ctx, companyID, memberIDs, start, end)
	return records, err
}

// queryCorrections selects the corrections of memberIDs, or of every member when it is nil.
func (s *Service) queryCorrections(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) *gorm.DB {
	query := s.deps.DB.InCompany(ctx, companyID).Model(&Correction{}).Where("date BETWEEN ? AND ?", from, to)
	if memberIDs == nil {
		return query
	}
	return query.Where("member_id = ANY(?)", database.IDArray(memberIDs))
}

// loadPunchEvents scans the rows itself: a month of 500 members has 26,000, and GORM's reflection doubles the time.
func (s *Service) loadPunchEvents(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, start, end time.Time) (map[uuid.UUID][]PunchEvent, error) {
	rows, err := s.deps.DB.Session(ctx).Raw(punchEventsStatement, database.IDArray(memberIDs), companyID, start, end).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	// database/sql assigns these types directly, and converts any other through text.
	var position, flags, acceptedFlags int64
	var punchType string
	var at time.Time
	eventsByPosition := make([][]PunchEvent, len(memberIDs))
	for rows.Next() {
		if err := rows.Scan(&position, &punchType, &at, &flags, &acceptedFlags); err != nil {
			return nil, err
		}
		event := PunchEvent{Type: api.PunchType(punchType), At: at, Flags: FlagSet(flags), AcceptedFlags: FlagSet(acceptedFlags)}
		eventsByPosition[position] = append(eventsByPosition[position], event)
	}
	punches := make(map[uuid.UUID][]PunchEvent, len(memberIDs))
	for position, events := range eventsByPosition {
		punches[memberIDs[position]] = events
	}
	return punches, rows.Err()
}

// getPunchWindow returns a period that covers every work day of memberIDs in the snapshot.
func (r *snapshot) getPunchWindow(memberIDs []uuid.UUID) (start, end time.Time) {
	start, end = r.from.Start(), (r.to + 1).Start()
	for _, memberID := range memberIDs {
		if memberStart := r.calendar.GetWorkDayStart(memberID, r.from); memberStart.Before(start) {
			start = memberStart
		}
		if memberEnd := r.calendar.GetWorkDayEnd(memberID, r.to); memberEnd.After(end) {
			end = memberEnd
		}
	}
	return start, end
}

func (r *snapshot) evaluateDays(person *member.Member) []Day {
	days := make([]Day, 0, max(0, r.to-r.from+1))
	for date := r.from; date <= r.to; date++ {
		if person.IsEmployedOn(date) {
			days = append(days, r.evaluateDay(person, date))
		}
	}
	return days
}

func (r *snapshot) evaluateDay(person *member.Member, date civil.Date) Day {
	return EvaluateDay(r.buildDayInput(person, date), r.now)
}

func (r *snapshot) buildDayInput(person *member.Member, date civil.Date) DayInput {
	workDay := NewWorkDay(r.calendar, person.ID, date)
	_, isHoliday := r.calendar.GetHoliday(date)
	input := DayInput{
		WorkDay:     workDay,
		Punches:     selectWithin(r.punches[person.ID], workDay, func(punch PunchEvent) time.Time { return punch.At }),
		IsHoliday:   isHoliday,
		IsWeekOff:   workDay.Shift.IsWeekOff(date),
		IsUntracked: !person.IsTrackedOn(date) || r.company.IsReadOnlyOn(date),
	}
	if correction := r.corrections[dayKey{person.ID, date}]; correction != nil {
		input.Override = correction.toOverride()
	}
	if approved := r.leave.Find(person.ID, date); approved != nil {
		input.Leave = &Leave{IsPaid: approved.Paid, IsHalfDay: approved.HalfDay}
	}
	return input
}

// selectWithin returns the part of punches, which are in time order, that belongs to workDay.
func selectWithin[T any](punches []T, workDay WorkDay, getTime func(T) time.Time) []T {
	findFirstFrom := func(instant time.Time) int {
		return sort.Search(len(punches), func(index int) bool { return !getTime(punches[index]).Before(instant) })
	}
	return punches[findFirstFrom(workDay.Start):findFirstFrom(workDay.End)]
}
