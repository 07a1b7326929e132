// Package application assembles the server from the dependencies that an entry point hands in.
package application

import (
	"io/fs"
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"

	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/backup"
	"kaamkaaj/internal/billing"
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
	Auth      auth.Config
	Billing   billing.Config
	// IsAllowedOrigin admits a browser origin other than the server's own.
	IsAllowedOrigin func(origin string) bool
	TrustedProxies  []string
	// WebApp is the exported web build, or nil.
	WebApp fs.FS
	Jobs   JobOptions
	// Backups is nil where no backups are taken.
	Backups *backup.Service
}

// Application is one copy of the server.
type Application struct {
	Services     *httpapi.Handlers
	Router       *gin.Engine
	Metrics      *prometheus.Registry
	dependencies Dependencies
}

// New wires the services and the router. It starts nothing.
func New(d Dependencies) (*Application, error) {
	services := wireServices(d)
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(d.DB.Pool(), "kaamkaaj"),
	)
	if d.Backups != nil {
		options := prometheus.GaugeOpts{Name: "kaamkaaj_backup_age_seconds", Help: "Age of the newest backup."}
		metrics.MustRegister(prometheus.NewGaugeFunc(options, d.Backups.GetAgeSeconds))
	}
	router, err := httpapi.NewRouter(services, httpapi.RouterOptions{
		Logger: d.Logger, Metrics: metrics, TrustedProxies: d.TrustedProxies, IsAllowedOrigin: d.IsAllowedOrigin, WebApp: d.WebApp,
	})
	if err != nil {
		return nil, err
	}
	return &Application{Services: services, Router: router, Metrics: metrics, dependencies: d}, nil
}
