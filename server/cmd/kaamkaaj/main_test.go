package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kaamkaaj/dev/fake"
	"kaamkaaj/internal/apitest"
	"kaamkaaj/internal/encryption"
)

var requiredSettings = map[string]string{
	"DATABASE_URL":    "postgres://127.0.0.1/unused",
	"REDIS_URL":       "redis://127.0.0.1",
	"PUBLIC_URL":      "https://kaamkaaj.example",
	"TOKEN_SECRET":    fake.TokenSecret,
	"ENCRYPTION_KEYS": fake.EncryptionKeys,
	"SMTP_URL":        "smtp://127.0.0.1:25",
	"MAIL_FROM":       "hello@kaamkaaj.example",
}

func setRequiredSettings(t *testing.T) {
	for name, value := range requiredSettings {
		t.Setenv(name, value)
	}
}

func TestServeRefusesToStartWithoutRequiredSetting(t *testing.T) {
	for name := range requiredSettings {
		setRequiredSettings(t)
		t.Setenv(name, "")

		assert.ErrorContains(t, runServe(t.Context()), name)
	}
}

func TestServeRefusesShortTokenSecret(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("TOKEN_SECRET", "short")

	assert.ErrorContains(t, runServe(t.Context()), "at least 32")
}

func TestServeRefusesKeysThatCannotDecryptStoredData(t *testing.T) {
	server := apitest.NewServer(t)
	otherKeyring, err := encryption.ParseKeyring("other:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=")
	require.NoError(t, err)
	require.NoError(t, otherKeyring.VerifyKeys(t.Context(), server.DB))
	setRequiredSettings(t)
	t.Setenv("DATABASE_URL", server.DatabaseURL)

	assert.ErrorContains(t, runServe(t.Context()), "ENCRYPTION_KEYS cannot decrypt")
}

func TestBinaryLinksNoDevelopmentCode(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(packages), "kaamkaaj/internal/application")
	assert.NotRegexp(t, "kaamkaaj/dev|apitest|miniredis", string(packages))
}
