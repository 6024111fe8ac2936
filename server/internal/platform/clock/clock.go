// Package clock lets tests and the demo decide what time it is.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock tells the time in UTC, at the microsecond precision that Postgres keeps.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// Movable keeps running like the machine's clock, and can be moved.
type Movable struct {
	offset atomic.Int64
}

// Now implements Clock.
func (c *Movable) Now() time.Time {
	return System{}.Now().Add(time.Duration(c.offset.Load())).Truncate(time.Microsecond)
}

// Advance moves the clock by d, which may be negative.
func (c *Movable) Advance(d time.Duration) { c.offset.Add(int64(d)) }

// Set moves the clock to t.
func (c *Movable) Set(t time.Time) { c.offset.Store(int64(time.Until(t))) }
