package application

import (
	"context"

	"github.com/google/uuid"

	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/privacy"
)

func wireOps(h *httpapi.Handlers, d Dependencies) {
	h.Billing = &billing.Service{Config: d.Billing, DB: d.DB, Clock: d.Clock, Audit: h.Audit, Live: h.Live, Companies: h.Companies}
	h.Privacy = privacy.NewService(privacy.Dependencies{
		DB: d.DB, Clock: d.Clock, Logger: d.Logger, Keyring: d.Keyring, Messenger: d.Messenger, Audit: h.Audit, Live: h.Live,
		Notifications: h.Notifications, Companies: h.Companies, Members: h.Members, Attendance: h.Attendance,
		CancelDeliveries: func(ctx context.Context, notificationIDs []uuid.UUID) error {
			return jobs.CancelDeliveries(ctx, d.Redis, notificationIDs)
		},
	})
}
