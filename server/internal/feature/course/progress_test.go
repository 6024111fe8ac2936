package course_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
)

func TestProgressIsRoundedDown(t *testing.T) {
	tm := newTeam(t)
	for i, c := range []struct{ done, lessons, progress int }{{1, 3, 33}, {2, 3, 66}, {29, 50, 58}, {199, 200, 99}} {
		id, lessons := tm.publish(plain(c.lessons)...)
		tm.me.finish(lessons[:c.done]...)
		page := tm.me.course(id)
		require.Equal(t, c.progress, page.Progress)
		require.Equal(t, lessons[c.done], page.NextLesson.ID)
		require.Equal(t, page.CourseSummary, items[course.CourseSummary](tm.me.Get("/courses"))[i])
	}
	require.Empty(t, tm.me.certificates())
	for _, card := range items[course.CourseSummary](tm.Member().Get("/courses")) {
		require.Zero(t, card.Progress, "progress is each member's own")
		require.False(t, card.Started)
	}
}

func TestLockedLessonGivesItsTitleAlone(t *testing.T) {
	tm := newTeam(t)
	hidden := quizAndHomework()
	hidden.Body = "Hidden text"
	id, lessons := tm.publish(plain(1)[0], hidden)
	tm.staff.AddVideo(lessons[1].String())

	locked := apptest.As[JSON](tm.me.Get(at("/lessons/%s", lessons[1])))
	require.ElementsMatch(t, []string{"id", "courseId", "course", "title", "order", "locked", "completed"}, slices.Collect(maps.Keys(locked)))
	require.Equal(t, true, locked["locked"])
	tm.me.Post(at("/lessons/%s/start", lessons[1]), nil).Fails(409, "lesson_locked")
	tm.me.markDone(lessons[1]).Fails(409, "lesson_locked")
	tm.me.Post(at("/lessons/%s/quiz", lessons[1]), JSON{"id": uuid.New(), "version": 1, "answers": []int{1}}).Fails(409, "lesson_locked")
	tm.me.submit(lessons[1], "Early").Fails(409, "lesson_locked")
	require.False(t, tm.me.course(id).Started)

	done := apptest.As[course.Lesson](tm.me.markDone(lessons[0]))
	require.Equal(t, lessons[1], done.NextLesson.ID)
	require.False(t, done.NextLesson.Locked)
	open := tm.me.lesson(lessons[1])
	require.Equal(t, "Hidden text", open.Body)
	require.Equal(t, "video/mp4", tm.me.Get(open.VideoURL).OK().Header.Get("Content-Type"))
}

func TestLocksFollowRemovalAndReordering(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(3)...)
	require.Equal(t, []bool{false, true, true}, tm.me.locks(id))
	tm.me.finish(l[0])
	require.Equal(t, []bool{false, false, true}, tm.me.locks(id))
	tm.staff.Delete(at("/staff/lessons/%s", l[1])).OK()
	require.False(t, tm.me.lesson(l[2]).Locked)

	id, l = tm.publish(plain(3)...)
	tm.me.finish(l[0])
	tm.staff.Put(at("/staff/courses/%s/lessons/order", id), JSON{"ids": []uuid.UUID{l[2], l[0], l[1]}}).OK()
	require.Equal(t, []bool{false, false, false}, tm.me.locks(id))
	require.Equal(t, 33, tm.me.course(id).Progress)
	require.Equal(t, l[2], tm.me.lesson(l[1]).NextLesson.ID, "the last lesson leads to the one left unfinished")
}

func TestMembersNeverReachDraftsOrArchives(t *testing.T) {
	tm := newTeam(t)
	live, _ := tm.publish(plain(1)...)
	draftLesson := tm.draftLesson(live, quizAndHomework())
	draft := tm.draftCourse()
	lessonOfDraft := tm.addLesson(draft, quizAndHomework())
	archive, archived := tm.publish(plain(2)...)
	tm.me.finish(archived[0])
	tm.staff.Delete(at("/staff/courses/%s", archive)).OK()

	cards := items[course.CourseSummary](tm.me.Get("/courses"))
	require.Len(t, cards, 1)
	require.Equal(t, 1, cards[0].LessonCount)
	require.Len(t, tm.me.course(live).Lessons, 1)
	for _, id := range []uuid.UUID{draft, archive, uuid.New()} {
		tm.me.Get(at("/courses/%s", id)).Fails(404, "not_found")
		tm.me.Get(at("/courses/%s/reviews", id)).Fails(404, "not_found")
		tm.me.review(id, 5, "").Fails(404, "not_found")
	}
	for _, id := range []uuid.UUID{draftLesson, lessonOfDraft, archived[0], uuid.New()} {
		tm.me.Get(at("/lessons/%s", id)).Fails(404, "not_found")
		tm.me.Post(at("/lessons/%s/start", id), nil).Fails(404, "not_found")
		tm.me.markDone(id).Fails(404, "not_found")
		tm.me.Post(at("/lessons/%s/quiz", id), JSON{"id": uuid.New(), "version": 1, "answers": []int{1}}).Fails(404, "not_found")
		tm.me.submit(id, "Hello").Fails(404, "not_found")
		tm.me.Get(at("/staff/lessons/%s", id)).Fails(403, "forbidden")
	}
}

func TestLessonSaysWhatIsMissing(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(plain(1)[0], quizAndHomework())
	expect := func(id uuid.UUID, missing course.Missing) {
		t.Helper()
		lesson := tm.me.lesson(id)
		require.Equal(t, missing, lesson.Missing)
		require.Equal(t, missing == "", lesson.Completed)
	}
	expect(l[0], "mark_done")
	tm.me.finish(l[0], l[1])
	expect(l[0], "")
	expect(l[1], "quiz")
	tm.me.submit(l[1], "Too soon").Fails(409, "quiz_first")
	tm.me.attempt(l[1], 1)
	expect(l[1], "assignment")
	work := tm.me.handIn(l[1])
	tm.me.finish(l[1])
	expect(l[1], "grade")
	grade(tm.staff, work, "redo", "More detail").OK()
	expect(l[1], "redo")
	grade(tm.staff, tm.me.handIn(l[1]), "graded", "").OK()
	expect(l[1], "")
	require.Equal(t, 70, tm.me.points())
}
