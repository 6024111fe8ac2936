package contact

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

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
		emails:  eachValue(cells(email)), notes: cells(note),
	}
	c.addNumbers(&p, row, header)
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

// addNumbers puts mobiles first and faxes last, by their header or by the label before them. What has no digit, such as
// the "yes" of a WhatsApp column, goes in the note.
func (c *columns) addNumbers(p *person, row sheet.Row, header []string) {
	var numbers [roleCount][]string
	for _, meaning := range []role{mobile, phone, fax} {
		for _, i := range c[meaning] {
			if i >= len(row.Cells) {
				break
			}
			cell, kind, name := sheet.OrNothing(row.Cells[i]), meaning, header[i]
			if cell == "" {
				continue
			}
			if _, hasLabel := slices.BinarySearch(c[label], i-1); hasLabel && row.Cells[i-1] != "" {
				name = row.Cells[i-1]
				if labelled := roleOf(name); labelled == mobile || labelled == fax {
					kind = labelled
				}
			}
			if strings.ContainsFunc(cell, unicode.IsDigit) {
				numbers[kind] = append(numbers[kind], cell)
			} else {
				p.notes = append(p.notes, name+": "+cell)
			}
		}
	}
	p.phones, p.faxes = eachValue(slices.Concat(numbers[mobile], numbers[phone])), eachValue(numbers[fax])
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
