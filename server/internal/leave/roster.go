package leave

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/schedule"
)

type memberDate struct {
	memberID uuid.UUID
	date     civil.Date
}

// roster knows on which dates some members were due to work.
type roster struct {
	members  map[uuid.UUID]member.Member
	calendar *schedule.Calendar
	// correctedCapacity is the leave that a corrected day still has room for.
	correctedCapacity map[memberDate]HalfDays
}

// loadRoster loads a roster that can count openRequests, and any of otherSpans for any of memberIDs.
// It omits an id that is not a member of the company.
func (s *Service) loadRoster(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, openRequests []Request, otherSpans ...Span) (roster, error) {
	loaded := roster{members: map[uuid.UUID]member.Member{}, correctedCapacity: map[memberDate]HalfDays{}}
	members, err := s.members.LoadRosterByIDs(ctx, companyID, memberIDs)
	if err != nil {
		return roster{}, err
	}
	for _, current := range members {
		loaded.members[current.ID] = current
	}
	if loaded.calendar, err = s.schedules.LoadCalendar(ctx, companyID, memberIDs); err != nil {
		return roster{}, err
	}
	spans := slices.Concat(listSpans(openRequests), otherSpans)
	if len(spans) == 0 {
		return loaded, nil
	}

	bounds := joinSpans(spans)
	correctedDays, err := s.corrections.LoadCorrectedDays(ctx, companyID, memberIDs, bounds.From, bounds.To)
	if err != nil {
		return roster{}, err
	}
	for _, day := range correctedDays {
		// An approval removes the absences that it covers, so only one that was marked afterwards gives leave back.
		if day.IsAbsent && !slices.ContainsFunc(openRequests, day.isApprovedIn) {
			continue
		}
		var capacity HalfDays
		if day.IsHalfDay {
			capacity = halfDay
		}
		loaded.correctedCapacity[memberDate{day.MemberID, day.Date}] = capacity
	}
	return loaded, nil
}

func (d CorrectedDay) isApprovedIn(request Request) bool {
	return request.MemberID == d.MemberID && request.Status == api.LeaveStatusApproved && request.Overlaps(Span{From: d.Date, To: d.Date})
}

func (r roster) getDayCapacity(memberID uuid.UUID) DayCapacity {
	current := r.members[memberID]
	return func(date civil.Date) HalfDays {
		if !current.IsEmployedOn(date) || !r.calendar.IsWorkingDay(memberID, date) {
			return 0
		}
		if capacity, isCorrected := r.correctedCapacity[memberDate{memberID, date}]; isCorrected {
			return capacity
		}
		return fullDay
	}
}

// listCountedDates returns the dates of span that consume leave.
func (r roster) listCountedDates(memberID uuid.UUID, span Span) []civil.Date {
	getCapacity := r.getDayCapacity(memberID)
	var dates []civil.Date
	for date := span.From; date <= span.To; date++ {
		if getCapacity(date) > 0 {
			dates = append(dates, date)
		}
	}
	return dates
}

// joinSpans returns the shortest span that contains spans, which must not be empty.
func joinSpans(spans []Span) Span {
	joined := Span{From: spans[0].From, To: spans[0].To}
	for _, span := range spans {
		joined.From, joined.To = min(joined.From, span.From), max(joined.To, span.To)
	}
	return joined
}

func listSpans(requests []Request) []Span {
	spans := make([]Span, len(requests))
	for index, request := range requests {
		spans[index] = request.Span
	}
	return spans
}

func listMemberIDs(requests []Request) []uuid.UUID {
	memberIDs := []uuid.UUID{}
	isListed := map[uuid.UUID]bool{}
	for _, request := range requests {
		if !isListed[request.MemberID] {
			isListed[request.MemberID] = true
			memberIDs = append(memberIDs, request.MemberID)
		}
	}
	return memberIDs
}
