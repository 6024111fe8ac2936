package app_test

import (
	"maps"

	"github.com/google/uuid"

	"ttc/internal/apptest"
)

// scene makes the items that the access test acts on. What belongs to someone belongs to member.
type scene struct {
	*apptest.Env
	member *apptest.Client
}

type oneLessonCourse struct{ id, lesson string }

var (
	withQuiz       = JSON{"questions": []JSON{{"prompt": "Ready?", "options": []string{"Yes", "No"}, "correctIndex": 0}}}
	withAssignment = JSON{"instructions": "Write"}
)

func field(answer *apptest.Response, name string) any { return apptest.As[JSON](answer)[name] }

func withID(fields JSON) func() JSON {
	return func() JSON {
		body := maps.Clone(fields)
		body["id"] = uuid.New()
		return body
	}
}

func (s scene) draft(lessonFields ...JSON) oneLessonCourse {
	course := oneLessonCourse{uuid.NewString(), uuid.NewString()}
	lesson := JSON{"id": course.lesson, "title": "Lesson"}
	for _, fields := range lessonFields {
		maps.Copy(lesson, fields)
	}
	s.Owner().Post("/staff/courses", JSON{"id": course.id, "title": "Course"}).OK()
	s.Owner().Post("/staff/courses/"+course.id+"/lessons", lesson).OK()
	return course
}

func (s scene) course(lessonFields ...JSON) oneLessonCourse {
	course := s.draft(lessonFields...)
	s.Owner().Post("/staff/lessons/"+course.lesson+"/publish", nil).OK()
	s.Owner().Post("/staff/courses/"+course.id+"/publish", nil).OK()
	return course
}

func (s scene) finishedCourse() string {
	course := s.course()
	s.member.Post("/lessons/"+course.lesson+"/complete", nil).OK()
	return course.id
}

func (s scene) submission() any {
	answer := s.member.Post("/lessons/"+s.course(withAssignment).lesson+"/assignment", withID(JSON{"text": "Done"})())
	return field(answer, "assignment").(JSON)["id"]
}

func (s scene) saveAgain(prefix, id string) call {
	return call{staff, id, s.Owner().Get(prefix + id).OK().Body}
}
