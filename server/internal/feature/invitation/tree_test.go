package invitation_test

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

// model is the sponsor tree of a file. Person 0 is the owner.
type model struct {
	*apptest.Env
	sponsors []int
	members  map[int]*apptest.Client
}

func emailOf(person int) string { return fmt.Sprintf("p%d@x.example", person) }

func newModel(t *testing.T, size int, chance *rand.Rand) model {
	env := apptest.New(t)
	m := model{env, make([]int, size), map[int]*apptest.Client{0: env.Owner()}}
	var rows []string
	for _, i := range chance.Perm(size - 1) {
		person, sponsor := i+1, env.Owner().Email
		if m.sponsors[person] = max(0, i-chance.IntN(2)); m.sponsors[person] > 0 {
			sponsor = emailOf(m.sponsors[person])
		}
		rows = append(rows, "Someone,"+emailOf(person)+","+sponsor)
	}
	env.Invite(rows...)
	return m
}

// check requires each member to stand under the nearest member above them in the file, and every downline to follow.
func (m model) check(t *testing.T) {
	expected := map[string]string{}
	for person, client := range m.members {
		above := m.sponsors[person]
		for m.members[above] == nil {
			above = m.sponsors[above]
		}
		if person != 0 {
			expected[client.ID.String()] = m.members[above].ID.String()
		}
	}
	require.Equal(t, expected, apptest.Scalar[map[string]string](m.Env, "SELECT coalesce(json_object_agg(id, sponsor_id), '{}') FROM profiles WHERE NOT is_owner"))
	require.Zero(t, apptest.Scalar[int](m.Env, `
		WITH RECURSIVE walked AS (
			SELECT sponsor_id AS leader_id, id AS member_id, 1 AS depth FROM profiles WHERE sponsor_id IS NOT NULL
			UNION ALL SELECT p.sponsor_id, w.member_id, w.depth + 1 FROM walked w JOIN profiles p ON p.id = w.leader_id WHERE p.sponsor_id IS NOT NULL AND w.depth < 10
		) SELECT count(*) FROM ((TABLE walked EXCEPT TABLE uplines) UNION ALL (TABLE uplines EXCEPT TABLE walked)) differences`))
}

func TestTheTreeComesOutRightWhoeverClaimsIsRevokedOrLeavesFirst(t *testing.T) {
	t.Parallel()
	const size = 14
	for seed := range uint64(4) {
		chance := rand.New(rand.NewPCG(seed, 1))
		m := newModel(t, size, chance)
		for _, i := range chance.Perm(size - 1) {
			if chance.IntN(6) == 0 {
				m.Owner().Delete(pathOf(m.Env, emailOf(i+1))).OK()
			} else {
				m.members[i+1] = m.Claim(emailOf(i + 1))
			}
			m.check(t)
			if leaver := 1 + chance.IntN(size); m.members[leaver] != nil {
				m.members[leaver].Post("/account/delete", JSON{"password": apptest.Password}).OK()
				delete(m.members, leaver)
				m.check(t)
			}
		}
	}
}

func TestTheTreeComesOutRightWhenEveryoneClaimsAtOnce(t *testing.T) {
	t.Parallel()
	const size = 20
	m := newModel(t, size, rand.New(rand.NewPCG(5, 1)))
	for i, client := range apptest.Parallel(size-1, func(i int) *apptest.Client { return m.Claim(emailOf(i + 1)) }) {
		m.members[i+1] = client
	}
	m.check(t)
}

func TestASponsorThatStaffChoseStaysWhenTheInvitedOneArrives(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Invite("Ada,"+ada, "Bea,bea@x.example,"+ada)
	bea, chosen := env.Claim("bea@x.example"), env.Member()
	account := "/staff/members/" + bea.ID.String()
	assert.Equal(t, "Ada", apptest.As[JSON](env.Owner().Get(account))["awaitedSponsorName"])
	env.Owner().Put(account+"/sponsor", JSON{"sponsorId": chosen.ID}).OK()
	env.Claim(ada)
	assert.Equal(t, chosen.Name, me(bea).SponsorName)
}
