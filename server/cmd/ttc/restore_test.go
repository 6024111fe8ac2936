package main

import (
	"bytes"
	"context"
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

const password = "velvet otter quartz"

// exits runs a command, and gives what it said.
func exits(t *testing.T, code int, typed string, args ...string) string {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), patience)
	defer cancel()
	cmd := command(ctx, args...)
	cmd.Stdin = strings.NewReader(typed)
	output, _ := cmd.CombinedOutput()
	require.Equal(t, code, cmd.ProcessState.ExitCode(), "%s", output)
	return string(output)
}

func (p *process) uploadPicture() (path string) {
	picture := apptest.JPEG(40, 30)
	upload := p.must("POST", "/uploads/presign", apptest.JSON{"purpose": "post", "contentType": "image/jpeg", "size": len(picture)})
	request, err := http.NewRequest(http.MethodPut, upload["url"].(string), bytes.NewReader(picture))
	require.NoError(p.t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(p.t, err)
	require.NoError(p.t, response.Body.Close())
	path = filepath.Join(p.dir, "files", upload["key"].(string))
	require.FileExists(p.t, path)
	return path
}

func (p *process) succeeds(path string, body any) {
	status, answer := p.call("POST", path, body)
	require.Equal(p.t, 2, status/100, "%s: %v", path, answer)
}

func TestRestoreReplacesATeamOnlyWhenAskedAndCanBeUndone(t *testing.T) {
	t.Parallel()
	dir := newDataDir(t)
	assert.Contains(t, exits(t, 1, "", "backup", "--data", dir), "holds no team")
	first := start(t, dir, "--no-backups")
	first.setUp()
	earlier := first.uploadPicture()
	exits(t, 0, "", "backup", "--data", dir)
	later := first.uploadPicture()
	first.must("PATCH", "/me", apptest.JSON{"bio": "Later"})
	assert.Contains(t, exits(t, 1, "", "restore", "--data", dir, "--replace"), "a server is running")
	require.NoError(t, first.end(syscall.SIGTERM))

	assert.Contains(t, exits(t, 1, "", "restore", "--data", dir), "already a team here")
	assert.FileExists(t, later)
	undo := regexp.MustCompile(`\S+_before-restore`).FindString(exits(t, 0, "", "restore", "--data", dir, "--replace"))
	assert.FileExists(t, earlier)
	assert.NoFileExists(t, later)

	exits(t, 0, "", "restore", "--data", dir, "--replace", "--at", undo)
	assert.Contains(t, exits(t, 0, "", "backup", "--data", dir), "Files: 4, of which 0 were copied", "without a server")
	second := start(t, dir)
	second.accessToken = first.accessToken
	assert.Equal(t, "Later", second.must("GET", "/me", nil)["bio"])
	second.uploadPicture()
}

func TestRestoreOnANewMachineStopsAtEachObstacleAndGoesOnWhenTold(t *testing.T) {
	t.Parallel()
	place, fresh := newDataDir(t), newDataDir(t)
	lost := start(t, newDataDir(t), "--backup-to", place, "--no-backups")
	lost.setUp()
	lost.uploadPicture()
	heir := lost.must("POST", "/auth/signup", apptest.SignUpBody(apptest.JSON{"email": "heir@team.example"}))
	lost.succeeds("/staff/members/"+heir["profileId"].(string)+"/approve", nil)
	exits(t, 0, "", "backup", "--data", lost.dir, "--backup-to", place)
	key := exits(t, 0, "", "recovery-key", "--data", lost.dir)
	lost.succeeds("/staff/owner", apptest.JSON{"memberId": heir["profileId"], "password": password})
	lost.succeeds("/account/delete", apptest.JSON{"password": password})
	require.NoError(t, lost.end(syscall.SIGTERM))
	copies, _ := filepath.Glob(place + "/*/*/files/*/*")
	require.NoError(t, os.Truncate(copies[0], 300))

	restore := func(code int, typed string, more ...string) string {
		return exits(t, code, typed, append([]string{"restore", place, "--data", fresh}, more...)...)
	}
	assert.Contains(t, restore(1, ""), "open only with the team's recovery key")
	assert.Contains(t, restore(1, strings.Repeat("ABCD ", 8)), "this recovery key opens no backup")
	assert.Contains(t, restore(1, key, "--at", "1999"), "no backup matches")
	assert.Contains(t, restore(1, key, "--demo"), "a real team")
	assert.Contains(t, restore(1, key), "--skip-damaged")
	assert.Contains(t, restore(1, key, "--skip-damaged"), "--owner")
	assert.Contains(t, refusal(t, "--data", fresh), "a restore did not finish")
	restore(0, key, "--skip-damaged", "--owner", "Heir@team.example")

	restored := start(t, fresh)
	restored.accessToken = heir["accessToken"].(string)
	assert.Equal(t, true, restored.must("GET", "/me", nil)["isOwner"])
	status, _ := restored.call("POST", "/auth/signin", apptest.JSON{"email": "owner@team.example", "password": password})
	assert.Equal(t, http.StatusUnauthorized, status)
	pictures, _ := filepath.Glob(fresh + "/files/posts/*/*")
	assert.Empty(t, pictures)
	require.NoError(t, restored.end(syscall.SIGTERM))

	require.NoError(t, os.Remove(filepath.Join(fresh, "secret")))
	assert.Contains(t, refusal(t, "--data", fresh), "has another secret")
	start(t, fresh, "--adopt")
	assert.NotEqual(t, key, exits(t, 0, "", "recovery-key", "--data", fresh))
}
