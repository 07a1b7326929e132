// Package dashboard gathers the data of Home from the other domains.
package dashboard

import (
	"context"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/announcement"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/leave"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/payroll"
)

const announcementCount = 3

// Service reads Home.
type Service struct {
	DB            *database.DB
	Clock         civil.Clock
	Announcements *announcement.Service
	Attendance    *attendance.Service
	Birthdays     *birthday.Service
	Companies     *company.Service
	Leave         *leave.Service
	Notifications *notification.Service
	Payroll       *payroll.Service
	// CountPendingDeletions returns the number of deletion requests that the actor can decide.
	CountPendingDeletions func(ctx context.Context, actor access.Actor) (int, error)
}

// Get returns the actor's Home. Any member may call it; the owner and HR also get the team's figures.
func (s *Service) Get(ctx context.Context, actor access.Actor) (api.Dashboard, error) {
	employer, err := s.Companies.Load(ctx, actor.CompanyID)
	if err != nil {
		return api.Dashboard{}, err
	}
	home := api.Dashboard{
		Date: s.Clock.Today(), CompanyName: employer.Name,
		PlanStatus: employer.GetPlanStatus(s.Clock()), PlanEndsAt: employer.GetExpiry().UTC(), PlanDaysLeft: employer.CountPlanDaysLeft(s.Clock()),
	}
	if home.PunchStatus, err = s.Attendance.GetPunchStatus(ctx, actor); err != nil {
		return home, err
	}
	if home.UnreadNotificationCount, err = s.Notifications.CountUnread(ctx, actor); err != nil {
		return home, err
	}
	if home.Birthdays, err = s.Birthdays.ListUpcoming(ctx, actor); err != nil {
		return home, err
	}
	if home.Announcements, err = s.Announcements.ListLatest(ctx, actor, announcementCount); err != nil || !actor.IsManager() {
		return home, err
	}
	team, err := s.summarizeTeam(ctx, actor, employer, home.Date)
	counts := team.Attendance
	home.Team, home.Headcount = &team, &counts.Total
	home.PresentCount, home.LateCount, home.AbsentCount = &counts.Present, &counts.Late, &counts.Absent
	return home, err
}

func (s *Service) summarizeTeam(ctx context.Context, actor access.Actor, employer company.Company, today civil.Date) (team api.TeamSummary, err error) {
	if team.Attendance, err = s.Attendance.CountTeam(ctx, actor.CompanyID, today); err != nil {
		return team, err
	}
	if team.Pending.Leave, err = s.Leave.CountPending(ctx, actor); err != nil {
		return team, err
	}
	if team.Pending.Corrections, err = s.Attendance.CountPendingRequests(ctx, actor); err != nil {
		return team, err
	}
	if team.Pending.Deletions, err = s.CountPendingDeletions(ctx, actor); err != nil {
		return team, err
	}
	if team.PayrollDue, err = s.Payroll.GetDue(ctx, actor.CompanyID); err != nil {
		return team, err
	}
	team.SetupChecklist, err = s.buildSetupChecklist(ctx, actor, employer)
	return team, err
}
