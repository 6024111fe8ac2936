package course

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ttc/internal/feature/course/store"
	"ttc/internal/platform/api"
	"ttc/internal/platform/db"
	"ttc/internal/platform/fault"
)

// Quiz is a lesson's questions, without their answers.
type Quiz struct {
	Version      int32          `json:"version" doc:"Goes back with the answers."`
	PassMark     int            `json:"passMark" doc:"Percent."`
	Questions    []QuizQuestion `json:"questions"`
	Passed       bool           `json:"passed" doc:"Whether any of my attempts passed."`
	AttemptCount int32          `json:"attemptCount"`
	BestScore    int32          `json:"bestScore"`
}

// QuizQuestion is a single-choice question.
type QuizQuestion struct {
	ID      uuid.UUID `json:"id" format:"uuid"`
	Prompt  string    `json:"prompt"`
	Options []string  `json:"options"`
}

// QuizAnswers is one attempt at a quiz.
type QuizAnswers struct {
	ID      uuid.UUID `json:"id" format:"uuid" doc:"New for each attempt, the same when sending it again."`
	Version int32     `json:"version"`
	Answers []int32   `json:"answers" minItems:"1" maxItems:"100" doc:"The index of the chosen option, for each question in order."`
}

// QuizResult is how an attempt went.
type QuizResult struct {
	Score          int32   `json:"score" doc:"Percent, rounded down."`
	Passed         bool    `json:"passed"`
	CorrectIndexes []int32 `json:"correctIndexes,omitzero" doc:"Only when this attempt passed."`
	Lesson         Lesson  `json:"lesson" doc:"The lesson after this attempt."`
}

// readQuiz takes the version from a lesson read earlier, so an edit in between can only get the answers refused.
func readQuiz(ctx context.Context, q *store.Queries, lesson store.Lesson, work store.ListWorkRow) (*Quiz, error) {
	rows, err := q.ListQuestions(ctx, lesson.ID)
	quiz := &Quiz{
		Version: lesson.QuizVersion, PassMark: passMark,
		Passed: work.QuizPassed, AttemptCount: work.AttemptCount, BestScore: work.BestScore,
	}
	for _, row := range rows {
		quiz.Questions = append(quiz.Questions, QuizQuestion{row.ID, row.Prompt, row.Options})
	}
	return quiz, err
}

func (s *Service) submitQuiz(ctx context.Context, caller api.Caller, in *api.BodyByID[QuizAnswers]) (result QuizResult, err error) {
	lesson, err := s.study(ctx, caller.ProfileID, in.ID, func(tx pgx.Tx, v *visit) error {
		q := store.New(tx)
		questions, err := q.ListQuestions(ctx, in.ID)
		if err != nil {
			return err
		}
		attempt, err := q.GetAttempt(ctx, in.Body.ID)
		if errors.Is(err, pgx.ErrNoRows) {
			attempt, err = s.addAttempt(ctx, q, v, questions, in.Body)
		}
		if err != nil {
			return err
		}
		if attempt.ProfileID != v.profileID || attempt.LessonID != in.ID {
			return fault.Conflict
		}
		result.Score, result.Passed = attempt.Score, attempt.Passed
		if !attempt.Passed {
			return nil
		}
		if attempt.QuizVersion == v.lesson.QuizVersion {
			for _, question := range questions {
				result.CorrectIndexes = append(result.CorrectIndexes, question.CorrectIndex)
			}
		}
		return s.settleVisit(ctx, tx, v)
	})
	result.Lesson = lesson
	return result, err
}

func (s *Service) addAttempt(ctx context.Context, q *store.Queries, v *visit, questions []store.QuizQuestion, in QuizAnswers) (store.QuizAttempt, error) {
	if !v.lesson.HasQuiz || in.Version != v.lesson.QuizVersion {
		return store.QuizAttempt{}, errQuizChanged
	}
	score, err := scoreAnswers(questions, in.Answers)
	if err != nil {
		return store.QuizAttempt{}, err
	}
	attempt := store.QuizAttempt{
		ID: in.ID, LessonID: v.lesson.ID, ProfileID: v.profileID, QuizVersion: in.Version,
		Score: int32(score), Passed: score >= passMark, At: s.deps.Clock.Now(),
	}
	return attempt, refuseTakenID(q.AddAttempt(ctx, store.AddAttemptParams(attempt)), "quiz_attempts_pkey")
}

func scoreAnswers(questions []store.QuizQuestion, answers []int32) (int, error) {
	if len(answers) < len(questions) {
		return 0, fault.TooFew.On("answers")
	}
	if len(answers) > len(questions) {
		return 0, fault.TooMany.On("answers")
	}
	correct := 0
	for i, question := range questions {
		if answers[i] < 0 || int(answers[i]) >= len(question.Options) {
			return 0, fault.OutOfRange.On(fmt.Sprintf("answers.%d", i))
		}
		if answers[i] == question.CorrectIndex {
			correct++
		}
	}
	return Percent(correct, len(questions)), nil
}

// refuseTakenID answers a conflict when an app-made id already names something else.
func refuseTakenID(err error, primaryKey string) error {
	if db.Violates(err, primaryKey) {
		return fault.Conflict
	}
	return err
}
