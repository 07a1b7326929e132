package application

import (
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/leave"
)

func wireLeave(h *httpapi.Handlers, d Dependencies) {
	h.Leave = leave.NewService(d.DB, d.Clock)
}
