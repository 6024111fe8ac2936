package app_test

var goalFields = JSON{"title": "Ten calls", "target": 10, "deadline": "2027-03-10"}

func (s scene) ownGoal() any { return field(s.member.Post("/goals", withID(goalFields)()), "id") }

var goalCalls = callTable{
	"listGoals":  func(scene) call { return call{expected: members} },
	"createGoal": func(scene) call { return call{members, nil, withID(goalFields)} },
	"updateGoal": func(s scene) call { return call{holder, s.ownGoal(), goalFields} },
	"stepGoal":   func(s scene) call { return call{holder, s.ownGoal(), withID(JSON{})} },
	"deleteGoal": func(s scene) call { return call{holder, s.ownGoal(), nil} },
}
