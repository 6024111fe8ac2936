package invitation_test

import (
	"errors"
	"fmt"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/auth"
	"ttc/internal/feature/invitation"
	"ttc/internal/feature/member"
	"ttc/internal/platform/api"
)

const (
	ada = "ada@x.example"
	day = 24 * time.Hour
)

var tokenInLink = regexp.MustCompile(`/app/claim#([A-Z2-7]+)`)

func open(env *apptest.Env, token string) *apptest.Response {
	return env.Anonymous().Post("/auth/invitation", JSON{"token": token})
}

func claim(env *apptest.Env, token string, changes ...JSON) *apptest.Response {
	return env.Anonymous().Post("/auth/claim", apptest.SignUpBody(append(changes, JSON{"token": token})...))
}

func me(person *apptest.Client) member.Me { return apptest.As[member.Me](person.Get("/me")) }

func pathOf(env *apptest.Env, email string) string {
	return "/staff/invitations/" + env.Invitation(email).ID.String()
}

func TestALinkApprovesOnePersonWhoCanRetry(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	sponsor := env.Member()
	env.Invite("Ada Roux," + ada + "," + sponsor.Email + ",it")
	token := tokenInLink.FindStringSubmatch(string(env.Owner().Get("/staff/invitations/export").Body))[1]
	assert.Equal(t, invitation.InvitedPerson{DisplayName: "Ada Roux", Email: ada, Language: "it", SponsorName: sponsor.Name}, apptest.As[invitation.InvitedPerson](open(env, token)))
	for _, forged := range []string{"x", token[:26], token[:42] + "AAAAAAAAAA"} {
		claim(env, forged).Fails(403, "bad_invitation")
	}
	claim(env, token, JSON{"acceptRules": false}).Invalid("acceptRules", "required")
	claim(env, token, JSON{"password": "password123"}).Fails(422, "invalid")

	email := func(i int) JSON { return JSON{"email": fmt.Sprintf("ada%d@x.example", i)} }
	winners := 0
	for i, answer := range apptest.Parallel(4, func(i int) *apptest.Response { return claim(env, token, email(i)) }) {
		if answer.Status != 200 {
			answer.Fails(403, "bad_invitation")
			continue
		}
		winners++
		again := me(env.WithToken(apptest.As[auth.Tokens](claim(env, token, email(i))).AccessToken))
		assert.Equal(t, []any{apptest.As[auth.Tokens](answer).ProfileID, api.Approved, sponsor.Name}, []any{again.ID, again.Status, again.SponsorName})
	}
	assert.Equal(t, []int{1, 3}, []int{winners, apptest.Scalar[int](env, "SELECT count(*) FROM accounts")})
	assert.Equal(t, "recruit", apptest.Items[JSON](sponsor, "/notifications")[0]["type"])
	assert.Len(t, apptest.Items[JSON](env.Owner(), "/notifications"), 1, "the sponsor's sign-up alone")
}

func TestSigningUpWithAnInvitedEmailClaimsNothing(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Invite("Ada,"+ada+","+env.Owner().Email, "Bea,bea@x.example,"+ada, "Cy,cy@x.example")
	stranger := env.Pending(JSON{"email": ada, "password": "amber heron lantern"})
	assert.Equal(t, []any{api.Pending, ""}, []any{me(stranger).Status, me(stranger).SponsorName})
	claim(env, env.InvitationToken(ada), JSON{"email": ada}).Invalid("email", "email_taken")
	claim(env, env.InvitationToken(ada), JSON{"email": env.Owner().Email}).Invalid("email", "email_taken")
	rightful := env.Claim(ada, JSON{"email": "ada@home.example"})
	assert.Equal(t, api.Pending, me(stranger).Status)

	hasty := env.Pending(JSON{"email": "bea@x.example"})
	assert.Equal(t, hasty.ID, env.Claim(hasty.Email).ID)
	assert.Equal(t, []any{api.Approved, rightful.Name}, []any{me(hasty).Status, me(hasty).SponsorName})

	env.Suspend(env.Member(JSON{"email": "cy@x.example"}))
	claim(env, env.InvitationToken("cy@x.example"), JSON{"email": "cy@x.example"}).Fails(403, "forbidden")
}

func TestALinkLastsFourteenDaysUnlessItIsRenewedOrRevoked(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Invite("Ada," + ada)
	first := env.InvitationToken(ada)
	env.Clock.Advance(14*day - time.Minute)
	env.Invite("Bea,bea@x.example")
	recent := env.InvitationToken("bea@x.example")
	open(env, first).OK()
	env.Clock.Advance(time.Minute)
	claim(env, first).Fails(403, "invitation_expired")
	assert.Equal(t, invitation.InvitationCounts{Total: 2, Expired: 1, Unsent: 1}, counts(env))
	assert.NotContains(t, string(env.Owner().Get("/staff/invitations/export").Body), ada)

	env.Owner().Post("/staff/invitations/renew", nil).OK()
	open(env, first).Fails(403, "bad_invitation")
	open(env, recent).OK()
	second := env.InvitationToken(ada)
	open(env, second).OK()

	env.Owner().Post(pathOf(env, ada)+"/renew", JSON{"email": "bea@x.example"}).Invalid("email", "email_taken")
	env.Owner().Post(pathOf(env, ada)+"/renew", JSON{"email": "Ada@Home.example"}).OK()
	open(env, second).Fails(403, "bad_invitation")
	third := env.InvitationToken("ada@home.example")
	env.Owner().Delete(pathOf(env, "ada@home.example")).OK()
	claim(env, third).Fails(403, "bad_invitation")
	env.Owner().Delete("/staff/invitations").OK()
	open(env, recent).Fails(403, "bad_invitation")
}

func TestEachPersonGetsOneLetterInTheirLanguageHoweverManyInstancesSend(t *testing.T) {
	t.Parallel()
	env, inbox := apptest.NewWithMail(t)
	var rows []string
	for _, language := range api.Languages {
		rows = append(rows, fmt.Sprintf("Zoé,%s@x.example,,%s", language, language))
	}
	env.Invite(rows...)
	send(env, "?withoutMail=true", apptest.MemberList("Ada,"+ada))
	require.NoError(t, errors.Join(apptest.Parallel(3, func(int) error { return env.Chores.RunOnce(t.Context()) })...))

	subjects, letters := map[string]bool{}, inbox.Take()
	for _, letter := range letters {
		invited := apptest.As[invitation.InvitedPerson](open(env, tokenInLink.FindStringSubmatch(letter.Text)[1]))
		assert.Equal(t, []string{invited.Email, string(invited.Language)}, append(letter.To, letter.Header.Get("Content-Language")))
		assert.Regexp(t, "(?s)Zoé.*Test Team", letter.Text)
		subjects[letter.Subject] = true
	}
	assert.Equal(t, []int{5, 5}, []int{len(letters), len(subjects)})

	env.Owner().Post("/staff/invitations/mail", nil).OK()
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	assert.Len(t, inbox.Take(), 1)
	assert.Equal(t, invitation.InvitationCounts{Total: 6, ByMail: true}, counts(env))
}

func TestARefusedLetterIsTriedAgainAndAtLastShownAsFailed(t *testing.T) {
	t.Parallel()
	env, inbox := apptest.NewWithMail(t)
	inbox.IsRefusing.Store(true)
	env.Invite("Ada," + ada)
	for range 10 {
		require.Equal(t, "queued", env.Invitation(ada).Mail)
		assert.NotContains(t, env.Chores.RunOnce(t.Context()).Error(), ada)
		env.Clock.Advance(day)
	}
	assert.Equal(t, "failed", env.Invitation(ada).Mail)

	inbox.IsRefusing.Store(false)
	env.Owner().Post(pathOf(env, ada)+"/renew", JSON{}).OK()
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	assert.Equal(t, []any{1, "sent"}, []any{len(inbox.Take()), env.Invitation(ada).Mail})
}
