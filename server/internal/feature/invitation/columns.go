package invitation

import (
	"slices"

	"ttc/internal/platform/sheet"
)

// role is what a column holds.
type role int

const (
	unknown role = iota
	email
	// sponsorEmail says so in its header, where anySponsor says "Sponsor" or "Sponsor's name".
	sponsorEmail
	anySponsor
	language
)

var headerWords = sheet.NewVocabulary(map[role]string{
	email:        sheet.EmailWords + ", بريد, البريد",
	sponsorEmail: "sponsoremail, sponsormail, uplineemail",
	anySponsor: "sponsor, sponsors, sponsored, sponsorin, upline, referrer, referred, recruiter, recruited, enroller, leader, mentor, " +
		"parrain, marraine, parrainé, parrainée, werber, werbers, empfehlungsgeber, presentatore, راعي, الراعي, للراعي, الكفيل, للكفيل",
	language: "language, languages, lang, locale, langue, sprache, lingua, لغة, اللغة",
})

func roleOf(header string) role {
	mentions := func(r role) bool { return headerWords.Mentions(header, r) }
	if mentions(anySponsor) && mentions(email) {
		return sponsorEmail
	}
	for _, r := range []role{sponsorEmail, anySponsor, language, email} {
		if mentions(r) {
			return r
		}
	}
	return unknown
}

// columns are those that an import reads. A missing one is -1.
type columns struct {
	names                    sheet.Names
	email, sponsor, language int
}

func columnsOf(header []string) columns {
	first := func(r role) int { return slices.IndexFunc(header, func(cell string) bool { return roleOf(cell) == r }) }
	c := columns{sheet.NamesIn(header), first(email), first(sponsorEmail), first(language)}
	// A plain "Email" is the person's own, whatever other addresses stand before it.
	if plain := slices.IndexFunc(header, func(cell string) bool { return slices.Contains([]string{"email", "e mail"}, sheet.Words(cell)) }); plain >= 0 {
		c.email = plain
	}
	if c.sponsor < 0 {
		c.sponsor = first(anySponsor)
	}
	return c
}

func (c columns) all() []int {
	return slices.DeleteFunc(append(c.names.Columns(), c.email, c.sponsor, c.language), func(column int) bool { return column < 0 })
}

func scoreHeader(cells []string) int {
	if c := columnsOf(cells); c.names.Exist() && c.email >= 0 {
		return len(c.all())
	}
	return 0
}
