package application

import "kaamkaaj/internal/httpapi"

func wireFiles(h *httpapi.Handlers, d Dependencies) {
}
