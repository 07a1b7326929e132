// Package backup writes and expires dumps of the database.
package backup

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"math"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"kaamkaaj/internal/civil"
)

const (
	fileNameLayout = "kaamkaaj-20060102T150405Z.dump"
	partialPattern = "kaamkaaj-*.partial"
	interval       = 24 * time.Hour
)

// Service keeps the dumps of one database in Directory.
type Service struct {
	DatabaseURL *url.URL
	Directory   string
	Retention   time.Duration
	Clock       civil.Clock
}

// Create writes a dump, then deletes the dumps that are past Retention, and returns the new file's path.
func (s *Service) Create(ctx context.Context) (string, error) {
	if err := os.MkdirAll(s.Directory, 0o700); err != nil {
		return "", err
	}
	// The dump gets its name only once it is complete.
	partial, err := os.CreateTemp(s.Directory, partialPattern)
	if err != nil {
		return "", err
	}
	if err := errors.Join(s.dumpDatabase(ctx, partial), partial.Sync(), partial.Close()); err != nil {
		return "", errors.Join(err, os.Remove(partial.Name()))
	}
	path := filepath.Join(s.Directory, s.Clock().UTC().Format(fileNameLayout))
	if err := os.Rename(partial.Name(), path); err != nil {
		return "", err
	}
	return path, s.deleteExpired()
}

// CreateIfDue calls Create when the newest dump is a day old.
func (s *Service) CreateIfDue(ctx context.Context) error {
	if s.GetAgeSeconds() < interval.Seconds() {
		return nil
	}
	_, err := s.Create(ctx)
	return err
}

// GetAgeSeconds returns the age of the newest dump, which is infinite when none can be found.
func (s *Service) GetAgeSeconds() float64 {
	age := math.Inf(1)
	entries, _ := os.ReadDir(s.Directory)
	for _, entry := range entries {
		if createdAt, err := time.Parse(fileNameLayout, entry.Name()); err == nil {
			age = min(age, s.Clock().Sub(createdAt).Seconds())
		}
	}
	return age
}

func (s *Service) dumpDatabase(ctx context.Context, output *os.File) error {
	// Other users of the machine can read a process's arguments, so the password goes into the environment.
	withoutPassword, environment := *s.DatabaseURL, os.Environ()
	if password, hasPassword := s.DatabaseURL.User.Password(); hasPassword {
		withoutPassword.User = url.User(s.DatabaseURL.User.Username())
		environment = append(environment, "PGPASSWORD="+password)
	}
	var diagnostics bytes.Buffer
	command := exec.CommandContext(ctx, "pg_dump", "--format=custom", "--no-password", "--dbname="+withoutPassword.String())
	command.Env, command.Stdout, command.Stderr = environment, output, &diagnostics
	if err := command.Run(); err != nil {
		return fmt.Errorf("pg_dump: %w: %s", err, diagnostics.String())
	}
	return nil
}

// deleteExpired also removes the partial files that a killed process has left.
func (s *Service) deleteExpired() error {
	entries, err := os.ReadDir(s.Directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		createdAt, isBackup := getCreationTime(entry)
		if isBackup && s.Clock().Sub(createdAt) > s.Retention {
			err = errors.Join(err, os.Remove(filepath.Join(s.Directory, entry.Name())))
		}
	}
	return err
}

func getCreationTime(entry os.DirEntry) (createdAt time.Time, isBackup bool) {
	if isPartial, _ := filepath.Match(partialPattern, entry.Name()); isPartial {
		if info, err := entry.Info(); err == nil {
			return info.ModTime(), true
		}
	}
	createdAt, err := time.Parse(fileNameLayout, entry.Name())
	return createdAt, err == nil
}
