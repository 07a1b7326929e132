package httpapi

import "kaamkaaj/internal/dashboard"

type HomeServices struct {
	Dashboard *dashboard.Service
}
