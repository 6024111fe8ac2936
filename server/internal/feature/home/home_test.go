package home_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/home"
)

func TestMain(m *testing.M) { apptest.Main(m) }

// publish makes a course of one lesson and gives that lesson's path.
func publish(staff *apptest.Client, title, instructions string) string {
	courseID, lessonID := uuid.NewString(), uuid.NewString()
	staff.Post("/staff/courses", apptest.JSON{"id": courseID, "title": title}).OK()
	staff.Post("/staff/courses/"+courseID+"/lessons", apptest.JSON{"id": lessonID, "title": "Lesson", "instructions": instructions}).OK()
	staff.Post("/staff/lessons/"+lessonID+"/publish", nil).OK()
	staff.Post("/staff/courses/"+courseID+"/publish", nil).OK()
	return "/lessons/" + lessonID
}

func TestHomeFollowsTheCourseLastWorkedOn(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	read := func() home.Home { return apptest.As[home.Home](me.Get("/home")) }
	require.Nil(t, read().CurrentCourse)
	require.Contains(t, string(me.Get("/home").Body), `"certificates":[]`)

	first, second := publish(env.Owner(), "First", ""), publish(env.Owner(), "Second", "Write")
	require.Equal(t, "First", read().CurrentCourse.Title)
	require.False(t, read().CurrentCourse.Started)

	me.Post(second+"/assignment", apptest.JSON{"id": uuid.New(), "text": "Done"}).OK()
	require.Equal(t, "Second", read().CurrentCourse.Title)
	require.EqualValues(t, "grade", read().CurrentCourse.Missing)
	me.Post(first+"/start", nil).OK()
	require.Equal(t, "First", read().CurrentCourse.Title)

	me.Post(first+"/complete", nil).OK()
	finished := read()
	require.Equal(t, "Second", finished.CurrentCourse.Title)
	require.EqualValues(t, 60, finished.Standing.Points)
	require.Equal(t, "First", finished.Certificates[0].CourseTitle)
}

func TestOnlyStaffSeeTheQueuesInTheirBadges(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	env.Pending()
	env.Pending()
	env.Rejected()
	me.Post(publish(env.Owner(), "Course", "Write")+"/assignment", apptest.JSON{"id": uuid.New(), "text": "Done"}).OK()
	require.Equal(t, home.Badges{Notifications: 1}, apptest.As[home.Badges](me.Get("/badges")))
	require.Equal(t, home.Badges{Notifications: 3, Approvals: 2, Submissions: 1}, apptest.As[home.Badges](env.Owner().Get("/badges")))
}
