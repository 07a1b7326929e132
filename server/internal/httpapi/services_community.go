package httpapi

import (
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

// CommunityServices keep the team informed.
type CommunityServices struct {
	Live          *live.Hub
	Notifications *notification.Service
}
