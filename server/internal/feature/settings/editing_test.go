package settings_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/settings"
)

func TestMain(m *testing.M) { apptest.Main(m) }

func TestStaffEditOneLanguageWithoutOverwritingAColleague(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	read := func(language string) settings.TeamTexts {
		return apptest.As[settings.TeamTexts](env.Anonymous().Get("/team/texts/" + language))
	}
	mine, theirs, english := read("fr"), read("fr"), read("en")
	mine.Rules, theirs.Contact = "## Soyez aimables", "Appelez Zoé"
	env.Owner().Put("/staff/texts/fr", mine).OK()
	env.Owner().Put("/staff/texts/fr", mine).OK()
	env.Staff().Put("/staff/texts/fr", theirs).Fails(http.StatusConflict, "conflict")
	assert.Equal(t, "## Soyez aimables", read("fr").Rules)
	assert.Equal(t, english, read("en"))
}
