package app_test

import (
	"ttc/internal/apptest"
)

var someText = JSON{"text": "Hello"}

func (s scene) postBy(author *apptest.Client) any {
	return field(author.Post("/posts", withID(someText)()), "id")
}

func (s scene) comment() any {
	return field(s.member.Post("/posts/"+s.postBy(s.Owner()).(string)+"/comments", withID(someText)()), "id")
}

var feedCalls = callTable{
	"listPosts":       func(scene) call { return call{expected: members} },
	"listPinnedPosts": func(scene) call { return call{expected: members} },
	"countNewPosts":   func(scene) call { return call{expected: members} },
	"createPost":      func(scene) call { return call{members, nil, withID(someText)} },
	"getPost":         func(s scene) call { return call{members, s.postBy(s.member), nil} },
	"editPost":        func(s scene) call { return call{holder, s.postBy(s.member), JSON{"text": "Changed"}} },
	"deletePost":      func(s scene) call { return call{holder, s.postBy(s.member), nil} },
	"likePost":        func(s scene) call { return call{members, s.postBy(s.member), nil} },
	"unlikePost":      func(s scene) call { return call{members, s.postBy(s.member), nil} },
	"pinPost":         func(s scene) call { return call{staff, s.postBy(s.Owner()), nil} },
	"unpinPost":       func(s scene) call { return call{staff, s.postBy(s.Owner()), nil} },

	"listComments":  func(s scene) call { return call{members, s.postBy(s.member), nil} },
	"createComment": func(s scene) call { return call{members, s.postBy(s.member), withID(someText)} },
	"editComment":   func(s scene) call { return call{holder, s.comment(), JSON{"text": "Changed"}} },
	"deleteComment": func(s scene) call { return call{holder, s.comment(), nil} },

	"getLeaderboard": func(scene) call { return call{expected: members} },
	"getStanding":    func(scene) call { return call{expected: members} },
	"listPointDays":  func(scene) call { return call{expected: members} },
}
