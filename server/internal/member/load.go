package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/schedule"
)

// CountedCondition is SQL on the table members for Member.IsCounted.
const CountedCondition = `(members.app_role <> 'owner' OR EXISTS (
	SELECT FROM salary_structures WHERE company_id = members.company_id AND member_id = members.id))`

// EmployedCondition is SQL on the table members for Member.IsEmployedBetween. Its parameters are @from and @to.
const EmployedCondition = `EXISTS (
	SELECT FROM employment_periods WHERE company_id = members.company_id AND member_id = members.id
	AND start_date <= @to AND (end_date IS NULL OR end_date >= @from))`

const (
	periodsColumn = `(
		SELECT json_agg(json_build_object('from', start_date, 'to', end_date) ORDER BY start_date)
		FROM employment_periods WHERE company_id = members.company_id AND member_id = members.id) AS periods`
	allColumns       = "members.*, " + CountedCondition + " AS is_counted, " + periodsColumn
	workplaceColumns = "members.id, members.company_id, members.name, office_id, attendance_mode, location_policy, " +
		"untracked_periods, first_sign_in_date, " + periodsColumn
	nameOrder = "lower(members.name), members.id"
)

func (s *Service) queryMembers(ctx context.Context, companyID uuid.UUID, columns string) *gorm.DB {
	return s.deps.DB.InCompany(ctx, companyID).Model(&Member{}).Select(columns)
}

func findMembers(query *gorm.DB) ([]Member, error) {
	var members []Member
	err := query.Order(nameOrder).Find(&members).Error
	return members, err
}

// Load returns one member of any status, or NOT_FOUND.
func (s *Service) Load(ctx context.Context, companyID, memberID uuid.UUID) (Member, error) {
	return database.Take[Member](s.queryMembers(ctx, companyID, allColumns).Where("id = ?", memberID), "member")
}

// LoadByIDs returns those of memberIDs who are in the company, in order of name.
func (s *Service) LoadByIDs(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) ([]Member, error) {
	return findMembers(s.queryMembers(ctx, companyID, allColumns).Where("id = ANY(?)", database.IDArray(memberIDs)))
}

// LoadAll returns every member, former ones and the owner included, in order of name.
func (s *Service) LoadAll(ctx context.Context, companyID uuid.UUID) ([]Member, error) {
	return findMembers(s.queryMembers(ctx, companyID, allColumns))
}

// LoadEmployed returns the counted members who were employed on any date from from to to, in order of name.
func (s *Service) LoadEmployed(ctx context.Context, companyID uuid.UUID, from, to civil.Date) ([]Member, error) {
	return findMembers(filterEmployed(s.queryMembers(ctx, companyID, allColumns), from, to))
}

func filterEmployed(query *gorm.DB, from, to civil.Date) *gorm.DB {
	return query.Where(CountedCondition).Where(EmployedCondition, map[string]any{"from": from, "to": to})
}

// Workplace is what a punch needs to know about one member. Member has the fields of workplaceColumns.
// Calendar has no holidays.
type Workplace struct {
	Member              Member            `gorm:"embedded"`
	Calendar            schedule.Calendar `gorm:"serializer:json"`
	Offices             []company.Office  `gorm:"serializer:json"`
	AllowUnlocatedPunch bool
}

var workplaceStatement = "SELECT " + workplaceColumns + ", companies.allow_unlocated_punch, " +
	company.OfficesExpression + " AS offices, " +
	schedule.BuildShiftsExpression("member_id = @memberID") + ` AS calendar
	FROM members JOIN companies ON companies.id = members.company_id
	WHERE members.company_id = @companyID AND members.id = @memberID`

// LoadWorkplace returns a member with their calendar and the company's offices in one query, or NOT_FOUND.
func (s *Service) LoadWorkplace(ctx context.Context, companyID, memberID uuid.UUID) (Workplace, error) {
	query := s.deps.DB.Session(ctx).Raw(workplaceStatement, map[string]any{"companyID": companyID, "memberID": memberID})
	return database.Take[Workplace](query, "member")
}
