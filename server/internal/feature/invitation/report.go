package invitation

import (
	"github.com/danielgtaylor/huma/v2"

	"ttc/internal/platform/api"
	"ttc/internal/platform/text"
)

const (
	maxLinesOfCause = 200
	sampleSize      = 3
)

// ImportCause is why a line is left out, or imported otherwise than it stood.
type ImportCause string

// The causes.
const (
	SponsorLoop     ImportCause = "sponsor_loop"
	UnknownSponsor  ImportCause = "unknown_sponsor"
	BadEmail        ImportCause = "bad_email"
	NoName          ImportCause = "no_name"
	ExtraCells      ImportCause = "extra_cells" // more cells than the header, so the columns may have slipped
	SponsorLeftOut  ImportCause = "sponsor_left_out"
	Duplicate       ImportCause = "duplicate"
	UnknownLanguage ImportCause = "unknown_language"
	Shortened       ImportCause = "shortened"
	AlreadyMember   ImportCause = "already_member"
	AlreadyInvited  ImportCause = "already_invited"
)

var gravestFirst = []ImportCause{
	SponsorLoop, UnknownSponsor, BadEmail, NoName, ExtraCells, SponsorLeftOut, Duplicate, UnknownLanguage, Shortened, AlreadyMember, AlreadyInvited,
}

// Schema implements huma.SchemaProvider.
func (ImportCause) Schema(huma.Registry) *huma.Schema { return api.Enum(gravestFirst...) }

// ImportLine is a line of the file, as it was read.
type ImportLine struct {
	Line         int          `json:"line"`
	Name         string       `json:"name"`
	Email        string       `json:"email"`
	SponsorEmail string       `json:"sponsorEmail"`
	Language     api.Language `json:"language"`
	OtherLine    int          `json:"otherLine,omitzero" doc:"The first of two duplicates, the next in a loop, or the one that holds a branch back."`
}

// ImportFinding gathers the lines with one cause.
type ImportFinding struct {
	Cause   ImportCause  `json:"cause"`
	Skipped bool         `json:"skipped"`
	Count   int          `json:"count"`
	Lines   []ImportLine `json:"lines" doc:"The first 200."`
}

// MemberImport says what becomes of a file.
type MemberImport struct {
	Invited        int             `json:"invited"`
	Skipped        int             `json:"skipped"`
	Sample         []ImportLine    `json:"sample" doc:"The first few who are invited."`
	Findings       []ImportFinding `json:"findings" doc:"The gravest first."`
	HasSponsors    bool            `json:"hasSponsors" doc:"Whether a column of sponsors was found."`
	IgnoredColumns []string        `json:"ignoredColumns" doc:"The first columns that held something and were not read."`
}

func (l list) report() MemberImport {
	report := MemberImport{HasSponsors: l.hasSponsors, IgnoredColumns: l.ignoredColumns}
	findings := map[ImportCause]ImportFinding{}
	note := func(p *person, cause ImportCause) {
		found := findings[cause]
		if len(found.Lines) < maxLinesOfCause {
			found.Lines = append(found.Lines, p.shown())
		}
		findings[cause] = ImportFinding{cause, p.fault != "", found.Count + 1, found.Lines}
	}
	for _, p := range l.people {
		if p.fault != "" {
			report.Skipped++
			note(p, p.fault)
			continue
		}
		if report.Invited++; report.Invited <= sampleSize {
			report.Sample = append(report.Sample, p.shown())
		}
		for _, cause := range p.doubts {
			note(p, cause)
		}
	}
	for _, cause := range gravestFirst {
		if found, isFound := findings[cause]; isFound {
			report.Findings = append(report.Findings, found)
		}
	}
	return report
}

func (p *person) shown() ImportLine {
	return ImportLine{p.line, p.name, text.Cut(p.email, maxQuoted), text.Cut(p.sponsorEmail, maxQuoted), p.language, p.otherLine}
}
