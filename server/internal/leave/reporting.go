package leave

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/optional"
)

// The report methods record the audit entry, notification and live event of a change, in the caller's transaction.

func (s *Service) reportCreation(ctx context.Context, actor access.Actor, records ledger, request Request) error {
	s.publishChange(ctx, request)
	params := request.toNotificationParams(records.members[request.MemberID].Name)
	if request.Status == api.LeaveStatusPending {
		return s.notifications.RecordForManagers(ctx, actor.CompanyID, actor.MemberID, api.NotificationKindLeaveRequested, params)
	}
	if err := s.audit.Record(ctx, actor, request.toAuditChange(api.AuditActionLeaveRecorded)); err != nil {
		return err
	}
	return s.notifyApplicant(ctx, actor, request, api.NotificationKindLeaveDecided, params)
}

func (s *Service) reportDecision(ctx context.Context, actor access.Actor, request Request) error {
	s.publishChange(ctx, request)
	action := api.AuditActionLeaveRejected
	if request.Status == api.LeaveStatusApproved {
		action = api.AuditActionLeaveApproved
	}
	if err := s.audit.Record(ctx, actor, request.toAuditChange(action)); err != nil {
		return err
	}
	return s.notifyApplicant(ctx, actor, request, api.NotificationKindLeaveDecided, request.toNotificationParams(""))
}

// reportCancellation does not notify managers of a withdrawn pending request, which just leaves their inbox.
func (s *Service) reportCancellation(ctx context.Context, actor access.Actor, records ledger, request Request, wasApproved bool) error {
	s.publishChange(ctx, request)
	if err := s.audit.Record(ctx, actor, request.toAuditChange(api.AuditActionLeaveCancelled)); err != nil {
		return err
	}
	params := request.toNotificationParams(records.members[request.MemberID].Name)
	if actor.MemberID == request.MemberID && wasApproved {
		return s.notifications.RecordForManagers(ctx, actor.CompanyID, actor.MemberID, api.NotificationKindLeaveCancelled, params)
	}
	return s.notifyApplicant(ctx, actor, request, api.NotificationKindLeaveCancelled, params)
}

// notifyApplicant notifies the request's member, unless they made the change.
func (s *Service) notifyApplicant(ctx context.Context, actor access.Actor, request Request, kind api.NotificationKind, params notification.Params) error {
	if actor.MemberID == request.MemberID {
		return nil
	}
	return s.notifications.Record(ctx, actor.CompanyID, []uuid.UUID{request.MemberID}, kind, params)
}

func (s *Service) publishChange(ctx context.Context, request Request) {
	audience := live.ToManagersAnd(request.MemberID)
	s.hub.Publish(ctx, live.NewEvent(request.CompanyID, audience, api.LiveTopicLeave, api.LiveTopicApprovals, api.LiveTopicAttendance))
}

func (r Request) toNotificationParams(applicantName string) notification.Params {
	return notification.Params{
		TargetID: r.ID, Name: applicantName, From: r.From, To: r.To,
		Approved: r.Status == api.LeaveStatusApproved, Comment: optional.Get(r.Comment),
	}
}

// toAuditChange leaves out the reason, which may describe the member's health.
func (r Request) toAuditChange(action api.AuditAction) audit.Change {
	return audit.Change{
		Action: action, Target: r.ID, MemberID: &r.MemberID,
		After: audit.Values{"from": r.From, "to": r.To, "halfDay": r.HalfDay, "status": r.Status},
	}
}
