package app_test

var adminCalls = callTable{}
