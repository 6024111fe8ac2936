package goal_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/goal"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func add(who *apptest.Client, title string, current, target int, deadline string) string {
	body := JSON{"id": uuid.New(), "title": title, "current": current, "target": target, "deadline": deadline}
	return "/goals/" + apptest.As[goal.Goal](who.Post("/goals", body)).ID.String()
}

func list(who *apptest.Client, query string) page.Page[goal.Goal] {
	return apptest.As[page.Page[goal.Goal]](who.Get("/goals?" + query))
}

func TestEachStepCountsOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	path := add(me, "Calls", 2, 10, "2027-03-10")
	steps := apptest.Parallel(20, func(int) JSON { return JSON{"id": uuid.New()} })
	env.Owner().Post(path+"/steps", steps[0]).Fails(404, "not_found")
	apptest.Parallel(60, func(i int) any { return me.Post(path+"/steps", steps[i%20]).OK() })
	require.EqualValues(t, 22, apptest.As[goal.Goal](me.Post(path+"/steps", steps[0])).Current)

	edit := JSON{"title": "More calls", "target": 30, "deadline": "2027-04-01"}
	require.EqualValues(t, 22, apptest.As[goal.Goal](me.Put(path, edit)).Current, "an edit keeps the steps")
	edit["current"] = 0
	require.Zero(t, apptest.As[goal.Goal](me.Put(path, edit)).Current)
	edit["current"] = 999_999_999
	me.Put(path, edit).OK()
	require.EqualValues(t, 999_999_999, apptest.As[goal.Goal](me.Post(path+"/steps", JSON{"id": uuid.New()})).Current)
}

func TestLimitsRepeatsAndUndo(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me, id := env.Member(), uuid.New()
	me.Post("/goals", JSON{"id": id, "title": "A", "target": 0, "deadline": "2027-03-10"}).Invalid("target", "out_of_range")
	me.Post("/goals", JSON{"id": id, "title": "A", "target": 1, "current": -1, "deadline": "2027-03-10"}).Invalid("current", "out_of_range")
	me.Post("/goals", JSON{"id": id, "title": "A", "target": 1}).Invalid("deadline", "required")

	body := JSON{"id": id, "title": "Calls", "target": 5, "deadline": "2027-03-10"}
	apptest.Parallel(5, func(int) any { return me.Post("/goals", body).OK() })
	env.Owner().Post("/goals", body).Fails(409, "conflict")
	require.Empty(t, list(env.Owner(), "").Items)

	me.Post("/goals/"+id.String()+"/steps", JSON{"id": uuid.New()}).OK()
	deleted := me.Delete("/goals/" + id.String()).OK()
	require.Empty(t, list(me, "").Items)
	me.Post("/goals", deleted.Body).OK()
	require.Equal(t, []goal.Goal{{ID: id, Title: "Calls", Target: 5, Current: 1, Deadline: "2027-03-10"}}, list(me, "").Items)
}

func TestGoalsComeByDeadlineWithReachedOnesLast(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	add(me, "Reached", 5, 5, "2026-01-01")
	add(me, "Later", 0, 5, "2027-04-01")
	add(me, "Sooner", 4, 5, "2027-03-10")
	var seen []string
	for next := list(me, "limit=1"); ; next = list(me, "limit=1&cursor="+next.NextCursor) {
		seen = append(seen, next.Items[0].Title)
		add(me, "Before the cursor", 0, 5, "2027-01-01")
		if next.NextCursor == "" {
			break
		}
	}
	require.Equal(t, []string{"Sooner", "Later", "Reached"}, seen)
}
