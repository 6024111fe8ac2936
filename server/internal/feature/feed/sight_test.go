package feed_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
	"ttc/internal/feature/feed"
	"ttc/internal/feature/media"
)

func TestCountsLeaveOutWhatTheViewerCannotSee(t *testing.T) {
	tm := newTeam(t)
	post := tm.cy.post("Hello")
	byAnn := tm.ann.comment(post, "A")
	tm.bob.comment(post, "B")
	tm.ann.like(post)
	tm.bob.like(post)
	counts := func() (counts [][2]int32) {
		for _, viewer := range []person{tm.ann, tm.bob, tm.cy} {
			seen := viewer.read(post)
			assert.Len(t, viewer.texts(at(post)+"/comments?"), int(seen.CommentCount))
			counts = append(counts, [2]int32{seen.CommentCount, seen.LikeCount})
		}
		return counts
	}
	tm.ann.block(tm.bob)
	assert.Equal(t, [][2]int32{{1, 1}, {1, 1}, {2, 2}}, counts())
	tm.shun(tm.cy, byAnn)
	tm.shun(tm.bob, byAnn)
	assert.Equal(t, [][2]int32{{1, 1}, {1, 1}, {1, 2}}, counts())
	tm.set(tm.Feed.Comments(), byAnn, access.Hidden)
	assert.Equal(t, [][2]int32{{1, 1}, {1, 1}, {1, 2}}, counts())
}

func TestAPostThatICannotSeeIsNowhere(t *testing.T) {
	for name, conceal := range map[string]func(*team, uuid.UUID){
		"I blocked its author": func(tm *team, _ uuid.UUID) { tm.bob.block(tm.ann) },
		"it blocked me":        func(tm *team, _ uuid.UUID) { tm.ann.block(tm.bob) },
		"I reported it":        func(tm *team, id uuid.UUID) { tm.shun(tm.bob, id) },
		"it is under review":   func(tm *team, id uuid.UUID) { tm.set(tm.Feed.Posts(), id, access.UnderReview) },
		"all is hidden":        func(tm *team, _ uuid.UUID) { tm.hideAllBy(tm.ann) },
	} {
		t.Run(name, func(t *testing.T) {
			tm := newTeam(t)
			post := tm.ann.post("Secret @Bob", mentioning(tm.bob), JSON{"imageKey": tm.ann.Upload(media.Post)})
			mine := tm.bob.comment(post, "Mine")
			conceal(tm, post)
			tm.ann.comment(post, "More @Bob", mentioning(tm.bob))
			tm.cy.Post(at(post)+"/comments", draft("And @Bob", mentioning(tm.bob)))

			assert.Empty(t, tm.bob.texts("/posts?"))
			assert.Empty(t, tm.bob.texts("/posts?q=secret"))
			assert.Empty(t, tm.bob.heard())
			assert.Zero(t, apptest.As[feed.NewPostCount](tm.bob.Get("/posts/new")).Count)
			for _, answer := range []*apptest.Response{
				tm.bob.Get(at(post)), tm.bob.Get(at(post) + "/comments"), tm.bob.Put(at(post)+"/like", nil), tm.bob.Delete(at(post) + "/like"),
				tm.bob.Post(at(post)+"/comments", draft("Hi")), tm.bob.Patch(atComment(mine), JSON{"text": "Changed"}),
			} {
				answer.Fails(404, "not_found")
			}
			tm.ann.Get(tm.ann.read(post).ImageURL).OK()
		})
	}
}

func TestTheFirstPageIsRightWhereverAConcealedPostLies(t *testing.T) {
	tm := newTeam(t)
	var posts []uuid.UUID
	for _, text := range []string{"1", "2", "3", "4", "5"} {
		posts = append(posts, tm.ann.post(text))
		tm.Clock.Advance(time.Second)
	}
	tm.set(tm.Feed.Posts(), posts[0], access.Hidden)
	tm.set(tm.Feed.Posts(), posts[2], access.Hidden)
	tm.shun(tm.bob, posts[3])
	for viewer, all := range map[*person][]string{&tm.ann: {"5", "4", "3", "2", "1"}, &tm.bob: {"5", "2"}, &tm.cy: {"5", "4", "2"}} {
		for limit := 1; limit <= 6; limit++ {
			assert.Equal(t, all, viewer.texts(fmt.Sprint("/posts?limit=", limit)), limit)
		}
	}
}

func TestWatchedWordsWarnThenWaitForReview(t *testing.T) {
	tm := newTeam(t)
	body := draft("Guaranteed INCOME, @Bob!", mentioning(tm.bob), JSON{"imageKey": tm.ann.Upload(media.Post)})
	tm.ann.Post("/posts", body).Fails(409, "watched_words")
	assert.Empty(t, tm.ann.texts("/posts?"))

	body["sendAnyway"] = true
	post := apptest.As[feed.Post](tm.ann.Post("/posts", body))
	assert.Equal(t, access.UnderReview, post.Visibility)
	assert.Equal(t, []any{[]uuid.UUID{post.ID}, 0, []string{}, []string{}}, []any{tm.held, tm.ann.points(), tm.bob.texts("/posts?"), tm.bob.heard()})
	tm.set(tm.Feed.Posts(), post.ID, access.Shown)
	assert.Equal(t, []any{2, []string{"mention Ann"}}, []any{tm.ann.points(), tm.bob.heard()})

	tm.bob.Post(at(post.ID)+"/comments", draft("It cures all")).Fails(409, "watched_words")
	comment := tm.bob.comment(post.ID, "It cures all", JSON{"sendAnyway": true})
	assert.Equal(t, []any{int32(0), []string{}}, []any{tm.ann.read(post.ID).CommentCount, tm.ann.heard()})
	tm.set(tm.Feed.Comments(), comment, access.Shown)
	assert.Equal(t, []any{int32(1), []string{"reply Bob"}}, []any{tm.ann.read(post.ID).CommentCount, tm.ann.heard()})

	assert.Equal(t, access.Shown, tm.ann.read(person{tm.Owner()}.post("Never promise a guaranteed income")).Visibility)
}

func TestAnEditIsScreenedAndNeverUnhides(t *testing.T) {
	tm := newTeam(t)
	post := tm.ann.post("Fine")
	comment := tm.ann.comment(tm.bob.post("Ask me"), "Fine")
	for path, hide := range map[string]func(){
		at(post):           func() { tm.set(tm.Feed.Posts(), post, access.Hidden) },
		atComment(comment): func() { tm.set(tm.Feed.Comments(), comment, access.Hidden) },
	} {
		edit := func(text string) access.Visibility {
			return apptest.As[feed.Writing](tm.ann.Patch(path, JSON{"text": text, "sendAnyway": true})).Visibility
		}
		tm.ann.Patch(path, JSON{"text": "Easy money"}).Fails(409, "watched_words")
		assert.False(t, apptest.As[feed.Writing](tm.ann.Patch(path, JSON{"text": "Fine"})).Edited)
		assert.Equal(t, []access.Visibility{"shown", "review", "review"}, []access.Visibility{edit("Good"), edit("Easy money"), edit("Good")})
		hide()
		assert.Equal(t, []access.Visibility{"hidden", "hidden"}, []access.Visibility{edit("Easy money"), edit("Good")})
	}
	assert.ElementsMatch(t, []uuid.UUID{post, comment}, tm.held)
	assert.Equal(t, []any{0, []string{}}, []any{tm.ann.points(), tm.bob.heard()})
}

func TestOnlyVisibleMembersNamedInTheTextAreMentionedAndOnlyOnce(t *testing.T) {
	tm := newTeam(t)
	blocked, pending := tm.named("Dee"), person{tm.Pending(JSON{"displayName": "Eve"})}
	blocked.block(tm.ann)
	post := tm.ann.post("@Bobby, @سي أحمد، @Dee, @Eve, @Ann", mentioning(tm.bob, tm.cy, blocked, pending, tm.ann))
	assert.Equal(t, []feed.Mention{{ID: tm.ann.ID, Name: "Ann"}, {ID: tm.cy.ID, Name: "سي أحمد"}}, tm.bob.read(post).Mentions)
	assert.Equal(t, [][]string{{}, {}, {"mention Ann"}, {}}, [][]string{tm.ann.heard(), tm.bob.heard(), tm.cy.heard(), blocked.heard()})

	for _, text := range []string{"@Bob", "Nobody", "@Bob and @سي أحمد"} {
		tm.ann.Patch(at(post), draft(text, mentioning(tm.bob, tm.cy))).OK()
	}
	assert.Equal(t, [][]string{{"mention Ann"}, {"mention Ann"}}, [][]string{tm.bob.heard(), tm.cy.heard()})

	tm.bob.Patch("/me", JSON{"displayName": "Robert"}).OK()
	tm.ann.Patch(at(post), draft("@Bob, @سي أحمد", mentioning(tm.bob, tm.cy))).OK()
	tm.bob.block(tm.cy)
	assert.Equal(t, []feed.Mention{{ID: tm.bob.ID, Name: "Bob"}}, tm.bob.read(post).Mentions)
	tm.ann.Post("/posts", draft("All", JSON{"mentionIds": make([]uuid.UUID, 11)})).Invalid("mentionIds", "too_many")
}

func TestAReplyTellsTheAuthorAndEarlierCommenters(t *testing.T) {
	tm := newTeam(t)
	post := tm.cy.post("Hello")
	tm.ann.comment(post, "First")
	second := tm.bob.comment(post, "Second")
	third := tm.cy.comment(post, "Thanks @Bob", mentioning(tm.bob))
	heard := func() [][]string { return [][]string{tm.ann.heard(), tm.bob.heard(), tm.cy.heard()} }
	assert.Equal(t, [][]string{{"reply سي أحمد", "reply Bob"}, {"mention سي أحمد"}, {"reply Bob", "reply Ann"}}, heard())
	assert.Equal(t, []string{"Thanks @Bob", "Second", "First"}, tm.ann.texts(at(post)+"/comments?limit=2"))

	tm.bob.Patch(atComment(second), JSON{"text": "Second!"}).OK()
	tm.cy.Delete(atComment(third)).OK()
	assert.Equal(t, [][]string{{"reply Bob"}, {}, {"reply Bob", "reply Ann"}}, heard())
	tm.hideAllBy(tm.bob)
	assert.Equal(t, [][]string{{}, {}, {"reply Ann"}}, heard())
}
