package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
	"kaamkaaj/internal/spreadsheet"
)

func mustRead(t *testing.T, content string) []spreadsheet.Row {
	t.Helper()
	table, err := spreadsheet.Read(strings.NewReader(content))
	require.NoError(t, err)
	return table.Rows
}

func requireRefusal(t *testing.T, content string, code api.ErrorCode) map[string]string {
	t.Helper()
	_, err := spreadsheet.Read(strings.NewReader(content))
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, code, refusal.Code)
	return refusal.Params
}

func buildWorkbook(t *testing.T, numberFormat string, cells ...any) string {
	t.Helper()
	workbook := excelize.NewFile()
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &cells))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A1", "F1", styleID))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func newSheet(cells ...any) spreadsheet.Sheet {
	return spreadsheet.Sheet{Name: "Staff", Columns: []spreadsheet.Column{{Title: "Name"}}, Rows: slices.Values([][]any{cells})}
}

func TestReadFindsTheDelimiterDespiteCommasInValues(t *testing.T) {
	for _, delimiter := range []string{";", "\t", "|"} {
		rows := mustRead(t, strings.ReplaceAll("Name#Basic#HRA\nDas, Mira#1,00,000#25,000\nOm##5", "#", delimiter))
		assert.Equal(t, []string{"Das, Mira", "1,00,000", "25,000"}, rows[1].Cells)
		assert.Equal(t, []string{"Om", "", "5"}, rows[2].Cells)
	}
}

func TestReadNumbersRowsAsASpreadsheetShowsThem(t *testing.T) {
	rows := mustRead(t, "\uFEFFName,Note\r\n\r\nMira,\"two\r\nlines\"\r\n,\r\nOm,\r\n")
	assert.Equal(t, []int{1, 3, 5}, []int{rows[0].Number, rows[1].Number, rows[2].Number})
}

func TestReadUnwrapsCellsThatAreMarkedAsText(t *testing.T) {
	assert.Equal(t, []string{"00123", "00456"}, mustRead(t, `'00123,="00456"`)[0].Cells)
}

func TestReadNamesTheCellThatIsNotUTF8(t *testing.T) {
	assert.Equal(t, "B2", requireRefusal(t, "No,Name\n1,Ren\xe9e", api.ErrorCodeFileNotUTF8)["cell"])
}

func TestReadNamesTheCellWhoseQuoteSwallowsLaterRows(t *testing.T) {
	assert.Equal(t, "B2", requireRefusal(t, "No,Name\n1,\"Mira\n2,Om\n", api.ErrorCodeFileUnclosedQuote)["cell"])
}

func TestReadRefusesAFileAbove10MB(t *testing.T) {
	assert.Equal(t, "10", requireRefusal(t, strings.Repeat("a", 10<<20+1), api.ErrorCodeRequestTooLarge)["megabytes"])
}

func TestReadRefusesTooManyRows(t *testing.T) {
	assert.Equal(t, "10000", requireRefusal(t, strings.Repeat("a,b\n", 11_000), api.ErrorCodeFileTooManyRows)["limit"])
}

func TestReadRefusesTooManyColumns(t *testing.T) {
	requireRefusal(t, strings.Repeat("a,", 300), api.ErrorCodeFileTooManyColumns)
}

func TestReadRefusesAWorkbookThatUnpacksToTooMuch(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, 41<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	assert.Equal(t, "40", requireRefusal(t, content.String(), api.ErrorCodeFileUnpacksTooLarge)["megabytes"])
}

func TestReadRefusesOtherFormats(t *testing.T) {
	requireRefusal(t, "\xD0\xCF\x11\xE0 an Excel 97 file", api.ErrorCodeFileUnreadable)
	requireRefusal(t, "PK\x03\x04 a damaged workbook", api.ErrorCodeFileUnreadable)
}

func TestReadIgnoresAFormatThatHidesDigits(t *testing.T) {
	assert.Equal(t, []string{"50100123456789"}, mustRead(t, buildWorkbook(t, "0.00E+00", 50100123456789, "Om"))[0].Cells[:1])
}

func TestReadKeepsTheLeadingZerosOfAFormat(t *testing.T) {
	assert.Equal(t, []string{"001234567890"}, mustRead(t, buildWorkbook(t, "000000000000", 1234567890, "Om"))[0].Cells[:1])
}

func TestReadShowsThatANumberBeyond15DigitsIsInexact(t *testing.T) {
	cells := mustRead(t, buildWorkbook(t, "0", 123456789012345000, "123456789012345000"))[0].Cells
	assert.Equal(t, []string{"1.23456789012345E+17", "123456789012345000"}, cells)
}

func TestReadShowsThatANumberWhichWasSavedInACSVFileIsInexact(t *testing.T) {
	cells := mustRead(t, buildWorkbook(t, "0", 50100100000000, "50100100000000"))[0].Cells
	assert.Equal(t, []string{"5.01001E+13", "50100100000000"}, cells)
}

func TestReadSkipsACoverSheet(t *testing.T) {
	cover := spreadsheet.Sheet{Name: "Cover", Columns: []spreadsheet.Column{{Title: "Staff of 2026"}}, Rows: slices.Values([][]any{})}
	var content bytes.Buffer
	require.NoError(t, spreadsheet.WriteXLSX(&content, cover, newSheet("Om", "Billing")))

	assert.Equal(t, []string{"Om", "Billing"}, mustRead(t, content.String())[1].Cells)
}

func TestWriteCSVKeepsFormulaLikeTextAsText(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, spreadsheet.WriteCSV(&content, newSheet("=1+1", "@SUM(A1)", "+91", "-1", spreadsheet.Amount(-150), nil)))
	assert.Equal(t, "Name\r\n'=1+1,'@SUM(A1),'+91,'-1,-1.50,\r\n", content.String())
}

func TestWriteXLSXKeepsFormulaLikeTextAsText(t *testing.T) {
	var content bytes.Buffer
	require.NoError(t, spreadsheet.WriteXLSX(&content, newSheet("=1+1", spreadsheet.Amount(1_234_50))))
	workbook, err := excelize.OpenReader(&content)
	require.NoError(t, err)

	formula, err := workbook.GetCellFormula("Staff", "A2")
	require.NoError(t, err)
	assert.Empty(t, formula)
	rows, err := workbook.GetRows("Staff", excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	assert.Equal(t, []string{"=1+1", "1234.5"}, rows[1])
}
