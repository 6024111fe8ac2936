package course_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
)

func TestOneEditableReviewOnceStarted(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(2)...)
	require.False(t, tm.me.course(id).CanReview)
	tm.me.review(id, 5, "").Fails(409, "course_not_started")
	tm.me.Post(at("/lessons/%s/start", l[0]), nil).OK()
	require.True(t, tm.me.course(id).CanReview)

	tm.me.review(id, 0, "").Invalid("stars", "out_of_range")
	tm.me.review(id, 6, "").Invalid("stars", "out_of_range")
	tm.me.review(id, 4, strings.Repeat("😀", 1001)).Invalid("text", "too_long")
	tm.me.review(id, 4, "a\x00b").Invalid("text", "bad_value")
	for _, response := range apptest.Parallel(10, func(int) *apptest.Response { return tm.me.review(id, 4, "") }) {
		require.False(t, apptest.As[course.OwnReview](response).Edited)
	}
	first := *tm.me.course(id).MyReview

	edited := apptest.As[course.OwnReview](tm.me.review(id, 1, strings.Repeat("😀", 1000)))
	require.Equal(t, first.ID, edited.ID)
	require.True(t, edited.Edited)
	page := tm.me.course(id)
	require.Equal(t, edited, *page.MyReview)
	require.EqualValues(t, 1, page.ReviewCount)
	require.EqualValues(t, 1, page.Rating)

	tm.Member().Delete(at("/courses/%s/review", id)).OK()
	require.NotNil(t, tm.me.course(id).MyReview)
	tm.me.Delete(at("/courses/%s/review", id)).OK()
	page = tm.me.course(id)
	require.Nil(t, page.MyReview)
	require.Zero(t, page.ReviewCount)
	require.Zero(t, page.Rating)
}

func TestReviewsArePagedAndAveraged(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(plain(1)...)
	write := func(author learner, stars int32) {
		author.finish(l...)
		author.review(id, stars, "").OK()
	}
	leaver := learner{tm.Member()}
	write(tm.me, 5)
	write(learner{tm.Member()}, 4)
	write(leaver, 2)
	require.InDelta(t, 3.7, items[course.CourseSummary](tm.me.Get("/courses"))[0].Rating, 0)

	reviews := everyPage[course.Review](tm.me.Client, at("/courses/%s/reviews", id), func() { write(learner{tm.Member()}, 3) })
	require.Equal(t, []int32{2, 4, 5}, pluck(reviews, func(r course.Review) int32 { return r.Stars }))
	require.Equal(t, []bool{false, false, true}, pluck(reviews, func(r course.Review) bool { return r.Mine }))
	require.Equal(t, leaver.Name, reviews[0].Author.DisplayName)

	tm.Exec("DELETE FROM profiles WHERE id = $1", leaver.ID)
	require.InDelta(t, 4, tm.me.course(id).Rating, 0)
}
