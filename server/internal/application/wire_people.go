package application

import "kaamkaaj/internal/httpapi"

func wirePeople(h *httpapi.Handlers, d Dependencies) {
}
