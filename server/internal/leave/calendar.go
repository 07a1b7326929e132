package leave

import (
	"context"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
)

// GetCalendar reports the approved and pending leave of the whole company in one month.
func (s *Service) GetCalendar(ctx context.Context, actor access.Actor, month civil.Month) (api.LeaveCalendar, error) {
	bounds := Span{From: month.FirstDay(), To: month.LastDay()}
	absences, err := s.loadAbsences(ctx, actor.CompanyID, bounds)
	if err != nil {
		return api.LeaveCalendar{}, err
	}
	requests := make([]Request, len(absences))
	for index, current := range absences {
		requests[index] = current.Request
	}
	team, err := s.loadRoster(ctx, actor.CompanyID, listMemberIDs(requests), requests)
	if err != nil {
		return api.LeaveCalendar{}, err
	}

	calendar := api.LeaveCalendar{Absences: []api.LeaveAbsence{}}
	for date := bounds.From; date <= bounds.To; date++ {
		day := api.LeaveCalendarDay{Date: date}
		if holiday, isHoliday := team.calendar.GetHoliday(date); isHoliday {
			day.HolidayName = &holiday.Name
		}
		calendar.Days = append(calendar.Days, day)
	}
	for _, current := range absences {
		dates := team.listCountedDates(current.MemberID, current.clip(bounds.From, bounds.To))
		if len(dates) == 0 {
			continue
		}
		for _, date := range dates {
			if day := &calendar.Days[date-bounds.From]; current.Status == api.LeaveStatusApproved {
				day.ApprovedCount++
			} else {
				day.PendingCount++
			}
		}
		calendar.Absences = append(calendar.Absences, api.LeaveAbsence{
			RequestID: current.ID, MemberID: current.MemberID, MemberName: current.MemberName, TypeName: current.TypeName,
			Status: current.Status, From: current.From, To: current.To, HalfDay: current.HalfDay, Dates: dates,
		})
	}
	return calendar, nil
}
