package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/optional"
)

// memberDay is a day with the member whom it belongs to.
type memberDay struct {
	Day
	member *member.Member
}

// presentDays adds to days, which come from records, the full punches that lists and logs show.
func (s *Service) presentDays(ctx context.Context, records *snapshot, days []memberDay) ([]api.AttendanceDay, error) {
	punchesByMember, err := s.loadPunches(ctx, records, days)
	if err != nil {
		return nil, err
	}
	items := make([]api.AttendanceDay, len(days))
	for index, day := range days {
		items[index] = presentDay(records, day)
		workDay := NewWorkDay(records.calendar, day.member.ID, day.Date)
		for _, punch := range selectWithin(punchesByMember[day.member.ID], workDay, func(punch Punch) time.Time { return punch.At }) {
			items[index].Punches = append(items[index].Punches, presentPunch(punch))
		}
	}
	return items, nil
}

func (s *Service) loadPunches(ctx context.Context, records *snapshot, days []memberDay) (map[uuid.UUID][]Punch, error) {
	var memberIDs []uuid.UUID
	for _, day := range days {
		if day.HasPunches {
			memberIDs = append(memberIDs, day.member.ID)
		}
	}
	punchesByMember := map[uuid.UUID][]Punch{}
	if len(memberIDs) == 0 {
		return punchesByMember, nil
	}
	start, end := records.getPunchWindow(memberIDs)
	var punches []Punch
	err := s.deps.DB.InCompany(ctx, records.company.ID).
		Where("member_id = ANY(?) AND at >= ? AND at < ?", database.IDArray(memberIDs), start, end).
		Order("at, sequence").Find(&punches).Error
	for _, punch := range punches {
		punchesByMember[punch.MemberID] = append(punchesByMember[punch.MemberID], punch)
	}
	return punchesByMember, err
}

func presentDay(records *snapshot, day memberDay) api.AttendanceDay {
	item := api.AttendanceDay{
		MemberID:        day.member.ID,
		MemberName:      day.member.Name,
		Date:            day.Date,
		Status:          optional.OmitZero(day.Status),
		Category:        day.GetCategory(),
		WorkedMin:       day.WorkedMin,
		LateMin:         day.LateMin,
		InAt:            optional.OmitZero(day.InAt.UTC()),
		OutAt:           optional.OmitZero(day.OutAt.UTC()),
		Flagged:         day.IsFlagged,
		FlagReasons:     day.Flags.ListReasons(),
		Punches:         []api.Punch{},
		HalfDayLeave:    day.Leave.IsHalfDay,
		OtherHalfAbsent: day.IsOtherHalfAbsent,
		Ended:           day.HasEnded,
	}
	if correction := records.corrections[dayKey{day.member.ID, day.Date}]; correction != nil {
		item.CorrectedBy, item.CorrectionReason = &correction.CorrectedBy, optional.OmitZero(correction.Reason)
	}
	if holiday, isHoliday := records.calendar.GetHoliday(day.Date); isHoliday {
		item.HolidayName = &holiday.Name
	}
	return item
}

func presentPunch(punch Punch) api.Punch {
	return api.Punch{
		ID:             punch.ID,
		MemberID:       punch.MemberID,
		Type:           punch.Type,
		At:             punch.At.UTC(),
		DeviceAt:       punch.DeviceAt.UTC(),
		Lat:            punch.Lat,
		Lng:            punch.Lng,
		AccuracyM:      punch.AccuracyM,
		InsideGeofence: punch.InsideGeofence,
		OfficeName:     punch.OfficeName,
		DistanceM:      punch.DistanceM,
		Flagged:        punch.Flags&^punch.AcceptedFlags != 0,
		FlagReasons:    punch.Flags.ListReasons(),
	}
}

func presentWorkDay(input DayInput) api.WorkDay {
	workDay := input.WorkDay
	item := api.WorkDay{
		Date:          workDay.Date,
		StartsAt:      workDay.Start.UTC(),
		EndsAt:        workDay.End.UTC(),
		ShiftName:     workDay.Shift.Name,
		ShiftStartsAt: workDay.Shift.GetStart(workDay.Date).UTC(),
		ShiftEndsAt:   workDay.Shift.GetEnd(workDay.Date).UTC(),
	}
	if dayOff := api.DayOff(EvaluateDay(input, workDay.Start).Status); dayOff.Valid() {
		item.DayOff = &dayOff
	}
	return item
}

func presentRequest(request CorrectionRequest) api.CorrectionRequest {
	return api.CorrectionRequest{
		ID:         request.ID,
		MemberID:   request.MemberID,
		MemberName: request.MemberName,
		Date:       request.Date,
		InTime:     request.InTime,
		OutTime:    request.OutTime,
		Reason:     request.Reason,
		DayStatus:  request.DayStatus,
		Status:     request.Status,
		DecidedBy:  request.DecidedBy,
		Comment:    request.Comment,
		CreatedAt:  request.CreatedAt.UTC(),
	}
}
