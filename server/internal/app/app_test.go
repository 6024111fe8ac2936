package app_test

import (
	"context"
	"log/slog"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"ttc/internal/app"
	"ttc/internal/apptest"
	"ttc/internal/feature/media"
	"ttc/internal/platform/api"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func TestUnreadableRequestsGetACodeAndNoEcho(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	visitor := env.Anonymous()
	for body, status := range map[string]int{
		``: 400, `{"password": "secret`: 400, `["secret"]`: 422, `{"password":"secret"}`: 422, `null`: 422,
		`{"email":"a@b.c","password":"secret` + "\xff" + `"}`: 400, `{"email":{"secret":1},"password":"x"}`: 422,
		`{"password":"` + strings.Repeat("secret", 90_000) + `"}`: 413, strings.Repeat("[", 16_000): 400,
	} {
		answer := visitor.Post("/auth/signin", []byte(body))
		assert.Equal(t, status, answer.Status, "%.50s: %s", body, answer.Body)
		assert.Regexp(t, `^\{"code":"\w+"`, string(answer.Body))
		assert.NotContains(t, string(answer.Body), "secret")
	}
	visitor.Get("/auth/sponsors/a%00b").Fails(400, "malformed")
	visitor.Get("/auth/sponsors/a%ffb").Fails(400, "malformed")
	visitor.Get("/team/texts/es").Invalid("language", "bad_value")
	visitor.Get("/nowhere").Fails(404, "not_found")
	env.Owner().Post("/notifications/7/read", nil).Invalid("id", "bad_value")
}

func TestAFailureShowsNoInternalMessageAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	env := apptest.New(t, func(c *app.Config) { c.Log = slog.New(slog.DiscardHandler) })
	owner := env.Owner()
	env.Exec("ALTER TABLE sessions RENAME TO away")
	assert.JSONEq(t, `{"code":"internal"}`, string(owner.Get("/me").Body))
	owner.Post("/auth/refresh", JSON{"refreshToken": owner.Tokens().RefreshToken}).Fails(500, "internal")
	env.Exec("ALTER TABLE away RENAME TO sessions")
	owner.Get("/me").OK()

	owner.Get("/healthz").OK()
	env.Pool.Close()
	owner.Get("/healthz").Fails(503, "unavailable")
	owner.Get("/livez").OK()
}

func TestLinksIgnoreTheHostHeader(t *testing.T) {
	t.Parallel()
	env := apptest.New(t, func(c *app.Config) { c.PublicURL = "https://team.example" })
	answer := env.Owner().Presign(media.Avatar, 10)
	assert.Regexp(t, `^https://team\.example/files/`, apptest.As[media.Upload](answer).URL)
	assert.Equal(t, "no-store", answer.Header.Get("Cache-Control"))
	assert.NotEmpty(t, answer.Header.Get("Strict-Transport-Security"))
}

func TestBrowserBuildIsServedCompressedAndCached(t *testing.T) {
	t.Parallel()
	build := fstest.MapFS{"index.html": {Data: []byte("page")}, "_expo/a1.js": {Data: []byte("plain")}, "_expo/a1.js.br": {Data: []byte("brotli")}}
	visitor := apptest.New(t, func(c *app.Config) { c.Web = build }).Anonymous()
	assert.Equal(t, "/app/", visitor.Get("/").Header.Get("Location"))
	for _, path := range []string{"/app/", "/app/courses/7", "/app/../../etc/passwd"} {
		answer := visitor.Get(path).OK()
		assert.Equal(t, []string{"page", "no-cache"}, []string{string(answer.Body), answer.Header.Get("Cache-Control")})
		assert.Contains(t, answer.Header.Get("Content-Security-Policy"), "default-src 'self'")
	}
	script := visitor.Do("GET", "/app/_expo/a1.js", nil, "Accept-Encoding", "gzip, br")
	assert.Equal(t, []string{"brotli", "br"}, []string{string(script.Body), script.Header.Get("Content-Encoding")})
	assert.Contains(t, script.Header.Get("Content-Type"), "javascript")
	assert.Contains(t, script.Header.Get("Cache-Control"), "immutable")
	assert.Equal(t, "plain", string(visitor.Do("GET", "/app/_expo/a1.js", nil, "Accept-Encoding", "br;q=0").Body))
	assert.Equal(t, 404, visitor.Get("/app/_expo/old.js").Status)
}

func TestAnOperationMustDeclareItsAccess(t *testing.T) {
	router := api.NewRouter(api.NewMux(api.Front{}), nil)
	assert.PanicsWithValue(t, "operation forgetful declares no access level", func() {
		api.HandleEmpty(router, api.Op{ID: "forgetful", Route: "GET /x"}, func(context.Context, api.Caller, *api.None) error { return nil })
	})
}
