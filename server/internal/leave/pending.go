package leave

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/civil"
)

// LoadPending returns the pending requests that overlap from to to, oldest first.
func (s *Service) LoadPending(ctx context.Context, companyID uuid.UUID, from, to civil.Date) ([]Request, error) {
	var requests []Request
	err := s.db.InCompany(ctx, companyID).
		Where("status = ? AND to_date >= ? AND from_date <= ?", api.LeaveStatusPending, from, to).
		Order("id").Find(&requests).Error
	return requests, err
}

// CountPending returns the number of requests that actor, a manager, can decide.
func (s *Service) CountPending(ctx context.Context, actor access.Actor) (int, error) {
	var count int64
	err := s.queryDecidable(ctx, actor).Count(&count).Error
	return int(count), err
}

func (s *Service) queryDecidable(ctx context.Context, actor access.Actor) *gorm.DB {
	query := s.db.InCompany(ctx, actor.CompanyID).Model(&Request{}).Where("status = ?", api.LeaveStatusPending)
	if actor.IsOwner() {
		return query
	}
	return query.Where("member_id <> ?", actor.MemberID)
}
