package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/alecthomas/kong"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/app"
	"ttc/internal/apptest"
)

func parsePhoneFlags(flags string) (app.PhoneOptions, error) {
	var command struct {
		Phone app.PhoneOptions `embed:""`
	}
	_, err := kong.Must(&command).Parse(strings.Fields(flags))
	return command.Phone, err
}

func withPhoneFlags(t *testing.T, flags string) *apptest.Env {
	t.Parallel()
	options, err := parsePhoneFlags(flags)
	require.NoError(t, err)
	return apptest.New(t, func(c *app.Config) { c.Phone = options })
}

func TestAnOlderAppIsAskedToUpdate(t *testing.T) {
	env := withPhoneFlags(t, "--min-app-version 1.10.0")
	ask := func(version string) *apptest.Response {
		return env.Anonymous().Do(http.MethodGet, "/team", nil, "X-App-Version", version)
	}
	for _, version := range []string{"0.1.0", "1.9.30", "1.10.0-beta.1", "1"} {
		ask(version).Fails(http.StatusUpgradeRequired, "update_required")
	}
	for _, version := range []string{"1.10.0", "1.10", "1.10.1", "10.0.0", "", "nightly"} {
		ask(version).OK()
	}
}

func TestInviteLinksAreTiedToTheTeamsApp(t *testing.T) {
	sha := strings.Repeat("ab:", 31) + "0f"
	env := withPhoneFlags(t, "--app-id com.example.team --apple-team-id A1B2C3D4E5 --android-fingerprints "+sha)
	apple := env.Anonymous().Get("/.well-known/apple-app-site-association").OK()
	assert.Equal(t, "application/json", apple.Header.Get("Content-Type"))
	assert.JSONEq(t, `{"applinks":{"details":[{"appIDs":["A1B2C3D4E5.com.example.team"],"components":[{"/":"/app/sign-up"}]}]}}`, string(apple.Body))
	assert.JSONEq(t, `[{"relation":["delegate_permission/common.handle_all_urls"],"target":{"namespace":"android_app",
		"package_name":"com.example.team","sha256_cert_fingerprints":["`+strings.ToUpper(sha)+`"]}}]`,
		string(env.Anonymous().Get("/.well-known/assetlinks.json").OK().Body))
}

func TestByDefaultNoAppIsNamedOrRefused(t *testing.T) {
	env := withPhoneFlags(t, "")
	assert.Empty(t, env.Phone.PushURL)
	env.Anonymous().Get("/.well-known/apple-app-site-association").Fails(http.StatusNotFound, "not_found")
	env.Anonymous().Get("/.well-known/assetlinks.json").Fails(http.StatusNotFound, "not_found")
	env.Anonymous().Do(http.MethodGet, "/team", nil, "X-App-Version", "0.0.1").OK()
}

func TestAMistypedPhoneSettingIsNamed(t *testing.T) {
	t.Parallel()
	for flags, named := range map[string]string{
		"--min-app-version latest":                  "--min-app-version",
		"--push-url localhost":                      "--push-url",
		"--push-url http://localhost/--/api":        "--push-url",
		"--apple-team-id A1B2C3D4E5":                "--app-id",
		"--app-id a.b --apple-team-id short":        "--apple-team-id",
		"--app-id a.b --android-fingerprints AB:CD": "--android-fingerprints",
	} {
		_, err := parsePhoneFlags(flags)
		assert.ErrorContains(t, err, named, flags)
	}
}
