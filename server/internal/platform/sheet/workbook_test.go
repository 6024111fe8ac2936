package sheet_test

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ttc/internal/platform/fault"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/sheet/sheettest"
)

const cellsPart, stringsPart, stylesPart = "xl/worksheets/sheet1.xml", "xl/sharedStrings.xml", "xl/styles.xml"

type parts map[string]string

// workbookWith replaces parts of a workbook whose first shared string is "Value".
func workbookWith(t testing.TB, changed parts) []byte {
	plain := sheettest.Workbook(t, [][]any{{"Value"}})
	archive, err := zip.NewReader(bytes.NewReader(plain), int64(len(plain)))
	require.NoError(t, err)
	var file bytes.Buffer
	rebuilt := zip.NewWriter(&file)
	for _, part := range archive.File {
		if changed[part.Name] == "" {
			require.NoError(t, rebuilt.Copy(part))
		}
	}
	for name, content := range changed {
		part, err := rebuilt.Create(name)
		require.NoError(t, err)
		_, err = io.WriteString(part, content)
		require.NoError(t, err)
	}
	require.NoError(t, rebuilt.Close())
	return file.Bytes()
}

func belowHeader(rows string) string {
	return `<worksheet><sheetData><row><c t="s"><v>0</v></c></row>` + rows + "</sheetData></worksheet>"
}

func TestAWorkbooksRowsKeepTheirNumbers(t *testing.T) {
	t.Parallel()
	table := [][]any{{"Title"}, {}, {"Key", "Value"}, {`a "b"`, "1\n2\t3"}, {}, {nil, 612345678}}
	rows, err := read(sheettest.Workbook(t, [][]any{{"Notes"}}, table))
	require.NoError(t, err)
	assert.Equal(t, []sheet.Row{{Line: 4, Cells: []string{`a "b"`, "1\n2\t3"}}, {Line: 6, Cells: []string{"", "612345678"}}}, rows)

	_, err = read(sheettest.Workbook(t, table, table))
	assert.EqualError(t, err, "several_sheets")
}

func TestACellIsReadAsExcelShowsIt(t *testing.T) {
	t.Parallel()
	rows, err := read(workbookWith(t, parts{
		stylesPart: `<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><numFmts><numFmt numFmtId="164" formatCode="0000000000"/>` +
			`<numFmt numFmtId="165" formatCode="0#&quot; &quot;##&quot; &quot;##&quot; &quot;##&quot; &quot;##"/></numFmts>` +
			`<cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="165"/><xf numFmtId="0"/></cellXfs></styleSheet>`,
		cellsPart: belowHeader(`<row><c s="1"><v>46456</v></c><c s="2"><v>612345678</v></c><c s="3"><v>612345678</v></c><c s="4"><v>212612345678</v></c>` +
			`<c t="str"><f>LOWER("A")</f><v>a</v></c><c t="inlineStr"><is><r><t>Zo</t></r><r><t>é</t></r></is></c></row>`),
	}))
	require.NoError(t, err)
	assert.Equal(t, []string{"2027-03-10", "0612345678", "06 12 34 56 78", "212612345678", "a", "Zoé"}, rows[0].Cells)
}

func TestADamagedOrInflatedWorkbookIsRefused(t *testing.T) {
	t.Parallel()
	longString := `<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><si><t>Value</t></si><si><t>` + strings.Repeat("a", 200_000) + "</t></si></sst>"
	const longCell = `<c t="s"><v>1</v></c>`
	for expected, cases := range map[string][]parts{
		"workbook": {
			{cellsPart: strings.TrimSuffix(belowHeader("<row/>"), "</sheetData></worksheet>")},
			{cellsPart: belowHeader(`<row r="3"/><row r="2"/>`)},
			{"xl/workbook.xml": "<workbook/>"},
		},
		"too_large": {
			{cellsPart: belowHeader(strings.Repeat("<a>", 100))},
			{cellsPart: belowHeader("<row><c><is>" + strings.Repeat("<r/>", 300_000) + "</is></c></row>")},
			{stylesPart: "<styleSheet>" + strings.Repeat("<xf/>", 300_000) + "</styleSheet>"},
			{stringsPart: longString, cellsPart: belowHeader("<row>" + strings.Repeat(longCell, 10_000) + "</row>")},
			{stringsPart: longString, cellsPart: belowHeader(strings.Repeat("<row>"+longCell+"</row>", 10_000))},
		},
	} {
		for i, changed := range cases {
			_, err := read(workbookWith(t, changed))
			assert.EqualError(t, err, expected, i)
		}
	}

	var bomb bytes.Buffer
	archive := zip.NewWriter(&bomb)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: cellsPart, Method: zip.Deflate, UncompressedSize64: 1 << 30})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	_, err = read(bomb.Bytes())
	assert.EqualError(t, err, "too_large")
}

func FuzzAnySheetIsReadOrRefusedWithACause(f *testing.F) {
	f.Add(`<row r="2"><c r="B2" s="1" t="s"><v>9</v></c><c t="inlineStr"><is><t>a&#10;"</t></is></c></row>`)
	f.Fuzz(func(t *testing.T, rows string) {
		if _, err := read(workbookWith(t, parts{cellsPart: belowHeader(rows)})); err != nil {
			require.IsType(t, &fault.Error{}, err)
		}
	})
}
