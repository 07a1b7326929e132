package notification

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kaamkaaj/api"
)

// categoryByKind lacks the kinds that cannot be muted, such as a changed bank account.
var categoryByKind = map[api.NotificationKind]api.NotificationCategory{
	api.NotificationKindAnnouncement:        api.NotificationCategoryAnnouncements,
	api.NotificationKindLeaveRequested:      api.NotificationCategoryRequests,
	api.NotificationKindCorrectionRequested: api.NotificationCategoryRequests,
	api.NotificationKindDeletionRequested:   api.NotificationCategoryRequests,
	api.NotificationKindLeaveDecided:        api.NotificationCategoryDecisions,
	api.NotificationKindLeaveCancelled:      api.NotificationCategoryDecisions,
	api.NotificationKindCorrectionDecided:   api.NotificationCategoryDecisions,
	api.NotificationKindDeletionDecided:     api.NotificationCategoryDecisions,
	api.NotificationKindSlipPublished:       api.NotificationCategoryPayslips,
	api.NotificationKindSlipPaid:            api.NotificationCategoryPayslips,
	api.NotificationKindPayrollDraftReady:   api.NotificationCategoryPayroll,
	api.NotificationKindBirthdayWish:        api.NotificationCategoryBirthdays,
}

// Notification is one recipient's copy of an event.
type Notification struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	Kind      api.NotificationKind
	TargetID  *uuid.UUID
	Params    Params `gorm:"serializer:json"`
	CreatedAt time.Time
	Read      bool
}

// Settings holds a member's choices. A member without a row has muted nothing.
type Settings struct {
	MemberID        uuid.UUID `gorm:"primaryKey"`
	CompanyID       uuid.UUID
	MutedCategories []api.NotificationCategory `gorm:"serializer:json"`
}

// TableName implements schema.Tabler.
func (Settings) TableName() string { return "notification_settings" }

// recipientRow is a notification with the choices of its recipient.
type recipientRow struct {
	Notification
	Language        api.Language
	MutedCategories []api.NotificationCategory `gorm:"serializer:json"`
	PushTokens      []string                   `gorm:"serializer:json"`
}

const recipientColumns = "notifications.*, members.language, settings.muted_categories"

// queryWithRecipients selects the columns of recipientRow, except PushTokens.
func (s *Service) queryWithRecipients(ctx context.Context) *gorm.DB {
	return s.db.Session(ctx).Table("notifications").
		Select(recipientColumns).
		Joins("JOIN members ON members.id = notifications.member_id").
		Joins("LEFT JOIN notification_settings AS settings ON settings.member_id = notifications.member_id")
}

func (r recipientRow) isMuted() bool {
	return slices.Contains(r.MutedCategories, categoryByKind[r.Kind])
}

func (r recipientRow) toAPI() api.Notification {
	title, body := renderText(r.Kind, r.Params, r.Language)
	rendered := api.Notification{
		ID: r.ID, Kind: r.Kind, Title: title, Body: body, TargetID: r.TargetID, CreatedAt: r.CreatedAt, Read: r.Read, Muted: r.isMuted(),
	}
	if r.Params.Date != 0 {
		rendered.Date = &r.Params.Date
	}
	return rendered
}
