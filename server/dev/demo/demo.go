// Package demo creates a demo company by replaying three months of its work through the services.
package demo

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/dev/fake"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/httpapi"
)

const (
	officeLat = 12.9822
	officeLng = 77.6083
)

type seeder struct {
	*httpapi.Handlers
	clock  *fake.Clock
	random *rand.Rand
	// now is the real time, at which the history ends.
	now          time.Time
	start, today civil.Date
	owner        access.Actor
	// staff is in the order of profiles.
	staff   []access.Actor
	offices []company.Office
	punches []attendance.Punch
}

// SeedIfEmpty adds the demo company in one transaction, unless the database has a user.
// It moves clock through the history, and leaves it as it found it.
func SeedIfEmpty(ctx context.Context, services *httpapi.Handlers, clock *fake.Clock) error {
	var userCount int64
	if err := services.DB.Session(ctx).Table("users").Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	s := &seeder{Handlers: services, clock: clock, random: rand.New(rand.NewPCG(1, 2)), now: clock.Now()}
	s.today = civil.DateOf(s.now)
	s.start = (s.today.Month() - 3).FirstDay()
	if clock.IsFrozen() {
		defer clock.Freeze(s.now)
	} else {
		defer clock.Resume()
	}
	steps := []func(context.Context) error{
		s.createCompany, s.createStaff, s.createHolidays, s.replayHistory, s.createPayroll, s.clearInboxes,
		s.createPendingRequests, s.createPosts,
	}
	return services.DB.Transaction(ctx, func(ctx context.Context) error {
		for _, step := range steps {
			if err := step(ctx); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *seeder) createUser(ctx context.Context, mobile string) (uuid.UUID, error) {
	id := database.NewID()
	return id, s.DB.Session(ctx).Exec("INSERT INTO users (id, address, created_at) VALUES (?, ?, ?)", id, mobile, s.clock.Now()).Error
}

func (s *seeder) createCompany(ctx context.Context) (err error) {
	s.clock.Freeze((s.start - 1).At(civil.NewTimeOfDay(11, 0)))
	s.owner.Role = api.AppRoleOwner
	if s.owner.UserID, err = s.createUser(ctx, OwnerMobile); err != nil {
		return err
	}
	s.owner.CompanyID, err = s.Onboarding.CreateCompany(ctx, s.owner, api.CompanyInput{
		Name: "Rangoli Textiles", State: "KA", PayrollDay: 28, OwnerName: "Suresh Agarwal", AllowUnlocatedPunch: new(true),
		Address: new("42 Market Road, Bengaluru 560001"),
		Office:  api.OfficeInput{Name: "Showroom", Lat: officeLat, Lng: officeLng},
	})
	if err != nil {
		return err
	}
	members, err := s.Members.LoadAll(ctx, s.owner.CompanyID)
	if err != nil {
		return err
	}
	s.owner.MemberID = members[0].ID
	if _, err := s.Companies.DismissSetupStep(ctx, s.owner, api.SetupStepLeave); err != nil {
		return err
	}
	_, err = s.Companies.SetPlanEnd(ctx, s.owner.CompanyID, s.start.AddDays(365).Start())
	return err
}

func (s *seeder) createStaff(ctx context.Context) error {
	nightShift, err := s.Schedule.CreateShift(ctx, s.owner, api.ShiftInput{
		Name: "Night", Start: civil.NewTimeOfDay(22, 0), End: civil.NewTimeOfDay(6, 0),
		GraceMin: new(15), WeekOffs: &api.WeekOffs{int(time.Tuesday)},
	})
	if err != nil {
		return err
	}
	floorShift, err := s.Schedule.CreateShift(ctx, s.owner, api.ShiftInput{
		Name: "Shop floor", Start: civil.NewTimeOfDay(10, 0), End: civil.NewTimeOfDay(19, 30),
		GraceMin: new(10), WeekOffs: &api.WeekOffs{int(time.Tuesday)},
	})
	if err != nil {
		return err
	}
	for index, person := range profiles {
		input := buildMemberInput(index, s.start, s.today)
		if index == watchmanIndex {
			input.ShiftID = &nightShift.ID
		} else if person.department != "Office" && person.department != "Tailoring" {
			input.ShiftID = &floorShift.ID
		}
		created, err := s.Members.Create(ctx, s.owner, input)
		if err != nil {
			return err
		}
		actor := access.Actor{CompanyID: created.CompanyID, MemberID: created.ID, Role: created.AppRole}
		if input.Mobile != nil {
			if actor.UserID, err = s.createUser(ctx, *input.Mobile); err != nil {
				return err
			}
			if err := s.Members.RecordSignIn(ctx, actor.CompanyID, actor.MemberID, actor.UserID); err != nil {
				return err
			}
		}
		s.staff = append(s.staff, actor)
	}
	lastWorkingDay := (s.today.Month() - 1).FirstDay().AddDays(11)
	_, err = s.Members.Deactivate(ctx, s.owner, s.staff[leaverIndex].MemberID, lastWorkingDay)
	return err
}

func (s *seeder) createHolidays(ctx context.Context) error {
	for year := s.start.Year(); year <= s.today.Year(); year++ {
		for _, holiday := range []api.HolidayInput{
			{Name: "Republic Day", Date: civil.NewDate(year, time.January, 26)},
			{Name: "May Day", Date: civil.NewDate(year, time.May, 1)},
			{Name: "Independence Day", Date: civil.NewDate(year, time.August, 15)},
			{Name: "Gandhi Jayanti", Date: civil.NewDate(year, time.October, 2)},
			{Name: "Christmas", Date: civil.NewDate(year, time.December, 25)},
		} {
			if _, err := s.Schedule.CreateHoliday(ctx, s.owner, holiday); err != nil {
				return err
			}
		}
	}
	return nil
}
