// Package auth signs users in with one-time codes, and keeps their sessions.
// Codes and tokens expire on real time; memberships and plans follow the business clock.
package auth

import (
	"context"
	"time"

	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/live"
	"kaamkaaj/internal/member"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/ratelimit"
)

// Config holds the secrets and costs of sign-in.
type Config struct {
	// TokenSecret signs access tokens.
	TokenSecret []byte
	// CodeHashCost is the bcrypt cost of a sign-in code. Zero selects bcrypt's default.
	CodeHashCost int
}

// Service signs users in and authenticates their requests.
type Service struct {
	config    Config
	db        *database.DB
	clock     civil.Clock
	members   *member.Service
	hub       *live.Hub
	messenger *messaging.Messenger
	limiter   ratelimit.Limiter
}

// NewService returns the auth service.
func NewService(
	config Config, db *database.DB, clock civil.Clock,
	members *member.Service, hub *live.Hub, messenger *messaging.Messenger, limiter ratelimit.Limiter,
) *Service {
	return &Service{config: config, db: db, clock: clock, members: members, hub: hub, messenger: messenger, limiter: limiter}
}

// DeleteExpired removes the codes and sessions that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if err := s.db.Session(ctx).Delete(&signInCode{}, "expires_at < ?", time.Now()).Error; err != nil {
		return err
	}
	return s.db.Session(ctx).Delete(&session{}, "expires_at < ?", time.Now()).Error
}
