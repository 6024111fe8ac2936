package course_test

import (
	"flag"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
)

func init() {
	_ = flag.Set("rapid.seed", "20270106")
	_ = flag.Set("rapid.checks", "25")
	_ = flag.Set("rapid.nofailfile", "true")
}

func TestTotalsEqualTheirRowsWhateverHappens(t *testing.T) {
	tm := newTeam(t)
	members := []learner{tm.me, {tm.Member()}}
	anyLesson := rapid.SampledFrom([]fields{plain(1)[0], plain(1)[0], quiz(1), homework(), quizAndHomework()})

	rapid.Check(t, func(t *rapid.T) {
		id, lessons := tm.publish(rapid.SliceOfN(anyLesson, 1, 3).Draw(t, "lessons")...)
		member := func(t *rapid.T) learner { return members[rapid.IntRange(0, 1).Draw(t, "member")] }
		lesson := func(t *rapid.T) uuid.UUID { return lessons[rapid.IntRange(0, len(lessons)-1).Draw(t, "lesson")] }
		// A refusal is as good as a success here, as long as the totals hold.
		try := func(t *rapid.T, response *apptest.Response) {
			require.Contains(t, []int{200, 204, 404, 409}, response.Status, string(response.Body))
		}
		study := func(t *rapid.T) {
			who, at := member(t), "/lessons/"+lesson(t).String()
			response := who.Post(at+"/complete", nil)
			if try(t, response); response.Status != 200 {
				return
			}
			switch state := apptest.As[course.Lesson](response); state.Missing {
			case "quiz":
				who.attempt(state.ID, rapid.IntRange(0, 1).Draw(t, "correct"))
			case "assignment", "redo":
				who.handIn(state.ID)
			case "grade":
				grade(tm.staff, *state.Assignment, rapid.SampledFrom([]string{"graded", "redo"}).Draw(t, "verdict"), "Noted").OK()
			}
		}
		t.Repeat(map[string]func(*rapid.T){
			"study": study, "study again": study, "study more": study,
			"review":   func(t *rapid.T) { try(t, member(t).review(id, rapid.Int32Range(1, 5).Draw(t, "stars"), "")) },
			"unreview": func(t *rapid.T) { try(t, member(t).Delete(at("/courses/%s/review", id))) },
			"remove":   func(t *rapid.T) { try(t, tm.staff.Delete(at("/staff/lessons/%s", lesson(t)))) },
			"add":      func(t *rapid.T) { lessons = append(lessons, tm.addLesson(id, anyLesson.Draw(t, "added"))) },
			"move": func(t *rapid.T) {
				target := rapid.SampledFrom([]string{at("/staff/lessons/%s", lesson(t)), at("/staff/courses/%s", id)}).Draw(t, "target")
				try(t, tm.staff.Post(target+rapid.SampledFrom([]string{"/publish", "/restore", "/unpublish"}).Draw(t, "move"), nil))
			},
			"rewrite": func(t *rapid.T) {
				if target := lesson(t); tm.staff.Get(at("/staff/lessons/%s", target)).Status == 200 {
					tm.rewrite(target, anyLesson.Draw(t, "rewritten")).OK()
				}
			},
			"": func(t *rapid.T) { checkTotals(t, tm, id, members) },
		})
	})
	require.Positive(t, apptest.Scalar[int](tm.Env, "SELECT count(*) FROM certificates"), "the runs reach certificates")
}

func checkTotals(t *rapid.T, tm team, courseID uuid.UUID, members []learner) {
	count := func(sql string, id uuid.UUID) int { return apptest.Scalar[int](tm.Env, sql, id) }
	for _, m := range members {
		earned := 10*count("SELECT count(*) FROM lesson_progress WHERE profile_id = $1", m.ID) +
			50*count("SELECT count(*) FROM certificates WHERE profile_id = $1", m.ID)
		require.Equal(t, earned, count("SELECT coalesce(sum(amount), 0) FROM point_events WHERE profile_id = $1", m.ID))
		require.Equal(t, earned, m.points())
		if response := m.Get(at("/courses/%s", courseID)); response.Status == 200 {
			page := apptest.As[course.Course](response)
			require.NotEmpty(t, page.Lessons)
			require.True(t, page.Progress < 100 || page.HasCertificate, "a finished course has its certificate")
			require.Equal(t, page.LessonCount, count("SELECT published_lessons FROM courses WHERE id = $1", courseID))
			require.Equal(t, page.CompletedCount, apptest.Scalar[int](tm.Env,
				"SELECT coalesce(sum(completed), 0) FROM enrollments WHERE profile_id = $1 AND course_id = $2", m.ID, courseID))
		}
	}
	for table, total := range map[string]string{"enrollments": "started", "certificates": "certified"} {
		require.Equal(t, count("SELECT count(*) FROM "+table+" WHERE course_id = $1", courseID),
			count("SELECT coalesce(sum("+total+"), 0) FROM course_totals WHERE course_id = $1", courseID))
	}
	require.Equal(t, count("SELECT count(*) FROM reviews WHERE course_id = $1", courseID), count("SELECT review_count FROM courses WHERE id = $1", courseID))
	require.Equal(t, count("SELECT coalesce(sum(stars), 0) FROM reviews WHERE course_id = $1", courseID), count("SELECT review_stars FROM courses WHERE id = $1", courseID))
}
