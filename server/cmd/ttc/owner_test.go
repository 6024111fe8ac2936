package main

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestACommandLetsTheOwnerBackInOrNamesAnother(t *testing.T) {
	t.Parallel()
	server := start(t, newDataDir(t))
	recoverOwner := func(args ...string) string {
		said, _ := command(t.Context(), append([]string{"recover-owner", "--data", server.dir}, args...)...).CombinedOutput()
		return string(said)
	}
	assert.Contains(t, recoverOwner(), "there is no team yet")
	server.setUp()

	printed := regexp.MustCompile(`Email: (\S+)\nCode: (\S+)`).FindStringSubmatch(recoverOwner())
	require.NotNil(t, printed)
	tokens := server.must("POST", "/auth/reset", map[string]any{"email": printed[1], "code": printed[2], "password": "amber heron lantern"})
	status, _ := server.call("GET", "/me", nil)
	assert.Equal(t, 401, status, "whoever had the account is signed out")
	server.accessToken = tokens["accessToken"].(string)

	heir := server.must("POST", "/auth/signup", map[string]any{
		"email": "heir@team.example", "password": "velvet otter quartz", "displayName": "Inès", "language": "fr", "acceptRules": true,
	})
	assert.Contains(t, recoverOwner("--new-owner", "heir@team.example"), "no approved member has the email")
	server.call("POST", "/staff/members/"+heir["profileId"].(string)+"/approve", nil)
	assert.Contains(t, recoverOwner("--new-owner", "Heir@team.example"), "The owner is now")
	assert.NotEqual(t, true, server.must("GET", "/me", nil)["isOwner"])
	server.accessToken = heir["accessToken"].(string)
	assert.Equal(t, true, server.must("GET", "/me", nil)["isOwner"])
	assert.Equal(t, "recoverOwner", server.must("GET", "/staff/audit", nil)["items"].([]any)[0].(map[string]any)["operation"])
}
