package video

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"syscall"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media"
	"ttc/internal/feature/video/store"
	"ttc/internal/platform/blob"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/ffmpeg"
)

// idleLifetime is how long the file of a stopped upload, or of a failure worth retrying, is kept.
const idleLifetime = 24 * time.Hour

var (
	errNotVideo      = fault.Define(http.StatusUnprocessableEntity, "unreadable_video")
	errDamaged       = fault.Define(http.StatusUnprocessableEntity, "damaged_video")
	errTooLong       = fault.Define(http.StatusUnprocessableEntity, "video_too_long")
	errSourceMissing = fault.Define(http.StatusGone, "video_source_missing")
	errNoFFmpeg      = fault.Define(http.StatusNotImplemented, "no_ffmpeg")
	errTimedOut      = fault.Define(http.StatusServiceUnavailable, "video_timed_out")
	errInterrupted   = fault.Define(http.StatusServiceUnavailable, "video_interrupted")
)

// failure is a reason that staff can act on.
type failure struct {
	cause error
	told  *fault.Error
	// The file is kept when the server is at fault, so that a retry needs no second upload.
	keepsSource bool
}

var failures = []failure{
	{ffmpeg.ErrNotVideo, errNotVideo, false},
	{ffmpeg.ErrDamaged, errDamaged, false},
	{ffmpeg.ErrTooLong, errTooLong, false},
	{errSourceMissing, errSourceMissing, false},
	{ffmpeg.ErrNotInstalled, errNoFFmpeg, true},
	{ffmpeg.ErrTimedOut, errTimedOut, true},
	{blob.ErrNoRoom, media.ErrDiskFull, true},
	{syscall.ENOSPC, media.ErrDiskFull, true},
	{errInterrupted, errInterrupted, true},
}

func failureOf(err error) (found failure, isKnown bool) {
	for _, f := range failures {
		if errors.Is(err, f.cause) {
			return f, true
		}
	}
	return failure{}, false
}

// explain gives err as staff are told it.
func explain(err error) error {
	if f, isKnown := failureOf(err); isKnown {
		return f.told
	}
	return err
}

// fail ends a video with the reason behind cause, unless it has moved on since it was read.
// A cause that is no known failure is given back.
func (s *Service) fail(ctx context.Context, video store.Video, cause error) error {
	f, isKnown := failureOf(cause)
	if !isKnown {
		return cause
	}
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error { return s.markFailed(ctx, tx, video, string(f.told.Code), f.keepsSource) })
}

func (s *Service) markFailed(ctx context.Context, tx pgx.Tx, video store.Video, code string, keepsSource bool) error {
	failed, err := store.New(tx).FailVideo(ctx, store.FailVideoParams{ID: video.ID, State: video.State, Claim: video.Claim, Failure: code, Now: s.deps.Clock.Now()})
	if err != nil || failed == 0 || keepsSource {
		return err
	}
	return s.releaseSource(ctx, tx, video.ID)
}

func (s *Service) releaseSource(ctx context.Context, tx pgx.Tx, id uuid.UUID) error {
	keys, err := store.New(tx).DeleteParts(ctx, id)
	if err != nil {
		return err
	}
	return s.deps.Media.Release(ctx, tx, keys...)
}

func (s *Service) sweep(ctx context.Context) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		idle, err := store.New(tx).LockIdleVideos(ctx, s.deps.Clock.Now().Add(-idleLifetime))
		for _, video := range idle {
			if err := s.markFailed(ctx, tx, video, cmp.Or(video.Failure, string(errSourceMissing.Code)), false); err != nil {
				return err
			}
		}
		return err
	})
}
