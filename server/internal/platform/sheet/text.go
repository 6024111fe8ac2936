// Package sheet reads tables as people save them, and writes tables that are safe to open in a spreadsheet.
package sheet

import (
	"bytes"
	"net/http"
	"regexp"
	"strconv"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"ttc/internal/platform/fault"
)

// The limits of an imported list.
const (
	MaxBytes = 20 << 20
	MaxRows  = 100_000
)

// Why a whole file is refused.
var (
	ErrTooManyRows = fault.Define(http.StatusRequestEntityTooLarge, "too_many_rows")
	errWorkbook    = fault.Define(http.StatusUnsupportedMediaType, "workbook")
	errNotText     = fault.Define(http.StatusUnsupportedMediaType, "not_text")
	errEmpty       = fault.Define(http.StatusUnprocessableEntity, "empty_file")
	ErrNoHeader    = fault.Define(http.StatusUnprocessableEntity, "no_header")

	unclosedQuote = fault.DefineField("unclosed_quote")
)

// AtLine reports a fault that stops an import, as the field "line.12".
func AtLine(code fault.FieldCode, line int) error { return code.On("line." + strconv.Itoa(line)) }

// Open gives a text file without its byte order mark, with lines that end in \n. UTF-16 becomes UTF-8,
// and other bytes stay as they are for Decode, since a vCard can name a character set for each value.
func Open(file []byte) ([]byte, error) {
	content, _, err := transform.Bytes(unicode.BOMOverride(encoding.Nop.NewDecoder()), file)
	if err != nil || bytes.IndexByte(content, 0) >= 0 || bytes.HasPrefix(content, []byte("%PDF-")) {
		if mimetype.EqualsAny(mimetype.Detect(file).String(), "application/vnd.ms-excel", "application/x-ole-storage") {
			return nil, errWorkbook
		}
		return nil, errNotText
	}
	if len(bytes.TrimSpace(content)) == 0 {
		return nil, errEmpty
	}
	return endLinesAlike(content), nil
}

// endLinesAlike works in place. Some programs end a line in \r\r\n.
func endLinesAlike(content []byte) []byte {
	lines, returns := content[:0], 0
	for _, b := range content {
		switch b {
		case '\r':
			returns++
			continue
		case '\n':
			returns = 0
		}
		for ; returns > 0; returns-- {
			lines = append(lines, '\n')
		}
		lines = append(lines, b)
	}
	if !bytes.HasSuffix(lines, []byte("\n")) {
		lines = append(lines, '\n')
	}
	return lines
}

// wordOfAccents is how Arabic looks when read as Windows-1252. No Western word is accents alone.
var wordOfAccents = regexp.MustCompile(`(^|\PL)[À-ÿ]{3,}($|\PL)|^[À-ÿ]{2}$`)

// Decode gives UTF-8. What is not UTF-8 already is what Excel and Outlook write: Windows-1252, or 1256 for Arabic.
func Decode(content string) string {
	if utf8.ValidString(content) {
		return content
	}
	decoded, _ := charmap.Windows1252.NewDecoder().String(content) // every byte has a character
	if wordOfAccents.MatchString(decoded) {
		decoded, _ = charmap.Windows1256.NewDecoder().String(content)
	}
	return decoded
}
