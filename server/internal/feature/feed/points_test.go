package feed_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/points"
	"ttc/internal/platform/page"
)

func (p person) monthPoints() int {
	return int(apptest.As[points.Leaderboard](p.Get("/leaderboard?period=month")).Mine.Points)
}

func TestFivePostsADayEarnAndDeletingFreesNoSlot(t *testing.T) {
	tm := newTeam(t)
	first := tm.ann.post("First")
	for range 5 {
		tm.ann.post("More")
	}
	assert.Equal(t, 10, tm.ann.points())
	assert.Len(t, tm.bob.texts("/posts?"), 6)
	tm.ann.Delete(at(first)).OK()
	assert.Equal(t, 8, tm.ann.points())
	tm.ann.post("Again")
	assert.Equal(t, 8, tm.ann.points())

	apptest.Parallel(20, func(int) uuid.UUID { return tm.bob.post("At once") })
	assert.Equal(t, 10, tm.bob.points())
	tm.setClock("2027-03-10T22:59:00Z")
	tm.bob.post("Still today in Paris")
	assert.Equal(t, 10, tm.bob.points())
	tm.setClock("2027-03-10T23:00:00Z")
	tm.bob.post("Tomorrow in Paris")
	assert.Equal(t, 12, tm.bob.points())
}

func TestALikeIsSetOrClearedAndWorthOne(t *testing.T) {
	tm := newTeam(t)
	post := tm.ann.post("Hello")
	for range 25 {
		tm.bob.Delete(at(post) + "/like").OK()
		tm.bob.like(post)
	}
	apptest.Parallel(10, func(int) any { return tm.bob.Put(at(post)+"/like", nil).OK() })
	assert.Equal(t, 3, tm.ann.points())
	tm.ann.like(post)
	assert.Equal(t, []any{3, int32(2), true, false}, []any{tm.ann.points(), tm.cy.read(post).LikeCount, tm.bob.read(post).Liked, tm.cy.read(post).Liked})
	tm.ann.Delete(at(post) + "/like").OK()
	assert.Equal(t, 3, tm.ann.points())
	tm.ann.Delete(at(post)).OK()
	assert.Zero(t, tm.ann.points())
}

func TestRestoredPointsReturnToTheirOwnMonth(t *testing.T) {
	tm := newTeam(t)
	tm.setClock("2027-03-31T21:30:00Z")
	post := tm.ann.post("March")
	tm.bob.like(post)
	assert.Equal(t, 3, tm.ann.monthPoints())
	tm.setClock("2027-03-31T22:30:00Z")
	tm.cy.like(post)
	history := func(query string) page.Page[points.PointDay] {
		return apptest.As[page.Page[points.PointDay]](tm.ann.Get("/points/history" + query))
	}

	tm.set(tm.Feed.Posts(), post, access.Hidden)
	assert.Equal(t, []int{0, 0, 0}, []int{tm.ann.points(), tm.ann.monthPoints(), len(history("").Items)})
	tm.set(tm.Feed.Posts(), post, access.Shown)
	assert.Equal(t, []int{4, 1}, []int{tm.ann.points(), tm.ann.monthPoints()})
	like, posting := points.Earning{Reason: points.Like, Count: 1, Points: 1}, points.Earning{Reason: points.Post, Count: 1, Points: 2}
	latest := history("?limit=1")
	assert.Equal(t, []points.PointDay{{Day: "2027-04-01", Earnings: []points.Earning{like}}}, latest.Items)
	assert.Equal(t, []points.PointDay{{Day: "2027-03-31", Earnings: []points.Earning{posting, like}}}, history("?cursor="+latest.NextCursor).Items)
}

func TestCountsAndPointsFollowADeletedAccount(t *testing.T) {
	tm := newTeam(t)
	shown, hidden, bobs := tm.ann.post("@Bob", mentioning(tm.bob)), tm.ann.post("Hidden"), tm.bob.post("Mine")
	for _, post := range []uuid.UUID{shown, hidden, bobs} {
		tm.bob.like(post)
		tm.cy.like(post)
		tm.bob.comment(post, "Hi")
	}
	tm.set(tm.Feed.Posts(), hidden, access.Hidden)
	tm.erase(tm.bob)
	tm.set(tm.Feed.Posts(), hidden, access.Shown)

	post := tm.cy.read(shown)
	assert.Equal(t, []int{1, 0, 0, 6, 6}, []int{int(post.LikeCount), int(post.CommentCount), len(post.Mentions), tm.ann.points(), tm.ann.monthPoints()})
	assert.Zero(t, apptest.Scalar[int](tm.Env, "SELECT count(*) FROM point_events WHERE $1 IN (actor_id, profile_id)", tm.bob.ID))
}
