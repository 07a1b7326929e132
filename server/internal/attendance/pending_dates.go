package attendance

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
)

// LoadPendingDates returns, by member id and in ascending order, the dates from from to to that have an undecided
// correction request.
func (s *Service) LoadPendingDates(ctx context.Context, companyID uuid.UUID, from, to civil.Date) (map[uuid.UUID][]civil.Date, error) {
	var requests []CorrectionRequest
	err := s.deps.DB.InCompany(ctx, companyID).Select("member_id", "date").
		Where("status = ? AND date BETWEEN ? AND ?", api.CorrectionRequestStatusPending, from, to).Order("date").Find(&requests).Error
	dates := map[uuid.UUID][]civil.Date{}
	for _, request := range requests {
		dates[request.MemberID] = append(dates[request.MemberID], request.Date)
	}
	return dates, err
}
