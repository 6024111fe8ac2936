package team_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/team"
)

func TestTheDownlineEndsAtDepthTen(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	courseID, _ := publish(env, "Basics", JSON{})
	chain := []*apptest.Client{env.Member()}
	for depth := 1; depth <= 11; depth++ {
		chain = append(chain, env.Recruit(chain[depth-1], JSON{"displayName": fmt.Sprint("Hélène ", depth)}))
	}
	leader := chain[0]
	assert.EqualValues(t, 10, sizeOf(leader))
	for depth := 1; depth <= 10; depth++ {
		rows := all[team.Recruit](leader, "/downline?sponsorId="+chain[depth-1].ID.String()+"&")
		require.Len(t, rows, 1)
		assert.Equal(t, []any{chain[depth].Name, int32(depth), depth < 10}, []any{rows[0].DisplayName, rows[0].Depth, rows[0].HasRecruits})
	}
	assert.Empty(t, all[team.Recruit](leader, "/downline?sponsorId="+chain[10].ID.String()+"&"))
	assert.Len(t, bothWays[team.Recruit](t, env, leader, "/downline?q=helene&"), 10)
	assert.Len(t, bothWays[team.Recruit](t, env, leader, "/downline?q=1+he&"), 2)

	assert.Equal(t, allowed, statuses(leader, chain[10], courseID))
	for name, outsider := range map[string]*apptest.Client{"depth 11": chain[11], "myself": leader, "a stranger": env.Member()} {
		assert.Equal(t, refused, statuses(leader, outsider, courseID), name)
	}
	assert.Equal(t, refused, statuses(chain[2], chain[1], courseID), "my sponsor")
	assert.Equal(t, refused, statuses(env.Owner(), chain[1], courseID), "as staff")
	assert.Empty(t, all[team.Recruit](env.Owner(), "/downline?sponsorId="+leader.ID.String()+"&"))

	assign(leader, "2030-01-01", chain[1], chain[11]).Fails(http.StatusNotFound, "not_found")
	assert.Empty(t, apptest.Items[JSON](chain[1], "/tasks"), "one outsider refuses the whole request")
}

func TestARecruitAppearsAndIsAnnouncedOnApproval(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	sponsor := env.Member()
	mine := apptest.As[team.MyTeam](sponsor.Get("/me/team"))
	assert.Equal(t, env.URL+"/app/sign-up?sponsor="+mine.SponsorCode, mine.InviteURL)
	recruit := env.Pending(JSON{"sponsorCode": mine.SponsorCode})
	assert.Empty(t, all[team.Recruit](sponsor, "/downline?"))

	env.Owner().Post("/staff/members/"+recruit.ID.String()+"/approve", nil).OK()
	assert.Len(t, all[team.Recruit](sponsor, "/downline?"), 1)
	told := apptest.Items[notification.Notification](sponsor, "/notifications")[0]
	assert.Equal(t, []any{notification.Recruit, recruit.ID, recruit.Name}, []any{told.Type, told.TargetID, told.ActorName})
	assert.Equal(t, sponsor.Name, apptest.As[team.MyTeam](recruit.Get("/me/team")).Sponsor.DisplayName)
}

func TestABlockedPersonIsANamelessRowAboveTheirRecruits(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	courseID, _ := publish(env, "Basics", JSON{})
	leader := env.Member()
	middle := env.Recruit(leader)
	below := env.Recruit(middle)
	require.Equal(t, allowed, statuses(leader, middle, courseID))
	middle.Block(leader)

	row := all[team.Recruit](leader, "/downline?")[0]
	assert.Equal(t, []any{"", (*int)(nil), true}, []any{row.DisplayName, row.Progress, row.HasRecruits})
	assert.Equal(t, below.Name, all[team.Recruit](leader, "/downline?sponsorId="+middle.ID.String()+"&")[0].DisplayName)
	assert.Equal(t, refused, statuses(leader, middle, courseID))
	assert.Empty(t, apptest.Items[JSON](leader, "/downline/tasks"))
	assert.Empty(t, apptest.Items[JSON](middle, "/recommendations"))
	assert.Empty(t, apptest.As[team.UplineView](middle.Get("/me/upline")).Leaders)
	assert.Len(t, bothWays[team.Attention](t, env, leader, "/downline/attention?"), 1)
}

func TestAMovedBranchLeavesItsOldUplineAtOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	courseID, _ := publish(env, "Basics", JSON{})
	before, after := env.Member(), env.Member()
	moved := env.Recruit(before)
	below := env.Recruit(moved)
	require.Equal(t, allowed, statuses(before, below, courseID))
	notePath := "/notes/" + apptest.Items[team.FollowNote](before, at(below)+"/notes")[0].ID.String()

	move(env, moved, after).OK()
	assert.Equal(t, refused, statuses(before, below, courseID))
	before.Put(notePath, JSON{"text": "Changed"}).Fails(http.StatusNotFound, "not_found")
	assert.Empty(t, apptest.Items[JSON](before, "/downline/tasks"))
	assert.Empty(t, apptest.Items[JSON](after, at(below)+"/notes"), "notes are their author's")
	assert.Equal(t, []int32{0, 2}, []int32{sizeOf(before), sizeOf(after)})

	move(env, after, below).Fails(http.StatusConflict, "sponsor_loop")
	move(env, after, after).Fails(http.StatusConflict, "sponsor_loop")
	move(env, after, env.Pending()).Fails(http.StatusNotFound, "not_found")
}

func TestTwoMovesAtOnceCannotMakeALoop(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for range 5 {
		pair := []*apptest.Client{env.Member(), env.Member()}
		assert.ElementsMatch(t, []int{204, 409}, apptest.Parallel(2, func(i int) int { return move(env, pair[i], pair[1-i]).Status }))
	}
}

const wrongRows = `
WITH RECURSIVE walked AS (
  SELECT sponsor_id AS leader_id, id AS member_id, 1 AS depth FROM profiles WHERE sponsor_id IS NOT NULL AND approved_at IS NOT NULL
  UNION ALL
  SELECT p.sponsor_id, w.member_id, w.depth + 1 FROM walked w JOIN profiles p ON p.id = w.leader_id WHERE p.sponsor_id IS NOT NULL AND w.depth < 10
)
SELECT (SELECT count(*) FROM walked NATURAL FULL JOIN uplines WHERE walked IS NULL OR uplines IS NULL)
  + (SELECT count(*) FROM profiles p WHERE (SELECT count(*) FROM walked WHERE leader_id = p.id) <> coalesce((SELECT size FROM downline_sizes WHERE leader_id = p.id), 0))`

func TestTheStoredTreeEqualsTheSponsorChainsAfterAnyMoves(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	chance := rand.New(rand.NewPCG(4, 2))
	people := []*apptest.Client{env.Member()}
	for i := range 24 { // mostly a chain, so that moves cross the tenth level
		people = append(people, env.Recruit(people[max(0, i-chance.IntN(10)/8)]))
	}
	require.Equal(t, 10, apptest.Scalar[int](env, "SELECT max(depth) FROM uplines"))
	for round := range 30 {
		pairs := chance.Perm(len(people))
		for _, status := range apptest.Parallel(3, func(i int) int { return move(env, people[pairs[2*i]], people[pairs[2*i+1]]).Status }) {
			require.Contains(t, []int{204, 409}, status)
		}
		if round%6 == 5 {
			gone := people[len(people)-1]
			env.Exec("UPDATE profiles SET sponsor_id = (SELECT sponsor_id FROM profiles WHERE id = $1) WHERE sponsor_id = $1", gone.ID)
			env.Exec("DELETE FROM accounts WHERE email = $1", gone.Email)
			people = people[:len(people)-1]
		}
		require.Zero(t, apptest.Scalar[int](env, wrongRows), "after round %d", round)
	}
}
