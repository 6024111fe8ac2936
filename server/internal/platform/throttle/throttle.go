// Package throttle counts attempts in Postgres, so that a limit holds across server instances.
package throttle

import (
	"context"
	"crypto/sha256"
	"time"

	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/throttle/store"
)

// Limit allows Max attempts in each window.
type Limit struct {
	Name   string
	Max    int32
	Window time.Duration
}

// Throttle enforces limits.
type Throttle struct {
	queries *store.Queries
	clock   clock.Clock
}

// New makes a Throttle.
func New(conn db.Conn, clock clock.Clock) *Throttle { return &Throttle{store.New(conn), clock} }

// Take counts one attempt by subject, and answers fault.RateLimited past the limit.
func (t *Throttle) Take(ctx context.Context, limit Limit, subject string) error {
	now := t.clock.Now()
	row, err := t.queries.Count(ctx, store.CountParams{Key: limit.key(subject), Now: now, ResetsAt: now.Add(limit.Window)})
	if err == nil && row.Hits > limit.Max {
		return fault.RateLimited(row.ResetsAt.Sub(now))
	}
	return err
}

// Refund gives back an attempt that succeeded. Counting first keeps parallel guesses within the limit.
func (t *Throttle) Refund(ctx context.Context, limit Limit, subject string) error {
	return t.queries.Refund(ctx, limit.key(subject))
}

// Sweep forgets windows that have ended.
func (t *Throttle) Sweep(ctx context.Context) error {
	return t.queries.DeleteExpired(ctx, t.clock.Now())
}

// key is a hash because subjects hold emails and addresses.
func (l Limit) key(subject string) []byte {
	sum := sha256.Sum256([]byte(l.Name + "\x00" + subject))
	return sum[:]
}
