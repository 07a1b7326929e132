// Command dev runs the server with stand-ins, built-in keys and a demo company.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/url"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"

	"kaamkaaj/dev/demo"
	"kaamkaaj/dev/devdb"
	"kaamkaaj/dev/fake"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/database"
)

var (
	host         = flag.String("host", "127.0.0.1", "address to listen on; 0.0.0.0 lets a phone connect")
	shouldSeed   = flag.Bool("seed", true, "add the demo company to an empty database")
	shouldReset  = flag.Bool("reset", false, "drop the database first")
	isCheckOnly  = flag.Bool("check", false, "only check that PostgreSQL accepts DATABASE_URL")
	webDirectory = flag.String("web", "", "directory of an exported web build to serve")
	frozenTime   = flag.String("now", "", "RFC 3339 instant at which to freeze the business time")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	databaseURL, err := devdb.GetURL()
	if err != nil {
		return err
	}
	if *isCheckOnly {
		return devdb.Check(ctx, databaseURL)
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, nil))
	environment := &fake.Environment{Outbox: fake.Outbox{Logger: logger}}
	if *frozenTime != "" {
		instant, err := time.Parse(time.RFC3339, *frozenTime)
		if err != nil {
			return fmt.Errorf("-now: %w", err)
		}
		environment.Clock.Freeze(instant)
	}
	db, err := prepareDatabase(ctx, databaseURL, environment)
	if err != nil {
		return err
	}
	redisClient, err := connectRedis()
	if err != nil {
		return err
	}
	dependencies := environment.NewDependencies(db, redisClient, logger)
	dependencies.Billing.Verifier = fake.ReusableReceipts{Verifier: dependencies.Billing.Verifier}
	if *webDirectory != "" {
		dependencies.WebApp = os.DirFS(*webDirectory)
	}
	app, err := application.New(dependencies)
	if err != nil {
		return err
	}
	registerDevRoutes(app.Router, environment)
	if *shouldSeed {
		if err := demo.SeedIfEmpty(ctx, app.Services, &environment.Clock); err != nil {
			return fmt.Errorf("seed the demo company: %w", err)
		}
		fmt.Printf("Test logins: owner %s, HR %s, employee %s. Codes appear in this log.\n",
			demo.OwnerMobile, demo.HRMobile, demo.EmployeeMobile)
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(*host, cmp.Or(os.Getenv("PORT"), "8080")))
	if err != nil {
		return err
	}
	fmt.Printf("Server ready at http://%s\n", listener.Addr())
	return app.Run(ctx, listener)
}

func prepareDatabase(ctx context.Context, databaseURL *url.URL, environment *fake.Environment) (*database.DB, error) {
	if *shouldReset {
		if err := devdb.Drop(ctx, databaseURL); err != nil {
			return nil, err
		}
	}
	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return nil, err
	}
	db, err := database.Open(databaseURL.String(), environment.Clock.Now)
	if err != nil {
		return nil, err
	}
	return db, database.Migrate(ctx, db.Pool())
}

func connectRedis() (*redis.Client, error) {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		options, err := redis.ParseURL(redisURL)
		if err != nil {
			return nil, fmt.Errorf("REDIS_URL: %w", err)
		}
		return redis.NewClient(options), nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	return redis.NewClient(&redis.Options{Addr: server.Addr()}), nil
}
