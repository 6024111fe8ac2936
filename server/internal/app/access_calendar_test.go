package app_test

var eventFields = JSON{"title": "Call", "kind": "meeting", "videoLink": "https://meet.example/a", "date": "2099-01-05", "time": "20:00", "minutes": 60}

func (s scene) event() any {
	return field(s.Owner().Post("/staff/events", withID(eventFields)()), "id")
}

var calendarCalls = callTable{
	"listEvents":    func(scene) call { return call{expected: members} },
	"getEvent":      func(s scene) call { return call{members, s.event(), nil} },
	"bookEvent":     func(s scene) call { return call{members, s.event(), nil} },
	"unbookEvent":   func(s scene) call { return call{members, s.event(), nil} },
	"createEvent":   func(scene) call { return call{staff, nil, withID(eventFields)} },
	"getStaffEvent": func(s scene) call { return call{staff, s.event(), nil} },
	"listBookings":  func(s scene) call { return call{staff, s.event(), nil} },
	"setEventState": func(s scene) call { return call{staff, s.event(), JSON{"state": "cancelled"}} },
	"editEvent": func(s scene) call {
		id := s.event()
		fields := field(s.Owner().Get("/staff/events/"+id.(string)), "fields")
		return call{staff, id, JSON{"loaded": fields, "edited": fields}}
	},
}
