package contact

import (
	"slices"
	"strings"

	"ttc/internal/platform/sheet"
)

// role is what a column holds.
type role int

const (
	unknown role = iota
	fullName
	// anyName is "Nom" or "Name": the family name beside a given one, the given name beside a family one, or else the whole.
	anyName
	// vagueName is "Contact" or "Client", which is the name only where no other column is.
	vagueName
	givenName
	middleName
	familyName
	namePrefix
	nameSuffix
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
	roleCount
)

var headers = byWords(map[role]string{
	fullName: "full name, fullname, display name, contact name, nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom, nom du contact, " +
		"vollständiger name, vor- und nachname, anzeigename, nome completo, nome e cognome, cognome e nome, nominativo, الاسم الكامل, الاسم واللقب, الاسم والنسب",
	anyName:     "name, names, nom, noms, namen, nome, nomi, الاسم, اسم",
	vagueName:   "contact, contacts, kontakt, contatto, جهة الاتصال, prospect, lead, client, cliente, customer, kunde, kundin, person, personne, persona, العميل",
	givenName:   "first name, firstname, given name, forename, prénom, prénoms, vorname, الاسم الأول, الاسم الشخصي",
	middleName:  "middle name, additional name, deuxième prénom, weitere vornamen, zweiter vorname, secondo nome, الاسم الأوسط",
	familyName:  "last name, lastname, family name, surname, nom de famille, nachname, familienname, cognome, اسم العائلة, الاسم الأخير, الاسم العائلي, اللقب, النسب",
	namePrefix:  "name prefix, prefix",
	nameSuffix:  "name suffix, suffix, suffixe, titolo straniero",
	company:     "company, organization, organisation, organization name, organization 1 name, société, entreprise, firma, unternehmen, società, azienda, الشركة",
	phone:       "number, numéro, nummer, numero, الرقم, callback, pager, isdn",
	note:        "note, notes, comment, comments, remarks, remarque, remarques, commentaire, commentaires, notiz, notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, kommentar, nota, commento, commenti, ملاحظة, ملاحظات, الملاحظة, الملاحظات",
	status:      "status, statut, état, stato, الحالة",
	nextContact: "next contact, next contact date, nextContactAt, prochain contact, nächster kontakt, wiedervorlage, prossimo contatto, التواصل القادم",
})

// headerWords name a column wherever they stand in its header, as in "Business Phone 2". The first role wins.
var headerWords = byWords(map[role]string{
	label:  "type, label, typ, tipo, display, affiché, angezeigter, visualizzato",
	fax:    "fax, télécopie, فاكس, الفاكس",
	mobile: "mobile, mobil, mobiltelefon, mobilnummer, mobilfunk, portable, handy, handynummer, natel, cell, cellphone, cellulare, gsm, whatsapp, جوال, الجوال, موبايل, الموبايل, محمول, المحمول, واتساب",
	phone:  "phone, phones, phonenumber, telephone, téléphones, tel, telefon, telefonnummer, rufnummer, festnetz, telefono, هاتف, الهاتف, تليفون, التليفون",
	email:  "email, mail, courriel, messagerie, elettronica, الإلكتروني",
})

var wordRoles = []role{label, fax, mobile, phone, email}

func byWords(lists map[role]string) map[string]role {
	roles := map[string]role{}
	for meaning, list := range lists {
		for name := range strings.SplitSeq(list, ",") {
			roles[sheet.Words(name)] = meaning
		}
	}
	return roles
}

func roleOf(header string) role {
	const maxHeaderBytes = 120
	// With a separator in it, it is a whole row that was cut at another.
	if len(header) > maxHeaderBytes || strings.ContainsAny(header, "@;\t") {
		return unknown
	}
	words := sheet.Words(header)
	if known, isKnown := headers[words]; isKnown {
		return known
	}
	// "Name (required)" is a name.
	if before, _, hasRemark := strings.Cut(header, "("); hasRemark && headers[sheet.Words(before)] != unknown {
		return headers[sheet.Words(before)]
	}
	if strings.Contains(header, ",") {
		return unknown
	}
	for _, meaning := range wordRoles {
		if slices.ContainsFunc(strings.Fields(words), func(word string) bool { return headerWords[word] == meaning }) {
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
		c[meaning] = append(c[meaning], i)
	}
	if c.hasName() {
		c[unknown] = append(c[unknown], c[vagueName]...)
	} else {
		c[fullName] = c[vagueName]
	}
	c[vagueName] = nil
	// Of two columns for one thing, the first is read.
	for _, single := range []role{fullName, anyName, givenName, middleName, familyName, namePrefix, nameSuffix, company, status, nextContact} {
		if len(c[single]) > 1 {
			c[single], c[unknown] = c[single][:1], append(c[unknown], c[single][1:]...)
		}
	}
	switch hasGiven, hasFamily := c[givenName] != nil, c[familyName] != nil; {
	case hasGiven && !hasFamily:
		c[familyName], c[anyName] = c[anyName], nil
	case hasFamily && !hasGiven:
		c[givenName], c[anyName] = c[anyName], nil
	}
	return c
}

func (c *columns) hasName() bool {
	return len(c[fullName])+len(c[anyName])+len(c[givenName])+len(c[familyName]) > 0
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
		case unknown:
		case fullName, anyName, vagueName, givenName, familyName:
			// A name outweighs a title such as "Phone list".
			score, isEnough = score+2, true
		case mobile, phone:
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
