package app_test

var taskCalls = callTable{}
