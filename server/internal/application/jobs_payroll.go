package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
)

func listPayrollJobs(h *httpapi.Handlers, _ Dependencies) []jobs.Periodic {
	return []jobs.Periodic{{Name: "payroll:prepare-drafts", Schedule: "0 9 * * *", Run: h.Payroll.PrepareDrafts}}
}
