package member

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/money"
)

// SalaryStructure is a member's monthly pay, in paise, from one date on.
type SalaryStructure struct {
	ID              uuid.UUID
	CompanyID       uuid.UUID
	MemberID        uuid.UUID
	EffectiveFrom   civil.Date
	Basic           int64
	HRA             int64
	Special         int64
	OtherAllowances int64
	MonthlyTDS      int64
	PFOptIn         bool
}

// GetMonthlyGross returns the sum of the earning components.
func (s SalaryStructure) GetMonthlyGross() int64 {
	return s.Basic + s.HRA + s.Special + s.OtherAllowances
}

// SalaryHistory holds one member's structures in ascending order of EffectiveFrom.
type SalaryHistory []SalaryStructure

// GetStructure returns the structure that applies on date. The first one also applies to all earlier dates.
// It returns false when the member has none.
func (h SalaryHistory) GetStructure(date civil.Date) (SalaryStructure, bool) {
	if len(h) == 0 {
		return SalaryStructure{}, false
	}
	return civil.FindEffective(h, date, func(structure SalaryStructure) civil.Date { return structure.EffectiveFrom }), true
}

// LoadSalaryStructures returns the histories of memberIDs, or of every member when memberIDs is nil.
func (s *Service) LoadSalaryStructures(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID) (map[uuid.UUID]SalaryHistory, error) {
	query := s.deps.DB.InCompany(ctx, companyID).Order("effective_from")
	if memberIDs != nil {
		query = query.Where("member_id = ANY(?)", database.IDArray(memberIDs))
	}
	var structures []SalaryStructure
	if err := query.Find(&structures).Error; err != nil {
		return nil, err
	}
	histories := make(map[uuid.UUID]SalaryHistory, len(structures))
	for _, structure := range structures {
		histories[structure.MemberID] = append(histories[structure.MemberID], structure)
	}
	return histories, nil
}

// SplitSalary proposes components for a monthly salary: half is basic, which meets the Labour Codes' 50% rule,
// 40% of basic is HRA, and the rest is special allowance. Basic and HRA are whole rupees.
func SplitSalary(monthlyGross int64) api.SalarySplit {
	basicRupees := (monthlyGross/money.Rupee + 1) / 2
	basic, hra := basicRupees*money.Rupee, basicRupees*2/5*money.Rupee
	return api.SalarySplit{Basic: basic, Hra: hra, Special: monthlyGross - basic - hra}
}

func presentSalary(structure SalaryStructure) api.SalaryStructure {
	return api.SalaryStructure{
		ID: structure.ID, MemberID: structure.MemberID, EffectiveFrom: structure.EffectiveFrom,
		Basic: structure.Basic, Hra: structure.HRA, Special: structure.Special, OtherAllowances: structure.OtherAllowances,
		MonthlyTds: structure.MonthlyTDS, PfOptIn: structure.PFOptIn,
	}
}
