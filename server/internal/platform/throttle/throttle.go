// Package throttle counts attempts in Postgres, so that a limit holds across server instances.
package throttle

import (
	"bytes"
	"context"
	"crypto/sha256"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/platform/batch"
	"ttc/internal/platform/clock"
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
	queries  *store.Queries
	clock    clock.Clock
	attempts *batch.Batcher[Limit, []byte, store.Throttle]
}

// New makes a Throttle.
func New(pool *pgxpool.Pool, clock clock.Clock) *Throttle {
	t := &Throttle{queries: store.New(pool), clock: clock}
	t.attempts = batch.New(t.count)
	return t
}

// Take counts one attempt by subject, and answers fault.RateLimited past the limit.
func (t *Throttle) Take(ctx context.Context, limit Limit, subject string) error {
	row, err := t.attempts.Do(ctx, limit, limit.key(subject))
	if err == nil && row.Hits > limit.Max {
		return fault.RateLimited(row.ResetsAt.Sub(t.clock.Now()))
	}
	return err
}

// count gives each attempt its own number, also where one subject made several.
func (t *Throttle) count(ctx context.Context, limit Limit, keys [][]byte) ([]store.Throttle, error) {
	now := t.clock.Now()
	totals, err := t.queries.Count(ctx, store.CountParams{Keys: keys, Now: now, ResetsAt: now.Add(limit.Window)})
	if err != nil {
		return nil, err
	}
	attempts := make([]store.Throttle, len(keys))
	for i, key := range slices.Backward(keys) {
		total := &totals[slices.IndexFunc(totals, func(row store.Throttle) bool { return bytes.Equal(row.Key, key) })]
		attempts[i] = *total
		total.Hits--
	}
	return attempts, nil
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
