package access_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/platform/fault"
)

func TestMain(m *testing.M) { apptest.Main(m) }

func TestTheShippedListFindsPromisesInFiveLanguages(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for text, expected := range map[string]string{
		"Un REVENU  garanti !":              "revenu garanti",
		"La liberte-financiere, enfin":      "liberté financière",
		"This tea cures\neverything":        "cures",
		"get ri\u200bch":                    "get rich",
		"Ｇｅｔ ｒｉｃｈ":                          "get rich",
		"Dein passives Einkommen.":          "passives Einkommen",
		"Vuoi diventare ricca?":             "diventare ricc*",
		"وبدخلٍ مضمونٍ كل شهر":              "دخل مضمون",
		"She secures a table for manicures": "",
		"Er teilt und verheilte":            "",
		"Mon revenu n'est pas garanti":      "",
	} {
		found, err := env.Access.WatchedPhrasesIn(t.Context(), env.Pool, text)
		require.NoError(t, err)
		assert.Equal(t, expected, strings.Join(found, "|"), text)
	}
}

func TestStaffEditTheList(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Exec("DELETE FROM watched_words")
	add := func(phrases ...string) *apptest.Response {
		return env.Owner().Post("/staff/words", apptest.JSON{"phrases": phrases})
	}
	list := apptest.As[access.WordList](add(" Détox ", "DETOX", "100% sûr"))
	require.Len(t, list.Items, 2)
	assert.Equal(t, "Détox", list.Items[1].Phrase)
	for _, useless := range []string{"", "*", "%_", "a", strings.Repeat("a", 101)} {
		add("fine", useless).Invalid("phrases", fault.BadValue)
	}
	many := make([]string, 999)
	for i := range many {
		many[i] = fmt.Sprint("word ", i)
	}
	add(many...).Fails(http.StatusConflict, "word_list_full")

	env.Owner().Delete("/staff/words/" + list.Items[1].ID.String()).OK()
	assert.Equal(t, list.Items[:1], apptest.As[access.WordList](env.Owner().Get("/staff/words")).Items)
}
