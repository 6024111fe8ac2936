package points_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/member"
	"ttc/internal/feature/points"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
)

type JSON = apptest.JSON

func TestMain(m *testing.M) { apptest.Main(m) }

func award(env *apptest.Env, person *apptest.Client, reason points.Reason, cause uuid.UUID, outcome error) error {
	ctx := context.Background()
	return db.Transact(ctx, env.Pool, func(tx pgx.Tx) error {
		return errors.Join(env.Points.Award(ctx, tx, person.ID, reason, cause), outcome)
	})
}

func total(person *apptest.Client) int32 { return apptest.As[member.Me](person.Get("/me")).Points }

func levels(person *apptest.Client) points.LevelList {
	return apptest.As[points.LevelList](person.Get("/levels"))
}

func TestAnAwardCountsOnceAndOnlyIfItsCauseCommits(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	person, other, cause := env.Member(), env.Member(), uuid.New()
	require.Error(t, award(env, person, points.Lesson, uuid.New(), errors.New("the cause failed")))
	require.NoError(t, errors.Join(apptest.Parallel(20, func(i int) error {
		return award(env, person, []points.Reason{points.Lesson, points.Certificate}[i%2], cause, nil)
	})...))
	require.NoError(t, award(env, other, points.Lesson, cause, nil))
	assert.Equal(t, []int32{60, 10}, []int32{total(person), total(other)})

	require.NoError(t, errors.Join(apptest.Parallel(20, func(int) error { return award(env, person, points.Lesson, uuid.New(), nil) })...))
	assert.EqualValues(t, 260, total(person))
	assert.Equal(t, 260, apptest.Scalar[int](env, "SELECT sum(amount) FROM point_events WHERE profile_id = $1", person.ID))
}

func TestTheLevelIsTheHighestReached(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	owner := env.Owner()
	low, middle, high := points.Level{ID: uuid.New(), Name: "Low"}, points.Level{ID: uuid.New(), Name: "Middle", MinPoints: 10}, points.Level{ID: uuid.New(), Name: "High", MinPoints: 21}
	owner.Put("/staff/levels", JSON{"items": []points.Level{high, low, middle}}).OK()
	for _, expected := range []points.Standing{
		{Points: 0, Level: low, NextLevel: &middle}, {Points: 10, Level: middle, NextLevel: &high},
		{Points: 20, Level: middle, NextLevel: &high}, {Points: 30, Level: high},
	} {
		standing, err := env.Points.StandingOf(t.Context(), api.Caller{ProfileID: owner.ID, Language: "en"})
		require.NoError(t, err)
		assert.Equal(t, expected, standing)
		require.NoError(t, award(env, owner, points.Lesson, uuid.New(), nil))
	}
}

func TestDefaultLevelsFollowTheReaderUntilRenamed(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	editor, reader := env.Staff(JSON{"language": "fr"}), env.Member()
	for _, language := range api.Languages {
		reader.Patch("/me", JSON{"language": language}).OK()
		for _, level := range levels(reader).Items {
			assert.NotEmpty(t, level.Name, language)
		}
	}
	for asked, name := range map[string]string{"de": "Silber", "es": "Argent"} {
		assert.Contains(t, string(editor.Do(http.MethodGet, "/levels", nil, "Accept-Language", asked).OK().Body), name)
	}
	edited := levels(editor)
	assert.Equal(t, "Argent", edited.Items[2].Name)
	edited.Items[1].Name, edited.Items[2].MinPoints = "Pionnier", 200
	assert.Equal(t, edited.Items, apptest.As[points.LevelList](editor.Put("/staff/levels", edited)).Items)
	inArabic := levels(reader).Items
	assert.Equal(t, []any{"Pionnier", "فضي", int32(200)}, []any{inArabic[1].Name, inArabic[2].Name, inArabic[2].MinPoints})
}

func TestLevelsStayOneValidList(t *testing.T) {
	t.Parallel()
	owner := apptest.New(t).Owner()
	before := levels(owner)
	save := func(thresholds ...int32) *apptest.Response {
		items := []points.Level{}
		for _, threshold := range thresholds {
			items = append(items, points.Level{ID: uuid.New(), Name: "Level", MinPoints: threshold})
		}
		return owner.Put("/staff/levels", JSON{"items": items})
	}
	save().Invalid("items", "too_few")
	save(5, 10).Invalid("items", "no_level_at_zero")
	save(0, 5, 5).Invalid("items.2.minPoints", "duplicate")
	save(0, -1).Invalid("items.1.minPoints", "out_of_range")
	assert.Equal(t, before, levels(owner))

	apptest.Parallel(8, func(i int) any { return save(0, int32(i+1)).OK() })
	assert.Len(t, levels(owner).Items, 2)
}

func TestLevelsEditedMeanwhileAreNotOverwritten(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	colleague := env.Staff(JSON{"language": "de"})
	mine, theirs := levels(env.Owner()), levels(colleague)
	mine.Items[1].Name, theirs.Items[1].MinPoints = "Pioneer", 60
	colleague.Put("/staff/levels", theirs).OK()
	env.Owner().Put("/staff/levels", mine).Fails(409, "edited_meanwhile")
	assert.Equal(t, points.Level{ID: mine.Items[1].ID, Name: "Bronze", MinPoints: 60}, levels(env.Owner()).Items[1])
}
