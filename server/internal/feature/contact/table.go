package contact

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"ttc/internal/platform/sheet"
)

const maxIgnoredColumns = 20

// statusByWords knows each status by its code, and by its name in every language.
var statusByWords = func() map[string]Status {
	statuses := map[string]Status{"": Fresh, "followup": FollowUp, "relance": FollowUp, "nouvelle": Fresh, "nuova": Fresh}
	for _, words := range exported {
		for status, name := range words.statuses {
			statuses[sheet.Words(name)] = status
		}
	}
	return statuses
}()

func parseTable(content []byte) (parsed, error) {
	table, err := sheet.Read(content, scoreHeader)
	if err != nil {
		return parsed{}, err
	}
	c := columnsOf(table.Header)
	if !c.hasName() && c[unknown] != nil {
		// The names are likely there, under a word that we don't know.
		return parsed{}, sheet.ErrNoHeader
	}
	var dates sheet.Dates
	if c[nextContact] != nil {
		if err := table.Each(func(row sheet.Row) { dates.Observe(row.Cell(c[nextContact][0])) }); err != nil {
			return parsed{}, err
		}
	}

	var list parsed
	isRead := make([]bool, len(table.Header))
	for meaning, indexes := range c {
		for _, i := range indexes {
			isRead[i] = role(meaning) != unknown
		}
	}
	var ignored []int
	err = table.Each(func(row sheet.Row) {
		p := c.person(row, table.Header, dates)
		if len(row.Cells) > len(table.Header) {
			p.causes = []Cause{ExtraCells}
		}
		list.entries = append(list.entries, p.entry())
		for i, cell := range row.Cells[:min(len(row.Cells), len(isRead))] {
			if cell != "" && !isRead[i] {
				isRead[i], ignored = true, append(ignored, i)
			}
		}
	})
	slices.Sort(ignored)
	for _, i := range ignored[:min(len(ignored), maxIgnoredColumns)] {
		list.ignoredColumns = append(list.ignoredColumns, cmp.Or(cut(table.Header[i], maxName), "#"+strconv.Itoa(i+1)))
	}
	return list, err
}

func (c *columns) person(row sheet.Row, header []string, dates sheet.Dates) person {
	cells := func(roles ...role) (values []string) {
		for _, meaning := range roles {
			for _, i := range c[meaning] {
				if i >= len(row.Cells) {
					break
				}
				if row.Cells[i] != "" {
					values = append(values, row.Cells[i])
				}
			}
		}
		return values
	}
	joined := func(roles ...role) string { return strings.Join(cells(roles...), " ") }
	p := person{
		line:    row.Line,
		name:    cmp.Or(joined(fullName), joined(anyName), joined(namePrefix, givenName, middleName, familyName, nameSuffix)),
		company: joined(company),
		phones:  eachValue(cells(mobile, phone)), faxes: eachValue(cells(fax)), emails: eachValue(cells(email)), notes: cells(note),
	}
	// What cannot be read stays in the note, as it was written.
	keep := func(meaning role, cause Cause) {
		p.notes, p.causes = append(p.notes, fmt.Sprintf("%s: %s", header[c[meaning][0]], joined(meaning))), append(p.causes, cause)
	}
	var isKnown bool
	if p.status, isKnown = statusByWords[sheet.Words(joined(status))]; !isKnown {
		keep(status, UnknownStatus)
	}
	if written := joined(nextContact); written != "" {
		if p.nextContactAt = dates.Read(written); p.nextContactAt == "" {
			keep(nextContact, UnclearDate)
		}
	}
	return p
}

// eachValue parts the cells that hold several, on lines of their own or as Google joins them.
func eachValue(cells []string) (values []string) {
	for _, cell := range cells {
		for value := range strings.SplitSeq(strings.ReplaceAll(cell, ":::", "\n"), "\n") {
			if len(values) < maxValues {
				values = append(values, strings.TrimSpace(value))
			}
		}
	}
	return values
}
