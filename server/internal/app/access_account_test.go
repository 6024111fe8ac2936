package app_test

var accountCalls = callTable{}
