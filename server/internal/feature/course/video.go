package course

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
)

// CheckOpen fails unless a member may see what is in a lesson.
func (s *Service) CheckOpen(ctx context.Context, profileID, lessonID uuid.UUID) error {
	v, err := visitLesson(ctx, s.queries, profileID, lessonID)
	if err == nil && v.summary.Locked {
		return errLessonLocked
	}
	return err
}

// SetVideo names the file behind a lesson's videoUrl, or none. The lesson's version stays, so an open editor can still save.
func (s *Service) SetVideo(ctx context.Context, tx pgx.Tx, lessonID uuid.UUID, key string, seconds float64) error {
	whole := int32(math.Round(seconds))
	if key != "" {
		whole = max(1, whole)
	}
	return store.New(tx).SetLessonVideo(ctx, store.SetLessonVideoParams{ID: lessonID, VideoKey: key, VideoSeconds: whole})
}
