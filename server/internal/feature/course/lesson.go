package course

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/points"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Lesson is a lesson with one member's work on it. A locked one has nothing past its title.
type Lesson struct {
	ID            uuid.UUID      `json:"id" format:"uuid"`
	CourseID      uuid.UUID      `json:"courseId" format:"uuid"`
	Course        CourseSummary  `json:"course"`
	Title         string         `json:"title"`
	Order         int            `json:"order" doc:"From 1, among the published lessons."`
	Locked        bool           `json:"locked"`
	Completed     bool           `json:"completed"`
	Missing       Missing        `json:"missing,omitzero" doc:"Absent when the lesson is completed or locked."`
	Body          string         `json:"body,omitzero" doc:"Markdown."`
	VideoURL      string         `json:"videoUrl,omitzero"`
	HasQuiz       bool           `json:"hasQuiz,omitzero"`
	HasAssignment bool           `json:"hasAssignment,omitzero"`
	Quiz          *Quiz          `json:"quiz,omitzero"`
	Instructions  string         `json:"instructions,omitzero" doc:"What the assignment asks for."`
	Assignment    *Assignment    `json:"assignment,omitzero" doc:"What I handed in."`
	NextLesson    *LessonSummary `json:"nextLesson,omitzero" doc:"The lesson that follows, or after the last, one left unfinished."`
}

// visit is a published lesson and where one member stands in its course.
type visit struct {
	profileID uuid.UUID
	lesson    store.Lesson
	course    store.GetCourseRow
	outline   outline
	summary   LessonSummary
}

func visitLesson(ctx context.Context, q *store.Queries, profileID, lessonID uuid.UUID) (visit, error) {
	lesson, err := q.GetLesson(ctx, lessonID)
	if err != nil {
		return visit{}, err
	}
	course, err := q.GetCourse(ctx, store.GetCourseParams{ProfileID: profileID, ID: lesson.CourseID})
	if err != nil {
		return visit{}, err
	}
	lessons := outlineOf(course)
	summary := lessons.find(func(candidate LessonSummary) bool { return candidate.ID == lessonID })
	if summary == nil {
		return visit{}, fault.NotFound
	}
	return visit{profileID, lesson, course, lessons, *summary}, nil
}

// study runs a member's write on an open lesson. Enrolling locks the member's row for the course,
// so that two lessons finished at once cannot each miss the other and leave the certificate unissued.
func (s *Service) study(ctx context.Context, profileID, lessonID uuid.UUID, write func(pgx.Tx, *visit) error) (Lesson, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Lesson, error) {
		q := store.New(tx)
		enrolled, err := q.Enroll(ctx, store.EnrollParams{ProfileID: profileID, LessonID: lessonID, Now: s.deps.Clock.Now()})
		if enrolled == 0 {
			return Lesson{}, cmp.Or[error](err, fault.NotFound)
		}
		v, err := visitLesson(ctx, q, profileID, lessonID)
		if err != nil {
			return Lesson{}, err
		}
		if v.summary.Locked {
			return Lesson{}, errLessonLocked
		}
		if write == nil {
			return Lesson{}, nil
		}
		if err := write(tx, &v); err != nil {
			return Lesson{}, err
		}
		return s.readLesson(ctx, q, v)
	})
}

func (s *Service) getLesson(ctx context.Context, caller api.Caller, in *api.ByID) (Lesson, error) {
	v, err := visitLesson(ctx, s.queries, caller.ProfileID, in.ID)
	if err != nil {
		return Lesson{}, err
	}
	return s.readLesson(ctx, s.queries, v)
}

func (s *Service) startLesson(ctx context.Context, caller api.Caller, in *api.ByID) error {
	_, err := s.study(ctx, caller.ProfileID, in.ID, nil)
	return err
}

func (s *Service) completeLesson(ctx context.Context, caller api.Caller, in *api.ByID) (Lesson, error) {
	return s.study(ctx, caller.ProfileID, in.ID, func(tx pgx.Tx, v *visit) error { return s.settleVisit(ctx, tx, v) })
}

// settleVisit completes the lesson if it can, and brings the visit up to date without reading it again.
func (s *Service) settleVisit(ctx context.Context, tx pgx.Tx, v *visit) error {
	awards, err := s.settleMember(ctx, tx, v.lesson, v.profileID)
	place := v.summary.Order - 1
	for _, earned := range awards {
		if earned.reason == points.Certificate {
			v.course.HasCertificate = true
		} else {
			v.course.LessonCompleted[place] = true
		}
	}
	v.outline = outlineOf(v.course)
	v.summary = v.outline[place]
	return err
}

func (s *Service) readLesson(ctx context.Context, q *store.Queries, v visit) (Lesson, error) {
	lessonID, profileID := v.lesson.ID, v.profileID
	lesson := Lesson{
		ID: lessonID, CourseID: v.course.ID, Course: summarize(v.course, v.outline, s.deps.Media.ThumbnailURL),
		Title: v.lesson.Title, Order: v.summary.Order, Locked: v.summary.Locked, Completed: v.summary.Completed,
	}
	if lesson.Locked {
		return lesson, nil
	}
	lesson.Body, lesson.VideoURL = v.lesson.Body, s.deps.Media.URL(v.lesson.VideoKey)
	lesson.HasQuiz, lesson.HasAssignment, lesson.Instructions = v.lesson.HasQuiz, v.lesson.HasAssignment, v.lesson.Instructions
	lesson.NextLesson = v.outline.after(v.summary)

	work, err := workOn(ctx, q, v.summary, profileID)
	if err != nil {
		return Lesson{}, err
	}
	if !lesson.Completed {
		lesson.Missing = whatIsMissing(lesson.HasQuiz, lesson.HasAssignment, work)
	}
	if lesson.HasQuiz {
		if lesson.Quiz, err = readQuiz(ctx, q, v.lesson, work); err != nil {
			return Lesson{}, err
		}
	}
	if lesson.HasAssignment && work.AssignmentStatus != "" {
		row, err := q.GetOwnAssignment(ctx, store.GetOwnAssignmentParams{ProfileID: profileID, LessonID: lessonID})
		if err != nil {
			return Lesson{}, err
		}
		lesson.Assignment = new(s.assignmentOf(row))
	}
	return lesson, nil
}

func workOn(ctx context.Context, q *store.Queries, lesson LessonSummary, profileID uuid.UUID) (store.ListWorkRow, error) {
	rows, err := listWork(ctx, q, lesson.ID, lesson.HasQuiz || lesson.HasAssignment, profileID)
	if err != nil {
		return store.ListWorkRow{}, err
	}
	return rows[0], nil
}

func listWork(ctx context.Context, q *store.Queries, lessonID uuid.UUID, asksForWork bool, profileIDs ...uuid.UUID) ([]store.ListWorkRow, error) {
	if !asksForWork {
		return db.Convert(profileIDs, func(id uuid.UUID) store.ListWorkRow { return store.ListWorkRow{ProfileID: id} }), nil
	}
	return q.ListWork(ctx, store.ListWorkParams{LessonID: lessonID, ProfileIds: profileIDs})
}
