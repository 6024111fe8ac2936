package app_test

var courseCalls = callTable{
	"listCourses":    func(scene) call { return call{expected: members} },
	"getCourse":      func(s scene) call { return call{members, s.course().id, nil} },
	"getLesson":      func(s scene) call { return call{members, s.course().lesson, nil} },
	"startLesson":    func(s scene) call { return call{members, s.course().lesson, nil} },
	"completeLesson": func(s scene) call { return call{members, s.course().lesson, nil} },
	"submitQuiz": func(s scene) call {
		lesson := s.course(withQuiz).lesson
		version := field(s.member.Get("/lessons/"+lesson), "quiz").(JSON)["version"]
		return call{members, lesson, withID(JSON{"version": version, "answers": []int{0}})}
	},
	"submitAssignment": func(s scene) call {
		return call{members, s.course(withAssignment).lesson, withID(JSON{"text": "Done"})}
	},
	"listReviews": func(s scene) call { return call{members, s.course().id, nil} },
	"saveReview": func(s scene) call { // the others have not started the course
		return call{outcome{401, 403, 403, 403, ok, 409, 409, 409}, s.finishedCourse(), withID(JSON{"stars": 5})}
	},
	"deleteReview":     func(s scene) call { return call{members, s.finishedCourse(), nil} },
	"listCertificates": func(scene) call { return call{expected: members} },
	"getCertificate":   func(s scene) call { return call{holder, s.finishedCourse(), nil} },
	"verifyCertificate": func(s scene) call {
		return call{anyone, field(s.member.Get("/courses/"+s.finishedCourse()+"/certificate"), "serial"), nil}
	},

	"listStaffCourses": func(scene) call { return call{expected: staff} },
	"getStaffCourse":   func(s scene) call { return call{staff, s.course().id, nil} },
	"createCourse":     func(scene) call { return call{staff, nil, withID(JSON{"title": "New"})} },
	"updateCourse":     func(s scene) call { return s.saveAgain("/staff/courses/", s.course().id) },
	"reorderCourses":   func(s scene) call { return call{staff, nil, JSON{"ids": []string{s.course().id}}} },
	"publishCourse":    func(s scene) call { return call{staff, s.course().id, nil} },
	"unpublishCourse":  func(s scene) call { return call{staff, s.course().id, nil} },
	"restoreCourse":    func(s scene) call { return call{staff, s.course().id, nil} },
	"removeCourse":     func(s scene) call { return call{staff, s.course().id, nil} },
	"getStaffLesson":   func(s scene) call { return call{staff, s.course(withQuiz).lesson, nil} },
	"createLesson":     func(s scene) call { return call{staff, s.course().id, withID(JSON{"title": "New"})} },
	"updateLesson":     func(s scene) call { return s.saveAgain("/staff/lessons/", s.course().lesson) },
	"reorderLessons": func(s scene) call {
		course := s.course()
		return call{staff, course.id, JSON{"ids": []string{course.lesson}}}
	},
	"publishLesson":   func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"unpublishLesson": func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"restoreLesson":   func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"removeLesson":    func(s scene) call { return call{staff, s.draft().lesson, nil} },
	"listSubmissions": func(scene) call { return call{expected: staff} },
	"getSubmission":   func(s scene) call { return call{staff, s.submission(), nil} },
	"gradeSubmission": func(s scene) call { // the second grader is told
		return call{outcome{401, 403, 403, 403, 403, 403, ok, 409}, s.submission(), JSON{"revision": 1, "status": "graded"}}
	},
}
