// Package ffmpeg turns a video from any camera into files that every phone and browser plays.
package ffmpeg

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
	"slices"
	"strings"
	"sync/atomic"
	"time"
)

// The files in the folder of a conversion.
const (
	Source = "source"
	Large  = "large.mp4"
	Small  = "small.mp4"
	Poster = "poster.png"
)

// MaxDuration is the length of the longest video.
const MaxDuration = 4 * time.Hour

const (
	// A step gets baseTime, and encoding also timePerSecond for each second of video: enough for 4K on one slow core.
	baseTime      = 5 * time.Minute
	timePerSecond = 20
	// A file may say that it is this much longer than it is.
	durationSlack = time.Second
)

// Why a video is not converted.
var (
	ErrNotInstalled = errors.New("ffmpeg with libx264, or ffprobe, is not installed")
	ErrNotVideo     = errors.New("not a video")
	ErrDamaged      = errors.New("a damaged video")
	ErrTooLong      = errors.New("too long a video")
	ErrTimedOut     = errors.New("ffmpeg took too long")
)

// Job is one conversion.
type Job struct {
	// Dir holds Source, and gets Large, Small and Poster.
	Dir string
	// CheckRoom is asked whether so many more bytes may be written there.
	CheckRoom func(bytes int64) error
	// OnProgress gets a fraction from 0 to 1.
	OnProgress func(done float64)
}

// Result describes the large rendition.
type Result struct {
	Duration      time.Duration
	Width, Height int32
}

// Converter runs the ffmpeg that is on the PATH.
type Converter struct {
	// Threads is what the decoder, the filters and each encoder may use.
	Threads int

	build atomic.Pointer[string]
}

// Check answers ErrNotInstalled until there is an ffmpeg that can do the work.
func (c *Converter) Check(ctx context.Context) error {
	for _, program := range []string{"ffmpeg", "ffprobe"} {
		if _, err := exec.LookPath(program); err != nil {
			return ErrNotInstalled
		}
	}
	if c.build.Load() != nil {
		return nil
	}
	var build strings.Builder
	if _, err := run(ctx, baseTime, "", &build, "ffmpeg", "-version"); err != nil || !strings.Contains(build.String(), "--enable-libx264") {
		return errors.Join(ErrNotInstalled, err)
	}
	c.build.Store(new(build.String()))
	return nil
}

// Convert writes upright H.264 and AAC in two sizes, with none of the source's tags or other tracks, and a poster.
func (c *Converter) Convert(ctx context.Context, job Job) (Result, error) {
	if err := c.Check(ctx); err != nil {
		return Result{}, err
	}
	source, err := probe(ctx, job.Dir, Source)
	if err != nil {
		return Result{}, err
	}
	if source.duration > MaxDuration {
		return Result{}, ErrTooLong
	}
	if err := job.CheckRoom(large.maxBytes(source.duration) + small.maxBytes(source.duration)); err != nil {
		return Result{}, err
	}
	progress := &progressWriter{report: func(at time.Duration) { job.OnProgress(min(1, float64(at)/float64(source.duration))) }}
	canToneMap := strings.Contains(*c.build.Load(), "--enable-libzimg")
	complaints, err := run(ctx, baseTime+timePerSecond*source.duration, job.Dir, progress, "ffmpeg", encoding(source, max(1, c.Threads), canToneMap)...)
	if err != nil {
		return Result{}, blame(err, ErrDamaged)
	}
	made, err := probe(ctx, job.Dir, Large)
	switch {
	case err != nil:
		return Result{}, err
	case made.duration > MaxDuration+durationSlack:
		return Result{}, ErrTooLong
	case complaints != "" && made.duration < source.duration-durationSlack: // ffmpeg calls half a file a success
		return Result{}, fmt.Errorf("%w: %s", ErrDamaged, complaints)
	}
	return Result{made.duration, made.video.Width, made.video.Height}, drawPoster(ctx, job.Dir, made)
}

// drawPoster looks a little way in, since a first frame is often black.
func drawPoster(ctx context.Context, dir string, video contents) error {
	at := min(video.video.Duration/10, 5)
	_, err := run(ctx, baseTime, dir, nil, "ffmpeg", slices.Concat(
		words("-y -threads 1 -filter_threads 1 -noaccurate_seek -ss %f", at), input(Large),
		words("-vf thumbnail=30 -frames:v 1 -threads 1 -compression_level 1 %s", Poster),
	)...)
	return blame(err, ErrDamaged)
}
