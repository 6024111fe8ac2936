package course_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/member"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/page"
)

func TestMain(m *testing.M) { apptest.Main(m) }

type (
	JSON   = apptest.JSON
	fields = course.LessonFields
)

type team struct {
	*apptest.Env
	staff *apptest.Client
	me    learner
}

func newTeam(t *testing.T) team {
	t.Parallel()
	env := apptest.New(t)
	return team{env, env.Owner(), learner{env.Member()}}
}

func at(pattern string, id uuid.UUID) string { return fmt.Sprintf(pattern, id) }

func plain(n int) []fields { return slices.Repeat([]fields{{Title: "Plain"}}, n) }

// quiz has questions whose right answer is the second option.
func quiz(questions int) fields {
	question := course.QuestionDraft{Prompt: "Which one?", Options: []string{"Not this", "This"}, CorrectIndex: 1}
	return fields{Title: "Quiz", Questions: slices.Repeat([]course.QuestionDraft{question}, questions)}
}

func homework() fields { return fields{Title: "Homework", Instructions: "Tell your story"} }

func quizAndHomework() fields {
	return fields{Title: "Both", Instructions: homework().Instructions, Questions: quiz(1).Questions}
}

func (tm team) draftCourse() uuid.UUID {
	id := uuid.New()
	tm.staff.Post("/staff/courses", JSON{"id": id, "title": "Selling well"}).OK()
	return id
}

func (tm team) draftLesson(courseID uuid.UUID, lesson fields) uuid.UUID {
	id := uuid.New()
	tm.staff.Post(at("/staff/courses/%s/lessons", courseID), course.NewLesson{ID: id, LessonFields: lesson}).OK()
	return id
}

func (tm team) addLesson(courseID uuid.UUID, lesson fields) uuid.UUID {
	id := tm.draftLesson(courseID, lesson)
	tm.staff.Post(at("/staff/lessons/%s/publish", id), nil).OK()
	return id
}

func (tm team) publish(lessons ...fields) (courseID uuid.UUID, lessonIDs []uuid.UUID) {
	courseID = tm.draftCourse()
	for _, lesson := range lessons {
		lessonIDs = append(lessonIDs, tm.addLesson(courseID, lesson))
	}
	tm.staff.Post(at("/staff/courses/%s/publish", courseID), nil).OK()
	return courseID, lessonIDs
}

func (tm team) rewrite(lessonID uuid.UUID, lesson fields) *apptest.Response {
	current := apptest.As[course.StaffLesson](tm.staff.Get(at("/staff/lessons/%s", lessonID)))
	return tm.staff.Put(at("/staff/lessons/%s", lessonID), course.LessonEdit{Version: current.Version, LessonFields: lesson})
}

func (tm team) queue() []course.Submission {
	return items[course.Submission](tm.staff.Get("/staff/submissions?limit=100"))
}

func grade(grader *apptest.Client, work course.Assignment, status, comment string) *apptest.Response {
	return grader.Post(at("/staff/submissions/%s/grade", work.ID), course.Grading{Revision: work.Revision, Status: status, Comment: comment})
}

func items[T any](response *apptest.Response) []T { return apptest.As[page.Page[T]](response).Items }

func everyPage[T any](client *apptest.Client, path string, between func()) (all []T) {
	for cursor := ""; ; between() {
		current := apptest.As[page.Page[T]](client.Get(path + "?limit=2&cursor=" + cursor))
		all = append(all, current.Items...)
		if cursor = current.NextCursor; cursor == "" {
			return all
		}
	}
}

func pluck[T, V any](list []T, field func(T) V) (values []V) {
	for _, item := range list {
		values = append(values, field(item))
	}
	return values
}

func notices(client *apptest.Client, kind notification.Type) []notification.Notification {
	all := items[notification.Notification](client.Get("/notifications?limit=100"))
	return slices.DeleteFunc(all, func(n notification.Notification) bool { return n.Type != kind })
}

type learner struct{ *apptest.Client }

func (l learner) course(id uuid.UUID) course.Course {
	return apptest.As[course.Course](l.Get(at("/courses/%s", id)))
}

func (l learner) lesson(id uuid.UUID) course.Lesson {
	return apptest.As[course.Lesson](l.Get(at("/lessons/%s", id)))
}

func (l learner) markDone(id uuid.UUID) *apptest.Response {
	return l.Post(at("/lessons/%s/complete", id), nil)
}

func (l learner) finish(ids ...uuid.UUID) {
	for _, id := range ids {
		l.markDone(id).OK()
	}
}

func (l learner) answers(lessonID uuid.UUID, correct int) course.QuizAnswers {
	asked := l.lesson(lessonID).Quiz
	answers := make([]int32, len(asked.Questions))
	for i := range correct {
		answers[i] = 1
	}
	return course.QuizAnswers{ID: uuid.New(), Version: asked.Version, Answers: answers}
}

func (l learner) attempt(lessonID uuid.UUID, correct int) course.QuizResult {
	return apptest.As[course.QuizResult](l.Post(at("/lessons/%s/quiz", lessonID), l.answers(lessonID, correct)))
}

func (l learner) submit(lessonID uuid.UUID, text string, imageKeys ...string) *apptest.Response {
	return l.Post(at("/lessons/%s/assignment", lessonID), course.AssignmentAnswer{ID: uuid.New(), Text: text, ImageKeys: imageKeys})
}

func (l learner) handIn(lessonID uuid.UUID, imageKeys ...string) course.Assignment {
	return *apptest.As[course.Lesson](l.submit(lessonID, "My private answer", imageKeys...)).Assignment
}

func (l learner) review(courseID uuid.UUID, stars int32, text string) *apptest.Response {
	return l.Put(at("/courses/%s/review", courseID), course.ReviewDraft{ID: uuid.New(), Stars: stars, Text: text})
}

func (l learner) points() int { return int(apptest.As[member.Me](l.Get("/me")).Points) }

func (l learner) certificates() []course.Certificate {
	return items[course.Certificate](l.Get("/certificates?limit=100"))
}

func (l learner) locks(courseID uuid.UUID) []bool {
	return pluck(l.course(courseID).Lessons, func(lesson course.LessonSummary) bool { return lesson.Locked })
}
