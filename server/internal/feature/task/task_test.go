package task_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/task"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func add(who *apptest.Client, title string, dueAt api.Date) string {
	body := task.NewTask{ID: uuid.New(), TaskFields: task.TaskFields{Title: title, DueAt: dueAt}}
	return "/tasks/" + apptest.As[task.Task](who.Post("/tasks", body)).ID.String()
}

func list(who *apptest.Client, query string) page.Page[task.Task] {
	return apptest.As[page.Page[task.Task]](who.Get("/tasks?" + query))
}

func titles(tasks []task.Task) (all []string) {
	for _, t := range tasks {
		all = append(all, t.Title)
	}
	return all
}

func assign(leader *apptest.Client, batch uuid.UUID, owners ...uuid.UUID) *apptest.Response {
	return leader.Post("/downline/tasks", JSON{"id": batch, "title": "Call three people", "dueAt": "2027-03-10", "memberIds": owners})
}

func taskNotifications(who *apptest.Client) (found []notification.Notification) {
	for _, n := range apptest.As[page.Page[notification.Notification]](who.Get("/notifications")).Items {
		if n.Type == notification.Task {
			found = append(found, n)
		}
	}
	return found
}

func TestOwnTasks(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	add(me, "Undated", "")
	later := add(me, "Later", "2027-03-11")
	add(me, "Sooner", "2027-03-10")
	add(me, "Undated too", "")
	require.Equal(t, []string{"Sooner", "Later", "Undated", "Undated too"}, titles(list(me, "").Items))
	require.Contains(t, string(me.Get("/tasks").Body), `"dueAt":"2027-03-10"`)

	for range 2 {
		me.Put(later+"/done", JSON{"done": true}).OK()
	}
	me.Put(later, JSON{"title": "Edited"}).OK()
	done := list(me, "done=true").Items
	require.Equal(t, task.TaskFields{Title: "Edited"}, done[0].TaskFields)
	require.Len(t, list(me, "").Items, 3)

	me.Delete(later).OK()
	require.Empty(t, list(me, "done=true").Items)
	me.Post("/tasks", done[0]).OK()
	require.Equal(t, done, list(me, "done=true").Items, "undo brings it back as it was")
	me.Put(later+"/done", JSON{"done": false}).OK()
	require.Len(t, list(me, "").Items, 4)
}

func TestLimitsAndRepeats(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me, other, id := env.Member(), env.Member(), uuid.New()
	me.Post("/tasks", JSON{"id": id, "title": " "}).Invalid("title", "required")
	me.Post("/tasks", JSON{"id": id, "title": strings.Repeat("😀", 121)}).Invalid("title", "too_long")
	for _, date := range []string{"2027-02-30", "10/03/2027", "0027-03-10", "2027-03-10T00:00:00Z", ""} {
		me.Post("/tasks", JSON{"id": id, "title": "A", "dueAt": date}).Invalid("dueAt", "bad_value")
	}
	apptest.Parallel(10, func(int) any { return me.Post("/tasks", JSON{"id": id, "title": strings.Repeat("😀", 120)}).OK() })
	require.Equal(t, strings.Repeat("😀", 120), apptest.As[task.Task](me.Post("/tasks", JSON{"id": id, "title": "Second"})).Title)
	require.Len(t, list(me, "").Items, 1)

	other.Post("/tasks", JSON{"id": id, "title": "Mine"}).Fails(409, "conflict")
	require.Empty(t, list(other, "").Items)
	require.Empty(t, list(env.Owner(), "").Items)
}

func TestPagesStayRightWhileTasksAreAdded(t *testing.T) {
	t.Parallel()
	me := apptest.New(t).Member()
	var expected, seen []string
	for _, date := range []api.Date{"1000-01-01", "2027-03-10", "9999-12-30", ""} {
		for i := range 3 {
			expected = append(expected, fmt.Sprint(date, " ", i))
			add(me, "#"+expected[len(expected)-1], date)
		}
	}
	for next := list(me, "limit=5"); ; next = list(me, "limit=5&cursor="+next.NextCursor) {
		for _, title := range titles(next.Items) {
			seen = append(seen, title[1:])
		}
		add(me, "Before the cursor", "1999-01-01")
		if next.NextCursor == "" {
			break
		}
	}
	require.Equal(t, expected, seen)
}

func TestAnAssignedTaskIsTickedByItsOwnerAndCancelledByItsAssigner(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	leader, batch := env.Member(), uuid.New()
	me, peer := env.Recruit(leader), env.Recruit(leader)
	add(me, "Private", "")
	apptest.Parallel(5, func(int) *apptest.Response { return assign(leader, batch, me.ID, peer.ID).OK() })
	mine := list(me, "").Items
	require.Equal(t, []string{"Call three people", "Private"}, titles(mine))
	require.Equal(t, leader.Name, mine[0].AssignedBy.DisplayName)
	require.Len(t, taskNotifications(me), 1)
	require.Equal(t, mine[0].ID, taskNotifications(me)[0].TargetID)

	path := "/tasks/" + mine[0].ID.String()
	me.Put(path, JSON{"title": "Nothing"}).Fails(403, "forbidden")
	me.Delete(path).Fails(403, "forbidden")
	leader.Put(path+"/done", JSON{"done": true}).Fails(404, "not_found")
	me.Put(path+"/done", JSON{"done": true}).OK()
	require.True(t, taskNotifications(me)[0].Read)

	assigned := func(by, to uuid.UUID, request page.Request) page.Page[task.AssignedTask] {
		found, err := env.Tasks.AssignedBy(t.Context(), by, to, request)
		require.NoError(t, err)
		return found
	}
	toMe := assigned(leader.ID, me.ID, page.Request{Limit: 30}).Items
	require.Len(t, toMe, 1, "the leader sees no personal task")
	require.True(t, toMe[0].Done)
	require.Equal(t, me.Name, toMe[0].Owner.DisplayName)
	first := assigned(leader.ID, uuid.Nil, page.Request{Limit: 1})
	second := assigned(leader.ID, uuid.Nil, page.Request{Limit: 1, Cursor: first.NextCursor})
	require.ElementsMatch(t, []uuid.UUID{me.ID, peer.ID}, []uuid.UUID{first.Items[0].Owner.ID, second.Items[0].Owner.ID})
	require.Empty(t, second.NextCursor)
	require.Empty(t, assigned(peer.ID, me.ID, page.Request{Limit: 30}).Items)

	cancel := func(by, id uuid.UUID) error {
		_, err := db.InTx(t.Context(), env.Pool, func(tx pgx.Tx) (uuid.UUID, error) { return env.Tasks.Cancel(t.Context(), tx, by, id) })
		return err
	}
	require.ErrorIs(t, cancel(peer.ID, mine[0].ID), pgx.ErrNoRows)
	require.ErrorIs(t, cancel(leader.ID, mine[1].ID), pgx.ErrNoRows)
	require.NoError(t, cancel(leader.ID, mine[0].ID))
	require.Empty(t, list(me, "done=true").Items)
	require.Empty(t, taskNotifications(me))
	require.Len(t, taskNotifications(peer), 1)
}

func TestABlockedAssignerIsNamelessAndADeletedOneLeavesTheTask(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	leader := env.Member()
	me := env.Recruit(leader)
	assign(leader, uuid.New(), me.ID).OK()
	me.Put("/blocks/"+leader.ID.String(), nil).OK()
	require.NotContains(t, string(me.Get("/tasks").Body), leader.Name)
	require.NotNil(t, list(me, "").Items[0].AssignedBy)

	env.Exec("UPDATE profiles SET sponsor_id = NULL")
	env.Exec("DELETE FROM profiles WHERE id = $1", leader.ID)
	left := list(me, "").Items
	require.Len(t, left, 1)
	require.Nil(t, left[0].AssignedBy)
	me.Put("/tasks/"+left[0].ID.String(), JSON{"title": "Mine now"}).OK()
	me.Delete("/tasks/" + left[0].ID.String()).OK()
}

func TestNextListsOpenTasksByDueDate(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	me := env.Member()
	add(me, "Today", "2027-03-10")
	add(me, "Overdue", "2027-03-01")
	add(me, "Tomorrow", "2027-03-11")
	add(me, "Undated", "")
	me.Put(add(me, "Done", "2027-03-02")+"/done", JSON{"done": true}).OK()
	for limit, expected := range map[int32][]string{1: {"Overdue"}, 5: {"Overdue", "Today", "Tomorrow", "Undated"}} {
		open, err := env.Tasks.Next(t.Context(), me.ID, limit)
		require.NoError(t, err)
		require.Equal(t, expected, titles(open.Items))
		require.EqualValues(t, 4, open.OpenCount)
	}
}
