package course

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// CourseFields is what an editor writes in a course.
type CourseFields struct {
	Title       string `json:"title" minLength:"1" maxLength:"120"`
	Description string `json:"description,omitzero" maxLength:"2000"`
	CoverKey    string `json:"coverKey,omitzero" maxLength:"200"`
}

// NewCourse creates a course.
type NewCourse struct {
	ID uuid.UUID `json:"id" format:"uuid"`
	CourseFields
}

// CourseEdit replaces a course's fields.
type CourseEdit struct {
	Version int32 `json:"version" doc:"The version that the editor started from."`
	CourseFields
}

// StaffCourseSummary is a course's line in the editor.
type StaffCourseSummary struct {
	ID               uuid.UUID `json:"id" format:"uuid"`
	Title            string    `json:"title"`
	CoverURL         string    `json:"coverUrl,omitzero" doc:"A thumbnail, except in a course's own page."`
	State            State     `json:"state"`
	Published        bool      `json:"published"`
	Order            int32     `json:"order" doc:"Sorts the courses. It can have gaps."`
	LessonCount      int32     `json:"lessonCount" doc:"Drafts included."`
	StartedCount     int32     `json:"startedCount"`
	CertificateCount int32     `json:"certificateCount"`
	Rating           float64   `json:"rating,omitzero"`
	ReviewCount      int32     `json:"reviewCount"`
}

// StaffCourse is a course's page in the editor.
type StaffCourse struct {
	StaffCourseSummary
	Version     int32                `json:"version"`
	Description string               `json:"description"`
	CoverKey    string               `json:"coverKey,omitzero"`
	Lessons     []StaffLessonSummary `json:"lessons"`
}

// StaffLessonSummary is a lesson's line in the editor.
type StaffLessonSummary struct {
	ID            uuid.UUID `json:"id" format:"uuid"`
	Title         string    `json:"title"`
	State         State     `json:"state"`
	Published     bool      `json:"published"`
	HasVideo      bool      `json:"hasVideo"`
	HasQuiz       bool      `json:"hasQuiz"`
	HasAssignment bool      `json:"hasAssignment"`
}

func (s *Service) listStaffCourses(ctx context.Context, _ api.Caller, in *page.Request) (page.Page[StaffCourseSummary], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[StaffCourseSummary]{}, err
	}
	rows, err := s.queries.ListStaffCourses(ctx, store.ListStaffCoursesParams{AfterPosition: after.Number, AfterID: after.ID, FetchRows: in.Fetch()})
	return page.Of(*in, rows, func(row store.ListStaffCoursesRow) (StaffCourseSummary, page.Key) {
		summary := summarizeForStaff(store.GetStaffCourseRow(row), s.deps.Media.ThumbnailURL)
		return summary, page.Key{Number: int64(summary.Order), ID: summary.ID}
	}), err
}

func summarizeForStaff(row store.GetStaffCourseRow, link func(key string) string) StaffCourseSummary {
	c := row.Course
	return StaffCourseSummary{
		ID: c.ID, Title: c.Title, CoverURL: link(c.CoverKey), State: State(c.State), Published: State(c.State) == published, Order: c.Position,
		LessonCount: row.LessonCount, StartedCount: row.StartedCount, CertificateCount: row.CertificateCount,
		Rating: averageRating(c.ReviewStars, c.ReviewCount), ReviewCount: c.ReviewCount,
	}
}

func (s *Service) getStaffCourse(ctx context.Context, _ api.Caller, in *api.ByID) (StaffCourse, error) {
	return s.readStaffCourse(ctx, s.queries, in.ID)
}

func (s *Service) readStaffCourse(ctx context.Context, q *store.Queries, id uuid.UUID) (StaffCourse, error) {
	row, err := q.GetStaffCourse(ctx, id)
	if err != nil {
		return StaffCourse{}, err
	}
	course := StaffCourse{
		StaffCourseSummary: summarizeForStaff(row, s.deps.Media.URL),
		Version:            row.Course.Version, Description: row.Course.Description, CoverKey: row.Course.CoverKey,
	}
	lessons, err := q.ListLessonsOfCourse(ctx, id)
	for _, l := range lessons {
		course.Lessons = append(course.Lessons, StaffLessonSummary{
			ID: l.ID, Title: l.Title, State: State(l.State), Published: State(l.State) == published,
			HasVideo: l.VideoKey != "", HasQuiz: l.HasQuiz, HasAssignment: l.HasAssignment,
		})
	}
	return course, err
}

func (s *Service) createCourse(ctx context.Context, caller api.Caller, in *api.Body[NewCourse]) (StaffCourse, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (StaffCourse, error) {
		q, course := store.New(tx), in.Body
		added, err := q.AddCourse(ctx, store.AddCourseParams{ID: course.ID, Title: course.Title, Description: course.Description, CoverKey: course.CoverKey})
		if err == nil && added > 0 {
			err = s.replaceCover(ctx, tx, caller.ProfileID, "", course.CoverKey)
		}
		if err != nil {
			return StaffCourse{}, err
		}
		return s.readStaffCourse(ctx, q, course.ID)
	})
}

// editCourse runs an edit while it holds the course alone.
func (s *Service) editCourse(ctx context.Context, id uuid.UUID, edit func(pgx.Tx, store.Course) error) (StaffCourse, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (StaffCourse, error) {
		q := store.New(tx)
		course, err := q.LockCourse(ctx, id)
		if err == nil {
			err = edit(tx, course)
		}
		if err != nil {
			return StaffCourse{}, err
		}
		return s.readStaffCourse(ctx, q, id)
	})
}

func (s *Service) updateCourse(ctx context.Context, caller api.Caller, in *api.BodyByID[CourseEdit]) (StaffCourse, error) {
	return s.editCourse(ctx, in.ID, func(tx pgx.Tx, course store.Course) error {
		fields := in.Body.CourseFields
		// Saving what is already there succeeds whatever the version, so that a lost reply can be retried.
		if fields == (CourseFields{course.Title, course.Description, course.CoverKey}) {
			return nil
		}
		if in.Body.Version != course.Version {
			return fault.EditedMeanwhile
		}
		if err := s.replaceCover(ctx, tx, caller.ProfileID, course.CoverKey, fields.CoverKey); err != nil {
			return err
		}
		return store.New(tx).UpdateCourse(ctx, store.UpdateCourseParams{ID: in.ID, Title: fields.Title, Description: fields.Description, CoverKey: fields.CoverKey})
	})
}

func (s *Service) moveCourse(move transition) func(context.Context, api.Caller, *api.ByID) (StaffCourse, error) {
	return func(ctx context.Context, _ api.Caller, in *api.ByID) (StaffCourse, error) {
		return s.editCourse(ctx, in.ID, func(tx pgx.Tx, course store.Course) error {
			state, err := move(State(course.State))
			if err != nil {
				return err
			}
			return s.setCourseState(ctx, tx, course, state)
		})
	}
}

func (s *Service) setCourseState(ctx context.Context, tx pgx.Tx, course store.Course, state State) error {
	q := store.New(tx)
	lessonIDs, err := q.ListPublishedLessons(ctx, course.ID)
	if err != nil {
		return err
	}
	if state == published && len(lessonIDs) == 0 {
		return errNoPublishedLesson
	}
	course.State = string(state)
	if err := q.SetCourseState(ctx, store.SetCourseStateParams{ID: course.ID, State: course.State}); err != nil {
		return err
	}
	if state == archived {
		if err := s.deps.Notifications.Settle(ctx, tx, notification.Grade, lessonIDs...); err != nil {
			return err
		}
	}
	return s.settleCourse(ctx, tx, course, lessonIDs...)
}

func (s *Service) removeCourse(ctx context.Context, _ api.Caller, in *api.ByID) (Removal, error) {
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Removal, error) {
		q := store.New(tx)
		course, err := q.LockCourse(ctx, in.ID)
		if err != nil {
			return Removal{}, ignoreGone(err)
		}
		holdsProgress, err := q.CourseHoldsProgress(ctx, in.ID)
		if err != nil {
			return Removal{}, err
		}
		if holdsProgress {
			return Removal{Archived: true}, s.setCourseState(ctx, tx, course, archived)
		}
		lessons, err := q.ListLessonsOfCourse(ctx, in.ID)
		if err != nil {
			return Removal{}, err
		}
		// The lessons go first, which waits for a video that is just being given its files.
		if err := q.DeleteCourse(ctx, in.ID); err != nil {
			return Removal{}, err
		}
		if err := s.deps.Media.Release(ctx, tx, course.CoverKey); err != nil {
			return Removal{}, err
		}
		lessonIDs := db.Convert(lessons, func(lesson store.ListLessonsOfCourseRow) uuid.UUID { return lesson.ID })
		return Removal{}, s.deps.Media.ReleaseLessons(ctx, tx, lessonIDs...)
	})
}

// ignoreGone lets a removal be repeated.
func ignoreGone(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}

func (s *Service) reorderCourses(ctx context.Context, _ api.Caller, in *api.Body[Ordering]) error {
	return db.Transact(ctx, s.deps.Pool, func(tx pgx.Tx) error {
		q := store.New(tx)
		positions, err := q.LockCoursePositions(ctx, in.Body.IDs)
		if err != nil {
			return err
		}
		if len(positions) != len(in.Body.IDs) {
			return fault.NotFound
		}
		slices.Sort(positions)
		return q.MoveCourses(ctx, store.MoveCoursesParams{Ids: in.Body.IDs, Positions: positions})
	})
}
