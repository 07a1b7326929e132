package fake

import (
	"context"
	"log/slog"

	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"kaamkaaj/internal/application"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/messaging"
	"kaamkaaj/internal/ratelimit"
)

// The built-in keys are public, and protect nothing.
const (
	EncryptionKeys = "dev:ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="
	TokenSecret    = "development-only-token-secret-0123456789"
)

// Environment holds the stand-ins that a test or the development server inspects and controls.
type Environment struct {
	Clock  Clock
	Outbox Outbox
}

// NewDependencies returns dependencies with built-in keys, no rate limits and the stand-ins of e.
func (e *Environment) NewDependencies(db *database.DB, redisClient *redis.Client, logger *slog.Logger) application.Dependencies {
	keyring, err := encryption.ParseKeyring(EncryptionKeys)
	if err != nil {
		panic(err)
	}
	return application.Dependencies{
		DB:              db,
		Redis:           redisClient,
		Clock:           e.Clock.Now,
		Logger:          logger,
		Keyring:         keyring,
		Messenger:       &messaging.Messenger{SMS: &e.Outbox, Mail: &e.Outbox},
		Limiter:         unlimited{},
		Auth:            auth.Config{TokenSecret: []byte(TokenSecret), CodeHashCost: bcrypt.MinCost},
		Billing:         billing.Config{Verifier: receiptVerifier{clock: e.Clock.Now}, SupportEmail: "plans@kaamkaaj.example"},
		Jobs:            application.JobOptions{IsSchedulePaused: e.Clock.IsFrozen},
		PublicURL:       "http://localhost:8081",
		IsAllowedOrigin: func(string) bool { return true },
	}
}

type unlimited struct{}

func (unlimited) Consume(context.Context, ratelimit.Limit, string, int) error { return nil }
