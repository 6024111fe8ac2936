package course

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/page"
)

// CourseSummary is a course's card, with one member's progress.
type CourseSummary struct {
	ID             uuid.UUID `json:"id" format:"uuid"`
	Title          string    `json:"title"`
	CoverURL       string    `json:"coverUrl,omitzero" doc:"A thumbnail, except in a course's own page."`
	Rating         float64   `json:"rating,omitzero" doc:"The average of the stars to one decimal. Absent without reviews."`
	ReviewCount    int32     `json:"reviewCount"`
	LessonCount    int       `json:"lessonCount"`
	CompletedCount int       `json:"completedCount"`
	Progress       int       `json:"progress" doc:"Percent, rounded down."`
	Started        bool      `json:"started"`
	HasCertificate bool      `json:"hasCertificate"`
}

// Course is a course's own page.
type Course struct {
	CourseSummary
	Description string          `json:"description"`
	Lessons     []LessonSummary `json:"lessons"`
	NextLesson  *LessonSummary  `json:"nextLesson,omitzero" doc:"The first unfinished lesson."`
	CanReview   bool            `json:"canReview"`
	MyReview    *OwnReview      `json:"myReview,omitzero"`
}

// CurrentCourse is where a member takes up their training.
type CurrentCourse struct {
	CourseSummary
	NextLesson LessonSummary `json:"nextLesson"`
	Missing    Missing       `json:"missing" doc:"What the next lesson waits for."`
}

func (s *Service) listCourses(ctx context.Context, caller api.Caller, in *page.Request) (page.Page[CourseSummary], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[CourseSummary]{}, err
	}
	rows, err := s.queries.ListCourses(ctx, store.ListCoursesParams{
		ProfileID: caller.ProfileID, AfterPosition: after.Number, AfterID: after.ID, FetchRows: in.Fetch(),
	})
	return page.Of(*in, rows, func(row store.ListCoursesRow) (CourseSummary, page.Key) {
		lessons, completed := int(row.LessonCount), int(row.CompletedCount)
		return CourseSummary{
			ID: row.ID, Title: row.Title, CoverURL: s.deps.Media.ThumbnailURL(row.CoverKey),
			Rating: averageRating(row.ReviewStars, row.ReviewCount), ReviewCount: row.ReviewCount,
			LessonCount: lessons, CompletedCount: completed, Progress: Percent(completed, lessons),
			Started: row.Started, HasCertificate: row.HasCertificate,
		}, page.Key{Number: int64(row.Position), ID: row.ID}
	}), err
}

func (s *Service) getCourse(ctx context.Context, caller api.Caller, in *api.ByID) (Course, error) {
	row, err := s.queries.GetCourse(ctx, store.GetCourseParams{ProfileID: caller.ProfileID, ID: in.ID})
	if err != nil {
		return Course{}, err
	}
	lessons := outlineOf(row)
	course := Course{
		CourseSummary: summarize(row, lessons, s.deps.Media.URL), Description: row.Description,
		Lessons: lessons, NextLesson: lessons.firstUnfinished(), CanReview: row.Started,
	}
	if row.ReviewID != nil {
		course.MyReview = &OwnReview{
			ID: *row.ReviewID, Stars: *row.OwnStars, Text: *row.OwnText, Edited: *row.ReviewEdited, CreatedAt: *row.ReviewedAt,
			Visibility: access.Visibility(row.ReviewVisibility),
		}
	}
	return course, nil
}

func summarize(row store.GetCourseRow, lessons outline, link func(key string) string) CourseSummary {
	completed := lessons.completedCount()
	return CourseSummary{
		ID: row.ID, Title: row.Title, CoverURL: link(row.CoverKey),
		Rating: averageRating(row.ReviewStars, row.ReviewCount), ReviewCount: row.ReviewCount,
		LessonCount: len(lessons), CompletedCount: completed, Progress: Percent(completed, len(lessons)),
		Started: row.Started, HasCertificate: row.HasCertificate,
	}
}

// Current gives the unfinished course that a member worked on last, or else the first one to start.
// It is nil when nothing is left to do.
func (s *Service) Current(ctx context.Context, profileID uuid.UUID) (*CurrentCourse, error) {
	var row store.GetCourseRow
	id, err := s.queries.FindCurrentCourse(ctx, profileID)
	if err == nil {
		row, err = s.queries.GetCourse(ctx, store.GetCourseParams{ProfileID: profileID, ID: id})
	}
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, err
	}
	lessons := outlineOf(row)
	next := lessons.firstUnfinished()
	if next == nil {
		return nil, nil
	}
	work, err := workOn(ctx, s.queries, *next, profileID)
	return &CurrentCourse{
		CourseSummary: summarize(row, lessons, s.deps.Media.ThumbnailURL),
		NextLesson:    *next, Missing: whatIsMissing(next.HasQuiz, next.HasAssignment, work),
	}, err
}
