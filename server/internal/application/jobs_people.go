package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
)

func listPeopleJobs(h *httpapi.Handlers, _ Dependencies) []jobs.Periodic {
	return []jobs.Periodic{{Name: "member:send-invites", Schedule: "@every 30s", Run: h.Members.SendQueuedInvites}}
}
