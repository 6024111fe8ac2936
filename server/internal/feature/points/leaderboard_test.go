package points_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/points"
)

func earn(t *testing.T, env *apptest.Env, person *apptest.Client, lessons int) *apptest.Client {
	for range lessons {
		require.NoError(t, award(env, person, points.Lesson, uuid.New(), nil))
	}
	return person
}

func board(person *apptest.Client, period string) (rows []string, mine points.Score) {
	board := apptest.As[points.Leaderboard](person.Get("/leaderboard?period=" + period))
	for _, row := range board.Items {
		rows = append(rows, fmt.Sprintf("%d %s %d", row.Rank, row.Member.DisplayName, row.Points))
	}
	return rows, board.Mine
}

func TestTiesShareARankAndABlockedPersonIsANamelessRow(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	named := func(name string, lessons int) *apptest.Client {
		return earn(t, env, env.Member(JSON{"displayName": name}), lessons)
	}
	ann, _, _, dee := named("Ann", 3), named("Twin", 2), named("Twin", 2), named("Dee", 1)
	env.Suspend(named("Gone", 4))
	staff := earn(t, env, env.Staff(), 5)

	rows, mine := board(dee, "all")
	assert.Equal(t, []string{"1 Ann 30", "2 Twin 20", "2 Twin 20", "4 Dee 10"}, rows)
	assert.Equal(t, points.Score{Rank: 4, Points: 10}, mine)
	_, mine = board(staff, "all")
	assert.Zero(t, mine)

	ann.Put("/blocks/"+dee.ID.String(), nil).OK()
	rows, _ = board(dee, "all")
	assert.Equal(t, []string{"1  30", "2 Twin 20", "2 Twin 20", "4 Dee 10"}, rows)
	assert.NotContains(t, string(dee.Get("/leaderboard").Body), ann.ID.String())
}

func TestMyRankShowsHoweverFarDown(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	for range 22 {
		earn(t, env, env.Member(), 2)
	}
	earn(t, env, env.Owner(), 3)
	env.Suspend(earn(t, env, env.Member(), 3))
	rows, mine := board(earn(t, env, env.Member(), 1), "all")
	assert.Len(t, rows, 20)
	assert.Equal(t, points.Score{Rank: 23, Points: 10}, mine)
	_, mine = board(env.Member(), "month")
	assert.Equal(t, points.Score{Rank: 24}, mine)
}

func TestTheMonthIsTheTeams(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	env.Clock.Set(time.Date(2027, 3, 31, 21, 30, 0, 0, time.UTC))
	ann := earn(t, env, env.Member(JSON{"displayName": "Ann"}), 2)
	env.Clock.Advance(time.Hour)
	earn(t, env, env.Member(JSON{"displayName": "Bob"}), 1)

	month, mine := board(ann, "month")
	all, _ := board(ann, "all")
	assert.Equal(t, []any{[]string{"1 Bob 10"}, points.Score{Rank: 2}, []string{"1 Ann 20", "2 Bob 10"}}, []any{month, mine, all})
}
