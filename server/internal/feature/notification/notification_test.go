package notification_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/notification"
	"ttc/internal/platform/db"
	"ttc/internal/platform/page"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func send(t *testing.T, env *apptest.Env, event notification.Event, recipients ...uuid.UUID) {
	require.NoError(t, db.Transact(t.Context(), env.Pool, func(tx pgx.Tx) error {
		return env.Notifications.Send(t.Context(), tx, event, recipients...)
	}))
}

func list(person *apptest.Client, query string) page.Page[notification.Notification] {
	return apptest.As[page.Page[notification.Notification]](person.Get("/notifications" + query))
}

func unread(t *testing.T, env *apptest.Env, person *apptest.Client) int {
	count, err := env.Notifications.UnreadCount(t.Context(), person.ID)
	require.NoError(t, err)
	return count
}

func TestEachPersonReadsTheirOwn(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, person, other := env.Owner(), env.Member(), env.Member()
	event := notification.Event{Type: notification.Grade, TargetID: uuid.New(), ActorID: owner.ID, Subject: "الدرس", Outcome: notification.Redo}
	send(t, env, event, person.ID, person.ID)
	newest := list(person, "").Items[0]
	assert.Equal(t, notification.Notification{
		ID: newest.ID, CreatedAt: newest.CreatedAt, Type: "grade", TargetID: event.TargetID, ActorName: owner.Name, Subject: "الدرس", Outcome: "redo",
	}, newest)

	read := fmt.Sprintf("/notifications/%s/read", newest.ID)
	other.Post(read, nil).Fails(404, "not_found")
	assert.Equal(t, 2, unread(t, env, person))
	person.Post(read, nil).OK()
	person.Post(read, nil).OK()
	assert.Equal(t, 1, unread(t, env, person))
	person.Post("/notifications/read", nil).OK()
	assert.Equal(t, []int{0, 1}, []int{unread(t, env, person), unread(t, env, other)})
}

func TestStaffAreToldUntilItIsSettled(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, actor, ordinary, suspended := env.Owner(), env.Staff(), env.Member(), env.Staff()
	env.Suspend(suspended)
	env.Exec("DELETE FROM notifications")
	handled := uuid.New()
	require.NoError(t, db.Transact(t.Context(), env.Pool, func(tx pgx.Tx) error {
		return errors.Join(
			env.Notifications.SendToStaff(t.Context(), tx, notification.Event{Type: notification.Submission, TargetID: handled, ActorID: actor.ID}),
			env.Notifications.SendToStaff(t.Context(), tx, notification.Event{Type: notification.Submission, TargetID: uuid.New(), ActorID: actor.ID}),
			env.Notifications.Settle(t.Context(), tx, notification.Submission, handled),
		)
	}))
	assert.Len(t, list(owner, "").Items, 2)
	assert.Equal(t, []int{1, 0, 0, 0}, []int{unread(t, env, owner), unread(t, env, actor), unread(t, env, ordinary), unread(t, env, suspended)})
}

func TestPagesStayRightWhileRowsAreAdded(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	add := func() {
		send(t, env, notification.Event{Type: notification.Certificate, TargetID: uuid.New()}, owner.ID)
	}
	for range 105 {
		add()
	}
	env.Exec("UPDATE notifications SET created_at = date_trunc('minute', created_at)") // ties
	assert.Len(t, list(owner, "?limit=100").Items, 100)
	owner.Get("/notifications?limit=101").Invalid("limit", "out_of_range")
	owner.Get("/notifications?limit=0").Invalid("limit", "out_of_range")
	owner.Get("/notifications?cursor=nonsense").Invalid("cursor", "bad_value")

	var sizes []int
	seen := map[uuid.UUID]bool{}
	for current := list(owner, ""); ; current = list(owner, "?cursor="+current.NextCursor) {
		sizes = append(sizes, len(current.Items))
		for _, item := range current.Items {
			seen[item.ID] = true
		}
		if add(); current.NextCursor == "" {
			break
		}
	}
	assert.Equal(t, []int{30, 30, 30, 15}, sizes)
	assert.Len(t, seen, 105)
}
