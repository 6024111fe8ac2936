package video

import (
	"context"
	"crypto/rand"
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/video/store"
)

const (
	// A claim that has not been renewed for leaseTime is taken over, until a video has had maxAttempts.
	leaseTime     = 30 * time.Second
	renewInterval = time.Second
	maxAttempts   = 3
	returnTimeout = 3 * time.Second
)

// errClaimLost means that the video was cancelled, replaced or taken over.
var errClaimLost = errors.New("the video is no longer this server's")

// PrepareWaiting processes videos, one at a time, until none waits.
func (s *Service) PrepareWaiting(ctx context.Context) error {
	s.scratchLock.Lock()
	defer s.scratchLock.Unlock()
	for {
		if err := s.clearScratch(); err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		video, err := s.queries.ClaimVideo(ctx, store.ClaimVideoParams{Claim: rand.Text(), Now: now, SilentSince: now.Add(-leaseTime)})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err == nil {
			err = s.attempt(ctx, video)
		}
		if err != nil {
			return err
		}
	}
}

// attempt leaves the claim to run out after an unforeseen error, so that the video is tried again a little later.
func (s *Service) attempt(ctx context.Context, video store.Video) error {
	if video.Attempts > maxAttempts {
		return s.fail(ctx, video, errInterrupted)
	}
	claimed, stop := context.WithCancelCause(ctx)
	var percent atomic.Int32
	var renewing sync.WaitGroup
	renewing.Go(func() { stop(s.renewClaim(claimed, video, &percent)) })
	err := s.prepare(claimed, video, func(done float64) { percent.Store(int32(99 * done)) })
	stop(nil)
	renewing.Wait()

	switch {
	case err == nil, errors.Is(err, errClaimLost), errors.Is(context.Cause(claimed), errClaimLost):
		return nil
	case ctx.Err() != nil: // the server is stopping, which is not the video's fault
		parting, cancel := context.WithTimeout(context.WithoutCancel(ctx), returnTimeout)
		defer cancel()
		return s.queries.ReturnClaim(parting, store.ReturnClaimParams{ID: video.ID, Claim: video.Claim})
	}
	s.deps.Log.Warn("a video could not be prepared", "lesson", video.LessonID, "error", err)
	return s.fail(ctx, video, err)
}

func (s *Service) renewClaim(ctx context.Context, video store.Video, percent *atomic.Int32) error {
	for ticks := time.Tick(renewInterval); ; {
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
		}
		// The work goes on through a short absence of the database. Its result counts only if the claim still holds.
		renewed, err := s.queries.RenewClaim(ctx, store.RenewClaimParams{ID: video.ID, Claim: video.Claim, Percent: percent.Load(), Now: s.deps.Clock.Now()})
		if err == nil && renewed == 0 {
			return errClaimLost
		}
	}
}
