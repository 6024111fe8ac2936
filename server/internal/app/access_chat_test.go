package app_test

import "ttc/internal/apptest"

func (s scene) conversationWith(peer *apptest.Client) string {
	return field(s.member.Post("/conversations", JSON{"memberId": peer.ID}), "id").(string)
}

var chatCalls = callTable{
	"listMembers":       func(scene) call { return call{expected: members} },
	"getMember":         func(s scene) call { return call{members, s.member.ID, nil} },
	"listConversations": func(scene) call { return call{expected: members} },
	"openConversation":  func(s scene) call { return call{members, nil, JSON{"memberId": s.Member().ID}} },
	"getConversation":   func(s scene) call { return call{holder, s.conversationWith(s.Member()), nil} },
	"listMessages":      func(s scene) call { return call{holder, s.conversationWith(s.Member()), nil} },
	"sendMessage":       func(s scene) call { return call{holder, s.conversationWith(s.Member()), withID(JSON{"text": "Hello"})} },
	"readMessages":      func(s scene) call { return call{holder, s.conversationWith(s.Member()), JSON{"upTo": 1}} },
}
