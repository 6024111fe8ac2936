package app_test

import "ttc/internal/apptest"

var operationsCalls = callTable{
	"getServerStatus": func(scene) call { return call{expected: staff} },
	"requestBackup":   func(scene) call { return call{expected: owner} },
	"showRecoveryKey": func(scene) call { return call{owner, nil, JSON{"password": apptest.Password}} },
}
