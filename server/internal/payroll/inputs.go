package payroll

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/member"
)

type storedEdits struct {
	CompanyID uuid.UUID
	RunID     uuid.UUID `gorm:"primaryKey"`
	MemberID  uuid.UUID `gorm:"primaryKey"`
	Edits     Edits     `gorm:"serializer:json"`
}

func (storedEdits) TableName() string { return "payroll_edits" }

// calculation is a run, or some members of it, as the current data would pay it.
type calculation struct {
	company  company.Company
	settings SettingsHistory
	// rows also has members without a slip: those with no salary, and former members with edits.
	rows []row
}

type row struct {
	Input
	pay Pay
}

// calculateRun calculates the members of memberIDs, or all members when it is nil, in a fixed number of queries.
func (s *Service) calculateRun(ctx context.Context, run *Run, memberIDs []uuid.UUID) (calculation, error) {
	advances, err := s.loadOpenAdvances(ctx, run.CompanyID, memberIDs)
	if err != nil {
		return calculation{}, err
	}
	return s.calculateWithAdvances(ctx, run, memberIDs, advances)
}

func (s *Service) calculateWithAdvances(ctx context.Context, run *Run, memberIDs []uuid.UUID, advances map[uuid.UUID][]Advance) (calculation, error) {
	employer, settings, err := s.loadCompanyRules(ctx, run.CompanyID)
	if err != nil {
		return calculation{}, err
	}
	edits, err := s.loadEdits(ctx, run, memberIDs)
	if err != nil {
		return calculation{}, err
	}
	members, err := s.loadRunMembers(ctx, run, memberIDs, edits)
	if err != nil {
		return calculation{}, err
	}
	salaries, err := s.deps.Members.LoadSalaryStructures(ctx, run.CompanyID, memberIDs)
	if err != nil {
		return calculation{}, err
	}
	days, err := s.deps.Attendance.LoadDays(ctx, run.CompanyID, members, run.Month.FirstDay(), run.Month.LastDay())
	if err != nil {
		return calculation{}, err
	}
	rows := make([]row, len(members))
	for index := range members {
		id := members[index].ID
		rows[index].Input = Input{
			Month: run.Month, State: employer.State, Settings: settings, Member: &members[index],
			Salaries: salaries[id], Days: days[id], Edits: edits[id], Advances: advances[id],
		}
		if rows[index].needsSlip() {
			rows[index].pay = CalculatePayslip(&rows[index].Input)
		}
	}
	return calculation{company: employer, settings: settings, rows: rows}, nil
}

func (s *Service) loadCompanyRules(ctx context.Context, companyID uuid.UUID) (company.Company, SettingsHistory, error) {
	employer, err := s.deps.Companies.Load(ctx, companyID)
	if err != nil {
		return employer, nil, err
	}
	var settings SettingsHistory
	err = s.deps.DB.InCompany(ctx, companyID).Order("effective_month").Find(&settings).Error
	return employer, settings, err
}

func (s *Service) loadRunMembers(ctx context.Context, run *Run, memberIDs []uuid.UUID, edits map[uuid.UUID]Edits) ([]member.Member, error) {
	if memberIDs != nil {
		return s.deps.Members.LoadByIDs(ctx, run.CompanyID, memberIDs)
	}
	members, err := s.deps.Members.LoadEmployed(ctx, run.CompanyID, run.Month.FirstDay(), run.Month.LastDay())
	if err != nil {
		return nil, err
	}
	formerMemberEdits := maps.Clone(edits)
	for index := range members {
		delete(formerMemberEdits, members[index].ID)
	}
	if len(formerMemberEdits) == 0 {
		return members, nil
	}
	formerMembers, err := s.deps.Members.LoadByIDs(ctx, run.CompanyID, slices.Collect(maps.Keys(formerMemberEdits)))
	return append(members, formerMembers...), err
}

func (s *Service) loadEdits(ctx context.Context, run *Run, memberIDs []uuid.UUID) (map[uuid.UUID]Edits, error) {
	var stored []storedEdits
	err := s.queryMembers(ctx, run.CompanyID, memberIDs).Where("run_id = ?", run.ID).Find(&stored).Error
	edits := make(map[uuid.UUID]Edits, len(stored))
	for _, entry := range stored {
		edits[entry.MemberID] = entry.Edits
	}
	return edits, err
}

func (s *Service) saveEdits(ctx context.Context, run *Run, memberID uuid.UUID, edits Edits) error {
	entry := storedEdits{CompanyID: run.CompanyID, RunID: run.ID, MemberID: memberID, Edits: edits}
	return s.deps.DB.Session(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error
}

func (s *Service) loadOpenAdvances(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) (map[uuid.UUID][]Advance, error) {
	var advances []Advance
	err := s.queryMembers(ctx, companyID, memberIDs).Where(openAdvanceCondition).Order("given_on, id").Find(&advances).Error
	byMember := map[uuid.UUID][]Advance{}
	for _, advance := range advances {
		byMember[advance.MemberID] = append(byMember[advance.MemberID], advance)
	}
	return byMember, err
}

// queryMembers selects the company's rows of memberIDs, or of all members when it is nil.
func (s *Service) queryMembers(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) *gorm.DB {
	query := s.deps.DB.InCompany(ctx, companyID)
	if memberIDs == nil {
		return query
	}
	return query.Where("member_id = ANY(?)", database.IDArray(memberIDs))
}
