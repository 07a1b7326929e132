package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/jobs"
)

func listPeopleJobs(h *httpapi.Handlers, d Dependencies) []jobs.Periodic {
	return nil
}
