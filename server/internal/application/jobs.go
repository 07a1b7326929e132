package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/ratelimit"
)

// JobOptions adapts background work to an entry point. The zero value suits production.
type JobOptions struct {
	// WrapPushGateway, if set, returns the gateway to use, given the one that sends over the WebSocket.
	WrapPushGateway func(sockets notification.PushGateway) notification.PushGateway
	// IsSchedulePaused, if set, skips periodic jobs while it returns true.
	IsSchedulePaused func() bool
}

func newJobRunner(h *httpapi.Handlers, d Dependencies) *jobs.Runner {
	var gateway notification.PushGateway = notification.NewSocketGateway(h.Live)
	if d.Jobs.WrapPushGateway != nil {
		gateway = d.Jobs.WrapPushGateway(gateway)
	}
	return &jobs.Runner{
		Redis:            d.Redis,
		Logger:           d.Logger,
		Notifications:    h.Notifications,
		PushGateway:      gateway,
		PeriodicJobs:     listPeriodicJobs(h, d),
		IsSchedulePaused: d.Jobs.IsSchedulePaused,
	}
}

func listPeriodicJobs(h *httpapi.Handlers, d Dependencies) []jobs.Periodic {
	periodicJobs := []jobs.Periodic{
		{Name: "member:send-invites", Schedule: "@every 30s", Run: h.Members.SendQueuedInvites},
		{Name: "payroll:prepare-drafts", Schedule: "0 9 * * *", Run: h.Payroll.PrepareDrafts},
		{Name: "feedback:rewrite-anonymous", Schedule: "0 * * * *", Run: h.Feedback.RewriteRecentRows},
		{Name: "auth:delete-expired", Schedule: "10 * * * *", Run: h.Auth.DeleteExpired},
		{Name: "ratelimit:delete-expired", Schedule: "10 * * * *", Run: ratelimit.NewCounters(d.DB).DeleteExpired},
	}
	if d.Backups != nil {
		periodicJobs = append(periodicJobs, jobs.Periodic{Name: "backup:create", Schedule: "20 * * * *", Run: d.Backups.CreateIfDue})
	}
	return periodicJobs
}
