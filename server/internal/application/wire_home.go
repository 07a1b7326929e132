package application

import "kaamkaaj/internal/httpapi"

func wireHome(h *httpapi.Handlers, d Dependencies) {
}
