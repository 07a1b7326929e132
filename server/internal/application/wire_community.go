package application

import "kaamkaaj/internal/httpapi"

func wireCommunity(h *httpapi.Handlers, d Dependencies) {
}

func wireNotifications(h *httpapi.Handlers, d Dependencies) {
}
