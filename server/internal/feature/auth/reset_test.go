package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/auth"
	"ttc/internal/platform/mail/mailtest"
)

const newPassword = "amber heron lantern"

var codePattern = regexp.MustCompile(`\b[2-9A-Z]{4}-[2-9A-Z]{4}\b`)

// mailing is a team with a mail server.
type mailing struct {
	*apptest.Env
	inbox *mailtest.Server
	t     *testing.T
}

func withMail(t *testing.T) mailing {
	env, inbox := apptest.NewWithMail(t)
	env.Owner()
	return mailing{env, inbox, t}
}

func (m mailing) letters() []mailtest.Letter {
	require.NoError(m.t, m.Chores.RunOnce(m.t.Context()))
	return m.inbox.Take()
}

func (m mailing) letterTo(email string) mailtest.Letter {
	m.t.Helper()
	letters := m.letters()
	require.Len(m.t, letters, 1)
	require.Equal(m.t, []string{email}, letters[0].To)
	return letters[0]
}

func (m mailing) forgot(email string) *apptest.Response {
	return m.Anonymous().Post("/auth/forgot", JSON{"email": email})
}

func (m mailing) resetCode(email string) string {
	m.forgot(email).OK()
	return codePattern.FindString(m.letterTo(email).Text)
}

func reset(env *apptest.Env, email, code, password string) *apptest.Response {
	return env.Anonymous().Post("/auth/reset", JSON{"email": email, "code": code, "password": password})
}

func TestAMailedCodeWorksOnceAndEndsEverySignIn(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	person, other := m.Member(), m.Member()
	assert.True(t, apptest.As[auth.Recovery](m.Anonymous().Get("/auth/recovery")).ByMail)
	code := m.resetCode(person.Email)
	person.Get("/me").OK()

	reset(m.Env, other.Email, code, newPassword).Invalid("code", "bad_code")
	for range 6 { // a refused password costs no try
		reset(m.Env, person.Email, code, "password123").Invalid("password", "password_common")
	}
	typed := strings.ToLower(strings.ReplaceAll(code, "-", " "))
	answers := apptest.Parallel(5, func(int) *apptest.Response { return reset(m.Env, strings.ToUpper(person.Email), typed, newPassword) })
	var started []auth.Tokens
	for _, answer := range answers {
		if answer.Status == http.StatusOK {
			started = append(started, apptest.As[auth.Tokens](answer))
		}
	}
	require.Len(t, started, 1)
	assert.Equal(t, person.ID, me(m.WithToken(started[0].AccessToken)).ID)
	person.Get("/me").Fails(401, "unauthorized")
	signIn(m.Env, person.Email, apptest.Password).Fails(401, "wrong_credentials")
	signIn(m.Env, person.Email, newPassword).OK()
	other.Get("/me").OK()
}

func TestACodeLastsTenMinutesFiveTriesAndUntilTheNext(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	for wrong, isLeft := range map[int]bool{4: true, 5: false} {
		email := m.Pending().Email
		code := m.resetCode(email)
		apptest.Parallel(wrong, func(int) any { return reset(m.Env, email, "2222-2222", newPassword) })
		assert.Equal(t, isLeft, reset(m.Env, email, code, newPassword).Status == 200, "after %d wrong tries", wrong)
	}
	for wait, isLeft := range map[time.Duration]bool{9 * time.Minute: true, 10 * time.Minute: false} {
		email := m.Pending().Email
		code := m.resetCode(email)
		m.Clock.Advance(wait)
		assert.Equal(t, isLeft, reset(m.Env, email, code, newPassword).Status == 200, "after %s", wait)
	}
	email := m.Pending().Email
	first, second := m.resetCode(email), m.resetCode(email)
	reset(m.Env, email, first, newPassword).Invalid("code", "bad_code")
	reset(m.Env, email, second, newPassword).OK()
}

func TestUnknownAddressesGetTheSameRepliesAndNoMailboxIsFlooded(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	known, unknown := m.Member().Email, "nobody@team.example"
	var sent []int
	for range 5 {
		for range 4 {
			one, other := m.forgot(known), m.forgot(unknown)
			require.Equal(t, one.Status, other.Status)
		}
		queued := apptest.Scalar[int](m.Env, "SELECT count(*) FROM letters WHERE recipient = ''")
		sent = append(sent, len(m.letters()))
		assert.Equal(t, sent[len(sent)-1], queued, "an unknown address costs the same write, and isn't stored")
		m.Clock.Advance(15 * time.Minute)
	}
	assert.Equal(t, []int{3, 3, 3, 1, 0}, sent)
	m.forgot(strings.Replace(known, "@", "+again@", 1)).Fails(429, "rate_limited")
	assert.Equal(t, reset(m.Env, known, "2222-2222", newPassword).Body, reset(m.Env, unknown, "2222-2222", newPassword).Body)
	m.forgot("not an address").Invalid("email", "bad_email")
}

func TestTheLetterIsInTheMembersLanguage(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	for language, word := range map[string]string{"fr": "mot de passe", "en": "reset code", "de": "Passwort", "it": "reimpostare", "ar": "كلمة المرور"} {
		email := m.Pending(JSON{"language": language}).Email
		m.forgot(email).OK()
		letter := m.letterTo(email)
		assert.Contains(t, letter.Subject, word)
		assert.Contains(t, letter.Subject, "Test Team")
		assert.Regexp(t, codePattern, letter.Text)
		assert.NotRegexp(t, codePattern, letter.Subject, "a lock screen shows the subject")
	}
}

func TestALetterIsTriedAgainAndThenGivenUp(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	email := m.Pending().Email
	m.inbox.IsRefusing.Store(true)
	m.forgot(email).OK()
	require.ErrorContains(t, m.Chores.RunOnce(t.Context()), "451")
	m.inbox.IsRefusing.Store(false)
	assert.Empty(t, m.letters())
	m.Clock.Advance(time.Minute)
	reset(m.Env, email, codePattern.FindString(m.letterTo(email).Text), newPassword).OK()

	m.inbox.IsRefusing.Store(true)
	m.forgot(email).OK()
	for range 4 {
		require.Error(t, m.Chores.RunOnce(t.Context()))
		m.Clock.Advance(8 * time.Minute)
	}
	m.inbox.IsRefusing.Store(false)
	assert.Empty(t, m.letters())
}

func TestWithoutMailTheOwnerIssuesACodeAndTheMemberIsTold(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	assert.False(t, apptest.As[auth.Recovery](env.Anonymous().Get("/auth/recovery")).ByMail)
	for _, person := range []*apptest.Client{env.Pending(), env.Suspended(), env.Member()} {
		found := apptest.Items[JSON](env.Owner(), "/staff/members?q="+strings.ToUpper(person.Email))
		require.Len(t, found, 1)
		env.Owner().Post("/staff/reset-codes", JSON{"memberId": found[0]["id"], "password": "wrong"}).Invalid("password", "wrong_password")
		assert.Empty(t, apptest.Items[auth.IssuedCode](person, "/account/reset-codes"))

		code := apptest.As[auth.ResetCode](env.Owner().Post("/staff/reset-codes", JSON{"memberId": found[0]["id"], "password": apptest.Password}))
		assert.Nil(t, apptest.Items[auth.IssuedCode](person, "/account/reset-codes")[0].UsedAt)
		tokens := apptest.As[auth.Tokens](reset(env, person.Email, code.Code, newPassword))
		told := apptest.Items[auth.IssuedCode](env.WithToken(tokens.AccessToken), "/account/reset-codes")
		require.Len(t, told, 1)
		assert.Equal(t, env.Owner().Name, told[0].IssuerName)
		assert.NotNil(t, told[0].UsedAt)
	}
}

func TestWithMailTheOwnerCannotOpenAnAccount(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	m.Owner().Post("/staff/reset-codes", JSON{"memberId": m.Member().ID, "password": apptest.Password}).Fails(409, "reset_by_mail")
}
