package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
)

// requestClosingKinds report that a request no longer waits for a decision.
var requestClosingKinds = []api.NotificationKind{
	api.NotificationKindLeaveDecided, api.NotificationKindLeaveCancelled,
	api.NotificationKindCorrectionDecided, api.NotificationKindDeletionDecided,
}

// Record notifies recipientIDs, in the transaction that ctx carries. Like every Record method, it inserts in one
// statement, skips deactivated members, and pushes only after the commit.
func (s *Service) Record(ctx context.Context, companyID uuid.UUID, recipientIDs []uuid.UUID, kind api.NotificationKind, params Params) error {
	targetIDs := make(map[uuid.UUID]uuid.UUID, len(recipientIDs))
	for _, recipientID := range recipientIDs {
		targetIDs[recipientID] = params.TargetID
	}
	return s.RecordWithTargets(ctx, companyID, targetIDs, kind, params)
}

// RecordWithTargets notifies each key of targetIDByRecipientID about its own record, such as a payslip.
func (s *Service) RecordWithTargets(ctx context.Context, companyID uuid.UUID, targetIDByRecipientID map[uuid.UUID]uuid.UUID, kind api.NotificationKind, params Params) error {
	if len(targetIDByRecipientID) == 0 {
		return nil
	}
	targets, err := json.Marshal(targetIDByRecipientID)
	if err != nil {
		return err
	}
	recipients := s.queryMembers(ctx, companyID).
		Select("members.id AS member_id, targets.value::uuid AS target_id").
		Joins("JOIN jsonb_each_text(?::jsonb) AS targets ON targets.key::uuid = members.id", string(targets))
	return s.insert(ctx, companyID, recipients, kind, params)
}

// RecordForManagers notifies the owner and HR, except excludedID, which is usually the actor or uuid.Nil.
func (s *Service) RecordForManagers(ctx context.Context, companyID, excludedID uuid.UUID, kind api.NotificationKind, params Params) error {
	return s.recordForRoles(ctx, companyID, excludedID, kind, params, api.AppRoleOwner, api.AppRoleHr)
}

// RecordForOwner notifies the owner, unless the owner is excludedID.
func (s *Service) RecordForOwner(ctx context.Context, companyID, excludedID uuid.UUID, kind api.NotificationKind, params Params) error {
	return s.recordForRoles(ctx, companyID, excludedID, kind, params, api.AppRoleOwner)
}

// RecordForEveryone notifies every member except excludedID.
func (s *Service) RecordForEveryone(ctx context.Context, companyID, excludedID uuid.UUID, kind api.NotificationKind, params Params) error {
	return s.recordForRoles(ctx, companyID, excludedID, kind, params, api.AppRoleOwner, api.AppRoleHr, api.AppRoleEmployee)
}

func (s *Service) recordForRoles(ctx context.Context, companyID, excludedID uuid.UUID, kind api.NotificationKind, params Params, roles ...api.AppRole) error {
	recipients := s.queryMembers(ctx, companyID).
		Select("members.id AS member_id, ?::uuid AS target_id", params.TargetID).
		Where("members.app_role IN ? AND members.id <> ?", roles, excludedID)
	return s.insert(ctx, companyID, recipients, kind, params)
}

// queryMembers selects the members who still have access to the company.
func (s *Service) queryMembers(ctx context.Context, companyID uuid.UUID) *gorm.DB {
	return s.db.InCompany(ctx, companyID).Table("members").Where("access_ends_at IS NULL OR access_ends_at > ?", s.clock())
}

// insert adds a row for each member_id and target_id that recipients selects.
func (s *Service) insert(ctx context.Context, companyID uuid.UUID, recipients *gorm.DB, kind api.NotificationKind, params Params) error {
	if slices.Contains(requestClosingKinds, kind) {
		if err := s.markRequestRead(ctx, companyID, params.TargetID); err != nil {
			return err
		}
	}
	encodedParams, err := json.Marshal(params)
	if err != nil {
		return err
	}
	err = s.changeInboxes(ctx, companyID, `
		INSERT INTO notifications (id, company_id, kind, params, created_at, member_id, target_id)
		SELECT ?, ?, ?, ?, ?, member_id, NULLIF(target_id, ?) FROM (?) AS recipients
		RETURNING member_id`,
		database.NewID(), companyID, kind, string(encodedParams), s.clock(), uuid.Nil, recipients)
	if err != nil {
		return fmt.Errorf("record %s notification: %w", kind, err)
	}
	database.AfterCommit(ctx, func() {
		select {
		case s.recorded <- struct{}{}:
		default:
		}
	})
	return nil
}

// markRequestRead takes a closed request off the bell of every manager.
func (s *Service) markRequestRead(ctx context.Context, companyID, requestID uuid.UUID) error {
	return s.changeInboxes(ctx, companyID, `
		UPDATE notifications SET read = true
		WHERE company_id = ? AND target_id = ? AND NOT read AND kind LIKE '%Requested'
		RETURNING member_id`, companyID, requestID)
}

// changeInboxes runs a statement that returns member ids, and tells those members that their inbox changed.
func (s *Service) changeInboxes(ctx context.Context, companyID uuid.UUID, statement string, values ...any) error {
	var memberIDs []uuid.UUID
	if err := s.db.Session(ctx).Raw(statement, values...).Scan(&memberIDs).Error; err != nil {
		return err
	}
	if len(memberIDs) > 0 {
		s.publishInboxChange(ctx, companyID, memberIDs...)
	}
	return nil
}

func (s *Service) publishInboxChange(ctx context.Context, companyID uuid.UUID, memberIDs ...uuid.UUID) {
	s.hub.Publish(ctx, live.NewEvent(companyID, live.ToMembers(memberIDs...), api.LiveTopicNotifications))
}
