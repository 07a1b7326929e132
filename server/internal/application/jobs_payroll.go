package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
)

func listPayrollJobs(h *httpapi.Handlers, d Dependencies) []jobs.Periodic {
	return nil
}
