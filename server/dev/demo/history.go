package demo

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/schedule"
)

const (
	absenceChance = 0.012
	leaveChance   = 0.03
	lateChance    = 0.09
	// outsideIndex names who punches in 2 km from the office, once a week for the last weeks.
	outsideIndex = 7
)

var (
	sickLeaveReasons = []string{"Doctor's appointment", "Not feeling well"}
	leaveReasons     = append([]string{"Family function", "Bank work", "School meeting"}, sickLeaveReasons...)
)

func (s *seeder) replayHistory(ctx context.Context) error {
	calendar, err := s.Schedule.LoadCalendar(ctx, s.owner.CompanyID, nil)
	if err != nil {
		return err
	}
	if s.offices, err = s.Companies.LoadOffices(ctx, s.owner.CompanyID); err != nil {
		return err
	}
	for index, actor := range s.staff {
		record, err := s.Members.Load(ctx, actor.CompanyID, actor.MemberID)
		if err != nil {
			return err
		}
		for date := s.start; date <= s.today; date++ {
			// Today's punch is left to whoever tries the test logins.
			isLeftToUser := date == s.today && index <= employeeIndex
			if isLeftToUser || !record.IsEmployedOn(date) || !calendar.IsWorkingDay(actor.MemberID, date) {
				continue
			}
			if err := s.replayDay(ctx, index, date, calendar.GetShift(actor.MemberID, date)); err != nil {
				return err
			}
		}
	}
	return s.DB.Session(ctx).Create(s.punches).Error
}

func (s *seeder) replayDay(ctx context.Context, index int, date civil.Date, shift schedule.Terms) error {
	actor, draw := s.staff[index], s.random.Float64()
	isOutside := index == outsideIndex && date.Weekday() == time.Thursday && s.today-date < 21
	switch {
	case index >= firstManualIndex:
		return s.markDay(ctx, actor, date, draw < 3*absenceChance)
	case draw < absenceChance && !isOutside:
		return nil
	case draw < absenceChance+leaveChance && !isOutside:
		return s.takeLeave(ctx, actor, date)
	}
	arrival := shift.GetStart(date).Add(s.drawMinutes(-18, 8))
	if s.random.Float64() < lateChance {
		arrival = shift.GetStart(date).Add(s.drawMinutes(17, 45))
	}
	lat := officeLat + (s.random.Float64()-0.5)*0.0006
	if isOutside {
		lat += 0.018
	}
	s.addPunch(actor, api.PunchTypeIn, arrival, lat)
	s.addPunch(actor, api.PunchTypeOut, shift.GetEnd(date).Add(s.drawMinutes(0, 35)), officeLat+0.0002)
	return nil
}

func (s *seeder) drawMinutes(minimum, maximum int) time.Duration {
	return time.Duration(minimum+s.random.IntN(maximum-minimum)) * time.Minute
}

// addPunch collects a punch for one batch insert; thousands of service calls would slow the first start.
func (s *seeder) addPunch(actor access.Actor, punchType api.PunchType, at time.Time, lat float64) {
	if at.After(s.now) {
		return
	}
	reading := attendance.Reading{Lat: lat, Lng: officeLng, AccuracyM: new(12.0)}
	location, flags := attendance.EvaluateLocation(reading, api.LocationPolicyAnyOffice, uuid.Nil, s.offices)
	s.punches = append(s.punches, attendance.Punch{
		ID: uuid.New(), CompanyID: actor.CompanyID, MemberID: actor.MemberID, Sequence: len(s.punches) + 1,
		PunchEvent: attendance.PunchEvent{Type: punchType, At: at, Flags: flags}, DeviceAt: at, Location: location,
	})
}

func (s *seeder) markDay(ctx context.Context, actor access.Actor, date civil.Date, isAbsent bool) error {
	if date == s.today {
		return nil
	}
	s.clock.Freeze(date.At(civil.NewTimeOfDay(18, 0)))
	correction := api.CorrectionInput{MemberID: actor.MemberID, Date: date, Status: api.AttendanceStatusPresent}
	if isAbsent {
		correction.Status = api.AttendanceStatusAbsent
	}
	return s.Attendance.CorrectDays(ctx, s.staff[hrIndex], api.CorrectionBatch{Items: []api.CorrectionInput{correction}})
}

func (s *seeder) takeLeave(ctx context.Context, actor access.Actor, date civil.Date) error {
	s.clock.Freeze((date - 1).At(civil.NewTimeOfDay(12, 0)))
	request, err := s.requestLeave(ctx, actor, date, date, leaveReasons[s.random.IntN(len(leaveReasons))])
	if err != nil {
		return err
	}
	_, err = s.Leave.DecideRequest(ctx, s.owner, request.ID, api.LeaveDecision{Status: api.LeaveDecisionStatusApproved})
	return err
}

func (s *seeder) requestLeave(ctx context.Context, actor access.Actor, from, to civil.Date, reason string) (api.LeaveRequest, error) {
	leaveTypes, err := s.Leave.LoadTypes(ctx, actor.CompanyID)
	if err != nil {
		return api.LeaveRequest{}, err
	}
	casualType, sickType := leaveTypes[0], leaveTypes[1]
	typeID := casualType.ID
	if slices.Contains(sickLeaveReasons, reason) {
		typeID = sickType.ID
	}
	return s.Leave.CreateRequest(ctx, actor, api.LeaveRequestInput{TypeID: typeID, From: from, To: to, Reason: &reason})
}
