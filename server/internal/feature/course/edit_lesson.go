package course

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// QuestionDraft is a question with its right answer.
type QuestionDraft struct {
	Prompt       string   `json:"prompt" minLength:"1" maxLength:"500"`
	Options      []string `json:"options" minItems:"2" maxItems:"8" uniqueItems:"true"`
	CorrectIndex int32    `json:"correctIndex" minimum:"0" maximum:"7"`
}

// TransformSchema limits each option, which a tag cannot say.
func (QuestionDraft) TransformSchema(_ huma.Registry, schema *huma.Schema) *huma.Schema {
	option := schema.Properties["options"].Items
	option.MinLength, option.MaxLength = new(1), new(200)
	option.PrecomputeMessages()
	return schema
}

// LessonFields is what an editor writes in a lesson.
type LessonFields struct {
	Title        string          `json:"title" minLength:"1" maxLength:"120"`
	Body         string          `json:"body,omitzero" maxLength:"20000" doc:"Markdown."`
	Instructions string          `json:"instructions,omitzero" maxLength:"5000" doc:"With instructions, the lesson has an assignment."`
	Questions    []QuestionDraft `json:"questions,omitzero" maxItems:"100" doc:"With questions, the lesson has a quiz."`
}

// NewLesson creates a lesson.
type NewLesson struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	LessonFields
}

// LessonEdit replaces a lesson's fields.
type LessonEdit struct {
	Version int32 `json:"version" doc:"The version that the editor started from."`
	LessonFields
}

// StaffLesson is a lesson's page in the editor.
type StaffLesson struct {
	ID        uuid.UUID `json:"id" format:"uuid"`
	CourseID  uuid.UUID `json:"courseId" format:"uuid"`
	Version   int32     `json:"version"`
	State     State     `json:"state"`
	Published bool      `json:"published"`
	LessonFields
}

func (s *Service) getStaffLesson(ctx context.Context, _ api.Caller, in *api.ByID) (StaffLesson, error) {
	return s.readStaffLesson(ctx, s.queries, in.ID)
}

func (s *Service) readStaffLesson(ctx context.Context, q *store.Queries, id uuid.UUID) (StaffLesson, error) {
	row, err := q.GetLesson(ctx, id)
	if err != nil {
		return StaffLesson{}, err
	}
	lesson := StaffLesson{
		ID: id, CourseID: row.CourseID, Version: row.Version, State: State(row.State), Published: State(row.State) == published,
		LessonFields: LessonFields{Title: row.Title, Body: row.Body, Instructions: row.Instructions},
	}
	questions, err := q.ListQuestions(ctx, id)
	for _, question := range questions {
		lesson.Questions = append(lesson.Questions, QuestionDraft{question.Prompt, question.Options, question.CorrectIndex})
	}
	return lesson, err
}

func (s *Service) createLesson(ctx context.Context, _ api.Caller, in *api.BodyByID[NewLesson]) (StaffLesson, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (StaffLesson, error) {
		q, id := store.New(tx), in.Body.ID
		if _, err := q.LockCourse(ctx, in.ID); err != nil {
			return StaffLesson{}, err
		}
		lessons, err := q.ListLessonsOfCourse(ctx, in.ID)
		if err != nil {
			return StaffLesson{}, err
		}
		if !slices.ContainsFunc(lessons, func(lesson store.ListLessonsOfCourseRow) bool { return lesson.ID == id }) {
			if len(lessons) >= maxLessons {
				return StaffLesson{}, errCourseFull
			}
			if err := q.AddBlankLesson(ctx, store.AddBlankLessonParams{ID: id, CourseID: in.ID}); err != nil {
				return StaffLesson{}, refuseTakenID(err, "lessons_pkey")
			}
			if err := s.saveLesson(ctx, tx, id, LessonFields{}, in.Body.LessonFields); err != nil {
				return StaffLesson{}, err
			}
		}
		return s.readStaffLesson(ctx, q, id)
	})
}

// editLesson runs an edit while it holds the lesson's course alone.
func (s *Service) editLesson(ctx context.Context, id uuid.UUID, edit func(pgx.Tx, store.Course, StaffLesson) error) (StaffLesson, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (StaffLesson, error) {
		q := store.New(tx)
		course, err := q.LockCourseOfLesson(ctx, id)
		if err != nil {
			return StaffLesson{}, err
		}
		lesson, err := s.readStaffLesson(ctx, q, id)
		if err == nil {
			err = edit(tx, course, lesson)
		}
		if err != nil {
			return StaffLesson{}, err
		}
		return s.readStaffLesson(ctx, q, id)
	})
}

func (s *Service) updateLesson(ctx context.Context, _ api.Caller, in *api.BodyByID[LessonEdit]) (StaffLesson, error) {
	return s.editLesson(ctx, in.ID, func(tx pgx.Tx, course store.Course, lesson StaffLesson) error {
		before, after := lesson.LessonFields, in.Body.LessonFields
		if before.equal(after) {
			return nil
		}
		if in.Body.Version != lesson.Version {
			return fault.EditedMeanwhile
		}
		if err := s.saveLesson(ctx, tx, in.ID, before, after); err != nil {
			return err
		}
		return s.settleCourse(ctx, tx, course, in.ID)
	})
}

func (f LessonFields) equal(other LessonFields) bool {
	return f.Title == other.Title && f.Body == other.Body && f.Instructions == other.Instructions && sameQuiz(f.Questions, other.Questions)
}

func sameQuiz(a, b []QuestionDraft) bool {
	return slices.EqualFunc(a, b, func(x, y QuestionDraft) bool {
		return x.Prompt == y.Prompt && x.CorrectIndex == y.CorrectIndex && slices.Equal(x.Options, y.Options)
	})
}

func (s *Service) saveLesson(ctx context.Context, tx pgx.Tx, id uuid.UUID, before, after LessonFields) error {
	q := store.New(tx)
	err := q.UpdateLesson(ctx, store.UpdateLessonParams{ID: id, Title: after.Title, Body: after.Body, Instructions: after.Instructions})
	if err != nil || sameQuiz(before.Questions, after.Questions) {
		return err
	}
	rows := make([]store.AddQuestionsParams, len(after.Questions))
	for i, question := range after.Questions {
		if int(question.CorrectIndex) >= len(question.Options) {
			return fault.OutOfRange.On(fmt.Sprintf("questions.%d.correctIndex", i))
		}
		rows[i] = store.AddQuestionsParams{LessonID: id, Position: int32(i), Prompt: question.Prompt, Options: question.Options, CorrectIndex: question.CorrectIndex}
	}
	if err := q.ResetQuiz(ctx, store.ResetQuizParams{ID: id, HasQuiz: len(rows) > 0}); err != nil {
		return err
	}
	_, err = q.AddQuestions(ctx, rows)
	return err
}

func (s *Service) moveLesson(move transition) func(context.Context, api.Caller, *api.ByID) (StaffLesson, error) {
	return func(ctx context.Context, _ api.Caller, in *api.ByID) (StaffLesson, error) {
		return s.editLesson(ctx, in.ID, func(tx pgx.Tx, course store.Course, lesson StaffLesson) error {
			state, err := move(lesson.State)
			if err != nil {
				return err
			}
			return s.setLessonState(ctx, tx, course, in.ID, state)
		})
	}
}

func (s *Service) setLessonState(ctx context.Context, tx pgx.Tx, course store.Course, id uuid.UUID, state State) error {
	q := store.New(tx)
	if err := q.SetLessonState(ctx, store.SetLessonStateParams{ID: id, State: string(state)}); err != nil {
		return err
	}
	left, err := q.ListPublishedLessons(ctx, course.ID)
	if err != nil {
		return err
	}
	if State(course.State) == published && len(left) == 0 {
		return errLastLesson
	}
	return s.settleCourse(ctx, tx, course, id)
}

func (s *Service) removeLesson(ctx context.Context, _ api.Caller, in *api.ByID) (Removal, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Removal, error) {
		q := store.New(tx)
		course, err := q.LockCourseOfLesson(ctx, in.ID)
		if err == nil {
			err = s.setLessonState(ctx, tx, course, in.ID, archived)
		}
		if err != nil {
			return Removal{}, ignoreGone(err)
		}
		_, err = q.DeleteUntouchedLesson(ctx, in.ID)
		if errors.Is(err, pgx.ErrNoRows) {
			return Removal{Archived: true}, s.deps.Notifications.Settle(ctx, tx, notification.Grade, in.ID)
		}
		if err != nil {
			return Removal{}, err
		}
		return Removal{}, s.deps.Media.ReleaseLessons(ctx, tx, in.ID)
	})
}

func (s *Service) reorderLessons(ctx context.Context, _ api.Caller, in *api.BodyByID[Ordering]) error {
	_, err := s.editCourse(ctx, in.ID, func(tx pgx.Tx, _ store.Course) error {
		q := store.New(tx)
		positions, err := q.ListLessonPositions(ctx, store.ListLessonPositionsParams{CourseID: in.ID, Ids: in.Body.IDs})
		if err != nil {
			return err
		}
		if len(positions) != len(in.Body.IDs) {
			return fault.NotFound
		}
		return q.MoveLessons(ctx, store.MoveLessonsParams{Ids: in.Body.IDs, Positions: positions})
	})
	return err
}
