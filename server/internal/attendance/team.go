package attendance

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/textinput"
)

// ListTeam returns one date of every employed member. The caller must be a manager.
func (s *Service) ListTeam(ctx context.Context, actor access.Actor, params api.ListTeamAttendanceParams) (api.AttendanceList, error) {
	date := s.deps.Clock.Today()
	if params.Date != nil {
		date = *params.Date
	}
	members, err := s.deps.Members.LoadRoster(ctx, actor.CompanyID, date, date)
	if err != nil {
		return api.AttendanceList{}, err
	}
	members = filterMembers(members, params)
	records, days, err := s.evaluateTeam(ctx, actor.CompanyID, members, date)
	if err != nil {
		return api.AttendanceList{}, err
	}
	var matches []memberDay
	for index, day := range days {
		if (params.Status == nil || *params.Status == day.GetCategory()) && (params.Flagged == nil || *params.Flagged == day.IsFlagged) {
			matches = append(matches, memberDay{Day: day, member: &members[index]})
		}
	}
	return s.presentList(ctx, records, matches, CountDays(days), database.Page{Limit: params.Limit, Cursor: params.Cursor})
}

// CountTeam returns the counts of date. Their total is that date's headcount.
func (s *Service) CountTeam(ctx context.Context, companyID uuid.UUID, date civil.Date) (api.AttendanceCounts, error) {
	members, err := s.deps.Members.LoadRoster(ctx, companyID, date, date)
	if err != nil {
		return api.AttendanceCounts{}, err
	}
	_, days, err := s.evaluateTeam(ctx, companyID, members, date)
	return CountDays(days), err
}

// evaluateTeam returns the day of each of members, at the same index.
func (s *Service) evaluateTeam(ctx context.Context, companyID uuid.UUID, members []member.Member, date civil.Date) (*snapshot, []Day, error) {
	records, err := s.loadSnapshot(ctx, companyID, member.GetIDs(members), date, date)
	if err != nil {
		return nil, nil, err
	}
	days := make([]Day, len(members))
	for index := range members {
		days[index] = records.evaluateDay(&members[index], date)
	}
	return records, days, nil
}

func filterMembers(members []member.Member, params api.ListTeamAttendanceParams) []member.Member {
	if params.OfficeID != nil {
		members = slices.DeleteFunc(members, func(person member.Member) bool { return person.OfficeID != *params.OfficeID })
	}
	if params.Search != nil {
		search := strings.ToLower(textinput.CleanLine(*params.Search))
		members = slices.DeleteFunc(members, func(person member.Member) bool { return !strings.Contains(strings.ToLower(person.Name), search) })
	}
	return members
}
