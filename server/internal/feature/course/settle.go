package course

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/platform/text"
)

// settlement draws the consequences of members' work inside one transaction:
// completed lessons, certificates, and the points for both.
type settlement struct {
	deps   Deps
	tx     pgx.Tx
	awards []award
}

type award struct {
	profileID uuid.UUID
	reason    points.Reason
	causeID   uuid.UUID
}

// settleMember completes a lesson for one member if nothing stands in the way, and tells what that earned.
func (s *Service) settleMember(ctx context.Context, tx pgx.Tx, lesson store.Lesson, profileID uuid.UUID) ([]award, error) {
	st := settlement{deps: s.deps, tx: tx}
	if err := st.completeReady(ctx, lesson, []uuid.UUID{profileID}); err != nil || len(st.awards) == 0 {
		return nil, err
	}
	finisher, err := store.New(tx).FindFinisher(ctx, store.FindFinisherParams{CourseID: lesson.CourseID, ProfileID: profileID})
	if err != nil {
		return nil, err
	}
	if err := st.certify(ctx, lesson.CourseID, finisher); err != nil {
		return nil, err
	}
	return st.awards, st.pay(ctx)
}

// settleCourse follows an edit that may have removed someone's last obstacle, in the given lessons or in the course.
// A draft course is left alone until it is published, so that reworking it certifies nobody.
func (s *Service) settleCourse(ctx context.Context, tx pgx.Tx, course store.Course, lessonIDs ...uuid.UUID) error {
	st, q := settlement{deps: s.deps, tx: tx}, store.New(tx)
	withdrawn, err := q.ListSubmissionsOutOfQueue(ctx, course.ID)
	if err != nil {
		return err
	}
	if err := s.deps.Notifications.Settle(ctx, tx, notification.Submission, withdrawn...); err != nil || State(course.State) != published {
		return err
	}
	for _, id := range lessonIDs {
		if err := st.completeWaiting(ctx, id); err != nil {
			return err
		}
	}
	finishers, err := q.ListFinishers(ctx, course.ID)
	if err != nil {
		return err
	}
	if err := st.certify(ctx, course.ID, finishers); err != nil {
		return err
	}
	return st.pay(ctx)
}

// completeWaiting looks at those who tried a lesson's quiz or assignment, and so have already marked it done.
func (st *settlement) completeWaiting(ctx context.Context, lessonID uuid.UUID) error {
	q := store.New(st.tx)
	lesson, err := q.GetLesson(ctx, lessonID)
	if err != nil || State(lesson.State) != published {
		return err
	}
	members, err := q.ListMembersMidLesson(ctx, lessonID)
	if err != nil {
		return err
	}
	return st.completeReady(ctx, lesson, members)
}

func (st *settlement) completeReady(ctx context.Context, lesson store.Lesson, members []uuid.UUID) error {
	q := store.New(st.tx)
	works, err := listWork(ctx, q, lesson.ID, lesson.HasQuiz || lesson.HasAssignment, members...)
	var ready []uuid.UUID
	for _, work := range works {
		if whatIsMissing(lesson.HasQuiz, lesson.HasAssignment, work) == missingMarkDone {
			ready = append(ready, work.ProfileID)
		}
	}
	if err != nil || len(ready) == 0 {
		return err
	}
	completed, err := q.CompleteLesson(ctx, store.CompleteLessonParams{ProfileIds: ready, LessonID: lesson.ID, Now: st.deps.Clock.Now()})
	for _, profileID := range completed {
		st.awards = append(st.awards, award{profileID, points.Lesson, lesson.ID})
	}
	return err
}

func (st *settlement) certify(ctx context.Context, courseID uuid.UUID, finishers []uuid.UUID) error {
	if len(finishers) == 0 {
		return nil
	}
	serials := make([]string, len(finishers))
	for i := range serials {
		serials[i] = text.NewCode(serialLength)
	}
	issued, err := store.New(st.tx).IssueCertificates(ctx, store.IssueCertificatesParams{
		CourseID: courseID, ProfileIds: finishers, Serials: serials, Now: st.deps.Clock.Now(),
	})
	if err != nil || len(issued) == 0 {
		return err
	}
	holders := make([]uuid.UUID, len(issued))
	for i, certificate := range issued {
		holders[i] = certificate.ProfileID
		st.awards = append(st.awards, award{certificate.ProfileID, points.Certificate, courseID})
	}
	event := notification.Event{Type: notification.Certificate, TargetID: courseID, Subject: issued[0].CourseTitle}
	return st.deps.Notifications.Send(ctx, st.tx, event, holders...)
}

// pay goes in the order of profiles, so that two courses settled at once cannot deadlock on their totals.
func (st *settlement) pay(ctx context.Context) error {
	slices.SortStableFunc(st.awards, func(a, b award) int { return bytes.Compare(a.profileID[:], b.profileID[:]) })
	for _, a := range st.awards {
		if err := st.deps.Points.Award(ctx, st.tx, a.profileID, a.reason, a.causeID); err != nil {
			return err
		}
	}
	return nil
}
