// Package fake holds the stand-ins that the development server and the tests hand to the application.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock follows real time until it is frozen.
type Clock struct {
	frozenAt atomic.Pointer[time.Time]
}

// Now returns the business time.
func (c *Clock) Now() time.Time {
	if frozenAt := c.frozenAt.Load(); frozenAt != nil {
		return *frozenAt
	}
	return time.Now()
}

// Freeze stops the clock at instant.
func (c *Clock) Freeze(instant time.Time) { c.frozenAt.Store(&instant) }

// Resume returns the clock to real time.
func (c *Clock) Resume() { c.frozenAt.Store(nil) }

// IsFrozen reports whether the clock is stopped.
func (c *Clock) IsFrozen() bool { return c.frozenAt.Load() != nil }
