package course_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/media"
	"ttc/internal/feature/notification"
)

func TestSendingBackThenAccepting(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework(), plain(1)[0])
	work := tm.me.handIn(l[0])
	require.Equal(t, work.ID, notices(tm.staff, notification.Submission)[0].TargetID)

	grade(tm.staff, work, "redo", " ").Invalid("comment", "required")
	grade(tm.staff, work, "redo", "Add an example").OK()
	require.Equal(t, "Add an example", tm.me.lesson(l[0]).Assignment.Comment)
	require.True(t, notices(tm.staff, notification.Submission)[0].Read)
	require.Empty(t, tm.queue())
	require.Zero(t, tm.me.points())

	tm.me.handIn(l[0])
	waiting := tm.queue()[0]
	require.Equal(t, []string{tm.me.Name, "Selling well", "Homework", "Tell your story", "Add an example", ""},
		[]string{waiting.Author.DisplayName, waiting.CourseTitle, waiting.LessonTitle, waiting.Instructions, waiting.PreviousComment, waiting.Comment})
	accept := func(mark int) *apptest.Response {
		return tm.staff.Post(at("/staff/submissions/%s/grade", work.ID), JSON{"revision": 2, "status": "graded", "grade": mark})
	}
	accept(101).Invalid("grade", "out_of_range")
	accept(-1).Invalid("grade", "out_of_range")
	accept(0).OK()
	accept(0).OK()
	accept(100).Fails(409, "already_graded")

	lesson := tm.me.lesson(l[0])
	require.True(t, lesson.Completed)
	require.Equal(t, new(int32(0)), lesson.Assignment.Grade)
	require.Equal(t, 10, tm.me.points())
	told := notices(tm.me.Client, notification.Grade)
	require.Equal(t, []notification.Outcome{"graded", "redo"}, pluck(told, func(n notification.Notification) notification.Outcome { return n.Outcome }))
	require.Equal(t, l[0], told[0].TargetID)
	require.Equal(t, "Homework", told[0].Subject)
	tm.me.submit(l[0], "Once more").Fails(409, "already_graded")
	tm.me.submit(l[1], "Unasked").Fails(409, "no_assignment")
}

func TestOfTwoGradersTheSecondIsTold(t *testing.T) {
	tm := newTeam(t)
	graders := []*apptest.Client{tm.staff, tm.Staff()}
	for round := range 5 {
		_, l := tm.publish(homework())
		work := tm.me.handIn(l[0])
		responses := apptest.Parallel(2, func(i int) *apptest.Response { return grade(graders[i], work, "graded", "") })
		if responses[0].Status != 200 {
			responses[0], responses[1] = responses[1], responses[0]
		}
		responses[0].OK()
		responses[1].Fails(409, "already_graded")
		require.Len(t, notices(tm.me.Client, notification.Grade), round+1)
	}
}

func TestAStaleViewIsNotGraded(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework())
	read := tm.me.handIn(l[0])
	tm.me.submit(l[0], "A better answer").OK()
	grade(tm.staff, read, "graded", "").Fails(409, "submission_changed")
	require.False(t, tm.me.lesson(l[0]).Completed)
	require.Equal(t, "A better answer", tm.queue()[0].Text)
	require.Len(t, notices(tm.staff, notification.Submission), 1)
}

func TestQueueIsOldestFirst(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework())
	second, third := learner{tm.Member()}, learner{tm.Member()}
	sentBack := tm.me.handIn(l[0])
	second.handIn(l[0])
	third.handIn(l[0])
	grade(tm.staff, sentBack, "redo", "Again").OK()
	tm.me.handIn(l[0])
	second.handIn(l[0])
	queue := everyPage[course.Submission](tm.staff, "/staff/submissions", func() {})
	require.Equal(t, []uuid.UUID{second.ID, third.ID, tm.me.ID}, pluck(queue, func(s course.Submission) uuid.UUID { return s.Author.ID }))
}

func TestAHandInSentAgainChangesNothing(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework())
	path := at("/lessons/%s/assignment", l[0])
	first := course.AssignmentAnswer{ID: uuid.New(), Text: "First", ImageKeys: []string{tm.me.Upload(media.Assignment)}}
	for _, response := range apptest.Parallel(10, func(int) *apptest.Response { return tm.me.Post(path, first) }) {
		require.Equal(t, 1, apptest.As[course.Lesson](response).Assignment.Revision)
	}
	require.Len(t, notices(tm.staff, notification.Submission), 1)
	tm.me.submit(l[0], "Second").OK()
	require.Equal(t, "Second", apptest.As[course.Lesson](tm.me.Post(path, first)).Assignment.Text)
	tm.Member().Post(path, JSON{"id": first.ID, "text": "Mine"}).Fails(409, "conflict")
}

func TestAssignmentImagesAndLimits(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework())
	image := func() string { return tm.me.Upload(media.Assignment) }
	a, b, c, d := image(), image(), image(), image()
	tm.me.submit(l[0], "Text", a, b, c, d).Invalid("imageKeys", "too_many")
	tm.me.submit(l[0], "Text", a, a).Invalid("imageKeys", "duplicate")
	tm.me.submit(l[0], "Text", a, tm.Member().Upload(media.Assignment)).Invalid("imageKeys.1", "bad_upload")
	tm.me.submit(l[0], "Text", tm.me.Upload(media.Avatar)).Invalid("imageKeys.0", "bad_upload")
	tm.me.submit(l[0], " \n", a).Invalid("text", "required")
	tm.me.submit(l[0], strings.Repeat("😀", 5001)).Invalid("text", "too_long")
	tm.me.submit(l[0], strings.Repeat("😀", 5000)).OK()

	first := tm.me.handIn(l[0], a, b, c)
	second := tm.me.handIn(l[0], c, d)
	require.Equal(t, []string{c, d}, second.ImageKeys)
	tm.me.Get(first.Images[0].URL).Fails(404, "not_found")
	for _, kept := range tm.queue()[0].Images {
		tm.staff.Get(kept.URL).OK()
		tm.staff.Get(kept.ThumbnailURL).OK()
	}
}

func TestAnAssignmentIsForItsAuthorAndStaff(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework())
	work, other := tm.me.handIn(l[0], tm.me.Upload(media.Assignment)), learner{tm.Member()}
	require.Nil(t, other.lesson(l[0]).Assignment)
	other.Get(at("/staff/submissions/%s", work.ID)).Fails(403, "forbidden")
	other.submit(l[0], "Borrowed", work.ImageKeys...).Invalid("imageKeys.0", "bad_upload")
	grade(tm.me.Client, work, "graded", "").Fails(403, "forbidden")
	require.Equal(t, "My private answer", apptest.As[course.Submission](tm.staff.Get(at("/staff/submissions/%s", work.ID))).Text)
}

func TestWorkLeavesTheQueueWithItsLesson(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(homework(), plain(1)[0])
	work := tm.me.handIn(l[0])
	tm.staff.Post(at("/staff/lessons/%s/unpublish", l[0]), nil).OK()
	require.Empty(t, tm.queue())
	require.True(t, notices(tm.staff, notification.Submission)[0].Read)
	grade(tm.staff, work, "graded", "").Fails(409, "no_assignment")

	tm.staff.Post(at("/staff/lessons/%s/publish", l[0]), nil).OK()
	grade(tm.staff, tm.queue()[0].Assignment, "graded", "").OK()
	tm.staff.Delete(at("/staff/lessons/%s", l[0])).OK()
	require.True(t, notices(tm.me.Client, notification.Grade)[0].Read)
}
