package course

import (
	"math"
	"slices"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"ttc/internal/feature/course/store"
	"ttc/internal/platform/api"
)

const (
	passMark   = 70
	maxLessons = 500
)

// Percent rounds down, so that 100 means finished and a score shown as 70 has passed.
func Percent(part, whole int) int {
	if whole == 0 {
		return 0
	}
	return part * 100 / whole
}

func averageRating(stars, reviews int32) float64 {
	if reviews == 0 {
		return 0
	}
	return math.Round(float64(stars)*10/float64(reviews)) / 10
}

// Missing is the next thing that a lesson waits for.
type Missing string

const (
	missingMarkDone   Missing = "mark_done"
	missingQuiz       Missing = "quiz"
	missingAssignment Missing = "assignment"
	missingGrade      Missing = "grade"
	missingRedo       Missing = "redo"
)

// Schema implements huma.SchemaProvider.
func (Missing) Schema(huma.Registry) *huma.Schema {
	return api.Enum(missingMarkDone, missingQuiz, missingAssignment, missingGrade, missingRedo)
}

func whatIsMissing(hasQuiz, hasAssignment bool, work store.ListWorkRow) Missing {
	status := AssignmentStatus(work.AssignmentStatus)
	switch {
	case hasQuiz && !work.QuizPassed:
		return missingQuiz
	case !hasAssignment || status == graded:
		return missingMarkDone
	case status == submitted:
		return missingGrade
	case status == redo:
		return missingRedo
	}
	return missingAssignment
}

// LessonSummary is a lesson's line in its course.
type LessonSummary struct {
	ID            uuid.UUID `json:"id" format:"uuid"`
	Title         string    `json:"title"`
	Order         int       `json:"order" doc:"From 1, among the published lessons."`
	Locked        bool      `json:"locked"`
	Completed     bool      `json:"completed"`
	HasVideo      bool      `json:"hasVideo"`
	VideoSeconds  int32     `json:"videoSeconds,omitzero"`
	HasQuiz       bool      `json:"hasQuiz"`
	HasAssignment bool      `json:"hasAssignment"`
}

// outline is a course's published lessons as one member sees them.
type outline []LessonSummary

func outlineOf(course store.GetCourseRow) outline {
	lessons := make(outline, len(course.LessonIds))
	for i, id := range course.LessonIds {
		completed := course.LessonCompleted[i]
		lessons[i] = LessonSummary{
			ID: id, Title: course.LessonTitles[i], Order: i + 1,
			Completed: completed, Locked: !completed && i > 0 && !course.LessonCompleted[i-1],
			HasVideo: course.LessonVideoSeconds[i] > 0, VideoSeconds: course.LessonVideoSeconds[i],
			HasQuiz: course.LessonQuizzes[i], HasAssignment: course.LessonAssignments[i],
		}
	}
	return lessons
}

func (o outline) find(matches func(LessonSummary) bool) *LessonSummary {
	if i := slices.IndexFunc(o, matches); i >= 0 {
		return &o[i]
	}
	return nil
}

// firstUnfinished is never locked, since all before it are completed.
func (o outline) firstUnfinished() *LessonSummary {
	return o.find(func(lesson LessonSummary) bool { return !lesson.Completed })
}

// after is the lesson that follows, or from the last one, a lesson left unfinished earlier.
func (o outline) after(current LessonSummary) *LessonSummary {
	if current.Order < len(o) {
		return &o[current.Order]
	}
	return o[:len(o)-1].firstUnfinished()
}

func (o outline) completedCount() (count int) {
	for _, lesson := range o {
		if lesson.Completed {
			count++
		}
	}
	return count
}
