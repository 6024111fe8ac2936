package app_test

import "ttc/internal/apptest"

// What would end the cast's accounts is sent with a wrong password or code, which only those who are let in get to hear.
var (
	signedInAndWrong = outcome{401, 422, 422, 422, 422, 422, 422, 422}
	owner            = outcome{401, 403, 403, 403, 403, 403, 403, ok}
)

var accountCalls = callTable{
	"changePassword": func(scene) call {
		return call{signedIn, nil, JSON{"currentPassword": apptest.Password, "password": apptest.Password}}
	},
	"changeEmail": func(scene) call {
		return call{signedInAndWrong, nil, JSON{"email": "new@team.example", "password": "wrong"}}
	},
	"confirmEmail":  func(scene) call { return call{signedInAndWrong, nil, JSON{"code": "wrong"}} },
	"deleteAccount": func(scene) call { return call{signedInAndWrong, nil, JSON{"password": "wrong"}} },

	"getRecovery": func(scene) call { return call{expected: anyone} },
	"requestResetCode": func(s scene) call { // there is no mail server
		return call{outcome{409, 409, 409, 409, 409, 409, 409, 409}, nil, JSON{"email": s.member.Email}}
	},
	"resetPassword": func(s scene) call { // the code is the permission, and works once
		person := s.Pending()
		code := field(s.Owner().Post("/staff/reset-codes", JSON{"memberId": person.ID, "password": apptest.Password}), "code")
		return call{outcome{ok, 422, 422, 422, 422, 422, 422, 422}, nil, JSON{"email": person.Email, "code": code, "password": apptest.Password}}
	},
	"issueResetCode": func(s scene) call {
		return call{owner, nil, JSON{"memberId": s.member.ID, "password": apptest.Password}}
	},
	"listIssuedCodes": func(scene) call { return call{expected: signedIn} },

	"listDevices":         func(scene) call { return call{expected: signedIn} },
	"signOutOtherDevices": func(scene) call { return call{expected: signedIn} },
	"signOutDevice": func(s scene) call {
		s.Anonymous().Post("/auth/signin", JSON{"email": s.member.Email, "password": apptest.Password}).OK()
		return call{outcome{401, 404, 404, 404, ok, 404, 404, 404}, apptest.Items[JSON](s.member, "/account/devices")[0]["id"], nil}
	},

	"prepareExport":  func(scene) call { return call{expected: signedIn} },
	"downloadExport": func(s scene) call { return call{anyone, field(s.Pending().Post("/account/export", nil), "url"), nil} },
	"searchAccounts": func(scene) call { return call{expected: owner} },
	"handOver": func(s scene) call {
		return call{outcome{401, 403, 403, 403, 403, 403, 403, 422}, nil, JSON{"memberId": s.member.ID, "password": "wrong"}}
	},
}
