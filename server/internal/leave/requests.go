package leave

import (
	"context"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/optional"
)

const maxRequestDateCount = 366

// ListRequests returns a member's requests, latest dates first. An employee can read only their own.
func (s *Service) ListRequests(ctx context.Context, actor access.Actor, params api.ListLeaveRequestsParams) (api.LeaveRequestList, error) {
	memberID, err := actor.ResolveMemberID(params.MemberID)
	if err != nil {
		return api.LeaveRequestList{}, err
	}
	query := s.db.InCompany(ctx, actor.CompanyID).Where("member_id = ?", memberID).Order("from_date DESC, id DESC")
	requests, nextCursor, err := database.FindPage[Request](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.LeaveRequestList{}, err
	}
	records, err := s.loadMemberLedger(ctx, actor.CompanyID, memberID, listSpans(requests)...)
	if err != nil {
		return api.LeaveRequestList{}, err
	}
	list := api.LeaveRequestList{Items: make([]api.LeaveRequest, len(requests)), NextCursor: nextCursor}
	for index, request := range requests {
		list.Items[index] = records.toAPIRequest(actor, request)
	}
	return list, nil
}

// PreviewRequest counts the days of a request, and reports the refusal that CreateRequest would return.
func (s *Service) PreviewRequest(ctx context.Context, actor access.Actor, params api.PreviewLeaveRequestParams) (api.LeavePreview, error) {
	request, err := buildRequest(actor, api.LeaveRequestInput{
		MemberID: params.MemberID, TypeID: params.TypeID, From: params.From, To: params.To, HalfDay: params.HalfDay,
	})
	if err != nil {
		return api.LeavePreview{}, err
	}
	records, err := s.loadMemberLedger(ctx, actor.CompanyID, request.MemberID, request.Span)
	if err != nil {
		return api.LeavePreview{}, err
	}
	if err := records.checkType(request.TypeID); err != nil {
		return api.LeavePreview{}, err
	}
	preview := api.LeavePreview{
		Days:         records.countDays(request).ToDays(),
		ExcludedDays: request.countDates() - len(records.listCountedDates(request.MemberID, request.Span)),
	}
	if refusal := records.checkNewRequest(request); refusal != nil {
		preview.Refusal = &api.LeaveRefusal{Code: refusal.Code, Params: refusal.Params}
	}
	return preview, nil
}

// CreateRequest applies for leave. Leave that a manager records for another member is approved at once.
// It returns LEAVE_TOO_LONG, LEAVE_OUTSIDE_EMPLOYMENT, LEAVE_OVERLAP, LEAVE_NO_WORKING_DAYS or INSUFFICIENT_BALANCE.
func (s *Service) CreateRequest(ctx context.Context, actor access.Actor, input api.LeaveRequestInput) (api.LeaveRequest, error) {
	request, err := buildRequest(actor, input)
	if err != nil {
		return api.LeaveRequest{}, err
	}
	return database.Transact(ctx, s.db, func(ctx context.Context) (api.LeaveRequest, error) {
		records, err := s.lockLedger(ctx, actor.CompanyID, request.MemberID, request.Span)
		if err != nil {
			return api.LeaveRequest{}, err
		}
		if err := records.checkType(request.TypeID); err != nil {
			return api.LeaveRequest{}, err
		}
		if refusal := records.checkNewRequest(request); refusal != nil {
			return api.LeaveRequest{}, refusal
		}
		if err := s.db.Session(ctx).Create(&request).Error; err != nil {
			return api.LeaveRequest{}, err
		}
		if err := s.replaceAbsences(ctx, actor, records, request); err != nil {
			return api.LeaveRequest{}, err
		}
		return records.toAPIRequest(actor, request), s.reportCreation(ctx, actor, records, request)
	})
}

// buildRequest validates what needs no stored record.
func buildRequest(actor access.Actor, input api.LeaveRequestInput) (Request, error) {
	memberID, err := actor.ResolveMemberID(input.MemberID)
	if err != nil {
		return Request{}, err
	}
	request := Request{
		ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: memberID, TypeID: input.TypeID,
		Span:   Span{From: input.From, To: input.To, HalfDay: optional.Get(input.HalfDay)},
		Reason: strings.TrimSpace(optional.Get(input.Reason)),
		Status: api.LeaveStatusPending,
	}
	switch {
	case request.To < request.From:
		return Request{}, apperror.InvalidField("to", api.FieldErrorCodeOutOfRange)
	case request.HalfDay && request.To != request.From:
		return Request{}, apperror.InvalidField("halfDay", api.FieldErrorCodeInvalid)
	case request.countDates() > maxRequestDateCount:
		return Request{}, apperror.New(api.ErrorCodeLeaveTooLong, "from and to span more than %d dates", maxRequestDateCount)
	}
	if memberID != actor.MemberID {
		request.Status, request.DecidedBy = api.LeaveStatusApproved, &actor.MemberID
	}
	return request, nil
}

// checkNewRequest returns the reason why the ledger of the request's member cannot take request, or nil.
func (l ledger) checkNewRequest(request Request) *apperror.Error {
	account := l.getAccount(request.MemberID, request.TypeID).ReservePending()
	if !account.IsEmployedOn(request.From) || !account.IsEmployedOn(request.To) {
		return apperror.New(api.ErrorCodeLeaveOutsideEmployment, "member is not employed on %s or %s", request.From, request.To)
	}
	for _, other := range l.requests {
		if other.Overlaps(request.Span) {
			return apperror.New(api.ErrorCodeLeaveOverlap, "request overlaps request %s", other.ID)
		}
	}
	if l.countDays(request) == 0 {
		return apperror.New(api.ErrorCodeLeaveNoWorkingDays, "no date from %s to %s counts as leave", request.From, request.To)
	}
	return checkBalance(account, account.WithApproved(request), l.yearStart.GetYear(request.From))
}
