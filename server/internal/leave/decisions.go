package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

// DecideRequest approves or rejects a pending request. HR cannot decide their own, and a rejection needs a comment.
// It returns LEAVE_NOT_PENDING, or INSUFFICIENT_BALANCE when the balance has dropped since the application.
func (s *Service) DecideRequest(ctx context.Context, actor access.Actor, id uuid.UUID, decision api.LeaveDecision) (api.LeaveRequest, error) {
	comment := strings.TrimSpace(optional.Get(decision.Comment))
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.LeaveRequest, error) {
		request, records, err := s.lockRequest(ctx, actor, id)
		if err != nil {
			return api.LeaveRequest{}, err
		}
		if err := actor.CheckNotOwnRecord(request.MemberID); err != nil {
			return api.LeaveRequest{}, err
		}
		if refusal := records.checkDecision(request, decision.Status, comment); refusal != nil {
			return api.LeaveRequest{}, refusal
		}
		request.Status, request.DecidedBy, request.Comment = api.LeaveStatus(decision.Status), &actor.MemberID, optional.OmitZero(comment)
		if err := s.updateStatus(ctx, request); err != nil {
			return api.LeaveRequest{}, err
		}
		if err := s.replaceAbsences(ctx, actor, records, request); err != nil {
			return api.LeaveRequest{}, err
		}
		return records.toAPIRequest(actor, request), s.reportDecision(ctx, actor, request)
	})
}

// CancelRequest withdraws a request, which restores its days. It returns LEAVE_NOT_CANCELLABLE.
func (s *Service) CancelRequest(ctx context.Context, actor access.Actor, id uuid.UUID) (api.LeaveRequest, error) {
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.LeaveRequest, error) {
		request, records, err := s.lockRequest(ctx, actor, id)
		if err != nil {
			return api.LeaveRequest{}, err
		}
		if !canCancel(actor, request, records.today) {
			return api.LeaveRequest{}, apperror.New(api.ErrorCodeLeaveNotCancellable, "request is %s and begins on %s", request.Status, request.From)
		}
		wasApproved := request.Status == api.LeaveStatusApproved
		request.Status = api.LeaveStatusCancelled
		if err := s.updateStatus(ctx, request); err != nil {
			return api.LeaveRequest{}, err
		}
		return records.toAPIRequest(actor, request), s.reportCancellation(ctx, actor, records, request, wasApproved)
	})
}

// canCancel lets members withdraw their pending and future leave.
// Cancelling leave that has begun changes past attendance, so it takes someone who could decide the request.
func canCancel(actor access.Actor, request Request, today civil.Date) bool {
	if request.Status != api.LeaveStatusApproved {
		return request.Status == api.LeaveStatusPending
	}
	return request.From > today || (actor.IsManager() && actor.CheckNotOwnRecord(request.MemberID) == nil)
}

func (l ledger) checkDecision(request Request, status api.LeaveDecisionStatus, comment string) *apperror.Error {
	if request.Status != api.LeaveStatusPending {
		return apperror.New(api.ErrorCodeLeaveNotPending, "request is already %s", request.Status)
	}
	if status == api.LeaveDecisionStatusApproved {
		account := l.getAccount(request.MemberID, request.TypeID)
		return checkBalance(account, account.WithApproved(request), l.yearStart.GetYear(request.From))
	}
	if comment == "" {
		return apperror.InvalidField("comment", api.FieldErrorCodeRequired)
	}
	return nil
}

// lockRequest locks a request that actor may read, and then the ledger of its member.
func (s *Service) lockRequest(ctx context.Context, actor access.Actor, id uuid.UUID) (Request, ledger, error) {
	query := s.db.InCompany(ctx, actor.CompanyID).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
	request, err := database.Take[Request](query.Where("id = ?", id), "leave request")
	if err != nil {
		return Request{}, ledger{}, err
	}
	if !actor.CanRead(request.MemberID) {
		return Request{}, ledger{}, apperror.NotFound("leave request")
	}
	records, err := s.lockLedger(ctx, actor.CompanyID, request.MemberID, request.Span)
	return request, records, err
}

func (s *Service) updateStatus(ctx context.Context, request Request) error {
	return s.db.InCompany(ctx, request.CompanyID).Select("status", "decided_by", "comment").Updates(&request).Error
}
