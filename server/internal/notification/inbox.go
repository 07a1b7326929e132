package notification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
	"kaamkaaj/internal/access"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/textinput"
)

// List returns a page of the actor's notifications, newest first.
func (s *Service) List(ctx context.Context, actor access.Actor, params api.ListNotificationsParams) (api.NotificationList, error) {
	query := s.queryWithRecipients(ctx).Order("notifications.id DESC").
		Where("notifications.company_id = ? AND notifications.member_id = ?", actor.CompanyID, actor.MemberID)
	if params.Unread != nil && *params.Unread {
		query = query.Where("NOT read")
	}
	rows, nextCursor, err := database.FindPage[recipientRow](query, database.Page{Limit: params.Limit, Cursor: params.Cursor})
	if err != nil {
		return api.NotificationList{}, err
	}
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		if params.Language != nil {
			row.Language = *params.Language
		}
		items[index] = row.toAPI()
	}
	unreadCount, err := s.CountUnread(ctx, actor)
	return api.NotificationList{Items: items, NextCursor: nextCursor, UnreadCount: unreadCount}, err
}

// CountUnread returns the number on the actor's bell.
func (s *Service) CountUnread(ctx context.Context, actor access.Actor) (int, error) {
	var unreadCount int64
	err := s.queryUnread(ctx, actor).Count(&unreadCount).Error
	return int(unreadCount), err
}

// MarkRead marks the actor's notifications with ids as read, or all of them when ids is empty.
func (s *Service) MarkRead(ctx context.Context, actor access.Actor, ids []uuid.UUID) error {
	query := s.queryUnread(ctx, actor)
	if len(ids) > 0 {
		query = query.Where("id IN ?", ids)
	}
	return s.markRowsRead(ctx, actor, query)
}

// MarkTargetRead marks the actor's notifications about the record targetID as read.
func (s *Service) MarkTargetRead(ctx context.Context, actor access.Actor, targetID uuid.UUID) error {
	return s.markRowsRead(ctx, actor, s.queryUnread(ctx, actor).Where("target_id = ?", targetID))
}

// DeleteForTarget removes the notifications about the record targetID from every inbox.
func (s *Service) DeleteForTarget(ctx context.Context, companyID, targetID uuid.UUID) error {
	return s.changeInboxes(ctx, companyID,
		"DELETE FROM notifications WHERE company_id = ? AND target_id = ? RETURNING member_id", companyID, targetID)
}

// SendMessage records a notification with the actor's own text.
// It returns NOT_FOUND for a recipient who is not a current member, and when an employee addresses another member.
func (s *Service) SendMessage(ctx context.Context, actor access.Actor, input api.NotificationInput) error {
	var currentIDs []uuid.UUID
	if err := s.queryMembers(ctx, actor.CompanyID).Where("id IN ?", input.MemberIds).Pluck("id", &currentIDs).Error; err != nil {
		return err
	}
	for _, memberID := range input.MemberIds {
		if !actor.CanRead(memberID) || !slices.Contains(currentIDs, memberID) {
			return apperror.NotFound("member")
		}
	}
	params := Params{Title: textinput.CleanLine(input.Title), Comment: textinput.CleanText(input.Body)}
	if params.Title == "" {
		return apperror.InvalidField("title", api.FieldErrorCodeRequired)
	}
	return s.Record(ctx, actor.CompanyID, input.MemberIds, api.NotificationKindMessage, params)
}

func (s *Service) queryUnread(ctx context.Context, actor access.Actor) *gorm.DB {
	return s.db.InCompany(ctx, actor.CompanyID).Table("notifications").Where("member_id = ? AND NOT read", actor.MemberID)
}

func (s *Service) markRowsRead(ctx context.Context, actor access.Actor, query *gorm.DB) error {
	result := query.Update("read", true)
	if result.RowsAffected > 0 {
		s.publishInboxChange(ctx, actor.CompanyID, actor.MemberID)
	}
	return result.Error
}
