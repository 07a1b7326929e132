package main

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/api"
	"kaamkaaj/internal/apitest"
)

func TestGrantPlanActivatesCompany(t *testing.T) {
	server := apitest.NewServer(t)
	server.Clock.Freeze(time.Now())
	owner := server.MustCreateTrialCompany()
	t.Setenv("DATABASE_URL", server.DatabaseURL)

	require.NoError(t, runCommand(t.Context(), []string{"grant-plan", "-company", owner.GetCompanyID().String(), "-days", "30"}))

	plan := apitest.Decode[api.Plan](owner.Get("/billing/plan"))
	assert.Equal(t, api.PlanStatusActive, plan.PlanStatus)
	assert.WithinDuration(t, time.Now().AddDate(0, 0, 30), plan.PlanEndsAt, time.Hour)
}

func TestGrantPlanRefusesInvalidArguments(t *testing.T) {
	for expectedError, arguments := range map[string][]string{
		"-company must":       {"-company", "Sharma Traders"},
		"-days must":          {"-company", uuid.NewString(), "-days", "0"},
		"unexpected argument": {"-company", uuid.NewString(), "30"},
	} {
		assert.ErrorContains(t, runGrantPlan(t.Context(), arguments), expectedError)
	}
}

func TestProductionRefusesReceiptWithoutStoreKeys(t *testing.T) {
	setRequiredSettings(t)
	config, err := loadServeConfig()
	require.NoError(t, err)
	verifier, err := config.Billing.newVerifier()
	require.NoError(t, err)

	_, err = verifier.VerifyReceipt("made up")

	assert.ErrorContains(t, err, "no key is configured")
}

func TestIncompleteStoreSettingsAreRefused(t *testing.T) {
	for expectedError, config := range map[string]billingConfig{
		"APP_STORE_BUNDLE_ID must be set together":      {AppStoreBundleID: "example.kaamkaaj"},
		"GOOGLE_PLAY_PACKAGE_NAME must be set together": {GooglePlayPackage: "example.kaamkaaj"},
		"holds no PEM certificate":                      {AppStoreBundleID: "example.kaamkaaj", AppStoreRoots: "text"},
		"GOOGLE_PLAY_PUBLIC_KEY: ":                      {GooglePlayPackage: "example.kaamkaaj", GooglePlayKey: "text"},
	} {
		_, err := config.newVerifier()

		assert.ErrorContains(t, err, expectedError)
	}
}
