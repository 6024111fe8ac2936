package main

import (
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

func TestDataSurvivesKillsStopsAndAnotherMajorVersion(t *testing.T) {
	t.Parallel()
	dir := newDataDir(t)
	first := start(t, dir)
	first.setUp()
	assert.Contains(t, refusal(t, "--data", dir), "another server is running on it")
	require.Error(t, first.end(syscall.SIGKILL))

	second := start(t, dir)
	second.accessToken = first.accessToken
	assert.Empty(t, second.setUpToken)
	second.must("PATCH", "/me", map[string]any{"bio": "Kept"})

	recorded, err := os.ReadFile(second.postgresPIDFile())
	require.NoError(t, err)
	pid, err := strconv.Atoi(strings.Fields(string(recorded))[0])
	require.NoError(t, err)
	require.NoError(t, syscall.Kill(pid, syscall.SIGKILL))
	require.Eventually(t, func() bool {
		now, _ := os.ReadFile(second.postgresPIDFile())
		status, _ := second.call("GET", "/me", nil)
		assert.Contains(t, []int{200, 503}, status)
		return status == http.StatusOK && !bytes.Equal(now, recorded)
	}, patience, 100*time.Millisecond, "Postgres is started again")
	require.NoError(t, second.end(syscall.SIGTERM))
	assert.NoFileExists(t, second.postgresPIDFile())

	versionFile := filepath.Join(dir, "postgres", "data", "PG_VERSION")
	version, err := os.ReadFile(versionFile)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(versionFile, []byte("12\n"), 0o600))
	assert.Regexp(t, `(?s)made by PostgreSQL 12.*Nothing was changed.*pg_upgrade`, refusal(t, "--data", dir))
	require.NoError(t, os.WriteFile(versionFile, version, 0o600))
	assert.Contains(t, refusal(t, "--data", dir, "--demo"), "holds a real team")

	third := start(t, dir)
	third.accessToken = first.accessToken
	assert.Equal(t, "Kept", third.must("GET", "/me", nil)["bio"])
}

func TestRunsUnprivilegedKeepsSecretsOutOfLogsAndFinishesRequests(t *testing.T) {
	t.Parallel()
	web := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(web, "index.html"), []byte(`{"page":true}`), 0o644))
	server := start(t, newDataDir(t), "--log-level", "debug", "--web", web)
	assert.Equal(t, true, server.must("GET", "/", nil)["page"])
	owner, err := exec.Command("ps", "-o", "uid=", "-p", strconv.Itoa(server.cmd.Process.Pid)).Output()
	require.NoError(t, err)
	assert.Regexp(t, `^\s*[1-9]\d*\s*$`, string(owner), "not root")
	info, err := os.Stat(server.dir)
	require.NoError(t, err)
	assert.Equal(t, fs.FileMode(0o700), info.Mode().Perm())

	refreshToken := server.setUp()
	code := server.must("GET", "/me", nil)["sponsorCode"].(string)
	server.must("GET", "/auth/sponsors/"+code, nil)
	server.must("POST", "/auth/refresh", map[string]any{"refreshToken": refreshToken})
	server.must("POST", "/auth/signup", map[string]any{ // makes Postgres report a duplicate email
		"email": "owner@team.example", "password": "velvet otter quartz", "displayName": "Zoé", "language": "fr", "acceptRules": true,
	})
	document := apptest.PDF(10_000)
	link := server.must("POST", "/uploads/presign", map[string]any{"purpose": "board_pdf", "contentType": "application/pdf", "size": len(document)})["url"].(string)

	body, sender := io.Pipe()
	go func() {
		_, _ = sender.Write(document[:5000]) // returns once the server has asked for the body
		_ = server.cmd.Process.Signal(syscall.SIGTERM)
		time.Sleep(300 * time.Millisecond)
		_, _ = sender.Write(document[5000:])
		_ = sender.Close()
	}()
	upload, err := http.NewRequest(http.MethodPut, link, body)
	require.NoError(t, err)
	upload.Header.Set("Expect", "100-continue")
	response, err := (&http.Transport{ExpectContinueTimeout: patience}).RoundTrip(upload)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, server.cmd.Wait())

	postgresLog, err := os.ReadFile(filepath.Join(server.dir, "postgres", "postgres.log"))
	require.NoError(t, err)
	assert.NotContains(t, string(postgresLog), "listening on IPv")
	logs := server.log.String() + string(postgresLog)
	assert.Contains(t, logs, "/auth/sponsors/{code}")
	for _, secret := range []string{
		server.setUpToken, server.accessToken, refreshToken, code, upload.URL.Query().Get("signature"), "velvet otter", "owner@team.example",
	} {
		assert.NotContains(t, logs, secret)
	}
}

func TestPlainMessagesWhenItCannotStart(t *testing.T) {
	t.Parallel()
	taken, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer taken.Close()
	port := strconv.Itoa(taken.Addr().(*net.TCPAddr).Port)
	empty, occupied := newDataDir(t), newDataDir(t)
	letter := filepath.Join(occupied, "letter.txt")
	require.NoError(t, os.WriteFile(letter, nil, 0o644))

	for message, args := range map[string][]string{
		"port " + port + " is already in use": {"--data", empty, "--port", port},
		"it holds other files":                {"--data", occupied},
		"not a directory":                     {"--data", letter},
		"holds no browser build":              {"--data", empty, "--web", occupied},
		"the address that people will use":    {"--data", empty, "--host", "0.0.0.0"},
		"must be an address without a path":   {"--data", empty, "--public-url", "https://team.example/app"},
		"the demo keeps its own database":     {"--data", empty, "--demo", "--database-url", "postgres:///x?host=" + empty},
		"is not a Postgres connection URL":    {"--data", newDataDir(t), "--database-url", "postgres://user:hunter2@:bad"},
	} {
		said := refusal(t, args...)
		assert.Contains(t, said, message)
		assert.Equal(t, 1, strings.Count(said, "\n"), said)
		assert.NotContains(t, said, "hunter2")
	}
	untouched, err := os.ReadDir(empty)
	require.NoError(t, err)
	assert.Empty(t, untouched)
}

func TestOpenAPINeedsNoDatabase(t *testing.T) {
	t.Parallel()
	document, err := command(t.Context(), "openapi").Output()
	require.NoError(t, err)
	assert.True(t, json.Valid(document))
	assert.Contains(t, string(document), `"operationId": "signUp"`)
	assert.NotContains(t, string(document), `"null"`)
}
