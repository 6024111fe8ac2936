package feed_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/feed"
	"ttc/internal/feature/media"
	"ttc/internal/platform/page"
)

func TestLengthsCountCharacters(t *testing.T) {
	tm := newTeam(t)
	post := tm.ann.post(strings.Repeat("😀", 2000))
	tm.ann.Post("/posts", draft(strings.Repeat("😀", 2001))).Invalid("text", "too_long")
	tm.ann.Post("/posts", draft(" \n")).Invalid("text", "required")
	tm.bob.comment(post, strings.Repeat("😀", 500))
	tm.bob.Post(at(post)+"/comments", draft(strings.Repeat("😀", 501))).Invalid("text", "too_long")
}

func TestARepeatedCreateGivesTheFirstResultAndAnotherPersonsIDIsRefused(t *testing.T) {
	tm := newTeam(t)
	body := draft("Hello @Bob", mentioning(tm.bob), JSON{"imageKey": tm.ann.Upload(media.Post)})
	post := apptest.Parallel(8, func(int) feed.Post { return apptest.As[feed.Post](tm.ann.Post("/posts", body)) })[0].ID
	reply := draft("Hi")
	apptest.Parallel(8, func(int) any { return tm.bob.Post(at(post)+"/comments", reply).OK() })

	assert.Equal(t, []string{"Hello @Bob"}, tm.cy.texts("/posts?"))
	assert.Equal(t, []string{"Hi"}, tm.cy.texts(at(post)+"/comments?"))
	assert.Equal(t, []any{2, []string{"reply Bob"}, []string{"mention Ann"}}, []any{tm.ann.points(), tm.ann.heard(), tm.bob.heard()})

	tm.cy.Post("/posts", body).Fails(409, "conflict")
	tm.cy.Post(at(post)+"/comments", reply).Fails(409, "conflict")
	tm.bob.Post(at(tm.cy.post("Other"))+"/comments", reply).Fails(409, "conflict")
	tm.cy.Post(at(post)+"/comments", body).Fails(409, "conflict")
	tm.cy.Post("/posts", reply).Fails(409, "conflict")
}

func TestAPictureIsKeptReplacedRemovedAndErasedWithItsPost(t *testing.T) {
	tm := newTeam(t)
	tm.ann.Post("/posts", draft("Not mine", JSON{"imageKey": tm.bob.Upload(media.Post)})).Invalid("imageKey", "bad_upload")
	post := tm.ann.post("Look", JSON{"imageKey": tm.ann.Upload(media.Post)})
	edit := func(body JSON) feed.Post { return apptest.As[feed.Post](tm.ann.Patch(at(post), body)) }
	assert.False(t, edit(JSON{"text": "Look"}).Edited)

	first := edit(JSON{"text": "Look!"})
	assert.True(t, first.Edited)
	tm.bob.Get(first.ImageURL).OK()
	second := edit(JSON{"text": "Look!", "imageKey": tm.ann.Upload(media.Post)}).ImageURL
	tm.bob.Get(first.ImageURL).Fails(404, "not_found")
	tm.bob.Get(second).OK()
	assert.Empty(t, edit(JSON{"text": "Look!", "imageKey": ""}).ImageURL)
	tm.bob.Get(second).Fails(404, "not_found")

	third := edit(JSON{"text": "Look!", "imageKey": tm.ann.Upload(media.Post)}).ImageURL
	comment := tm.bob.comment(post, "Nice")
	tm.ann.Delete(at(post)).OK()
	tm.bob.Get(third).Fails(404, "not_found")
	tm.bob.Get(at(post)+"/comments").Fails(404, "not_found")
	assert.ElementsMatch(t, []uuid.UUID{post, comment}, tm.removed)
	assert.Empty(t, tm.ann.heard())
}

func TestPagesStayRightWhilePostsArriveAndTheHintCountsThem(t *testing.T) {
	tm := newTeam(t)
	for i := range 3 {
		tm.ann.post(fmt.Sprint(i))
	}
	first := apptest.As[page.Page[feed.Post]](tm.bob.Get("/posts?limit=2"))
	newer := func(p person) int32 {
		return apptest.As[feed.NewPostCount](p.Get("/posts/new?after=" + first.Items[0].CreatedAt.Format(time.RFC3339Nano))).Count
	}
	assert.Zero(t, newer(tm.bob))
	tm.ann.post("3")
	tm.cy.post("4")
	tm.bob.block(tm.cy)
	assert.Equal(t, []int32{1, 2}, []int32{newer(tm.bob), newer(tm.ann)})
	assert.Equal(t, []string{"0"}, tm.bob.texts("/posts?cursor="+first.NextCursor))
}

func TestSearchForgivesSpellingAndTakesWildcardsLiterally(t *testing.T) {
	tm := newTeam(t)
	for _, text := range []string{"Merci Hélène", "Herr Weiß", "شكرًا أحمد", "مُحَمَّد", "100% a_b"} {
		tm.ann.post(text)
	}
	for q, found := range map[string]string{
		"helene": "Merci Hélène", "WEISS": "Herr Weiß", "احمد": "شكرًا أحمد", "محمد": "مُحَمَّد", "%": "100% a_b", "_": "100% a_b",
	} {
		assert.Equal(t, []string{found}, tm.bob.texts("/posts?q="+url.QueryEscape(q)), q)
	}
}

func TestSearchFindsCommonAndRareWordsInOrder(t *testing.T) {
	tm := newTeam(t)
	tm.Exec(`INSERT INTO posts (id, author_id, text, created_at)
		SELECT gen_random_uuid(), $1, n || CASE WHEN n % 40 = 0 OR n < 8 THEN ' tea' ELSE ' coffee' END, '2027-01-01'::timestamptz - n * interval '1 hour'
		FROM generate_series(1, 200) n`, tm.ann.ID)
	var expected []string
	for _, n := range []int{1, 2, 3, 4, 5, 6, 7, 40, 80, 120, 160, 200} {
		expected = append(expected, fmt.Sprint(n, " tea"))
	}
	assert.Equal(t, expected, tm.bob.texts("/posts?limit=2&q=tea"))
	assert.Equal(t, expected, tm.bob.texts("/posts?limit=2&q=te"))
	assert.Empty(t, tm.bob.texts("/posts?q=x"))
	assert.Len(t, tm.bob.texts("/posts?limit=50&q=coffee"), 188)
}

func TestPastTheRateLimitTheAnswerSaysHowLongToWait(t *testing.T) {
	tm := newTeam(t)
	post := apptest.Parallel(60, func(int) uuid.UUID { return tm.ann.post("Again") })[0]
	assert.InDelta(t, 3600, tm.ann.Post("/posts", draft("Again")).Fails(429, "rate_limited").RetryAfter, 60)
	for range 300 {
		tm.ann.comment(post, "Again")
	}
	tm.ann.Post(at(post)+"/comments", draft("Again")).Fails(429, "rate_limited")
	tm.bob.post("Not me")
	tm.Clock.Advance(time.Hour)
	tm.ann.post("Later")
}

func TestAnAnnouncementNotifiesEveryoneOnceAndPassesBlocks(t *testing.T) {
	tm := newTeam(t)
	staff := person{tm.Staff(JSON{"displayName": "Kim"})}
	tm.bob.block(staff)
	pin := func(id uuid.UUID) string { return "/staff" + at(id) + "/pin" }
	tm.ann.Post("/posts", draft("Me too", JSON{"pinned": true})).Fails(403, "forbidden")
	staff.Put(pin(tm.ann.post("By a member")), nil).Fails(409, "not_by_staff")
	plain, news := staff.post("Plain"), staff.post("News", JSON{"pinned": true})
	assert.Empty(t, tm.ann.heard(), "the request leaves the telling to a chore")
	assert.Equal(t, []string{"News", "By a member"}, tm.bob.texts("/posts?"))

	apptest.Parallel(4, func(int) any { return assert.NoError(t, tm.Chores.RunOnce(t.Context())) })
	staff.Delete(pin(news)).OK()
	assert.Empty(t, tm.bob.texts("/posts/pinned?"))
	staff.Put(pin(news), nil).OK()
	require.NoError(t, tm.Chores.RunOnce(t.Context()))
	assert.Equal(t, [][]string{{"announcement Kim"}, {"announcement "}, {}}, [][]string{tm.ann.heard(), tm.bob.heard(), staff.heard()})
	assert.Empty(t, tm.bob.read(news).Author.DisplayName)

	tm.Owner().Put(pin(plain), nil).OK()
	assert.Equal(t, []string{"Plain", "News"}, tm.bob.texts("/posts/pinned?limit=1"))
	staff.Delete(at(news)).OK()
	assert.Empty(t, tm.ann.heard())
}
