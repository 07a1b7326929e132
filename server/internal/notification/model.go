package notification

import (
	"slices"
	"time"

	"github.com/google/uuid"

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
	PushToken       *string
}

// TableName implements schema.Tabler.
func (Settings) TableName() string { return "notification_settings" }

func (n Notification) toAPI(language api.Language, mutedCategories []api.NotificationCategory) api.Notification {
	title, body := renderText(n.Kind, n.Params, language)
	rendered := api.Notification{
		ID: n.ID, Kind: n.Kind, Title: title, Body: body, TargetID: n.TargetID, CreatedAt: n.CreatedAt, Read: n.Read,
		Muted: n.isMuted(mutedCategories),
	}
	if n.Params.Date != 0 {
		rendered.Date = &n.Params.Date
	}
	return rendered
}

func (n Notification) isMuted(mutedCategories []api.NotificationCategory) bool {
	return slices.Contains(mutedCategories, categoryByKind[n.Kind])
}
