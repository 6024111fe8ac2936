package app_test

var videoCalls = callTable{}
