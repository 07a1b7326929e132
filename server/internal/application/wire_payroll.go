package application

import "kaamkaaj/internal/httpapi"

func wirePayroll(h *httpapi.Handlers, d Dependencies) {
}
