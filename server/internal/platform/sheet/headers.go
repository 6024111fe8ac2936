package sheet

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"ttc/internal/platform/text"
)

const (
	maxHeaderBytes    = 120
	maxIgnoredColumns = 20
)

// Vocabulary knows the role of a column by its header. The zero Role is an unknown one.
type Vocabulary[Role comparable] map[string]Role

// NewVocabulary takes the headers of each role, parted by commas.
func NewVocabulary[Role comparable](lists map[Role]string) Vocabulary[Role] {
	roles := Vocabulary[Role]{}
	for role, list := range lists {
		for name := range strings.SplitSeq(list, ",") {
			roles[Words(name)] = role
		}
	}
	return roles
}

// With a separator in it, a cell is a whole row that was cut at another.
func canBeHeader(cell string) bool {
	return len(cell) <= maxHeaderBytes && !strings.ContainsAny(cell, "@;\t")
}

// RoleOf looks up a whole header. "Name (required)" is a name.
func (v Vocabulary[Role]) RoleOf(header string) (role Role) {
	if !canBeHeader(header) {
		return role
	}
	beforeRemark, _, _ := strings.Cut(header, "(")
	return cmp.Or(v[Words(header)], v[Words(beforeRemark)])
}

// Mentions tells whether a word of this role stands anywhere in a header, as in "Business Phone 2".
func (v Vocabulary[Role]) Mentions(header string, role Role) bool {
	return canBeHeader(header) && !strings.Contains(header, ",") &&
		slices.ContainsFunc(strings.Fields(Words(header)), func(word string) bool { return v[word] == role })
}

// EmailWords mark a column of email addresses.
const EmailWords = "email, emails, mail, emailaddress, mailadresse, emailadresse, courriel, messagerie, elettronica, الإلكتروني, إيميل, الإيميل"

// Ignored finds the columns that hold something and are not read.
type Ignored struct {
	header  []string
	isKnown []bool
	columns []int
}

// Ignoring watches all columns but those that are read.
func (t *Table) Ignoring(read []int) *Ignored {
	ignored := &Ignored{header: t.Header, isKnown: make([]bool, len(t.Header))}
	for _, column := range read {
		ignored.isKnown[column] = true
	}
	return ignored
}

// Observe learns from one row.
func (ig *Ignored) Observe(row Row) {
	for i, cell := range row.Cells[:min(len(row.Cells), len(ig.header))] {
		if cell != "" && !ig.isKnown[i] {
			ig.isKnown[i], ig.columns = true, append(ig.columns, i)
		}
	}
}

// Headers names the first of them.
func (ig *Ignored) Headers() (headers []string) {
	slices.Sort(ig.columns)
	for _, i := range ig.columns[:min(len(ig.columns), maxIgnoredColumns)] {
		headers = append(headers, cmp.Or(text.Cut(ig.header[i], maxHeaderBytes), "#"+strconv.Itoa(i+1)))
	}
	return headers
}
