package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kaamkaaj/api"
)

const pendingBatchSize = 1000

const pushTokensColumn = `(
	SELECT json_agg(token) FROM push_tokens JOIN sessions ON sessions.id = session_id
	WHERE sessions.member_id = notifications.member_id) AS push_tokens`

// GetRecordedSignal returns a channel that yields after this server copy commits notifications.
func (s *Service) GetRecordedSignal() <-chan struct{} { return s.recorded }

// ListPendingIDs returns the oldest notifications that have not been pushed to every recipient.
func (s *Service) ListPendingIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.Session(ctx).Model(&Notification{}).Distinct("id").
		Where("push_pending").Order("id").Limit(pendingBatchSize).Pluck("id", &ids).Error
	return ids, err
}

// Deliver sends notification id through gateway to each recipient who has not had it. Recipients of a failed push
// stay pending. The lock makes concurrent and repeated calls send nothing twice.
func (s *Service) Deliver(ctx context.Context, gateway PushGateway, id uuid.UUID) error {
	var sendErr error
	err := s.db.Transaction(ctx, func(ctx context.Context) error {
		if err := s.db.Lock(ctx, "notification:"+id.String()); err != nil {
			return err
		}
		var rows []recipientRow
		err := s.queryWithRecipients(ctx).Select(recipientColumns+", "+pushTokensColumn).
			Where("notifications.id = ? AND push_pending", id).Find(&rows).Error
		if err != nil {
			return err
		}
		var unsentMemberIDs []uuid.UUID
		for _, push := range groupIntoPushes(rows) {
			if sendErr == nil {
				sendErr = gateway.Send(ctx, *push)
			}
			if sendErr != nil {
				unsentMemberIDs = append(unsentMemberIDs, push.MemberIDs...)
			}
		}
		return s.clearPending(ctx, id, unsentMemberIDs)
	})
	return errors.Join(err, sendErr)
}

// AbandonDelivery stops pushing notification id. It stays in the inbox of each recipient.
func (s *Service) AbandonDelivery(ctx context.Context, id uuid.UUID) error {
	return s.clearPending(ctx, id, nil)
}

func (s *Service) clearPending(ctx context.Context, id uuid.UUID, excludedMemberIDs []uuid.UUID) error {
	query := s.db.Session(ctx).Table("notifications").Where("id = ? AND push_pending", id)
	if len(excludedMemberIDs) > 0 {
		query = query.Where("member_id NOT IN ?", excludedMemberIDs)
	}
	return query.Update("push_pending", false).Error
}

// groupIntoPushes returns one push for each language and target, without the recipients who muted the category.
func groupIntoPushes(rows []recipientRow) []*Push {
	type groupKey struct {
		language api.Language
		targetID uuid.UUID
	}
	var pushes []*Push
	pushByKey := map[groupKey]*Push{}
	for _, row := range rows {
		if row.isMuted() {
			continue
		}
		key := groupKey{language: row.Language}
		if row.TargetID != nil {
			key.targetID = *row.TargetID
		}
		push := pushByKey[key]
		if push == nil {
			push = &Push{CompanyID: row.CompanyID, Notification: row.toAPI()}
			pushByKey[key] = push
			pushes = append(pushes, push)
		}
		push.MemberIDs = append(push.MemberIDs, row.MemberID)
		push.Tokens = append(push.Tokens, row.PushTokens...)
	}
	return pushes
}
