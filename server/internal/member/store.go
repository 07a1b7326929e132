package member

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kaamkaaj/internal/database"
)

func (s *Service) queryRow(ctx context.Context, companyID, memberID uuid.UUID) *gorm.DB {
	return s.deps.DB.InCompany(ctx, companyID).Model(&Member{}).Where("id = ?", memberID)
}

// loadForUpdate locks the member's row, so that storeMember cannot overwrite a sign-in or a preference.
func (s *Service) loadForUpdate(ctx context.Context, companyID, memberID uuid.UUID) (Member, error) {
	query := s.queryRow(ctx, companyID, memberID).Select(allColumns).Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
	return database.Take[Member](query, "member")
}

// storeMember writes a member from loadForUpdate back, as the next version.
func (s *Service) storeMember(ctx context.Context, member *Member) error {
	member.Version++
	s.publishChange(ctx, member.CompanyID, member.ID)
	s.deps.Live.RecheckAccess(ctx, member.CompanyID, member.ID)
	err := s.deps.DB.InCompany(ctx, member.CompanyID).Select("*").Omit("id", "company_id", "created_at").Updates(member).Error
	return translateAddressError(err)
}

func (s *Service) storePeriods(ctx context.Context, member *Member) error {
	if err := s.deps.DB.InCompany(ctx, member.CompanyID).Where("member_id = ?", member.ID).Delete(&employmentPeriod{}).Error; err != nil {
		return err
	}
	rows := make([]employmentPeriod, len(member.Periods))
	for index, period := range member.Periods {
		rows[index] = employmentPeriod{CompanyID: member.CompanyID, MemberID: member.ID, StartDate: period.From, EndDate: period.To}
	}
	return s.deps.DB.Session(ctx).Create(rows).Error
}
