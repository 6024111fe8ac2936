package dashboard_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/dashboard"
	"ttc/internal/platform/api"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func TestActiveMembersEqualACountOfWhoCame(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	const days = 100
	// It is already the next day in Paris.
	start := time.Date(2027, 1, 31, 23, 10, 0, 0, time.UTC)
	env.Clock.Set(start.Add(-time.Hour))
	members, applicant := []*apptest.Client{env.Member(), env.Member(), env.Member(), env.Member()}, env.Pending()
	came, chance := make([][days]bool, len(members)), rand.New(rand.NewPCG(7, 7))
	for day := range days {
		for _, later := range []time.Duration{0, 3 * time.Hour} {
			env.Clock.Set(start.AddDate(0, 0, day).Add(later))
			for i, rarity := range []int{3, 14, 40, 70} {
				if chance.IntN(rarity) == 0 {
					members[i].Get("/me").OK()
					came[i][day] = true
				}
			}
		}
	}
	applicant.Get("/me").OK()

	within := func(day, span int) (count int32) {
		for i := range came {
			if slices.Contains(came[i][max(0, day+1-span):day+1], true) {
				count++
			}
		}
		return count
	}
	var expected []dashboard.ActiveDay
	for day := days - 90; day < days; day++ {
		expected = append(expected, dashboard.ActiveDay{Date: api.DateAt(start.AddDate(0, 0, day+1)), Day: within(day, 1), Week: within(day, 7), Month: within(day, 30)})
	}
	assert.Equal(t, expected, apptest.Items[dashboard.ActiveDay](env.Owner(), "/staff/dashboard/activity?days=90"))
}

func TestSomeoneCountsFromTheirApprovalAlsoInAZoneThatPostgresLacks(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, person := env.Owner(), env.Pending()
	env.Exec("UPDATE team SET time_zone = 'Europe/Atlantis'")
	person.Get("/me").OK()
	owner.Post("/staff/members/"+person.ID.String()+"/approve", nil).OK()
	person.Get("/me").OK()
	assert.EqualValues(t, 1, apptest.Items[dashboard.ActiveDay](owner, "/staff/dashboard/activity?days=1")[0].Week)
}

func TestQueuesShowTheirAgeAndACourseWhereItLosesPeople(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	assert.JSONEq(t, `{"members":1,"invitations":0,"approvals":{"waiting":0},"submissions":{"waiting":0},"reports":{"waiting":0}}`, string(owner.Get("/staff/dashboard").Body))

	course, lessons := uuid.New(), []uuid.UUID{uuid.New(), uuid.New(), uuid.New()}
	owner.Post("/staff/courses", JSON{"id": course, "title": "Course"}).OK()
	owner.Post("/staff/courses", JSON{"id": uuid.New(), "title": "Draft"}).OK()
	for i, instructions := range []string{"", "", "Write"} {
		owner.Post("/staff/courses/"+course.String()+"/lessons", JSON{"id": lessons[i], "title": "Lesson", "instructions": instructions}).OK()
		owner.Post("/staff/lessons/"+lessons[i].String()+"/publish", nil).OK()
	}
	owner.Post("/staff/courses/"+course.String()+"/publish", nil).OK()
	var member *apptest.Client
	for _, steps := range []int{1, 2, 3, 3} {
		member = env.Member()
		for _, id := range lessons[:steps] {
			member.Post("/lessons/"+id.String()+"/complete", nil).OK()
		}
		if steps == 3 {
			member.Post("/lessons/"+lessons[2].String()+"/assignment", JSON{"id": uuid.New(), "text": "Done"}).OK()
		}
	}
	owner.Post("/staff/submissions/"+apptest.Items[JSON](owner, "/staff/submissions")[0]["id"].(string)+"/grade", JSON{"status": "graded", "revision": 1}).OK()
	began := env.Clock.Now()
	env.Pending()
	env.Clock.Advance(48 * time.Hour)
	env.Pending()
	member.Report(access.Profile, owner.ID).OK()
	env.Invite("Ada,ada@team.example")

	overview := apptest.As[dashboard.Dashboard](owner.Get("/staff/dashboard"))
	assert.Equal(t, []int64{5, 1, 2, 1, 1}, []int64{overview.Members, overview.Invitations, overview.Approvals.Waiting, overview.Submissions.Waiting, overview.Reports.Waiting})
	assert.WithinDuration(t, began, overview.Approvals.OldestAt, time.Hour)
	assert.WithinDuration(t, began, overview.Submissions.OldestAt, time.Hour)
	assert.WithinDuration(t, env.Clock.Now(), overview.Reports.OldestAt, time.Hour)
	require.Equal(t, []dashboard.Completion{{ID: course, Title: "Course", Started: 4, Finished: 1}}, apptest.Items[dashboard.Completion](owner, "/staff/dashboard/courses"))
	assert.Equal(t, dashboard.Funnel{Started: 4, Lessons: []dashboard.FunnelStep{
		{ID: lessons[0], Title: "Lesson", Completed: 4},
		{ID: lessons[1], Title: "Lesson", Completed: 3, DropOff: 1},
		{ID: lessons[2], Title: "Lesson", Completed: 1, DropOff: 2, AwaitingGrade: 1},
	}}, apptest.As[dashboard.Funnel](owner.Get("/staff/dashboard/courses/"+course.String())))
}
