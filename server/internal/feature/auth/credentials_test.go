package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/auth"
)

func anotherDevice(env *apptest.Env, person *apptest.Client, userAgent string) auth.Tokens {
	body := JSON{"email": person.Email, "password": apptest.Password}
	return apptest.As[auth.Tokens](env.Anonymous().Do("POST", "/auth/signin", body, "User-Agent", userAgent))
}

func TestANewPasswordEndsMyOtherSignInsAndMyCodes(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	person := m.Member(JSON{"displayName": "Marguerite Yourcenar"})
	phone, code := anotherDevice(m.Env, person, ""), m.resetCode(person.Email)
	change := func(current, next string) *apptest.Response {
		return person.Post("/account/password", JSON{"currentPassword": current, "password": next})
	}
	change("wrong", newPassword).Invalid("currentPassword", "wrong_password")
	change(apptest.Password, "margueriteyourcenar").Invalid("password", "password_personal")
	m.WithToken(phone.AccessToken).Get("/me").OK()

	change(apptest.Password, newPassword).OK()
	person.Get("/me").OK()
	m.WithToken(phone.AccessToken).Get("/me").Fails(401, "unauthorized")
	refresh(m.Env, phone.RefreshToken).Fails(401, "unauthorized")
	reset(m.Env, person.Email, code, newPassword).Invalid("code", "bad_code")
	signIn(m.Env, person.Email, apptest.Password).Fails(401, "wrong_credentials")
	signIn(m.Env, person.Email, newPassword).OK()
}

func TestAnOpenSessionGivesNoMoreGuessesThanSignIn(t *testing.T) {
	t.Parallel()
	person := apptest.New(t).Member()
	for range 10 {
		person.Post("/account/delete", JSON{"password": "wrong"}).Invalid("password", "wrong_password")
	}
	person.Post("/account/password", JSON{"currentPassword": apptest.Password, "password": newPassword}).Fails(429, "rate_limited")
}

func changeEmail(person *apptest.Client, email string) *apptest.Response {
	return person.Post("/account/email", JSON{"email": email, "password": apptest.Password})
}

func TestWithoutMailAnEmailChangesAtOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person := env.Member()
	person.Post("/account/email", JSON{"email": "new@team.example", "password": "wrong"}).Invalid("password", "wrong_password")
	changeEmail(person, "new@").Invalid("email", "bad_email")
	changeEmail(person, env.Owner().Email).Invalid("email", "email_taken")
	assert.False(t, apptest.As[auth.EmailOutcome](changeEmail(person, " New@Team.example")).NeedsCode)
	signIn(env, person.Email, apptest.Password).Fails(401, "wrong_credentials")
	signIn(env, "new@team.example", apptest.Password).OK()
}

func TestWithMailTheNewAddressConfirmsAndTheOldOneIsTold(t *testing.T) {
	t.Parallel()
	m := withMail(t)
	person := m.Member()
	resetCode := m.resetCode(person.Email)
	confirm := func(code string) *apptest.Response { return person.Post("/account/email/confirm", JSON{"code": code}) }
	changeEmail(person, m.Owner().Email).Invalid("email", "email_taken")
	require.True(t, apptest.As[auth.EmailOutcome](changeEmail(person, "new@team.example")).NeedsCode)
	code := codePattern.FindString(m.letterTo("new@team.example").Text)
	confirm(resetCode).Invalid("code", "bad_code")
	reset(m.Env, person.Email, code, newPassword).Invalid("code", "bad_code")
	assert.Equal(t, person.Email, me(person).Email)

	confirm(code).OK()
	assert.Equal(t, "new@team.example", me(person).Email)
	assert.Equal(t, "Test Team: your address has changed", m.letterTo(person.Email).Subject)
	confirm(code).Invalid("code", "bad_code")
	reset(m.Env, "new@team.example", resetCode, newPassword).Invalid("code", "bad_code")

	changeEmail(person, "wanted@team.example").OK()
	code = codePattern.FindString(m.letterTo("wanted@team.example").Text)
	m.Pending(JSON{"email": "wanted@team.example"})
	confirm(code).Invalid("email", "email_taken")
}

func TestMyDevicesHaveNamesAndCanBeSignedOut(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person := env.Member()
	var tokens []auth.Tokens
	for _, device := range [][3]string{
		{"Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0", "Windows", "Edge"},
		{"Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.6 Mobile/15E148 Safari/604.1", "iOS", "Safari"},
		{"TeamTraining/1 CFNetwork/3826.600.41 Darwin/24.6.0", "iOS", ""},
		{"okhttp/4.12.0", "Android", ""},
		{"Call this number to keep your account/1.0", "", ""},
	} {
		tokens = append(tokens, anotherDevice(env, person, device[0]))
		newest := apptest.Items[auth.Device](person, "/account/devices")[0]
		assert.Equal(t, device[1:], []string{newest.System, newest.Browser})
		assert.False(t, newest.IsCurrent)
	}
	env.Clock.Advance(time.Hour)
	laptop := env.WithToken(apptest.As[auth.Tokens](refresh(env, tokens[0].RefreshToken)).AccessToken)
	devices := apptest.Items[auth.Device](person, "/account/devices")
	require.Len(t, devices, 6)
	assert.True(t, devices[5].IsCurrent)
	assert.WithinDuration(t, env.Clock.Now(), devices[4].LastUsedAt, time.Minute)
	assert.WithinDuration(t, env.Clock.Now().Add(-time.Hour), devices[3].LastUsedAt, time.Minute)

	laptop.Get("/me").OK()
	person.Delete("/account/devices/" + devices[4].ID.String()).OK()
	laptop.Get("/me").Fails(401, "unauthorized")
	refresh(env, tokens[1].RefreshToken).OK()

	person.Delete("/account/devices").OK()
	refresh(env, tokens[2].RefreshToken).Fails(401, "unauthorized")
	assert.Len(t, apptest.Items[auth.Device](person, "/account/devices"), 1)
	env.Owner().Get("/me").OK()
}
