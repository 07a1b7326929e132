package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/database"
)

const maxAwayNameCount = 3

// absence is an open request with the names that a manager needs to read it.
type absence struct {
	Request
	MemberName string
	Department string
	TypeName   string
}

// ListApprovals returns the pending requests that actor can decide, oldest first, with the facts to decide them on.
func (s *Service) ListApprovals(ctx context.Context, actor access.Actor, page database.Page) (api.LeaveApprovalList, error) {
	requests, nextCursor, err := database.FindPage[Request](s.queryDecidable(ctx, actor).Order("created_at, id"), page)
	list := api.LeaveApprovalList{Items: make([]api.LeaveApproval, len(requests)), NextCursor: nextCursor}
	if err != nil || len(requests) == 0 {
		return list, err
	}
	records, err := s.loadLedger(ctx, actor.CompanyID, listMemberIDs(requests))
	if err != nil {
		return list, err
	}
	absences, err := s.loadAbsences(ctx, actor.CompanyID, joinSpans(listSpans(requests)))
	if err != nil {
		return list, err
	}
	for index, request := range requests {
		applicant := records.members[request.MemberID]
		statement := records.getAccount(request.MemberID, request.TypeID).BuildStatement(records.yearStart.GetYear(request.From))
		awayNames := listAwayNames(absences, request, applicant.Department)
		list.Items[index] = api.LeaveApproval{
			Request: records.toAPIRequest(actor, request), MemberName: applicant.Name, Department: applicant.Department,
			AwayCount: len(awayNames), AwayNames: awayNames[:min(len(awayNames), maxAwayNameCount)],
		}
		if !statement.Unlimited {
			list.Items[index].Balance = new(statement.Balance.ToDays())
		}
	}
	return list, nil
}

// loadAbsences returns the open requests that overlap span, ordered by member name.
func (s *Service) loadAbsences(ctx context.Context, companyID uuid.UUID, span Span) ([]absence, error) {
	var absences []absence
	err := s.db.InCompany(ctx, companyID).Model(&Request{}).
		Select(`leave_requests.id, member_id, leave_requests.status, from_date, to_date, half_day,
			members.name AS member_name, members.department, leave_types.name AS type_name`).
		Joins("JOIN members ON members.id = member_id").
		Joins("JOIN leave_types ON leave_types.id = type_id").
		Where("leave_requests.status IN ? AND to_date >= ? AND from_date <= ?", openStatuses, span.From, span.To).
		Order("members.name, member_id, from_date").Scan(&absences).Error
	return absences, err
}

// listAwayNames names the other members who are away during request, those of department first.
func listAwayNames(absences []absence, request Request, department string) []string {
	sameDepartment, otherDepartments := []string{}, []string{}
	isListed := map[uuid.UUID]bool{request.MemberID: true}
	for _, other := range absences {
		if !other.Overlaps(request.Span) || isListed[other.MemberID] {
			continue
		}
		isListed[other.MemberID] = true
		if other.Department == department {
			sameDepartment = append(sameDepartment, other.MemberName)
		} else {
			otherDepartments = append(otherDepartments, other.MemberName)
		}
	}
	return append(sameDepartment, otherDepartments...)
}
