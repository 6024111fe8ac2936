package app_test

var pushCalls = callTable{}
