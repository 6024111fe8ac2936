package account_test

import (
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/chat"
	"ttc/internal/feature/member"
)

func me(person *apptest.Client) member.Me { return apptest.As[member.Me](person.Get("/me")) }

// assertCountersAgree compares each stored total with the rows that it stands for.
func assertCountersAgree(t *testing.T, env *apptest.Env) {
	for name, wrong := range map[string]string{
		"likes":    "FROM posts p WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = p.id)",
		"comments": "FROM posts p WHERE comment_count <> (SELECT count(*) FROM comments WHERE post_id = p.id AND visibility = 'shown')",
		"points":   "FROM point_totals s WHERE points <> (SELECT coalesce(sum(amount), 0) FROM point_events WHERE profile_id = s.profile_id AND live)",
		"awards":   "FROM point_events e WHERE reason = 'like' AND NOT EXISTS (SELECT FROM likes WHERE post_id = e.cause_id AND profile_id = e.actor_id)",
		"sizes":    "FROM downline_sizes d WHERE size <> (SELECT count(*) FROM uplines WHERE leader_id = d.leader_id)",
		"tree": `FROM (WITH RECURSIVE up(leader_id, member_id, depth) AS (
				SELECT sponsor_id, id, 1 FROM profiles WHERE sponsor_id IS NOT NULL AND approved_at IS NOT NULL
				UNION ALL SELECT p.sponsor_id, member_id, depth + 1 FROM up JOIN profiles p ON p.id = leader_id WHERE p.sponsor_id IS NOT NULL AND depth < 10
			) TABLE up) truth FULL JOIN uplines u USING (leader_id, member_id) WHERE truth.depth IS DISTINCT FROM u.depth`,
	} {
		assert.Zero(t, apptest.Scalar[int](env, "SELECT count(*) "+wrong), name)
	}
}

func TestWhatOthersKeepAfterADeletion(t *testing.T) {
	t.Parallel()
	l := newLife(t)
	points, reports := me(l.friend).Points, apptest.Scalar[int](l.Env, "SELECT count(*) FROM reports WHERE reporter_id = $1", l.leaver.ID)
	require.Equal(t, 1, reports)
	l.leaver.Post("/account/delete", withPassword).OK()

	for _, key := range l.personalFiles { // before any sweep
		l.Anonymous().Get(l.Media.URL(key)).Fails(404, "not_found")
	}
	require.NoError(t, l.Chores.RunOnce(t.Context()))
	for _, key := range l.teamFiles {
		l.Anonymous().Get(l.Media.URL(key)).OK()
	}
	l.friend.Get(l.resource).OK()
	assert.Len(t, apptest.Items[JSON](l.friend, "/events"), 1)

	post, course := apptest.As[JSON](l.friend.Get(l.friendPost)), apptest.As[JSON](l.friend.Get(l.course))
	assert.Equal(t, []any{1.0, 1.0, 1.0, 5.0}, []any{post["likeCount"], post["commentCount"], course["reviewCount"], course["rating"]})
	assert.Equal(t, points-1, me(l.friend).Points)
	assert.Len(t, apptest.Items[JSON](l.friend, "/certificates"), 1)
	assertCountersAgree(t, l.Env)

	thread := apptest.As[chat.Conversation](l.friend.Get(l.conversation))
	assert.True(t, thread.Peer == nil && !thread.IsOpen)
	messages := apptest.Items[chat.Message](l.friend, l.conversation+"/messages")
	require.Len(t, messages, 1)
	assert.Equal(t, secret+"message", messages[0].Text)
	assert.Empty(t, apptest.Items[JSON](l.recruit, "/conversations"))
	assert.Zero(t, l.recruit.Badges().Messages)

	assert.Equal(t, l.sponsor.ID, *me(l.recruit).SponsorID)
	l.recruit.Delete("/tasks/" + apptest.Scalar[string](l.Env, "SELECT id::text FROM tasks WHERE title = 'Call two people'")).OK()
	assert.EqualValues(t, 1, l.Owner().Badges().Reports, "the report by the leaver, and none about them or under their post")
}

func TestEveryStatusCanLeaveAndSignUpAgain(t *testing.T) {
	t.Parallel()
	env := apptest.New(t).GoLive()
	online := env.Member()
	socket, recruit := env.Connect(online), env.Recruit(online)
	for _, person := range []*apptest.Client{env.Pending(), env.Rejected(), env.Suspended(), online, env.Staff()} {
		person.Post("/account/delete", JSON{"password": "wrong"}).Invalid("password", "wrong_password")
		person.Post("/account/delete", withPassword).OK()
		person.Get("/me").Fails(401, "unauthorized")
		env.Anonymous().Post("/auth/signin", JSON{"email": person.Email, "password": apptest.Password}).Fails(401, "wrong_credentials")
		assert.NotEqual(t, person.ID, env.Pending(JSON{"email": person.Email}).ID)
	}
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	socket.AwaitEnd()
	assert.Nil(t, me(recruit).SponsorID)
}

func TestTheOwnerHandsOverBeforeLeaving(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner, heirs := env.Owner(), []*apptest.Client{env.Member(), env.Member()}
	handOver := func(id uuid.UUID) *apptest.Response {
		return owner.Post("/staff/owner", JSON{"memberId": id, "password": apptest.Password})
	}
	for _, id := range []uuid.UUID{env.Pending().ID, env.Suspended().ID, owner.ID, uuid.New()} {
		handOver(id).Fails(409, "cannot_own_team")
	}
	owner.Post("/account/delete", withPassword).Fails(409, "hand_over_first")

	statuses := apptest.Parallel(2, func(i int) int { return handOver(heirs[i].ID).Status })
	assert.ElementsMatch(t, []int{204, 403}, statuses)
	for i, heir := range heirs {
		assert.Equal(t, statuses[i] == 204, me(heir).IsOwner)
	}
	assert.Equal(t, "staff", me(owner).Role)
	owner.Post("/account/delete", withPassword).OK()
}

func TestARestoreCanRepeatDeletions(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	leaver, other := env.Pending(), env.Member()
	env.Exec("CREATE TABLE backup AS SELECT a AS account, p.id FROM accounts a JOIN profiles p ON p.auth_uid = a.id WHERE p.id = '" + leaver.ID.String() + "'")
	leaver.Post("/account/delete", withPassword).OK()
	marks, err := env.Accounts().Marks(t.Context())
	require.NoError(t, err)
	require.Len(t, marks, 1)
	env.Exec(`DELETE FROM deletions; INSERT INTO accounts SELECT (account).* FROM backup;
		INSERT INTO profiles (id, auth_uid, display_name, language, status, role, sponsor_code, created_at)
		SELECT id, (account).id, 'Back', 'en', 'pending', 'member', 'BACK', now() FROM backup`)
	signIn := JSON{"email": leaver.Email, "password": apptest.Password}
	env.Anonymous().Post("/auth/signin", signIn).OK()

	require.NoError(t, env.Accounts().Repeat(t.Context(), marks))
	env.Anonymous().Post("/auth/signin", signIn).Fails(401, "wrong_credentials")
	other.Get("/me").OK()
}

func TestAChainLeavesAtOnceWhileOthersWriteToIt(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	top := env.Member()
	leavers := []*apptest.Client{env.Recruit(top)}
	for len(leavers) < 3 {
		leavers = append(leavers, env.Recruit(leavers[len(leavers)-1]))
	}
	writers := []*apptest.Client{env.Recruit(leavers[2]), env.Member(), env.Member()}
	var posts []string
	for _, author := range append(writers, leavers...) {
		posts = append(posts, "/posts/"+create(author, "/posts", JSON{"text": "Hello"}).String())
		for _, leaver := range leavers {
			leaver.Put(posts[len(posts)-1]+"/like", nil).OK()
			create(leaver, posts[len(posts)-1]+"/comments", JSON{"text": "Hi"})
		}
	}
	threads := apptest.Parallel(3, func(i int) string { return writers[i].ConversationWith(leavers[i]) })

	var gone atomic.Int32
	apptest.Parallel(6, func(i int) any {
		if i >= 3 {
			defer gone.Add(1)
			assert.Equal(t, 204, leavers[i-3].Post("/account/delete", withPassword).Status)
			return nil
		}
		for turn := i; gone.Load() < 3; turn++ {
			post, writer := posts[turn%len(posts)], writers[i]
			for _, answer := range []*apptest.Response{
				writer.Put(post+"/like", nil),
				writer.Post(post+"/comments", JSON{"id": uuid.New(), "text": "@" + leavers[i].Name, "mentionIds": []any{leavers[i].ID}}),
				writer.Post(threads[i]+"/messages", JSON{"id": uuid.New(), "text": "Hi"}),
				writer.Delete(post + "/like"),
			} {
				assert.Less(t, answer.Status, 500, strings.TrimSpace(string(answer.Body)))
			}
		}
		return nil
	})
	assert.Equal(t, top.ID, *me(writers[0]).SponsorID)
	assertCountersAgree(t, env)
}
