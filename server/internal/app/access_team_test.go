package app_test

import "github.com/google/uuid"

func (s scene) recruit() uuid.UUID { return s.Recruit(s.member).ID }

func (s scene) note() any {
	return field(s.member.Post("/downline/"+s.recruit().String()+"/notes", withID(JSON{"text": "Call"})()), "id")
}

func (s scene) assignment() func() JSON {
	return withID(JSON{"title": "Call", "memberIds": []uuid.UUID{s.recruit()}})
}

var teamCalls = callTable{
	"getMyTeam":           func(scene) call { return call{expected: members} },
	"getUplineView":       func(scene) call { return call{expected: members} },
	"listDownline":        func(scene) call { return call{expected: members} },
	"listAttention":       func(scene) call { return call{expected: members} },
	"listAssignedTasks":   func(scene) call { return call{expected: members} },
	"listRecommendations": func(scene) call { return call{expected: members} },
	"getFollowUp":         func(s scene) call { return call{holder, s.recruit(), nil} },
	"listNotes":           func(s scene) call { return call{holder, s.recruit(), nil} },
	"createNote":          func(s scene) call { return call{holder, s.recruit(), withID(JSON{"text": "Call"})} },
	"updateNote":          func(s scene) call { return call{holder, s.note(), JSON{"text": "Visit"}} },
	"deleteNote":          func(s scene) call { return call{holder, s.note(), nil} },
	"assignTask":          func(s scene) call { return call{holder, nil, s.assignment()} },
	"cancelTask": func(s scene) call {
		s.member.Post("/downline/tasks", s.assignment()()).OK()
		return call{holder, field(s.member.Get("/downline/tasks"), "items").([]any)[0].(JSON)["id"], nil}
	},
	"recommendCourse": func(s scene) call {
		return call{holder, nil, JSON{"courseId": s.course().id, "memberIds": []uuid.UUID{s.recruit()}}}
	},
	"withdrawRecommendation": func(s scene) call {
		return call{holder, s.URL + "/downline/" + s.recruit().String() + "/recommendations?courseId=" + s.course().id, nil}
	},
	"changeSponsor": func(s scene) call { return call{staff, s.Member().ID, JSON{"sponsorId": s.member.ID}} },
}
