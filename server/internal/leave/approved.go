package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
)

// Approved is one approved request, with what attendance and payroll need of its type.
type Approved struct {
	RequestID uuid.UUID
	MemberID  uuid.UUID
	TypeID    uuid.UUID
	TypeName  string
	Paid      bool
	Span
}

// ApprovedByMember holds approved requests by member id.
type ApprovedByMember map[uuid.UUID][]Approved

// Find returns the request that covers date, or nil. A request also covers the holidays and week-offs within it.
func (m ApprovedByMember) Find(memberID uuid.UUID, date civil.Date) *Approved {
	requests := m[memberID]
	for index := range requests {
		if requests[index].From <= date && date <= requests[index].To {
			return &requests[index]
		}
	}
	return nil
}

// LoadApproved returns, in one query, the approved requests that overlap from to to.
// A nil memberIDs selects every member.
func (s *Service) LoadApproved(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, from, to civil.Date) (ApprovedByMember, error) {
	query := s.db.InCompany(ctx, companyID).Model(&Request{}).
		Select("leave_requests.id AS request_id, member_id, type_id, name AS type_name, paid, from_date, to_date, half_day").
		Joins("JOIN leave_types ON leave_types.id = type_id").
		Where("status = ? AND to_date >= ? AND from_date <= ?", api.LeaveStatusApproved, from, to)
	if memberIDs != nil {
		query = query.Where("member_id = ANY(?)", database.IDArray(memberIDs))
	}
	var rows []Approved
	if err := query.Scan(&rows).Error; err != nil {
		return nil, err
	}
	approved := ApprovedByMember{}
	for _, row := range rows {
		approved[row.MemberID] = append(approved[row.MemberID], row)
	}
	return approved, nil
}
