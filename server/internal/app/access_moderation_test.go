package app_test

func (s scene) firstOf(path string) any {
	items := field(s.Owner().Get(path), "items").([]any)
	return items[0].(JSON)["id"]
}

var moderationCalls = callTable{
	"listBlocks": func(scene) call { return call{expected: members} },
	"block":      func(s scene) call { return call{members, s.Member().ID, nil} },
	"report": func(s scene) call { // three reports hide it from the fourth
		return call{outcome{401, 403, 403, 403, ok, ok, ok, 404}, nil, JSON{"targetType": "profile", "targetId": s.Member().ID, "reason": "spam"}}
	},
	"listCases": func(scene) call { return call{expected: staff} },
	"getCase": func(s scene) call {
		s.Member().Post("/reports", JSON{"targetType": "profile", "targetId": s.Member().ID, "reason": "spam"}).OK()
		return call{staff, s.firstOf("/staff/reports"), nil}
	},
	"listDecisions": func(scene) call { return call{expected: staff} },
	"decide": func(s scene) call {
		return call{staff, nil, withID(JSON{"action": "warn", "targetType": "profile", "targetId": s.Member().ID, "reason": "Rule 2"})}
	},
	"getDecision": func(s scene) call {
		warning := withID(JSON{"action": "warn", "targetType": "profile", "targetId": s.member.ID, "reason": "Rule 2"})()
		s.Owner().Post("/staff/decisions", warning).OK()
		return call{holder, warning["id"], nil}
	},
	"listWords":     func(scene) call { return call{expected: staff} },
	"addWords":      func(scene) call { return call{staff, nil, JSON{"phrases": []string{"free car"}}} },
	"deleteWord":    func(s scene) call { return call{staff, s.firstOf("/staff/words"), nil} },
	"saveTeamTexts": func(s scene) call { return call{staff, "it", s.Anonymous().Get("/team/texts/it").Body} },
	"unblock":       func(s scene) call { return call{members, s.Member().ID, nil} },
}
