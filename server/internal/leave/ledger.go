package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
)

// openStatuses are the statuses of a request that occupies its dates.
var openStatuses = []api.LeaveStatus{api.LeaveStatusPending, api.LeaveStatusApproved}

// ledger holds the leave records of some members, loaded in a fixed number of queries.
type ledger struct {
	roster
	yearStart YearStart
	today     civil.Date
	// types includes archived types.
	types []Type
	// requests are the pending and approved ones.
	requests    []Request
	adjustments []Adjustment
}

// loadLedger loads the ledger of memberIDs. It can count their open requests, and otherSpans.
func (s *Service) loadLedger(ctx context.Context, companyID uuid.UUID, memberIDs []uuid.UUID, otherSpans ...Span) (loaded ledger, err error) {
	loaded.today = s.clock.Today()
	if loaded.yearStart, err = s.loadYearStart(ctx, companyID); err != nil {
		return ledger{}, err
	}
	if err := s.db.InCompany(ctx, companyID).Order("id").Find(&loaded.types).Error; err != nil {
		return ledger{}, err
	}
	err = s.db.InCompany(ctx, companyID).Where("member_id IN ? AND status IN ?", memberIDs, openStatuses).Find(&loaded.requests).Error
	if err != nil {
		return ledger{}, err
	}
	if err := s.db.InCompany(ctx, companyID).Where("member_id IN ?", memberIDs).Order("id").Find(&loaded.adjustments).Error; err != nil {
		return ledger{}, err
	}
	loaded.roster, err = s.loadRoster(ctx, companyID, memberIDs, loaded.requests, otherSpans...)
	return loaded, err
}

// loadMemberLedger is loadLedger for one member. It returns NOT_FOUND for a member of another company.
func (s *Service) loadMemberLedger(ctx context.Context, companyID, memberID uuid.UUID, otherSpans ...Span) (ledger, error) {
	loaded, err := s.loadLedger(ctx, companyID, []uuid.UUID{memberID}, otherSpans...)
	if err == nil && len(loaded.members) == 0 {
		return ledger{}, apperror.NotFound("member")
	}
	return loaded, err
}

// lockLedger is loadMemberLedger for a write. Other writes to the member's leave wait until the transaction ends.
func (s *Service) lockLedger(ctx context.Context, companyID, memberID uuid.UUID, otherSpans ...Span) (ledger, error) {
	if err := s.lockMember(ctx, memberID); err != nil {
		return ledger{}, err
	}
	return s.loadMemberLedger(ctx, companyID, memberID, otherSpans...)
}

func (s *Service) lockMember(ctx context.Context, memberID uuid.UUID) error {
	return s.db.Lock(ctx, "leave:"+memberID.String())
}

// getType returns the type with typeID, or the zero Type when the company has none.
func (l ledger) getType(typeID uuid.UUID) Type {
	for _, leaveType := range l.types {
		if leaveType.ID == typeID {
			return leaveType
		}
	}
	return Type{}
}

// checkType returns NOT_FOUND unless typeID is a type in use.
func (l ledger) checkType(typeID uuid.UUID) error {
	if leaveType := l.getType(typeID); leaveType.ID == uuid.Nil || leaveType.Archived {
		return apperror.NotFound("leave type")
	}
	return nil
}

// resolveYear returns the leave year that an optional parameter names, which defaults to the current one.
func (l ledger) resolveYear(year *int) int {
	if year != nil {
		return *year
	}
	return l.yearStart.GetYear(l.today)
}

func (l ledger) getAccount(memberID, typeID uuid.UUID) Account {
	current := l.members[memberID]
	account := Account{
		Type: l.getType(typeID), YearStart: l.yearStart, Today: l.today,
		IsEmployedOn: current.IsEmployedOn, GetCapacity: l.getDayCapacity(memberID),
	}
	for _, request := range l.requests {
		if request.MemberID == memberID && request.TypeID == typeID {
			account.Requests = append(account.Requests, request)
		}
	}
	for _, adjustment := range l.adjustments {
		if adjustment.MemberID == memberID && adjustment.TypeID == typeID {
			account.Adjustments = append(account.Adjustments, adjustment)
		}
	}
	return account
}

func (l ledger) countDays(request Request) HalfDays {
	return CountLeaveDays(request.Span, l.getDayCapacity(request.MemberID))
}

func (l ledger) toAPIRequest(actor access.Actor, request Request) api.LeaveRequest {
	leaveType := l.getType(request.TypeID)
	return api.LeaveRequest{
		ID: request.ID, MemberID: request.MemberID, TypeID: request.TypeID, TypeName: leaveType.Name, Paid: leaveType.Paid,
		From: request.From, To: request.To, HalfDay: request.HalfDay, Days: l.countDays(request).ToDays(),
		Reason: request.Reason, Status: request.Status, DecidedBy: request.DecidedBy, Comment: request.Comment,
		CreatedAt: request.CreatedAt, CanCancel: canCancel(actor, request, l.today),
	}
}
