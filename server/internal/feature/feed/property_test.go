package feed_test

import (
	"flag"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/feed"
	"ttc/internal/platform/page"
)

func init() {
	_ = flag.Set("rapid.seed", "20270106")
	_ = flag.Set("rapid.checks", "12")
	_ = flag.Set("rapid.nofailfile", "true")
}

// Each query counts the rows that break one invariant.
var invariants = map[string]string{
	"counters equal their rows": `SELECT count(*) FROM posts p
		WHERE like_count <> (SELECT count(*) FROM likes WHERE post_id = p.id)
			OR comment_count <> (SELECT count(*) FROM comments WHERE post_id = p.id AND visibility = 'shown')`,
	"scores equal the live ledger": `SELECT count(*) FROM point_scores s FULL JOIN (
			SELECT profile_id, coalesce(month, 'infinity') AS period, sum(amount)
			FROM (SELECT *, day - extract(day FROM day)::int + 1 AS month FROM point_events WHERE live) e GROUP BY profile_id, ROLLUP (month)
		) e USING (profile_id, period) WHERE coalesce(s.points, 0) <> coalesce(e.sum, 0)`,
	"an event is live while its post is shown": `SELECT count(*) FROM point_events e LEFT JOIN posts p ON p.id = e.cause_id
		WHERE e.live IS DISTINCT FROM (p.visibility = 'shown')`,
	"each like by another has its event": `SELECT count(*)
		FROM (SELECT post_id, profile_id AS liker FROM likes JOIN posts ON id = post_id WHERE profile_id <> author_id) l
		FULL JOIN (SELECT * FROM point_events WHERE reason = 'like') e ON (e.cause_id, e.actor_id) = (l.post_id, l.liker)
		WHERE l.post_id IS NULL OR e.cause_id IS NULL`,
	"five posts a day earn at most": `SELECT count(*) FROM (
		SELECT FROM point_events WHERE reason = 'post' GROUP BY profile_id, day HAVING count(*) > 5) days`,
}

func TestPointsEqualTheLedgerAndCountersTheirRowsWhateverHappens(t *testing.T) {
	tm := newTeam(t)
	type item struct {
		id     uuid.UUID
		author person
	}
	rapid.Check(t, func(t *rapid.T) {
		people := []person{{tm.Member()}, {tm.Member()}, {tm.Member()}}
		posts := []item{{people[0].post("First"), people[0]}}
		comments := []item{{people[1].comment(posts[0].id, "First"), people[1]}}
		// A post may be gone or hidden by the time of a request, but nothing may fail or deadlock.
		try := func(answer *apptest.Response) {
			assert.Contains(t, []int{200, 204, 404}, answer.Status, string(answer.Body))
		}
		drawAction := func() func() {
			who, other := people[rapid.IntRange(0, 2).Draw(t, "who")], people[rapid.IntRange(0, 2).Draw(t, "other")]
			post := posts[len(posts)-1-rapid.IntRange(0, min(3, len(posts)-1)).Draw(t, "post")]
			comment := comments[len(comments)-1-rapid.IntRange(0, len(comments)-1).Draw(t, "comment")]
			to := rapid.SampledFrom([]access.Visibility{access.Shown, access.Hidden, access.Shown, access.UnderReview}).Draw(t, "to")
			body := draft(rapid.SampledFrom([]string{"Hello", "Hi", "Easy money"}).Draw(t, "text"), JSON{"sendAnyway": true})
			switch rapid.SampledFrom([]string{
				"like", "post", "comment", "like", "unlike", "post", "like", "set post", "set comment", "delete post", "delete comment", "edit", "shun", "block", "hide all",
			}).Draw(t, "action") {
			case "post":
				posts = append(posts, item{body["id"].(uuid.UUID), who})
				return func() { try(who.Post("/posts", body)) }
			case "comment":
				comments = append(comments, item{body["id"].(uuid.UUID), who})
				return func() { try(who.Post(at(post.id)+"/comments", body)) }
			case "like":
				return func() { try(who.Put(at(post.id)+"/like", nil)) }
			case "unlike":
				return func() { try(who.Delete(at(post.id) + "/like")) }
			case "set post":
				return func() { tm.set(tm.Feed.Posts(), post.id, to) }
			case "set comment":
				return func() { tm.set(tm.Feed.Comments(), comment.id, to) }
			case "delete post":
				return func() { try(post.author.Delete(at(post.id))) }
			case "delete comment":
				return func() { try(comment.author.Delete(atComment(comment.id))) }
			case "edit":
				return func() { try(post.author.Patch(at(post.id), body)) }
			case "shun":
				return func() { tm.shun(who, comment.id) }
			case "block":
				return func() { who.Put("/blocks/"+other.ID.String(), nil) }
			default:
				return func() { tm.hideAllBy(who) }
			}
		}
		check := func() {
			for name, query := range invariants {
				require.Zero(t, apptest.Scalar[int](tm.Env, query), name)
			}
		}

		for range 6 {
			tm.Clock.Advance(rapid.SampledFrom([]time.Duration{0, 0, 24 * time.Hour, 9 * 24 * time.Hour}).Draw(t, "wait"))
			for _, p := range people {
				p.points() // one refresh of the token, not one for each parallel request
			}
			actions := make([]func(), rapid.IntRange(4, 16).Draw(t, "at once"))
			for i := range actions {
				actions[i] = drawAction()
			}
			apptest.Parallel(len(actions), func(i int) any { actions[i](); return nil })
			check()
		}
		for _, viewer := range people {
			for _, post := range apptest.As[page.Page[feed.Post]](viewer.Get("/posts")).Items {
				require.Len(t, viewer.texts(at(post.ID)+"/comments?"), int(post.CommentCount))
			}
		}
		for _, p := range people {
			tm.erase(p)
			check()
		}
		tm.Owner().Get("/me").OK()
	})
}
