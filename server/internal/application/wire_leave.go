package application

import "kaamkaaj/internal/httpapi"

func wireLeave(h *httpapi.Handlers, d Dependencies) {
}
