package contact

import (
	"fmt"
	"slices"
	"strings"

	"ttc/internal/platform/sheet"
)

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
	c, names := columnsOf(table.Header), sheet.NamesIn(table.Header)
	if !names.Exist() && c[unknown] != nil {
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
	ignored := table.Ignoring(append(slices.Concat(c[company:]...), names.Columns()...))
	err = table.Each(func(row sheet.Row) {
		p := c.person(row, table.Header, names, dates)
		if len(row.Cells) > len(table.Header) {
			p.causes = []Cause{ExtraCells}
		}
		list.entries = append(list.entries, p.entry())
		ignored.Observe(row)
	})
	list.ignoredColumns = ignored.Headers()
	return list, err
}

func (c *columns) person(row sheet.Row, header []string, names sheet.Names, dates sheet.Dates) person {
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
		name:    names.Of(row),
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
