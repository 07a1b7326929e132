// Package application assembles the server from the dependencies that an entry point hands in.
package application

import (
	"log/slog"

	"github.com/redis/go-redis/v9"

	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/httpapi"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/ratelimit"
)

// Dependencies is everything that differs between production, development and tests.
type Dependencies struct {
	DB        *database.DB
	Redis     *redis.Client
	Clock     civil.Clock
	Logger    *slog.Logger
	Keyring   *encryption.Keyring
	Messenger *messaging.Messenger
	Limiter   ratelimit.Limiter
	// PublicURL is the address at which users open the web app.
	PublicURL string
}

func wireServices(d Dependencies) *httpapi.Handlers {
	h := &httpapi.Handlers{Audit: audit.NewService(d.DB, d.Clock)}
	wireNotifications(h, d)
	wirePeople(h, d)
	wireLeave(h, d)
	wireOnboarding(h, d)
	wireAttendance(h, d)
	wirePayroll(h, d)
	wireFiles(h, d)
	wireCommunity(h, d)
	wireHome(h, d)
	wireOps(h, d)
	return h
}
