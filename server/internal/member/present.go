package member

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/optional"
)

// Get returns a member with masked identifiers. An employee gets NOT_FOUND for anyone else.
func (s *Service) Get(ctx context.Context, actor access.Actor, memberID uuid.UUID) (api.Member, error) {
	return s.getPresented(ctx, actor, memberID, Identifiers.Mask)
}

// GetUnmasked is Get with identifiers in clear text.
func (s *Service) GetUnmasked(ctx context.Context, actor access.Actor, memberID uuid.UUID) (api.Member, error) {
	return s.getPresented(ctx, actor, memberID, keepUnmasked)
}

// ListUnmasked returns every member with identifiers in clear text, for an export by the owner or HR.
func (s *Service) ListUnmasked(ctx context.Context, actor access.Actor) ([]api.Member, error) {
	members, err := s.LoadAll(ctx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	return s.presentMembers(ctx, actor, members, keepUnmasked)
}

// masking turns identifiers into the form that a response shows.
type masking func(Identifiers) Identifiers

func keepUnmasked(identifiers Identifiers) Identifiers { return identifiers }

func (s *Service) loadReadable(ctx context.Context, actor access.Actor, memberID uuid.UUID) (Member, error) {
	if !actor.CanRead(memberID) {
		return Member{}, apperror.NotFound("member")
	}
	return s.Load(ctx, actor.CompanyID, memberID)
}

func (s *Service) getPresented(ctx context.Context, actor access.Actor, memberID uuid.UUID, mask masking) (api.Member, error) {
	member, err := s.loadReadable(ctx, actor, memberID)
	if err != nil {
		return api.Member{}, err
	}
	presented, err := s.presentMembers(ctx, actor, []Member{member}, mask)
	if err != nil {
		return api.Member{}, err
	}
	return presented[0], nil
}

func (s *Service) presentMembers(ctx context.Context, actor access.Actor, members []Member, mask masking) ([]api.Member, error) {
	memberIDs := GetIDs(members)
	calendar, err := s.deps.Schedule.LoadCalendar(ctx, actor.CompanyID, memberIDs)
	if err != nil {
		return nil, err
	}
	salaries, err := s.LoadSalaryStructures(ctx, actor.CompanyID, memberIDs)
	if err != nil {
		return nil, err
	}
	today := s.deps.Clock.Today()
	presented := make([]api.Member, len(members))
	for index := range members {
		member := &members[index]
		identifiers, err := s.DecryptIdentifiers(member)
		if err != nil {
			return nil, err
		}
		item := presentProfile(member, mask(identifiers))
		item.Status = member.GetStatus(s.deps.Clock())
		item.ShiftID = calendar.GetShift(member.ID, today).ShiftID
		if upcoming, exists := calendar.GetUpcomingAssignment(member.ID, today); exists {
			item.UpcomingShift = &api.ShiftChange{ShiftID: upcoming.ShiftID, EffectiveFrom: upcoming.EffectiveFrom}
		}
		if structure, exists := salaries[member.ID].GetStructure(today); exists {
			item.Salary = new(presentSalary(structure))
		}
		if actor.IsManager() {
			item.Notes = member.Notes
		}
		presented[index] = item
	}
	return presented, nil
}

func presentProfile(member *Member, identifiers Identifiers) api.Member {
	periods := make([]api.EmploymentPeriod, len(member.Periods))
	for index, period := range member.Periods {
		periods[index] = api.EmploymentPeriod(period)
	}
	return api.Member{
		ID: member.ID, CompanyID: member.CompanyID, Name: member.Name, AppRole: member.AppRole,
		Mobile: optional.Get(member.Mobile), Email: optional.Get(member.Email), Language: member.Language,
		Dob: member.DOB, HideBirthday: member.HideBirthday, Gender: member.Gender,
		RelativeName: member.RelativeName, OfficialName: member.OfficialName,
		Doj: member.GetJoiningDate(), LastWorkingDay: member.GetLastWorkingDay(), Periods: periods,
		Department: member.Department, Designation: member.Designation, OfficeID: member.OfficeID,
		AttendanceMode: member.AttendanceMode, LocationPolicy: member.LocationPolicy,
		PaymentMode: member.PaymentMode, BankAccount: identifiers.BankAccount, Ifsc: member.IFSC, UpiID: identifiers.UPIID,
		Pan: identifiers.PAN, Uan: identifiers.UAN, EsiNo: identifiers.ESINo,
		NotInEps: member.NotInEPS, OldTaxRegime: member.OldTaxRegime,
		InviteStatus: member.InviteStatus, Version: member.Version,
	}
}

// GetIDs returns the id of each member. The result is never nil.
func GetIDs(members []Member) []uuid.UUID {
	memberIDs := make([]uuid.UUID, len(members))
	for index := range members {
		memberIDs[index] = members[index].ID
	}
	return memberIDs
}
