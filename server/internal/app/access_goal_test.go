package app_test

var goalCalls = callTable{}
