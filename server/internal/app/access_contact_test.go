package app_test

var contactCalls = callTable{}
