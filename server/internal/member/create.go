package member

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/schedule"
)

type employmentPeriod struct {
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	StartDate civil.Date
	EndDate   *civil.Date
}

// LoadSetup returns the company's offices and shifts. Inside a transaction, they stay as loaded until it ends.
func (s *Service) LoadSetup(ctx context.Context, companyID uuid.UUID) (setup Setup, err error) {
	setup.Today = s.deps.Clock.Today()
	if setup.Company, err = s.deps.Companies.LoadForUpdate(ctx, companyID); err != nil {
		return Setup{}, err
	}
	if setup.Offices, err = s.deps.Companies.LoadOffices(ctx, companyID); err != nil {
		return Setup{}, err
	}
	setup.Shifts, err = s.deps.Schedule.LoadShifts(ctx, companyID)
	return setup, err
}

// Create adds a member and then sends the invite, whose failure shows only in InviteStatus.
// It returns VALIDATION_FAILED, NOT_FOUND for an unknown office or shift, or FORBIDDEN when HR grants a role.
func (s *Service) Create(ctx context.Context, actor access.Actor, input api.MemberInput) (api.Member, error) {
	if !CanGrantRole(actor, input.AppRole) {
		return api.Member{}, apperror.Forbidden("only the owner can grant a role other than employee")
	}
	members, err := database.Transact(ctx, s.deps.DB, func(ctx context.Context) ([]Member, error) {
		setup, err := s.LoadSetup(ctx, actor.CompanyID)
		if err != nil {
			return nil, err
		}
		if err := setup.checkReferences(input); err != nil {
			return nil, err
		}
		normalized, fieldErrors := setup.NormalizeNew(input)
		if err := fieldErrors.ToError(); err != nil {
			return nil, err
		}
		return s.CreateMany(ctx, actor, setup, []api.MemberInput{normalized})
	})
	if err != nil {
		return api.Member{}, err
	}
	if isInviteRequested(input) {
		s.attemptInvite(ctx, &members[0])
	}
	return s.Get(ctx, actor, members[0].ID)
}

// CanGrantRole reports whether the actor may add a member with role, where nil means employee.
func CanGrantRole(actor access.Actor, role *api.AppRole) bool {
	return actor.IsOwner() || role == nil || *role == api.AppRoleEmployee
}

// CreateMany stores inputs that Setup.NormalizeNew accepted, in the transaction in which setup was loaded.
// It returns the members in the order of inputs, and sends no invite.
func (s *Service) CreateMany(ctx context.Context, actor access.Actor, setup Setup, inputs []api.MemberInput) ([]Member, error) {
	members, err := s.insertMembers(ctx, setup, inputs)
	if err != nil {
		return nil, err
	}
	changes := make([]audit.Change, len(members))
	for index := range members {
		member := &members[index]
		changes[index] = audit.Change{
			Action: api.AuditActionMemberCreated, Target: member.ID, MemberID: &member.ID,
			After: audit.Values{"name": member.Name, "appRole": member.AppRole, "doj": member.GetJoiningDate()},
		}
	}
	s.publishChange(ctx, actor.CompanyID)
	return members, s.deps.Audit.Record(ctx, actor, changes...)
}

// CreateOwner makes the user the owner of a new company, in the transaction that ctx carries, and returns the member's id.
func (s *Service) CreateOwner(ctx context.Context, companyID, userID uuid.UUID, name string) (uuid.UUID, error) {
	setup, err := s.LoadSetup(ctx, companyID)
	if err != nil {
		return uuid.Nil, err
	}
	address, err := s.loadUserAddress(ctx, userID)
	if err != nil {
		return uuid.Nil, err
	}
	input := api.MemberInput{Name: &name, AppRole: new(api.AppRoleOwner), Doj: &setup.Today, AttendanceMode: new(api.AttendanceModeManual)}
	if messaging.IsEmail(address) {
		input.Email = &address
	} else {
		input.Mobile = &address
	}
	members, err := s.insertMembers(ctx, setup, []api.MemberInput{input})
	if err != nil {
		return uuid.Nil, err
	}
	return members[0].ID, s.RecordSignIn(ctx, companyID, members[0].ID, userID)
}

func (s *Service) insertMembers(ctx context.Context, setup Setup, inputs []api.MemberInput) ([]Member, error) {
	companyID := setup.Company.ID
	members := make([]Member, len(inputs))
	periods := make([]employmentPeriod, len(inputs))
	assignments := make([]schedule.Assignment, len(inputs))
	var salaries []SalaryStructure
	for index, input := range inputs {
		member := s.buildMember(setup, input)
		members[index] = member
		periods[index] = employmentPeriod{CompanyID: companyID, MemberID: member.ID, StartDate: *input.Doj}
		assignments[index] = schedule.Assignment{
			CompanyID: companyID, MemberID: member.ID, EffectiveFrom: schedule.EarliestDate,
			ShiftID: cmp.Or(optional.Get(input.ShiftID), setup.Shifts[0].ShiftID),
		}
		if input.Salary != nil {
			salaries = append(salaries, buildSalary(&member, *input.Salary))
		}
	}
	// A batched insert of an empty slice runs no statement.
	for _, rows := range []any{members, periods, assignments, salaries} {
		if err := s.deps.DB.Session(ctx).Create(rows).Error; err != nil {
			return nil, translateAddressError(err)
		}
	}
	return members, nil
}

func (s *Service) buildMember(setup Setup, input api.MemberInput) Member {
	member := Member{
		ID: database.NewID(), CompanyID: setup.Company.ID, AppRole: api.AppRoleEmployee, Language: setup.Company.Locale,
		Gender: api.GenderUnspecified, OfficeID: setup.Offices[0].ID, AttendanceMode: api.AttendanceModePunch,
		LocationPolicy: api.LocationPolicyAssignedOffice, PaymentMode: api.PaymentModeBank,
		InviteStatus: api.InviteStatusNotSent, Version: 1,
		UntrackedPeriods: []UntrackedPeriod{}, Periods: []civil.Period{{From: *input.Doj}},
	}
	if input.AttendanceMode != nil {
		member.setAttendanceMode(*input.AttendanceMode, schedule.EarliestDate)
	}
	s.applyInput(&member, input)
	return member
}

func (s *Service) loadUserAddress(ctx context.Context, userID uuid.UUID) (string, error) {
	var address string
	err := s.deps.DB.Session(ctx).Table("users").Select("address").Where("id = ?", userID).Scan(&address).Error
	return address, err
}

func translateAddressError(err error) error {
	switch {
	case database.IsViolation(err, "members_mobile_key"):
		return apperror.InvalidField("mobile", api.FieldErrorCodeDuplicate)
	case database.IsViolation(err, "members_email_key"):
		return apperror.InvalidField("email", api.FieldErrorCodeDuplicate)
	default:
		return err
	}
}
