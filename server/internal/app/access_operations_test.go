package app_test

var operationsCalls = callTable{}
