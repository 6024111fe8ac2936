package chat_test

import (
	"net/http"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/platform/live"
)

func TestEventsReachAnotherInstanceAndNobodyElse(t *testing.T) {
	t.Parallel()
	env, ana, ben, conversation := pair(t)
	stranger := env.Member()
	other := env.GoLive().AnotherInstance().GoLive()
	id := uuid.MustParse(path.Base(conversation))
	thread, anaChannel, benChannel := "conv:"+id.String(), live.UserChannel(ana.ID), live.UserChannel(ben.ID)
	sockets := map[*apptest.Client]*apptest.Socket{ana: env.Connect(ana), ben: other.Connect(ben), stranger: other.Connect(stranger)}
	require.True(t, sockets[ben].Subscribe(thread))
	for _, channel := range []string{thread, benChannel, live.Everyone, "conv:", "conv:" + uuid.NewString(), id.String()} {
		assert.False(t, sockets[stranger].Subscribe(channel), channel)
	}
	assert.False(t, env.Connect(env.Owner()).Subscribe(thread), "nor staff")
	for _, socket := range sockets {
		socket.Drain(env)
	}

	ana.Say(conversation, strings.Repeat("😀", 2000)) // more than a NOTIFY holds
	assert.Equal(t, []live.Event{
		{Channel: thread, Name: "message.new", ID: id}, {Channel: benChannel, Name: "message.new", ID: id}, {Channel: benChannel, Name: "notification.new"},
	}, sockets[ben].Drain(env))
	ben.Post(conversation+"/read", JSON{"upTo": 1}).OK()
	assert.Equal(t, []live.Event{
		{Channel: anaChannel, Name: "message.new", ID: id}, {Channel: anaChannel, Name: "message.read", ID: id},
	}, sockets[ana].Drain(env))
	assert.Empty(t, sockets[stranger].Drain(env))
}

func TestASendThatRollsBackTellsNobody(t *testing.T) {
	t.Parallel()
	env, ana, ben, conversation := pair(t)
	socket := env.GoLive().Connect(ben)
	socket.Drain(env)
	env.Exec("ALTER TABLE notifications ADD CHECK (type <> 'message')")
	ana.Post(conversation+"/messages", JSON{"id": uuid.New(), "text": "Lost"}).Fails(http.StatusInternalServerError, "internal")
	assert.Empty(t, socket.Drain(env))
}

func TestTheHandshakeAdmitsApprovedMembersAlone(t *testing.T) {
	t.Parallel()
	env := apptest.New(t).GoLive()
	for token, expected := range map[string]int{
		"": 401, "nonsense": 401, env.Pending().Tokens().AccessToken: 403, env.Rejected().Tokens().AccessToken: 403,
		env.Suspended().Tokens().AccessToken: 403, env.Member().Tokens().AccessToken: 101,
	} {
		_, status := env.Dial(token)
		assert.Equal(t, expected, status)
	}

	greedy := env.Member()
	for range 20 {
		env.Connect(greedy)
	}
	_, status := env.Dial(greedy.Tokens().AccessToken)
	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestSuspensionSignOutAndDeletionCloseSockets(t *testing.T) {
	t.Parallel()
	env := apptest.New(t).GoLive()
	suspended, signedOut, deleted := env.Member(), env.Member(), env.Member()
	ended := []*apptest.Socket{env.Connect(suspended), env.Connect(signedOut), env.Connect(deleted)}
	bystander := env.Connect(env.Member())

	env.Owner().Decide("suspend", access.Profile, suspended.ID).OK()
	signedOut.Post("/auth/signout", JSON{"refreshToken": signedOut.Tokens().RefreshToken}).OK()
	env.Exec("DELETE FROM accounts WHERE email = $1", deleted.Email)
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	for _, socket := range ended {
		socket.AwaitEnd()
	}
	bystander.Drain(env)
}

func TestLosingPostgresClosesSocketsSoThatAppsCatchUp(t *testing.T) {
	t.Parallel()
	env, ana, ben, conversation := pair(t)
	socket := env.GoLive().Connect(ben)
	env.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN live'")
	socket.AwaitEnd()

	require.Eventually(t, env.Live.IsListening, time.Minute, 10*time.Millisecond)
	socket = env.Connect(ben)
	ana.Say(conversation, "Back")
	assert.Len(t, socket.Drain(env), 2)
}
