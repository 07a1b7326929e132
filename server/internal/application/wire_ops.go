package application

import "kaamkaaj/internal/httpapi"

func wireOps(h *httpapi.Handlers, d Dependencies) {
}
