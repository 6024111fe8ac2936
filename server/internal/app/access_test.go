package app_test

import (
	"fmt"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ttc/internal/apptest"
	"ttc/internal/feature/media"
)

var roles = []string{"anonymous", "pending", "rejected", "suspended", "member", "another member", "staff", "owner"}

// outcome holds the status that each of the roles gets. ok is any success.
type outcome [8]int

const ok = 200

var (
	anyone     = outcome{ok, ok, ok, ok, ok, ok, ok, ok}
	signedIn   = outcome{401, ok, ok, ok, ok, ok, ok, ok}
	applicants = outcome{401, ok, ok, 403, ok, ok, ok, ok}
	members    = outcome{401, 403, 403, 403, ok, ok, ok, ok}
	holder     = outcome{401, 403, 403, 403, ok, 404, 404, 404}
	staff      = outcome{401, 403, 403, 403, 403, 403, ok, ok}
)

// call is a valid request. target fills the path's one parameter, or is a whole signed link.
type call struct {
	expected outcome
	target   any
	body     any
}

// callTable says who may do what. It is written by hand, so that it checks the declared access levels.
// A body that is a function is made anew for each role.
type callTable map[string]func(s scene) call

var callTables = []callTable{
	baseCalls, courseCalls, feedCalls, chatCalls, moderationCalls,
	taskCalls, goalCalls, contactCalls, calendarCalls, boardCalls, teamCalls,
	accountCalls, pushCalls, videoCalls, adminCalls, operationsCalls,
}

var baseCalls = callTable{
	"getTeam":      func(scene) call { return call{expected: anyone} },
	"getTeamTexts": func(scene) call { return call{anyone, "ar", nil} },
	"setUp":        func(s scene) call { return call{outcome{409, 409, 409, 409, 409, 409, 409, 409}, nil, s.SetUpBody()} },
	"signUp":       func(scene) call { return call{anyone, nil, func() JSON { return apptest.SignUpBody() }} },
	"signIn": func(s scene) call {
		return call{anyone, nil, JSON{"email": s.member.Email, "password": apptest.Password}}
	},
	"refresh":    func(s scene) call { return call{anyone, nil, JSON{"refreshToken": s.Pending().Tokens().RefreshToken}} },
	"signOut":    func(s scene) call { return call{anyone, nil, JSON{"refreshToken": s.Pending().Tokens().RefreshToken}} },
	"getSponsor": func(s scene) call { return call{anyone, field(s.member.Get("/me"), "sponsorCode"), nil} },

	"getMe":          func(scene) call { return call{expected: signedIn} },
	"updateMe":       func(scene) call { return call{applicants, nil, JSON{"bio": "Hello"}} },
	"listApplicants": func(scene) call { return call{expected: staff} },
	"approveMember":  func(s scene) call { return call{staff, s.Pending().ID, nil} },
	"approveMembers": func(s scene) call { return call{staff, nil, JSON{"ids": []any{s.Pending().ID}}} },
	"rejectMember":   func(s scene) call { return call{staff, s.Pending().ID, JSON{"reason": "No"}} },

	"listLevels":           func(scene) call { return call{expected: members} },
	"saveLevels":           func(s scene) call { return call{staff, nil, s.member.Get("/levels").Body} },
	"listNotifications":    func(scene) call { return call{expected: members} },
	"readAllNotifications": func(scene) call { return call{expected: members} },
	"readNotification": func(s scene) call {
		return call{holder, field(s.member.Get("/notifications"), "items").([]any)[0].(JSON)["id"], nil}
	},
	"getHome":   func(scene) call { return call{expected: members} },
	"getBadges": func(scene) call { return call{expected: members} },

	"presignUpload": func(scene) call {
		return call{applicants, nil, JSON{"purpose": "avatar", "contentType": "image/png", "size": 9}}
	},
	"uploadFile": func(s scene) call { // the link is the permission, and works once
		return call{outcome{ok, 409, 409, 409, 409, 409, 409, 409}, field(s.Owner().Presign(media.BoardPDF, 99), "url"), apptest.PDF(99)}
	},
	"downloadFile": func(s scene) call { return call{anyone, s.Media.URL(s.member.Upload(media.Avatar)), nil} },
}

var pathParameter = regexp.MustCompile(`\{\w+\}`)

func TestEveryOperationAsEveryKindOfPerson(t *testing.T) {
	t.Parallel()
	env := apptest.New(t)
	s := scene{env, env.Member()}
	people := []*apptest.Client{env.Anonymous(), env.Pending(), env.Rejected(), env.Suspended(), s.member, env.Member(), env.Staff(), env.Owner()}
	document := apptest.As[struct {
		Paths map[string]map[string]struct{ OperationID string }
	}](env.Anonymous().Get("/openapi.json"))

	calls := callTable{}
	for _, table := range callTables {
		maps.Copy(calls, table)
	}
	var called []string
	for _, pattern := range slices.Sorted(maps.Keys(document.Paths)) {
		for method, operation := range document.Paths[pattern] {
			id := operation.OperationID
			if !assert.NotNil(t, calls[id], "say in a callTable who may use %s", id) {
				continue
			}
			called = append(called, id)
			c := calls[id](s)
			for i, person := range people {
				answer := c.send(person, strings.ToUpper(method), pattern)
				if answer.Status == http.StatusNoContent {
					answer.Status = ok
				}
				assert.Equal(t, c.expected[i], answer.Status, "%s as %s: %.200s", id, roles[i], answer.Body)
				assert.NotContains(t, string(answer.Body), ":null", "%s as %s", id, roles[i])
				if person != s.member && i < slices.Index(roles, "staff") {
					assert.NotContains(t, string(answer.Body), s.member.Email, "%s as %s", id, roles[i])
				}
			}
		}
	}
	assert.ElementsMatch(t, slices.Collect(maps.Keys(calls)), called)
}

func (c call) send(person *apptest.Client, method, pattern string) *apptest.Response {
	if request, isOwn := c.body.(ownRequest); isOwn {
		return request(person)
	}
	address := fmt.Sprint(c.target)
	if !strings.HasPrefix(address, "http") {
		address = pathParameter.ReplaceAllLiteralString(pattern, address)
	}
	if makeBody, isFresh := c.body.(func() JSON); isFresh {
		return person.Do(method, address, makeBody())
	}
	return person.Do(method, address, c.body)
}
