package invitation

import (
	"cmp"
	"errors"
	"net/http"
	"net/mail"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"ttc/internal/platform/api"
	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
)

const (
	minName, maxName = 2, 60
	// maxQuoted is how much of a cell a remark repeats.
	maxQuoted = 80
)

var errNoHeader = fault.Define(http.StatusUnprocessableEntity, "no_member_header")

var languageNames = sheet.NewVocabulary(map[api.Language]string{
	"fr": "fr, fra, fre, français, french, französisch, francese, الفرنسية, فرنسية, فرنسي",
	"en": "en, eng, english, anglais, englisch, inglese, الإنجليزية, الإنكليزية, إنجليزية, إنجليزي",
	"de": "de, deu, ger, deutsch, german, allemand, tedesco, الألمانية, ألمانية, ألماني",
	"it": "it, ita, italiano, italian, italien, italienisch, الإيطالية, إيطالية, إيطالي",
	"ar": "ar, ara, العربية, عربية, عربي, arabic, arabe, arabisch, arabo",
})

// person is a row of the file, and what is to become of it.
type person struct {
	line                      int
	name, email, sponsorEmail string
	language                  api.Language

	// fault is why the row is left out, and doubts are what is imported otherwise than it stood.
	fault     ImportCause
	doubts    []ImportCause
	otherLine int

	id uuid.UUID
	// The sponsor is another row, or someone whom the team already has.
	above   *person
	sponsor known
}

type list struct {
	people         []*person
	hasSponsors    bool
	ignoredColumns []string
}

func parse(file []byte, usual api.Language) (list, error) {
	table, err := tableIn(file)
	if errors.Is(err, sheet.ErrNoHeader) {
		return list{}, errNoHeader
	} else if err != nil {
		return list{}, err
	}
	c, err := columnsIn(table)
	if err != nil {
		return list{}, err
	}
	ignored := table.Ignoring(c.all())
	var people []*person
	err = table.Each(func(row sheet.Row) {
		p := c.person(row, usual)
		if len(row.Cells) > len(table.Header) {
			p.fault = ExtraCells
		}
		people = append(people, p)
		ignored.Observe(row)
	})
	return list{people, c.sponsor >= 0, ignored.Headers()}, err
}

func tableIn(file []byte) (*sheet.Table, error) {
	content, err := sheet.OpenList(file, scoreHeader)
	if err != nil {
		return nil, err
	}
	return sheet.Read(content, scoreHeader)
}

func (c columns) person(row sheet.Row, usual api.Language) *person {
	name, spoken := c.names.Of(row), sheet.OrNothing(row.Cell(c.language))
	// The first word serves for "fr-FR" and "English (UK)" too.
	code, _, _ := strings.Cut(sheet.Words(spoken), " ")
	p := &person{
		line: row.Line, name: text.Cut(name, maxName), language: cmp.Or(languageNames[code], usual),
		email: addressIn(row.Cell(c.email)), sponsorEmail: addressIn(sheet.OrNothing(row.Cell(c.sponsor))),
	}
	switch {
	case !text.IsEmail(p.email):
		p.fault = BadEmail
	case utf8.RuneCountInString(name) < minName:
		p.fault = NoName
	}
	if p.name != name {
		p.doubts = append(p.doubts, Shortened)
	}
	if spoken != "" && languageNames[code] == "" {
		p.doubts = append(p.doubts, UnknownLanguage)
	}
	return p
}

// addressIn also reads an address as mail programs copy it: "Zoé <zoe@example.org>" or "mailto:zoe@example.org".
func addressIn(cell string) string {
	address := text.CanonicalEmail(cell)
	if strings.HasSuffix(address, ">") {
		if parsed, err := mail.ParseAddress(address); err == nil {
			return parsed.Address
		}
	}
	return strings.TrimPrefix(address, "mailto:")
}
