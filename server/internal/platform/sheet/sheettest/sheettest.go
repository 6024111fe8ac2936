// Package sheettest makes Excel files for tests.
package sheettest

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// Workbook has one sheet for each list of rows.
func Workbook(t testing.TB, sheets ...[][]any) []byte {
	book := excelize.NewFile()
	for i, rows := range sheets {
		name := "Sheet" + strconv.Itoa(i+1)
		_, err := book.NewSheet(name)
		require.NoError(t, err)
		for line, row := range rows {
			require.NoError(t, book.SetSheetRow(name, "A"+strconv.Itoa(line+1), &row))
		}
	}
	file, err := book.WriteToBuffer()
	require.NoError(t, err)
	return file.Bytes()
}
