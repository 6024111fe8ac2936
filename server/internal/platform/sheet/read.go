package sheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"ttc/internal/platform/text"
)

const (
	// maxTitleRows is how many rows may stand above the header.
	maxTitleRows = 30
	// maxRowBytes bounds the memory of one row, and ends the search for a missing quotation mark.
	maxRowBytes = 256 << 10
)

// Row is a row that holds something. Its cells are tidy, and empty ones at its end are left out.
type Row struct {
	Line  int
	Cells []string
}

// Cell gives a column's cell, and nothing where the row has none.
func (r Row) Cell(column int) string {
	if column < 0 || column >= len(r.Cells) {
		return ""
	}
	return r.Cells[column]
}

// Table is a table whose header has been found.
type Table struct {
	// Header keeps the empty cells at its end, which are columns without a name.
	Header []string
	score  int
	rest   reader
}

// Score counts the columns that an importer knows in a row, and is 0 for a row that cannot be its header.
type Score func(cells []string) int

// Read finds the table in what Open gave. The separator and the header are those that score highest.
func Read(content []byte, score Score) (*Table, error) {
	var table *Table
	best := 0
	// On a tie the rarer separator wins, so that a lone column keeps its commas.
	for _, separator := range "\t;," {
		rows := newReader(content, separator)
		for range maxTitleRows {
			row, err := rows.next()
			if err != nil {
				break
			}
			if points := score(row.Cells); points > best {
				best, table = points, &Table{slices.Clone(row.Cells), points, rows.fork()}
			}
		}
	}
	if table == nil {
		return nil, ErrNoHeader
	}
	return table, nil
}

// Each visits the rows below the header, but not a header that is repeated. It stops past MaxRows.
// A row's cells are reused for the next.
func (t *Table) Each(visit func(Row)) error {
	header, rows := withoutEmptyEnd(t.Header), t.rest.fork()
	for count := 0; ; {
		row, err := rows.next()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if row.Cells = withoutEmptyEnd(row.Cells); slices.Equal(row.Cells, header) {
			continue
		}
		if count++; count > MaxRows {
			return ErrTooManyRows
		}
		visit(row)
	}
}

func withoutEmptyEnd(cells []string) []string {
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	return cells
}

// reader gives the rows of some text that starts after linesBefore lines.
type reader struct {
	content     []byte
	linesBefore int
	source      *io.LimitedReader
	records     *csv.Reader
}

func newReader(content []byte, separator rune) reader {
	source := &io.LimitedReader{R: bytes.NewReader(content)}
	records := newRecords(source, separator)
	// People type 5" and Jean "JP" Roux without doubling the marks.
	records.LazyQuotes = true
	return reader{content: content, source: source, records: records}
}

func newRecords(source io.Reader, separator rune) *csv.Reader {
	records := csv.NewReader(source)
	records.Comma, records.FieldsPerRecord, records.ReuseRecord, records.TrimLeadingSpace = separator, -1, true, separator != '\t'
	return records
}

// fork starts another reader where this one stands.
func (r reader) fork() reader {
	offset := r.records.InputOffset()
	rest := newReader(r.content[offset:], r.records.Comma)
	rest.linesBefore = r.linesBefore + bytes.Count(r.content[:offset], []byte("\n"))
	return rest
}

func (r reader) next() (Row, error) {
	for {
		start := r.records.InputOffset()
		// Empty lines count for nothing.
		rest := bytes.TrimLeft(r.content[start:], "\n")
		r.source.N = int64(len(r.content[start:])-len(rest)) + maxRowBytes
		cells, err := r.records.Read()
		if err != nil {
			return Row{}, err
		}
		line, _ := r.records.FieldPos(0)
		line += r.linesBefore
		if r.source.N == 0 || r.hasSwallowedLines(cells, r.content[start:r.records.InputOffset()]) {
			return Row{}, AtLine(unclosedQuote, line)
		}
		for i, cell := range cells {
			// Cell by cell, since rows from two programs can end up in one file.
			cells[i] = unguard(text.Tidy(Decode(strings.ReplaceAll(cell, breakInCell, "\n"))))
		}
		if len(withoutEmptyEnd(cells)) > 0 {
			return Row{line, cells}, nil
		}
	}
}

// hasSwallowedLines tells a cell of several lines from a lone quotation mark, which would hide the rows after it.
func (r reader) hasSwallowedLines(cells []string, raw []byte) bool {
	if !slices.ContainsFunc(cells, func(cell string) bool { return strings.Contains(cell, "\n") }) {
		return false
	}
	_, err := newRecords(bytes.NewReader(raw), r.records.Comma).Read()
	return err != nil
}

var letterForms = strings.NewReplacer("ß", "ss", "ة", "ه", "ى", "ي", "ـ", "")

// Words is the form in which headers and fixed values are compared: words without case, accents or punctuation.
func Words(cell string) string {
	plain := strings.Map(func(r rune) rune {
		switch {
		case unicode.Is(unicode.Mn, r):
			return -1
		case unicode.IsLetter(r) || unicode.IsDigit(r):
			return unicode.ToLower(r)
		}
		return ' '
	}, norm.NFKD.String(cell))
	return strings.Join(strings.Fields(letterForms.Replace(plain)), " ")
}

// OrNothing empties what people and programs write for "none".
func OrNothing(cell string) string {
	switch strings.ToLower(strings.Trim(cell, "-–—#/? ")) {
	case "", "0", "n/a", "na", "null", "none", "aucun", "aucune", "keiner", "kein", "nessuno", "لا يوجد":
		return ""
	}
	return cell
}
