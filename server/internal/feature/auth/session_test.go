package auth_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/auth"
	"ttc/internal/platform/api"
)

func signIn(env *apptest.Env, email, password string) *apptest.Response {
	return env.Anonymous().Post("/auth/signin", JSON{"email": email, "password": password})
}

func refresh(env *apptest.Env, token string) *apptest.Response {
	return env.Anonymous().Post("/auth/refresh", JSON{"refreshToken": token})
}

func TestGuessingIsSlowedWithoutLockingTheMemberOut(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person, neighbour := env.Pending(), env.Pending()
	assert.Equal(t, signIn(env, "nobody@team.example", "wrong").Body, signIn(env, neighbour.Email, "wrong").Body)

	counts := map[int]int{}
	for _, status := range apptest.Parallel(14, func(int) int { return signIn(env, person.Email, "wrong").Status }) {
		counts[status]++
	}
	assert.Equal(t, map[int]int{401: 10, 429: 4}, counts)
	refused := signIn(env, strings.ToUpper(person.Email), apptest.Password)
	wait := refused.Fails(429, "rate_limited").RetryAfter
	assert.InDelta(t, 900, wait, 60)
	assert.Equal(t, strconv.Itoa(wait), refused.Header.Get("Retry-After"))
	signUp(env, JSON{"email": person.Email}).Fails(429, "rate_limited")
	credentials := auth.SignInInput{Email: person.Email, Password: apptest.Password}
	env.Anonymous().Do("POST", "/auth/signin", credentials, "X-Forwarded-For", "192.0.2.1").Fails(429, "rate_limited")

	signIn(env, neighbour.Email, apptest.Password).OK()
	_, err := env.Auth.SignIn(t.Context(), "another network", credentials)
	require.NoError(t, err)
	env.Clock.Advance(15 * time.Minute)
	for range 11 { // successes don't count
		signIn(env, person.Email, apptest.Password).OK()
	}
}

func TestAccessTokenLastsFifteenMinutesAndOnlyHere(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	tokens := env.Pending().Tokens()
	claims := strings.Split(tokens.AccessToken, ".")[1]
	unsigned := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"none"}`)) + "." + claims + "."
	for _, bad := range []string{"nonsense", unsigned, tokens.RefreshToken, apptest.New(t).Pending().Tokens().AccessToken} {
		env.WithToken(bad).Get("/me").Fails(401, "unauthorized")
	}
	env.Clock.Advance(14 * time.Minute)
	env.WithToken(tokens.AccessToken).Get("/me").OK()
	env.Clock.Advance(time.Minute)
	env.WithToken(tokens.AccessToken).Get("/me").Fails(401, "unauthorized")
}

func TestRefreshRotatesForgivesRetriesAndCatchesReuse(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person := env.Pending()
	otherDevice := apptest.As[auth.Tokens](signIn(env, person.Email, apptest.Password))
	first := person.Tokens().RefreshToken

	successors := slices.Compact(apptest.Parallel(10, func(int) string { return apptest.As[auth.Tokens](refresh(env, first)).RefreshToken }))
	require.Len(t, successors, 1)
	require.NotEqual(t, first, successors[0])
	third := apptest.As[auth.Tokens](refresh(env, successors[0]))
	raw, err := base64.RawURLEncoding.DecodeString(third.RefreshToken)
	require.NoError(t, err)
	stored := apptest.Scalar[string](env, "SELECT string_agg(s::text, '') FROM sessions s")
	assert.NotContains(t, stored, fmt.Sprintf("%x", raw[:16]))
	assert.NotContains(t, stored, fmt.Sprintf("%x", raw[16:]))

	for _, bad := range []string{"", "nonsense", strings.Repeat("A", 64)} {
		refresh(env, bad).Fails(401, "unauthorized")
	}
	env.WithToken(third.AccessToken).Get("/me").OK()
	refresh(env, first).Fails(401, "unauthorized")
	refresh(env, third.RefreshToken).Fails(401, "unauthorized")
	env.WithToken(third.AccessToken).Get("/me").Fails(401, "unauthorized")
	refresh(env, otherDevice.RefreshToken).OK()
}

func TestSignOutAndSuspensionApplyAtOnce(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person := env.Member()
	otherDevice := env.WithToken(apptest.As[auth.Tokens](signIn(env, person.Email, apptest.Password)).AccessToken)
	for range 2 {
		assert.Equal(t, 204, env.Anonymous().Post("/auth/signout", JSON{"refreshToken": person.Tokens().RefreshToken}).Status)
	}
	person.Get("/me").Fails(401, "unauthorized")
	otherDevice.Get("/levels").OK()

	env.Suspend(person)
	otherDevice.Get("/levels").Fails(403, "forbidden")
	suspended := me(env.WithToken(apptest.As[auth.Tokens](signIn(env, person.Email, apptest.Password)).AccessToken))
	assert.Equal(t, api.Suspended, suspended.Status)
	assert.Equal(t, "Spam", suspended.RejectReason)
}

func TestIdleSessionsExpireAndAreSwept(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	active, idle := env.Pending(), env.Pending()
	env.Pending()
	for range 2 {
		env.Clock.Advance(100 * 24 * time.Hour)
		active.Get("/me").OK()
	}
	idle.Get("/me").Fails(401, "unauthorized")
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	assert.Equal(t, 1, apptest.Scalar[int](env, "SELECT count(*) FROM sessions"))
	assert.Zero(t, apptest.Scalar[int](env, "SELECT count(*) FROM throttles"))
}

func TestBrowserKeepsTheRefreshTokenInACookie(t *testing.T) {
	t.Parallel()
	for _, origin := range []string{"http://team.example", "https://team.example"} {
		env := apptest.New(t, func(c *app.Config) { c.PublicURL = origin })
		browser, inCookie := env.Anonymous(), JSON{"useCookie": true}
		cookieOf := func(response *apptest.Response) *http.Cookie {
			assert.NotContains(t, string(response.OK().Body), "refreshToken")
			cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
			require.NoError(t, err)
			return cookie
		}
		cookie := cookieOf(browser.Do("POST", "/auth/signup", apptest.SignUpBody(inCookie), "Origin", origin))
		assert.Equal(t, []any{true, http.SameSiteStrictMode, "/auth", strings.HasPrefix(origin, "https")},
			[]any{cookie.HttpOnly, cookie.SameSite, cookie.Path, cookie.Secure})
		send := func(path string, body JSON, from string) *apptest.Response {
			return browser.Do("POST", path, body, "Cookie", cookie.Name+"="+cookie.Value, "Origin", from)
		}

		for _, path := range []string{"/auth/refresh", "/auth/signout", "/auth/signin", "/auth/signup"} {
			send(path, apptest.SignUpBody(inCookie), "https://elsewhere.example").Fails(403, "forbidden")
		}
		send("/auth/refresh", JSON{}, origin).Fails(401, "unauthorized") // a script cannot trade the cookie for a readable token
		browser.Do("GET", "/me", nil, "Cookie", cookie.Name+"="+cookie.Value).Fails(401, "unauthorized")

		oneTab, otherTab := cookieOf(send("/auth/refresh", inCookie, origin)), cookieOf(send("/auth/refresh", inCookie, origin))
		assert.Equal(t, oneTab.Value, otherTab.Value)
		assert.NotEqual(t, cookie.Value, oneTab.Value)
		cookie = oneTab
		assert.Negative(t, cookieOf(send("/auth/signout", inCookie, origin)).MaxAge)
		send("/auth/refresh", inCookie, origin).Fails(401, "unauthorized")
	}
}
