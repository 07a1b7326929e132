package apitest

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/peterldowns/pgtestdb"

	"kaamkaaj/dev/devdb"
	"kaamkaaj/internal/database"
	"kaamkaaj/migrations"
)

// getServerURL ends the test binary with one line when PostgreSQL cannot be used.
var getServerURL = sync.OnceValue(func() *url.URL {
	serverURL, err := devdb.GetURL()
	if err == nil {
		err = devdb.Check(context.Background(), serverURL)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	return serverURL
})

// CreateDatabase returns the URL of a migrated database, which is dropped when the test passes.
func CreateDatabase(t testing.TB) string { return createDatabase(t, migrator{}) }

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string { return createDatabase(t, pgtestdb.NoopMigrator{}) }

func createDatabase(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	serverURL := getServerURL()
	password, _ := serverURL.User.Password()
	role := pgtestdb.Role{Username: serverURL.User.Username(), Password: password}
	created := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: serverURL.Hostname(), Port: cmp.Or(serverURL.Port(), "5432"),
		User: role.Username, Password: role.Password, TestRole: &role,
		Database: "postgres", Options: serverURL.RawQuery, ForceTerminateConnections: true,
	}, templateMigrator)
	return devdb.WithName(serverURL, created.Database).String()
}

// migrator builds the template that each test's database is cloned from.
type migrator struct{}

func (migrator) Hash() (string, error) {
	hash := sha256.New()
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
