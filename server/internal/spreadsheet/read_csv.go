package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
)

const delimiterSampleBytes = 16 << 10

var (
	delimiters  = []rune{',', ';', '\t', '|'}
	lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// textFormulaPattern matches ="00123", which exporters write to keep leading zeros.
	textFormulaPattern = regexp.MustCompile(`^="([^"]*)"$`)
)

func (t *Table) readCSV(content string) error {
	content = lineEndings.Replace(strings.TrimPrefix(content, ByteOrderMark))
	reader := newCSVReader(content, detectDelimiter(content))
	hasOddQuoteCount := strings.Count(content, `"`)%2 == 1
	// A line break inside a quoted cell starts a line of the file, but no row of the sheet.
	innerLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return newUnreadableError()
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line - innerLineBreakCount
		for index, cell := range cells {
			if !utf8.ValidString(cell) || strings.ContainsRune(cell, 0) {
				return newCellError(api.ErrorCodeFileNotUTF8, index, rowNumber, "is not UTF-8; save the file as CSV UTF-8 or .xlsx")
			}
			lineBreakCount := strings.Count(cell, "\n")
			if lineBreakCount > 0 && hasOddQuoteCount {
				return newCellError(api.ErrorCodeFileUnclosedQuote, index, rowNumber, "has a quotation mark that is not closed")
			}
			innerLineBreakCount += lineBreakCount
			if strings.HasPrefix(cell, "=") {
				cells[index] = textFormulaPattern.ReplaceAllString(cell, "$1")
			}
		}
		if err := t.addRow(rowNumber, cells); err != nil {
			return err
		}
	}
}

func newCellError(code api.ErrorCode, columnIndex, rowNumber int, problem string) error {
	cell := FormatCellName(columnIndex, rowNumber)
	return apperror.New(code, "cell %s %s", cell, problem).WithParam("cell", cell)
}

func newCSVReader(content string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(content))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.ReuseRecord = delimiter, -1, true, true
	// Trimming would swallow the tabs around an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// detectDelimiter returns the delimiter that splits the first lines into the largest block of equally wide rows.
func detectDelimiter(content string) rune {
	sample := content[:min(len(content), delimiterSampleBytes)]
	bestDelimiter, bestScore := delimiters[0], 0
	for _, delimiter := range delimiters {
		reader := newCSVReader(sample, delimiter)
		rowCountsByWidth := map[int]int{}
		for cells, err := reader.Read(); err == nil; cells, err = reader.Read() {
			rowCountsByWidth[len(cells)]++
		}
		for width, rowCount := range rowCountsByWidth {
			if score := rowCount * rowCount * (width - 1); score > bestScore {
				bestDelimiter, bestScore = delimiter, score
			}
		}
	}
	return bestDelimiter
}
