package sheet

import (
	"cmp"
	"maps"
	"slices"
	"strings"
)

type namePart int

const (
	noName namePart = iota
	fullName
	// anyName is "Nom" or "Name": the family name beside a given one, the given name beside a family one, or else the whole.
	anyName
	givenName
	familyName
	// vagueName is "Contact" or "Member", which is the name only where no other column is.
	vagueName
	middleName
	namePrefix
	nameSuffix
)

var nameHeaders = NewVocabulary(map[namePart]string{
	fullName: "full name, fullname, display name, displayname, contact name, member name, nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom, nom du contact, nom du membre, " +
		"vollständiger name, vor- und nachname, anzeigename, nome completo, nome e cognome, cognome e nome, nominativo, الاسم الكامل, الاسم واللقب, الاسم والنسب, اسم العضو",
	anyName: "name, names, nom, noms, namen, nome, nomi, الاسم, اسم",
	vagueName: "contact, contacts, kontakt, contatto, جهة الاتصال, prospect, lead, client, cliente, customer, kunde, kundin, person, personne, persona, العميل, " +
		"member, membre, mitglied, membro, العضو, distributor, distributeur, distributrice",
	givenName:  "first name, firstname, given name, forename, prénom, prénoms, vorname, الاسم الأول, الاسم الشخصي",
	middleName: "middle name, additional name, deuxième prénom, weitere vornamen, zweiter vorname, secondo nome, الاسم الأوسط",
	familyName: "last name, lastname, family name, surname, nom de famille, nachname, familienname, cognome, اسم العائلة, الاسم الأخير, الاسم العائلي, اللقب, النسب",
	namePrefix: "name prefix, prefix",
	nameSuffix: "name suffix, suffix, suffixe, titolo straniero",
})

// IsName tells whether a column with this header can name people by itself.
func IsName(header string) bool {
	part := nameHeaders.RoleOf(header)
	return part >= fullName && part <= vagueName
}

// Names are the columns that make up a person's name.
type Names struct{ columnOf map[namePart]int }

// NamesIn finds them in a header. Of two columns for one part, the first is read.
func NamesIn(header []string) Names {
	n := Names{map[namePart]int{}}
	for i, cell := range slices.Backward(header) {
		n.columnOf[nameHeaders.RoleOf(cell)] = i
	}
	switch {
	case !n.Exist():
		n.reread(vagueName, fullName)
	case n.has(givenName) && !n.has(familyName):
		n.reread(anyName, familyName)
	case n.has(familyName) && !n.has(givenName):
		n.reread(anyName, givenName)
	}
	delete(n.columnOf, noName)
	delete(n.columnOf, vagueName)
	return n
}

func (n Names) has(part namePart) bool {
	_, isThere := n.columnOf[part]
	return isThere
}

func (n Names) reread(part, as namePart) {
	if n.has(part) {
		n.columnOf[as] = n.columnOf[part]
		delete(n.columnOf, part)
	}
}

// Exist tells whether the table names people at all.
func (n Names) Exist() bool {
	return slices.ContainsFunc([]namePart{fullName, anyName, givenName, familyName}, n.has)
}

// Columns lists the columns that are read.
func (n Names) Columns() []int { return slices.Collect(maps.Values(n.columnOf)) }

// Of gives the name in a row.
func (n Names) Of(row Row) string {
	joined := func(parts ...namePart) string {
		var words []string
		for _, part := range parts {
			if column, isThere := n.columnOf[part]; isThere {
				words = append(words, strings.Fields(row.Cell(column))...)
			}
		}
		return strings.Join(words, " ")
	}
	return cmp.Or(joined(fullName), joined(anyName), joined(namePrefix, givenName, middleName, familyName, nameSuffix))
}
