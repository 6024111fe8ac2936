package sheet

import (
	"archive/zip"
	"bytes"
	"cmp"
	"encoding/xml"
	"errors"
	"io"
	"regexp"
	"strconv"

	"ttc/internal/platform/fault"
)

const (
	maxUnzippedBytes = 64 << 20
	maxParts         = 200
	maxStrings       = 10 * MaxRows
	// maxPieceBytes bounds what excelize decodes at once: a row, a shared string, or any other part whole.
	maxPieceBytes = 1 << 20
	// maxRowText bounds a row whose cells all repeat the longest string.
	maxRowText = 64 << 20
	maxDepth   = 40
)

var (
	streamedParts = regexp.MustCompile(`(?i)^xl/(worksheets/[^/]+|sharedStrings)\.xml$`)
	wholeParts    = regexp.MustCompile(`(?i)^(\[Content_Types\]\.xml|_rels/\.rels|xl/(workbook\.xml|styles\.xml|_rels/workbook\.xml\.rels))$`)
)

// vet gives a copy of a workbook with only the parts that hold cells. excelize trusts its input: a few kilobytes
// can unfold into gigabytes, and a damaged sheet just ends early. So each part is walked once here, in fixed memory.
func vet(file []byte) (io.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(file), int64(len(file)))
	if err != nil {
		return nil, errWorkbook
	}
	var parts []*zip.File
	var unzipped uint64
	for _, part := range archive.File {
		if streamedParts.MatchString(part.Name) || wholeParts.MatchString(part.Name) {
			parts, unzipped = append(parts, part), unzipped+min(part.UncompressedSize64, maxUnzippedBytes+1)
		}
	}
	if unzipped > maxUnzippedBytes || len(parts) > maxParts {
		return nil, fault.TooLarge
	}

	var slim bytes.Buffer
	var seen extremes
	copied := zip.NewWriter(&slim)
	for _, part := range parts {
		if err := seen.walk(part); err != nil {
			return nil, err
		}
		if copied.Copy(part) != nil {
			return nil, errWorkbook
		}
	}
	if seen.strings > maxStrings || seen.mostValues*seen.longestString > maxRowText {
		return nil, fault.TooLarge
	}
	return &slim, copied.Close()
}

type extremes struct{ strings, longestString, mostValues int64 }

func (e *extremes) walk(part *zip.File) error {
	content, err := part.Open()
	if err != nil {
		return errWorkbook
	}
	defer content.Close()
	source := &io.LimitedReader{R: content, N: maxPieceBytes}
	tokens, isStreamed := xml.NewDecoder(source), streamedParts.MatchString(part.Name)
	var depth, pieceDepth, pieceStart, row, values int64
	for {
		if pieceDepth == 0 {
			if pieceStart = tokens.InputOffset(); isStreamed {
				source.N = maxPieceBytes
			}
		}
		token, err := tokens.Token()
		switch {
		case source.N == 0 || depth > maxDepth:
			return fault.TooLarge
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return errWorkbook
		}
		switch element := token.(type) {
		case xml.StartElement:
			depth++
			switch element.Name.Local {
			case "v":
				values++
				e.mostValues = max(e.mostValues, values)
			case "row", "c", "si", "numFmt":
				if pieceDepth == 0 && element.Name.Local == "row" {
					number := cmp.Or(numberOf(element), row+1)
					if number <= row { // excelize would join it to the row before
						return errWorkbook
					}
					row, values = number, 0
				}
				pieceDepth = cmp.Or(pieceDepth, depth)
			}
		case xml.EndElement:
			// Cells refer to both of these by number.
			if element.Name.Local == "si" || element.Name.Local == "numFmt" {
				e.strings, e.longestString = e.strings+1, max(e.longestString, tokens.InputOffset()-pieceStart)
			}
			if depth == pieceDepth {
				pieceDepth = 0
			}
			depth--
		}
	}
}

// numberOf is 0 for a row that just follows the one before.
func numberOf(row xml.StartElement) (number int64) {
	for _, attribute := range row.Attr {
		if attribute.Name.Local == "r" {
			number, _ = strconv.ParseInt(attribute.Value, 10, 64)
		}
	}
	return number
}
