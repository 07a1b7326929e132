package member

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

const rosterColumns = `members.id, name, department, designation, office_id, first_sign_in_date,
	nullif(untracked_periods, '[]'), start_date, end_date`

// LoadRoster returns the members of LoadEmployed with just what attendance and leave read: ID, CompanyID, Name,
// Department, Designation, OfficeID, and the fields behind IsEmployedOn and IsTrackedOn.
func (s *Service) LoadRoster(ctx context.Context, companyID uuid.UUID, from, to civil.Date) ([]Member, error) {
	return scanRoster(companyID, filterEmployed(s.queryMembers(ctx, companyID, rosterColumns), from, to))
}

// LoadRosterByIDs returns the members of LoadByIDs with the fields of LoadRoster.
func (s *Service) LoadRosterByIDs(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) ([]Member, error) {
	return scanRoster(companyID, s.queryMembers(ctx, companyID, rosterColumns).Where("id = ANY(?)", database.IDArray(memberIDs)))
}

// scanRoster reads a row for each employment period. Home evaluates the whole team, where aggregating the periods
// as JSON and scanning by reflection would take three times as long.
func scanRoster(companyID uuid.UUID, query *gorm.DB) ([]Member, error) {
	rows, err := query.Joins("JOIN employment_periods AS period ON period.company_id = members.company_id AND period.member_id = members.id").
		Order(nameOrder + ", start_date").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var members []Member
	var period civil.Period
	var untrackedPeriods []byte
	current := Member{CompanyID: companyID}
	for rows.Next() {
		err := rows.Scan(&current.ID, &current.Name, &current.Department, &current.Designation, &current.OfficeID,
			&current.FirstSignInDate, &untrackedPeriods, &period.From, &period.To)
		if err != nil {
			return nil, err
		}
		if len(members) == 0 || members[len(members)-1].ID != current.ID {
			members = append(members, current)
		}
		last := &members[len(members)-1]
		last.Periods = append(last.Periods, period)
		if untrackedPeriods != nil {
			if err := json.Unmarshal(untrackedPeriods, &last.UntrackedPeriods); err != nil {
				return nil, err
			}
		}
	}
	return members, rows.Err()
}
