package application

import (
	"slices"

	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/notification"
)

// JobOptions adapts background work to an entry point. The zero value suits production.
type JobOptions struct {
	// WrapPushGateway, if set, returns the gateway to use, given the one that sends over the WebSocket.
	WrapPushGateway func(sockets notification.PushGateway) notification.PushGateway
	// IsSchedulePaused, if set, skips periodic jobs while it returns true.
	IsSchedulePaused func() bool
}

func newJobRunner(h *httpapi.Handlers, d Dependencies, options JobOptions) *jobs.Runner {
	var gateway notification.PushGateway = notification.NewSocketGateway(h.Live)
	if options.WrapPushGateway != nil {
		gateway = options.WrapPushGateway(gateway)
	}
	return &jobs.Runner{
		Redis:            d.Redis,
		Logger:           d.Logger,
		Notifications:    h.Notifications,
		PushGateway:      gateway,
		PeriodicJobs:     slices.Concat(listPeopleJobs(h, d), listCommunityJobs(h), listPayrollJobs(h, d), listOpsJobs(h, d)),
		IsSchedulePaused: options.IsSchedulePaused,
	}
}
