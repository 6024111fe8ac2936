package app_test

var teamCalls = callTable{}
