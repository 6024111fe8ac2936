// Package course holds courses and lessons, members' work on them, certificates and reviews.
//
// Writes take their locks in one order: the course, then the member's enrollment, then points.
// Members share the course and an editor holds it alone, so an edit sees every completion before it,
// and every completion after it sees the edit.
package course

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"ttc/internal/feature/access"
	"ttc/internal/feature/course/store"
	"ttc/internal/feature/media"
	"ttc/internal/feature/notification"
	"ttc/internal/feature/points"
	"ttc/internal/feature/settings"
	"ttc/internal/platform/api"
	"ttc/internal/platform/clock"
	"ttc/internal/platform/db"
	"ttc/internal/platform/throttle"
)

// Deps is what the feature needs from the rest of the server.
type Deps struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Media         *media.Service
	Access        *access.Service
	Points        *points.Service
	Notifications *notification.Service
	Settings      *settings.Service
	PublicURL     string
}

// Service is the course feature.
type Service struct {
	deps     Deps
	queries  *store.Queries
	throttle *throttle.Throttle
}

// New makes the Service.
func New(deps Deps) *Service {
	return &Service{deps, store.New(db.Shared(deps.Pool)), throttle.New(deps.Pool, deps.Clock)}
}

// Register adds the feature's operations.
func (s *Service) Register(r *api.Router) {
	member := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Member, Summary: summary}
	}
	api.Handle(r, member("listCourses", "GET /courses", "List published courses with my progress"), s.listCourses)
	api.Handle(r, member("getCourse", "GET /courses/{id}", "Read a course with its lessons"), s.getCourse)
	api.Handle(r, member("getLesson", "GET /lessons/{id}", "Read a lesson with my work on it"), s.getLesson)
	api.HandleEmpty(r, member("startLesson", "POST /lessons/{id}/start", "Make a lesson's course my course in progress"), s.startLesson)
	api.Handle(r, member("completeLesson", "POST /lessons/{id}/complete", "Mark a lesson done, or learn what it still needs"), s.completeLesson)
	api.Handle(r, member("submitQuiz", "POST /lessons/{id}/quiz", "Answer a lesson's quiz"), s.submitQuiz)
	api.Handle(r, member("submitAssignment", "POST /lessons/{id}/assignment", "Hand in a lesson's assignment"), s.submitAssignment)
	api.Handle(r, member("listReviews", "GET /courses/{id}/reviews", "List a course's reviews, newest first"), s.listReviews)
	api.Handle(r, member("saveReview", "PUT /courses/{id}/review", "Write or edit my review"), s.saveReview)
	api.HandleEmpty(r, member("deleteReview", "DELETE /courses/{id}/review", "Delete my review"), s.deleteReview)
	api.Handle(r, member("getCertificate", "GET /courses/{id}/certificate", "Read my certificate for a course"), s.getCertificate)
	api.Handle(r, member("listCertificates", "GET /certificates", "List my certificates, newest first"), s.listCertificates)
	api.Handle(r, api.Op{ID: "verifyCertificate", Route: "GET /certificates/{serial}", Access: api.Public, Summary: "Check a certificate's serial"}, s.verifyCertificate)

	staff := func(id, route, summary string) api.Op {
		return api.Op{ID: id, Route: route, Access: api.Staff, Summary: summary}
	}
	api.Handle(r, staff("listStaffCourses", "GET /staff/courses", "List all courses, drafts and archived ones too"), s.listStaffCourses)
	api.Handle(r, staff("getStaffCourse", "GET /staff/courses/{id}", "Read a course with all its lessons"), s.getStaffCourse)
	api.Handle(r, staff("createCourse", "POST /staff/courses", "Create a draft course"), s.createCourse)
	api.Handle(r, staff("updateCourse", "PUT /staff/courses/{id}", "Save a course"), s.updateCourse)
	api.HandleEmpty(r, staff("reorderCourses", "PUT /staff/courses/order", "Reorder courses"), s.reorderCourses)
	api.Handle(r, staff("publishCourse", "POST /staff/courses/{id}/publish", "Show a course to members"), s.moveCourse(publish))
	api.Handle(r, staff("unpublishCourse", "POST /staff/courses/{id}/unpublish", "Turn a course back into a draft"), s.moveCourse(unpublish))
	api.Handle(r, staff("restoreCourse", "POST /staff/courses/{id}/restore", "Bring an archived course back as a draft"), s.moveCourse(restore))
	api.Handle(r, staff("removeCourse", "DELETE /staff/courses/{id}", "Erase a course, or archive it when it holds progress"), s.removeCourse)

	api.Handle(r, staff("getStaffLesson", "GET /staff/lessons/{id}", "Read a lesson with its right answers"), s.getStaffLesson)
	api.Handle(r, staff("createLesson", "POST /staff/courses/{id}/lessons", "Add a draft lesson at the end of a course"), s.createLesson)
	api.Handle(r, staff("updateLesson", "PUT /staff/lessons/{id}", "Save a lesson with its quiz and assignment"), s.updateLesson)
	api.HandleEmpty(r, staff("reorderLessons", "PUT /staff/courses/{id}/lessons/order", "Reorder a course's lessons"), s.reorderLessons)
	api.Handle(r, staff("publishLesson", "POST /staff/lessons/{id}/publish", "Show a lesson to members"), s.moveLesson(publish))
	api.Handle(r, staff("unpublishLesson", "POST /staff/lessons/{id}/unpublish", "Turn a lesson back into a draft"), s.moveLesson(unpublish))
	api.Handle(r, staff("restoreLesson", "POST /staff/lessons/{id}/restore", "Bring an archived lesson back as a draft"), s.moveLesson(restore))
	api.Handle(r, staff("removeLesson", "DELETE /staff/lessons/{id}", "Erase a lesson, or archive it when it holds progress"), s.removeLesson)

	api.Handle(r, staff("listSubmissions", "GET /staff/submissions", "List the work that waits for a grade, oldest first"), s.listSubmissions)
	api.Handle(r, staff("getSubmission", "GET /staff/submissions/{id}", "Read one member's assignment"), s.getSubmission)
	api.Handle(r, staff("gradeSubmission", "POST /staff/submissions/{id}/grade", "Accept an assignment or send it back"), s.gradeSubmission)
}
