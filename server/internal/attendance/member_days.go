package attendance

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
)

// ListMonth returns a member's employed days of a month. An employee may name only themselves.
func (s *Service) ListMonth(ctx context.Context, actor access.Actor, params api.ListAttendanceParams) (api.AttendanceList, error) {
	person, records, err := s.loadMemberSnapshot(ctx, actor, params.MemberID, params.Month.FirstDay(), params.Month.LastDay())
	if err != nil {
		return api.AttendanceList{}, err
	}
	days := records.evaluateDays(person)
	memberDays := make([]memberDay, len(days))
	for index, day := range days {
		memberDays[index] = memberDay{Day: day, member: person}
	}
	return s.presentList(ctx, records, memberDays, CountDays(days), database.Page{Limit: params.Limit, Cursor: params.Cursor})
}

// GetLog returns one day of a member, or NOT_EMPLOYED_ON_DATE. An employee may name only themselves.
func (s *Service) GetLog(ctx context.Context, actor access.Actor, params api.GetAttendanceLogParams) (api.AttendanceLog, error) {
	person, records, err := s.loadEmployedDay(ctx, actor, params.MemberID, params.Date)
	if err != nil {
		return api.AttendanceLog{}, err
	}
	input := records.buildDayInput(person, params.Date)
	days, err := s.presentDays(ctx, records, []memberDay{{Day: EvaluateDay(input, records.now), member: person}})
	if err != nil {
		return api.AttendanceLog{}, err
	}
	request, err := s.loadLatestRequest(ctx, actor.CompanyID, dayKey{person.ID, params.Date})
	if err != nil {
		return api.AttendanceLog{}, err
	}
	hasStarted := records.hasStarted(person.ID, params.Date)
	log := api.AttendanceLog{
		Day:               days[0],
		WorkDay:           presentWorkDay(input),
		CorrectionRequest: request,
		CanCorrect:        hasStarted && actor.IsManager() && actor.CheckNotOwnRecord(person.ID) == nil,
	}
	isPending := request != nil && request.Status == api.CorrectionRequestStatusPending
	log.CanRequestCorrection = hasStarted && person.ID == actor.MemberID && !log.CanCorrect && !isPending

	if correction := records.corrections[dayKey{person.ID, params.Date}]; correction != nil {
		author, err := s.deps.Members.Load(ctx, actor.CompanyID, correction.CorrectedBy)
		if err != nil {
			return api.AttendanceLog{}, err
		}
		log.CorrectedByName, log.CorrectedAt = &author.Name, new(correction.CorrectedAt.UTC())
	}
	return log, nil
}

// hasStarted reports whether the date or its work day has begun.
func (r *snapshot) hasStarted(memberID uuid.UUID, date civil.Date) bool {
	return date <= max(civil.DateOf(r.now), r.calendar.GetWorkDate(memberID, r.now))
}

func (s *Service) presentList(ctx context.Context, records *snapshot, days []memberDay, counts api.AttendanceCounts, page database.Page) (api.AttendanceList, error) {
	pageDays, nextCursor, err := database.SlicePage(days, page)
	if err != nil {
		return api.AttendanceList{}, err
	}
	items, err := s.presentDays(ctx, records, pageDays)
	return api.AttendanceList{Items: items, NextCursor: nextCursor, Counts: counts}, err
}

// loadMemberSnapshot returns the member that filter names, or the actor, with their records.
func (s *Service) loadMemberSnapshot(ctx context.Context, actor access.Actor, filter *uuid.UUID, from, to civil.Date) (*member.Member, *snapshot, error) {
	memberID, err := actor.ResolveMemberID(filter)
	if err != nil {
		return nil, nil, err
	}
	person, err := s.deps.Members.Load(ctx, actor.CompanyID, memberID)
	if err != nil {
		return nil, nil, err
	}
	records, err := s.loadSnapshot(ctx, actor.CompanyID, []uuid.UUID{memberID}, from, to)
	return &person, records, err
}

// loadEmployedDay is loadMemberSnapshot for one date, on which the member must be employed.
func (s *Service) loadEmployedDay(ctx context.Context, actor access.Actor, filter *uuid.UUID, date civil.Date) (*member.Member, *snapshot, error) {
	person, records, err := s.loadMemberSnapshot(ctx, actor, filter, date, date)
	if err == nil && !person.IsEmployedOn(date) {
		return nil, nil, newNotEmployedError(date)
	}
	return person, records, err
}
