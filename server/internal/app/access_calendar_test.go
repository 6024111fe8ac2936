package app_test

var calendarCalls = callTable{}
