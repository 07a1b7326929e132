package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/database"
)

const defaultQuota = 12 * fullDay

// OpeningBalance is the number of days that a new member has left of one type in the current leave year.
type OpeningBalance struct {
	MemberID uuid.UUID
	TypeID   uuid.UUID
	// Days is a multiple of 0.5 from 0 to 366.
	Days float64
}

// CreateDefaultTypes gives a new company casual, sick and unpaid leave. The app translates these three names.
func (s *Service) CreateDefaultTypes(ctx context.Context, companyID uuid.UUID) error {
	types := []Type{
		{Name: "Casual", Paid: true, Policy: Policy{AnnualQuota: defaultQuota}},
		{Name: "Sick", Paid: true, Policy: Policy{AnnualQuota: defaultQuota}},
		{Name: "Unpaid", Policy: Policy{Unlimited: true}},
	}
	for index := range types {
		types[index].ID, types[index].CompanyID, types[index].Accrual = database.NewID(), companyID, api.LeaveAccrualYearly
	}
	return s.db.Session(ctx).Create(types).Error
}

// LoadTypes returns the types that are not archived, in order of creation.
func (s *Service) LoadTypes(ctx context.Context, companyID uuid.UUID) ([]Type, error) {
	var types []Type
	err := s.db.InCompany(ctx, companyID).Where("NOT archived").Order("id").Find(&types).Error
	return types, err
}

// SetOpeningBalances stores the opening balances of members who have no leave yet, in the transaction that ctx carries.
func (s *Service) SetOpeningBalances(ctx context.Context, actor access.Actor, balances []OpeningBalance) error {
	if len(balances) == 0 {
		return nil
	}
	yearStart, err := s.loadYearStart(ctx, actor.CompanyID)
	if err != nil {
		return err
	}
	year := yearStart.GetYear(s.clock.Today())
	adjustments := make([]Adjustment, len(balances))
	for index, balance := range balances {
		adjustments[index] = Adjustment{
			ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: balance.MemberID, TypeID: balance.TypeID,
			Year: year, Kind: api.LeaveAdjustmentKindOpening, Amount: ToHalfDays(balance.Days),
		}
	}
	return s.db.Session(ctx).Create(adjustments).Error
}
