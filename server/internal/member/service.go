package member

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"kaamkaaj/api"
	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/notification"
	"kaamkaaj/internal/ratelimit"
	"kaamkaaj/internal/schedule"
)

// SessionRevoker ends the sessions in which the user with address acts as the member.
type SessionRevoker interface {
	RevokeSessions(ctx context.Context, memberID uuid.UUID, address string) error
}

// Dependencies are what Service needs from lower layers.
type Dependencies struct {
	DB            *database.DB
	Clock         civil.Clock
	Logger        *slog.Logger
	Keyring       *encryption.Keyring
	Messenger     *messaging.Messenger
	Limiter       ratelimit.Limiter
	Audit         *audit.Service
	Live          *live.Hub
	Notifications *notification.Service
	Companies     *company.Service
	Schedule      *schedule.Service
	// PublicURL is the address that an invite links to.
	PublicURL string
}

// Service reads and writes members and their salary structures.
type Service struct {
	// SessionRevoker is set at start-up, because accounts are a higher layer.
	SessionRevoker SessionRevoker

	deps Dependencies
}

// NewService returns the member service.
func NewService(dependencies Dependencies) *Service { return &Service{deps: dependencies} }

// RecordSignIn links the member to the user who signed in, which makes an invited member active.
func (s *Service) RecordSignIn(ctx context.Context, companyID, memberID, userID uuid.UUID) error {
	result := s.deps.DB.Session(ctx).Exec(`
		UPDATE members SET auth_user_id = @userID, first_sign_in_date = coalesce(first_sign_in_date, @today)
		WHERE company_id = @companyID AND id = @memberID AND auth_user_id IS DISTINCT FROM @userID`,
		map[string]any{"companyID": companyID, "memberID": memberID, "userID": userID, "today": s.deps.Clock.Today()},
	)
	if result.RowsAffected > 0 {
		s.publishChange(ctx, companyID, memberID)
	}
	return result.Error
}

func (s *Service) publishChange(ctx context.Context, companyID uuid.UUID, memberIDs ...uuid.UUID) {
	s.deps.Live.Publish(ctx, live.NewEvent(companyID, live.ToManagersAnd(memberIDs...), api.LiveTopicMembers))
}
