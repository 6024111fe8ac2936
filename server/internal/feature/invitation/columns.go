package invitation

import (
	"slices"
	"strings"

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
	// anyLeader is someone above, who is the sponsor only where no column names one.
	anyLeader
	language
)

var headerWords = sheet.NewVocabulary(map[role]string{
	email:        sheet.EmailWords + ", بريد, البريد",
	sponsorEmail: "sponsoremail, sponsormail",
	anyLeader:    "upline, uplineemail, leader, mentor",
	anySponsor: "sponsor, sponsors, sponsored, sponsorin, referrer, referred, recruiter, recruited, enroller, " +
		"parrain, marraine, parrainé, parrainée, werber, werbers, empfehlungsgeber, presentatore, راعي, الراعي, للراعي, الكفيل, للكفيل",
	language: "language, languages, lang, locale, langue, sprache, lingua, لغة, اللغة",
})

func roleOf(header string) role {
	mentions := func(r role) bool { return headerWords.Mentions(header, r) }
	if mentions(anySponsor) && mentions(email) {
		return sponsorEmail
	}
	for _, r := range []role{sponsorEmail, anySponsor, anyLeader, language, email} {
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

// columnsOf goes by the header, and passes over a column without addresses, such as "Sponsor ID", for one that has some.
func columnsOf(header []string, hasAddresses map[int]bool) columns {
	var byRole [language + 1][]int
	var plainEmail []int
	for i, cell := range header {
		r := roleOf(cell)
		byRole[r] = append(byRole[r], i)
		// A plain "Email" is the person's own, whatever other addresses stand before it.
		if r == email && slices.Contains([]string{"email", "e mail"}, sheet.Words(cell)) {
			plainEmail = append(plainEmail, i)
		}
	}
	best := func(likeliestFirst ...[]int) int {
		found := append(slices.Concat(likeliestFirst...), -1)
		return found[max(0, slices.IndexFunc(found, func(column int) bool { return hasAddresses[column] }))]
	}
	c := columns{sheet.NamesIn(header), best(plainEmail, byRole[email]), best(byRole[sponsorEmail], byRole[anySponsor]), best(byRole[language])}
	if c.sponsor < 0 {
		c.sponsor = best(byRole[anyLeader])
	}
	return c
}

func columnsIn(table *sheet.Table) (columns, error) {
	hasAddresses := map[int]bool{}
	err := table.Each(func(row sheet.Row) {
		for i, cell := range row.Cells {
			if strings.Contains(cell, "@") {
				hasAddresses[i] = true
			}
		}
	})
	return columnsOf(table.Header, hasAddresses), err
}

func (c columns) all() []int {
	return slices.DeleteFunc(append(c.names.Columns(), c.email, c.sponsor, c.language), func(column int) bool { return column < 0 })
}

func scoreHeader(cells []string) int {
	if c := columnsOf(cells, nil); c.names.Exist() && c.email >= 0 {
		return len(c.all())
	}
	return 0
}
