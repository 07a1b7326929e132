package application

import "kaamkaaj/internal/httpapi"

func wireAttendance(h *httpapi.Handlers, d Dependencies) {
}
