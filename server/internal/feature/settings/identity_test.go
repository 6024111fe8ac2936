package settings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/media"
	"ttc/internal/feature/settings"
)

func TestTheOwnerChangesWhatEveryoneSeesOfTheTeam(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	change := func(fields apptest.JSON) *apptest.Response { return env.Owner().Patch("/staff/team", fields) }
	shown := func() settings.Team { return apptest.As[settings.Team](env.Anonymous().Get("/team")) }
	logo := apptest.JSON{"logoKey": env.Owner().Upload(media.Cover)}
	change(apptest.JSON{"name": "Équipe Soleil", "accent": "#FFAA00", "contact": "hello@team.example"}).OK()
	change(logo).OK()
	change(logo).OK()

	change(apptest.JSON{"name": "Lost", "logoKey": env.Owner().Upload(media.Avatar)}).Invalid("logoKey", "bad_upload")
	change(apptest.JSON{"accent": "red; background: url(x)"}).Invalid("accent", "bad_value")
	change(apptest.JSON{"timeZone": "Europe/Atlantis"}).Invalid("timeZone", "bad_value")
	team := shown()
	assert.Equal(t, settings.Team{Ready: true, Name: "Équipe Soleil", TimeZone: "Europe/Paris", Accent: "#ffaa00", Contact: "hello@team.example", LogoURL: team.LogoURL}, team)
	env.Anonymous().Get(team.LogoURL).OK()

	change(apptest.JSON{"logoKey": "", "accent": ""}).OK()
	assert.Empty(t, shown().LogoURL+shown().Accent)
	env.Anonymous().Get(team.LogoURL).Fails(404, "not_found")
}

func TestANewTimeZoneDatesNewPointsAndLeavesEarnedOnesAlone(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(time.Date(2027, 3, 31, 22, 30, 0, 0, time.UTC))
	member := env.Member()
	post := func() { member.Post("/posts", apptest.JSON{"id": uuid.New(), "text": "Hello"}).OK() }
	post()
	env.Owner().Patch("/staff/team", apptest.JSON{"timeZone": "America/Martinique"}).OK()
	post()
	post()
	env.Exec("UPDATE team SET time_zone = 'Asia/Dubai'") // as through another instance
	require.NoError(t, env.Chores.RunOnce(t.Context()))
	post()
	post()

	months := map[string]int{"2027-03-01": 4, "2027-04-01": 6}
	assert.Equal(t, months, apptest.Scalar[map[string]int](env, "SELECT json_object_agg(month, sum) FROM (SELECT period_of(day) AS month, sum(amount) FROM point_events GROUP BY 1) ledger"))
	months["infinity"] = 10
	assert.Equal(t, months, apptest.Scalar[map[string]int](env, "SELECT json_object_agg(period, points) FROM point_scores"))
}
