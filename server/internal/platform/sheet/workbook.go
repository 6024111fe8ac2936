package sheet

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"strings"
	"sync"

	"github.com/xuri/excelize/v2"

	"ttc/internal/platform/fault"
)

const (
	zipSignature = "PK\x03\x04"
	// paddedRows is how far down a header is made as wide as the sheet, as Excel's own CSV has it.
	paddedRows = 10 * maxTitleRows
	// breakInCell stands for a line break in a cell, so that each row keeps its number. Open leaves none in text.
	breakInCell = "\r"
)

var errSeveralSheets = fault.Define(http.StatusUnprocessableEntity, "several_sheets")

// oneWorkbook bounds memory, since an open workbook takes many times its size.
var oneWorkbook sync.Mutex

// OpenList is Open for a file that may also be an Excel workbook.
func OpenList(file []byte, score Score) ([]byte, error) {
	if bytes.HasPrefix(file, []byte(zipSignature)) {
		return openWorkbook(file, score)
	}
	return Open(file)
}

// openWorkbook gives, as text, the visible sheet whose header scores highest.
func openWorkbook(file []byte, score Score) ([]byte, error) {
	oneWorkbook.Lock()
	defer oneWorkbook.Unlock()
	vetted, err := vet(file)
	if err != nil {
		return nil, err
	}
	book, err := excelize.OpenReader(vetted, excelize.Options{
		UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes, ShortDatePattern: "yyyy-mm-dd",
	})
	if err != nil {
		return nil, errWorkbook
	}
	defer book.Close()
	names := book.GetSheetList()
	if len(names) == 0 || len(names) > maxParts {
		return nil, errWorkbook
	}
	keepAllDigits(book)

	var chosen []byte
	best, isTied, room := 0, false, MaxBytes
	for _, name := range names {
		if isVisible, _ := book.GetSheetVisible(name); !isVisible {
			continue
		}
		rows, err := book.Rows(name)
		if err != nil { // a sheet that is one chart
			continue
		}
		content, err := textOf(rows, room)
		if err != nil {
			return nil, err
		}
		room -= len(content)
		if table, err := Read(content, score); err == nil && table.score >= best {
			chosen, best, isTied = content, table.score, table.score == best
		}
	}
	switch {
	case chosen == nil:
		return nil, ErrNoHeader
	case isTied:
		return nil, errSeveralSheets
	}
	return chosen, nil
}

// keepAllDigits drops the General format, which would round a phone number of twelve digits.
func keepAllDigits(book *excelize.File) {
	const general, none = 0, -1
	if book.Styles.CellXfs == nil {
		return
	}
	for i, style := range book.Styles.CellXfs.Xf {
		if style.NumFmtID == nil || *style.NumFmtID == general {
			book.Styles.CellXfs.Xf[i].NumFmtID = new(none)
		}
	}
}

var cellBreaks = strings.NewReplacer("\r\n", breakInCell, "\n", breakInCell, "\x00", "")

func textOf(rows *excelize.Rows, room int) ([]byte, error) {
	var content bytes.Buffer
	records := csv.NewWriter(&content)
	records.Comma = '\t'
	var widths []int
	widest := 1
	for rows.Next() {
		cells, err := rows.Columns()
		if err != nil {
			return nil, errWorkbook
		}
		for i, cell := range cells {
			cells[i] = cellBreaks.Replace(cell)
		}
		_ = records.Write(cells) // a buffer takes anything
		if records.Flush(); content.Len()+len(widths)*widest > room {
			return nil, fault.TooLarge
		}
		if widest = max(widest, len(cells)); len(widths) < paddedRows {
			widths = append(widths, max(1, len(cells)))
		}
	}
	if rows.Close() != nil {
		return nil, errWorkbook
	}
	var padded []byte
	for _, width := range widths {
		line, _ := content.ReadString('\n')
		padded = append(padded, strings.TrimSuffix(line, "\n")+strings.Repeat("\t", widest-width)+"\n"...)
	}
	return append(padded, content.Bytes()...), nil
}
