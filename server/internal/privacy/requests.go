package privacy

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/optional"
	"kaamkaaj/internal/textinput"
)

type deletionRequest struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	Reason    string
	Status    api.DeletionRequestStatus
	Comment   string
	CreatedAt time.Time
	ClosedAt  *time.Time
}

// ListRequests returns a page of requests, newest first: all of them for the owner, and their own for others.
func (s *Service) ListRequests(ctx context.Context, actor access.Actor, params api.ListDeletionRequestsParams) (api.DeletionRequestList, error) {
	query := s.queryRequests(ctx, actor).Order("deletion_requests.id DESC")
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	items, nextCursor, err := database.FindPage[api.DeletionRequest](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	return api.DeletionRequestList{Items: items, NextCursor: nextCursor}, err
}

// CountPendingRequests returns the number of requests that the actor can decide.
func (s *Service) CountPendingRequests(ctx context.Context, actor access.Actor) (int, error) {
	if !actor.IsOwner() {
		return 0, nil
	}
	var count int64
	err := s.deps.DB.InCompany(ctx, actor.CompanyID).Model(&deletionRequest{}).
		Where("status = ?", api.DeletionRequestStatusPending).Count(&count).Error
	return int(count), err
}

// CreateRequest asks the owner to erase the actor's personal data. If a request is pending, it returns that one.
func (s *Service) CreateRequest(ctx context.Context, actor access.Actor, input api.DeletionRequestInput) (api.DeletionRequest, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.DeletionRequest, error) {
		draft := deletionRequest{
			ID: database.NewID(), CompanyID: actor.CompanyID, MemberID: actor.MemberID,
			Reason: textinput.CleanText(optional.Get(input.Reason)), Status: api.DeletionRequestStatusPending,
		}
		if err := s.deps.DB.Session(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&draft).Error; err != nil {
			return api.DeletionRequest{}, err
		}
		query := s.queryRequests(ctx, actor).Where("member_id = ? AND status = ?", actor.MemberID, draft.Status)
		pending, err := database.Take[api.DeletionRequest](query, "deletion request")
		if err != nil || pending.ID != draft.ID {
			return pending, err
		}
		params := notification.Params{TargetID: pending.ID, Name: pending.MemberName}
		if err := s.deps.Notifications.RecordForOwner(ctx, actor.CompanyID, actor.MemberID, api.NotificationKindDeletionRequested, params); err != nil {
			return pending, err
		}
		return pending, s.recordRequestChange(ctx, actor, api.AuditActionDeletionRequested, pending)
	})
}

// CancelRequest withdraws the actor's own request. It returns NOT_FOUND or DELETION_REQUEST_CLOSED.
func (s *Service) CancelRequest(ctx context.Context, actor access.Actor, id uuid.UUID) (api.DeletionRequest, error) {
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.DeletionRequest, error) {
		own := s.queryRequests(ctx, actor).Where("member_id = ?", actor.MemberID)
		request, err := s.closeRequest(ctx, own, id, api.DeletionRequestStatusCancelled, "")
		if err != nil {
			return request, err
		}
		if err := s.deps.Notifications.DeleteForTarget(ctx, actor.CompanyID, id); err != nil {
			return request, err
		}
		return request, s.recordRequestChange(ctx, actor, api.AuditActionDeletionRequestCancelled, request)
	})
}

// DecideRequest erases the member's personal data, or declines with a comment. The contract restricts it to the owner.
// It returns NOT_FOUND, DELETION_REQUEST_CLOSED or VALIDATION_FAILED.
func (s *Service) DecideRequest(ctx context.Context, actor access.Actor, id uuid.UUID, decision api.DeletionDecision) (api.DeletionRequest, error) {
	comment := textinput.CleanText(optional.Get(decision.Comment))
	if decision.Status == api.DeletionDecisionStatusApproved {
		return s.approveRequest(ctx, actor, id, comment)
	}
	if comment == "" {
		return api.DeletionRequest{}, apperror.InvalidField("comment", api.FieldErrorCodeRequired)
	}
	return database.Transact(ctx, s.deps.DB, func(ctx context.Context) (api.DeletionRequest, error) {
		request, err := s.closeRequest(ctx, s.queryRequests(ctx, actor), id, api.DeletionRequestStatusRejected, comment)
		if err != nil {
			return request, err
		}
		params := notification.Params{TargetID: id, Comment: comment}
		if err := s.deps.Notifications.Record(ctx, actor.CompanyID, []uuid.UUID{request.MemberID}, api.NotificationKindDeletionDecided, params); err != nil {
			return request, err
		}
		return request, s.recordRequestChange(ctx, actor, api.AuditActionDeletionRequestRejected, request)
	})
}

// closeRequest gives a pending request among those of query its final status.
// Of two concurrent calls, one gets DELETION_REQUEST_CLOSED.
func (s *Service) closeRequest(ctx context.Context, query *gorm.DB, id uuid.UUID, status api.DeletionRequestStatus, comment string) (api.DeletionRequest, error) {
	request, err := database.Take[api.DeletionRequest](query.Where("deletion_requests.id = ?", id), "deletion request")
	if err != nil {
		return request, err
	}
	request.Status, request.Comment, request.ClosedAt = status, comment, new(s.deps.Clock().UTC())
	result := s.deps.DB.InCompany(ctx, request.CompanyID).Where("id = ? AND status = ?", id, api.DeletionRequestStatusPending).
		Updates(&deletionRequest{Status: status, Comment: comment, ClosedAt: request.ClosedAt})
	if result.Error == nil && result.RowsAffected == 0 {
		return request, apperror.New(api.ErrorCodeDeletionRequestClosed, "the request is no longer pending")
	}
	return request, result.Error
}

// queryRequests selects the fields of api.DeletionRequest from the requests that the actor may read.
func (s *Service) queryRequests(ctx context.Context, actor access.Actor) *gorm.DB {
	query := s.deps.DB.InCompany(ctx, actor.CompanyID).Table("deletion_requests").
		Select("deletion_requests.*, members.name AS member_name").Joins("JOIN members ON members.id = member_id")
	if !actor.IsOwner() {
		query = query.Where("member_id = ?", actor.MemberID)
	}
	return query
}

func (s *Service) recordRequestChange(ctx context.Context, actor access.Actor, action api.AuditAction, request api.DeletionRequest) error {
	s.deps.Live.Publish(ctx, live.NewEvent(actor.CompanyID, live.ToManagersAnd(request.MemberID), api.LiveTopicApprovals))
	return s.deps.Audit.Record(ctx, actor, audit.Change{Action: action, Target: request.ID, MemberID: &request.MemberID})
}
