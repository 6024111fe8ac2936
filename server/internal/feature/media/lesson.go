package media

import (
	"context"
	"errors"
	"io"
	"net/http"
	"path"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/media/store"
	"ttc/internal/platform/fault"
)

// LessonFile is a kind of file behind a lesson's video. Such files are the team's, and lie in videos/{lesson id}.
type LessonFile struct{ extension, contentType string }

// The kinds of LessonFile. What has no content type is held: it is never served, and is in no backup.
var (
	SourcePart = LessonFile{".part", ""}
	Rendition  = LessonFile{".mp4", "video/mp4"}
	Poster     = LessonFile{".jpg", "image/jpeg"}
)

// Stage stores a file under a new key, for Keep or Unstage. After a crash, it goes like any unattached upload.
func (s *Service) Stage(ctx context.Context, lessonID uuid.UUID, kind LessonFile, content io.Reader) (string, error) {
	key := path.Join("videos", lessonID.String(), uuid.NewString()+kind.extension)
	err := s.queries.Stage(ctx, store.StageParams{Key: key, ContentType: kind.contentType, CreatedAt: s.clock.Now()})
	if err != nil {
		return "", err
	}
	if kind == Poster {
		_, err = s.keepPicture(ctx, key, content)
	} else {
		err = s.files.Put(ctx, key, content)
	}
	if err != nil {
		return "", errors.Join(err, s.Unstage(ctx, key))
	}
	return key, nil
}

// Keep keeps staged files until they are released.
func (s *Service) Keep(ctx context.Context, tx pgx.Tx, keys ...string) error {
	kept, err := store.New(tx).KeepStaged(ctx, keys)
	if err == nil && kept != int64(len(keys)) {
		return fault.Conflict
	}
	return err
}

// Unstage releases the staged files that were not kept, also once ctx has ended. Empty keys are ignored.
func (s *Service) Unstage(ctx context.Context, keys ...string) error {
	return s.queries.Unstage(context.WithoutCancel(ctx), store.UnstageParams{Keys: keys, Now: s.clock.Now()})
}

// ReleaseLessons releases every file of lessons that tx has deleted.
func (s *Service) ReleaseLessons(ctx context.Context, tx pgx.Tx, lessonIDs ...uuid.UUID) error {
	return store.New(tx).ReleaseLessons(ctx, uuid.UUIDs(lessonIDs).Strings())
}

// ResumableURL is a signed link at which a file is sent in several requests.
func (s *Service) ResumableURL(name string, size int64) string {
	return s.sign(link{http.MethodPatch, name, size, s.clock.Now().Add(linkLifetime).Unix()})
}

// VerifyResumable checks that a request came by a live link of ResumableURL.
func (s *Service) VerifyResumable(r *http.Request) error {
	_, err := s.verify(r, http.MethodPatch)
	return err
}
