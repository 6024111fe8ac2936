package app_test

func (s scene) ownTask() any {
	return field(s.member.Post("/tasks", withID(JSON{"title": "Call Zoé"})()), "id")
}

var taskCalls = callTable{
	"listTasks":  func(scene) call { return call{expected: members} },
	"createTask": func(scene) call { return call{members, nil, withID(JSON{"title": "New"})} },
	"updateTask": func(s scene) call { return call{holder, s.ownTask(), JSON{"title": "Changed"}} },
	"tickTask":   func(s scene) call { return call{holder, s.ownTask(), JSON{"done": true}} },
	"deleteTask": func(s scene) call { return call{holder, s.ownTask(), nil} },
}
