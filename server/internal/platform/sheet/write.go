package sheet

import (
	"encoding/csv"
	"io"
	"regexp"
	"strings"
)

// ContentType is the media type of what a Writer writes.
const ContentType = "text/csv; charset=utf-8"

// A spreadsheet that expects another separator starts cells inside ours, so those places are guarded too.
const (
	cellStart = `(^|[;,\t\r\n])`
	formula   = `(['"]*[-+=@－＋＝＠])`
	// mangledNumber would lose its zeros or its last digits.
	mangledNumber = `('*(?:0\d+|\d{12,}))$`
)

var (
	unguardedFormula, guardedFormula = regexp.MustCompile(cellStart + formula), regexp.MustCompile(cellStart + "'" + formula)
	unguardedNumber, guardedNumber   = regexp.MustCompile("^" + mangledNumber), regexp.MustCompile("^'" + mangledNumber)
	// textFormula is how other programs keep a leading zero.
	textFormula = regexp.MustCompile(`^="([^"]*)"$`)
)

// guard puts an apostrophe before whatever a spreadsheet would compute or change.
func guard(cell string) string {
	if unguardedNumber.MatchString(cell) {
		return "'" + cell
	}
	if !strings.ContainsAny(cell, "-+=@－＋＝＠") {
		return cell
	}
	return unguardedFormula.ReplaceAllString(cell, "$1'$2")
}

// unguard undoes guard.
func unguard(cell string) string {
	switch {
	case strings.HasPrefix(cell, `="`):
		return textFormula.ReplaceAllString(cell, "$1")
	case !strings.Contains(cell, "'"):
		return cell
	case guardedNumber.MatchString(cell):
		return cell[1:]
	}
	return guardedFormula.ReplaceAllString(cell, "$1$2")
}

// Writer writes CSV that Excel opens as text, and that Read gives back unchanged.
type Writer struct{ records *csv.Writer }

// NewWriter starts a file, with the separator that Excel expects in the reader's language.
func NewWriter(w io.Writer, language string, header []string) (*Writer, error) {
	records := csv.NewWriter(w)
	records.UseCRLF = true
	if language == "fr" || language == "de" || language == "it" {
		records.Comma = ';'
	}
	// Without the byte order mark, Excel doesn't read UTF-8.
	if _, err := io.WriteString(w, "\uFEFF"); err != nil {
		return nil, err
	}
	writer := &Writer{records}
	return writer, writer.Write(header...)
}

// Write adds a row.
func (w *Writer) Write(cells ...string) error {
	guarded := make([]string, len(cells))
	for i, cell := range cells {
		guarded[i] = guard(cell)
	}
	return w.records.Write(guarded)
}

// Close sends what is still buffered.
func (w *Writer) Close() error {
	w.records.Flush()
	return w.records.Error()
}
