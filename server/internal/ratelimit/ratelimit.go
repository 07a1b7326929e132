// Package ratelimit counts events in PostgreSQL, so that limits hold across server copies.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/database"
)

// Limit allows MaxCount events for each subject in a window that starts with the first event.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces limits.
type Limiter interface {
	// Consume counts eventCount events, or returns RATE_LIMITED and counts none.
	// A negative eventCount returns events that were consumed in advance.
	Consume(ctx context.Context, limit Limit, subject string, eventCount int) error
}

// Counters is the Limiter of production. It runs on real time.
type Counters struct {
	db *database.DB
}

// NewCounters returns a Limiter that stores its counters in db.
func NewCounters(db *database.DB) *Counters { return &Counters{db: db} }

const consumeStatement = `
	INSERT INTO rate_counters AS counter (key, event_count, expires_at)
	SELECT @key, @count, now() + make_interval(secs => @seconds) WHERE CAST(@count AS int) <= @max
	ON CONFLICT (key) DO UPDATE SET
		event_count = CASE WHEN counter.expires_at <= now() THEN 0 ELSE counter.event_count END + excluded.event_count,
		expires_at = CASE WHEN counter.expires_at <= now() THEN excluded.expires_at ELSE counter.expires_at END
	WHERE counter.expires_at <= now() OR counter.event_count + excluded.event_count <= @max`

// Consume implements Limiter.
func (c *Counters) Consume(ctx context.Context, limit Limit, subject string, eventCount int) error {
	// The hash keeps addresses out of the table.
	key := sha256.Sum256([]byte(limit.Name + ":" + subject))
	result := c.db.Session(ctx).Exec(consumeStatement, map[string]any{
		"key": hex.EncodeToString(key[:]), "count": eventCount, "max": limit.MaxCount, "seconds": limit.Window.Seconds(),
	})
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return apperror.New(api.ErrorCodeRateLimited, "limit %q allows %d in %s", limit.Name, limit.MaxCount, limit.Window)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (c *Counters) DeleteExpired(ctx context.Context) error {
	return c.db.Session(ctx).Exec("DELETE FROM rate_counters WHERE expires_at <= now()").Error
}
