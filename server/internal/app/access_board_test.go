package app_test

var boardCalls = callTable{}
