package course_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/notification"
)

func TestTwentyParallelCompletionsEarnSixtyOnce(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(3)...)
	tm.me.finish(l[:2]...)
	require.Equal(t, 20, tm.me.points())
	for _, response := range apptest.Parallel(20, func(int) *apptest.Response { return tm.me.markDone(l[2]) }) {
		require.True(t, apptest.As[course.Lesson](response).Course.HasCertificate)
	}
	require.Equal(t, 80, tm.me.points())
	require.Len(t, tm.me.certificates(), 1)
	told := notices(tm.me.Client, notification.Certificate)
	require.Len(t, told, 1)
	require.Equal(t, id, told[0].TargetID)
}

// Each race leaves two last obstacles to two transactions, neither of which is enough alone.
func TestLastTwoObstaclesFallingAtOnceIssueTheCertificate(t *testing.T) {
	type race = [2]func() *apptest.Response
	for name, prepare := range map[string]func(team) race{
		"two lessons": func(tm team) race {
			id, l := tm.publish(plain(3)...)
			tm.me.finish(l[0])
			tm.staff.Put(at("/staff/courses/%s/lessons/order", id), JSON{"ids": []uuid.UUID{l[2], l[0], l[1]}}).OK()
			return race{func() *apptest.Response { return tm.me.markDone(l[1]) }, func() *apptest.Response { return tm.me.markDone(l[2]) }}
		},
		"a completion and a removal": func(tm team) race {
			_, l := tm.publish(plain(2)...)
			tm.me.Post(at("/lessons/%s/start", l[0]), nil).OK()
			return race{
				func() *apptest.Response { return tm.me.markDone(l[0]) },
				func() *apptest.Response { return tm.staff.Delete(at("/staff/lessons/%s", l[1])) },
			}
		},
		"a pass and a dropped assignment": func(tm team) race {
			_, l := tm.publish(quizAndHomework())
			tm.me.Post(at("/lessons/%s/start", l[0]), nil).OK()
			answers := tm.me.answers(l[0], 1)
			return race{
				func() *apptest.Response { return tm.me.Post(at("/lessons/%s/quiz", l[0]), answers) },
				func() *apptest.Response {
					return tm.staff.Put(at("/staff/lessons/%s", l[0]), course.LessonEdit{Version: 1, LessonFields: quiz(1)})
				},
			}
		},
		"a pass and a grade": func(tm team) race {
			_, l := tm.publish(homework())
			work := tm.me.handIn(l[0])
			tm.rewrite(l[0], quizAndHomework()).OK()
			answers := tm.me.answers(l[0], 1)
			return race{
				func() *apptest.Response { return tm.me.Post(at("/lessons/%s/quiz", l[0]), answers) },
				func() *apptest.Response { return grade(tm.staff, work, "graded", "") },
			}
		},
	} {
		t.Run(name, func(t *testing.T) {
			tm := newTeam(t)
			for round := range 20 {
				steps := prepare(tm)
				for _, response := range apptest.Parallel(2, func(i int) *apptest.Response { return steps[i]() }) {
					response.OK()
				}
				require.Len(t, tm.me.certificates(), round+1)
			}
		})
	}
}

func TestRemovingTheOnlyUnfinishedLessonIssuesTheCertificate(t *testing.T) {
	tm := newTeam(t)
	behind := learner{tm.Member()}
	_, l := tm.publish(plain(3)...)
	tm.me.finish(l[:2]...)
	behind.finish(l[0])

	tm.staff.Delete(at("/staff/lessons/%s", l[2])).OK()
	require.Equal(t, 70, tm.me.points())
	require.Empty(t, behind.certificates())

	tm.staff.Post(at("/staff/lessons/%s/unpublish", l[1]), nil).OK()
	require.Equal(t, 60, behind.points())
	require.Equal(t, 70, tm.me.points())
}

func TestDroppingAQuizOrAssignmentCompletesThoseItHeldBack(t *testing.T) {
	tm := newTeam(t)
	failed, reader := learner{tm.Member()}, learner{tm.Member()}
	_, l := tm.publish(quizAndHomework())
	tm.me.attempt(l[0], 1)
	tm.me.handIn(l[0])
	failed.attempt(l[0], 0)
	reader.Post(at("/lessons/%s/start", l[0]), nil).OK()

	tm.rewrite(l[0], quiz(1)).OK()
	require.Equal(t, []int{60, 0, 0}, []int{tm.me.points(), failed.points(), reader.points()})
	require.Empty(t, tm.queue())
	tm.rewrite(l[0], plain(1)[0]).OK()
	require.Equal(t, []int{60, 60, 0}, []int{tm.me.points(), failed.points(), reader.points()})
}

func TestReworkingADraftCertifiesNobodyUntilItIsPublished(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(1)[0], quiz(1), plain(1)[0])
	tm.me.finish(l[0])
	tm.me.attempt(l[1], 0)
	tm.staff.Post(at("/staff/courses/%s/unpublish", id), nil).OK()
	tm.rewrite(l[1], plain(1)[0]).OK()
	tm.staff.Delete(at("/staff/lessons/%s", l[2])).OK()
	require.Equal(t, 10, tm.me.points())
	tm.staff.Post(at("/staff/courses/%s/publish", id), nil).OK()
	require.Equal(t, 70, tm.me.points())
}

func TestALessonAddedLaterKeepsTheCertificate(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(3)...)
	tm.me.finish(l...)
	issued := tm.me.certificates()
	added := tm.addLesson(id, plain(1)[0])
	require.Equal(t, 75, tm.me.course(id).Progress)
	require.True(t, tm.me.course(id).HasCertificate)
	tm.me.finish(added)
	require.Equal(t, 90, tm.me.points())
	require.Equal(t, issued, tm.me.certificates())
}

func TestCertificateKeepsItsWordsAndAnyoneCanCheckIt(t *testing.T) {
	tm := newTeam(t)
	holder := learner{tm.Member(JSON{"displayName": "عبد الله"})}
	id, l := tm.publish(plain(1)...)
	holder.finish(l...)
	holder.Patch("/me", JSON{"displayName": "Another name"}).OK()
	tm.staff.Put(at("/staff/courses/%s", id), JSON{"version": 1, "title": "Another title"}).OK()
	tm.staff.Delete(at("/staff/courses/%s", id)).OK()

	path := at("/courses/%s/certificate", id)
	tm.me.Get(path).Fails(404, "not_found")
	issued := apptest.As[course.Certificate](holder.Get(path))
	require.Equal(t, "Test Team", issued.TeamName)
	require.Regexp(t, `^[2-9A-Z]{4}(-[2-9A-Z]{4}){3}$`, issued.Serial)
	require.Equal(t, tm.URL+"/app/verify/"+issued.Serial, issued.VerifyURL)
	for _, typed := range []string{issued.Serial, strings.ToLower(strings.ReplaceAll(issued.Serial, "-", "%20"))} {
		require.Equal(t,
			JSON{"displayName": "عبد الله", "courseTitle": "Selling well", "issuedAt": apptest.As[JSON](holder.Get(path))["issuedAt"]},
			apptest.As[JSON](tm.Anonymous().Get("/certificates/"+typed)))
	}
}

func TestCheckingSerialsIsThrottled(t *testing.T) {
	tm := newTeam(t)
	for range 300 {
		tm.Anonymous().Get("/certificates/AAAA-AAAA-AAAA-AAAA").Fails(404, "not_found")
	}
	require.Positive(t, tm.Anonymous().Get("/certificates/AAAA-AAAA-AAAA-AAAA").Fails(429, "rate_limited").RetryAfter)
}
