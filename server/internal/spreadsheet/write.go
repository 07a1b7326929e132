// Package spreadsheet reads and writes .xlsx and .csv files. Text that it writes never becomes a formula.
package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"

	"github.com/xuri/excelize/v2"

	"kaamkaaj/internal/money"
)

// The media types of the two formats.
const (
	XLSXContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	CSVContentType  = "text/csv; charset=utf-8"
)

// ByteOrderMark at the start of a CSV file makes Excel read it as UTF-8.
const ByteOrderMark = "\uFEFF"

const (
	defaultColumnWidth = 16
	textFormatID       = 49
	// lakhFormat groups digits as in 1,23,45,678.00.
	lakhFormat = `[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;##,##0.00`
	// formulaPrefixes are the characters with which a CSV cell opens as a formula.
	formulaPrefixes = "=+-@\t\r"
)

// Amount is a cell value in paise, written as a number of rupees.
type Amount int64

// Column describes one column of a Sheet.
type Column struct {
	Title string
	// Width is in characters, or 0 for the default.
	Width float64
	// IsText makes Excel keep what is later typed into the column as text, with its leading zeros.
	IsText bool
}

// Sheet is a table to write. A cell is a string, an Amount, an int, an int64, a float64, or nil for a blank.
type Sheet struct {
	// Name has at most 31 characters, and none of : \ / ? * [ ].
	Name    string
	Columns []Column
	Rows    iter.Seq[[]any]
	// Total is an optional last row, in bold.
	Total []any
}

// WriteCSV writes sheet without a byte order mark.
func WriteCSV(output io.Writer, sheet Sheet) error {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	for cells := range sheet.iterateAllRows() {
		record := make([]string, len(cells))
		for index, cell := range cells {
			record[index] = formatCSVCell(cell)
		}
		if err := writer.Write(record); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

// WriteXLSX writes a workbook with a bold, frozen header on each sheet.
func WriteXLSX(output io.Writer, sheets ...Sheet) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	styles, err := addStyles(workbook)
	if err != nil {
		return err
	}
	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheets[0].Name); err != nil {
		return err
	}
	for _, sheet := range sheets {
		if err := addSheet(workbook, styles, sheet); err != nil {
			return fmt.Errorf("write sheet %q: %w", sheet.Name, err)
		}
	}
	return workbook.Write(output)
}

// iterateAllRows yields the header, the rows and the total, each with whether it is bold.
func (s Sheet) iterateAllRows() iter.Seq2[[]any, bool] {
	return func(yield func([]any, bool) bool) {
		titles := make([]any, len(s.Columns))
		for index, column := range s.Columns {
			titles[index] = column.Title
		}
		if !yield(titles, true) {
			return
		}
		for cells := range s.Rows {
			if !yield(cells, false) {
				return
			}
		}
		if s.Total != nil {
			yield(s.Total, true)
		}
	}
}

func formatCSVCell(cell any) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case Amount:
		if value < 0 {
			return "-" + money.FormatDecimal(int64(-value))
		}
		return money.FormatDecimal(int64(value))
	case string:
		if strings.IndexAny(value, formulaPrefixes) == 0 {
			return "'" + value
		}
		return value
	default:
		return fmt.Sprint(value)
	}
}

type cellStyle struct{ isBold, isAmount, isText bool }

func addStyles(workbook *excelize.File) (map[cellStyle]int, error) {
	styleIDs := map[cellStyle]int{}
	for _, isBold := range []bool{false, true} {
		font := &excelize.Font{Bold: isBold}
		definitions := map[cellStyle]*excelize.Style{
			{isBold: isBold}:                 {Font: font},
			{isBold: isBold, isAmount: true}: {Font: font, CustomNumFmt: new(lakhFormat)},
			{isBold: isBold, isText: true}:   {Font: font, NumFmt: textFormatID},
		}
		for style, definition := range definitions {
			styleID, err := workbook.NewStyle(definition)
			if err != nil {
				return nil, err
			}
			styleIDs[style] = styleID
		}
	}
	return styleIDs, nil
}

func addSheet(workbook *excelize.File, styleIDs map[cellStyle]int, sheet Sheet) error {
	if _, err := workbook.NewSheet(sheet.Name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	if err := setLayout(stream, styleIDs, sheet.Columns); err != nil {
		return err
	}
	rowNumber := 0
	for cells, isBold := range sheet.iterateAllRows() {
		rowNumber++
		styledCells := make([]any, len(cells))
		for index, cell := range cells {
			styledCells[index] = styleCell(cell, isBold, styleIDs)
		}
		if err := stream.SetRow(FormatCellName(0, rowNumber), styledCells); err != nil {
			return err
		}
	}
	return stream.Flush()
}

func setLayout(stream *excelize.StreamWriter, styleIDs map[cellStyle]int, columns []Column) error {
	for index, column := range columns {
		if column.Width == 0 {
			column.Width = defaultColumnWidth
		}
		err := errors.Join(
			stream.SetColWidth(index+1, index+1, column.Width),
			stream.SetColStyle(index+1, index+1, styleIDs[cellStyle{isText: column.IsText}]),
		)
		if err != nil {
			return err
		}
	}
	return stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"})
}

func styleCell(cell any, isBold bool, styleIDs map[cellStyle]int) any {
	style := cellStyle{isBold: isBold}
	switch value := cell.(type) {
	case nil:
		return nil
	case Amount:
		style.isAmount, cell = true, float64(value)/float64(money.Rupee)
	case string:
		// The text format keeps "=1+1" as text even after someone edits the cell.
		style.isText = true
	}
	return excelize.Cell{StyleID: styleIDs[style], Value: cell}
}

// FormatColumnName returns the letters of a zero-based column index.
func FormatColumnName(columnIndex int) string {
	name, _ := excelize.ColumnNumberToName(columnIndex + 1)
	return name
}

// FormatCellName returns a reference such as E5.
func FormatCellName(columnIndex, rowNumber int) string {
	return fmt.Sprintf("%s%d", FormatColumnName(columnIndex), rowNumber)
}
