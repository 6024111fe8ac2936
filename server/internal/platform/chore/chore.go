// Package chore runs background work. What is due stands in the features' own tables, so a crash loses nothing,
// and a chore claims its rows with FOR UPDATE SKIP LOCKED, so that every instance can run it.
package chore

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"
)

// Chore is work that is done at intervals, and sooner when woken.
type Chore struct {
	name     string
	interval time.Duration
	work     func(context.Context) error
	woken    chan struct{}
}

// Wake has the chore run as soon as it is free.
func (c *Chore) Wake() {
	select {
	case c.woken <- struct{}{}:
	default:
	}
}

// List holds the chores of all features.
type List struct{ chores []*Chore }

// Add registers a chore. Call it while wiring.
func (l *List) Add(name string, interval time.Duration, work func(context.Context) error) *Chore {
	added := &Chore{name, interval, work, make(chan struct{}, 1)}
	l.chores = append(l.chores, added)
	return added
}

// RunOnce does each chore in turn.
func (l *List) RunOnce(ctx context.Context) error {
	var failures error
	for _, c := range l.chores {
		failures = errors.Join(failures, c.work(ctx))
	}
	return failures
}

// Run keeps doing the chores until ctx ends.
func (l *List) Run(ctx context.Context, log *slog.Logger) {
	var running sync.WaitGroup
	for _, c := range l.chores {
		running.Go(func() {
			for ticks := time.Tick(c.interval); ctx.Err() == nil; {
				if err := c.work(ctx); err != nil && ctx.Err() == nil {
					log.Error("background work failed", "chore", c.name, "error", err)
				}
				select {
				case <-ctx.Done():
				case <-c.woken:
				case <-ticks:
				}
			}
		})
	}
	running.Wait()
}
