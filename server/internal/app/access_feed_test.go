package app_test

var feedCalls = callTable{}
