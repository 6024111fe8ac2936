package course_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ttc/internal/apptest"
	"ttc/internal/feature/course"
)

func TestPassMark(t *testing.T) {
	tm := newTeam(t)
	for _, c := range []struct {
		correct, total int
		score          int32
		passed         bool
	}{{7, 10, 70, true}, {16, 23, 69, false}, {4, 5, 80, true}, {1, 2, 50, false}, {0, 1, 0, false}} {
		id, l := tm.publish(append([]fields{quiz(c.total)}, plain(2)...)...)
		result := tm.me.attempt(l[0], c.correct)
		require.Equal(t, c.score, result.Score)
		require.Equal(t, c.passed, result.Passed)
		require.Equal(t, c.passed, result.Lesson.Completed)
		require.Equal(t, []bool{false, !c.passed, true}, tm.me.locks(id))
		require.Equal(t, map[bool]int{true: 33}[c.passed], result.Lesson.Course.Progress)
	}
}

func TestRightAnswersComeOnlyWithAPass(t *testing.T) {
	tm := newTeam(t)
	id, l := tm.publish(quiz(2))
	for _, response := range []*apptest.Response{
		tm.me.Get(at("/courses/%s", id)), tm.me.Get(at("/lessons/%s", l[0])), tm.me.markDone(l[0]),
		tm.me.Post(at("/lessons/%s/quiz", l[0]), tm.me.answers(l[0], 1)),
	} {
		require.NotRegexp(t, "(?i)correct", string(response.OK().Body))
	}
	require.Equal(t, []int32{1, 1}, tm.me.attempt(l[0], 2).CorrectIndexes)
}

func TestAPassIsPermanent(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(quizAndHomework())
	tm.me.attempt(l[0], 1)
	require.False(t, tm.me.attempt(l[0], 0).Passed)
	harder := quizAndHomework()
	harder.Questions = quiz(5).Questions
	tm.rewrite(l[0], harder).OK()
	lesson := tm.me.lesson(l[0])
	require.True(t, lesson.Quiz.Passed)
	require.EqualValues(t, 100, lesson.Quiz.BestScore)
	require.EqualValues(t, "assignment", lesson.Missing)
}

func TestAnswersToAnEditedQuizRecordNoAttempt(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(quiz(2))
	path, edited := at("/lessons/%s/quiz", l[0]), quiz(2)

	answers := tm.me.answers(l[0], 0)
	edited.Body = "Only the text changed"
	tm.rewrite(l[0], edited).OK()
	tm.me.Post(path, answers).OK()

	answers = tm.me.answers(l[0], 2)
	edited.Questions[1].CorrectIndex = 0
	tm.rewrite(l[0], edited).OK()
	tm.me.Post(path, answers).Fails(409, "quiz_changed")
	require.EqualValues(t, 1, tm.me.lesson(l[0]).Quiz.AttemptCount)
}

func TestAnAttemptSentAgainCountsOnce(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(quiz(2))
	path, answers := at("/lessons/%s/quiz", l[0]), tm.me.answers(l[0], 1)
	for _, response := range apptest.Parallel(10, func(int) *apptest.Response { return tm.me.Post(path, answers) }) {
		require.EqualValues(t, 50, apptest.As[course.QuizResult](response).Score)
	}
	answers.Answers = []int32{1, 1}
	repeat := apptest.As[course.QuizResult](tm.me.Post(path, answers))
	require.False(t, repeat.Passed)
	require.EqualValues(t, 1, repeat.Lesson.Quiz.AttemptCount)

	passing := tm.me.answers(l[0], 2)
	tm.me.Post(path, passing).OK()
	tm.Member().Post(path, passing).Fails(409, "conflict")

	tm.rewrite(l[0], quiz(3)).OK()
	late := apptest.As[course.QuizResult](tm.me.Post(path, passing))
	require.True(t, late.Passed)
	require.Empty(t, late.CorrectIndexes, "the answers belong to another quiz by now")
}

func TestAnswersMustFitTheQuiz(t *testing.T) {
	tm := newTeam(t)
	_, l := tm.publish(quiz(2))
	send := func(choices ...int32) *apptest.Response {
		answers := tm.me.answers(l[0], 0)
		answers.Answers = choices
		return tm.me.Post(at("/lessons/%s/quiz", l[0]), answers)
	}
	send(1).Invalid("answers", "too_few")
	send(1, 1, 1).Invalid("answers", "too_many")
	send(1, 2).Invalid("answers.1", "out_of_range")
	send(-1, 1).Invalid("answers.0", "out_of_range")
	require.Zero(t, tm.me.lesson(l[0]).Quiz.AttemptCount)
}
