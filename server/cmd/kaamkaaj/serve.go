package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"kaamkaaj/internal/application"
	"kaamkaaj/internal/auth"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/encryption"
	"kaamkaaj/internal/ratelimit"
	"kaamkaaj/web"
)

func runServe(ctx context.Context) error {
	configureGarbageCollector()
	config, err := loadServeConfig()
	if err != nil {
		return err
	}
	dependencies, err := buildDependencies(config)
	if err != nil {
		return err
	}
	defer func() { _, _ = dependencies.DB.Close(), dependencies.Redis.Close() }()
	if err := database.Migrate(ctx, dependencies.DB.Pool()); err != nil {
		return err
	}
	if err := dependencies.Keyring.VerifyKeys(ctx, dependencies.DB); err != nil {
		return fmt.Errorf("ENCRYPTION_KEYS cannot decrypt the stored data: %w", err)
	}
	app, err := application.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	if config.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return app.ServeMetrics(ctx, metricsListener) })
	}
	dependencies.Logger.Info("listening", "address", listener.Addr().String(), "hasWebApp", dependencies.WebApp != nil)
	group.Go(func() error { return app.Run(ctx, listener) })
	return group.Wait()
}

func buildDependencies(config serveConfig) (application.Dependencies, error) {
	allowedOrigins := append([]string{config.PublicURL.Scheme + "://" + config.PublicURL.Host}, config.AllowedOrigins...)
	dependencies := application.Dependencies{
		Clock:           time.Now,
		Logger:          slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Auth:            auth.Config{TokenSecret: []byte(config.TokenSecret)},
		Billing:         billing.Config{SupportEmail: config.Billing.SupportEmail},
		PublicURL:       strings.TrimSuffix(config.PublicURL.String(), "/"),
		IsAllowedOrigin: func(origin string) bool { return slices.Contains(allowedOrigins, origin) },
		TrustedProxies:  config.TrustedProxies,
		WebApp:          web.GetFiles(),
	}
	var err error
	if dependencies.Keyring, err = encryption.ParseKeyring(config.EncryptionKeys); err != nil {
		return dependencies, fmt.Errorf("ENCRYPTION_KEYS: %w", err)
	}
	if dependencies.Messenger, err = config.Messaging.newMessenger(); err != nil {
		return dependencies, err
	}
	if dependencies.Backups, err = config.Backup.newService(); err != nil {
		return dependencies, err
	}
	if dependencies.Billing.Verifier, err = config.Billing.newVerifier(); err != nil {
		return dependencies, err
	}
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		return dependencies, errors.New("REDIS_URL is not a redis:// or rediss:// URL")
	}
	dependencies.Redis = redis.NewClient(redisOptions)
	if dependencies.DB, err = config.Backup.Database.openDatabase(); err != nil {
		return dependencies, err
	}
	dependencies.Limiter = ratelimit.NewCounters(dependencies.DB)
	return dependencies, nil
}
