package team_test

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
	"ttc/internal/feature/team"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

const day = 24 * time.Hour

func TestMain(m *testing.M) { apptest.Main(m) }

// publish makes a course, and gives its id and the paths of its lessons.
func publish(env *apptest.Env, title string, lessons ...JSON) (id uuid.UUID, paths []string) {
	id, staff := uuid.New(), env.Owner()
	staff.Post("/staff/courses", JSON{"id": id, "title": title}).OK()
	for _, fields := range lessons {
		lesson := JSON{"id": uuid.NewString(), "title": "Lesson"}
		maps.Copy(lesson, fields)
		staff.Post("/staff/courses/"+id.String()+"/lessons", lesson).OK()
		paths = append(paths, "/lessons/"+lesson["id"].(string))
		staff.Post("/staff"+paths[len(paths)-1]+"/publish", nil).OK()
	}
	staff.Post("/staff/courses/"+id.String()+"/publish", nil).OK()
	return id, paths
}

func answer(person *apptest.Client, lesson string, option int) {
	version := apptest.As[course.Lesson](person.Get(lesson)).Quiz.Version
	person.Post(lesson+"/quiz", JSON{"id": uuid.New(), "version": version, "answers": []int{option}}).OK()
}

func at(member *apptest.Client) string { return "/downline/" + member.ID.String() }

func ids(people ...*apptest.Client) (all []uuid.UUID) {
	for _, person := range people {
		all = append(all, person.ID)
	}
	return all
}

func assign(leader *apptest.Client, dueAt string, members ...*apptest.Client) *apptest.Response {
	return leader.Post("/downline/tasks", JSON{"id": uuid.New(), "title": "Call Zoé", "dueAt": dueAt, "memberIds": ids(members...)})
}

func recommend(leader *apptest.Client, courseID uuid.UUID, members ...*apptest.Client) *apptest.Response {
	return leader.Post("/downline/recommendations", JSON{"courseId": courseID, "memberIds": ids(members...)})
}

func note(leader, member *apptest.Client) *apptest.Response {
	return leader.Post(at(member)+"/notes", JSON{"id": uuid.New(), "text": "Prefers evenings"})
}

func move(env *apptest.Env, member, sponsor *apptest.Client) *apptest.Response {
	return env.Owner().Put("/staff/members/"+member.ID.String()+"/sponsor", JSON{"sponsorId": sponsor.ID})
}

// statuses tries all that a leader can do about a member.
func statuses(leader, member *apptest.Client, courseID uuid.UUID) []int {
	return []int{
		leader.Get(at(member)).Status, leader.Get(at(member) + "/notes").Status, note(leader, member).Status,
		assign(leader, "2030-01-01", member).Status, recommend(leader, courseID, member).Status,
	}
}

var allowed, refused = []int{200, 200, 200, 204, 204}, []int{404, 404, 404, 404, 404}

// all reads a list two rows at a time. path ends in ? or &.
func all[T any](reader *apptest.Client, path string) (items []T) {
	for cursor := ""; ; {
		found := apptest.As[page.Page[T]](reader.Get(path + "limit=2&cursor=" + cursor))
		if items, cursor = append(items, found.Items...), found.NextCursor; cursor == "" {
			return items
		}
	}
}

// bothWays reads as a small leader and as a large one, whose queries differ, and requires the same result.
func bothWays[T any](t *testing.T, env *apptest.Env, leader *apptest.Client, path string) []T {
	t.Helper()
	small := all[T](leader, path)
	env.Exec("UPDATE downline_sizes SET size = size + 100000 WHERE leader_id = $1", leader.ID)
	require.Equal(t, small, all[T](leader, path))
	env.Exec("UPDATE downline_sizes SET size = size - 100000 WHERE leader_id = $1", leader.ID)
	return small
}

func sizeOf(leader *apptest.Client) int32 {
	return apptest.As[team.MyTeam](leader.Get("/me/team")).Size
}
