package app_test

var moderationCalls = callTable{
	"listBlocks": func(scene) call { return call{expected: members} },
	"block":      func(s scene) call { return call{members, s.Member().ID, nil} },
	"unblock":    func(s scene) call { return call{members, s.Member().ID, nil} },
}
