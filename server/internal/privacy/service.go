// Package privacy exports a company's data, deletes a company, and erases a member's personal data on request.
package privacy

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"kaamkaaj/internal/attendance"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/notification"
)

// maxConcurrentExportCount bounds the connections that slow downloads take from the pool.
const maxConcurrentExportCount = 2

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB            *database.DB
	Clock         civil.Clock
	Logger        *slog.Logger
	Keyring       *encryption.Keyring
	Messenger     *messaging.Messenger
	Audit         *audit.Service
	Live          *live.Hub
	Notifications *notification.Service
	Companies     *company.Service
	Members       *member.Service
	Attendance    *attendance.Service
	// CancelDeliveries removes the queued jobs of notifications.
	CancelDeliveries func(ctx context.Context, notificationIDs []uuid.UUID) error
}

// Service exports and deletes data.
type Service struct {
	deps            Dependencies
	exportSemaphore *semaphore.Weighted
}

// NewService returns the privacy service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps, exportSemaphore: semaphore.NewWeighted(maxConcurrentExportCount)}
}

// deleteUnusedAccounts deletes the users, with their sessions, and the sign-in codes of the addresses that no member has.
func (s *Service) deleteUnusedAccounts(ctx context.Context, addresses []string) error {
	const isUnused = "address IN ? AND NOT EXISTS (SELECT FROM members WHERE mobile = account.address OR email = account.address)"
	if err := s.deps.DB.Session(ctx).Exec("DELETE FROM users AS account WHERE "+isUnused, addresses).Error; err != nil {
		return err
	}
	return s.deps.DB.Session(ctx).Exec("DELETE FROM sign_in_codes AS account WHERE "+isUnused, addresses).Error
}
