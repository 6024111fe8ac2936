package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
)

func exportLink(person *apptest.Client) string {
	return field(person.Post("/account/export", nil), "url").(string)
}

func unzip(t *testing.T, answer *apptest.Response) map[string][]byte {
	archive, err := zip.NewReader(bytes.NewReader(answer.OK().Body), int64(len(answer.Body)))
	require.NoError(t, err)
	files := map[string][]byte{}
	for _, file := range archive.File {
		files[file.Name], err = fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
	}
	return files
}

func TestAnExportHoldsAllThatIsMineAndNothingPrivateOfOthers(t *testing.T) {
	t.Parallel()
	l := newLife(t)
	create(l.leaver, "/tasks", JSON{"title": "مرحبا <Zoé> \"😀\""})
	var written strings.Builder
	var pictures []string
	for name, content := range unzip(t, l.Anonymous().Get(exportLink(l.leaver))) {
		if path.Ext(name) != ".json" {
			pictures = append(pictures, name)
			assert.Equal(t, l.Anonymous().Get(l.Media.URL(name)).OK().Body, content)
			continue
		}
		var rows []JSON
		require.NoError(t, json.Unmarshal(content, &rows), name)
		assert.NotEmpty(t, rows, name)
		written.Write(content)
	}
	assert.ElementsMatch(t, l.personalFiles, pictures)
	text := written.String()
	for _, kind := range []string{"bio", "post", "comment", "message", "unanswered", "task", "goal", "contact", "note", "answer", "review"} {
		assert.Contains(t, text, own+kind)
	}
	for _, mine := range append(l.personalFiles, leaverEmail, "\n    \"title\": \"مرحبا <Zoé> \\\"😀\\\"\"") {
		assert.Contains(t, text, mine)
	}
	for _, private := range []string{secret, pushToken, "argon2", "Seen by", l.friend.Email, l.recruit.Email, l.sponsor.Email} {
		assert.NotContains(t, text, private)
	}
}

func TestALinkWorksForEveryStatusForFiveMinutesWhileSignedIn(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for _, person := range []*apptest.Client{env.Pending(), env.Rejected(), env.Suspended()} {
		files := unzip(t, env.Anonymous().Get(exportLink(person)))
		assert.Contains(t, string(files["profile.json"]), person.Email)
		assert.JSONEq(t, "[]", string(files["posts.json"]))
	}
	person := env.Member()
	link := exportLink(person)
	for _, forged := range []string{link[:len(link)-3], link + "AAAA", env.URL + "/account/export/AA"} {
		env.Anonymous().Get(forged).Fails(403, "forbidden")
	}
	env.Clock.Advance(4 * time.Minute)
	env.Anonymous().Get(link).OK()
	env.Clock.Advance(time.Minute)
	env.Anonymous().Get(link).Fails(403, "forbidden")

	for range 9 {
		link = exportLink(person)
	}
	person.Post("/account/export", nil).Fails(429, "rate_limited")
	person.Post("/auth/signout", JSON{"refreshToken": person.Tokens().RefreshToken}).OK()
	env.Anonymous().Get(link).Fails(404, "not_found")
}
