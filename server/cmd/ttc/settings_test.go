package main

import (
	"context"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAWrongSettingIsNamedAndTouchesNothing(t *testing.T) {
	t.Parallel()
	dir := newDataDir(t)
	for settings, message := range map[string]string{
		"TTC_DATABSE_URL=postgres:///x":       "TTC_DATABSE_URL is not a setting. Did you mean TTC_DATABASE_URL?",
		"TTC_PORT=eighty":                     "--port",
		"TTC_LOG_LEVEL=loud":                  "--log-level",
		"TTC_DOMAIN=https://team.example":     "--domain: give a name alone",
		"TTC_DOMAIN=127.0.0.1":                "--domain: give a name alone",
		"TTC_PROXY=nginx":                     "--proxy: give the proxy's own address",
		"TTC_PROXY=127.0.0.1,0.0.0.0/0":       "--proxy: give the proxy's own address",
		"TTC_PROXY=127.0.0.1,::1":             "with --proxy, give the address that people will use",
		"TTC_PUBLIC_URL=https://team.example": "such as --proxy 127.0.0.1",
		"TTC_SMTP_HOST=127.0.0.1":             "--mail-from",

		"TTC_DOMAIN=team.example TTC_PUBLIC_URL=https://other.example": "--public-url must be an https address at --domain",
	} {
		ctx, cancel := context.WithTimeout(t.Context(), patience)
		server := command(ctx, "serve", "--data", dir, "--host", "127.0.0.1", "--acme-url", "https://127.0.0.1:0")
		server.Env = append(server.Env, strings.Fields(settings)...)
		said, err := server.CombinedOutput()
		cancel()
		require.Error(t, err, settings)
		assert.Contains(t, string(said), message)
	}
	untouched, err := os.ReadDir(dir)
	require.NoError(t, err)
	assert.Empty(t, untouched)
}
