package httpapi

import "kaamkaaj/internal/leave"

// LeaveServices manage leave.
type LeaveServices struct {
	Leave *leave.Service
}
