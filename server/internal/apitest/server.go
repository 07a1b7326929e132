// Package apitest runs the application on a PostgreSQL database of the test's own, and calls it through HTTP.
// Every response is checked against the contract.
package apitest

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kaamkaaj/dev/fake"
	"kaamkaaj/internal/application"
	"kaamkaaj/internal/civil"
	"kaamkaaj/internal/database"
	"kaamkaaj/internal/ratelimit"
)

// StartTime is where the clock of a new server is frozen: 06:00 on the day before June 2026.
const StartTime = "2026-05-31 06:00"

// Server is the application with its stand-ins.
type Server struct {
	*application.Application
	*fake.Environment
	T           testing.TB
	DB          *database.DB
	DatabaseURL string
	Redis       *miniredis.Miniredis
	logs        *logBuffer
	options     []Option
	// requestCtx carries the transaction of RunAndRollBack.
	requestCtx context.Context
}

// Option changes the dependencies of a new server.
type Option func(*application.Dependencies)

// WithRateLimits turns on the rate limits of production.
func WithRateLimits(dependencies *application.Dependencies) {
	dependencies.Limiter = ratelimit.NewCounters(dependencies.DB)
}

// NewServer returns a server on an empty database. Its jobs do not run until StartJobs.
func NewServer(t testing.TB, options ...Option) *Server {
	return NewServerOn(t, CreateDatabase(t), options...)
}

// NewServerOn is NewServer on an existing database.
func NewServerOn(t testing.TB, databaseURL string, options ...Option) *Server {
	server := &Server{
		T: t, Environment: &fake.Environment{}, DatabaseURL: databaseURL,
		Redis: miniredis.RunT(t), logs: &logBuffer{}, options: options, requestCtx: context.Background(),
	}
	server.SetNow(StartTime)
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(server.logs.listErrors())
		}
	})
	return server.NewCopy()
}

// NewCopy returns another copy of the server on the same database, Redis and clock.
func (s *Server) NewCopy() *Server {
	db, err := database.Open(s.DatabaseURL, s.Clock.Now)
	require.NoError(s.T, err)
	redisClient := redis.NewClient(&redis.Options{Addr: s.Redis.Addr()})
	s.T.Cleanup(func() { _, _ = db.Close(), redisClient.Close() })

	dependencies := s.NewDependencies(db, redisClient, slog.New(slog.NewJSONHandler(s.logs, nil)))
	for _, option := range s.options {
		option(&dependencies)
	}
	serverCopy := *s
	serverCopy.DB = db
	serverCopy.Application, err = application.New(dependencies)
	require.NoError(s.T, err)
	return &serverCopy
}

// StartJobs runs the job worker until the test ends.
func (s *Server) StartJobs() {
	s.runUntilCleanup(func(ctx context.Context) { assert.NoError(s.T, s.RunJobs(ctx)) })
}

func (s *Server) runUntilCleanup(run func(ctx context.Context)) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { run(ctx) })
	s.T.Cleanup(func() {
		cancel()
		running.Wait()
	})
}

// Listen serves on a loopback port and relays live events until the test ends. It returns the server's URL.
func (s *Server) Listen() string {
	listener := httptest.NewServer(s.Router)
	s.T.Cleanup(listener.Close)
	s.runUntilCleanup(s.Services.Live.Run)
	return listener.URL
}

// RunAndRollBack runs action with every request in one transaction, and then undoes its writes.
// It lets many cases share one fixture. action receives the transaction, and sends one request at a time.
func (s *Server) RunAndRollBack(action func(transaction *gorm.DB)) {
	errRollBack := errors.New("roll back")
	err := s.DB.Transaction(context.Background(), func(ctx context.Context) error {
		s.requestCtx = ctx
		defer func() { s.requestCtx = context.Background() }()
		action(s.DB.Session(ctx))
		return errRollBack
	})
	require.ErrorIs(s.T, err, errRollBack)
}

// SetNow freezes business time. See ParseTime for the format.
func (s *Server) SetNow(text string) { s.Clock.Freeze(ParseTime(text)) }

// GetLogs returns everything that the server and its copies have logged.
func (s *Server) GetLogs() string { return s.logs.String() }

// ParseTime parses "2026-06-09 09:30" or "2026-06-09 09:30:59" in IST, or RFC 3339. It panics on other text.
func ParseTime(text string) time.Time {
	for _, layout := range []string{"2006-01-02 15:04", time.DateTime, time.RFC3339} {
		if instant, err := time.ParseInLocation(layout, text, civil.IST); err == nil {
			return instant
		}
	}
	panic("invalid test time " + text)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

func (b *logBuffer) listErrors() (lines string) {
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, `"level":"ERROR"`) {
			lines += line
		}
	}
	return lines
}
