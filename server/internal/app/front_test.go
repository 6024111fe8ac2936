package app_test

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/platform/api"
)

func TestOnlyANamedProxyTellsWhoIsCalling(t *testing.T) {
	t.Parallel()
	for proxy, status := range map[api.Network]int{"127.0.0.1/32": 200, "127.9.9.9/32": 429} {
		env := apptest.New(t, func(c *app.Config) { c.Proxies = []api.Network{proxy} })
		email := env.Owner().Email
		signIn := func(password, forwardedFor string) *apptest.Response {
			return env.Anonymous().Do("POST", "/auth/signin", JSON{"email": email, "password": password}, "X-Forwarded-For", forwardedFor)
		}
		for i := range 10 {
			// The proxy adds the last address. Those before it are the stranger's own claims.
			signIn("a guess", "192.0.2."+strconv.Itoa(i)+", 203.0.113.7").Fails(401, "wrong_credentials")
		}
		signIn("a guess", "203.0.113.7").Fails(429, "rate_limited")
		assert.Equal(t, status, signIn(apptest.Password, "198.51.100.1").Status, "behind %s", proxy)
	}
}

func TestMetricsNameRoutesAndNobodyAndAreNotPublic(t *testing.T) {
	t.Parallel()
	env := apptest.New(t, func(c *app.Config) { c.Log = slog.New(slog.DiscardHandler) })
	owner := env.Owner()
	owner.Get("/members/" + owner.ID.String()).OK()
	owner.Do("MADEUP", "/me", nil)
	owner.Get("/metrics").Fails(404, "not_found")
	owner.Get("/debug/pprof/").Fails(404, "not_found")
	env.Exec("ALTER TABLE sessions RENAME TO away")
	owner.Get("/me").Fails(500, "internal")

	answer := httptest.NewRecorder()
	env.Metrics.Handler().ServeHTTP(answer, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	for _, line := range []string{
		`ttc_request_duration_seconds_count{method="GET",route="/members/{id}",status="200"} 1`,
		`ttc_request_duration_seconds_count{method="",route="",status="404"} 3`,
		"ttc_errors_total 1", "ttc_sockets 0",
	} {
		assert.Contains(t, answer.Body.String(), line+"\n")
	}
	assert.NotRegexp(t, "MADEUP|"+owner.ID.String(), answer.Body.String())
}
