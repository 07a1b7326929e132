package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"kaamkaaj/api"
	"kaamkaaj/internal/optional"
)

// firstInexactNumber is the first number with more than 15 digits.
const firstInexactNumber = 1e15

// zeroFilledPattern matches digits whose end Excel may have replaced with zeros: it keeps 15 digits of a number,
// and only 6 of a long number that it saves in a CSV file.
var zeroFilledPattern = regexp.MustCompile(`^[1-9](?:[0-9]{14}0+|[0-9]{5}0{6,})$`)

func (t *Table) readWorkbook(content []byte) (err error) {
	if err := checkUnpackedSize(content); err != nil {
		return err
	}
	// With equal limits, excelize writes no temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes})
	if err != nil {
		return newUnreadableError()
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return newUnreadableError()
	}
	t.uses1904Dates = optional.Get(properties.Date1904)
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(sheetName); !isVisible {
			continue
		}
		if err := t.readSheet(workbook, sheetName); err != nil || slices.ContainsFunc(t.Rows, hasSeveralValues) {
			return err
		}
		// The sheet is empty, or a cover with lines of text.
		t.Rows = nil
	}
	return nil
}

func hasSeveralValues(row Row) bool {
	return slices.ContainsFunc(row.Cells[slices.IndexFunc(row.Cells, hasText)+1:], hasText)
}

// checkUnpackedSize can trust the declared sizes, because archive/zip reads no further than them.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return newUnreadableError()
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return newSizeError(api.ErrorCodeFileUnpacksTooLarge, maxUnpackedBytes)
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// readSheet reads stored values, because a cell's format can round a number or put the month before the day.
func (t *Table) readSheet(workbook *excelize.File, sheetName string) error {
	storedRows, storedErr := workbook.Rows(sheetName)
	shownRows, shownErr := workbook.Rows(sheetName)
	if storedErr != nil || shownErr != nil {
		return newUnreadableError()
	}
	for rowNumber := 1; storedRows.Next() && shownRows.Next(); rowNumber++ {
		cells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		shownCells, shownErr := shownRows.Columns()
		if storedErr != nil || shownErr != nil {
			return newUnreadableError()
		}
		for index, cell := range cells {
			if isLongNumberText(cell) {
				cells[index] = resolveLongNumber(workbook, sheetName, FormatCellName(index, rowNumber), cell)
			}
			// A format such as 000000000000 is how some lists keep an account number's leading zeros.
			if shown := (Row{Cells: shownCells}).GetCell(index); cells[index] != "" && strings.TrimLeft(shown, "0") == cells[index] {
				cells[index] = shown
			}
		}
		if err := t.addRow(rowNumber, cells); err != nil {
			return err
		}
	}
	if storedRows.Error() != nil {
		return newUnreadableError()
	}
	return nil
}

func isLongNumberText(text string) bool {
	return IsScientific(text) || zeroFilledPattern.MatchString(text)
}

// resolveLongNumber returns a numeric cell in full where all its digits are known, and otherwise in scientific notation.
func resolveLongNumber(workbook *excelize.File, sheetName, cellName, text string) string {
	cellType, typeErr := workbook.GetCellType(sheetName, cellName)
	number, parseErr := strconv.ParseFloat(text, 64)
	if typeErr != nil || parseErr != nil || (cellType != excelize.CellTypeNumber && cellType != excelize.CellTypeUnset) {
		return text
	}
	digits := strconv.FormatFloat(number, 'f', -1, 64)
	if number >= firstInexactNumber || zeroFilledPattern.MatchString(digits) {
		return strconv.FormatFloat(number, 'E', -1, 64)
	}
	return digits
}
