package attendance

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/member"
)

const (
	// lookbackDayCount limits the search for the last working day.
	lookbackDayCount = 14
	// upcomingDayCount is how many work days the app can punch on, and remind of, without a connection.
	upcomingDayCount = 14
)

// GetPunchStatus returns the data of the actor's punch card.
// It returns nil for a member whose days HR marks, and outside employment.
func (s *Service) GetPunchStatus(ctx context.Context, actor access.Actor) (*api.PunchStatus, error) {
	workplace, err := s.deps.Members.LoadWorkplace(ctx, actor.CompanyID, actor.MemberID)
	if err != nil {
		return nil, err
	}
	person := &workplace.Member
	date := workplace.Calendar.GetWorkDate(person.ID, s.deps.Clock())
	if person.AttendanceMode == api.AttendanceModeManual || !person.IsEmployedOn(date) {
		return nil, nil
	}
	records, err := s.loadSnapshot(ctx, actor.CompanyID, []uuid.UUID{person.ID}, date-lookbackDayCount, date+upcomingDayCount-1)
	if err != nil {
		return nil, err
	}
	days, err := s.presentDays(ctx, records, []memberDay{{Day: records.evaluateDay(person, date), member: person}})
	if err != nil {
		return nil, err
	}
	status := &api.PunchStatus{
		State:               getPunchState(days[0].Punches),
		Today:               days[0],
		AllowUnlocatedPunch: workplace.AllowUnlocatedPunch,
		AsOf:                records.now.UTC(),
	}
	if index := slices.IndexFunc(workplace.Offices, func(office company.Office) bool { return office.ID == person.OfficeID }); index >= 0 {
		status.OfficeName = workplace.Offices[index].Name
	}
	for upcoming := date; upcoming <= records.to; upcoming++ {
		if person.IsEmployedOn(upcoming) {
			status.WorkDays = append(status.WorkDays, presentWorkDay(records.buildDayInput(person, upcoming)))
		}
	}
	status.MissedDay, err = s.findMissedDay(ctx, records, person, date)
	return status, err
}

func getPunchState(punches []api.Punch) api.PunchState {
	if len(punches) == 0 {
		return api.PunchStateNotIn
	}
	return api.PunchState(punches[len(punches)-1].Type)
}

// findMissedDay returns the last working day before today if it needs a correction that nobody has requested.
func (s *Service) findMissedDay(ctx context.Context, records *snapshot, person *member.Member, today civil.Date) (*api.MissedDay, error) {
	for date := today - 1; date >= records.from && person.IsEmployedOn(date); date-- {
		day := records.evaluateDay(person, date)
		if api.DayOff(day.Status).Valid() && !day.HasPunches {
			continue
		}
		reason, isMissed := getMissedReason(day)
		if !isMissed {
			break
		}
		request, err := s.loadLatestRequest(ctx, person.CompanyID, dayKey{person.ID, date})
		if err != nil || request != nil {
			return nil, err
		}
		return &api.MissedDay{Date: date, Reason: reason}, nil
	}
	return nil, nil
}

func getMissedReason(day Day) (reason api.MissedDayReason, isMissed bool) {
	if day.Status == api.AttendanceStatusAbsent {
		return api.MissedDayReasonAbsent, !day.IsCorrected
	}
	return api.MissedDayReasonNoPunchOut, day.IsFlagged && day.Flags.Has(FlagNoPunchOut)
}
