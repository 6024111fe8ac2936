package app_test

import (
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/access"
)

// With a cursor, even one past the latest post, the feed is read by the viewer's own query.
const cursorAtEndOfTime = "f_________8AAAAAAAAAAAAAAAAAAAAA"

func TestRequestsThatShareAQueryGetWhatEachGetsAlone(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	people := apptest.Parallel(8, func(int) *apptest.Client { return env.Member() })
	var posts []uuid.UUID
	for i, author := range people {
		posts = append(posts, uuid.New())
		author.Post("/posts", JSON{"id": posts[i], "text": "Hello @" + people[5].Name, "mentionIds": []uuid.UUID{people[5].ID}}).OK()
	}
	people[0].Block(people[1])
	statuses := apptest.Parallel(64, func(i int) int {
		if fan, post := i%8, i/8; fan <= post {
			return people[fan].Put("/posts/"+posts[post].String()+"/like", nil).Status
		}
		return 0
	})
	assert.Equal(t, []int{404, 204}, statuses[8:10])
	people[2].Report(access.Post, posts[7]).OK()
	env.Owner().Decide("hide", access.Post, posts[3]).OK()
	comment := uuid.New()
	people[4].Post("/posts/"+posts[6].String()+"/comments", JSON{"id": comment, "text": "Hi"}).OK()
	env.Owner().Decide("hide", access.Comment, comment).OK()
	env.Owner().Decide("hide", access.Profile, people[5].ID).OK()
	people = append(people, env.Owner())

	for path, aloneQuery := range map[string]string{"/posts": "?cursor=" + cursorAtEndOfTime, "/leaderboard": ""} {
		var alone []string
		for _, person := range people {
			alone = append(alone, string(person.Get(path+aloneQuery).OK().Body))
		}
		require.Len(t, regexp.MustCompile(`"likeCount"|"rank"`).FindAllString(alone[8], 7), 7)
		for i, together := range apptest.Parallel(20*len(people), func(i int) []byte { return people[i%len(people)].Get(path).Body }) {
			require.JSONEq(t, alone[i%len(people)], string(together), "%s as %d", path, i%len(people))
		}
	}
}
