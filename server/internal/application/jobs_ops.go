package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
)

func listOpsJobs(h *httpapi.Handlers, d Dependencies) []jobs.Periodic {
	return nil
}
