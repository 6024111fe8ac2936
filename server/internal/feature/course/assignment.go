package course

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/media"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
)

// AssignmentStatus is where handed-in work stands.
type AssignmentStatus string

const (
	submitted AssignmentStatus = "submitted"
	graded    AssignmentStatus = "graded"
	redo      AssignmentStatus = "redo"
)

// Schema implements huma.SchemaProvider.
func (AssignmentStatus) Schema(huma.Registry) *huma.Schema { return api.Enum(submitted, graded, redo) }

// Assignment is what a member handed in for a lesson.
type Assignment struct {
	ID              uuid.UUID         `json:"id" format:"uuid"`
	LessonID        uuid.UUID         `json:"lessonId" format:"uuid"`
	Revision        int               `json:"revision" doc:"How many times it was handed in."`
	Text            string            `json:"text"`
	ImageKeys       []string          `json:"imageKeys"`
	Images          []AssignmentImage `json:"images"`
	Status          AssignmentStatus  `json:"status"`
	Grade           *int32            `json:"grade,omitzero" nullable:"false"`
	Comment         string            `json:"comment,omitzero"`
	PreviousComment string            `json:"previousComment,omitzero" doc:"While it waits again: why it was sent back."`
	SubmittedAt     time.Time         `json:"submittedAt"`
	UpdatedAt       time.Time         `json:"updatedAt"`
}

// AssignmentImage is one picture of an assignment.
type AssignmentImage struct {
	Key          string `json:"key"`
	URL          string `json:"url"`
	ThumbnailURL string `json:"thumbnailUrl"`
}

// AssignmentAnswer is one hand-in. It replaces the one before.
type AssignmentAnswer struct {
	ID        uuid.UUID `json:"id" format:"uuid" doc:"New for each hand-in, the same when sending it again."`
	Text      string    `json:"text" minLength:"1" maxLength:"5000"`
	ImageKeys []string  `json:"imageKeys,omitzero" maxItems:"3" uniqueItems:"true" doc:"New uploads, and the keys of earlier images to keep."`
}

func (s *Service) assignmentOf(row store.Assignment) Assignment {
	assignment := Assignment{
		ID: row.ID, LessonID: row.LessonID, Revision: len(row.SubmissionIds), Text: row.Text, ImageKeys: row.ImageKeys,
		Status: AssignmentStatus(row.Status), Grade: row.Grade, SubmittedAt: row.SubmittedAt, UpdatedAt: row.UpdatedAt,
	}
	if assignment.Status == submitted {
		assignment.PreviousComment = row.Comment
	} else {
		assignment.Comment = row.Comment
	}
	for _, key := range row.ImageKeys {
		assignment.Images = append(assignment.Images, AssignmentImage{key, s.deps.Media.URL(key), s.deps.Media.ThumbnailURL(key)})
	}
	return assignment
}

func (s *Service) submitAssignment(ctx context.Context, caller api.Caller, in *api.BodyByID[AssignmentAnswer]) (Lesson, error) {
	return s.study(ctx, caller.ProfileID, in.ID, func(tx pgx.Tx, v *visit) error {
		q := store.New(tx)
		earlier, err := q.GetOwnAssignment(ctx, store.GetOwnAssignmentParams{ProfileID: v.profileID, LessonID: in.ID})
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if slices.Contains(earlier.SubmissionIds, in.Body.ID) {
			return nil
		}
		if err := checkMayHandIn(ctx, q, v); err != nil {
			return err
		}
		if err := s.replaceImages(ctx, tx, v.profileID, earlier.ImageKeys, in.Body.ImageKeys); err != nil {
			return err
		}
		id, err := q.SubmitAssignment(ctx, store.SubmitAssignmentParams{
			ID: in.Body.ID, LessonID: in.ID, ProfileID: v.profileID,
			Text: in.Body.Text, ImageKeys: append([]string{}, in.Body.ImageKeys...), Now: s.deps.Clock.Now(),
		})
		if err != nil || AssignmentStatus(earlier.Status) == submitted {
			return refuseTakenID(err, "assignments_pkey")
		}
		return s.deps.Notifications.SendToStaff(ctx, tx, notification.Event{
			Type: notification.Submission, TargetID: id, ActorID: v.profileID, Subject: v.lesson.Title,
		})
	})
}

func checkMayHandIn(ctx context.Context, q *store.Queries, v *visit) error {
	work, err := workOn(ctx, q, v.summary, v.profileID)
	switch {
	case err != nil:
		return err
	case !v.lesson.HasAssignment:
		return errNoAssignment
	case AssignmentStatus(work.AssignmentStatus) == graded:
		return errAlreadyGraded
	case v.lesson.HasQuiz && !work.QuizPassed && work.AssignmentStatus == "":
		return errQuizFirst
	}
	return nil
}

func (s *Service) replaceImages(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID, before, after []string) error {
	for i, key := range after {
		if slices.Contains(before, key) {
			continue
		}
		if err := s.deps.Media.Attach(ctx, tx, ownerID, media.Assignment, key, fmt.Sprintf("imageKeys.%d", i)); err != nil {
			return err
		}
	}
	dropped := slices.DeleteFunc(slices.Clone(before), func(key string) bool { return slices.Contains(after, key) })
	return s.deps.Media.Release(ctx, tx, dropped...)
}
