package httpapi

import (
	"kaamkaaj/internal/announcement"
	"kaamkaaj/internal/birthday"
	"kaamkaaj/internal/feedback"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/notification"
)

// CommunityServices keep the team informed.
type CommunityServices struct {
	Live          *live.Hub
	Notifications *notification.Service
	Announcements *announcement.Service
	Birthdays     *birthday.Service
	Feedback      *feedback.Service
}
