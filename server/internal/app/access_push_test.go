package app_test

var pushCalls = callTable{
	"getPushSettings": func(scene) call { return call{expected: applicants} },
	"setPushTopic":    func(scene) call { return call{applicants, "replies", JSON{"on": false}} },
	"setPushPreview":  func(scene) call { return call{applicants, nil, JSON{"on": true}} },
	"registerPhone":   func(scene) call { return call{applicants, nil, JSON{"token": "ExponentPushToken[a-1]"}} },
	"unregisterPhone": func(scene) call { return call{expected: signedIn} },
}
