package video

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media"
	"ttc/internal/feature/video/store"
	"ttc/internal/platform/db"
	"ttc/internal/platform/ffmpeg"
)

// clearScratch also removes what a crash left.
func (s *Service) clearScratch() error {
	left, err := os.ReadDir(s.deps.Scratch.Dir)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	for _, entry := range left {
		err = errors.Join(err, os.RemoveAll(filepath.Join(s.deps.Scratch.Dir, entry.Name())))
	}
	return err
}

func (s *Service) checkScratchRoom(bytes int64) error {
	if err := os.MkdirAll(s.deps.Scratch.Dir, 0o700); err != nil {
		return err
	}
	return s.deps.Scratch.CheckRoom(bytes)
}

func (s *Service) prepare(ctx context.Context, video store.Video, onProgress func(float64)) (err error) {
	dir := filepath.Join(s.deps.Scratch.Dir, video.Claim)
	if err := errors.Join(s.checkScratchRoom(video.Size), os.Mkdir(dir, 0o700)); err != nil {
		return err
	}
	checksum, err := s.gather(ctx, video, filepath.Join(dir, ffmpeg.Source))
	if err != nil {
		return err
	}
	result, err := s.deps.Converter.Convert(ctx, ffmpeg.Job{Dir: dir, CheckRoom: s.checkScratchRoom, OnProgress: onProgress})
	if err := errors.Join(err, os.Remove(filepath.Join(dir, ffmpeg.Source))); err != nil {
		return err
	}
	made := store.FinishVideoParams{
		ID: video.ID, Claim: video.Claim, Sha256: checksum, Seconds: result.Duration.Seconds(), Width: result.Width, Height: result.Height,
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, s.deps.Media.Unstage(ctx, made.LargeKey, made.SmallKey, made.PosterKey))
		}
	}()
	if made.LargeKey, err = s.stage(ctx, video.LessonID, media.Rendition, filepath.Join(dir, ffmpeg.Large)); err != nil {
		return err
	}
	if made.SmallKey, err = s.stage(ctx, video.LessonID, media.Rendition, filepath.Join(dir, ffmpeg.Small)); err != nil {
		return err
	}
	if made.PosterKey, err = s.stage(ctx, video.LessonID, media.Poster, filepath.Join(dir, ffmpeg.Poster)); err != nil {
		return err
	}
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error { return s.replaceCurrent(ctx, tx, video.LessonID, made) })
}

// gather joins the parts into one file, since ffmpeg jumps about in it, and gives its SHA-256.
func (s *Service) gather(ctx context.Context, video store.Video, path string) (string, error) {
	parts, err := s.queries.ListParts(ctx, video.ID)
	if err != nil {
		return "", err
	}
	whole, err := os.Create(path)
	if err != nil {
		return "", err
	}
	defer whole.Close()
	checksum, size := sha256.New(), int64(0)
	for _, key := range parts {
		part, err := s.deps.Files.Open(ctx, key)
		if errors.Is(err, fs.ErrNotExist) {
			return "", errSourceMissing
		} else if err != nil {
			return "", err
		}
		copied, err := io.Copy(io.MultiWriter(whole, checksum), part)
		if err := errors.Join(err, part.Close(), ctx.Err()); err != nil {
			return "", err
		}
		size += copied
	}
	if size != video.Size {
		return "", errSourceMissing
	}
	return hex.EncodeToString(checksum.Sum(nil)), whole.Close()
}

func (s *Service) stage(ctx context.Context, lessonID uuid.UUID, kind media.LessonFile, path string) (string, error) {
	file, err := os.Open(path)
	if err != nil {
		return "", err
	}
	defer file.Close()
	return s.deps.Media.Stage(ctx, lessonID, kind, file)
}

// replaceCurrent also lets go of the uploaded file, which can hold the place where it was filmed.
func (s *Service) replaceCurrent(ctx context.Context, tx pgx.Tx, lessonID uuid.UUID, made store.FinishVideoParams) error {
	videos, err := lockVideos(ctx, tx, lessonID)
	if errors.Is(err, pgx.ErrNoRows) {
		return errClaimLost
	} else if err != nil {
		return err
	}
	if err := s.erase(ctx, tx, videos.current); err != nil {
		return err
	}
	if finished, err := store.New(tx).FinishVideo(ctx, made); err != nil {
		return err
	} else if finished == 0 {
		return errClaimLost
	}
	if err := s.deps.Media.Keep(ctx, tx, made.LargeKey, made.SmallKey, made.PosterKey); err != nil {
		return err
	}
	if err := s.releaseSource(ctx, tx, made.ID); err != nil {
		return err
	}
	return s.deps.Courses.SetVideo(ctx, tx, lessonID, made.LargeKey, made.Seconds)
}
