package app_test

var chatCalls = callTable{}
