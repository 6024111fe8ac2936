package course

import (
	"net/http"

	"ttc/internal/platform/fault"
)

var (
	errLessonLocked      = fault.Define(http.StatusConflict, "lesson_locked")
	errQuizChanged       = fault.Define(http.StatusConflict, "quiz_changed")
	errQuizFirst         = fault.Define(http.StatusConflict, "quiz_first")
	errNoAssignment      = fault.Define(http.StatusConflict, "no_assignment")
	errAlreadyGraded     = fault.Define(http.StatusConflict, "already_graded")
	errSubmissionChanged = fault.Define(http.StatusConflict, "submission_changed")
	errCourseNotStarted  = fault.Define(http.StatusConflict, "course_not_started")
	errNoPublishedLesson = fault.Define(http.StatusConflict, "no_published_lesson")
	errLastLesson        = fault.Define(http.StatusConflict, "last_published_lesson")
	errArchived          = fault.Define(http.StatusConflict, "archived")
	errCourseFull        = fault.Define(http.StatusConflict, "course_full")
)
