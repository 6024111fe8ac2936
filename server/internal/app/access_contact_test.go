package app_test

func (s scene) ownContact() any {
	return field(s.member.Post("/contacts", withID(JSON{"name": "Zoé"})()), "id")
}

var contactCalls = callTable{
	"listContacts":    func(scene) call { return call{expected: members} },
	"listDueContacts": func(s scene) call { return call{members, s.URL + "/contacts/due?today=2027-03-10", nil} },
	"createContact":   func(scene) call { return call{members, nil, withID(JSON{"name": "New"})} },
	"getContact":      func(s scene) call { return call{holder, s.ownContact(), nil} },
	"updateContact":   func(s scene) call { return call{holder, s.ownContact(), JSON{"name": "Changed"}} },
	"deleteContact":   func(s scene) call { return call{holder, s.ownContact(), nil} },
	"importContacts":  func(scene) call { return call{members, nil, []byte("Name,Phone\nZoé,0612345678\n")} },
	"exportContacts":  func(scene) call { return call{expected: members} },
}
