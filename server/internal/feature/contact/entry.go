package contact

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"ttc/internal/platform/api"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
)

// parsed is what a file holds.
type parsed struct {
	entries        []entry
	ignoredColumns []string
}

// entry is a row or a card, within the limits of a contact.
type entry struct {
	line int
	ContactDraft
	causes []Cause
}

func (e entry) isSkipped() bool { return len(e.causes) > 0 && slices.Contains(skipping, e.causes[0]) }

func parse(file []byte) (parsed, error) {
	content, err := sheet.OpenList(file, scoreHeader)
	if err != nil {
		return parsed{}, err
	}
	if isVCard(content) {
		return parseCards(content)
	}
	return parseTable(content)
}

// maxValues is how many numbers, addresses or notes of one entry are read. More would not fit its note.
const maxValues = 200

// person is a row or a card as it was written.
type person struct {
	line          int
	name, company string
	phones, faxes []string
	emails, notes []string
	status        Status
	nextContactAt api.Date
	causes        []Cause
}

var (
	roundedNumber = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	wholeNumber   = regexp.MustCompile(`^(\d{7,})[.,]0$`)
)

// entry puts what a contact has no field for in its note.
func (p person) entry() entry {
	phones := distinctPhones(slices.Concat(p.phones, p.faxes))
	var phone string
	if len(phones) > 0 && utf8.RuneCountInString(phones[0]) <= maxPhone {
		phone, phones = phones[0], phones[1:]
	}
	name, company := oneLine(p.name), oneLine(p.company)
	name = cmp.Or(name, company, phone)
	e := entry{line: p.line, ContactDraft: ContactDraft{ContactFields{text.Cut(name, maxName), phone, "", p.nextContactAt}, p.status}, causes: p.causes}
	switch {
	// A line of dashes is nobody.
	case phone == "" && strings.Trim(name, "-_=*`~.#|;, ") == "":
		e.causes = []Cause{NoNameOrPhone}
	case strings.ContainsAny(phone, "eE") && roundedNumber.MatchString(phone):
		e.causes = []Cause{RoundedPhone}
	}
	if e.isSkipped() {
		return e
	}

	details := slices.Concat(phones, p.emails)
	if company != name {
		details = append(details, company)
	}
	if e.Name != name {
		details = slices.Insert(details, 0, name)
	}
	wholeNote := joinDistinct(slices.Concat(p.notes, details))
	if e.Note = wholeNote; utf8.RuneCountInString(wholeNote) > maxNote {
		// The numbers go first, so that it is the prose that is cut.
		e.Note = text.Cut(joinDistinct(slices.Concat(details, p.notes)), maxNote)
	}
	if e.Name != name || e.Note != wholeNote {
		e.causes = append(e.causes, Shortened)
	}
	return e
}

func distinctPhones(written []string) []string {
	var phones, seen []string
	for _, phone := range written[:min(len(written), maxValues)] {
		phone = strings.TrimPrefix(oneLine(text.WesternDigits(strings.Map(withoutDirectionMark, phone))), "'")
		if strings.HasSuffix(phone, ".0") || strings.HasSuffix(phone, ",0") {
			phone = wholeNumber.ReplaceAllString(phone, "$1")
		}
		if same := cmp.Or(digitsOf(phone), phone); phone != "" && !slices.Contains(seen, same) {
			phones, seen = append(phones, phone), append(seen, same)
		}
	}
	return phones
}

func withoutDirectionMark(r rune) rune {
	if r > unicode.MaxASCII && unicode.Is(unicode.Bidi_Control, r) {
		return -1
	}
	return r
}

func oneLine(s string) string { return strings.Join(strings.Fields(s), " ") }

func joinDistinct(lines []string) string {
	var kept []string
	for _, line := range lines {
		if line != "" && len(kept) < maxValues && !slices.Contains(kept, line) {
			kept = append(kept, line)
		}
	}
	return strings.Join(kept, "\n")
}
