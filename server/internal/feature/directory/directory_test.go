package directory_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/directory"
	"ttc/internal/platform/page"
)

func TestMain(m *testing.M) { apptest.Main(m) }

func namesFound(reader *apptest.Client, query string) (names []string) {
	for cursor := ""; ; {
		found := apptest.As[page.Page[directory.ListedMember]](reader.Get("/members?limit=2&q=" + url.QueryEscape(query) + "&cursor=" + cursor))
		for _, member := range found.Items {
			names = append(names, member.DisplayName)
		}
		if cursor = found.NextCursor; cursor == "" {
			return names
		}
	}
}

func TestSearchForgives(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	long := strings.Repeat("ﷺ", 60)
	for _, name := range []string{"Hélène Dupont", "Jürgen Weiß", "أحمد منصور", "مُحَمَّد", "فاطمة", "100% Zoé", "a_b\\c", "Jean-Luc Cœur", "Éric D’Or", long} {
		env.Member(apptest.JSON{"displayName": name})
	}
	env.Pending(apptest.JSON{"displayName": "Hélène Pending"})
	reader := env.Owner()

	for query, expected := range map[string]string{
		"helene": "Hélène Dupont", "HÉLÈNE": "Hélène Dupont", "dupont  hel": "Hélène Dupont", "he\u0301le\u0300ne": "Hélène Dupont",
		"weiss": "Jürgen Weiß", "WEIẞ": "Jürgen Weiß", "jurgen": "Jürgen Weiß", "jü": "Jürgen Weiß",
		"احمد": "أحمد منصور", "إحمد": "أحمد منصور", "محمد منصور": "", "فاطمه": "فاطمة", "\u200fمنصور": "أحمد منصور",
		"%": "100% Zoé", "_": "a_b\\c", "\\": "a_b\\c", "١٠٠%": "100% Zoé", "h%e": "", "h_lene": "",
		"jean luc": "Jean-Luc Cœur", "coeur": "Jean-Luc Cœur", "d'or": "Éric D’Or",
	} {
		assert.Equal(t, expected, strings.Join(namesFound(reader, query), "|"), query)
	}
	assert.Equal(t, []string{"مُحَمَّد"}, namesFound(reader, "محمد"))
	everyone := namesFound(reader, "")
	assert.Len(t, everyone, 11)
	assert.Equal(t, []string{"100% Zoé", "a_b\\c", "Éric D’Or", "Hélène Dupont"}, everyone[:4])
}

func TestAProfileShowsLevelAndStaffButNoEmail(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	reader, staff := env.Member(apptest.JSON{"language": "fr"}), env.Staff()
	staff.Patch("/me", apptest.JSON{"bio": "Here to help"}).OK()
	answer := reader.Get("/members/" + staff.ID.String())
	profile := apptest.As[directory.Profile](answer)
	assert.Equal(t, []any{staff.Name, "Here to help", true}, []any{profile.DisplayName, profile.Bio, profile.IsStaff})
	assert.Equal(t, apptest.Items[apptest.JSON](reader, "/levels")[0]["name"], profile.Level.Name, "in the reader's language")
	assert.NotContains(t, string(answer.Body), staff.Email)
	for _, outsider := range []*apptest.Client{env.Pending(), env.Suspended()} {
		reader.Get("/members/"+outsider.ID.String()).Fails(http.StatusNotFound, "not_found")
	}
}

func TestNamesThatStartWithTheSearchComeFirst(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	expected := []string{"Mar", "Marc Roux", "Márta Kiss", "Amar Said", "Omar Diop", "Zoé Martin"}
	for _, name := range expected {
		env.Member(apptest.JSON{"displayName": name})
	}
	for _, query := range []string{"ma", "MAR"} {
		assert.Equal(t, expected, namesFound(env.Owner(), query))
	}
}
