package course

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/page"
)

// Submission is an assignment with what its grader needs to know.
type Submission struct {
	Assignment
	Author       CourseMember `json:"author"`
	CourseID     uuid.UUID    `json:"courseId" format:"uuid"`
	CourseTitle  string       `json:"courseTitle"`
	LessonTitle  string       `json:"lessonTitle"`
	Instructions string       `json:"instructions"`
}

// CourseMember is the author of a review or an assignment.
type CourseMember struct {
	ID          uuid.UUID `json:"id" format:"uuid"`
	DisplayName string    `json:"displayName"`
	AvatarURL   string    `json:"avatarUrl,omitzero"`
}

// Grading is a grader's decision.
type Grading struct {
	Revision int    `json:"revision" doc:"The revision that the grader read."`
	Status   string `json:"status" enum:"graded,redo"`
	Grade    *int32 `json:"grade,omitzero" nullable:"false" minimum:"0" maximum:"100"`
	Comment  string `json:"comment,omitzero" maxLength:"2000" doc:"Required with redo."`
}

// WaitingSubmissions counts the grading queue.
func (s *Service) WaitingSubmissions(ctx context.Context) (int, error) {
	count, err := s.queries.CountGradingQueue(ctx)
	return int(count), err
}

func (s *Service) listSubmissions(ctx context.Context, _ api.Caller, in *page.Request) (page.Page[Submission], error) {
	after, err := in.After()
	if err != nil {
		return page.Page[Submission]{}, err
	}
	rows, err := s.queries.ListGradingQueue(ctx, store.ListGradingQueueParams{AfterTime: after.Time(), AfterID: after.ID, FetchRows: in.Fetch()})
	return page.Of(*in, rows, func(row store.ListGradingQueueRow) (Submission, page.Key) {
		return s.submissionOf(store.GetSubmissionRow(row)), page.At(row.Assignment.SubmittedAt, row.Assignment.ID)
	}), err
}

func (s *Service) getSubmission(ctx context.Context, _ api.Caller, in *api.ByID) (Submission, error) {
	row, err := s.queries.GetSubmission(ctx, in.ID)
	return s.submissionOf(row), err
}

func (s *Service) submissionOf(row store.GetSubmissionRow) Submission {
	return Submission{
		Assignment: s.assignmentOf(row.Assignment),
		Author:     CourseMember{row.Assignment.ProfileID, row.DisplayName, s.deps.Media.ThumbnailURL(row.AvatarKey)},
		CourseID:   row.CourseID, CourseTitle: row.CourseTitle, LessonTitle: row.LessonTitle, Instructions: row.Instructions,
	}
}

func (s *Service) gradeSubmission(ctx context.Context, caller api.Caller, in *api.BodyByID[Grading]) (Submission, error) {
	if AssignmentStatus(in.Body.Status) == redo && in.Body.Comment == "" {
		return Submission{}, fault.Required.On("comment")
	}
	return db.InTx(ctx, s.deps.Pool, func(tx pgx.Tx) (Submission, error) {
		if err := s.grade(ctx, tx, caller.ProfileID, in.ID, in.Body); err != nil {
			return Submission{}, err
		}
		row, err := store.New(tx).GetSubmission(ctx, in.ID)
		return s.submissionOf(row), err
	})
}

func (s *Service) grade(ctx context.Context, tx pgx.Tx, graderID, id uuid.UUID, grading Grading) error {
	q := store.New(tx)
	assignment, lesson, err := lockAssignment(ctx, q, id)
	switch {
	case err != nil:
		return err
	case grading.Revision != len(assignment.SubmissionIds):
		return errSubmissionChanged
	case isRepeat(assignment, graderID, grading):
		return nil
	case AssignmentStatus(assignment.Status) != submitted:
		return errAlreadyGraded
	case State(lesson.State) != published || !lesson.HasAssignment:
		return errNoAssignment
	}
	err = q.GradeAssignment(ctx, store.GradeAssignmentParams{
		ID: id, Status: grading.Status, Grade: grading.Grade, Comment: grading.Comment, GradedBy: &graderID, Now: s.deps.Clock.Now(),
	})
	if err != nil {
		return err
	}
	if err := s.deps.Notifications.Settle(ctx, tx, notification.Submission, id); err != nil {
		return err
	}
	err = s.deps.Notifications.Send(ctx, tx, notification.Event{
		Type: notification.Grade, TargetID: lesson.ID, ActorID: graderID, Subject: lesson.Title, Outcome: notification.Outcome(grading.Status),
	}, assignment.ProfileID)
	if err != nil {
		return err
	}
	_, err = s.settleMember(ctx, tx, lesson, assignment.ProfileID)
	return err
}

// lockAssignment takes the locks that its author's own writes take, and reads it again under them.
func lockAssignment(ctx context.Context, q *store.Queries, id uuid.UUID) (assignment store.Assignment, lesson store.Lesson, err error) {
	if assignment, err = q.GetAssignment(ctx, id); err != nil {
		return assignment, lesson, err
	}
	courseID, err := q.ShareCourseOfLesson(ctx, assignment.LessonID)
	if err != nil {
		return assignment, lesson, err
	}
	if _, err = q.LockEnrollment(ctx, store.LockEnrollmentParams{ProfileID: assignment.ProfileID, CourseID: courseID}); err != nil {
		return assignment, lesson, err
	}
	if lesson, err = q.GetLesson(ctx, assignment.LessonID); err != nil {
		return assignment, lesson, err
	}
	assignment, err = q.GetAssignment(ctx, id)
	return assignment, lesson, err
}

func isRepeat(assignment store.Assignment, graderID uuid.UUID, grading Grading) bool {
	stored := Grading{len(assignment.SubmissionIds), assignment.Status, assignment.Grade, assignment.Comment}
	return assignment.GradedBy != nil && *assignment.GradedBy == graderID && reflect.DeepEqual(stored, grading)
}
