package contact

import (
	"slices"

	"ttc/internal/platform/sheet"
)

// role is what a column holds.
type role int

const (
	unknown role = iota
	personName
	company
	mobile
	phone
	fax
	email
	note
	status
	nextContact
	// label says what kind of number or address the next column holds.
	label
	// anyNumber is "Number", which holds phone numbers only where no other column does.
	anyNumber
	// anotherPerson marks someone else's details, as in "Sponsor's phone".
	anotherPerson
	roleCount
)

var headers = sheet.NewVocabulary(map[role]string{
	company:     "company, organization, organisation, organization name, organization 1 name, société, entreprise, firma, unternehmen, società, azienda, الشركة",
	phone:       "callback, pager, isdn",
	anyNumber:   "number, numéro, nummer, numero, الرقم",
	note:        "note, notes, comment, comments, remarks, remarque, remarques, commentaire, commentaires, notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, nota, commento, commenti, ملاحظة, ملاحظات, الملاحظة, الملاحظات",
	status:      "status, statut, état, stato, الحالة",
	nextContact: "next contact, next contact date, nextContactAt, prochain contact, nächster kontakt, wiedervorlage, prossimo contatto, التواصل القادم",
})

// headerWords name a column wherever they stand in its header, as in "Business Phone 2". The first role wins.
var headerWords = sheet.NewVocabulary(map[role]string{
	label:         "type, label, typ, tipo, display, affiché, angezeigter, visualizzato",
	fax:           "fax, télécopie, فاكس, الفاكس",
	mobile:        "mobile, mobil, mobiltelefon, mobilnummer, mobilfunk, portable, handy, handynummer, natel, cell, cellphone, cellulare, gsm, whatsapp, جوال, الجوال, موبايل, الموبايل, محمول, المحمول, واتساب",
	phone:         "phone, phones, phonenumber, telephone, téléphones, tel, telefon, telefonnummer, rufnummer, festnetz, telefono, هاتف, الهاتف, تليفون, التليفون",
	email:         sheet.EmailWords,
	anotherPerson: "sponsor, sponsors, upline, parrain, marraine, الراعي, assistant, assistent, assistente, spouse, conjoint, emergency, urgence, notfall, emergenza",
})

var wordRoles = []role{anotherPerson, label, fax, mobile, phone, email}

func roleOf(header string) role {
	if sheet.IsName(header) {
		return personName
	}
	if known := headers.RoleOf(header); known != unknown {
		return known
	}
	for _, meaning := range wordRoles {
		if headerWords.Mentions(header, meaning) {
			return meaning
		}
	}
	return unknown
}

// columns holds the columns of each role, in the file's order.
type columns [roleCount][]int

func columnsOf(header []string) (c columns) {
	for i, name := range header {
		meaning := roleOf(name)
		// Of two columns for one thing, the first is read.
		if c[meaning] != nil && slices.Contains([]role{company, status, nextContact}, meaning) {
			meaning = unknown
		}
		c[meaning] = append(c[meaning], i)
	}
	if c[mobile] == nil && c[phone] == nil {
		c[phone], c[anyNumber] = c[anyNumber], nil
	}
	c[unknown], c[anyNumber], c[anotherPerson] = slices.Concat(c[unknown], c[anyNumber], c[anotherPerson]), nil, nil
	return c
}

// scoreHeader counts the columns that an import reads. A header names people or numbers, and holds no number itself.
func scoreHeader(cells []string) (score int) {
	const digitsOfANumber = 6
	isEnough := false
	for _, cell := range cells {
		if len(digitsOf(cell)) >= digitsOfANumber {
			return 0
		}
		switch roleOf(cell) {
		case unknown, anotherPerson:
		case personName:
			// A name outweighs a title such as "Phone list".
			score, isEnough = score+2, true
		case mobile, phone, anyNumber:
			score, isEnough = score+1, true
		default:
			score++
		}
	}
	if !isEnough {
		return 0
	}
	return score
}
