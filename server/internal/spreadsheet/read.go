package spreadsheet

import (
	"bytes"
	"errors"
	"io"
	"slices"
	"strconv"
	"strings"

	"kaamkaaj/api"
	"kaamkaaj/internal/apperror"
)

const (
	megabyte         = 1 << 20
	maxFileBytes     = 10 * megabyte
	maxUnpackedBytes = 40 * megabyte
	maxColumnCount   = 200
	// MaxRowCount is the limit on a file's data rows.
	MaxRowCount = 10_000
	// MaxHeadingRowCount is how many more rows a file may have, for a title and the header.
	MaxHeadingRowCount = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an .xls file and a password-protected .xlsx file.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Table holds the rows of a file that are not blank.
type Table struct {
	Rows []Row
	// IsWorkbook is true for .xlsx, whose cells hold dates and amounts as bare numbers.
	IsWorkbook    bool
	uses1904Dates bool
}

// Row is one row of a Table.
type Row struct {
	// Number counts from 1 and includes blank rows, as a spreadsheet program does.
	Number int
	Cells  []string
}

// GetCell returns the text at columnIndex, which is empty beyond the row's end.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Read reads a UTF-8 CSV file, or the first visible sheet with a table of an .xlsx file.
// It returns REQUEST_TOO_LARGE, or an error whose code starts with FILE_.
func Read(input io.Reader) (*Table, error) {
	content, err := io.ReadAll(io.LimitReader(input, maxFileBytes+1))
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, newUnreadableError()
	}
	if err != nil {
		return nil, err
	}
	table := &Table{IsWorkbook: bytes.HasPrefix(content, zipSignature)}
	switch {
	case len(content) > maxFileBytes:
		err = newSizeError(api.ErrorCodeRequestTooLarge, maxFileBytes)
	case bytes.HasPrefix(content, compoundFileSignature):
		err = newUnreadableError()
	case table.IsWorkbook:
		err = table.readWorkbook(content)
	default:
		err = table.readCSV(string(content))
	}
	return table, err
}

// NewRowLimitError returns FILE_TOO_MANY_ROWS.
func NewRowLimitError() error {
	return apperror.New(api.ErrorCodeFileTooManyRows, "the file has more than %d rows", MaxRowCount).WithParam("limit", strconv.Itoa(MaxRowCount))
}

func newSizeError(code api.ErrorCode, maxBytes int) error {
	return apperror.New(code, "the file's content exceeds %d MB", maxBytes/megabyte).WithParam("megabytes", strconv.Itoa(maxBytes/megabyte))
}

func newUnreadableError() error {
	return apperror.New(api.ErrorCodeFileUnreadable, "the file is neither CSV nor an .xlsx workbook without a password")
}

func (t *Table) addRow(number int, cells []string) error {
	if len(cells) > maxColumnCount {
		if slices.ContainsFunc(cells[maxColumnCount:], hasText) {
			return apperror.New(api.ErrorCodeFileTooManyColumns, "row %d has more than %d columns", number, maxColumnCount).
				WithParam("limit", strconv.Itoa(maxColumnCount))
		}
		cells = cells[:maxColumnCount]
	}
	if !slices.ContainsFunc(cells, hasText) {
		return nil
	}
	if len(t.Rows) == MaxRowCount+MaxHeadingRowCount {
		return NewRowLimitError()
	}
	row := Row{Number: number, Cells: make([]string, len(cells))}
	for index, cell := range cells {
		// A leading apostrophe is how spreadsheet users, and WriteCSV, mark a cell as text.
		row.Cells[index] = strings.TrimPrefix(strings.TrimSpace(cell), "'")
	}
	t.Rows = append(t.Rows, row)
	return nil
}

func hasText(cell string) bool { return strings.TrimSpace(cell) != "" }
