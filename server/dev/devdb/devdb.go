// Package devdb finds and prepares the PostgreSQL server of development and tests.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/joho/godotenv"
)

const (
	defaultURL     = "postgres://postgres:postgres@127.0.0.1:5432/kaamkaaj"
	connectTimeout = 10 * time.Second
	remedy         = "set DATABASE_URL, in the environment or in .env, to postgres://USER:PASSWORD@HOST:5432/kaamkaaj " +
		"for a user who may create databases"
)

// GetURL returns DATABASE_URL from the environment, else from the repository's .env, else the default.
func GetURL() (*url.URL, error) {
	if err := godotenv.Load(findEnvFile()); err != nil && !errors.Is(err, os.ErrNotExist) {
		return nil, fmt.Errorf("read .env: %w", err)
	}
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || len(parsed.Path) < 2 {
		return nil, errors.New("DATABASE_URL is not the URL of a PostgreSQL database: " + remedy)
	}
	return parsed, nil
}

// findEnvFile returns the .env next to the module directory. A test runs in its package's directory.
func findEnvFile() string {
	directory, _ := os.Getwd()
	for ; directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "go.mod")); err == nil {
			return filepath.Join(directory, "..", ".env")
		}
	}
	return ".env"
}

// WithName returns databaseURL for another database on the same server.
func WithName(databaseURL *url.URL, name string) *url.URL {
	renamed := *databaseURL
	renamed.Path = "/" + name
	return &renamed
}

// Check returns a one-line error with the remedy when PostgreSQL is unreachable or refuses the login.
func Check(ctx context.Context, databaseURL *url.URL) error {
	return withConnection(ctx, databaseURL, func(*pgx.Conn) error { return nil })
}

// CreateIfMissing creates the database of databaseURL unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL *url.URL) error {
	name := strings.TrimPrefix(databaseURL.Path, "/")
	return withConnection(ctx, databaseURL, func(connection *pgx.Conn) error {
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
			return fmt.Errorf("cannot create database %s (%w): %s", name, err, remedy)
		}
		return nil
	})
}

// Drop removes the database of databaseURL if it exists.
func Drop(ctx context.Context, databaseURL *url.URL) error {
	name := pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}
	return withConnection(ctx, databaseURL, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func withConnection(ctx context.Context, databaseURL *url.URL, body func(*pgx.Conn) error) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, WithName(databaseURL, "postgres").String())
	if err != nil {
		return fmt.Errorf("PostgreSQL at %s is unreachable or refuses user %q: start it, or %s",
			databaseURL.Host, databaseURL.User.Username(), remedy)
	}
	return errors.Join(body(connection), connection.Close(ctx))
}
