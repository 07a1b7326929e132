package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
	"kaamkaaj/internal/ratelimit"
)

func listOpsJobs(h *httpapi.Handlers, d Dependencies) []jobs.Periodic {
	periodicJobs := []jobs.Periodic{
		{Name: "auth:delete-expired", Schedule: "10 * * * *", Run: h.Auth.DeleteExpired},
		{Name: "ratelimit:delete-expired", Schedule: "10 * * * *", Run: ratelimit.NewCounters(d.DB).DeleteExpired},
	}
	if d.Backups != nil {
		periodicJobs = append(periodicJobs, jobs.Periodic{Name: "backup:create", Schedule: "20 * * * *", Run: d.Backups.CreateIfDue})
	}
	return periodicJobs
}
