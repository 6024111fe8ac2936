package team_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/home"
	"ttc/internal/feature/task"
	"ttc/internal/feature/team"
	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
)

var quiz = JSON{"title": "Listening", "questions": []JSON{{"prompt": "Ready?", "options": []string{"Yes", "No"}, "correctIndex": 0}}}

func attention(t *testing.T, env *apptest.Env, leader *apptest.Client) (rows []string) {
	t.Helper()
	for _, person := range bothWays[team.Attention](t, env, leader, "/downline/attention?") {
		row := person.DisplayName
		for _, signal := range person.Signals {
			row = strings.TrimSpace(row + " " + signal.Reason + " " + signal.Subject)
		}
		rows = append(rows, row)
	}
	return rows
}

func TestNewThenNotStartedAfterThreeDaysThenAwayAfterSeven(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	approved := time.Date(2027, 3, 1, 12, 0, 0, 0, time.UTC)
	env.Clock.Set(approved)
	_, lessons := publish(env, "Basics", JSON{}, JSON{})
	leader := env.Member()
	ana := env.Recruit(leader, JSON{"displayName": "Ana"})
	after := func(elapsed time.Duration) []string {
		env.Clock.Set(approved.Add(elapsed))
		return attention(t, env, leader)
	}
	assert.Equal(t, []string{"Ana new"}, after(3*day-time.Minute))
	assert.Equal(t, []string{"Ana not_started"}, after(3*day+time.Minute))
	assert.Equal(t, []string{"Ana not_started"}, after(7*day-time.Minute))
	assert.Equal(t, []string{"Ana not_started away"}, after(7*day+time.Minute))

	ana.Get("/me").OK()
	ana.Post(lessons[0]+"/complete", nil).OK()
	assert.Empty(t, after(14*day-time.Minute))
	assert.Equal(t, []string{"Ana away"}, after(14*day+2*time.Minute))
}

func TestStuckOverdueAndCertificateComeByUrgency(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(time.Date(2027, 3, 10, 22, 30, 0, 0, time.UTC))
	_, lessons := publish(env, "Basics", quiz)
	top := env.Member()
	leader := env.Recruit(top)
	stuck, late, star := env.Recruit(leader, JSON{"displayName": "Stuck"}), env.Recruit(leader, JSON{"displayName": "Late"}), env.Recruit(leader, JSON{"displayName": "Star"})
	env.Exec("DELETE FROM signals")

	answer(star, lessons[0], 0)
	answer(stuck, lessons[0], 1)
	answer(stuck, lessons[0], 1)
	assign(leader, "2027-03-10", late, stuck).OK()
	assign(leader, "2027-03-10", late).OK()
	assert.Equal(t, []string{"Star certificate Basics"}, attention(t, env, leader), "two failures, and due today")
	assert.Len(t, all[team.Attention](leader, "/downline/attention?today=2027-03-11&"), 3, "for a reader further east")

	answer(stuck, lessons[0], 1)
	env.Clock.Set(time.Date(2027, 3, 10, 23, 30, 0, 0, time.UTC))
	assert.Equal(t, []string{"Stuck stuck Listening overdue Call Zoé", "Late overdue Call Zoé", "Star certificate Basics"}, attention(t, env, leader))
	assert.Equal(t, []string{"Stuck stuck Listening", "Star certificate Basics"}, attention(t, env, top), "only tasks from me")
	assert.Len(t, apptest.As[home.Home](leader.Get("/home")).Attention.Items, 3)

	answer(stuck, lessons[0], 0)
	for _, row := range apptest.Items[task.AssignedTask](leader, "/downline/tasks") {
		leader.Delete("/downline/tasks/" + row.ID.String()).OK()
	}
	assert.Equal(t, []string{"Stuck certificate Basics", "Star certificate Basics"}, attention(t, env, leader))
	env.Clock.Set(env.Clock.Now().Add(7*day + time.Minute))
	assert.Empty(t, attention(t, env, leader))
}

func TestALeaderSeesProgressAndTheDayAndExactlyWhatSettingsShows(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(time.Date(2027, 3, 31, 22, 30, 0, 0, time.UTC))
	_, first := publish(env, "First", JSON{}, JSON{"title": "Homework", "instructions": "Write"}, JSON{})
	_, second := publish(env, "Second", JSON{}, JSON{}, JSON{})
	withdrawn, third := publish(env, "Withdrawn", JSON{})
	leader := env.Member()
	member := env.Recruit(leader)
	for _, lesson := range []string{first[0], second[0], second[1], third[0]} {
		member.Post(lesson+"/complete", nil).OK()
	}
	env.Owner().Post("/staff/courses/"+withdrawn.String()+"/unpublish", nil).OK()
	member.Post(first[1]+"/assignment", JSON{"id": uuid.New(), "text": "private answer"}).OK()
	member.Post("/tasks", JSON{"id": uuid.New(), "title": "private task", "dueAt": "2027-01-01"}).OK()
	member.Get("/me").OK()

	reply := leader.Get(at(member))
	seen := apptest.As[team.FollowUp](reply)
	assert.NotContains(t, string(reply.Body), "private")
	assert.Equal(t, []int{50, 33, 66}, []int{seen.Progress, seen.Courses[0].Progress, seen.Courses[1].Progress})
	assert.Equal(t, 50, *all[team.Recruit](leader, "/downline?")[0].Progress)
	assert.Equal(t, "Homework", seen.Courses[0].NextLesson)
	assert.Equal(t, api.Date("2027-04-01"), seen.LastActiveDay, "in Paris")
	view := apptest.As[team.UplineView](member.Get("/me/upline"))
	assert.Equal(t, seen, view.Seen)
	assert.Equal(t, leader.Name, view.Leaders[0].DisplayName)
}

func TestARecommendationShowsUntilTheCourseIsFinishedOrItIsWithdrawn(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	courseID, lessons := publish(env, "Basics", JSON{})
	leader := env.Member()
	ana, ben := env.Recruit(leader), env.Recruit(leader)
	apptest.Parallel(4, func(int) *apptest.Response { return recommend(leader, courseID, ana, ben).OK() })
	shown := apptest.As[home.Home](ana.Get("/home")).Recommendations
	require.Len(t, shown, 1)
	assert.Equal(t, []string{"Basics", leader.Name}, []string{shown[0].Title, shown[0].Leader.DisplayName})
	assert.Equal(t, 2, ben.Badges().Notifications, "once, beside the approval")
	assert.True(t, apptest.As[team.FollowUp](leader.Get(at(ben))).Courses[0].IsRecommended)

	leader.Delete(at(ben) + "/recommendations?courseId=" + courseID.String()).OK()
	assert.Equal(t, []int{1, 2}, []int{ben.Badges().Notifications, ana.Badges().Notifications})
	ana.Post(lessons[0]+"/complete", nil).OK()
	assert.Empty(t, append(apptest.Items[JSON](ana, "/recommendations"), apptest.Items[JSON](ben, "/recommendations")...))
}

func TestNotesAreForTheirAuthorAlone(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	top := env.Staff()
	leader := env.Recruit(top)
	member := env.Recruit(leader)
	body := JSON{"id": uuid.New(), "text": strings.Repeat("😀", 2000)}
	leader.Post(at(member)+"/notes", body).OK()
	leader.Post(at(member)+"/notes", body).OK()
	assert.Len(t, apptest.Items[JSON](leader, at(member)+"/notes"), 1)
	leader.Post(at(member)+"/notes", JSON{"id": uuid.New(), "text": strings.Repeat("a", 2001)}).Invalid("text", fault.TooLong)

	assert.Empty(t, apptest.Items[JSON](top, at(member)+"/notes"))
	path := "/notes/" + body["id"].(uuid.UUID).String()
	assert.Equal(t, []int{409, 404, 404, 404}, []int{
		top.Post(at(member)+"/notes", body).Status, top.Put(path, JSON{"text": "Mine"}).Status, top.Delete(path).Status, member.Get(at(member) + "/notes").Status,
	})
}
