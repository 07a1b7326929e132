package main

import (
	"context"
	"crypto/x509"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"

	"kaamkaaj/internal/audit"
	"kaamkaaj/internal/billing"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/company"
	"kaamkaaj/internal/live"
)

const maxGrantDayCount = 3660

type billingConfig struct {
	SupportEmail         string         `env:"SUPPORT_EMAIL"`
	Products             map[string]int `env:"STORE_PRODUCTS"            envDefault:"monthly:30,annual:365"`
	AppStoreRoots        string         `env:"APP_STORE_ROOTS_FILE,file"`
	AppStoreBundleID     string         `env:"APP_STORE_BUNDLE_ID"`
	AppStoreEnvironments []string       `env:"APP_STORE_ENVIRONMENTS"    envDefault:"Production"`
	GooglePlayKey        string         `env:"GOOGLE_PLAY_PUBLIC_KEY"`
	GooglePlayPackage    string         `env:"GOOGLE_PLAY_PACKAGE_NAME"`
}

func (c billingConfig) newVerifier() (verifier billing.StoreVerifier, err error) {
	if (c.AppStoreRoots == "") != (c.AppStoreBundleID == "") {
		return verifier, errors.New("APP_STORE_ROOTS_FILE and APP_STORE_BUNDLE_ID must be set together")
	}
	if (c.GooglePlayKey == "") != (c.GooglePlayPackage == "") {
		return verifier, errors.New("GOOGLE_PLAY_PUBLIC_KEY and GOOGLE_PLAY_PACKAGE_NAME must be set together")
	}
	if c.AppStoreRoots != "" {
		roots := x509.NewCertPool()
		if !roots.AppendCertsFromPEM([]byte(c.AppStoreRoots)) {
			return verifier, errors.New("APP_STORE_ROOTS_FILE holds no PEM certificate")
		}
		verifier.AppStore = &billing.AppStoreVerifier{
			Roots: roots, BundleID: c.AppStoreBundleID, Environments: c.AppStoreEnvironments, Products: c.Products,
		}
	}
	if c.GooglePlayKey != "" {
		key, err := billing.ParseGooglePlayKey(c.GooglePlayKey)
		if err != nil {
			return verifier, fmt.Errorf("GOOGLE_PLAY_PUBLIC_KEY: %w", err)
		}
		verifier.GooglePlay = &billing.GooglePlayVerifier{PublicKey: key, PackageName: c.GooglePlayPackage, Products: c.Products}
	}
	return verifier, nil
}

func runGrantPlan(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("kaamkaaj grant-plan", flag.ExitOnError)
	companyText := flags.String("company", "", "the company `ID` that the owner's Plan screen shows")
	dayCount := flags.Int("days", 365, "days to add to the plan")
	planID := flags.String("plan", "annual", "the plan id to record")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	companyID, err := uuid.Parse(*companyText)
	switch {
	case flags.NArg() > 0:
		return fmt.Errorf("unexpected argument %q; see kaamkaaj grant-plan -help", flags.Arg(0))
	case err != nil:
		return fmt.Errorf("-company must be a company ID: %w", err)
	case *dayCount < 1 || *dayCount > maxGrantDayCount:
		return fmt.Errorf("-days must be from 1 to %d", maxGrantDayCount)
	}
	config, err := env.ParseAs[databaseConfig]()
	if err != nil {
		return err
	}
	db, err := config.openDatabase()
	if err != nil {
		return err
	}
	defer db.Close()
	// The hub never runs and no identifier is read, so the command needs neither Redis nor ENCRYPTION_KEYS.
	auditLog, hub := audit.NewService(db, time.Now), live.NewHub(nil, slog.Default())
	plans := billing.Service{DB: db, Clock: time.Now, Audit: auditLog, Live: hub, Companies: company.NewService(db, time.Now, nil, auditLog, hub)}
	plan, err := plans.GrantPlan(ctx, companyID, *planID, *dayCount)
	if err != nil {
		return err
	}
	fmt.Printf("company %s has a plan until %s\n", companyID, civil.DateOf(plan.PlanEndsAt))
	return nil
}
