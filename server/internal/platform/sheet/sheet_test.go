package sheet_test

import (
	"bytes"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"pgregory.net/rapid"

	"ttc/internal/platform/api"
	"ttc/internal/platform/sheet"
	"ttc/internal/platform/text"
)

func score(cells []string) int { return slices.Index(cells, "Value") + 1 }

func read(file []byte) (rows []sheet.Row, err error) {
	content, err := sheet.OpenList(file, score)
	if err != nil {
		return nil, err
	}
	table, err := sheet.Read(content, score)
	if err != nil {
		return nil, err
	}
	err = table.Each(func(row sheet.Row) { rows = append(rows, sheet.Row{Line: row.Line, Cells: slices.Clone(row.Cells)}) })
	return rows, err
}

func TestWhatIsWrittenIsNoFormulaAndReadsBackUnchanged(t *testing.T) {
	t.Parallel()
	startsFormula := regexp.MustCompile(`[;,\t\n]"*[-+=@]`)
	rapid.Check(t, func(t *rapid.T) {
		value := text.Tidy(rapid.StringOfN(rapid.SampledFrom([]rune("=+-@'\";,\t\n 01é")), 0, 14, -1).Draw(t, "value"))
		var file bytes.Buffer
		writer, err := sheet.NewWriter(&file, rapid.SampledFrom([]string{"fr", "en"}).Draw(t, "language"), []string{"Key", "Value"})
		require.NoError(t, err)
		require.NoError(t, writer.Write("key", value))
		require.NoError(t, writer.Close())
		require.NotRegexp(t, startsFormula, file.String())
		rows, err := read(file.Bytes())
		require.NoError(t, err)
		require.Equal(t, value, rows[0].Cell(1))
	})
}

func TestRowsKnowTheirLines(t *testing.T) {
	t.Parallel()
	rows, err := read([]byte("Title\r\r\n\r\nKey;Value\r\na;\"1\r\n2\"\r\n;\r\nb;3"))
	require.NoError(t, err)
	require.Equal(t, []sheet.Row{{Line: 4, Cells: []string{"a", "1\n2"}}, {Line: 7, Cells: []string{"b", "3"}}}, rows)
}

func TestALoneQuotationMarkHidesNoRow(t *testing.T) {
	t.Parallel()
	for _, rows := range []string{`"a,1`, "\"a,1\nb,2\n", "\"a,1\n\"b\",2\n", "\"a" + strings.Repeat("b,2\n", 100_000), strings.Repeat(",", 1<<20)} {
		_, err := read([]byte("Key,Value\n" + rows))
		assert.EqualError(t, err, "invalid line.2:unclosed_quote", "%.20q", rows)
	}
}

func TestADateIsReadOnlyWhereItsColumnSettlesIt(t *testing.T) {
	t.Parallel()
	for column, expected := range map[string]api.Date{
		"2027-03-10": "2027-03-10", "2027/3/10 00:00:00": "2027-03-10", "10.03.27": "2027-03-10", "٢٥/٠٣/٢٠٢٧": "2027-03-25", "3/25/2027": "2027-03-25",
		"03/03/2027": "2027-03-03", "10/03/2027|25/03/2027": "2027-03-10", "10/03/2027|03/25/2027": "2027-10-03",
		"10 Mar 2027": "2027-03-10", "10-mars-27": "2027-03-10", "Mittwoch, 10. März 2027": "2027-03-10", "March 10th, 2027": "2027-03-10",
		"1er août 2027": "2027-08-01", "3 giu 2027": "2027-06-03", "١٠ أبريل ٢٠٢٧": "2027-04-10", "46456": "2027-03-10",
		"10 mars": "", "10 jui 2027": "", "31 avril 2027": "", "2027": "",
		"10/03/2027": "", "10/03/2027|25/03/2027|03/25/2027": "", "30.02.2027": "", "soon": "", "0027-03-10": "",
	} {
		var dates sheet.Dates
		cells := strings.Split(column, "|")
		for _, cell := range cells {
			dates.Observe(cell)
		}
		assert.Equal(t, expected, dates.Read(cells[0]), column)
	}
}

func TestExcelsCodePagesAreToldApart(t *testing.T) {
	t.Parallel()
	for codePage, cells := range map[*charmap.Charmap][]string{
		charmap.Windows1252: {"Zoé", "créée à Süßöl", "çà et là", "«\u00a0Été\u00a0»", "È"},
		charmap.Windows1256: {"أحمد منصور", "مي", "Café مع ليلى"},
	} {
		for _, cell := range cells {
			saved, err := codePage.NewEncoder().String(cell)
			require.NoError(t, err)
			require.Equal(t, cell, sheet.Decode(saved))
		}
	}
}
