package course_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/media"
)

func TestAPublishedCourseAlwaysHasAPublishedLesson(t *testing.T) {
	tm := newTeam(t)
	id := tm.draftCourse()
	tm.draftLesson(id, plain(1)[0])
	tm.staff.Post(at("/staff/courses/%s/publish", id), nil).Fails(409, "no_published_lesson")

	id, l := tm.publish(plain(2)...)
	statuses := apptest.Parallel(2, func(i int) int { return tm.staff.Post(at("/staff/lessons/%s/unpublish", l[i]), nil).Status })
	require.ElementsMatch(t, []int{200, 409}, statuses)
	last := tm.me.course(id).Lessons[0].ID
	tm.staff.Post(at("/staff/lessons/%s/unpublish", last), nil).Fails(409, "last_published_lesson")
	tm.staff.Delete(at("/staff/lessons/%s", last)).Fails(409, "last_published_lesson")
}

func TestWhatHoldsProgressIsArchivedAndComesBack(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(1)[0], quiz(1), plain(1)[0], plain(1)[0])
	tm.me.finish(l[0])
	tm.me.attempt(l[1], 0)
	archives := func(path string) bool { return apptest.As[course.Removal](tm.staff.Delete(path)).Archived }

	require.False(t, archives(at("/staff/lessons/%s", l[3])))
	require.False(t, archives(at("/staff/lessons/%s", l[3])), "a removal can be repeated")
	tm.staff.Get(at("/staff/lessons/%s", l[3])).Fails(404, "not_found")
	for _, path := range []string{at("/staff/lessons/%s", l[0]), at("/staff/lessons/%s", l[1]), at("/staff/courses/%s", id)} {
		require.True(t, archives(path))
		require.Equal(t, "archived", apptest.As[JSON](tm.staff.Get(path))["state"])
		tm.staff.Post(path+"/publish", nil).Fails(409, "archived")
		require.Equal(t, "draft", apptest.As[JSON](tm.staff.Post(path+"/restore", nil))["state"])
		tm.staff.Post(path+"/publish", nil).OK()
	}
	require.Equal(t, 33, tm.me.course(id).Progress)
	require.Equal(t, 10, tm.me.points())
}

func TestFilesFollowTheirCourse(t *testing.T) {
	tm := newTeam(t)
	colleague, id := tm.Staff(), uuid.New()
	path := at("/staff/courses/%s", id)
	tm.staff.Post("/staff/courses", JSON{"id": id, "title": "A", "coverKey": tm.staff.Upload(media.Post)}).Invalid("coverKey", "bad_upload")
	creation := JSON{"id": id, "title": "A", "coverKey": tm.staff.Upload(media.Cover)}
	first := apptest.As[course.StaffCourse](tm.staff.Post("/staff/courses", creation))
	tm.staff.Post("/staff/courses", creation).OK()
	require.Len(t, items[course.StaffCourseSummary](tm.staff.Get("/staff/courses")), 1)

	colleague.Put(path, JSON{"version": 1, "title": "B", "coverKey": first.CoverKey}).OK()
	tm.staff.Get(first.CoverURL).OK()
	second := apptest.As[course.StaffCourse](colleague.Put(path, JSON{"version": 2, "title": "B", "coverKey": colleague.Upload(media.Cover)}))
	tm.staff.Get(first.CoverURL).Fails(404, "not_found")

	lesson := JSON{"id": uuid.New(), "title": "Watch"}
	tm.staff.Post(path+"/lessons", lesson).OK()
	tm.staff.Post(path+"/lessons", lesson).OK()
	require.Len(t, apptest.As[course.StaffCourse](tm.staff.Get(path)).Lessons, 1)
	tm.staff.Post(at("/staff/courses/%s/lessons", tm.draftCourse()), lesson).Fails(409, "conflict")

	require.False(t, apptest.As[course.Removal](tm.staff.Delete(path)).Archived)
	for _, gone := range []string{path, second.CoverURL} {
		tm.staff.Get(gone).Fails(404, "not_found")
	}
}

func TestAStaleSaveIsRefusedAndARepeatedOneIsNot(t *testing.T) {
	tm := newTeam(t)
	colleague := tm.Staff()
	id, l := tm.publish(plain(1)...)
	for _, path := range []string{at("/staff/courses/%s", id), at("/staff/lessons/%s", l[0])} {
		tm.staff.Put(path, JSON{"version": 1, "title": "Mine"}).OK()
		tm.staff.Put(path, JSON{"version": 1, "title": "Mine"}).OK()
		colleague.Put(path, JSON{"version": 1, "title": "Theirs"}).Fails(409, "edited_meanwhile")
		require.Equal(t, "Mine", apptest.As[JSON](colleague.Get(path))["title"])
		colleague.Put(path, JSON{"version": 2, "title": "Theirs"}).OK()
	}
}

func TestLessonLimits(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(1)...)
	longest := fields{Title: strings.Repeat("😀", 120), Body: strings.Repeat("😀", 20000), Questions: quiz(100).Questions}
	require.Equal(t, longest, apptest.As[course.StaffLesson](tm.rewrite(l[0], longest)).LessonFields)

	asking := func(correct int32, options ...string) fields {
		return fields{Title: "T", Questions: []course.QuestionDraft{{Prompt: "Which?", Options: options, CorrectIndex: correct}}}
	}
	tm.rewrite(l[0], fields{Title: longest.Title + "!"}).Invalid("title", "too_long")
	tm.rewrite(l[0], fields{Title: "  "}).Invalid("title", "required")
	tm.rewrite(l[0], fields{Title: "T", Body: longest.Body + "!"}).Invalid("body", "too_long")
	tm.rewrite(l[0], quiz(101)).Invalid("questions", "too_many")
	tm.rewrite(l[0], asking(0, "Only")).Invalid("questions.0.options", "too_few")
	tm.rewrite(l[0], asking(0, "A", " ")).Invalid("questions.0.options.1", "required")
	tm.rewrite(l[0], asking(0, "A", "A ")).Invalid("questions.0.options", "duplicate")
	tm.rewrite(l[0], asking(2, "A", "B")).Invalid("questions.0.correctIndex", "out_of_range")
	require.Equal(t, longest, apptest.As[course.StaffLesson](tm.staff.Get(at("/staff/lessons/%s", l[0]))).LessonFields)

	for range 499 {
		tm.draftLesson(id, plain(1)[0])
	}
	tm.staff.Post(at("/staff/courses/%s/lessons", id), JSON{"id": uuid.New(), "title": "501st"}).Fails(409, "course_full")
}

func TestReorderingLeavesUnnamedCoursesInPlace(t *testing.T) {
	tm := newTeam(t)
	var c, l [4]uuid.UUID
	for i := range c {
		id, lessons := tm.publish(plain(1)...)
		c[i], l[i] = id, lessons[0]
	}
	tm.staff.Put("/staff/courses/order", JSON{"ids": []uuid.UUID{c[3], c[0], c[2]}}).OK()
	tm.staff.Put("/staff/courses/order", JSON{"ids": []uuid.UUID{c[0], uuid.New()}}).Fails(404, "not_found")
	tm.staff.Put(at("/staff/courses/%s/lessons/order", c[0]), JSON{"ids": l[:2]}).Fails(404, "not_found")

	want := []uuid.UUID{c[3], c[1], c[0], c[2]}
	require.Equal(t, want, pluck(everyPage[course.CourseSummary](tm.me.Client, "/courses", func() {}), func(s course.CourseSummary) uuid.UUID { return s.ID }))
	require.Equal(t, want, pluck(everyPage[course.StaffCourseSummary](tm.staff, "/staff/courses", func() {}), func(s course.StaffCourseSummary) uuid.UUID { return s.ID }))
}
